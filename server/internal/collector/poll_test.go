package collector_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/collector"
	"kosong/internal/lta"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

var (
	fullSite = ltatest.Site{PostalCode: "100001", AC: "00", ACPrice: "0.60"}
	freeSite = ltatest.Site{PostalCode: "100001", AC: "10", ACPrice: "0.65"}
	nextTime = startTime.Add(5 * time.Minute)
)

// openDatabaseWithSnapshot returns a database with fullSite at startTime.
func openDatabaseWithSnapshot(t *testing.T) *gorm.DB {
	t.Helper()
	db := testenv.OpenDatabase(t)
	require.NoError(t, collector.ApplySnapshot(t.Context(), db, ltatest.BuildSnapshot(t, startTime, fullSite), startTime))
	return db
}

// dumpTables returns the rows of every table as text, by table name.
func dumpTables(t *testing.T, db *gorm.DB) map[string][]string {
	t.Helper()
	tables, err := db.Migrator().GetTables()
	require.NoError(t, err)
	dump := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(t, db.Raw("SELECT entry::text FROM "+table+" AS entry ORDER BY 1").Scan(&rows).Error)
		dump[table] = rows
	}
	return dump
}

func encodeFreeSite(t *testing.T, takenAt time.Time) []byte {
	t.Helper()
	return ltatest.EncodeFile(t, ltatest.BuildFile(takenAt, freeSite))
}

func TestPollAppliesANewFileAndReturnsItsBytes(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	content := encodeFreeSite(t, nextTime)
	client := lta.NewClient(ltatest.StartServer(t, ltatest.ServeContent(content)), ltatest.AccountKey)

	result, err := collector.Poll(t.Context(), db, client, clockwork.NewFakeClockAt(nextTime))

	require.NoError(t, err)
	assert.Equal(t, collector.PollResult{TakenAt: nextTime, Content: content}, result)
	assert.Equal(t, 1, getDetail(t, db, "100001-sp-mobility").LiveStatus.Free)
}

func TestPollLeavesStoredDataUnchanged(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	expectedDump := dumpTables(t, db)
	content := encodeFreeSite(t, nextTime)
	respondForbidden := func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) }
	cases := []struct {
		name        string
		accountKey  string
		fileHandler http.HandlerFunc
		expectedErr error
	}{
		{"truncated file", ltatest.AccountKey, ltatest.ServeContent(content[:len(content)-2]), lta.ErrInvalidFile},
		{"empty file", ltatest.AccountKey, ltatest.ServeContent(nil), lta.ErrInvalidFile},
		{"no locations", ltatest.AccountKey, ltatest.ServeContent(ltatest.EncodeFile(t, ltatest.BuildFile(nextTime))), lta.ErrInvalidFile},
		{"oversized file", ltatest.AccountKey, ltatest.ServeContent(make([]byte, lta.MaxFileSize+1)), lta.ErrFileTooLarge},
		{"repeated file", ltatest.AccountKey, ltatest.ServeContent(encodeFreeSite(t, startTime)), collector.ErrNotNewer},
		{"older file", ltatest.AccountKey, ltatest.ServeContent(encodeFreeSite(t, startTime.Add(-5*time.Minute))), collector.ErrNotNewer},
		{"future-dated file", ltatest.AccountKey, ltatest.ServeContent(encodeFreeSite(t, nextTime.Add(5*time.Minute))), collector.ErrFutureDated},
		{"401", "revoked-key", ltatest.ServeContent(content), lta.ErrUnauthorized},
		{"403", ltatest.AccountKey, respondForbidden, lta.StatusError{StatusCode: http.StatusForbidden}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			client := lta.NewClient(ltatest.StartServer(t, testCase.fileHandler), testCase.accountKey)

			_, err := collector.Poll(t.Context(), db, client, clockwork.NewFakeClockAt(nextTime))

			require.ErrorIs(t, err, testCase.expectedErr)
			assert.Equal(t, expectedDump, dumpTables(t, db))
		})
	}
}

func TestPollLeavesStoredDataUnchangedAfterATimeout(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	expectedDump := dumpTables(t, db)
	neverRespond := func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() }
	client := lta.NewClient(ltatest.StartServer(t, neverRespond), ltatest.AccountKey)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := collector.Poll(ctx, db, client, clockwork.NewFakeClockAt(nextTime))

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.Equal(t, expectedDump, dumpTables(t, db))
}
