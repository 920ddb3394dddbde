package collector_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/alert"
	"kosong/internal/collector"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

func subscribeToFreeConnector(t *testing.T, db *gorm.DB) {
	t.Helper()
	request := alert.Request{InstallID: testenv.InsertDevice(t, db), ChargerID: "100001-sp-mobility", Kind: alert.KindNotifyFree}
	_, err := alert.PutSubscription(t.Context(), db, request, startTime)
	require.NoError(t, err)
}

func TestApplySnapshotRecordsSamplesPriceChangesAndAlerts(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	subscribeToFreeConnector(t, db)

	err := collector.ApplySnapshot(t.Context(), db, ltatest.BuildSnapshot(t, nextTime, freeSite), nextTime)

	require.NoError(t, err)
	dump := dumpTables(t, db)
	assert.Len(t, dump["sample_sets"], 2)
	assert.Len(t, dump["price_changes"], 1)
	assert.Len(t, dump["notifications"], 1)
}

func TestApplyRecordedSnapshotQueuesNoAlert(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	subscribeToFreeConnector(t, db)

	err := collector.ApplyRecordedSnapshot(t.Context(), db, ltatest.BuildSnapshot(t, nextTime, freeSite), nextTime)

	require.NoError(t, err)
	assert.Empty(t, dumpTables(t, db)["notifications"])
}

func TestApplySnapshotRollsBackWhenItsLastStepFails(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	subscribeToFreeConnector(t, db)
	require.NoError(t, db.Exec("ALTER TABLE notifications ADD CHECK (false)").Error)
	expectedDump := dumpTables(t, db)

	err := collector.ApplySnapshot(t.Context(), db, ltatest.BuildSnapshot(t, nextTime, freeSite), nextTime)

	require.ErrorContains(t, err, "check constraint")
	assert.Equal(t, expectedDump, dumpTables(t, db))
}

func TestApplySnapshotToleratesClockSkew(t *testing.T) {
	db := openDatabaseWithSnapshot(t)

	err := collector.ApplySnapshot(t.Context(), db, ltatest.BuildSnapshot(t, nextTime, freeSite), nextTime.Add(-30*time.Second))

	assert.NoError(t, err)
}

func TestConcurrentWorkersApplyASnapshotOnce(t *testing.T) {
	db := openDatabaseWithSnapshot(t)
	snapshot := ltatest.BuildSnapshot(t, nextTime, freeSite)
	errs := make([]error, 4)

	var workers sync.WaitGroup
	for index := range errs {
		workers.Go(func() { errs[index] = collector.ApplySnapshot(t.Context(), db, snapshot, nextTime) })
	}
	workers.Wait()

	notNewerCount := 0
	for _, err := range errs {
		if errors.Is(err, collector.ErrNotNewer) {
			notNewerCount++
		} else {
			require.NoError(t, err)
		}
	}
	assert.Equal(t, len(errs)-1, notNewerCount)
}
