package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

const fullChargerID = "100001-sp-mobility"

var (
	fullSite  = ltatest.Site{PostalCode: "100001", Name: "BISHAN PARK", AC: "0", DC: "0"}
	freedSite = ltatest.Site{PostalCode: "100001", Name: "BISHAN PARK", AC: "1", DC: "0"}
)

func (i testInstall) putSubscription(kind oapi.SubscriptionKind) oapi.Subscription {
	i.t.Helper()
	response := i.sendRequest(http.MethodPut, "/subscriptions", oapi.SubscriptionRequest{ChargerID: fullChargerID, Kind: kind})
	return testenv.DecodeJSON[oapi.Subscription](i.t, response, http.StatusOK)
}

func (i testInstall) listSubscriptions() []oapi.Subscription {
	i.t.Helper()
	return testenv.DecodeJSON[oapi.SubscriptionList](i.t, i.sendRequest(http.MethodGet, "/subscriptions", nil), http.StatusOK).Subscriptions
}

func TestPutSubscriptionReturnsTheActiveSubscription(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, freedSite)

	response := api.createInstall(t).sendRequest(http.MethodPut, "/subscriptions", `{"chargerId":"100001-sp-mobility","kind":"notifyFree","current":"DC"}`)

	subscription := testenv.DecodeJSON[oapi.Subscription](t, response, http.StatusOK)
	assert.Equal(t, "Bishan Park", subscription.ChargerName)
	assert.EqualValues(t, "active", subscription.State)
	assert.EqualValues(t, "DC", *subscription.Current)
	assert.WithinDuration(t, api.clock.Now().Add(12*time.Hour), *subscription.ExpiresAt, 0)
}

func TestRequestedExpiryCanOnlyShortenANotifyFreeSubscription(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, freedSite)
	for requestedLifetime, expectedLifetime := range map[time.Duration]time.Duration{time.Hour: time.Hour, 13 * time.Hour: 12 * time.Hour} {
		install := api.createInstall(t)

		install.sendRequest(http.MethodPut, "/subscriptions", oapi.SubscriptionRequest{
			ChargerID: "100001-sp-mobility", Kind: "notifyFree", Current: new(oapi.Current("DC")), ExpiresAt: new(api.clock.Now().Add(requestedLifetime)),
		})

		assert.WithinDuration(t, api.clock.Now().Add(expectedLifetime), *install.listSubscriptions()[0].ExpiresAt, 0)
	}
}

func TestRequestedExpiryDoesNotApplyToAFavouriteAlert(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, freedSite)
	install := api.createInstall(t)

	install.sendRequest(http.MethodPut, "/subscriptions", oapi.SubscriptionRequest{
		ChargerID: "100001-sp-mobility", Kind: "price", ExpiresAt: new(api.clock.Now().Add(time.Hour)),
	})

	assert.Nil(t, install.listSubscriptions()[0].ExpiresAt)
}

func TestPutSubscriptionRefusals(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, freedSite)
	install := api.createInstall(t)
	for name, testCase := range map[string]struct {
		body           string
		expectedStatus int
		expectedCode   oapi.ErrorCode
	}{
		"stall already free": {`{"chargerId":"100001-sp-mobility","kind":"notifyFree"}`, 409, oapi.ErrorCodeAlreadyFree},
		"unknown charger":    {`{"chargerId":"missing","kind":"price"}`, 404, oapi.ErrorCodeNotFound},
		"NUL in the id":      {`{"chargerId":"\u0000","kind":"price"}`, 400, oapi.ErrorCodeInvalidRequest},
		"unknown kind":       {`{"chargerId":"100001-sp-mobility","kind":"digest"}`, 400, oapi.ErrorCodeInvalidRequest},
		"unknown current":    {`{"chargerId":"100001-sp-mobility","kind":"price","current":"USB"}`, 400, oapi.ErrorCodeInvalidRequest},
	} {
		t.Run(name, func(t *testing.T) {
			response := install.sendRequest(http.MethodPut, "/subscriptions", testCase.body)

			requireError(t, response, testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, install.listSubscriptions())
		})
	}
}

func TestCancelSubscriptionIsIdempotent(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, fullSite)
	install := api.createInstall(t)
	path := "/subscriptions/" + install.putSubscription("lastFree").ID.String()

	for range 2 {
		require.Equal(t, http.StatusNoContent, install.sendRequest(http.MethodDelete, path, nil).StatusCode)
	}

	cancelled := install.listSubscriptions()[0]
	assert.EqualValues(t, "cancelled", cancelled.State)
	assert.NotNil(t, cancelled.EndedAt)
}

func TestAnotherInstallCanNeitherSeeNorCancelASubscription(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, fullSite)
	owner, other := api.createInstall(t), api.createInstall(t)
	subscription := owner.putSubscription("notifyFree")

	foreignResponse := other.sendRequest(http.MethodDelete, "/subscriptions/"+subscription.ID.String(), nil)
	unknownResponse := other.sendRequest(http.MethodDelete, "/subscriptions/"+uuid.NewString(), nil)

	requireError(t, foreignResponse, http.StatusNotFound, oapi.ErrorCodeNotFound)
	assert.Equal(t, unknownResponse.Body, foreignResponse.Body)
	assert.Empty(t, other.listSubscriptions())
	assert.EqualValues(t, "active", owner.listSubscriptions()[0].State)
}
