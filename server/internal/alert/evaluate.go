package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/price"
)

// EvaluateSnapshot fires the subscriptions that the snapshot satisfies, and writes their notifications to the outbox.
// tx is the snapshot's READ COMMITTED transaction. Call it last: it blocks subscription changes until tx ends.
func EvaluateSnapshot(
	ctx context.Context, tx *gorm.DB, snapshot charger.SnapshotTransition, announcements []price.Announcement, now time.Time,
) error {
	tx = tx.WithContext(ctx)
	events := detectEvents(snapshot, announcements)
	if err := blockSubscriptionChanges(tx); err != nil {
		return err
	}
	subscriptions, err := listTriggeredSubscriptions(tx, events)
	if err != nil {
		return err
	}

	var entries []OutboxEntry
	firedIDs := map[Kind][]binaryUUID{}
	for _, subscription := range subscriptions {
		if !canFire(subscription, now) {
			continue
		}
		firedIDs[subscription.Kind] = append(firedIDs[subscription.Kind], subscription.ID)
		for _, message := range events[trigger{subscription.ChargerID, subscription.Kind, subscription.Current}] {
			entries = append(entries, OutboxEntry{
				InstallID:      subscription.InstallID,
				SubscriptionID: uuid.NullUUID{UUID: subscription.ID, Valid: true},
				Message:        message,
			})
		}
	}

	err = tx.Exec("UPDATE subscriptions SET state = 'fired', ended_at = $1 WHERE id = ANY($2)", now, firedIDs[KindNotifyFree]).Error
	if err != nil {
		return fmt.Errorf("mark subscriptions fired: %w", err)
	}
	err = tx.Exec("UPDATE subscriptions SET last_fired_at = $1 WHERE id = ANY($2)", now, firedIDs[KindLastFree]).Error
	if err != nil {
		return fmt.Errorf("start cooldowns: %w", err)
	}
	return InsertNotifications(ctx, tx, entries, now)
}

// listTriggeredSubscriptions also locks their installs against deletion, which would fail the outbox's foreign key.
func listTriggeredSubscriptions(tx *gorm.DB, events map[trigger][]Message) ([]Subscription, error) {
	var chargerIDs, kinds, currents []string
	for key := range events {
		chargerIDs = append(chargerIDs, key.ChargerID)
		kinds = append(kinds, string(key.Kind))
		currents = append(currents, string(key.Current))
	}
	var subscriptions []Subscription
	// With a plain join in place of IN, the planner builds a hash table of all subscriptions.
	err := tx.Raw(`
		SELECT id, install_id, charger_id, kind, current, expires_at, last_fired_at
		FROM subscriptions JOIN devices USING (install_id)
		WHERE state = 'active' AND (charger_id, kind, current) IN (SELECT * FROM unnest($1::text[], $2::text[], $3::text[]))
		FOR KEY SHARE OF devices`,
		chargerIDs, kinds, currents).Scan(&subscriptions).Error
	if err != nil {
		return nil, fmt.Errorf("list triggered subscriptions: %w", err)
	}
	return subscriptions, nil
}
