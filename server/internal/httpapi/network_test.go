package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func (api *testAPI) getNetwork(t *testing.T) oapi.Network {
	t.Helper()
	return testenv.DecodeJSON[oapi.Network](t, api.Get("/network"), http.StatusOK)
}

func TestNetworkHasNationalTotals(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite, unpricedSite)

	expected := oapi.NetworkTotals{ChargerCount: 2, ConnectorCount: 5, AvailableCount: 2, OccupiedCount: 2}
	assert.Equal(t, expected, api.getNetwork(t).Totals)
}

func TestNetworkListsAChargerAddedAfterTheBaseline(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, unpricedSite)
	api.collectSites(t, 5*time.Minute, unpricedSite, mixedSite)

	expected := oapi.NewCharger{
		ID: mixedSiteID, Name: "Bishan Mall", District: "Bishan", Operator: "SP Mobility", ConnectorCount: 4, FirstSeenAt: api.clock.Now().UTC(),
	}
	assert.Equal(t, []oapi.NewCharger{expected}, api.getNetwork(t).NewChargers)
}

func TestNetworkListsAPriceChange(t *testing.T) {
	api := startAPI(t)
	api.collectRates(t, "0.60", "0.65")

	groups := api.getNetwork(t).PriceChanges

	require.Len(t, groups, 1)
	assert.Equal(t, []float64{0.60, 0.65}, []float64{groups[0].OldPrice, groups[0].NewPrice})
	assert.Equal(t, mixedSiteID, groups[0].Chargers[0].ID)
}

func TestNetworkListsAFluctuatingRateApart(t *testing.T) {
	api := startAPI(t)
	api.collectRates(t, "0.60", "0.65", "0.60", "0.65")

	network := api.getNetwork(t)

	assert.Empty(t, network.PriceChanges)
	require.Len(t, network.FluctuatingPrices, 1)
	assert.Equal(t, []float64{0.60, 0.65}, []float64{network.FluctuatingPrices[0].MinPrice, network.FluctuatingPrices[0].MaxPrice})
}
