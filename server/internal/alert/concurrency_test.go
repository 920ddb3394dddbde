package alert_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/collector"
	"kosong/internal/device"
)

// applyUncommittedSite applies the next snapshot in a transaction that stays open.
func (f *fixture) applyUncommittedSite(next site) *gorm.DB {
	f.t.Helper()
	f.clock.Advance(pollInterval)
	tx := f.beginTransaction()
	require.NoError(f.t, f.tryApplySite(tx, next))
	return tx
}

func TestSameSnapshotAppliedTwiceFiresOnce(t *testing.T) {
	f := newFixture(t, site{AC: "1", ACPrice: "0.60"})
	f.putSubscription(alert.KindPrice, charger.CurrentAll)
	changed := site{AC: "1", ACPrice: "0.65"}
	f.applySites(changed)

	err := f.tryApplySite(f.db, changed)

	require.ErrorIs(t, err, collector.ErrNotNewer)
	assert.Len(t, f.listPending(), 1)
}

func TestTwoWorkersRacingOnASnapshotFireOnce(t *testing.T) {
	f := newFixture(t, site{AC: "1", ACPrice: "0.60"})
	f.putSubscription(alert.KindPrice, charger.CurrentAll)
	changed := site{AC: "1", ACPrice: "0.65"}
	firstWorker := f.applyUncommittedSite(changed)

	secondResult := f.runUntilBlocked(func() error { return f.tryApplySite(f.db, changed) })
	require.NoError(t, firstWorker.Commit().Error)

	require.ErrorIs(t, <-secondResult, collector.ErrNotNewer)
	assert.Len(t, f.listPending(), 1)
}

func TestRolledBackSnapshotFiresNothing(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)

	require.NoError(t, f.applyUncommittedSite(site{AC: "1"}).Rollback().Error)

	assert.Empty(t, f.listPending())
	assert.Equal(t, []alert.State{alert.StateActive}, f.listStates())
}

func TestPutAfterTheEvaluationWaitsAndLearnsThatAStallIsFree(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	snapshot := f.applyUncommittedSite(site{AC: "1"})

	putResult := f.runUntilBlocked(func() error {
		_, err := f.tryPutSubscription(alert.KindNotifyFree, charger.CurrentAll)
		return err
	})
	require.NoError(t, snapshot.Commit().Error)

	require.ErrorIs(t, <-putResult, alert.ErrAlreadyFree)
	assert.Empty(t, f.listSubscriptions())
}

func TestEvaluationWaitsForARunningPutAndFiresIt(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	put := f.beginTransaction()
	_, err := alert.PutSubscription(t.Context(), put, alert.Request{InstallID: f.installID, ChargerID: chargerID, Kind: alert.KindNotifyFree}, startTime)
	require.NoError(t, err)
	f.clock.Advance(pollInterval)

	snapshotResult := f.runUntilBlocked(func() error { return f.tryApplySite(f.db, site{AC: "1"}) })
	require.NoError(t, put.Commit().Error)

	require.NoError(t, <-snapshotResult)
	assert.Len(t, f.listPending(), 1)
}

func TestEvaluationWaitsForARunningCancelAndDoesNotFire(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	subscription := f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)
	cancellation := f.beginTransaction()
	require.NoError(t, alert.CancelSubscription(t.Context(), cancellation, f.installID, subscription.ID, startTime))
	f.clock.Advance(pollInterval)

	snapshotResult := f.runUntilBlocked(func() error { return f.tryApplySite(f.db, site{AC: "1"}) })
	require.NoError(t, cancellation.Commit().Error)

	require.NoError(t, <-snapshotResult)
	assert.Empty(t, f.listPending())
}

func TestDeletingAnInstallDoesNotFailAConcurrentSnapshot(t *testing.T) {
	f := newFixture(t, site{AC: "1", ACPrice: "0.60"})
	f.putSubscription(alert.KindPrice, charger.CurrentAll)
	deletion := f.beginTransaction()
	require.NoError(t, device.Delete(t.Context(), deletion, f.installID))
	f.clock.Advance(pollInterval)

	snapshotResult := f.runUntilBlocked(func() error { return f.tryApplySite(f.db, site{AC: "1", ACPrice: "0.65"}) })
	require.NoError(t, deletion.Commit().Error)

	require.NoError(t, <-snapshotResult)
	assert.Zero(t, f.countRows("notifications"))
}
