package httpapi

import (
	"context"
	"crypto/rand"
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/device"
	"kosong/internal/digest"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/metrics"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

// A Monday.
var testStartTime = time.Date(2026, time.September, 14, 12, 0, 0, 0, sgtime.Location)

// testAPI is the real router on a loopback port, with its own database and a fake clock.
type testAPI struct {
	*testenv.APIClient
	server *Server
	db     *gorm.DB
	clock  *clockwork.FakeClock
}

// startAPI starts a server that stops when the test ends. Each configure function may change its dependencies.
func startAPI(t *testing.T, configure ...func(*Dependencies)) *testAPI {
	t.Helper()
	clock := clockwork.NewFakeClockAt(testStartTime)
	db := testenv.OpenDatabase(t)
	logger := slog.New(slog.NewTextHandler(t.Output(), nil))
	snapshots := NewSnapshotCache(db, clock, logger)
	dependencies := Dependencies{
		DB:        db,
		Clock:     clock,
		Logger:    logger,
		Metrics:   metrics.New(),
		Snapshots: snapshots,
		Tokens:    device.NewTokenIssuer(rand.Text(), clock),
		Digests:   digest.NewService(db, clock, nil, ""),
	}
	for _, apply := range configure {
		apply(&dependencies)
	}
	server, err := NewServer(dependencies)
	require.NoError(t, err)

	listener := testenv.Listen(t)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Shutdown(context.WithoutCancel(t.Context()))) })
	client := testenv.NewAPIClient(t, "http://"+listener.Addr().String())
	return &testAPI{APIClient: client, server: server, db: dependencies.DB, clock: clock}
}

// requireError requires a refusal with the given status and code, and returns its message.
func requireError(t *testing.T, response testenv.Response, expectedStatus int, expectedCode oapi.ErrorCode) string {
	t.Helper()
	body := testenv.DecodeJSON[oapi.Error](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Code)
	return body.Message
}
