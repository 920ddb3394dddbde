package charger

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"
)

// Summary is a charger with what its connectors add up to.
type Summary struct {
	Charger
	HasDC      bool
	MinACPrice decimal.NullDecimal
	MinDCPrice decimal.NullDecimal
	LiveStatus LiveStatus
	// ConnectorGroups has DC first, then the highest power, then the lowest rate.
	ConnectorGroups []ConnectorGroup
}

// ConnectorGroup counts the connectors of a charger that share a plug type, current, power and rate.
type ConnectorGroup struct {
	PlugType       PlugType
	Current        Current
	PowerKW        float64
	Price          decimal.NullDecimal
	ConnectorCount int
}

func buildSummary(charger Charger, connectors []Connector) Summary {
	summary := Summary{Charger: charger, ConnectorGroups: groupConnectors(connectors)}
	for _, connector := range connectors {
		summary.LiveStatus.addConnector(connector)
	}
	for _, group := range summary.ConnectorGroups {
		minPrice := &summary.MinACPrice
		if group.Current == CurrentDC {
			summary.HasDC, minPrice = true, &summary.MinDCPrice
		}
		if comparePrices(group.Price, *minPrice) < 0 {
			*minPrice = group.Price
		}
	}
	return summary
}

func groupConnectors(connectors []Connector) []ConnectorGroup {
	groups := []ConnectorGroup{}
	for _, connector := range connectors {
		group := ConnectorGroup{PlugType: connector.PlugType, Current: connector.Current, PowerKW: connector.PowerKW, Price: connector.Price}
		index, isFound := slices.BinarySearchFunc(groups, group, compareGroups)
		if !isFound {
			groups = slices.Insert(groups, index, group)
		}
		groups[index].ConnectorCount++
	}
	return groups
}

func compareGroups(a, b ConnectorGroup) int {
	return cmp.Or(
		cmp.Compare(b.Current, a.Current),
		cmp.Compare(b.PowerKW, a.PowerKW),
		comparePrices(a.Price, b.Price),
		cmp.Compare(a.PlugType, b.PlugType),
	)
}
