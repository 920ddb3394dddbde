package alert

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

// subscriptionLockName identifies the advisory lock that orders subscription changes against snapshots.
// A snapshot holds it exclusively from its evaluation until its commit, and each change holds it shared.
// So a change either commits first and is evaluated, or waits and then reads the snapshot's live status.
const subscriptionLockName = "kosong.subscriptions"

// runBetweenSnapshots runs change in a transaction that overlaps no snapshot's evaluation.
func runBetweenSnapshots(ctx context.Context, db *gorm.DB, change func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock_shared(hashtext(?))", subscriptionLockName).Error; err != nil {
			return fmt.Errorf("acquire shared subscription lock: %w", err)
		}
		return change(tx)
	})
}

// blockSubscriptionChanges waits for running changes and blocks new ones until tx ends.
func blockSubscriptionChanges(tx *gorm.DB) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", subscriptionLockName).Error; err != nil {
		return fmt.Errorf("acquire exclusive subscription lock: %w", err)
	}
	return nil
}
