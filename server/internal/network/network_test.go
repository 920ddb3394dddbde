package network_test

import (
	"fmt"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
	"kosong/internal/network"
	"kosong/internal/pattern"
	"kosong/internal/price"
	"kosong/internal/sample"
	"kosong/internal/testenv"
)

const (
	pollInterval = 5 * time.Minute
	day          = 24 * time.Hour
)

var startTime = time.Date(2026, time.September, 7, 0, 0, 0, 0, time.UTC)

func recordHistory(t testing.TB, db *gorm.DB, transition charger.SnapshotTransition) {
	t.Helper()
	require.NoError(t, pattern.RecordSamples(t.Context(), db, sample.NewSet(transition)))
	_, err := price.RecordChanges(t.Context(), db, transition)
	require.NoError(t, err)
}

func applySites(t *testing.T, db *gorm.DB, elapsed time.Duration, sites ...ltatest.Site) {
	t.Helper()
	recordHistory(t, db, ltatest.ApplySites(t, db, startTime.Add(elapsed), sites...))
}

func computeNetwork(t testing.TB, db *gorm.DB) network.Network {
	t.Helper()
	result, err := network.Compute(t.Context(), db)
	require.NoError(t, err)
	return result
}

func newSite(number int, acStatuses string) ltatest.Site {
	return ltatest.Site{PostalCode: strconv.Itoa(100_000 + number), Name: fmt.Sprintf("SITE %d", number), AC: acStatuses}
}

func newPricedSite(number int, operator, rate string) ltatest.Site {
	site := newSite(number, "1")
	site.Operator, site.ACPrice = operator, rate
	return site
}

func formatRanking(ranking []network.RankedCharger) []string {
	var descriptions []string
	for _, ranked := range ranking {
		descriptions = append(descriptions, fmt.Sprintf("%s %g%%", ranked.Name, ranked.OccupancyPct))
	}
	return descriptions
}

func listNames(chargers []network.ChargerSummary) []string {
	var names []string
	for _, summary := range chargers {
		names = append(names, summary.Name)
	}
	return names
}

func formatPriceChanges(groups []network.PriceChangeGroup) []string {
	var descriptions []string
	for _, group := range groups {
		descriptions = append(descriptions, fmt.Sprintf("%s %s %s>%s %v", group.Operator, group.Current, group.OldPrice, group.NewPrice, listNames(group.Chargers)))
	}
	return descriptions
}

func TestNetworkIsZeroBeforeTheFirstSnapshot(t *testing.T) {
	assert.Zero(t, computeNetwork(t, testenv.OpenDatabase(t)))
}

func TestTotalsCountUnknownConnectorsAsNeitherAvailableNorOccupied(t *testing.T) {
	db := testenv.OpenDatabase(t)

	applySites(t, db, 0, newSite(1, "110?"), newSite(2, "??"))

	expected := network.Totals{ChargerCount: 2, ConnectorCount: 6, AvailableCount: 2, OccupiedCount: 1}
	assert.Equal(t, expected, computeNetwork(t, db).Totals)
}

func TestNewChargersExcludeTheBaseline(t *testing.T) {
	db := testenv.OpenDatabase(t)
	applySites(t, db, 0, newSite(1, "1"))

	applySites(t, db, day, newSite(1, "1"), newSite(2, "11"))

	summary := network.ChargerSummary{ID: "100002-sp-mobility", Name: "Site 2", District: "Bishan", Operator: "SP Mobility", ConnectorCount: 2}
	assert.Equal(t, []network.NewCharger{{ChargerSummary: summary, FirstSeenAt: startTime.Add(day)}}, computeNetwork(t, db).NewChargers)
}

func TestNewChargersCover30DaysNewestFirst(t *testing.T) {
	db := testenv.OpenDatabase(t)
	var sites []ltatest.Site
	for number, elapsed := range []time.Duration{0, day, day + pollInterval, 31 * day} {
		sites = append(sites, newSite(number, "1"))
		applySites(t, db, elapsed, sites...)
	}

	newChargers := computeNetwork(t, db).NewChargers

	require.Len(t, newChargers, 2)
	assert.Equal(t, []string{"Site 3", "Site 2"}, []string{newChargers[0].Name, newChargers[1].Name})
}

func TestBiggestSitesAreOrderedByConnectorCountThenName(t *testing.T) {
	db := testenv.OpenDatabase(t)

	applySites(t, db, 0, newSite(3, "11"), newSite(2, "1??"), newSite(1, "00"))

	assert.Equal(t, []string{"Site 2", "Site 1", "Site 3"}, listNames(computeNetwork(t, db).BiggestSites))
}

func TestBusiestRanksTheMeanOfSevenDays(t *testing.T) {
	db := testenv.OpenDatabase(t)
	applySites(t, db, 0, newSite(1, "00"), newSite(2, "11"))
	applySites(t, db, day, newSite(1, "11"), newSite(2, "00"))

	applySites(t, db, 7*day, newSite(1, "10"), newSite(2, "10"))

	assert.Equal(t, []string{"Site 2 75%", "Site 1 25%"}, formatRanking(computeNetwork(t, db).Busiest))
}

func TestRankingsNeedSamplesInHalfOfTheSnapshots(t *testing.T) {
	db := testenv.OpenDatabase(t)
	applySites(t, db, 0, newSite(1, "????"), newSite(2, "????"))
	applySites(t, db, pollInterval, newSite(1, "????"), newSite(2, "????"))
	applySites(t, db, 2*pollInterval, newSite(1, "1000"), newSite(2, "????"))
	applySites(t, db, 3*pollInterval, newSite(1, "1000"), newSite(2, "1000"))

	result := computeNetwork(t, db)

	assert.Equal(t, []string{"Site 1 75%"}, formatRanking(result.Busiest))
	assert.Equal(t, []string{"Site 1 75%"}, formatRanking(result.Quietest))
}

func TestQuietestNeedsSomeUse(t *testing.T) {
	db := testenv.OpenDatabase(t)

	applySites(t, db, 0, newSite(1, "1100"), newSite(2, "1111"))

	assert.Equal(t, []string{"Site 1 50%"}, formatRanking(computeNetwork(t, db).Quietest))
}

func TestQuietestNeedsFourReportingConnectors(t *testing.T) {
	db := testenv.OpenDatabase(t)

	applySites(t, db, 0, newSite(1, "1100"), newSite(2, "1110"), newSite(3, "110?"))

	assert.Equal(t, []string{"Site 2 25%", "Site 1 50%"}, formatRanking(computeNetwork(t, db).Quietest))
}

func TestAcceptance8RateChangeShowsOldAndNew(t *testing.T) {
	db := testenv.OpenDatabase(t)
	applySites(t, db, 0, newPricedSite(1, "", "0.60"))

	applySites(t, db, pollInterval, newPricedSite(1, "", "0.65"))

	assert.Equal(t, []string{"SP Mobility AC 0.6>0.65 [Site 1]"}, formatPriceChanges(computeNetwork(t, db).PriceChanges))
}

func TestSameChangeOfOneOperatorIsOneGroup(t *testing.T) {
	db := testenv.OpenDatabase(t)
	applySites(t, db, 0, newPricedSite(1, "ACME", "0.6"), newPricedSite(2, "", "0.6"), newPricedSite(3, "", "0.6"), newPricedSite(4, "", "0.6"))
	applySites(t, db, day, newPricedSite(1, "ACME", "0.7"), newPricedSite(2, "", "0.7"), newPricedSite(3, "", "0.6"), newPricedSite(4, "", "0.8"))

	applySites(t, db, 2*day, newPricedSite(1, "ACME", "0.7"), newPricedSite(2, "", "0.7"), newPricedSite(3, "", "0.7"), newPricedSite(4, "", "0.8"))

	expected := []string{"SP Mobility AC 0.6>0.7 [Site 2 Site 3]", "Acme AC 0.6>0.7 [Site 1]", "SP Mobility AC 0.6>0.8 [Site 4]"}
	assert.Equal(t, expected, formatPriceChanges(computeNetwork(t, db).PriceChanges))
}

func TestFluctuatingRatesAreListedApart(t *testing.T) {
	db := testenv.OpenDatabase(t)
	for index, rate := range []string{"0.7", "0.6", "0.7", "0.6"} {
		applySites(t, db, time.Duration(index)*pollInterval, newPricedSite(1, "", rate), newPricedSite(2, "", rate))
	}

	result := computeNetwork(t, db)

	assert.Empty(t, result.PriceChanges)
	require.Len(t, result.FluctuatingPrices, 1)
	group := result.FluctuatingPrices[0]
	assert.Equal(t, "0.6-0.7 [Site 1 Site 2]", fmt.Sprintf("%s-%s %v", group.MinPrice, group.MaxPrice, listNames(group.Chargers)))
}

func TestRemovedChargerAppearsInNoSection(t *testing.T) {
	db := testenv.OpenDatabase(t)
	remaining, removed := newSite(1, "1"), newSite(2, "1000")
	applySites(t, db, 0, remaining)
	for index, rate := range []string{"0.6", "0.7", "0.8"} {
		removed.ACPrice = rate
		applySites(t, db, time.Duration(index+1)*pollInterval, remaining, removed)
	}
	applySites(t, db, day, remaining)
	applySites(t, db, 5*day, remaining)

	result := computeNetwork(t, db)

	assert.Equal(t, 1, result.Totals.ChargerCount)
	assert.NotContains(t, fmt.Sprint(result), "Site 2")
}

func TestResponseIsBounded(t *testing.T) {
	db := testenv.OpenDatabase(t)
	applySites(t, db, 0, newSite(0, "1"))
	sites := make([]ltatest.Site, 1900)
	for index := range sites {
		sites[index] = newSite(index, "1000")
		sites[index].ACPrice = "0.5"
	}
	applySites(t, db, day, sites...)
	for index := range sites {
		// The first 1,651 chargers share a rate; each of the others has its own.
		sites[index].ACPrice = fmt.Sprintf("0.%d", 6000+max(0, index-1650))
	}
	applySites(t, db, 2*day, sites...)

	result := computeNetwork(t, db)

	assert.Equal(t,
		[]int{200, 200, 50, 50, 50},
		[]int{len(result.NewChargers), len(result.PriceChanges), len(result.BiggestSites), len(result.Busiest), len(result.Quietest)})
	assert.Equal(t, 1651, result.PriceChanges[0].ChargerCount)
	assert.Len(t, result.PriceChanges[0].Chargers, 1500-199)
	assert.Len(t, result.PriceChanges[199].Chargers, 1)
}

func TestDigestListsCoverOnlyTheirPeriod(t *testing.T) {
	db := testenv.OpenDatabase(t)
	var sites []ltatest.Site
	for number := range 4 {
		sites = append(sites, newPricedSite(number, "", "0.5"))
		sites[0].ACPrice = fmt.Sprintf("0.%d", 5+number)
		applySites(t, db, time.Duration(number)*day, sites...)
	}
	after, until := startTime.Add(day), startTime.Add(2*day)

	newChargers, err := network.ListNewChargers(t.Context(), db, after, until)
	require.NoError(t, err)
	changes, err := network.ListPriceChanges(t.Context(), db, after, until)
	require.NoError(t, err)

	require.Len(t, newChargers, 1)
	assert.Equal(t, "Site 2", newChargers[0].Name)
	assert.Equal(t, []string{"SP Mobility AC 0.6>0.7 [Site 0]"}, formatPriceChanges(changes))
}
