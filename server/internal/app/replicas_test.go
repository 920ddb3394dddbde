package app

import (
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/collector"
	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func pollConcurrently(t *testing.T, replicas []*replica) {
	var polls sync.WaitGroup
	for _, r := range replicas {
		polls.Go(func() {
			if err := r.Poll(t.Context()); !errors.Is(err, collector.ErrNotNewer) {
				assert.NoError(t, err)
			}
		})
	}
	polls.Wait()
}

func TestTwoReplicasStoreOneSamplePerSlot(t *testing.T) {
	const slotCount = 4
	d := newDeployment(t, nil)
	replicas := []*replica{d.startReplica(config.RoleAll), d.startReplica(config.RoleAll)}

	for range slotCount - 1 {
		d.publishNextSlot(freeSite)
		pollConcurrently(t, replicas)
	}

	assert.Equal(t, slotCount, testenv.CountRows(t, d.db, "sample_sets"))
	patterns := testenv.DecodeJSON[oapi.Patterns](t, replicas[1].client.Get("/chargers/"+chargerID+"/patterns"), http.StatusOK)
	assert.Equal(t, slotCount, patterns.Weekdays[firstSlot.Weekday()][2*firstSlot.Hour()].SampleCount)
}

func TestTwoReplicasSendOneAlertThatASocketOnEitherReceives(t *testing.T) {
	d := newDeployment(t, nil)
	replicas := []*replica{d.startReplica(config.RoleAll), d.startReplica(config.RoleAll)}
	accessToken := replicas[0].client.RegisterInstall(testenv.NewRegistration())
	require.Equal(t, http.StatusOK, replicas[1].requestNotifyFree(accessToken).StatusCode)
	sockets := []*testenv.Socket{replicas[0].client.OpenSocket(accessToken), replicas[1].client.OpenSocket(accessToken)}
	d.publishNextSecond(freeSite)

	pollConcurrently(t, replicas)

	first := sockets[0].WaitForMessage(oapi.ServerMessageTypeNotification).Notification
	second := sockets[1].WaitForMessage(oapi.ServerMessageTypeNotification).Notification
	assert.Equal(t, first, second)
	assert.Equal(t, 1, testenv.CountRows(t, d.db, "notifications"))
	countSends := func() int { return len(replicas[0].sender.GetSends()) + len(replicas[1].sender.GetSends()) }
	testenv.WaitUntil(t, "the send is recorded", func() bool { return countSends() > 0 })
	assert.Equal(t, 1, countSends())
}

func TestListsShowASnapshotBeforeItsAnnouncementReachesASocket(t *testing.T) {
	d := newDeployment(t, nil)
	worker := d.startReplica(config.RoleWorker)
	api := d.startReplica(config.RoleAPI)
	api.getLiveStatus(t)
	socket := api.client.OpenSocket(api.client.RegisterInstall(testenv.NewRegistration()))
	d.publishNextSecond(freeSite)

	require.NoError(t, worker.Poll(t.Context()))

	announcedAt := socket.WaitForMessage(oapi.ServerMessageTypeSnapshot).TakenAt
	assert.WithinDuration(t, d.clock.Now(), *announcedAt, 0)
	assert.WithinDuration(t, d.clock.Now(), api.getLiveStatus(t).TakenAt, 0)
}
