package charger

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"kosong/internal/lta"
)

// ErrNotNewer means that a snapshot at least as recent has been accepted.
var ErrNotNewer = errors.New("snapshot is not newer than the last accepted one")

// ApplySnapshot stores snapshot and returns what it changed, or ErrNotNewer.
// The caller provides the transaction and excludes concurrent calls.
func ApplySnapshot(ctx context.Context, tx *gorm.DB, snapshot lta.Snapshot) (SnapshotTransition, error) {
	previousTakenAt, err := GetLatestSnapshotTime(ctx, tx)
	if err != nil && !errors.Is(err, ErrNoSnapshot) {
		return SnapshotTransition{}, err
	}
	if !snapshot.TakenAt.After(previousTakenAt) {
		return SnapshotTransition{}, fmt.Errorf("%w: %s is not after %s",
			ErrNotNewer, lta.FormatTime(snapshot.TakenAt), lta.FormatTime(previousTakenAt))
	}
	stored, err := loadState(ctx, tx, previousTakenAt)
	if err != nil {
		return SnapshotTransition{}, err
	}
	next := mergeSnapshot(stored, snapshot)
	numberNewChargers(next)
	if err := saveChanges(ctx, tx, stored, next); err != nil {
		return SnapshotTransition{}, err
	}
	return buildTransition(stored, next), nil
}

// numberNewChargers assigns numbers here rather than from a sequence, which every upsert and rollback would advance.
func numberNewChargers(next state) {
	var highestNumber int32
	var newIDs []string
	for id, charger := range next.chargers {
		highestNumber = max(highestNumber, charger.Number)
		if charger.Number == 0 {
			newIDs = append(newIDs, id)
		}
	}
	slices.Sort(newIDs)
	for _, id := range newIDs {
		highestNumber++
		charger := next.chargers[id]
		charger.Number = highestNumber
		next.chargers[id] = charger
	}
}

func buildTransition(stored, next state) SnapshotTransition {
	previousConnectors := groupListedConnectors(slices.Collect(maps.Values(stored.connectors)))
	nextConnectors := groupListedConnectors(slices.Collect(maps.Values(next.connectors)))
	result := SnapshotTransition{TakenAt: next.takenAt, PreviousTakenAt: stored.takenAt}
	for _, id := range slices.Sorted(maps.Keys(next.chargers)) {
		charger, connectors := next.chargers[id], nextConnectors[id]
		if charger.RemovedAt != nil {
			continue
		}
		transition := Transition{
			ID:             id,
			Number:         charger.Number,
			Name:           charger.Name,
			Status:         countStatuses(connectors),
			PreviousStatus: countStatuses(previousConnectors[id]),
		}
		slices.SortFunc(connectors, func(a, b Connector) int { return cmp.Compare(a.ID, b.ID) })
		for _, connector := range connectors {
			previous := stored.connectors[connector.ID]
			transition.Connectors = append(transition.Connectors, ConnectorTransition{
				Current:        connector.Current,
				Status:         connector.Status,
				PreviousStatus: cmp.Or(previous.Status, StatusUnknown),
				Price:          connector.Price,
				LastKnownPrice: previous.LastKnownPrice,
			})
		}
		result.Chargers = append(result.Chargers, transition)
	}
	return result
}
