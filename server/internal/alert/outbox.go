package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"kosong/internal/push"
)

// binaryUUID is for large array parameters: pgx encodes it directly, and a uuid.UUID through its text form.
type binaryUUID = [16]byte

// OutboxEntry is a message addressed to an install.
type OutboxEntry struct {
	InstallID uuid.UUID
	// SubscriptionID is null for a digest.
	SubscriptionID uuid.NullUUID
	Message        Message
}

// InsertNotifications writes entries to the outbox. tx is the transaction of the change that they report.
func InsertNotifications(ctx context.Context, tx *gorm.DB, entries []OutboxEntry, now time.Time) error {
	var (
		installIDs                        []binaryUUID
		subscriptionIDs                   []pgtype.UUID
		kinds, titles, bodies, chargerIDs []string
		expiryTimes                       []time.Time
	)
	for _, entry := range entries {
		installIDs = append(installIDs, entry.InstallID)
		subscriptionIDs = append(subscriptionIDs, pgtype.UUID{Bytes: entry.SubscriptionID.UUID, Valid: entry.SubscriptionID.Valid})
		kinds = append(kinds, string(entry.Message.Kind))
		titles = append(titles, entry.Message.Title)
		bodies = append(bodies, entry.Message.Body)
		chargerIDs = append(chargerIDs, entry.Message.ChargerID)
		expiryTimes = append(expiryTimes, now.Add(entry.Message.getLifetime()))
	}
	err := tx.WithContext(ctx).Exec(`
		INSERT INTO notifications
			(id, created_at, next_attempt_at, install_id, subscription_id, kind, title, body, charger_id, expires_at)
		SELECT gen_random_uuid(), $1, $1, *
		FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::timestamptz[])`,
		now, installIDs, subscriptionIDs, kinds, titles, bodies, chargerIDs, expiryTimes).Error
	if err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(entries), err)
	}
	return nil
}

// ListPendingNotifications returns the install's notifications that are neither acknowledged nor expired, oldest first.
func ListPendingNotifications(ctx context.Context, db *gorm.DB, installID uuid.UUID, now time.Time) ([]push.Notification, error) {
	var notifications []push.Notification
	err := db.WithContext(ctx).Where("install_id = ? AND expires_at > ?", installID, now).Order("created_at, id").Find(&notifications).Error
	if err != nil {
		return nil, fmt.Errorf("list pending notifications: %w", err)
	}
	return notifications, nil
}

// DeleteNotification removes a notification from the outbox. It ignores an unknown id and another install's notification.
func DeleteNotification(ctx context.Context, db *gorm.DB, installID, id uuid.UUID) error {
	if err := db.WithContext(ctx).Delete(&push.Notification{}, "id = ? AND install_id = ?", id, installID).Error; err != nil {
		return fmt.Errorf("delete notification: %w", err)
	}
	return nil
}

// CountUnsentNotifications returns the outbox depth: unexpired notifications that the sender has not accepted yet.
func CountUnsentNotifications(ctx context.Context, db *gorm.DB, now time.Time) (int64, error) {
	var unsentCount int64
	err := db.WithContext(ctx).Model(&push.Notification{}).
		Where("next_attempt_at IS NOT NULL AND expires_at > ?", now).Count(&unsentCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unsent notifications: %w", err)
	}
	return unsentCount, nil
}
