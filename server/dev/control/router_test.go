package control_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/dev/control"
	"kosong/dev/ltafake"
	"kosong/internal/lta/ltatest"
	"kosong/internal/push/pushfake"
	"kosong/internal/testenv"
)

func sendRequest(t *testing.T, router *fiber.App, method, path, body string) (statusCode int, responseBody string) {
	t.Helper()
	response, err := router.Test(httptest.NewRequest(method, path, strings.NewReader(body)), -1)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

// createDelayedAPI returns an API whose only route is behind the delay fault.
func createDelayedAPI(ctx context.Context, t *testing.T, clock clockwork.Clock) *fiber.App {
	t.Helper()
	fault := &control.APIFault{}
	sendRequest(t, control.NewRouter(control.Dependencies{APIFault: fault}), http.MethodPut, "/api-fault", `{"mode":"delay"}`)
	api := fiber.New()
	api.Get("/", fault.CreateMiddleware(ctx, clock), func(c *fiber.Ctx) error { return c.SendStatus(http.StatusOK) })
	return api
}

func TestStateReportsTheSwitches(t *testing.T) {
	router := control.NewRouter(control.Dependencies{DataSource: "simulated", APIFault: &control.APIFault{}, PushSender: &pushfake.Sender{}})
	sendRequest(t, router, http.MethodPut, "/api-fault", `{"mode":"delay"}`)
	sendRequest(t, router, http.MethodPut, "/push-refusal", `{"isRefused":true}`)

	_, body := sendRequest(t, router, http.MethodGet, "/state", "")

	assert.JSONEq(t, `{"dataSource":"simulated","apiFault":"delay","isPushRefused":true}`, body)
}

func TestDelayFaultHoldsARequestUntilTheDelayHasPassed(t *testing.T) {
	clock := clockwork.NewFakeClock()
	startedAt := clock.Now()
	api := createDelayedAPI(t.Context(), t, clock)
	go func() {
		if clock.BlockUntilContext(t.Context(), 1) == nil {
			clock.Advance(12 * time.Second)
		}
	}()

	statusCode, _ := sendRequest(t, api, http.MethodGet, "/", "")

	assert.Equal(t, http.StatusOK, statusCode)
	assert.Equal(t, 12*time.Second, clock.Since(startedAt))
}

func TestDelayFaultEndsAtShutdown(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	api := createDelayedAPI(ctx, t, clockwork.NewFakeClock())

	cancel()

	statusCode, _ := sendRequest(t, api, http.MethodGet, "/", "")
	assert.Equal(t, http.StatusOK, statusCode)
}

func TestLiveFeedCannotBeOverridden(t *testing.T) {
	statusCode, body := sendRequest(t, control.NewRouter(control.Dependencies{}), http.MethodDelete, "/overrides", "")

	assert.Equal(t, http.StatusConflict, statusCode)
	assert.Contains(t, body, "LTA_ACCOUNT_KEY")
}

func TestInvalidRequestIsRefusedWithItsCause(t *testing.T) {
	db := testenv.OpenDatabase(t)
	ltatest.ApplySites(t, db, time.Now(), ltatest.Site{PostalCode: "100001", AC: "10"})
	router := control.NewRouter(control.Dependencies{DB: db, Overrides: &ltafake.Overrides{}})
	const chargerPath = "/chargers/100001-sp-mobility"

	for _, testCase := range []struct {
		path, body      string
		expectedStatus  int
		expectedMessage string
	}{
		{"/chargers/unknown/free", `{"free":0}`, http.StatusNotFound, `no charger has id "unknown"`},
		{chargerPath + "/free", `{"free":3}`, http.StatusBadRequest, "from 0 to 2"},
		{chargerPath + "/free", `{"free":-1}`, http.StatusBadRequest, "from 0 to 2"},
		{chargerPath + "/free", `{}`, http.StatusBadRequest, "from 0 to 2"},
		{chargerPath + "/free", `{"free":0,"current":"DC"}`, http.StatusBadRequest, `no connector with current "DC"`},
		{chargerPath + "/free", `{"free"`, http.StatusBadRequest, "invalid JSON body"},
		{chargerPath + "/rate", `{"pricePerKwh":0.6}`, http.StatusBadRequest, "current is required"},
		{chargerPath + "/rate", `{"current":"AC","pricePerKwh":0}`, http.StatusBadRequest, "pricePerKwh must be"},
		{"/api-fault", `{"mode":"slow"}`, http.StatusBadRequest, `mode "slow"`},
		{"/push-refusal", `{}`, http.StatusBadRequest, "isRefused is required"},
	} {
		t.Run(testCase.path+" "+testCase.body, func(t *testing.T) {
			statusCode, body := sendRequest(t, router, http.MethodPut, testCase.path, testCase.body)

			assert.Equal(t, testCase.expectedStatus, statusCode)
			assert.Contains(t, body, testCase.expectedMessage)
		})
	}
}
