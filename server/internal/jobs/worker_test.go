package jobs

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/config"
	"kosong/internal/testenv"
)

// startWithPollInterval runs only the poll task. asynq's scheduler follows the real clock.
func (w *testWorker) startWithPollInterval(t *testing.T, interval time.Duration) {
	poll := w.tasks["poll"]
	poll.interval = interval
	w.startTask(t, poll)
}

func (w *testWorker) startTask(t *testing.T, onlyTask task) {
	w.tasks = map[string]task{onlyTask.name: onlyTask}
	result := make(chan error, 1)
	go func() { result <- w.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
}

func (w *testWorker) waitForSnapshotCount(t *testing.T, expectedCount int) {
	t.Helper()
	testenv.WaitUntil(t, "the snapshot is stored", func() bool { return w.countSnapshots(t) == expectedCount })
}

func (w *testWorker) publishNextSlot() {
	w.feed.PublishSites(w.clock.Now().Add(config.SlotDuration), freeSite)
	w.clock.Advance(config.SlotDuration)
}

func TestWorkerPollsAtStartup(t *testing.T) {
	t.Parallel()
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)

	w.startWithPollInterval(t, time.Hour)

	w.waitForSnapshotCount(t, 1)
}

func TestWorkerStartedWithoutRedisPollsWhenItAppears(t *testing.T) {
	t.Parallel()
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.redis.Stop()
	w.startWithPollInterval(t, time.Second)
	testenv.WaitUntil(t, "the start-up poll fails", func() bool { return strings.Contains(w.logs.String(), `msg="task was not enqueued"`) })

	w.redis.Start()

	w.waitForSnapshotCount(t, 1)
}

func TestPollingResumesWhenRedisReturns(t *testing.T) {
	t.Parallel()
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.startWithPollInterval(t, time.Second)
	w.waitForSnapshotCount(t, 1)
	w.redis.Stop()
	testenv.WaitUntil(t, "scheduling fails", func() bool { return strings.Contains(w.logs.String(), "scheduled task was not enqueued") })
	w.publishNextSlot()

	w.redis.Start()

	w.waitForSnapshotCount(t, 2)
}

func TestPollingContinuesAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.startWithPollInterval(t, time.Second)
	w.waitForSnapshotCount(t, 1)

	require.NoError(t, w.redis.Client.FlushAll(t.Context()).Err())
	w.publishNextSlot()

	w.waitForSnapshotCount(t, 2)
}

func TestFailedTaskRunsAgain(t *testing.T) {
	t.Parallel()
	tests := map[string]task{
		"by its retry":    {interval: time.Hour, runsAtStartup: true, maxRetryCount: 1},
		"by its schedule": {interval: time.Second},
	}
	for name, failingTask := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var runCount atomic.Int32
			failingTask.name, failingTask.timeout = "failing", time.Minute
			failingTask.run = func(context.Context) error {
				runCount.Add(1)
				return errors.New("injected failure")
			}

			newTestWorker(t).startTask(t, failingTask)

			testenv.WaitUntil(t, "the task has run twice", func() bool { return runCount.Load() >= 2 })
		})
	}
}
