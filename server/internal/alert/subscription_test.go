package alert_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
)

func TestRepeatedPutKeepsTheSubscriptionAndItsExpiry(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	first := f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)
	f.clock.Advance(time.Hour)

	second := f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)

	assert.Equal(t, first.ID, second.ID)
	assert.WithinDuration(t, startTime.Add(12*time.Hour), *second.ExpiresAt, 0)
}

func TestConcurrentPutsCreateOneSubscription(t *testing.T) {
	f := newFixture(t, site{AC: "0"})

	var group errgroup.Group
	for range 5 {
		group.Go(func() error {
			_, err := f.tryPutSubscription(alert.KindNotifyFree, charger.CurrentAll)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Len(t, f.listSubscriptions(), 1)
}

func TestPutSetsTheCurrentOfTheActiveSubscription(t *testing.T) {
	f := newFixture(t, site{AC: "1", DC: "1"})
	f.putSubscription(alert.KindPrice, charger.CurrentDC)

	updated := f.putSubscription(alert.KindPrice, charger.CurrentAll)

	assert.Equal(t, charger.CurrentAll, updated.Current)
	assert.Equal(t, updated, f.listSubscriptions()[0])
}

// newFixtureAtLimit returns an install with the maximum of price subscriptions, one of them for the fixture's charger.
func newFixtureAtLimit(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t, site{AC: "0"})
	var sites []site
	for index := range alert.MaxSubscriptionCount {
		sites = append(sites, site{PostalCode: fmt.Sprint(100001 + index), AC: "0"})
	}
	for _, transition := range ltatest.ApplySites(t, f.db, startTime.Add(pollInterval), sites...).Chargers {
		if transition.Status.Total > 0 {
			_, err := alert.PutSubscription(t.Context(), f.db, alert.Request{InstallID: f.installID, ChargerID: transition.ID, Kind: alert.KindPrice}, startTime)
			require.NoError(t, err)
		}
	}
	return f
}

func TestSubscriptionOverTheLimitIsRefused(t *testing.T) {
	f := newFixtureAtLimit(t)

	_, err := f.tryPutSubscription(alert.KindLastFree, charger.CurrentAll)

	require.ErrorIs(t, err, alert.ErrSubscriptionLimit)
}

func TestSubscriptionCanBeUpdatedAtTheLimit(t *testing.T) {
	f := newFixtureAtLimit(t)

	_, err := f.tryPutSubscription(alert.KindPrice, charger.CurrentAC)

	require.NoError(t, err)
}

func TestCancelledSubscriptionDoesNotCountAgainstTheLimit(t *testing.T) {
	f := newFixtureAtLimit(t)
	f.cancelSubscription(f.putSubscription(alert.KindPrice, charger.CurrentAll).ID)

	_, err := f.tryPutSubscription(alert.KindLastFree, charger.CurrentAll)

	require.NoError(t, err)
}

func TestCancelledSubscriptionDoesNotFire(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	f.cancelSubscription(f.putSubscription(alert.KindNotifyFree, charger.CurrentAll).ID)

	f.applySites(site{AC: "1"})

	assert.Empty(t, f.listPending())
	assert.Equal(t, []alert.State{alert.StateCancelled}, f.listStates())
}

func TestCancelLeavesAFiredSubscriptionFired(t *testing.T) {
	f := newFiredFixture(t)

	f.cancelSubscription(f.listSubscriptions()[0].ID)

	assert.Equal(t, []alert.State{alert.StateFired}, f.listStates())
}

func TestNotifyFreeExpiresAfter12HoursWithoutWaitingForTheJob(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)

	f.clock.Advance(12*time.Hour - pollInterval)
	f.applySites(site{AC: "1"})

	assert.Empty(t, f.listPending())
	assert.Equal(t, []alert.State{alert.StateExpired}, f.listStates())
}

func TestPutAfterExpiryCreatesANewSubscription(t *testing.T) {
	f := newFixture(t, site{AC: "0"})
	f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)
	f.clock.Advance(12 * time.Hour)

	f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)

	assert.Equal(t, []alert.State{alert.StateActive, alert.StateExpired}, f.listStates())
}

func TestEndedSubscriptionIsListedFor24Hours(t *testing.T) {
	f := newFiredFixture(t)

	f.clock.Advance(24*time.Hour - time.Second)
	listedBefore := f.listSubscriptions()
	f.clock.Advance(time.Second)

	assert.Len(t, listedBefore, 1)
	assert.Empty(t, f.listSubscriptions())
}

func TestDeleteExpiredKeepsOnlyWhatIsStillUsed(t *testing.T) {
	f := newFiredFixture(t)
	f.putSubscription(alert.KindPrice, charger.CurrentAll)
	f.putSubscription(alert.KindNotifyFree, charger.CurrentDC)
	f.clock.Advance(36 * time.Hour)

	require.NoError(t, alert.DeleteExpired(t.Context(), f.db, f.clock.Now()))

	assert.Equal(t, 1, f.countRows("subscriptions"))
	assert.Equal(t, alert.KindPrice, f.listSubscriptions()[0].Kind)
	assert.Zero(t, f.countRows("notifications"))
}
