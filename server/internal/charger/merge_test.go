package charger

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kosong/internal/lta"
)

const (
	slot      = 5 * time.Minute
	day       = 24 * time.Hour
	chargerID = "100001-volt"
)

var startTime = time.Date(2026, time.March, 2, 0, 0, 0, 0, time.UTC)

// buildPoint returns a charging point at postal code 100001 whose connectors are available.
func buildPoint(operator string, connectorIDs ...string) lta.PointRecord {
	point := lta.PointRecord{
		LocationName: "MALL", Name: "MALL", Address: "1 TEST ROAD", PostalCode: "100001",
		Latitude: 1.35, Longitude: 103.85, Operator: operator,
	}
	for _, id := range connectorIDs {
		point.Connectors = append(point.Connectors, lta.ConnectorRecord{ID: id, Current: "AC", Status: lta.StatusAvailable})
	}
	return point
}

func buildPointAt(locationName string, latitude float64) lta.PointRecord {
	point := buildPoint("VOLT", "a")
	point.LocationName, point.Latitude = locationName, latitude
	return point
}

func buildPointWithStatus(status string) lta.PointRecord {
	point := buildPoint("VOLT", "a")
	point.Connectors[0].Status = status
	return point
}

func buildState(points ...lta.PointRecord) state {
	return mergeSnapshot(state{}, buildObservations(points), startTime)
}

func advanceState(stored state, elapsed time.Duration, points ...lta.PointRecord) state {
	return mergeSnapshot(stored, buildObservations(points), stored.takenAt.Add(elapsed))
}

func listIDs(merged state) []string {
	return slices.Sorted(maps.Keys(merged.chargers))
}

func TestChargerWithHalfItsConnectorsFromAnAbsentOneIsThatCharger(t *testing.T) {
	next := advanceState(buildState(buildPoint("VOLT", "a", "b")), slot, buildPoint("SHELL", "a", "b", "c", "d"))

	assert.Equal(t, []string{chargerID}, listIDs(next))
}

func TestChargerWithUnderHalfItsConnectorsFromAnAbsentOneIsNew(t *testing.T) {
	next := advanceState(buildState(buildPoint("VOLT", "a")), slot, buildPoint("SHELL", "a", "b", "c"))

	assert.Equal(t, []string{"100001-shell", chargerID}, listIDs(next))
}

func TestChargerWithConnectorsOfAPresentOneIsNew(t *testing.T) {
	next := advanceState(buildState(buildPoint("VOLT", "a", "b", "c")), slot, buildPoint("VOLT", "a"), buildPoint("SHELL", "b", "c"))

	assert.Equal(t, "100001-shell", next.connectors["b"].ChargerID)
}

func TestLargestPartOfASplitChargerKeepsTheID(t *testing.T) {
	next := advanceState(buildState(buildPoint("VOLT", "a", "b", "c")), slot, buildPoint("SHELL", "a"), buildPoint("TESLA", "b", "c"))

	assert.Equal(t, "Tesla", next.chargers[chargerID].Operator)
}

func TestNewChargerGetsASuffixWhenAMovedChargerHoldsItsID(t *testing.T) {
	moved := advanceState(buildState(buildPoint("VOLT", "a")), slot, buildPoint("SHELL", "a"))

	next := advanceState(moved, slot, buildPoint("SHELL", "a"), buildPoint("VOLT", "b"))

	assert.Equal(t, []string{chargerID, chargerID + "-2"}, listIDs(next))
}

func TestTiedNamesResolveAlphabetically(t *testing.T) {
	first, second, unnamed := buildPoint("VOLT", "a"), buildPoint("VOLT", "b"), buildPoint("VOLT", "c")
	first.Name, second.Name, unnamed.Name = "TOWER", "ARCADE", ""

	assert.Equal(t, "Arcade", buildState(first, second, unnamed).chargers[chargerID].Name)
}

func TestLocationUnderTheChargersOwnNameIsAdoptedAtOnce(t *testing.T) {
	next := advanceState(buildState(buildPointAt("BANK", 1.35)), slot, buildPointAt("MALL", 1.37))

	assert.Equal(t, 1.37, next.chargers[chargerID].Lat)
	assert.Equal(t, "Ang Mo Kio", next.chargers[chargerID].District)
}

func TestAlternatingLocationsNeverMoveACharger(t *testing.T) {
	merged := buildState(buildPointAt("MALL", 1.35))

	for range 3 {
		merged = advanceState(merged, day/2, buildPointAt("MALL", 1.35))
		merged = advanceState(merged, day/2, buildPointAt("MALL", 1.351))
	}

	assert.Equal(t, 1.35, merged.chargers[chargerID].Lat)
}

func TestAnotherLocationIsAdoptedAfterHolding24Hours(t *testing.T) {
	moved := buildPointAt("BANK", 1.351)
	pending := advanceState(buildState(buildPointAt("MALL", 1.35)), slot, moved)

	assert.Equal(t, 1.35, advanceState(pending, day-slot, moved).chargers[chargerID].Lat)
	assert.Equal(t, 1.351, advanceState(pending, day, moved).chargers[chargerID].Lat)
}

func TestStatusSince(t *testing.T) {
	cases := []struct {
		name           string
		previousStatus string
		elapsed        time.Duration
		expected       *time.Time
	}{
		{"is the snapshot of the change", lta.StatusAvailable, MaxSnapshotAge, new(startTime.Add(MaxSnapshotAge))},
		{"is nil for a change across a gap", lta.StatusAvailable, MaxSnapshotAge + slot, nil},
		{"is nil after unknown", lta.StatusUnknown, slot, nil},
		{"is nil for the status of the first snapshot", lta.StatusOccupied, slot, nil},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			stored := buildState(buildPointWithStatus(testCase.previousStatus))

			next := advanceState(stored, testCase.elapsed, buildPointWithStatus(lta.StatusOccupied))

			assert.Equal(t, testCase.expected, next.connectors["a"].StatusSince)
		})
	}
}

func TestUnrecognisedStatusIsUnknown(t *testing.T) {
	assert.Equal(t, StatusUnknown, buildState(buildPointWithStatus("100")).connectors["a"].Status)
}

func TestAbsentChargerIsRemovedAfter3Days(t *testing.T) {
	other := buildPoint("SHELL", "b")
	absent := advanceState(buildState(buildPoint("VOLT", "a"), other), slot, other)

	assert.Nil(t, advanceState(absent, 3*day-slot, other).chargers[chargerID].RemovedAt)
	assert.NotNil(t, advanceState(absent, 3*day, other).chargers[chargerID].RemovedAt)
}

func TestFeedOutageDoesNotCountTowardsRemoval(t *testing.T) {
	other := buildPoint("SHELL", "b")

	next := advanceState(buildState(buildPoint("VOLT", "a"), other), 10*day, other)

	assert.Nil(t, next.chargers[chargerID].RemovedAt)
}

func TestConnectorThatReturnsKeepsItsLastKnownPrice(t *testing.T) {
	priced := buildPoint("VOLT", "a", "b")
	priced.Connectors[1].Price = decimal.NewNullDecimal(decimal.RequireFromString("0.6"))
	unlisted := advanceState(buildState(priced), slot, buildPoint("VOLT", "a"))

	next := advanceState(unlisted, slot, buildPoint("VOLT", "a", "b"))

	assert.Equal(t, priced.Connectors[1].Price, next.connectors["b"].LastKnownPrice)
}

func TestOrderOfPointsDoesNotAffectTheResult(t *testing.T) {
	stored := buildState(buildPoint("VOLT", "a", "b", "c", "d"))
	points := []lta.PointRecord{buildPoint("SHELL", "a"), buildPoint("SHELL", "b"), buildPoint("TESLA", "c"), buildPoint("TESLA", "d")}
	points[1].Name, points[1].Latitude = "BANK", 1.36
	expected := advanceState(stored, slot, points...)

	rapid.Check(t, func(t *rapid.T) {
		assert.Equal(t, expected, advanceState(stored, slot, rapid.Permutation(points).Draw(t, "points")...))
	})
}
