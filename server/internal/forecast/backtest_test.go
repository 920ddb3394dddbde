package forecast

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/testenv"
)

const testChargerCount = 20

var testSplit = startTime.Add(9 * day)

// openTrainingDatabase returns a database with the same samples before testSplit on every call, and none after it.
func openTrainingDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db := testenv.OpenDatabase(t)
	applySnapshot(t, db, startTime, testChargerCount)
	recordRandomSamples(t, db, listTimes(startTime, testSplit, 3*time.Hour), testChargerCount, 1)
	return db
}

func runTestBacktest(t *testing.T, db *gorm.DB) Report {
	t.Helper()
	report, err := RunBacktest(t.Context(), db, testSplit)
	require.NoError(t, err)
	return report
}

func TestSamplesFromSplitOnCannotInfluenceFit(t *testing.T) {
	first, second := openTrainingDatabase(t), openTrainingDatabase(t)
	recordRandomSamples(t, first, listTimes(testSplit, testSplit.Add(day), 3*time.Hour), testChargerCount, 2)
	recordRandomSamples(t, second, listTimes(testSplit, testSplit.Add(2*day), 2*time.Hour), testChargerCount, 3)

	firstReport, secondReport := runTestBacktest(t, first), runTestBacktest(t, second)

	assert.Equal(t, firstReport.Weights, secondReport.Weights)
	assert.Equal(t, firstReport.TrainingCaseCount, secondReport.TrainingCaseCount)
	assert.NotEqual(t, firstReport.Bands, secondReport.Bands)
}

func TestSamplesFromSplitOnCannotInfluenceHistory(t *testing.T) {
	db := openTrainingDatabase(t)
	scoredTime := testSplit.Add(5 * day)
	recordRandomSamples(t, db, []time.Time{scoredTime, scoredTime.Add(time.Hour)}, testChargerCount, 2)
	expected := runTestBacktest(t, db)
	// Samples 12 hours apart form no pair, so only a leak into the history could change the report.
	recordRandomSamples(t, db, listTimes(testSplit, scoredTime, 12*time.Hour), testChargerCount, 3)

	assert.Equal(t, expected, runTestBacktest(t, db))
}

func TestBacktestScoresChargersKnownAtBothEndsOfPair(t *testing.T) {
	db := openTrainingDatabase(t)
	free, full := charger.LiveStatus{Free: 1, Total: 1}, charger.LiveStatus{Total: 1}
	require.NoError(t, pattern.RecordSamples(t.Context(), db,
		sample.Set{TakenAt: testSplit, Samples: []sample.Sample{
			{ChargerNumber: 1, Status: free}, {ChargerNumber: 2, Status: full}, {ChargerNumber: 3, Status: full},
		}},
		sample.Set{TakenAt: testSplit.Add(2 * time.Hour), Samples: []sample.Sample{
			{ChargerNumber: 1, Status: free}, {ChargerNumber: 2, Status: free}, {ChargerNumber: 4, Status: free},
		}}))

	band := runTestBacktest(t, db).Bands[1]

	assert.Equal(t, 1, band.PairCount)
	assert.Equal(t, 2, band.Model.GetCount())
	assert.Equal(t, 0.5, band.Persistence.GetValue())
}

func TestBacktestSkipsChargerWithUnderAWeekOfHistory(t *testing.T) {
	db := openTrainingDatabase(t)
	applySnapshot(t, db, testSplit, testChargerCount+1)
	recordRandomSamples(t, db, []time.Time{testSplit, testSplit.Add(time.Hour)}, testChargerCount+1, 2)

	assert.Equal(t, testChargerCount, runTestBacktest(t, db).Bands[0].Model.GetCount())
}

func TestBacktestHistoryGivesTheServedForecast(t *testing.T) {
	db := openTrainingDatabase(t)
	snapshot := applySnapshot(t, db, testSplit, testChargerCount)
	require.NoError(t, pattern.RecordSamples(t.Context(), db, sample.NewSet(snapshot)))
	accumulator, err := newHistoryAccumulator(t.Context(), db)
	require.NoError(t, err)
	require.NoError(t, accumulator.advanceTo(t.Context(), testSplit))
	subject := snapshot.Chargers[0]
	expected := predictAfter(accumulator.buildHistories()[subject.Number], subject.Status, charger.CurrentAll, testSplit, time.Hour)

	served, err := Get(t.Context(), db, &NationalCache{}, subject.ID, charger.CurrentAll, testSplit)

	require.NoError(t, err)
	assert.Contains(t, served.Horizons, Horizon{Minutes: 60, Probability: expected})
}

func TestBacktestExplainsInsufficientData(t *testing.T) {
	db := openTrainingDatabase(t)
	tests := map[string]struct {
		split           time.Time
		expectedMessage string
	}{
		"split before the samples": {startTime, "outside the samples, which span 2026-09-07 00:00 SGT to 2026-09-15 21:00 SGT"},
		"split after the samples":  {testSplit, "split 2026-09-16 00:00 SGT is outside the samples"},
		"split in the first week":  {startTime.Add(3 * day), "the fit needs 500 cases"},
		"no pair after the split":  {testSplit.Add(-3 * time.Hour), "no pair 5 to 480 minutes apart"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := RunBacktest(t.Context(), db, test.split)

			require.ErrorIs(t, err, ErrInsufficientData)
			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func TestBacktestRefusesEmptyDatabase(t *testing.T) {
	_, err := RunBacktest(t.Context(), testenv.OpenDatabase(t), testSplit)

	assert.ErrorContains(t, err, "the database has no samples")
}

// BenchmarkBacktest runs on a full database: 8 weeks of five-minute samples for 2,850 chargers.
func BenchmarkBacktest(b *testing.B) {
	const chargerCount, dailySetCount = 2850, 288
	db := testenv.OpenDatabase(b)
	applySnapshot(b, db, startTime, chargerCount)
	for times := range slices.Chunk(listTimes(startTime, startTime.Add(pattern.Window), 5*time.Minute), dailySetCount) {
		recordRandomSamples(b, db, times, chargerCount, uint64(times[0].Unix()))
	}
	for b.Loop() {
		_, err := RunBacktest(b.Context(), db, startTime.Add(6*weekDuration))
		require.NoError(b, err)
	}
}
