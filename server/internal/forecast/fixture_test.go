package forecast

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/sgtime"
)

const day = 24 * time.Hour

// Midnight at the start of a Monday.
var startTime = time.Date(2026, time.September, 7, 0, 0, 0, 0, sgtime.Location)

// listTimes returns the times in [from, until), step apart.
func listTimes(from, until time.Time, step time.Duration) []time.Time {
	var times []time.Time
	for instant := from; instant.Before(until); instant = instant.Add(step) {
		times = append(times, instant)
	}
	return times
}

// applySnapshot lists chargers numbered from 1, each with two AC connectors and one DC connector.
func applySnapshot(t testing.TB, db *gorm.DB, takenAt time.Time, chargerCount int) charger.SnapshotTransition {
	t.Helper()
	sites := make([]ltatest.Site, chargerCount)
	for index := range sites {
		sites[index] = ltatest.Site{PostalCode: fmt.Sprint(100001 + index), AC: "10", DC: "0"}
	}
	return ltatest.ApplySites(t, db, takenAt, sites...)
}

// recordRandomSamples stores samples that depend only on seed and times.
func recordRandomSamples(t testing.TB, db *gorm.DB, times []time.Time, chargerCount int, seed uint64) {
	t.Helper()
	random := rand.New(rand.NewPCG(seed, seed))
	sets := make([]sample.Set, len(times))
	for setIndex, takenAt := range times {
		samples := make([]sample.Sample, chargerCount)
		for index := range samples {
			dcFree := random.IntN(2)
			status := charger.LiveStatus{Free: random.IntN(3) + dcFree, Total: 3, DCFree: dcFree, DCTotal: 1}
			samples[index] = sample.Sample{ChargerNumber: int32(index + 1), Status: status}
		}
		sets[setIndex] = sample.Set{TakenAt: takenAt, Samples: samples}
	}
	require.NoError(t, pattern.RecordSamples(t.Context(), db, sets...))
}
