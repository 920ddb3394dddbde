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
	// The points are grouped and formatted while the database is read.
	observations := make(chan []observation, 1)
	go func() { observations <- buildObservations(snapshot.Points) }()
	stored, err := loadState(ctx, tx, previousTakenAt)
	if err != nil {
		return SnapshotTransition{}, err
	}
	next := mergeSnapshot(stored, <-observations, snapshot.TakenAt)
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
	result := SnapshotTransition{TakenAt: next.takenAt, PreviousTakenAt: stored.takenAt}
	transitions := make(map[string]*Transition, len(next.chargers))
	for id, charger := range next.chargers {
		transitions[id] = &Transition{ID: id, Number: charger.Number, Name: charger.Name}
	}
	for _, id := range slices.Sorted(maps.Keys(next.connectors)) {
		connector := next.connectors[id]
		previous, isKnown := stored.connectors[id]
		if isKnown {
			transitions[previous.ChargerID].PreviousStatus.addConnector(previous)
		}
		if !connector.IsListed {
			continue
		}
		transition := transitions[connector.ChargerID]
		transition.Status.addConnector(connector)
		transition.Connectors = append(transition.Connectors, ConnectorTransition{
			Current:        connector.Current,
			Status:         connector.Status,
			PreviousStatus: cmp.Or(previous.Status, StatusUnknown),
			Price:          connector.Price,
			LastKnownPrice: previous.LastKnownPrice,
		})
	}
	for _, id := range slices.Sorted(maps.Keys(transitions)) {
		if next.chargers[id].RemovedAt == nil {
			result.Chargers = append(result.Chargers, *transitions[id])
		}
	}
	return result
}
