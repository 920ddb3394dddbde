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
	current charger.Current
	rates   [2]string
}

func newGroupKey(current charger.Current, firstRate, secondRate decimal.Decimal) groupKey {
	return groupKey{current: current, rates: [2]string{firstRate.String(), secondRate.String()}}
}

type itemGroup[Item any] struct {
	ChargerGroup
	items []Item
}

// groupItems groups items by their charger's operator and their key. Groups and members keep the order of chargers.
func groupItems[Item any](chargers []chargerRow, items []Item, describeItem func(Item) (chargerID string, key groupKey)) []*itemGroup[Item] {
	itemsByChargerID := map[string][]Item{}
	for _, item := range items {
		chargerID, _ := describeItem(item)
		itemsByChargerID[chargerID] = append(itemsByChargerID[chargerID], item)
	}

	type operatorKey struct {
		operator string
		groupKey
	}
	var groups []*itemGroup[Item]
	groupsByKey := map[operatorKey]*itemGroup[Item]{}
	for _, row := range chargers {
		for _, item := range itemsByChargerID[row.ID] {
			_, key := describeItem(item)
			group := groupsByKey[operatorKey{row.Operator, key}]
			if group == nil {
				group = &itemGroup[Item]{ChargerGroup: ChargerGroup{Operator: row.Operator, Current: key.current}}
				groupsByKey[operatorKey{row.Operator, key}] = group
				groups = append(groups, group)
			}
			group.Chargers = append(group.Chargers, row.ChargerSummary)
			group.ChargerCount++
			group.items = append(group.items, item)
		}
	}
	return groups
}

// groupChanges returns the newest group first, and the largest first within one time.
func groupChanges(chargers []chargerRow, changes []price.ChargerChange) []PriceChangeGroup {
	describeChange := func(change price.ChargerChange) (string, groupKey) {
		return change.ChargerID, newGroupKey(change.Current, change.OldPrice, change.NewPrice)
	}
	var groups []PriceChangeGroup
	for _, group := range groupItems(chargers, changes, describeChange) {
		newest := slices.MaxFunc(group.items, func(a, b price.ChargerChange) int { return a.ChangedAt.Compare(b.ChangedAt) })
		groups = append(groups, PriceChangeGroup{ChargerGroup: group.ChargerGroup, Change: newest.Change})
	}
	slices.SortStableFunc(groups, func(a, b PriceChangeGroup) int {
		return cmp.Or(b.ChangedAt.Compare(a.ChangedAt), cmp.Compare(b.ChargerCount, a.ChargerCount))
	})
	return groups
}

// groupRanges returns the largest group first.
func groupRanges(chargers []chargerRow, ranges []price.ChargerRange) []PriceRangeGroup {
	describeRange := func(priceRange price.ChargerRange) (string, groupKey) {
		return priceRange.ChargerID, newGroupKey(priceRange.Current, priceRange.MinPrice, priceRange.MaxPrice)
	}
	var groups []PriceRangeGroup
	for _, group := range groupItems(chargers, ranges, describeRange) {
		groups = append(groups, PriceRangeGroup{ChargerGroup: group.ChargerGroup, Range: group.items[0].Range})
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
