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

func startAPIWithHub(t *testing.T, maxSocketCount int) *testAPI {
	t.Helper()
	api := startAPI(t, func(dependencies *Dependencies) {
		dependencies.Hub = push.StartHub(t.Context(), push.HubDependencies{
			Redis:          testenv.StartRedis(t).Client,
			Clock:          dependencies.Clock,
			Logger:         dependencies.Logger,
			MaxSocketCount: maxSocketCount,
			OnSnapshot:     dependencies.Snapshots.Refresh,
		})
	})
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
