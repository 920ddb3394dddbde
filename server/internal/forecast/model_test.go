package forecast

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kosong/internal/charger"
)

var (
	noon   = startTime.Add(12 * time.Hour)
	fullAC = charger.LiveStatus{Total: 2}
	fullDC = charger.LiveStatus{Total: 2, DCTotal: 2}
)

// buildUniformHistory has the same usual occupancy for both currents at all times.
func buildUniformHistory(occupancy float64) history {
	var uniform profile
	samples := weightedSum{occupancy: occupancy, sampleCount: 1}
	for dayType := range uniform.buckets {
		for bucket := range uniform.buckets[dayType] {
			uniform.buckets[dayType][bucket].add(samples, 10)
			uniform.total.add(samples, 10)
		}
	}
	return history{charger: profiles{&uniform, &uniform}, national: profiles{&uniform, &uniform}}
}

func predictAfter(chargerHistory history, status charger.LiveStatus, current charger.Current, takenAt time.Time, horizon time.Duration) float64 {
	return ServedWeights.predictFree(computeFeatures(chargerHistory, status, current, newInterval(takenAt, takenAt.Add(horizon))))
}

func TestPredictionStartsFromLiveStatus(t *testing.T) {
	chargerHistory := buildUniformHistory(0.5)

	assert.Less(t, predictAfter(chargerHistory, fullAC, charger.CurrentAll, noon, time.Minute), 0.02)
	assert.Greater(t, predictAfter(chargerHistory, charger.LiveStatus{Free: 1, Total: 2}, charger.CurrentAll, noon, time.Minute), 0.98)
}

func TestPredictionForgetsLiveStatusOverLongHorizon(t *testing.T) {
	chargerHistory := buildUniformHistory(0.5)
	emptyDC := charger.LiveStatus{Free: 2, Total: 2, DCFree: 2, DCTotal: 2}

	fromFull := predictAfter(chargerHistory, fullDC, charger.CurrentAll, noon, 8*time.Hour)
	fromEmpty := predictAfter(chargerHistory, emptyDC, charger.CurrentAll, noon, 8*time.Hour)

	assert.InDelta(t, fromEmpty, fromFull, 0.001)
}

func TestUsuallyBusyChargerIsLessLikelyToBeFree(t *testing.T) {
	busy := predictAfter(buildUniformHistory(0.9), fullAC, charger.CurrentAll, noon, time.Hour)
	quiet := predictAfter(buildUniformHistory(0.1), fullAC, charger.CurrentAll, noon, time.Hour)

	assert.Less(t, busy, quiet)
}

func TestDCBecomesFreeSoonerThanAC(t *testing.T) {
	chargerHistory := buildUniformHistory(0.3)

	dc := predictAfter(chargerHistory, fullDC, charger.CurrentAll, noon, 30*time.Minute)
	ac := predictAfter(chargerHistory, fullAC, charger.CurrentAll, noon, 30*time.Minute)

	assert.Greater(t, dc, ac+0.2)
}

func TestACBecomesFreeSoonerByDayThanAtNight(t *testing.T) {
	chargerHistory := buildUniformHistory(0.3)

	byDay := predictAfter(chargerHistory, fullAC, charger.CurrentAll, noon, time.Hour)
	atNight := predictAfter(chargerHistory, fullAC, charger.CurrentAll, startTime, time.Hour)

	assert.Greater(t, byDay, atNight+0.1)
}

func TestLargerFullChargerBecomesFreeSooner(t *testing.T) {
	chargerHistory := buildUniformHistory(0.3)

	large := predictAfter(chargerHistory, charger.LiveStatus{Total: 10}, charger.CurrentAll, noon, 30*time.Minute)
	small := predictAfter(chargerHistory, fullAC, charger.CurrentAll, noon, 30*time.Minute)

	assert.Greater(t, large, small+0.2)
}

func TestPredictionForOneCurrentIgnoresTheOther(t *testing.T) {
	chargerHistory := buildUniformHistory(0.3)
	withFreeAC := charger.LiveStatus{Free: 4, Total: 6, DCTotal: 2}

	assert.Equal(t,
		predictAfter(chargerHistory, fullDC, charger.CurrentAll, noon, time.Hour),
		predictAfter(chargerHistory, withFreeAC, charger.CurrentDC, noon, time.Hour))
}

func TestAnotherFreeConnectorNeverLowersProbabilityOrMakesItCertain(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		chargerHistory := buildUniformHistory(rapid.Float64Range(0, 1).Draw(t, "occupancy"))
		total := rapid.IntRange(1, 80).Draw(t, "total")
		free := rapid.IntRange(0, total-1).Draw(t, "free")
		horizon := time.Duration(rapid.IntRange(1, 480).Draw(t, "minutes")) * time.Minute

		lower := predictAfter(chargerHistory, charger.LiveStatus{Free: free, Total: total}, charger.CurrentAll, noon, horizon)
		higher := predictAfter(chargerHistory, charger.LiveStatus{Free: free + 1, Total: total}, charger.CurrentAll, noon, horizon)

		assert.Positive(t, lower)
		assert.LessOrEqual(t, lower, higher)
		assert.Less(t, higher, 1.0)
	})
}
