package testenv

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"kosong/internal/config"
)

// S3Bucket is the only bucket on the server that StartS3 starts.
const S3Bucket = "feed-archive"

// StartS3 starts an in-memory S3 server on loopback, and returns the settings that reach it.
func StartS3(t testing.TB) config.S3 {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(S3Bucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.S3{Endpoint: server.URL, Region: "ap-southeast-1", AccessKeyID: "test-key-id", SecretAccessKey: "test-secret-key"}
}
