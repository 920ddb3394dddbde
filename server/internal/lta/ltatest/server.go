package ltatest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"kosong/internal/lta"
)

const (
	// AccountKey is the only key that the fake DataMall accepts.
	AccountKey = "test-account-key"
	// LinkSignature is part of every link that the fake DataMall returns.
	LinkSignature = "test-link-signature"
)

// StartServer starts a fake DataMall on loopback and returns the URL of its EVCBatch endpoint.
// fileHandler answers the requests for the link.
func StartServer(t testing.TB, fileHandler http.HandlerFunc) string {
	t.Helper()
	mux := http.NewServeMux()
	mux.HandleFunc("/file", fileHandler)
	mux.HandleFunc("/EVCBatch", func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("AccountKey") != AccountKey {
			writer.WriteHeader(http.StatusUnauthorized)
			return
		}
		link := "http://" + request.Host + "/file?X-Amz-Signature=" + LinkSignature
		assert.NoError(t, json.NewEncoder(writer).Encode(lta.BatchResponse{Value: []lta.BatchLink{{Link: link}}}))
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return server.URL + "/EVCBatch"
}

// ServeContent returns a file handler that responds with content.
func ServeContent(content []byte) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		// A client that disconnects early is the behaviour under test, not a failure of the fake.
		_, _ = writer.Write(content)
	}
}
