package simulation_test

import (
	"maps"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/dev/simulation"
	"kosong/internal/charger"
	"kosong/internal/district"
	"kosong/internal/lta"
	"kosong/internal/sgtime"
)

var (
	wednesday = time.Date(2026, time.October, 7, 0, 0, 0, 0, sgtime.Location)
	startsAt  = wednesday.Add(-simulation.HistoryLength)
)

func createNetwork(t *testing.T, seed uint64, chargerCount int) *simulation.Network {
	t.Helper()
	network, err := simulation.NewNetwork(simulation.Options{Seed: seed, ChargerCount: chargerCount, StartsAt: startsAt})
	require.NoError(t, err)
	return network
}

func createDefaultNetwork(t *testing.T) *simulation.Network {
	t.Helper()
	return createNetwork(t, 1, simulation.DefaultChargerCount)
}

func listConnectors(t *testing.T, file lta.File) []lta.ConnectorRecord {
	t.Helper()
	snapshot, err := lta.ValidateFile(file)
	require.NoError(t, err)
	var connectors []lta.ConnectorRecord
	for _, point := range snapshot.Points {
		connectors = append(connectors, point.Connectors...)
	}
	return connectors
}

func sumLiveStatuses(network *simulation.Network, at time.Time) (sum charger.Counts) {
	for _, status := range network.ListLiveStatuses(at) {
		sum.Free += status.Free
		sum.Total += status.Total
	}
	return sum
}

func TestEqualOptionsGiveEqualFiles(t *testing.T) {
	expectedFile := createNetwork(t, 1, 50).BuildFile(wednesday)

	assert.Equal(t, expectedFile, createNetwork(t, 1, 50).BuildFile(wednesday))
}

func TestAnotherSeedGivesAnotherFile(t *testing.T) {
	assert.NotEqual(t, createNetwork(t, 1, 50).BuildFile(wednesday), createNetwork(t, 2, 50).BuildFile(wednesday))
}

func TestChargerCountOutOfRangeIsRejected(t *testing.T) {
	for _, chargerCount := range []int{-1, simulation.MinChargerCount - 1, simulation.MaxChargerCount + 1} {
		_, err := simulation.NewNetwork(simulation.Options{ChargerCount: chargerCount})

		assert.ErrorContains(t, err, "charger count "+strconv.Itoa(chargerCount))
	}
}

func TestEveryRecordIsValidAtEachSize(t *testing.T) {
	for _, chargerCount := range []int{simulation.MinChargerCount, 300, 10 * simulation.DefaultChargerCount} {
		snapshot, err := lta.ValidateFile(createNetwork(t, 1, chargerCount).BuildFile(wednesday))

		require.NoError(t, err)
		assert.Zero(t, snapshot.SkippedCount)
	}
}

func TestNetworkReachesChargerCountLessItsClosures(t *testing.T) {
	statuses := maps.Collect(createNetwork(t, 1, 300).ListLiveStatuses(wednesday))

	assert.Len(t, statuses, 299)
}

func TestNetworkKeepsGrowingAfterItsHistory(t *testing.T) {
	statuses := maps.Collect(createNetwork(t, 1, 300).ListLiveStatuses(wednesday.AddDate(0, 6, 0)))

	assert.Greater(t, len(statuses), 300)
}

func TestLocationsAreInsidePlanningAreasOfEveryRegion(t *testing.T) {
	regions := map[string]bool{}

	for _, location := range createDefaultNetwork(t).BuildFile(wednesday).Locations {
		area := district.FindArea(location.Latitude, location.Longitude)
		require.True(t, area.Contains(location.Latitude, location.Longitude), location.Address)
		regions[area.Region] = true
	}

	assert.Len(t, regions, 5)
}

func TestPostalCodesAreUnique(t *testing.T) {
	postalCodes := map[string]bool{}

	for _, location := range createDefaultNetwork(t).BuildFile(wednesday).Locations {
		require.False(t, postalCodes[location.PostalCode], location.PostalCode)
		postalCodes[location.PostalCode] = true
	}
}

func TestConnectorMixResemblesTheRealFeed(t *testing.T) {
	var dcCount, unknownCount, missingRateCount int

	connectors := listConnectors(t, createDefaultNetwork(t).BuildFile(wednesday))

	for _, connector := range connectors {
		if connector.Current == "DC" {
			dcCount++
		}
		if connector.Status == lta.StatusUnknown {
			unknownCount++
		}
		if !connector.Price.Valid {
			missingRateCount++
		}
	}
	assert.InEpsilon(t, 11_700, len(connectors), 0.1)
	assert.InEpsilon(t, 1500, dcCount, 0.2)
	assert.InEpsilon(t, 330, unknownCount, 0.4)
	assert.InEpsilon(t, 200, missingRateCount, 0.4)
}

func TestOccupancyFollowsTheDailyCycle(t *testing.T) {
	network := createDefaultNetwork(t)

	for hour, expectedOccupancy := range map[time.Duration]float64{1: 0.33, 10: 0.2} {
		counts := sumLiveStatuses(network, wednesday.Add(hour*time.Hour))

		assert.InDelta(t, expectedOccupancy, 1-float64(counts.Free)/float64(counts.Total), 0.05, "hour %d", hour)
	}
}

func TestSomeChargersAreFullAtEveryHour(t *testing.T) {
	network := createNetwork(t, 1, 300)

	for hour := range time.Duration(24) {
		fullCount := 0
		for _, status := range network.ListLiveStatuses(wednesday.Add(hour * time.Hour)) {
			if status.Free == 0 && status.Total > 0 {
				fullCount++
			}
		}

		assert.Positive(t, fullCount, "hour %d", hour)
	}
}

func TestFewConnectorsChangeStatusBetweenPolls(t *testing.T) {
	network := createDefaultNetwork(t)
	noon := wednesday.Add(12 * time.Hour)

	before := listConnectors(t, network.BuildFile(noon))
	after := listConnectors(t, network.BuildFile(noon.Add(5*time.Minute)))

	changeCount := 0
	for index := range before {
		if before[index].Status != after[index].Status {
			changeCount++
		}
	}
	assert.InDelta(t, 0.025, float64(changeCount)/float64(len(before)), 0.02)
}

func TestLiveStatusesMatchTheFile(t *testing.T) {
	network := createNetwork(t, 1, 300)
	statusCounts := map[string]int{}
	for _, connector := range listConnectors(t, network.BuildFile(wednesday)) {
		statusCounts[connector.Status]++
	}

	counts := sumLiveStatuses(network, wednesday)

	freeCount := statusCounts[lta.StatusAvailable]
	assert.Equal(t, charger.Counts{Free: freeCount, Total: freeCount + statusCounts[lta.StatusOccupied]}, counts)
}
