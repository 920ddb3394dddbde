// Package charger turns feed snapshots into chargers and connectors, and stores and reads them.
package charger

import "time"

// MaxSnapshotAge is the age at which live status becomes stale. Two snapshots further apart have a gap between them.
const MaxSnapshotAge = 15 * time.Minute

// Current selects connectors by current type.
type Current string

// CurrentAll is valid only as a filter; a connector is AC or DC.
const (
	CurrentAll Current = ""
	CurrentAC  Current = "AC"
	CurrentDC  Current = "DC"
)

// ConnectorStatus is what the feed reports for one connector.
type ConnectorStatus string

// An unknown connector counts as neither free nor occupied.
const (
	StatusAvailable ConnectorStatus = "available"
	StatusOccupied  ConnectorStatus = "occupied"
	StatusUnknown   ConnectorStatus = "unknown"
)

// Counts holds connector counts. Total is available plus occupied, so 0 means unknown.
type Counts struct {
	Free  int
	Total int
}

// LiveStatus holds a charger's counts for all connectors and for its DC connectors.
type LiveStatus struct {
	Free    int
	Total   int
	DCFree  int
	DCTotal int
}

// GetCounts returns the counts of the connectors that current selects.
func (s LiveStatus) GetCounts(current Current) Counts {
	switch current {
	case CurrentDC:
		return Counts{Free: s.DCFree, Total: s.DCTotal}
	case CurrentAC:
		return Counts{Free: s.Free - s.DCFree, Total: s.Total - s.DCTotal}
	default:
		return Counts{Free: s.Free, Total: s.Total}
	}
}

func (s *LiveStatus) addConnector(connector Connector) {
	if connector.Status == StatusUnknown {
		return
	}
	freeCount := 0
	if connector.Status == StatusAvailable {
		freeCount = 1
	}
	s.Free += freeCount
	s.Total++
	if connector.Current == CurrentDC {
		s.DCFree += freeCount
		s.DCTotal++
	}
}
