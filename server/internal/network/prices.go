package network

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"kosong/internal/charger"
	"kosong/internal/price"
)

// maxMemberCount bounds the chargers listed by all groups of one section together.
const maxMemberCount = 1500

// ChargerGroup holds chargers of one operator, by name. ChargerCount exceeds the length of Chargers if that is truncated.
type ChargerGroup struct {
	Operator     string
	Current      charger.Current
	ChargerCount int
	Chargers     []ChargerSummary
}

// PriceChangeGroup holds the chargers whose latest change has the same old and new rate. ChangedAt is the newest of them.
type PriceChangeGroup struct {
	ChargerGroup
	price.Change
}

// PriceRangeGroup holds the chargers whose rate fluctuates over the same range.
type PriceRangeGroup struct {
	ChargerGroup
	price.Range
}

// groupKey holds its rates as strings, because equal decimals are not equal under ==.
type groupKey struct {
	operator string
	current  charger.Current
	rates    [2]string
}

func newGroupKey(row chargerRow, current charger.Current, firstRate, secondRate decimal.Decimal) groupKey {
	return groupKey{operator: row.Operator, current: current, rates: [2]string{firstRate.String(), secondRate.String()}}
}

func (g *ChargerGroup) addCharger(row chargerRow, current charger.Current) {
	g.Operator, g.Current = row.Operator, current
	g.Chargers = append(g.Chargers, row.ChargerSummary)
	g.ChargerCount++
}

// groupChanges returns the newest group first, and the largest first within one time.
func groupChanges(chargers []chargerRow, changes []price.ChargerChange) []PriceChangeGroup {
	changesByID := map[string][]price.ChargerChange{}
	for _, change := range changes {
		changesByID[change.ChargerID] = append(changesByID[change.ChargerID], change)
	}
	var groups []PriceChangeGroup
	groupIndexes := map[groupKey]int{}
	for _, row := range chargers {
		for _, change := range changesByID[row.ID] {
			key := newGroupKey(row, change.Current, change.OldPrice, change.NewPrice)
			if _, exists := groupIndexes[key]; !exists {
				groupIndexes[key] = len(groups)
				groups = append(groups, PriceChangeGroup{Change: change.Change})
			}
			group := &groups[groupIndexes[key]]
			group.addCharger(row, change.Current)
			if change.ChangedAt.After(group.ChangedAt) {
				group.ChangedAt = change.ChangedAt
			}
		}
	}
	slices.SortStableFunc(groups, func(a, b PriceChangeGroup) int {
		return cmp.Or(b.ChangedAt.Compare(a.ChangedAt), cmp.Compare(b.ChargerCount, a.ChargerCount))
	})
	return groups
}

// groupRanges returns the largest group first.
func groupRanges(chargers []chargerRow, ranges []price.ChargerRange) []PriceRangeGroup {
	rangesByID := map[string][]price.ChargerRange{}
	for _, priceRange := range ranges {
		rangesByID[priceRange.ChargerID] = append(rangesByID[priceRange.ChargerID], priceRange)
	}
	var groups []PriceRangeGroup
	groupIndexes := map[groupKey]int{}
	for _, row := range chargers {
		for _, priceRange := range rangesByID[row.ID] {
			key := newGroupKey(row, priceRange.Current, priceRange.MinPrice, priceRange.MaxPrice)
			if _, exists := groupIndexes[key]; !exists {
				groupIndexes[key] = len(groups)
				groups = append(groups, PriceRangeGroup{Range: priceRange.Range})
			}
			groups[groupIndexes[key]].addCharger(row, priceRange.Current)
		}
	}
	slices.SortStableFunc(groups, func(a, b PriceRangeGroup) int { return cmp.Compare(b.ChargerCount, a.ChargerCount) })
	return groups
}

func (n *Network) truncateGroupMembers() {
	var changeGroups, rangeGroups []*ChargerGroup
	for index := range n.PriceChanges {
		changeGroups = append(changeGroups, &n.PriceChanges[index].ChargerGroup)
	}
	for index := range n.FluctuatingPrices {
		rangeGroups = append(rangeGroups, &n.FluctuatingPrices[index].ChargerGroup)
	}
	truncateMembers(changeGroups)
	truncateMembers(rangeGroups)
}

// truncateMembers divides maxMemberCount among groups. It visits the smallest first, so that larger groups
// get the share that small ones leave and only the largest are truncated.
func truncateMembers(groups []*ChargerGroup) {
	slices.SortStableFunc(groups, func(a, b *ChargerGroup) int { return cmp.Compare(a.ChargerCount, b.ChargerCount) })
	remainingCount := maxMemberCount
	for index, group := range groups {
		group.Chargers = truncateList(group.Chargers, remainingCount/(len(groups)-index))
		remainingCount -= len(group.Chargers)
	}
}
