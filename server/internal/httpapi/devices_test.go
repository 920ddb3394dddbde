package httpapi

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

// testInstall sends requests with one install's access token.
type testInstall struct {
	t           *testing.T
	api         *testAPI
	accessToken string
}

func (api *testAPI) createInstall(t *testing.T) testInstall {
	t.Helper()
	accessToken, _, err := api.server.Tokens.IssueToken(testenv.InsertDevice(t, api.db))
	require.NoError(t, err)
	return testInstall{t: t, api: api, accessToken: accessToken}
}

func (i testInstall) sendRequest(method, path string, body any) testenv.Response {
	i.t.Helper()
	return i.api.Send(testenv.Request{Method: method, Path: path, Body: body, AccessToken: i.accessToken})
}

func (api *testAPI) postDevice(registration oapi.DeviceRegistration) testenv.Response {
	return api.Send(testenv.Request{Method: http.MethodPost, Path: "/devices", Body: registration})
}

func TestRegistrationReturnsAWorkingToken(t *testing.T) {
	api := startAPI(t)

	session := testenv.DecodeJSON[oapi.DeviceSession](t, api.postDevice(testenv.NewRegistration()), http.StatusOK)

	assert.Equal(t, http.StatusOK, testInstall{t, api, session.AccessToken}.sendRequest(http.MethodGet, "/subscriptions", nil).StatusCode)
}

func TestRegistrationSaysWhetherTheInstallIsNew(t *testing.T) {
	api := startAPI(t)
	registration := testenv.NewRegistration()

	first := testenv.DecodeJSON[oapi.DeviceSession](t, api.postDevice(registration), http.StatusOK)
	renewal := testenv.DecodeJSON[oapi.DeviceSession](t, api.postDevice(registration), http.StatusOK)

	assert.True(t, first.IsNewInstall)
	assert.False(t, renewal.IsNewInstall)
}

func TestRegistrationRefusals(t *testing.T) {
	api := startAPI(t)
	owner := testenv.NewRegistration()
	require.Equal(t, http.StatusOK, api.postDevice(owner).StatusCode)
	for name, testCase := range map[string]struct {
		change         func(*oapi.DeviceRegistration)
		expectedStatus int
		expectedCode   oapi.ErrorCode
	}{
		"known installId with another secret": {func(r *oapi.DeviceRegistration) { r.InstallID = owner.InstallID }, 403, oapi.ErrorCodeInvalidSecret},
		"another install's push token":        {func(r *oapi.DeviceRegistration) { r.PushToken = owner.PushToken }, 409, oapi.ErrorCodePushTokenInUse},
		"short secret":                        {func(r *oapi.DeviceRegistration) { r.Secret = "short" }, 400, oapi.ErrorCodeInvalidRequest},
		"secret over 72 bytes":                {func(r *oapi.DeviceRegistration) { r.Secret = strings.Repeat("é", 40) }, 400, oapi.ErrorCodeInvalidRequest},
	} {
		t.Run(name, func(t *testing.T) {
			registration := testenv.NewRegistration()
			testCase.change(&registration)

			message := requireError(t, api.postDevice(registration), testCase.expectedStatus, testCase.expectedCode)

			assert.NotContains(t, message, registration.Secret)
		})
	}
}

func TestEveryInstallRouteRefusesAnUnusableToken(t *testing.T) {
	api := startAPI(t)
	expired := api.createInstall(t)
	api.clock.Advance(time.Hour)
	deleted := api.createInstall(t)
	require.Equal(t, http.StatusNoContent, deleted.sendRequest(http.MethodDelete, "/devices/me", nil).StatusCode)
	id := uuid.NewString()

	for _, accessToken := range []string{"", "not-a-token", expired.accessToken, deleted.accessToken} {
		for _, route := range []string{
			"DELETE /devices/me", "GET /subscriptions", "PUT /subscriptions", "DELETE /subscriptions/" + id,
			"GET /notifications", "DELETE /notifications/" + id, "GET /digest", "PUT /digest",
		} {
			method, path, _ := strings.Cut(route, " ")
			response := api.Send(testenv.Request{Method: method, Path: path, AccessToken: accessToken})
			requireError(t, response, http.StatusUnauthorized, oapi.ErrorCodeUnauthorized)
		}
	}
}

func TestDeletionErasesEverythingOfOneInstallOnly(t *testing.T) {
	api, _ := startAPIWithMail(t)
	api.collectSites(t, 0, fullSite)
	deleted, kept := api.createInstall(t), api.createInstall(t)
	for _, install := range []testInstall{deleted, kept} {
		install.putSubscription("notifyFree")
		install.putDigestEmail()
	}
	api.collectSites(t, 5*time.Minute, freedSite)

	require.Equal(t, http.StatusNoContent, deleted.sendRequest(http.MethodDelete, "/devices/me", nil).StatusCode)

	for _, table := range []string{"devices", "subscriptions", "notifications", "digest_preferences", "digest_emails"} {
		assert.Equal(t, 1, testenv.CountRows(t, api.db, table), table)
	}
	assert.Len(t, kept.listNotifications(), 1)
}
