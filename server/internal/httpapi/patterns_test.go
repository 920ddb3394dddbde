package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func TestPatternsFollowTheCurrentFilter(t *testing.T) {
	const noonHour, noonBucket = 12, 24
	api := startAPI(t)
	for range 4 {
		api.collectSites(t, 5*time.Minute, mixedSite)
	}

	for query, expectedPct := range map[string]float64{"": 66.7, "?current=AC": 50, "?current=DC": 100} {
		patterns := testenv.DecodeJSON[oapi.Patterns](t, api.Get("/chargers/"+mixedSiteID+"/patterns"+query), http.StatusOK)

		expected := oapi.Occupancy{OccupancyPct: &expectedPct, SampleCount: 4}
		assert.Equal(t, expected, patterns.Weekdays[time.Monday][noonBucket], query)
		assert.Equal(t, expected, patterns.HeatMap[0][noonHour], query)
	}
}

func TestPatternsOfANewChargerHaveNoOccupancy(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	patterns := testenv.DecodeJSON[oapi.Patterns](t, api.Get("/chargers/"+mixedSiteID+"/patterns"), http.StatusOK)

	assert.Equal(t, oapi.Occupancy{SampleCount: 1}, patterns.Weekdays[time.Monday][24])
	assert.Empty(t, patterns.HeatMapQuietestHours.Hours)
}

func TestPatternsRejectAnUnknownCurrent(t *testing.T) {
	api := startAPI(t)

	response := api.Get("/chargers/" + mixedSiteID + "/patterns?current=HV")

	assert.Equal(t, `current must be AC or DC, got "HV"`, requireError(t, response, http.StatusBadRequest, oapi.ErrorCodeInvalidRequest))
}
