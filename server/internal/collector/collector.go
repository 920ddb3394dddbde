// Package collector applies feed snapshots, each with all its derived work in one transaction.
package collector

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta"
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
	return ApplyRecordedSnapshot(ctx, db, snapshot, now)
}

// ApplyRecordedSnapshot is ApplySnapshot without alerts.
func ApplyRecordedSnapshot(ctx context.Context, db *gorm.DB, snapshot lta.Snapshot, now time.Time) error {
	if snapshot.TakenAt.Sub(now) > maxClockSkew {
		return fmt.Errorf("%w: %s is after %s", ErrFutureDated, lta.FormatTime(snapshot.TakenAt), lta.FormatTime(now))
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", advisoryLockKey).Error; err != nil {
			return fmt.Errorf("acquire snapshot lock: %w", err)
		}
		_, err := charger.ApplySnapshot(ctx, tx, snapshot)
		return err
	})
}
