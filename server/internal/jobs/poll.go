package jobs

import (
	"context"
	"errors"
	"time"

	"kosong/internal/charger"
	"kosong/internal/collector"
	"kosong/internal/config"
	"kosong/internal/push"
)

const (
	// LTA publishes a slot's file up to two minutes late, so a slot without one is polled again at this interval.
	slotCheckInterval = 20 * time.Second
	archiveTimeout    = 30 * time.Second
)

// Poll downloads and applies the current feed file, whatever the slot. It returns collector.ErrNotNewer for a
// file that is already stored. Once the snapshot is committed, failures are logged and not returned.
func (w *Worker) Poll(ctx context.Context) error {
	startedAt := w.Clock.Now()
	result, err := collector.Poll(ctx, w.DB, w.Feed, w.Clock)
	duration := w.Clock.Since(startedAt)
	w.Metrics.PollDuration.Observe(duration.Seconds())
	if err != nil {
		if !errors.Is(err, collector.ErrNotNewer) {
			w.Metrics.PollFailures.Inc()
		}
		return err
	}
	w.Metrics.SkippedRecords.Add(float64(result.SkippedCount))
	w.Logger.Info("snapshot accepted", "taken_at", result.TakenAt, "skipped_record_count", result.SkippedCount, "duration_ms", duration.Milliseconds())

	w.enqueueTasks(ctx, func(t task) bool { return t.runsAfterSnapshot })
	if err := push.AnnounceSnapshot(ctx, w.Redis, w.RedisNamespace, result.TakenAt); err != nil {
		w.Logger.Error("snapshot was not announced", "taken_at", result.TakenAt, "error", err)
	}
	w.archiveFile(ctx, result)
	return nil
}

// pollCurrentSlot polls unless the current five-minute slot has its snapshot, or this worker has skipped the slot.
func (w *Worker) pollCurrentSlot(ctx context.Context) error {
	slot := w.Clock.Now().Truncate(config.SlotDuration)
	if w.skippedSlotUnix.Load() == slot.Unix() {
		return nil
	}
	latestTakenAt, err := charger.GetLatestSnapshotTime(ctx, w.DB)
	if err != nil && !errors.Is(err, charger.ErrNoSnapshot) {
		return err
	}
	if !latestTakenAt.Before(slot) {
		return nil
	}

	err = w.Poll(ctx)
	canRetry := w.Clock.Until(slot.Add(config.SlotDuration)) > slotCheckInterval
	if err == nil || errors.Is(err, collector.ErrNotNewer) && canRetry {
		return nil
	}
	w.skippedSlotUnix.Store(slot.Unix())
	w.Logger.Error("slot skipped", "slot", slot, "error", err)
	return nil
}

func (w *Worker) archiveFile(ctx context.Context, result collector.PollResult) {
	if w.Archive == nil {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, archiveTimeout)
	defer cancel()
	if err := w.Archive.StoreFile(ctx, result.TakenAt, result.Content); err != nil {
		w.Metrics.ArchiveFailures.Inc()
		w.Logger.Error("feed file was not archived", "taken_at", result.TakenAt, "error", err)
	}
}
