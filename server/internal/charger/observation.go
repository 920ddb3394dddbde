package charger

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"kosong/internal/lta"
)

var (
	plugTypes = map[string]PlugType{
		"TYPE2": PlugType2, "COMBO2": PlugCCS2, "CCS2": PlugCCS2, "CHADEMO": PlugCHAdeMO, "GB/T": PlugGBT,
	}
	connectorStatuses = map[string]ConnectorStatus{
		lta.StatusAvailable: StatusAvailable, lta.StatusOccupied: StatusOccupied,
	}
)

var (
	getOperator     = memoize(formatOperator)
	getOperatorSlug = memoize(buildOperatorSlug)
	getName         = memoize(formatName)
	getPosition     = memoize(parsePosition)
	getTitle        = memoize(formatTitle)
)

// feedKey identifies a charger within one snapshot.
type feedKey struct {
	postalCode   string
	operatorSlug string
}

func (k feedKey) String() string {
	return k.postalCode + "-" + k.operatorSlug
}

// observation is what one snapshot says about one charger, in readable form.
type observation struct {
	key      feedKey
	operator string
	// name is "" if the charging points have no usable name.
	name       string
	pointNames []string
	// locationName and location are shared by all operators at the postal code, and can describe another's site.
	locationName string
	location     Location
	stallCount   int
	// connectors have only the fields that the feed publishes.
	connectors []Connector
}

// buildObservations groups points by charger. The result is ordered by key, whatever the order of points.
func buildObservations(points []lta.PointRecord) []observation {
	groups := map[feedKey][]*lta.PointRecord{}
	for index := range points {
		point := &points[index]
		key := feedKey{point.PostalCode, getOperatorSlug(getOperator(point.Operator))}
		groups[key] = append(groups[key], point)
	}
	observations := make([]observation, 0, len(groups))
	for key, group := range groups {
		slices.SortFunc(group, func(a, b *lta.PointRecord) int { return strings.Compare(a.Connectors[0].ID, b.Connectors[0].ID) })
		first := group[0]
		observed := observation{
			key:          key,
			operator:     getOperator(first.Operator),
			locationName: getName(first.LocationName),
			location:     Location{formatAddress(first.Address, first.PostalCode), first.Latitude, first.Longitude},
		}
		nameCounts := map[string]int{}
		for _, point := range group {
			if point.Name != "" {
				nameCounts[strings.ToUpper(point.Name)]++
				observed.pointNames = append(observed.pointNames, getName(point.Name))
			}
			pointPosition := getPosition(point.Position)
			observed.stallCount += pointPosition.countStalls(len(point.Connectors))
			positionText := pointPosition.String()
			for _, record := range point.Connectors {
				observed.connectors = append(observed.connectors, buildConnector(record, positionText))
			}
		}
		observed.name = getName(findMostFrequent(nameCounts))
		observations = append(observations, observed)
	}
	slices.SortFunc(observations, func(a, b observation) int {
		return cmp.Or(strings.Compare(a.key.postalCode, b.key.postalCode), strings.Compare(a.key.operatorSlug, b.key.operatorSlug))
	})
	return observations
}

func buildConnector(record lta.ConnectorRecord, positionText string) Connector {
	return Connector{
		ID:       record.ID,
		PlugType: cmp.Or(plugTypes[strings.ToUpper(strings.ReplaceAll(record.PlugType, " ", ""))], PlugOther),
		Current:  Current(record.Current),
		PowerKW:  record.PowerKW,
		Price:    record.Price,
		Position: positionText,
		Status:   cmp.Or(connectorStatuses[record.Status], StatusUnknown),
		IsListed: true,
	}
}

// findMostFrequent returns the key with the highest count, the alphabetically first of a tie, or "" for no counts.
func findMostFrequent(counts map[string]int) string {
	mostFrequent := ""
	for _, key := range slices.Sorted(maps.Keys(counts)) {
		if counts[key] > counts[mostFrequent] {
			mostFrequent = key
		}
	}
	return mostFrequent
}
