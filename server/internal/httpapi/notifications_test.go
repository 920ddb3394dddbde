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

func (i testInstall) listNotifications() []oapi.Notification {
	i.t.Helper()
	return testenv.DecodeJSON[oapi.NotificationList](i.t, i.sendRequest(http.MethodGet, "/notifications", nil), http.StatusOK).Notifications
}

// createAlertedInstall returns an install that has one pending notification.
func (api *testAPI) createAlertedInstall(t *testing.T) testInstall {
	t.Helper()
	api.collectSites(t, 0, fullSite)
	install := api.createInstall(t)
	install.putSubscription("notifyFree")
	api.collectSites(t, 5*time.Minute, freedSite)
	return install
}

func TestNotificationIsPendingUntilAcknowledged(t *testing.T) {
	install := startAPI(t).createAlertedInstall(t)
	pending := install.listNotifications()
	require.Len(t, pending, 1)

	for range 2 {
		require.Equal(t, http.StatusNoContent, install.sendRequest(http.MethodDelete, "/notifications/"+pending[0].ID.String(), nil).StatusCode)
	}

	assert.Empty(t, install.listNotifications())
}

func TestAnotherInstallCanNeitherSeeNorAcknowledgeANotification(t *testing.T) {
	api := startAPI(t)
	owner, other := api.createAlertedInstall(t), api.createInstall(t)

	other.sendRequest(http.MethodDelete, "/notifications/"+owner.listNotifications()[0].ID.String(), nil)

	assert.Empty(t, other.listNotifications())
	assert.Len(t, owner.listNotifications(), 1)
}
