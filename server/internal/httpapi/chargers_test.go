package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/collector"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

const mixedSiteID = "100001-sp-mobility"

var (
	mixedSite    = ltatest.Site{PostalCode: "100001", Name: "BISHAN MALL", AC: "10?", DC: "0", ACPrice: "0.6278", DCPrice: "0.74"}
	unpricedSite = ltatest.Site{PostalCode: "100002", AC: "1"}
)

// collectSites advances the clock by elapsed, then applies a snapshot of sites through the collector.
func (api *testAPI) collectSites(t *testing.T, elapsed time.Duration, sites ...ltatest.Site) {
	t.Helper()
	api.clock.Advance(elapsed)
	now := api.clock.Now()
	require.NoError(t, collector.ApplySnapshot(t.Context(), api.db, ltatest.BuildSnapshot(t, now, sites...), now))
}

func TestChargerListHasEveryFieldOfACharger(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	response := api.Get("/chargers")

	assert.JSONEq(t, `{"takenAt": "2026-09-14T04:00:00Z", "chargers": [{
		"id": "100001-sp-mobility", "name": "Bishan Mall", "address": "1 Test Road, Singapore 100001", "operator": "SP Mobility",
		"lat": 1.3508, "lng": 103.8485, "district": "Bishan", "region": "Central",
		"connectorCount": 4, "stallCount": 4, "hasDC": true, "minAcPrice": 0.6278, "minDcPrice": 0.74,
		"liveStatus": {"free": 1, "total": 3, "dcFree": 0, "dcTotal": 1},
		"connectors": [
			{"plugType": "CCS2", "current": "DC", "powerKw": 50, "pricePerKwh": 0.74, "connectorCount": 1},
			{"plugType": "Type2", "current": "AC", "powerKw": 22, "pricePerKwh": 0.6278, "connectorCount": 3}
		]}]}`, string(response.Body))
}

func TestLiveStatusHasCountsAndRatesInIDOrder(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, unpricedSite, mixedSite)

	response := api.Get("/live-status")

	assert.JSONEq(t, `{"takenAt": "2026-09-14T04:00:00Z", "chargers": [
		{"id": "100001-sp-mobility", "minAcPrice": 0.6278, "minDcPrice": 0.74, "liveStatus": {"free": 1, "total": 3, "dcFree": 0, "dcTotal": 1}},
		{"id": "100002-sp-mobility", "minAcPrice": null, "minDcPrice": null, "liveStatus": {"free": 1, "total": 1, "dcFree": 0, "dcTotal": 0}}
	]}`, string(response.Body))
}

func TestChargerDetailHasTheStartOfAnObservedStatus(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, ltatest.Site{PostalCode: "100001", AC: "11"})
	api.collectSites(t, 5*time.Minute, ltatest.Site{PostalCode: "100001", AC: "01"})

	detail := testenv.DecodeJSON[oapi.ChargerDetail](t, api.Get("/chargers/"+mixedSiteID), http.StatusOK)

	require.Len(t, detail.Connectors, 2)
	assert.Equal(t, oapi.ConnectorStatusOccupied, detail.Connectors[0].Status)
	assert.Equal(t, new(api.clock.Now().UTC()), detail.Connectors[0].StatusSince)
	assert.Nil(t, detail.Connectors[1].StatusSince)
}

func TestChargerDetailHasItsPriceChanges(t *testing.T) {
	api := startAPI(t)
	api.collectRates(t, "0.60", "0.65")

	detail := testenv.DecodeJSON[oapi.ChargerDetail](t, api.Get("/chargers/"+mixedSiteID), http.StatusOK)

	expectedChanges := []oapi.PriceChange{{OldPrice: 0.60, NewPrice: 0.65, ChangedAt: api.clock.Now().UTC()}}
	assert.Equal(t, []oapi.PriceHistory{{Current: oapi.CurrentAC, Changes: expectedChanges}}, detail.PriceHistory)
}

func TestChargerDetailHasTheRangeOfAFluctuatingRate(t *testing.T) {
	api := startAPI(t)
	api.collectRates(t, "0.60", "0.65", "0.60", "0.65")

	detail := testenv.DecodeJSON[oapi.ChargerDetail](t, api.Get("/chargers/"+mixedSiteID), http.StatusOK)

	require.Len(t, detail.PriceHistory, 1)
	assert.Equal(t, &oapi.PriceRange{MinPrice: 0.60, MaxPrice: 0.65}, detail.PriceHistory[0].Range)
}

// collectRates applies one snapshot for each AC rate of a single charger, five minutes apart.
func (api *testAPI) collectRates(t *testing.T, rates ...string) {
	t.Helper()
	for _, rate := range rates {
		api.collectSites(t, 5*time.Minute, ltatest.Site{PostalCode: "100001", AC: "1", ACPrice: rate})
	}
}

func TestRemovedChargerHasADetailButIsNotListed(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite, unpricedSite)
	api.collectSites(t, 5*time.Minute, unpricedSite)
	api.collectSites(t, 73*time.Hour, unpricedSite)

	detail := testenv.DecodeJSON[oapi.ChargerDetail](t, api.Get("/chargers/"+mixedSiteID), http.StatusOK)
	list := testenv.DecodeJSON[oapi.ChargerList](t, api.Get("/chargers"), http.StatusOK)

	assert.True(t, detail.Removed)
	assert.Len(t, list.Chargers, 1)
}

func TestUnknownChargerIDIsNotFound(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	for _, suffix := range []string{"", "/patterns", "/forecast"} {
		message := requireError(t, api.Get("/chargers/999999-x'--"+suffix), http.StatusNotFound, oapi.ErrorCodeNotFound)

		assert.Equal(t, `no charger has the id "999999-x'--"`, message)
	}
}

func TestChargerIDThatIsNotValidTextIsAClientError(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	for _, path := range []string{"%00", "%ff", "%00/patterns", "%ff/patterns", "%00/forecast"} {
		assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, api.Get("/chargers/"+path).StatusCode, path)
	}
}
