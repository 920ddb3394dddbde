package httpapi

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/testenv"
)

func TestListsAreUnavailableBeforeTheFirstSnapshot(t *testing.T) {
	api := startAPI(t)

	for _, path := range []string{"/chargers", "/live-status", "/network"} {
		message := requireError(t, api.Get(path), http.StatusServiceUnavailable, oapi.ErrorCodeUnavailable)

		assert.Contains(t, message, "no snapshot", path)
	}
}

func TestSnapshotIsEncodedOnce(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)
	api.server.Snapshots.Refresh(t.Context())
	responses := api.server.Snapshots.responses.Load()

	api.Get("/chargers")
	api.server.Snapshots.Refresh(t.Context())

	assert.Same(t, responses, api.server.Snapshots.responses.Load())
}

func TestWatchNoticesASnapshotThatWasNotAnnounced(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)
	ctx, cancel := context.WithCancel(t.Context())
	var watcher sync.WaitGroup
	watcher.Go(func() { api.server.Snapshots.Watch(ctx) })
	defer watcher.Wait()
	defer cancel()
	testenv.WaitUntil(t, "the first snapshot is cached", func() bool { return api.server.Snapshots.responses.Load() != nil })

	api.collectSites(t, 5*time.Minute, mixedSite, unpricedSite)
	api.clock.Advance(snapshotCheckInterval)

	testenv.WaitUntil(t, "/chargers shows the second snapshot", func() bool {
		return len(testenv.DecodeJSON[oapi.ChargerList](t, api.Get("/chargers"), http.StatusOK).Chargers) == 2
	})
}
