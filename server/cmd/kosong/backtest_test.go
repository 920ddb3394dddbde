package main

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/forecast"
	"kosong/internal/lta/ltatest"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

// runBacktestCommand runs on ten days of an unchanging network, sampled every 3 hours, and splits off the last day.
func runBacktestCommand(t *testing.T, args ...string) string {
	t.Helper()
	databaseURL := testenv.CreateDatabase(t)
	db := testenv.MigrateDatabase(t, databaseURL)
	sites := make([]ltatest.Site, 20)
	for index := range sites {
		sites[index] = ltatest.Site{PostalCode: fmt.Sprint(100001 + index), AC: "10"}
	}
	transition := ltatest.ApplySites(t, db, time.Date(2026, time.September, 1, 0, 0, 0, 0, sgtime.Location), sites...)
	sets := make([]sample.Set, 80)
	for index := range sets {
		sets[index] = sample.NewSet(transition)
		transition.TakenAt = transition.TakenAt.Add(3 * time.Hour)
	}
	require.NoError(t, pattern.RecordSamples(t.Context(), db, sets...))

	output, err := runProcess(t, map[string]string{"DATABASE_URL": databaseURL}, append([]string{"backtest", "--split-date", "2026-09-10"}, args...)...)
	require.NoError(t, err, output)
	return output
}

func TestBacktestPrintsScoresCalibrationAndWeights(t *testing.T) {
	output := runBacktestCommand(t)

	assert.Regexp(t, `5-60 +0 +0 +- +- +- +-\n`, output)
	assert.Regexp(t, `61-240 +7 +140 +0\.\d{4} +0\.0000 +0\.\d{4} +-\n`, output)
	assert.Regexp(t, `90-100% +260 +[01]\.\d{4} +1\.0000\n`, output)
	assert.Contains(t, output, fmt.Sprintf("The API serves the weights %v", forecast.ServedWeights))
}

func TestBacktestPrintsOnlyJSONOnRequest(t *testing.T) {
	output := runBacktestCommand(t, "--json")

	var document map[string][]json.RawMessage
	require.NoError(t, json.Unmarshal([]byte(output), &document))
	require.Len(t, document["bands"], 3)
	assert.JSONEq(t,
		`{"maxMinutes": 60, "pairCount": 0, "modelBrierScore": null, "persistenceBrierScore": null, "patternBrierScore": null}`,
		string(document["bands"][0]))
	assert.Regexp(t,
		`^{"maxMinutes":480,"pairCount":6,"modelBrierScore":\d.*,"persistenceBrierScore":0,"patternBrierScore":\d.*}$`,
		string(document["bands"][2]))
}

func TestBacktestSaysWhenPairsWereSampled(t *testing.T) {
	var report forecast.Report
	report.Bands[0] = forecast.BandScore{PairCount: 500, AvailablePairCount: 24114}
	var output strings.Builder

	require.NoError(t, writeBacktestTables(&output, report))

	assert.Contains(t, output.String(), "500 sampled of 24114")
}

func TestBacktestRejectsAnInvalidSplitDate(t *testing.T) {
	for _, splitDate := range []string{"", "27/09/2026", "2026-02-30"} {
		output, err := runProcess(t, nil, "backtest", "--split-date", splitDate)

		require.Error(t, err)
		assert.Contains(t, output, fmt.Sprintf("--split-date must be a date in the form YYYY-MM-DD, got %q", splitDate))
	}
}
