package pattern_test

import (
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

// mondayMidnight is Sunday in UTC and in Los Angeles.
var mondayMidnight = time.Date(2026, time.September, 7, 0, 0, 0, 0, sgtime.Location)

const chargerID = "100001-sp-mobility"

func recordSite(t *testing.T, db *gorm.DB, takenAt time.Time, acStatuses, dcStatuses string) {
	t.Helper()
	transition := ltatest.ApplySites(t, db, takenAt, ltatest.Site{PostalCode: "100001", AC: acStatuses, DC: dcStatuses})
	require.NoError(t, pattern.RecordSamples(t.Context(), db, sample.NewSet(transition)))
}

func getPatterns(t *testing.T, db *gorm.DB, current charger.Current) pattern.Patterns {
	t.Helper()
	patterns, err := pattern.Get(t.Context(), db, chargerID, current)
	require.NoError(t, err)
	return patterns
}

func TestPatternsAreKeptPerCurrent(t *testing.T) {
	db := testenv.OpenDatabase(t)
	for index := range 4 {
		recordSite(t, db, mondayMidnight.Add(time.Duration(index)*5*time.Minute), "110", "0")
	}

	for current, expectedPct := range map[charger.Current]float64{charger.CurrentAll: 50, charger.CurrentAC: 33.3, charger.CurrentDC: 100} {
		expected := pattern.Occupancy{OccupancyPct: &expectedPct, SampleCount: 4}
		assert.Equal(t, expected, getPatterns(t, db, current).Weekdays[time.Monday][0], "current %q", current)
	}
}

func TestCurrentWithoutReportingConnectorsGetsNoSample(t *testing.T) {
	db := testenv.OpenDatabase(t)

	recordSite(t, db, mondayMidnight, "1", "??")

	assert.Zero(t, getPatterns(t, db, charger.CurrentDC).Weekdays[time.Monday][0].SampleCount)
}

func TestSingaporeMidnightSeparatesWeekdays(t *testing.T) {
	db := testenv.OpenDatabase(t)

	recordSite(t, db, mondayMidnight.Add(-time.Second), "1", "")
	recordSite(t, db, mondayMidnight, "1", "")

	weekdays := getPatterns(t, db, charger.CurrentAll).Weekdays
	assert.Equal(t, 1, weekdays[time.Sunday][47].SampleCount)
	assert.Equal(t, 1, weekdays[time.Monday][0].SampleCount)
}

func TestSampleStopsCountingAtExactlyEightWeeks(t *testing.T) {
	db := testenv.OpenDatabase(t)
	recordSite(t, db, mondayMidnight.Add(-time.Second), "1", "")
	recordSite(t, db, mondayMidnight, "1", "")

	recordSite(t, db, mondayMidnight.Add(pattern.Window-time.Second), "?", "")

	weekdays := getPatterns(t, db, charger.CurrentAll).Weekdays
	assert.Equal(t, 0, weekdays[time.Sunday][47].SampleCount)
	assert.Equal(t, 1, weekdays[time.Monday][0].SampleCount)
}

func TestBatchWithAStoredTimeChangesNothing(t *testing.T) {
	db := testenv.OpenDatabase(t)
	recordSite(t, db, mondayMidnight, "1", "")
	newSet := sample.Set{TakenAt: mondayMidnight.Add(pattern.Window)}

	err := pattern.RecordSamples(t.Context(), db, newSet, sample.Set{TakenAt: mondayMidnight})

	require.ErrorContains(t, err, "insert sample set 2026-09-07T00:00:00+08:00")
	newest, err := sample.GetNewestTime(t.Context(), db)
	require.NoError(t, err)
	assert.Equal(t, mondayMidnight.UTC(), newest)
	assert.Equal(t, 1, getPatterns(t, db, charger.CurrentAll).Weekdays[time.Monday][0].SampleCount)
}

func TestAcceptance5EightWeeksGiveCurveHeatMapAndThreeQuietHours(t *testing.T) {
	db := testenv.OpenDatabase(t)
	transition := ltatest.ApplySites(t, db, mondayMidnight, ltatest.Site{PostalCode: "100001", AC: "1111"})
	freeByHour := map[int]int{7: 3, 15: 4, 22: 2}
	var sets []sample.Set
	for age := time.Duration(0); age < pattern.Window; age += 30 * time.Minute {
		takenAt := mondayMidnight.Add(-age)
		status := charger.LiveStatus{Free: freeByHour[takenAt.Hour()], Total: 4}
		sets = append(sets, sample.Set{TakenAt: takenAt, Samples: []sample.Sample{{ChargerNumber: transition.Chargers[0].Number, Status: status}}})
	}

	require.NoError(t, pattern.RecordSamples(t.Context(), db, sets...))

	patterns := getPatterns(t, db, charger.CurrentAll)
	assert.Equal(t, pattern.Occupancy{OccupancyPct: new(25.0), SampleCount: 8}, patterns.Weekdays[time.Saturday][14])
	assert.Equal(t, pattern.Occupancy{OccupancyPct: new(50.0), SampleCount: 16}, patterns.HeatMap[4][22])
	assert.Equal(t, []int{7, 15, 22}, patterns.HeatMapQuietestHours.Hours)
}

func TestGetReturnsErrNotFoundForAnUnknownCharger(t *testing.T) {
	db := testenv.OpenDatabase(t)

	_, err := pattern.Get(t.Context(), db, chargerID, charger.CurrentAll)

	assert.ErrorIs(t, err, charger.ErrNotFound)
}

// The time package reads TZ once, so the tests run again in a child process.
func TestResultsDoNotDependOnTheHostTimeZone(t *testing.T) {
	command := exec.CommandContext(t.Context(), os.Args[0], "-test.run", "TestSingaporeMidnight|TestSampleStopsCounting|TestAcceptance5")
	command.Env = append(os.Environ(), "TZ=America/Los_Angeles", "PGTZ=America/Los_Angeles")

	output, err := command.CombinedOutput()

	assert.NoError(t, err, string(output))
}
