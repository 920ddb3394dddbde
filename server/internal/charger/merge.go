package charger

import (
	"cmp"
	"slices"
	"strings"
	"time"
)

const (
	// removalDelay is how long a charger is absent from accepted snapshots before it is removed.
	removalDelay  = 3 * 24 * time.Hour
	maxAliasCount = 10
)

// state holds every charger and connector, by id, as of one snapshot.
type state struct {
	// takenAt is zero before the first snapshot.
	takenAt    time.Time
	chargers   map[string]Charger
	connectors map[string]Connector
}

// mergeSnapshot returns the state that follows stored, which it leaves unmodified.
func mergeSnapshot(stored state, observations []observation, takenAt time.Time) state {
	hasGap := takenAt.Sub(stored.takenAt) > MaxSnapshotAge
	next := state{
		takenAt:    takenAt,
		chargers:   make(map[string]Charger, len(stored.chargers)),
		connectors: make(map[string]Connector, len(stored.connectors)),
	}
	for index, id := range assignIDs(stored, observations) {
		charger, isKnown := stored.chargers[id]
		if !isKnown {
			charger = Charger{ID: id, FirstSeenAt: takenAt, IsBaseline: stored.takenAt.IsZero()}
		}
		next.chargers[id] = mergeCharger(charger, observations[index], takenAt)
		for _, connector := range observations[index].connectors {
			connector.ChargerID = id
			next.connectors[connector.ID] = mergeConnector(stored.connectors[connector.ID], connector, takenAt, hasGap)
		}
	}
	for id, charger := range stored.chargers {
		if _, isPresent := next.chargers[id]; !isPresent {
			next.chargers[id] = markAbsent(charger, takenAt)
		}
	}
	for id, connector := range stored.connectors {
		if _, isPresent := next.connectors[id]; !isPresent {
			connector.Status, connector.StatusSince = StatusUnknown, nil
			// An absent charger keeps its connectors, so that its detail still shows what was there.
			connector.IsListed = connector.IsListed && next.chargers[connector.ChargerID].AbsentSince != nil
			next.connectors[id] = connector
		}
	}
	return next
}

func mergeCharger(stored Charger, observed observation, takenAt time.Time) Charger {
	next := stored
	next.updateLocation(observed, takenAt)
	next.PostalCode, next.OperatorSlug = observed.key.postalCode, observed.key.operatorSlug
	next.Operator = observed.operator
	next.Name = cmp.Or(observed.name, getStreet(next.Address))
	next.ConnectorCount, next.StallCount = len(observed.connectors), observed.stallCount
	next.AbsentSince, next.RemovedAt = nil, nil

	names := slices.Clone(observed.pointNames)
	// A name published for a distant location belongs to another site with this postal code.
	if isSameSite(stored.Location, next.Location) {
		names = append(append(names, stored.Name), stored.Aliases...)
	}
	if isSameSite(observed.location, next.Location) {
		names = append(names, observed.locationName)
	}
	next.Aliases = selectAliases(names, next.Name, getStreet(next.Address))
	return next
}

// selectAliases returns the distinct names that add something to the charger's name and street, in order.
func selectAliases(names []string, chargerName, street string) []string {
	aliases := []string{}
	for _, name := range names {
		if !strings.Contains(chargerName, name) && strings.TrimPrefix(name, "Blk ") != street {
			aliases = append(aliases, name)
		}
	}
	slices.Sort(aliases)
	aliases = slices.Compact(aliases)
	return aliases[:min(len(aliases), maxAliasCount)]
}

func markAbsent(charger Charger, takenAt time.Time) Charger {
	charger.PendingLocation = nil
	// The delay starts at the first snapshot without the charger, so that a feed outage does not count.
	charger.AbsentSince = cmp.Or(charger.AbsentSince, &takenAt)
	if takenAt.Sub(*charger.AbsentSince) >= removalDelay {
		charger.RemovedAt = cmp.Or(charger.RemovedAt, &takenAt)
	}
	return charger
}

// mergeConnector adds history to observed. stored is the zero value for a new connector.
func mergeConnector(stored, observed Connector, takenAt time.Time, hasGap bool) Connector {
	observed.LastKnownPrice = stored.LastKnownPrice
	if observed.Price.Valid {
		observed.LastKnownPrice = observed.Price
	}
	wasReporting := stored.Status == StatusAvailable || stored.Status == StatusOccupied
	switch {
	case hasGap:
		observed.StatusSince = nil
	case observed.Status == stored.Status:
		observed.StatusSince = stored.StatusSince
	case wasReporting:
		observed.StatusSince = &takenAt
	}
	return observed
}
