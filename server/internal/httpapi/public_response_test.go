package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kosong/internal/testenv"
)

var publicPaths = []string{
	"/chargers", "/live-status", "/network", "/features",
	"/chargers/" + mixedSiteID, "/chargers/" + mixedSiteID + "/patterns", "/chargers/" + mixedSiteID + "/forecast",
}

func (api *testAPI) getWithHeader(path, name, value string) testenv.Response {
	return api.Send(testenv.Request{Method: http.MethodGet, Path: path, Header: map[string]string{name: value}})
}

func TestPublicReadsAreGzippedOnRequest(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	for _, path := range publicPaths {
		response := api.getWithHeader(path, "Accept-Encoding", "br, gzip;q=0.8")

		assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"), path)
		assert.Equal(t, "Accept-Encoding", response.Header.Get("Vary"), path)
		assert.Equal(t, api.Get(path).Body, response.Body, path)
	}
}

func TestResponseIsPlainUnlessGzipIsAccepted(t *testing.T) {
	api := startAPI(t)

	for _, acceptEncoding := range []string{"", "identity", "br", "gzip;q=0"} {
		response := api.getWithHeader("/features", "Accept-Encoding", acceptEncoding)

		assert.Empty(t, response.Header.Get("Content-Encoding"), acceptEncoding)
	}
}

func TestMatchingETagGetsNotModified(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	for _, path := range publicPaths {
		response := api.getWithHeader(path, "If-None-Match", `"other", `+api.Get(path).Header.Get("ETag"))

		assert.Equal(t, http.StatusNotModified, response.StatusCode, path)
	}
}

func TestETagOfThePreviousSnapshotGetsTheNewBody(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)
	etag := api.Get("/live-status").Header.Get("ETag")
	api.collectSites(t, 5*time.Minute, mixedSite)
	api.server.Snapshots.Refresh(t.Context())

	assert.Equal(t, http.StatusOK, api.getWithHeader("/live-status", "If-None-Match", etag).StatusCode)
}

func TestSharedCacheLifetimeEndsAtTheNextSlot(t *testing.T) {
	api := startAPI(t)
	api.collectSites(t, 0, mixedSite)

	api.clock.Advance(2 * time.Minute)
	withinSlot := api.Get("/chargers").Header.Get("Cache-Control")
	api.clock.Advance(4 * time.Minute)
	afterSlot := api.Get("/chargers").Header.Get("Cache-Control")

	assert.Equal(t, "public, max-age=0, s-maxage=180", withinSlot)
	assert.Equal(t, "public, max-age=0, s-maxage=0", afterSlot)
}
