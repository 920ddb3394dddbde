package charger

import (
	"cmp"
	"fmt"
	"slices"
)

// assignIDs returns the charger id of each observation: that of the stored charger with its key,
// else that of the absent charger that had its connectors, else a new one.
func assignIDs(stored state, observations []observation) []string {
	idsByKey := make(map[feedKey]string, len(stored.chargers))
	for _, charger := range stored.chargers {
		idsByKey[feedKey{charger.PostalCode, charger.OperatorSlug}] = charger.ID
	}
	ids := make([]string, len(observations))
	isAssigned := map[string]bool{}
	var unknownIndexes []int
	for index, observed := range observations {
		if id, isKnown := idsByKey[observed.key]; isKnown {
			ids[index], isAssigned[id] = id, true
		} else {
			unknownIndexes = append(unknownIndexes, index)
		}
	}
	// When a charger is split, its largest part keeps the id.
	slices.SortStableFunc(unknownIndexes, func(a, b int) int {
		return cmp.Compare(len(observations[b].connectors), len(observations[a].connectors))
	})
	for _, index := range unknownIndexes {
		id := findPreviousOwner(stored, observations[index])
		if id == "" || isAssigned[id] {
			id = buildUnusedID(observations[index].key, stored, isAssigned)
		}
		ids[index], isAssigned[id] = id, true
	}
	return ids
}

// findPreviousOwner returns the id of the charger that had at least half of the observed connectors, or "".
// Exactly half counts, because a new operator can double a site as it takes over.
func findPreviousOwner(stored state, observed observation) string {
	connectorCounts := map[string]int{}
	for _, connector := range observed.connectors {
		if previous, isKnown := stored.connectors[connector.ID]; isKnown {
			connectorCounts[previous.ChargerID]++
		}
	}
	if id := findMostFrequent(connectorCounts); 2*connectorCounts[id] >= len(observed.connectors) {
		return id
	}
	return ""
}

// buildUnusedID adds a numeric suffix if a charger that has since changed its key holds the plain id.
func buildUnusedID(key feedKey, stored state, isAssigned map[string]bool) string {
	id := key.String()
	for suffix := 2; ; suffix++ {
		if _, isStored := stored.chargers[id]; !isStored && !isAssigned[id] {
			return id
		}
		id = fmt.Sprintf("%s-%d", key, suffix)
	}
}
