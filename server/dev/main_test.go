package main

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

type devServer struct {
	t          *testing.T
	api        *testenv.APIClient
	controlURL string
}

func buildEnvironment(t *testing.T) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":      testenv.CreateDatabase(t),
		"REDIS_URL":         testenv.StartRedis(t).URL,
		"HTTP_ADDR":         testenv.FindFreeAddress(t),
		"DEV_CONTROL_ADDR":  testenv.FindFreeAddress(t),
		"DEV_CHARGER_COUNT": "40",
	}
}

// startDevServer also requires that the server stops without an error when the test ends.
func startDevServer(t *testing.T) devServer {
	t.Helper()
	t.Parallel()
	environment := buildEnvironment(t)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- runDevServer(ctx, environment, io.Discard) }()
	t.Cleanup(func() {
		cancel()
		require.NoError(t, <-result)
	})

	server := devServer{t, testenv.NewAPIClient(t, "http://"+environment["HTTP_ADDR"]), "http://" + environment["DEV_CONTROL_ADDR"]}
	testenv.WaitUntil(t, "the control API listens", func() bool {
		response, err := http.Get(server.controlURL + "/state")
		return len(result) > 0 || err == nil && response.Body.Close() == nil
	})
	return server
}

func (s devServer) sendControl(method, path, body string) string {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.controlURL+path, strings.NewReader(body))
	require.NoError(s.t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	require.Less(s.t, response.StatusCode, http.StatusMultipleChoices, "%s %s: %s", method, path, content)
	return string(content)
}

func (s devServer) listChargers() oapi.ChargerList {
	s.t.Helper()
	return testenv.DecodeJSON[oapi.ChargerList](s.t, s.api.Get("/chargers"), http.StatusOK)
}

func (s devServer) findChargerWithBothCurrents() oapi.Charger {
	s.t.Helper()
	chargers := s.listChargers().Chargers
	index := slices.IndexFunc(chargers, func(c oapi.Charger) bool { return c.MinAcPrice != nil && c.MinDcPrice != nil })
	require.GreaterOrEqual(s.t, index, 0)
	return chargers[index]
}

func (s devServer) pollCharger(id string) oapi.ChargerDetail {
	s.t.Helper()
	s.sendControl(http.MethodPost, "/poll", "")
	return testenv.DecodeJSON[oapi.ChargerDetail](s.t, s.api.Get("/chargers/"+id), http.StatusOK)
}

// enableDigest registers an install and returns its access token.
func (s devServer) enableDigest(email string) string {
	s.t.Helper()
	session := testenv.DecodeJSON[oapi.DeviceSession](s.t, s.api.Send(testenv.Request{
		Method: http.MethodPost,
		Path:   "/devices",
		Body: map[string]string{
			"installId": uuid.NewString(), "secret": uuid.NewString(), "pushToken": uuid.NewString(), "platform": "ios", "version": "1.0",
		},
	}), http.StatusOK)
	response := s.api.Send(testenv.Request{
		Method:      http.MethodPut,
		Path:        "/digest",
		AccessToken: session.AccessToken,
		Body:        fmt.Sprintf(`{"enabled":true,"topics":["newChargers"],"email":%q}`, email),
	})
	require.Equal(s.t, http.StatusOK, response.StatusCode)
	return session.AccessToken
}

func TestChargersAreReadyWhenTheControlAPIListens(t *testing.T) {
	server := startDevServer(t)

	assert.Len(t, server.listChargers().Chargers, 39)
}

func TestEachPollStoresANewerSnapshot(t *testing.T) {
	server := startDevServer(t)
	server.sendControl(http.MethodPost, "/poll", "")
	previousTakenAt := server.listChargers().TakenAt

	server.sendControl(http.MethodPost, "/poll", "")

	assert.Greater(t, server.listChargers().TakenAt, previousTakenAt)
}

func TestFreeCountOverrideOfOneCurrentReachesTheAPI(t *testing.T) {
	server := startDevServer(t)
	id := server.findChargerWithBothCurrents().ID
	server.sendControl(http.MethodPut, "/chargers/"+id+"/free", `{"free":0}`)

	server.sendControl(http.MethodPut, "/chargers/"+id+"/free", `{"free":1,"current":"DC"}`)

	status := server.pollCharger(id).LiveStatus
	assert.Equal(t, []int{1, 1}, []int{status.Free, status.DcFree})
}

func TestRateOverrideLastsUntilItIsCleared(t *testing.T) {
	server := startDevServer(t)
	original := server.findChargerWithBothCurrents()
	server.sendControl(http.MethodPut, "/chargers/"+original.ID+"/rate", `{"current":"DC","pricePerKwh":1.234}`)
	require.Equal(t, 1.234, *server.pollCharger(original.ID).MinDcPrice)

	server.sendControl(http.MethodDelete, "/overrides", "")

	assert.Equal(t, original.MinDcPrice, server.pollCharger(original.ID).MinDcPrice)
}

func TestAPIFaultFailsRequestsUntilItIsSwitchedOff(t *testing.T) {
	server := startDevServer(t)

	for _, step := range []struct {
		mode           string
		expectedStatus int
	}{{"error", http.StatusInternalServerError}, {"none", http.StatusOK}} {
		server.sendControl(http.MethodPut, "/api-fault", fmt.Sprintf(`{"mode":%q}`, step.mode))

		assert.Equal(t, step.expectedStatus, server.api.Get("/chargers").StatusCode)
	}
}

func TestMailIsRecorded(t *testing.T) {
	server := startDevServer(t)

	server.enableDigest("driver@example.test")

	testenv.WaitUntil(t, "the confirmation mail is listed", func() bool {
		return strings.Contains(server.sendControl(http.MethodGet, "/mail", ""), `"to":"driver@example.test"`)
	})
}

func TestDigestIsSentOnDemand(t *testing.T) {
	server := startDevServer(t)
	accessToken := server.enableDigest("")

	server.sendControl(http.MethodPost, "/digest", "")

	response := server.api.Send(testenv.Request{Method: http.MethodGet, Path: "/notifications", AccessToken: accessToken})
	assert.Len(t, testenv.DecodeJSON[oapi.NotificationList](t, response, http.StatusOK).Notifications, 1)
}

func TestUnreachableServiceIsReportedInOneLine(t *testing.T) {
	for variable, testCase := range map[string]struct{ scheme, expectedMessage string }{
		"DATABASE_URL": {"postgres", "cannot reach PostgreSQL at %s: start it, or set POSTGRES_URL"},
		"REDIS_URL":    {"redis", "cannot reach Redis at %s: start it, or set REDIS_URL"},
	} {
		environment, address := buildEnvironment(t), testenv.FindFreeAddress(t)
		environment[variable] = testCase.scheme + "://" + address

		err := runDevServer(t.Context(), environment, io.Discard)

		require.ErrorContains(t, err, fmt.Sprintf(testCase.expectedMessage, address))
		assert.NotContains(t, err.Error(), "\n")
	}
}

func TestMissingDatabaseIsCreated(t *testing.T) {
	db, databaseURL := testenv.OpenDatabase(t), testenv.CreateDatabase(t)
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	name := config.Database
	require.NoError(t, db.Exec("DROP DATABASE "+name).Error)

	err = createMissingDatabase(t.Context(), databaseURL)

	require.NoError(t, err)
	var databaseCount int64
	require.NoError(t, db.Table("pg_database").Where("datname = ?", name).Count(&databaseCount).Error)
	assert.EqualValues(t, 1, databaseCount)
}
