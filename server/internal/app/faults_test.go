package app

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func TestListsKeepTheLastSnapshotAndItsTimeWithoutPostgreSQL(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	r.getLiveStatus(t)

	d.databaseProxy.Disable()
	d.clock.Advance(time.Hour)
	r.api.server.Snapshots.Refresh(t.Context())

	for _, path := range []string{"/chargers", "/live-status", "/network"} {
		body := testenv.DecodeJSON[struct{ TakenAt time.Time }](t, r.client.Get(path), http.StatusOK)
		assert.Equal(t, firstSlot.UTC(), body.TakenAt, path)
	}
}

func TestWritesAndUncachedReadsGet503WithoutPostgreSQL(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAll)
	accessToken := r.client.RegisterInstall(testenv.NewRegistration())

	d.databaseProxy.Disable()

	for name, response := range map[string]testenv.Response{
		"subscription": r.requestNotifyFree(accessToken),
		"registration": r.client.Send(testenv.Request{Method: http.MethodPost, Path: "/devices", Body: testenv.NewRegistration()}),
		"deletion":     r.client.Send(testenv.Request{Method: http.MethodDelete, Path: "/devices/me", AccessToken: accessToken}),
		"detail":       r.client.Get("/chargers/" + chargerID),
	} {
		assert.Equal(t, oapi.ErrorCodeUnavailable, testenv.DecodeJSON[oapi.Error](t, response, http.StatusServiceUnavailable).Code, name)
	}
}

func TestWriteGets503WhilePostgreSQLIsUnresponsive(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAPI)
	accessToken := r.client.RegisterInstall(testenv.NewRegistration())

	d.databaseProxy.Stall()

	body := testenv.DecodeJSON[oapi.Error](t, r.requestNotifyFree(accessToken), http.StatusServiceUnavailable)
	assert.Equal(t, oapi.ErrorCodeUnavailable, body.Code)
}

func TestListsAreServedWhilePostgreSQLIsUnresponsive(t *testing.T) {
	d := newDeployment(t, nil)
	d.startReplica(config.RoleWorker)
	r := d.startReplica(config.RoleAPI)
	r.getLiveStatus(t)

	d.databaseProxy.Stall()
	defer d.databaseProxy.Disable()
	d.clock.Advance(time.Minute)

	assert.Equal(t, firstSlot.UTC(), r.getLiveStatus(t).TakenAt)
}

func TestReplicaIsAliveButNotReadyWithoutPostgreSQL(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAPI)

	d.databaseProxy.Disable()

	assert.Equal(t, http.StatusNoContent, r.client.Get("/healthz").StatusCode)
	assert.Equal(t, http.StatusServiceUnavailable, r.client.Get("/readyz").StatusCode)
}

func TestReplicaIsReadyAgainWhenPostgreSQLReturns(t *testing.T) {
	d := newDeployment(t, nil)
	r := d.startReplica(config.RoleAPI)
	d.databaseProxy.Disable()
	r.client.Get("/readyz")

	d.databaseProxy.Enable()

	testenv.WaitUntil(t, "/readyz responds 204", func() bool { return r.client.Get("/readyz").StatusCode == http.StatusNoContent })
}

func TestReadsAndWritesWorkOnAReplicaStartedWithoutRedis(t *testing.T) {
	d := newDeployment(t, nil)
	d.startReplica(config.RoleWorker)
	d.redis.Stop()

	r := d.startReplica(config.RoleAPI)

	for _, path := range []string{"/chargers", "/network", "/chargers/" + chargerID, "/chargers/" + chargerID + "/patterns"} {
		assert.Equal(t, http.StatusOK, r.client.Get(path).StatusCode, path)
	}
	assert.Equal(t, http.StatusOK, r.requestNotifyFree(r.client.RegisterInstall(testenv.NewRegistration())).StatusCode)
}

func TestAPIReplicaNoticesASnapshotWithoutRedis(t *testing.T) {
	d := newDeployment(t, nil)
	worker := d.startReplica(config.RoleWorker)
	api := d.startReplica(config.RoleAPI)
	api.getLiveStatus(t)
	d.redis.Stop()
	d.publishNextSecond(freeSite)

	require.NoError(t, worker.Poll(t.Context()))

	testenv.WaitUntil(t, "/live-status shows the free connector", func() bool {
		d.clock.Advance(time.Second)
		return api.getLiveStatus(t).Chargers[0].LiveStatus.Free == 1
	})
}
