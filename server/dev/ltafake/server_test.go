package ltafake_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/dev/ltafake"
	"kosong/internal/lta"
	"kosong/internal/lta/ltatest"
)

var now = time.Date(2026, time.October, 7, 4, 3, 21, 0, time.UTC)

func startServer(t *testing.T) (*ltafake.Server, lta.Snapshot) {
	t.Helper()
	recorded := ltatest.BuildSnapshot(t, now.AddDate(0, -1, 0), ltatest.Site{PostalCode: "100001", AC: "11?", DC: "0", ACPrice: "0.6000"})
	server, err := ltafake.StartServer(ltafake.RepeatSnapshot(recorded), clockwork.NewFakeClockAt(now))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })
	return server, recorded
}

func downloadSnapshot(t *testing.T, server *ltafake.Server) lta.Snapshot {
	t.Helper()
	content, err := lta.NewClient(server.GetBatchURL(), ltafake.AccountKey).Download(t.Context())
	require.NoError(t, err)
	snapshot, err := lta.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return snapshot
}

func listConnectors(snapshot lta.Snapshot) (ids, statuses, prices []string) {
	for _, point := range snapshot.Points {
		for _, connector := range point.Connectors {
			ids = append(ids, connector.ID)
			statuses = append(statuses, connector.Status)
			prices = append(prices, connector.Price.Decimal.String())
		}
	}
	return ids, statuses, prices
}

func TestRecordedSnapshotIsServedAsCurrent(t *testing.T) {
	server, recorded := startServer(t)

	snapshot := downloadSnapshot(t, server)

	assert.Equal(t, now, snapshot.TakenAt.UTC())
	assert.Equal(t, recorded.Points, snapshot.Points)
}

func TestWrongAccountKeyIsRejected(t *testing.T) {
	server, _ := startServer(t)

	_, err := lta.NewClient(server.GetBatchURL(), "wrong-key").Download(t.Context())

	assert.ErrorIs(t, err, lta.ErrUnauthorized)
}

func TestFreeCountOverrideSetsOnlyItsConnectors(t *testing.T) {
	server, recorded := startServer(t)
	ids, _, _ := listConnectors(recorded)

	server.Overrides.SetFreeCount(ids[:2], 1)

	_, statuses, _ := listConnectors(downloadSnapshot(t, server))
	assert.Equal(t, []string{lta.StatusAvailable, lta.StatusOccupied, lta.StatusUnknown, lta.StatusOccupied}, statuses)
}

func TestPriceOverrideGivesARateToAConnectorWithoutOne(t *testing.T) {
	server, recorded := startServer(t)
	ids, _, _ := listConnectors(recorded)

	server.Overrides.SetPrice(ids[3:], decimal.RequireFromString("0.85"))

	_, _, prices := listConnectors(downloadSnapshot(t, server))
	assert.Equal(t, []string{"0.6", "0.6", "0.6", "0.85"}, prices)
}

func TestClearRestoresTheSource(t *testing.T) {
	server, recorded := startServer(t)
	ids, _, _ := listConnectors(recorded)
	server.Overrides.SetFreeCount(ids, 0)
	server.Overrides.SetPrice(ids, decimal.RequireFromString("0.85"))
	downloadSnapshot(t, server)

	server.Overrides.Clear()

	assert.Equal(t, recorded.Points, downloadSnapshot(t, server).Points)
}
