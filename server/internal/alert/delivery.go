package alert

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kosong/internal/push"
)

const (
	deliveryBatchSize = 250
	// deliveryLease is how long a claim excludes other workers. They take over from a crashed worker after it.
	deliveryLease = 30 * time.Second
	// retryDelay stops concurrent workers from repeating a failed send at once.
	retryDelay = time.Second
	// uncachedPlan, before a statement's parameters, makes PostgreSQL plan it at each execution. The outbox is
	// usually empty, and a plan cached then takes seconds per batch once a snapshot has filled it.
	uncachedPlan = pgx.QueryExecModeCacheDescribe
)

// delivery is a claimed notification.
type delivery struct {
	push.Notification
	InstallID      uuid.UUID
	SubscriptionID uuid.NullUUID
	PushToken      string
}

// DeliverNotifications passes each due notification of the outbox to sender. Concurrent calls share the work.
// A refusal deletes the notification and cancels its subscription. After any other failure the notification
// stays in the outbox for a later call, and the error is returned.
func DeliverNotifications(ctx context.Context, db *gorm.DB, sender push.Sender, clock clockwork.Clock) error {
	db = db.WithContext(ctx)
	for {
		batch, err := claimDeliveries(db, clock.Now())
		if err != nil || len(batch) == 0 {
			return err
		}
		if err := sendBatch(ctx, db, sender, clock, batch); err != nil {
			return err
		}
	}
}

// claimDeliveries takes what expires first, so that a stall alert does not wait behind the digests of every install.
func claimDeliveries(db *gorm.DB, now time.Time) ([]delivery, error) {
	var batch []delivery
	err := db.Raw(`
		UPDATE notifications SET next_attempt_at = $3
		FROM devices
		WHERE devices.install_id = notifications.install_id AND id = ANY(ARRAY(
			SELECT id FROM notifications
			WHERE next_attempt_at <= $1 AND expires_at > $1
			ORDER BY expires_at
			LIMIT $2
			FOR UPDATE SKIP LOCKED
		))
		RETURNING notifications.*, devices.push_token`,
		uncachedPlan, now, deliveryBatchSize, now.Add(deliveryLease)).Scan(&batch).Error
	if err != nil {
		return nil, fmt.Errorf("claim notifications: %w", err)
	}
	return batch, nil
}

func sendBatch(ctx context.Context, db *gorm.DB, sender push.Sender, clock clockwork.Clock, batch []delivery) error {
	var sentIDs, failedIDs []uuid.UUID
	var sendErr error
	for _, claimed := range batch {
		err := sender.Send(ctx, claimed.PushToken, claimed.Notification)
		if errors.Is(err, push.ErrRefused) {
			err = recordRefusal(ctx, db, claimed, clock.Now())
		}
		if err != nil {
			failedIDs = append(failedIDs, claimed.ID)
			sendErr = fmt.Errorf("send %d of %d notifications: %w", len(failedIDs), len(batch), err)
		} else {
			sentIDs = append(sentIDs, claimed.ID)
		}
	}
	if err := setNextAttempt(db, sentIDs, nil); err != nil || sendErr == nil {
		return err
	}
	return errors.Join(sendErr, setNextAttempt(db, failedIDs, new(clock.Now().Add(retryDelay))))
}

func setNextAttempt(db *gorm.DB, ids []uuid.UUID, nextAttemptAt *time.Time) error {
	err := db.Exec("UPDATE notifications SET next_attempt_at = $1 WHERE id = ANY($2)", uncachedPlan, nextAttemptAt, ids).Error
	if err != nil {
		return fmt.Errorf("record delivery attempt: %w", err)
	}
	return nil
}

func recordRefusal(ctx context.Context, db *gorm.DB, refused delivery, now time.Time) error {
	return runBetweenSnapshots(ctx, db, func(tx *gorm.DB) error {
		if refused.SubscriptionID.Valid {
			if err := markCancelled(tx, refused.SubscriptionID.UUID, now); err != nil {
				return err
			}
		}
		return DeleteNotification(ctx, tx, refused.InstallID, refused.ID)
	})
}
