package charger

import (
	"time"

	"github.com/shopspring/decimal"
)

// SnapshotTransition describes what one accepted snapshot changed. Samples, price changes and alerts derive from it.
type SnapshotTransition struct {
	TakenAt time.Time
	// PreviousTakenAt is zero for the first snapshot of a database.
	PreviousTakenAt time.Time
	// Chargers holds every charger that is not removed. One that is absent from the snapshot has a zero Status.
	Chargers []Transition
}

// Transition holds one charger's state before and after a snapshot.
type Transition struct {
	ID             string
	Number         int32
	Name           string
	Status         LiveStatus
	PreviousStatus LiveStatus
	Connectors     []ConnectorTransition
}

// ConnectorTransition holds one connector's state before and after a snapshot.
type ConnectorTransition struct {
	Current Current
	Status  ConnectorStatus
	// PreviousStatus is StatusUnknown for a new connector.
	PreviousStatus ConnectorStatus
	Price          decimal.NullDecimal
	// LastKnownPrice is the most recent rate before this snapshot, even if later snapshots had none.
	LastKnownPrice decimal.NullDecimal
}
