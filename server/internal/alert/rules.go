package alert

import (
	"time"

	"kosong/internal/charger"
	"kosong/internal/price"
)

const lastFreeCooldown = 2 * time.Hour

// trigger selects the subscriptions that an event fires.
type trigger struct {
	ChargerID string
	Kind      Kind
	Current   charger.Current
}

// detectEvents returns the messages that a snapshot sends to the subscribers of each trigger.
func detectEvents(snapshot charger.SnapshotTransition, announcements []price.Announcement) map[trigger][]Message {
	events := map[trigger][]Message{}
	addEvent := func(current charger.Current, message Message) {
		key := trigger{ChargerID: message.ChargerID, Kind: message.Kind, Current: current}
		events[key] = append(events[key], message)
	}

	hasGap := snapshot.TakenAt.Sub(snapshot.PreviousTakenAt) > charger.MaxSnapshotAge
	chargerNames := make(map[string]string, len(snapshot.Chargers))
	for _, transition := range snapshot.Chargers {
		chargerNames[transition.ID] = transition.Name
		for _, current := range []charger.Current{charger.CurrentAll, charger.CurrentAC, charger.CurrentDC} {
			// No request is accepted while a connector is free, so the previous count need not be compared.
			if transition.Status.GetCounts(current).Free > 0 {
				addEvent(current, buildNotifyFreeMessage(transition, current, snapshot.TakenAt))
			}
			if !hasGap && hasDroppedToLastFree(transition, current) {
				addEvent(current, buildLastFreeMessage(transition, current, snapshot.TakenAt))
			}
		}
	}

	for _, announcement := range announcements {
		// A removed charger is not in the snapshot, and its subscriptions are silent.
		if chargerName, isListed := chargerNames[announcement.ChargerID]; isListed {
			message := buildPriceMessage(announcement, chargerName)
			addEvent(announcement.Current, message)
			addEvent(charger.CurrentAll, message)
		}
	}
	return events
}

// hasDroppedToLastFree reports a drop to exactly one free connector that is not explained by connectors turning unknown.
func hasDroppedToLastFree(transition charger.Transition, current charger.Current) bool {
	if transition.Status.GetCounts(current).Free != 1 || transition.PreviousStatus.GetCounts(current).Free <= 1 {
		return false
	}
	netOccupiedCount := 0
	for _, connector := range transition.Connectors {
		if current != charger.CurrentAll && connector.Current != current {
			continue
		}
		switch {
		case connector.PreviousStatus == charger.StatusAvailable && connector.Status == charger.StatusOccupied:
			netOccupiedCount++
		case connector.PreviousStatus == charger.StatusOccupied && connector.Status == charger.StatusAvailable:
			netOccupiedCount--
		}
	}
	return netOccupiedCount > 0
}

// canFire reports whether an active subscription is neither expired nor in its cooldown.
func canFire(subscription Subscription, now time.Time) bool {
	if subscription.Kind == KindLastFree && subscription.LastFiredAt != nil {
		return now.Sub(*subscription.LastFiredAt) >= lastFreeCooldown
	}
	return !subscription.isExpired(now)
}
