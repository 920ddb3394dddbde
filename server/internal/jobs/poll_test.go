package jobs

import (
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/archive"
	"kosong/internal/config"
	"kosong/internal/digest"
	"kosong/internal/lta"
	"kosong/internal/lta/ltatest"
	"kosong/internal/metrics"
	"kosong/internal/push/pushfake"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
	"kosong/internal/testenv/feedtest"
)

var (
	firstSlot = time.Date(2026, time.September, 15, 12, 0, 0, 0, sgtime.Location)
	freeSite  = ltatest.Site{PostalCode: "100001", AC: "1"}
)

// testWorker has its own database, Redis and feed, and a fake clock at the start of firstSlot.
type testWorker struct {
	*Worker
	clock *clockwork.FakeClock
	feed  *feedtest.Feed
	redis *testenv.Redis
	logs  *testenv.LogRecorder
}

func newTestWorker(t *testing.T) *testWorker {
	t.Helper()
	db := testenv.OpenDatabase(t)
	w := &testWorker{clock: clockwork.NewFakeClockAt(firstSlot), feed: feedtest.Start(t), redis: testenv.StartRedis(t), logs: testenv.NewLogRecorder(t)}
	w.Worker = NewWorker(Dependencies{
		DB:             db,
		Redis:          w.redis.Client,
		RedisNamespace: "kosong",
		Clock:          w.clock,
		Logger:         slog.New(slog.NewTextHandler(w.logs, nil)),
		Metrics:        metrics.New(),
		Feed:           lta.NewClient(w.feed.BatchURL, ltatest.AccountKey),
		Alerts:         AlertTasks{DB: db, Clock: w.clock, Sender: &pushfake.Sender{}, Digests: digest.NewService(db, w.clock, nil, "")},
	})
	return w
}

// checkSlotAfter advances the clock by elapsed and runs the poll task once.
func (w *testWorker) checkSlotAfter(t *testing.T, elapsed time.Duration) {
	t.Helper()
	w.clock.Advance(elapsed)
	require.NoError(t, w.pollCurrentSlot(t.Context()))
}

func (w *testWorker) countSnapshots(t *testing.T) int {
	t.Helper()
	return testenv.CountRows(t, w.DB, "snapshots")
}

func (w *testWorker) useArchive(t *testing.T, bucket string) {
	t.Helper()
	var err error
	w.Archive, err = archive.New("s3://"+bucket, testenv.StartS3(t))
	require.NoError(t, err)
}

func TestSlotWithASnapshotIsNotDownloadedAgain(t *testing.T) {
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.checkSlotAfter(t, 0)

	w.checkSlotAfter(t, config.SlotDuration-time.Second)

	assert.EqualValues(t, 1, w.feed.GetDownloadCount())
}

func TestLateFileIsCollectedWithinItsSlot(t *testing.T) {
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.checkSlotAfter(t, 0)
	w.checkSlotAfter(t, config.SlotDuration)

	w.feed.PublishSites(firstSlot.Add(config.SlotDuration), freeSite)
	w.checkSlotAfter(t, slotCheckInterval)

	assert.Equal(t, 2, w.countSnapshots(t))
	assert.Zero(t, testutil.ToFloat64(w.Metrics.PollFailures))
	assert.NotContains(t, w.logs.String(), "slot skipped")
}

func TestFileOfThePreviousSlotDoesNotCompleteTheCurrentOne(t *testing.T) {
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot.Add(-config.SlotDuration), freeSite)
	w.checkSlotAfter(t, 0)

	w.feed.PublishSites(firstSlot, freeSite)
	w.checkSlotAfter(t, slotCheckInterval)

	assert.Equal(t, 2, w.countSnapshots(t))
}

func TestSlotThatEndsWithoutANewerFileIsLogged(t *testing.T) {
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.checkSlotAfter(t, 0)

	w.checkSlotAfter(t, 2*config.SlotDuration-slotCheckInterval)

	assert.Regexp(t, "slot skipped.*not newer", w.logs.String())
}

func TestFeedFailureSkipsTheRestOfTheSlot(t *testing.T) {
	w := newTestWorker(t)

	w.checkSlotAfter(t, 0)
	w.checkSlotAfter(t, slotCheckInterval)

	assert.EqualValues(t, 1, w.feed.GetDownloadCount())
	assert.Regexp(t, "slot skipped.*HTTP status 503", w.logs.String())
	assert.Equal(t, 1.0, testutil.ToFloat64(w.Metrics.PollFailures))
}

func TestSlotAfterASkippedOneIsPolled(t *testing.T) {
	w := newTestWorker(t)
	w.checkSlotAfter(t, 0)
	w.feed.PublishSites(firstSlot.Add(config.SlotDuration), freeSite)

	w.checkSlotAfter(t, config.SlotDuration)

	assert.Equal(t, 1, w.countSnapshots(t))
}

func TestInvalidRecordsAreCounted(t *testing.T) {
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite, ltatest.Site{PostalCode: "", AC: "1"})

	require.NoError(t, w.Poll(t.Context()))

	assert.Equal(t, 1.0, testutil.ToFloat64(w.Metrics.SkippedRecords))
}

func TestAcceptedFileIsArchived(t *testing.T) {
	w := newTestWorker(t)
	w.useArchive(t, testenv.S3Bucket)
	w.feed.PublishSites(firstSlot, freeSite)

	require.NoError(t, w.Poll(t.Context()))

	keys, err := w.Archive.ListFiles(t.Context())
	require.NoError(t, err)
	assert.Equal(t, []string{"2026/09/15/20260915T040000Z.json.gz"}, keys)
}

func TestRejectedFileIsNotArchived(t *testing.T) {
	w := newTestWorker(t)
	w.useArchive(t, testenv.S3Bucket)
	w.feed.PublishSites(firstSlot.Add(time.Hour), freeSite)

	require.Error(t, w.Poll(t.Context()))

	keys, err := w.Archive.ListFiles(t.Context())
	require.NoError(t, err)
	assert.Empty(t, keys)
}

func TestArchiveFailureDoesNotFailThePoll(t *testing.T) {
	w := newTestWorker(t)
	w.useArchive(t, "missing-bucket")
	w.feed.PublishSites(firstSlot, freeSite)

	require.NoError(t, w.Poll(t.Context()))

	assert.Equal(t, 1, w.countSnapshots(t))
	assert.Equal(t, 1.0, testutil.ToFloat64(w.Metrics.ArchiveFailures))
}

func TestRedisFailureAfterTheCommitDoesNotFailThePoll(t *testing.T) {
	w := newTestWorker(t)
	w.feed.PublishSites(firstSlot, freeSite)
	w.redis.Stop()

	require.NoError(t, w.Poll(t.Context()))

	assert.Equal(t, 1, w.countSnapshots(t))
}
