package network

import (
	"cmp"
	"slices"
	"time"

	"kosong/internal/pattern"
	"kosong/internal/sample"
)

// minQuietestConnectorCount keeps small sites, which are often empty by chance, out of the quietest ranking.
const minQuietestConnectorCount = 4

// ChargerSummary holds what a row of the Network tab shows.
type ChargerSummary struct {
	ID             string
	Name           string
	District       string
	Operator       string
	ConnectorCount int
}

// NewCharger is a charger that was not in the database's first snapshot.
type NewCharger struct {
	ChargerSummary
	FirstSeenAt time.Time
}

// RankedCharger is a charger with its mean occupancy over 7 days.
type RankedCharger struct {
	ChargerSummary
	OccupancyPct float64
}

type chargerRow struct {
	ChargerSummary
	Number      int32
	FirstSeenAt time.Time
	IsBaseline  bool
}

func selectNewChargers(chargers []chargerRow, after, until time.Time) []NewCharger {
	var newChargers []NewCharger
	for _, row := range chargers {
		if !row.IsBaseline && row.FirstSeenAt.After(after) && !row.FirstSeenAt.After(until) {
			newChargers = append(newChargers, NewCharger{ChargerSummary: row.ChargerSummary, FirstSeenAt: row.FirstSeenAt.UTC()})
		}
	}
	slices.SortStableFunc(newChargers, func(a, b NewCharger) int { return b.FirstSeenAt.Compare(a.FirstSeenAt) })
	return newChargers
}

func rankBiggestSites(chargers []chargerRow) []ChargerSummary {
	sites := make([]ChargerSummary, len(chargers))
	for index, row := range chargers {
		sites[index] = row.ChargerSummary
	}
	slices.SortStableFunc(sites, func(a, b ChargerSummary) int { return cmp.Compare(b.ConnectorCount, a.ConnectorCount) })
	return truncateList(sites, maxRankingLength)
}

// A candidate is a charger that qualifies for the occupancy rankings.
type candidate struct {
	*chargerRow
	sum pattern.Sum
}

// selectCandidates returns the chargers that were used and have samples in at least half of the snapshots.
// A charger at exactly 0% for a week is more often closed to the public than quiet.
func selectCandidates(chargers []chargerRow, sums map[int32]pattern.Sum, snapshotCount int64) []candidate {
	var candidates []candidate
	for index := range chargers {
		if sum := sums[chargers[index].Number]; sum.OccupancyUnits > 0 && 2*sum.SampleCount >= snapshotCount {
			candidates = append(candidates, candidate{chargerRow: &chargers[index], sum: sum})
		}
	}
	return candidates
}

func rankBusiest(candidates []candidate) []RankedCharger {
	return rankCandidates(candidates, func(a, b candidate) int { return pattern.CompareMeans(b.sum, a.sum) })
}

func rankQuietest(candidates []candidate, newest sample.Set) []RankedCharger {
	reportingCounts := make(map[int32]int, len(newest.Samples))
	for _, chargerSample := range newest.Samples {
		reportingCounts[chargerSample.ChargerNumber] = chargerSample.Status.Total
	}
	largeSites := slices.DeleteFunc(slices.Clone(candidates), func(site candidate) bool {
		return reportingCounts[site.Number] < minQuietestConnectorCount
	})
	return rankCandidates(largeSites, func(a, b candidate) int { return pattern.CompareMeans(a.sum, b.sum) })
}

func rankCandidates(candidates []candidate, compare func(a, b candidate) int) []RankedCharger {
	var ranking []RankedCharger
	for _, ranked := range truncateList(slices.SortedStableFunc(slices.Values(candidates), compare), maxRankingLength) {
		ranking = append(ranking, RankedCharger{ChargerSummary: ranked.ChargerSummary, OccupancyPct: ranked.sum.GetMeanPct()})
	}
	return ranking
}
