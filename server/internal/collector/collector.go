// Package collector applies feed snapshots, each with all its derived work in one transaction.
package collector

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/lta"
	"kosong/internal/pattern"
	"kosong/internal/price"
	"kosong/internal/sample"
)

const (
	// advisoryLockKey serialises snapshots across replicas. It is "kosong" in ASCII.
	advisoryLockKey = 0x6b6f736f6e67
	// maxClockSkew is how far LTA's clock may be ahead of ours.
	maxClockSkew = time.Minute
)

var (
	// ErrNotNewer means that a snapshot at least as recent has been accepted.
	ErrNotNewer = charger.ErrNotNewer
	// ErrFutureDated means that a snapshot's time has not come yet. Accepting it would block the correct ones until then.
	ErrFutureDated = errors.New("snapshot is dated in the future")
)

// ApplySnapshot stores snapshot with its derived data and queues its alerts. After any error,
// including ErrNotNewer and ErrFutureDated, nothing has changed.
func ApplySnapshot(ctx context.Context, db *gorm.DB, snapshot lta.Snapshot, now time.Time) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		transition, announcements, err := recordSnapshot(ctx, tx, snapshot, now)
		if err != nil {
			return err
		}
		return alert.EvaluateSnapshot(ctx, tx, transition, announcements, now)
	})
}

// ApplyRecordedSnapshot is ApplySnapshot without alerts.
func ApplyRecordedSnapshot(ctx context.Context, db *gorm.DB, snapshot lta.Snapshot, now time.Time) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, _, err := recordSnapshot(ctx, tx, snapshot, now)
		return err
	})
}

func recordSnapshot(
	ctx context.Context, tx *gorm.DB, snapshot lta.Snapshot, now time.Time,
) (transition charger.SnapshotTransition, announcements []price.Announcement, err error) {
	if snapshot.TakenAt.Sub(now) > maxClockSkew {
		return transition, nil, fmt.Errorf("%w: %s is after %s", ErrFutureDated, lta.FormatTime(snapshot.TakenAt), lta.FormatTime(now))
	}
	// Otherwise a worker whose host fails would hold the lock until TCP keepalive notices, hours later.
	if err := tx.Exec("SET LOCAL idle_in_transaction_session_timeout = '1min'").Error; err != nil {
		return transition, nil, fmt.Errorf("set idle timeout: %w", err)
	}
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", advisoryLockKey).Error; err != nil {
		return transition, nil, fmt.Errorf("acquire snapshot lock: %w", err)
	}
	if transition, err = charger.ApplySnapshot(ctx, tx, snapshot); err != nil {
		return transition, nil, err
	}
	if err := pattern.RecordSamples(ctx, tx, sample.NewSet(transition)); err != nil {
		return transition, nil, err
	}
	announcements, err = price.RecordChanges(ctx, tx, transition)
	return transition, announcements, err
}
