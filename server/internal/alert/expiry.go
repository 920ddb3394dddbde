package alert

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// DeleteExpired marks overdue subscriptions expired, and deletes expired notifications and
// the subscriptions that ended over 24 hours ago.
func DeleteExpired(ctx context.Context, db *gorm.DB, now time.Time) error {
	return runBetweenSnapshots(ctx, db, func(tx *gorm.DB) error {
		if err := expireSubscriptions(tx, now); err != nil {
			return err
		}
		if err := tx.Delete(&Subscription{}, "ended_at <= ?", now.Add(-endedRetentionPeriod)).Error; err != nil {
			return fmt.Errorf("delete ended subscriptions: %w", err)
		}
		if err := tx.Exec("DELETE FROM notifications WHERE expires_at <= ?", now).Error; err != nil {
			return fmt.Errorf("delete expired notifications: %w", err)
		}
		return nil
	})
}

// expireSubscriptions applies to the subscriptions that scope selects.
func expireSubscriptions(scope *gorm.DB, now time.Time) error {
	err := scope.Model(&Subscription{}).
		Where("state = ? AND expires_at <= ?", StateActive, now).
		Updates(map[string]any{"state": StateExpired, "ended_at": gorm.Expr("expires_at")}).Error
	if err != nil {
		return fmt.Errorf("expire subscriptions: %w", err)
	}
	return nil
}
