// Package alert stores subscriptions, decides which of them a snapshot fires, and keeps the notification outbox.
package alert

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/device"
)

// MaxSubscriptionCount limits an install's active subscriptions.
const MaxSubscriptionCount = 200

const (
	notifyFreeLifetime = 12 * time.Hour
	// endedRetentionPeriod must exceed lastFreeCooldown, which a new subscription inherits from ended ones.
	endedRetentionPeriod = 24 * time.Hour
)

// Kind names the event behind a subscription or a notification.
type Kind string

// KindDigest is valid only for a notification.
const (
	KindNotifyFree Kind = "notifyFree"
	KindLastFree   Kind = "lastFree"
	KindPrice      Kind = "price"
	KindDigest     Kind = "digest"
)

// State is the stage of a subscription. Only KindNotifyFree becomes StateFired or StateExpired.
type State string

// Every state but StateActive is an ended state.
const (
	StateActive    State = "active"
	StateFired     State = "fired"
	StateCancelled State = "cancelled"
	StateExpired   State = "expired"
)

// Errors that callers distinguish.
var (
	ErrNotFound          = errors.New("the install has no subscription with this id")
	ErrAlreadyFree       = errors.New("the charger has a free connector of this current")
	ErrSubscriptionLimit = fmt.Errorf("the install has reached the limit of %d active subscriptions", MaxSubscriptionCount)
)

// Request is what an install subscribes to.
type Request struct {
	InstallID uuid.UUID
	ChargerID string
	Kind      Kind
	Current   charger.Current
	// ExpiresAt, if not nil, shortens the lifetime of a new KindNotifyFree subscription. No other kind expires.
	ExpiresAt *time.Time
}

// Subscription is a stored request.
type Subscription struct {
	ID uuid.UUID
	Request
	ChargerName string `gorm:"->"`
	State       State
	CreatedAt   time.Time
	EndedAt     *time.Time
	LastFiredAt *time.Time
}

func (s Subscription) isExpired(now time.Time) bool {
	return s.ExpiresAt != nil && !now.Before(*s.ExpiresAt)
}

// PutSubscription creates the install's active subscription of that kind and charger, or sets its current.
// It can return charger.ErrNotFound, device.ErrNotFound, ErrAlreadyFree or ErrSubscriptionLimit, and then changes nothing.
func PutSubscription(ctx context.Context, db *gorm.DB, request Request, now time.Time) (Subscription, error) {
	var subscription Subscription
	err := runBetweenSnapshots(ctx, db, func(tx *gorm.DB) error {
		if err := device.Lock(ctx, tx, request.InstallID); err != nil {
			return err
		}
		target, err := getChargerStatus(tx, request.ChargerID)
		if err != nil {
			return err
		}
		if request.Kind == KindNotifyFree && target.GetCounts(request.Current).Free > 0 {
			return ErrAlreadyFree
		}
		subscription, err = upsertSubscription(tx, request, now)
		subscription.ChargerName = target.Name
		return err
	})
	return subscription, err
}

type chargerStatus struct {
	Name string
	charger.LiveStatus
}

func getChargerStatus(tx *gorm.DB, chargerID string) (chargerStatus, error) {
	var status chargerStatus
	err := tx.Table("chargers").Select("name, live_statuses.*").
		Joins("LEFT JOIN live_statuses ON charger_id = id").
		Take(&status, "id = ?", chargerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return chargerStatus{}, charger.ErrNotFound
	}
	if err != nil {
		return chargerStatus{}, fmt.Errorf("read live status of charger %q: %w", chargerID, err)
	}
	return status, nil
}

func upsertSubscription(tx *gorm.DB, request Request, now time.Time) (Subscription, error) {
	if err := expireSubscriptions(tx.Where("install_id = ?", request.InstallID), now); err != nil {
		return Subscription{}, err
	}
	var previous []Subscription
	err := tx.Where("install_id = ? AND charger_id = ? AND kind = ?", request.InstallID, request.ChargerID, request.Kind).
		Order("ended_at DESC NULLS FIRST, last_fired_at DESC NULLS LAST").Limit(1).Find(&previous).Error
	if err != nil {
		return Subscription{}, fmt.Errorf("read subscription: %w", err)
	}
	if len(previous) == 1 && previous[0].State == StateActive {
		active := previous[0]
		if err := tx.Model(&active).Update("current", request.Current).Error; err != nil {
			return Subscription{}, fmt.Errorf("update subscription: %w", err)
		}
		return active, nil
	}

	subscription := Subscription{ID: uuid.New(), Request: request, State: StateActive, CreatedAt: now}
	subscription.ExpiresAt = getExpiryTime(request, now)
	if len(previous) == 1 {
		// The cooldown belongs to the install and charger, so subscribing again does not reset it.
		subscription.LastFiredAt = previous[0].LastFiredAt
	}
	return subscription, insertSubscription(tx, subscription)
}

func getExpiryTime(request Request, now time.Time) *time.Time {
	if request.Kind != KindNotifyFree {
		return nil
	}
	latestExpiresAt := now.Add(notifyFreeLifetime)
	if request.ExpiresAt != nil && request.ExpiresAt.Before(latestExpiresAt) {
		return request.ExpiresAt
	}
	return &latestExpiresAt
}

func insertSubscription(tx *gorm.DB, subscription Subscription) error {
	var activeCount int64
	err := tx.Model(&Subscription{}).Where("install_id = ? AND state = ?", subscription.InstallID, StateActive).Count(&activeCount).Error
	if err != nil {
		return fmt.Errorf("count subscriptions: %w", err)
	}
	if activeCount >= MaxSubscriptionCount {
		return ErrSubscriptionLimit
	}
	if err := tx.Create(&subscription).Error; err != nil {
		return fmt.Errorf("insert subscription: %w", err)
	}
	return nil
}

// ListSubscriptions returns the install's active subscriptions and those that ended in the last 24 hours, newest first.
func ListSubscriptions(ctx context.Context, db *gorm.DB, installID uuid.UUID, now time.Time) ([]Subscription, error) {
	var subscriptions []Subscription
	err := db.WithContext(ctx).
		Select("subscriptions.*, chargers.name AS charger_name").
		Joins("JOIN chargers ON chargers.id = subscriptions.charger_id").
		Where("install_id = ? AND (ended_at IS NULL OR ended_at > ?)", installID, now.Add(-endedRetentionPeriod)).
		Order("created_at DESC, subscriptions.id").
		Find(&subscriptions).Error
	if err != nil {
		return nil, fmt.Errorf("list subscriptions: %w", err)
	}
	// DeleteExpired stores the expired state only periodically.
	for index, subscription := range subscriptions {
		if subscription.State == StateActive && subscription.isExpired(now) {
			subscriptions[index].State = StateExpired
			subscriptions[index].EndedAt = subscription.ExpiresAt
		}
	}
	return subscriptions, nil
}

// CancelSubscription cancels an active subscription and leaves an ended one as it is.
// It returns ErrNotFound for an unknown id and for another install's subscription.
func CancelSubscription(ctx context.Context, db *gorm.DB, installID, id uuid.UUID, now time.Time) error {
	return runBetweenSnapshots(ctx, db, func(tx *gorm.DB) error {
		var subscription Subscription
		err := tx.Take(&subscription, "id = ? AND install_id = ?", id, installID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("read subscription: %w", err)
		}
		if subscription.State != StateActive || subscription.isExpired(now) {
			return nil
		}
		return markCancelled(tx, id, now)
	})
}

func markCancelled(tx *gorm.DB, id uuid.UUID, now time.Time) error {
	if err := tx.Model(&Subscription{ID: id}).Updates(Subscription{State: StateCancelled, EndedAt: &now}).Error; err != nil {
		return fmt.Errorf("cancel subscription: %w", err)
	}
	return nil
}
