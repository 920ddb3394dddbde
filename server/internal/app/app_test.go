package app

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func TestUnmigratedDatabaseIsRefusedAtStartup(t *testing.T) {
	d := newDeployment(t, map[string]string{"DATABASE_URL": testenv.CreateDatabase(t)})

	_, err := d.buildReplica(config.RoleAll)

	assert.ErrorContains(t, err, "run `kosong migrate`")
}

func TestBusyAddressIsRefusedAtStartup(t *testing.T) {
	d := newDeployment(t, map[string]string{"HTTP_ADDR": testenv.Listen(t).Addr().String()})

	_, err := d.buildReplica(config.RoleAPI)

	assert.ErrorContains(t, err, "open HTTP_ADDR")
}

func TestRunReturnsIfItsContextHasAlreadyEnded(t *testing.T) {
	r, err := newDeployment(t, map[string]string{"METRICS_ADDR": "127.0.0.1:0"}).buildReplica(config.RoleAll)
	require.NoError(t, err)
	defer r.Close()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.NoError(t, r.Run(ctx))
}

func TestAPIShowsTheSnapshotWhenPollReturns(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	r.getLiveStatus(t)
	d.publishNextSecond(freeSite)

	require.NoError(t, r.Poll(t.Context()))

	assert.Equal(t, 1, r.getLiveStatus(t).Chargers[0].LiveStatus.Free)
}

func TestEmailDigestFeatureFollowsTheMailSettings(t *testing.T) {
	d := newDeployment(t, map[string]string{"MAIL_FROM": "digest@kosong.example", "PUBLIC_URL": "https://kosong.example"})

	for smtpURL, expected := range map[string]bool{"": false, testenv.StartSMTPServer(t).GetURL(): true} {
		d.environment["SMTP_URL"] = smtpURL
		response := d.startReplica(config.RoleAPI).client.Get("/features")

		assert.Equal(t, expected, testenv.DecodeJSON[oapi.Features](t, response, http.StatusOK).EmailDigest)
	}
}

func TestSendDigestDeliversOutsideTheSchedule(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	accessToken := r.client.RegisterInstall(testenv.NewRegistration())
	body := oapi.DigestRequest{Enabled: true, Topics: []oapi.DigestTopic{oapi.DigestTopicNewChargers}}
	r.client.Send(testenv.Request{Method: http.MethodPut, Path: "/digest", Body: body, AccessToken: accessToken})
	newSite := freeSite
	newSite.PostalCode = "100002"
	d.publishNextSecond(newSite)
	require.NoError(t, r.Poll(t.Context()))
	socket := r.client.OpenSocket(accessToken)

	require.NoError(t, r.SendDigest(t.Context()))

	assert.Equal(t, oapi.NotificationKindDigest, socket.WaitForMessage(oapi.ServerMessageTypeNotification).Notification.Kind)
}
