package pattern_test

import (
	"flag"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"pgregory.net/rapid"

	"kosong/internal/charger"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/testenv"
)

// A fixed seed makes runs repeatable; -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

const (
	day  = 24 * time.Hour
	week = 7 * day
)

var (
	// 31 and 32 are in different blocks.
	chargerNumbers = []int32{1, 31, 32}
	currents       = []charger.Current{charger.CurrentAll, charger.CurrentAC, charger.CurrentDC}
)

// Few distinct offsets make sets share buckets, straddle midnight and fall exactly on the edges of the windows.
var timeGenerator = rapid.Custom(func(t *rapid.T) time.Time {
	weekIndex := rapid.SampledFrom([]time.Duration{0, 1, 2, 7, 8, 9, 20}).Draw(t, "weekIndex")
	offset := rapid.SampledFrom([]time.Duration{
		-5 * time.Minute, -time.Second, 0, 5 * time.Minute, 30 * time.Minute, 8 * time.Hour, 6 * day,
	}).Draw(t, "offset")
	return mondayMidnight.Add(weekIndex*week + offset).UTC()
})

var setGenerator = rapid.Custom(func(t *rapid.T) sample.Set {
	set := sample.Set{TakenAt: timeGenerator.Draw(t, "takenAt")}
	for _, number := range chargerNumbers {
		acTotal, dcTotal := rapid.IntRange(0, 70).Draw(t, "acTotal"), rapid.IntRange(0, 8).Draw(t, "dcTotal")
		acFree, dcFree := rapid.IntRange(0, acTotal).Draw(t, "acFree"), rapid.IntRange(0, dcTotal).Draw(t, "dcFree")
		status := charger.LiveStatus{Free: acFree + dcFree, Total: acTotal + dcTotal, DCFree: dcFree, DCTotal: dcTotal}
		set.Samples = append(set.Samples, sample.Sample{ChargerNumber: number, Status: status})
	}
	return set
})

func TestIncrementalSumsEqualADirectComputation(t *testing.T) {
	db := testenv.OpenDatabase(t)
	rapid.Check(t, func(t *rapid.T) {
		tx := db.Begin()
		defer tx.Rollback()
		sets := rapid.SliceOfNDistinct(setGenerator, 1, 25, func(set sample.Set) time.Time { return set.TakenAt }).Draw(t, "sets")
		if rapid.Bool().Draw(t, "isInTimeOrder") {
			slices.SortFunc(sets, compareSets)
		}

		for batch := range slices.Chunk(sets, rapid.IntRange(1, 4).Draw(t, "batchSize")) {
			require.NoError(t, pattern.RecordSamples(t.Context(), tx, batch...))
		}

		requireWeeks(t, tx, selectWindow(sets, 8*week))
		requireStoredTimes(t, tx, selectWindow(sets, 8*week))
		requireRecentSums(t, tx, selectWindow(sets, week))
	})
}

func compareSets(a, b sample.Set) int {
	return a.TakenAt.Compare(b.TakenAt)
}

func selectWindow(sets []sample.Set, duration time.Duration) []sample.Set {
	start := slices.MaxFunc(sets, compareSets).TakenAt.Add(-duration)
	return slices.DeleteFunc(slices.Clone(sets), func(set sample.Set) bool { return !set.TakenAt.After(start) })
}

// occupancies holds the spec's formula for each sample, in floating point and apart from the package's own arithmetic.
type occupancies []float64

func (o occupancies) appendSample(counts charger.Counts) occupancies {
	if counts.Total == 0 {
		return o
	}
	return append(o, float64(counts.Total-counts.Free)/float64(counts.Total))
}

func (o occupancies) requireSum(t *rapid.T, sum pattern.Sum) {
	require.EqualValues(t, len(o), sum.SampleCount)
	mean := 0.0
	for _, occupancy := range o {
		mean += occupancy / float64(len(o))
	}
	require.InDelta(t, mean, sum.GetMean(), 0.00002)
}

func requireWeeks(t *rapid.T, db *gorm.DB, sets []sample.Set) {
	for chargerIndex, number := range chargerNumbers {
		weeks, err := pattern.GetWeeks(t.Context(), db, number)
		require.NoError(t, err)
		requireWeeksOfChargers(t, weeks, sets, chargerIndex, chargerIndex+1)
	}
	national, err := pattern.GetNationalWeeks(t.Context(), db)
	require.NoError(t, err)
	requireWeeksOfChargers(t, national, sets, 0, len(chargerNumbers))
}

func requireWeeksOfChargers(t *rapid.T, actual *pattern.Weeks, sets []sample.Set, startIndex, endIndex int) {
	var exact pattern.Weeks
	var expected [3][7][48]occupancies
	for _, set := range sets {
		wallClock := set.TakenAt.Add(8 * time.Hour)
		for _, chargerSample := range set.Samples[startIndex:endIndex] {
			exact.AddSample(set.TakenAt, chargerSample.Status)
			for currentIndex, current := range currents {
				bucket := &expected[currentIndex][wallClock.Weekday()][(wallClock.Hour()*60+wallClock.Minute())/30]
				*bucket = bucket.appendSample(chargerSample.Status.GetCounts(current))
			}
		}
	}
	for currentIndex, current := range currents {
		for weekday, buckets := range actual.GetWeek(current) {
			for bucket, sum := range buckets {
				expected[currentIndex][weekday][bucket].requireSum(t, sum)
			}
		}
	}
	require.Equal(t, &exact, actual, "stored sums differ from sums without subtraction")
}

func requireRecentSums(t *rapid.T, db *gorm.DB, sets []sample.Set) {
	expected := map[int32]occupancies{}
	for _, set := range sets {
		for _, chargerSample := range set.Samples {
			if counts := chargerSample.Status.GetCounts(charger.CurrentAll); counts.Total > 0 {
				expected[chargerSample.ChargerNumber] = expected[chargerSample.ChargerNumber].appendSample(counts)
			}
		}
	}
	sums, err := pattern.GetRecentSums(t.Context(), db)
	require.NoError(t, err)
	require.Equal(t, slices.Sorted(maps.Keys(expected)), slices.Sorted(maps.Keys(sums)))
	for number, sum := range sums {
		expected[number].requireSum(t, sum)
	}
}

func requireStoredTimes(t *rapid.T, db *gorm.DB, sets []sample.Set) {
	times, err := sample.ListTimes(t.Context(), db)
	require.NoError(t, err)
	require.Len(t, times, len(sets))
	require.Equal(t, slices.MinFunc(sets, compareSets).TakenAt, times[0].UTC())
}
