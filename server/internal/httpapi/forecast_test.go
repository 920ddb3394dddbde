package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/testenv"
)

const (
	forecastPath = "/chargers/100001-sp-mobility/forecast"
	forecastWeek = 7 * 24 * time.Hour
)

// usualSite is the charger of forecastPath in its usual state.
var usualSite = ltatest.Site{PostalCode: "100001", AC: "110", DC: "10"}

// recordUsualHistory lists sites from historyDuration before testStartTime, with a sample in every bucket since.
func recordUsualHistory(t testing.TB, db *gorm.DB, historyDuration time.Duration, sites ...ltatest.Site) {
	t.Helper()
	transition := ltatest.ApplySites(t, db, testStartTime.Add(-historyDuration), sites...)
	var sets []sample.Set
	for ; transition.TakenAt.Before(testStartTime); transition.TakenAt = transition.TakenAt.Add(30 * time.Minute) {
		sets = append(sets, sample.NewSet(transition))
	}
	require.NoError(t, pattern.RecordSamples(t.Context(), db, sets...))
}

// startForecastAPI gives usualSite a history, and then a live status of the connectors ac and dc.
func startForecastAPI(t *testing.T, historyDuration time.Duration, ac, dc string) *testAPI {
	t.Helper()
	api := startAPI(t)
	recordUsualHistory(t, api.db, historyDuration, usualSite)
	api.collectSites(t, 0, ltatest.Site{PostalCode: usualSite.PostalCode, AC: ac, DC: dc})
	return api
}

func (api *testAPI) getForecast(t *testing.T, query string) oapi.Forecast {
	t.Helper()
	return testenv.DecodeJSON[oapi.Forecast](t, api.Get(forecastPath+query), http.StatusOK)
}

func assertWithheld(t *testing.T, expectedReason oapi.ForecastWithheldReason, actual oapi.Forecast) {
	t.Helper()
	assert.Equal(t, &expectedReason, actual.WithheldReason)
	assert.Empty(t, actual.Horizons)
}

func TestForecastOfFullChargerRisesOverFourHorizons(t *testing.T) {
	api := startForecastAPI(t, forecastWeek, "000", "00")

	body := api.getForecast(t, "")

	var minutes []int
	var probabilities []float64
	for _, horizon := range body.Horizons {
		minutes = append(minutes, horizon.Minutes)
		probabilities = append(probabilities, horizon.Probability)
	}
	assert.Equal(t, []int{15, 30, 60, 120}, minutes)
	assert.IsIncreasing(t, probabilities)
	assert.Nil(t, body.WithheldReason)
	assert.True(t, testStartTime.Equal(body.TakenAt))
}

func TestForecastFollowsTheCurrentFilter(t *testing.T) {
	api := startForecastAPI(t, forecastWeek, "111", "00")

	assert.Greater(t, api.getForecast(t, "?current=AC").Horizons[0].Probability, 0.95)
	assert.Less(t, api.getForecast(t, "?current=DC").Horizons[0].Probability, 0.5)
}

func TestForecastHorizonsCountFromNow(t *testing.T) {
	api := startForecastAPI(t, forecastWeek, "000", "00")
	expected := api.getForecast(t, "").Horizons[1].Probability

	api.clock.Advance(15 * time.Minute)

	assert.Equal(t, oapi.ForecastHorizon{Minutes: 15, Probability: expected}, api.getForecast(t, "").Horizons[0])
}

func TestForecastIsWithheldWhenStatusIsStale(t *testing.T) {
	api := startForecastAPI(t, forecastWeek, "000", "00")

	api.clock.Advance(charger.MaxSnapshotAge + time.Second)

	assertWithheld(t, oapi.ForecastWithheldReasonStale, api.getForecast(t, ""))
}

func TestForecastIsWithheldOnlyForTheUnknownCurrent(t *testing.T) {
	api := startForecastAPI(t, forecastWeek, "000", "??")

	assertWithheld(t, oapi.ForecastWithheldReasonUnknown, api.getForecast(t, "?current=DC"))
	assert.Len(t, api.getForecast(t, "").Horizons, 4)
}

func TestForecastIsWithheldForChargerAbsentFromTheFeed(t *testing.T) {
	api := startForecastAPI(t, forecastWeek, "000", "00")

	api.collectSites(t, 5*time.Minute, ltatest.Site{PostalCode: "100002", AC: "1"})

	assertWithheld(t, oapi.ForecastWithheldReasonUnknown, api.getForecast(t, ""))
}

func TestForecastIsWithheldUnderAWeekOfHistory(t *testing.T) {
	api := startForecastAPI(t, forecastWeek-time.Hour, "000", "00")

	assertWithheld(t, oapi.ForecastWithheldReasonInsufficientHistory, api.getForecast(t, ""))
}

func TestForecastIsWithheldForCurrentThatJustBeganToReport(t *testing.T) {
	api := startAPI(t)
	recordUsualHistory(t, api.db, forecastWeek, ltatest.Site{PostalCode: usualSite.PostalCode, AC: "110", DC: "??"})

	api.collectSites(t, 0, usualSite)

	assertWithheld(t, oapi.ForecastWithheldReasonInsufficientHistory, api.getForecast(t, "?current=DC"))
}

func TestForecastOfUnknownChargerIsNotFound(t *testing.T) {
	requireError(t, startAPI(t).Get(forecastPath), http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestForecastRejectsAnUnknownCurrent(t *testing.T) {
	requireError(t, startAPI(t).Get(forecastPath+"?current=HV"), http.StatusBadRequest, oapi.ErrorCodeInvalidRequest)
}
