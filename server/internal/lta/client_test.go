package lta_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/lta"
	"kosong/internal/lta/ltatest"
)

var fileContent = []byte("file content")

func downloadFile(t *testing.T, fileHandler http.HandlerFunc) ([]byte, error) {
	t.Helper()
	return lta.NewClient(ltatest.StartServer(t, fileHandler), ltatest.AccountKey).Download(t.Context())
}

func downloadFromEndpoint(t *testing.T, batchHandler http.Handler) error {
	t.Helper()
	server := httptest.NewServer(batchHandler)
	defer server.Close()
	_, err := lta.NewClient(server.URL, ltatest.AccountKey).Download(t.Context())
	return err
}

// expireLinks returns a file handler that refuses its first expiredCount requests.
func expireLinks(expiredCount int32) http.HandlerFunc {
	var requestCount atomic.Int32
	return func(writer http.ResponseWriter, request *http.Request) {
		if requestCount.Add(1) <= expiredCount {
			writer.WriteHeader(http.StatusForbidden)
			return
		}
		ltatest.ServeContent(fileContent)(writer, request)
	}
}

func TestDownloadFollowsTheLinkWithoutTheAccountKey(t *testing.T) {
	content, err := downloadFile(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Empty(t, request.Header.Get("AccountKey"))
		ltatest.ServeContent(fileContent)(writer, request)
	})

	require.NoError(t, err)
	assert.Equal(t, fileContent, content)
}

func TestDownloadRetriesAnExpiredLink(t *testing.T) {
	content, err := downloadFile(t, expireLinks(1))

	require.NoError(t, err)
	assert.Equal(t, fileContent, content)
}

func TestDownloadRetriesOnlyOnce(t *testing.T) {
	_, err := downloadFile(t, expireLinks(2))

	assert.EqualError(t, err, "download feed file: HTTP status 403")
}

func TestDownloadReportsARejectedKeyWithoutRevealingIt(t *testing.T) {
	client := lta.NewClient(ltatest.StartServer(t, ltatest.ServeContent(fileContent)), "revoked-key")

	_, err := client.Download(t.Context())

	require.ErrorIs(t, err, lta.ErrUnauthorized)
	assert.NotContains(t, err.Error(), "revoked-key")
}

func TestDownloadKeepsTheLinkOutOfATransportError(t *testing.T) {
	_, err := downloadFile(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.ErrorContains(t, err, "download feed file")
	assert.NotContains(t, err.Error(), ltatest.LinkSignature)
}

func TestDownloadDoesNotFollowARedirectWithTheAccountKey(t *testing.T) {
	err := downloadFromEndpoint(t, http.RedirectHandler("/moved", http.StatusFound))

	assert.ErrorIs(t, err, lta.StatusError{StatusCode: http.StatusFound})
}

func TestDownloadRejectsAResponseWithoutAUsableLink(t *testing.T) {
	for body, cause := range map[string]string{
		`<html>`:                      "decode response",
		`{"value": []}`:               "no link",
		`{"value": [{"Link": ""}]}`:   "not an HTTPS URL",
		`{"value": [{"Link": "/a"}]}`: "not an HTTPS URL",
	} {
		t.Run(body, func(t *testing.T) {
			assert.ErrorContains(t, downloadFromEndpoint(t, ltatest.ServeContent([]byte(body))), cause)
		})
	}
}
