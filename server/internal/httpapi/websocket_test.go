package httpapi

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/alert"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/push"
	"kosong/internal/testenv"
)

func startAPIWithHub(t *testing.T, maxSocketCount int, configure ...func(*Dependencies)) *testAPI {
	t.Helper()
	startHub := func(dependencies *Dependencies) {
		dependencies.MaxSocketsPerAddress = maxSocketCount
		dependencies.Hub = push.StartHub(t.Context(), push.HubDependencies{
			Redis:          testenv.StartRedis(t).Client,
			Clock:          dependencies.Clock,
			Logger:         dependencies.Logger,
			MaxSocketCount: maxSocketCount,
			OnSnapshot:     dependencies.Snapshots.Refresh,
		})
	}
	api := startAPI(t, append([]func(*Dependencies){startHub}, configure...)...)
	t.Cleanup(api.server.Hub.Close)
	return api
}

func TestSocketReceivesPendingNotificationsOnEachAuthentication(t *testing.T) {
	api := startAPIWithHub(t, 2)
	install := api.createAlertedInstall(t)

	for range 2 {
		socket := testenv.DialSocket(t, api.BaseURL)
		socket.Authenticate(install.accessToken)

		assert.Equal(t, install.listNotifications()[0], *socket.ReadMessage().Notification)
	}
}

func TestSocketReceivesNoNotificationOfAnotherInstall(t *testing.T) {
	api := startAPIWithHub(t, 1)
	api.createAlertedInstall(t)
	socket := testenv.DialSocket(t, api.BaseURL)
	socket.Authenticate(api.createInstall(t).accessToken)
	redisClient := api.server.Hub.Redis

	require.NoError(t, alert.DeliverNotifications(t.Context(), api.db, push.NewRedisSender(redisClient, ""), api.clock))
	require.NoError(t, push.AnnounceSnapshot(t.Context(), redisClient, "", api.clock.Now()))

	assert.EqualValues(t, "snapshot", socket.ReadMessage().Type)
}

func TestSocketWithAnInvalidOrRevokedTokenIsClosedWith4401(t *testing.T) {
	api := startAPIWithHub(t, 2)
	deleted := api.createInstall(t)
	deleted.sendRequest(http.MethodDelete, "/devices/me", nil)

	for _, accessToken := range []string{"not-a-token", deleted.accessToken} {
		socket := testenv.DialSocket(t, api.BaseURL)
		socket.SendAccessToken(accessToken)

		assert.Equal(t, 4401, socket.WaitForClose())
	}
}

func TestSocketOverTheLimitGets503(t *testing.T) {
	api := startAPIWithHub(t, 1)
	testenv.DialSocket(t, api.BaseURL).Authenticate(api.createInstall(t).accessToken)

	message := requireError(t, api.Get("/websocket"), http.StatusServiceUnavailable, oapi.ErrorCodeUnavailable)

	assert.Contains(t, message, "limit of 1 open sockets")
}

// startAPIWithFullAddress returns an API on which the loopback address has its one permitted socket open.
func startAPIWithFullAddress(t *testing.T) (*testAPI, *testenv.Socket) {
	t.Helper()
	api := startAPIWithHub(t, 2, trustLoopbackProxy, func(dependencies *Dependencies) { dependencies.MaxSocketsPerAddress = 1 })
	return api, api.OpenSocket(api.createInstall(t).accessToken)
}

func TestSocketOverTheLimitOfItsAddressGets429(t *testing.T) {
	api, _ := startAPIWithFullAddress(t)

	message := requireError(t, api.Get("/websocket"), http.StatusTooManyRequests, oapi.ErrorCodeRateLimited)

	assert.Contains(t, message, "limit of 1 open sockets per address")
}

func TestSocketLimitOfOneAddressDoesNotAffectAnother(t *testing.T) {
	api, _ := startAPIWithFullAddress(t)

	response := api.Send(testenv.Request{Method: http.MethodGet, Path: "/websocket", Header: map[string]string{"X-Forwarded-For": "192.0.2.1"}})

	assert.Equal(t, http.StatusUpgradeRequired, response.StatusCode)
}

func TestClosedSocketNoLongerCountsAgainstItsAddress(t *testing.T) {
	api, socket := startAPIWithFullAddress(t)

	require.NoError(t, socket.Close())

	testenv.WaitUntil(t, "the address may open a socket", func() bool { return api.Get("/websocket").StatusCode == http.StatusUpgradeRequired })
}

func TestPlainRequestToTheSocketRouteGets426(t *testing.T) {
	api := startAPIWithHub(t, 1)

	requireError(t, api.Get("/websocket"), http.StatusUpgradeRequired, oapi.ErrorCodeInvalidRequest)
}

func TestDrainClosesAHijackedSocketWhoseClientIsSilent(t *testing.T) {
	api := startAPIWithHub(t, 1)
	socket := testenv.DialSocket(t, api.BaseURL)
	socket.Authenticate(api.createInstall(t).accessToken)

	api.server.Hub.Close()

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForClose())
}
