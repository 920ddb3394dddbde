package app

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/alert"
	"kosong/internal/collector"
	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/push"
	"kosong/internal/testenv"
)

// subscribeInstall registers an install with a "Notify me" request and an open socket.
func (r *replica) subscribeInstall(t *testing.T) (accessToken string, socket *testenv.Socket) {
	t.Helper()
	accessToken = r.client.RegisterInstall(testenv.NewRegistration())
	require.Equal(t, http.StatusOK, r.requestNotifyFree(accessToken).StatusCode)
	return accessToken, r.client.OpenSocket(accessToken)
}

func (r *replica) getSubscriptionState(t *testing.T, accessToken string) oapi.SubscriptionState {
	t.Helper()
	response := r.client.Send(testenv.Request{Method: http.MethodGet, Path: "/subscriptions", AccessToken: accessToken})
	return testenv.DecodeJSON[oapi.SubscriptionList](t, response, http.StatusOK).Subscriptions[0].State
}

// requireOneSend waits until the outbox has nothing unsent, so that a repeated send would have happened.
func (d *deployment) requireOneSend(worker *replica) {
	d.t.Helper()
	testenv.WaitUntil(d.t, "the outbox is sent", func() bool {
		unsentCount, err := alert.CountUnsentNotifications(d.t.Context(), d.db, d.clock.Now())
		return err == nil && unsentCount == 0
	})
	require.Len(d.t, worker.sender.GetSends(), 1)
}

func TestAcceptance6NotifyMeSendsExactlyOneAlertAndShowsFired(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	accessToken, socket := r.subscribeInstall(t)

	for _, site := range []ltatest.Site{freeSite, fullSite, freeSite} {
		d.publishNextSecond(site)
		require.NoError(t, r.Poll(t.Context()))
	}

	assert.Equal(t, "A stall came free at 12:00.", socket.WaitForMessage(oapi.ServerMessageTypeNotification).Notification.Body)
	d.requireOneSend(r)
	assert.Equal(t, oapi.SubscriptionStateFired, r.getSubscriptionState(t, accessToken))
}

func TestAlertIsSentOnceAfterAWorkerDiesBetweenCommitAndSend(t *testing.T) {
	d := newDeployment(t, nil)
	// Applying a snapshot directly commits as a worker does, and enqueues nothing.
	applySite := func(site ltatest.Site) {
		require.NoError(t, collector.ApplySnapshot(t.Context(), d.db, ltatest.BuildSnapshot(t, d.clock.Now(), site), d.clock.Now()))
	}
	applySite(fullSite)
	_, socket := d.startReplica(config.RoleAPI).subscribeInstall(t)
	d.publishNextSecond(freeSite)
	applySite(freeSite)

	replacement := d.startReplica(config.RoleWorker)

	socket.WaitForMessage(oapi.ServerMessageTypeNotification)
	d.requireOneSend(replacement)
}

func TestAlertIsSentOnceAfterRedisIsFlushed(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	_, socket := r.subscribeInstall(t)
	r.sender.SetError(errors.New("simulated send timeout"))
	d.publishNextSecond(freeSite)
	require.NoError(t, r.Poll(t.Context()))
	testenv.WaitUntil(t, "the first attempt has failed", func() bool { return strings.Contains(d.logs.String(), "simulated send timeout") })

	require.NoError(t, d.redis.Client.FlushAll(t.Context()).Err())
	r.sender.SetError(nil)
	d.clock.Advance(time.Second)

	socket.WaitForMessage(oapi.ServerMessageTypeNotification)
	d.requireOneSend(r)
}

func TestRefusedPushShowsTheSubscriptionCancelled(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	accessToken, _ := r.subscribeInstall(t)
	r.sender.SetError(push.ErrRefused)
	d.publishNextSecond(freeSite)

	require.NoError(t, r.Poll(t.Context()))

	testenv.WaitUntil(t, "the subscription is cancelled", func() bool {
		return r.getSubscriptionState(t, accessToken) == oapi.SubscriptionStateCancelled
	})
}
