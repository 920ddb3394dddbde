// Package feedtest provides a fake DataMall whose file a test replaces between polls.
package feedtest

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"kosong/internal/lta/ltatest"
)

// Feed responds 503 until a file is published.
type Feed struct {
	// BatchURL is the value for LTA_BATCH_URL. The account key is ltatest.AccountKey.
	BatchURL string

	t             testing.TB
	content       atomic.Pointer[[]byte]
	downloadCount atomic.Int64
}

// Start starts a feed on loopback that stops when the test ends.
func Start(t testing.TB) *Feed {
	t.Helper()
	feed := &Feed{t: t}
	feed.BatchURL = ltatest.StartServer(t, func(writer http.ResponseWriter, request *http.Request) {
		content := feed.content.Load()
		feed.downloadCount.Add(1)
		if content == nil {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		ltatest.ServeContent(*content)(writer, request)
	})
	return feed
}

// PublishSites replaces the file with one of sites.
func (f *Feed) PublishSites(takenAt time.Time, sites ...ltatest.Site) {
	f.t.Helper()
	f.content.Store(new(ltatest.EncodeFile(f.t, ltatest.BuildFile(takenAt, sites...))))
}

// GetDownloadCount returns the number of requests for the file.
func (f *Feed) GetDownloadCount() int64 {
	return f.downloadCount.Load()
}
