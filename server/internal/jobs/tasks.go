package jobs

import (
	"context"
	"time"
)

// task describes one kind of background work.
type task struct {
	name              string
	interval          time.Duration
	runsAtStartup     bool
	runsAfterSnapshot bool
	timeout           time.Duration
	// maxRetryCount is 0 for a task that can wait for its next scheduled run.
	maxRetryCount int
	run           func(ctx context.Context) error
}

func (w *Worker) listTasks() []task {
	return []task{
		{name: "poll", interval: slotCheckInterval, runsAtStartup: true, timeout: 4 * time.Minute, run: w.pollCurrentSlot},
		{
			name: "deliver-notifications", interval: 10 * time.Second, runsAtStartup: true, runsAfterSnapshot: true,
			timeout: 25 * time.Second, maxRetryCount: 5, run: w.Alerts.DeliverNotifications,
		},
		{name: "send-digests", interval: time.Minute, timeout: 50 * time.Second, run: w.Alerts.SendDigests},
		{name: "delete-expired-data", interval: 5 * time.Minute, timeout: 4 * time.Minute, run: w.Alerts.DeleteExpiredData},
	}
}
