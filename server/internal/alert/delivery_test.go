package alert_test

import (
	"context"
	"errors"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/push"
	"kosong/internal/push/pushfake"
)

// crashingSender stops its worker after the claim and before the send.
type crashingSender struct{}

func (crashingSender) Send(context.Context, string, push.Notification) error { panic("worker crashed") }

func (f *fixture) insertDigests(digestCount int) {
	f.t.Helper()
	entries := slices.Repeat([]alert.OutboxEntry{{InstallID: f.installID, Message: alert.Message{Kind: alert.KindDigest}}}, digestCount)
	require.NoError(f.t, alert.InsertNotifications(f.t.Context(), f.db, entries, startTime))
}

func TestNotificationIsSentOnceToTheInstallsPushToken(t *testing.T) {
	f := newFiredFixture(t)

	require.NoError(t, f.deliverNotifications())
	f.clock.Advance(10 * time.Minute)
	require.NoError(t, f.deliverNotifications())

	assert.Equal(t, []pushfake.Send{{PushToken: f.installID.String(), Notification: f.listPending()[0]}}, f.sender.GetSends())
}

func TestRacingWorkersSendEachNotificationOnce(t *testing.T) {
	f := newFixture(t, site{AC: "1"})
	const notificationCount = 1200
	f.insertDigests(notificationCount)

	var workers errgroup.Group
	workers.Go(f.deliverNotifications)
	workers.Go(f.deliverNotifications)
	require.NoError(t, workers.Wait())

	sentIDs := map[uuid.UUID]bool{}
	for _, send := range f.sender.GetSends() {
		sentIDs[send.Notification.ID] = true
	}
	assert.Len(t, f.sender.GetSends(), notificationCount)
	assert.Len(t, sentIDs, notificationCount)
}

func TestStallAlertIsInTheFirstBatchDespiteOlderDigests(t *testing.T) {
	const batchSize = 250
	f := newFiredFixture(t)
	f.insertDigests(2 * batchSize)

	require.NoError(t, f.deliverNotifications())

	index := slices.IndexFunc(f.sender.GetSends(), func(send pushfake.Send) bool { return send.Notification.Kind == "notifyFree" })
	assert.True(t, index >= 0 && index < batchSize, "sent at index %d", index)
}

func TestAnotherWorkerSendsWhatACrashedWorkerClaimed(t *testing.T) {
	f := newFiredFixture(t)
	require.Panics(t, func() { _ = alert.DeliverNotifications(t.Context(), f.db, crashingSender{}, f.clock) })

	require.NoError(t, f.deliverNotifications())
	sendsDuringLease := f.sender.GetSends()
	f.clock.Advance(30 * time.Second)
	require.NoError(t, f.deliverNotifications())

	assert.Empty(t, sendsDuringLease)
	assert.Len(t, f.sender.GetSends(), 1)
}

func TestFailedSendIsRetried(t *testing.T) {
	f := newFiredFixture(t)
	errTimeout := errors.New("timeout")
	f.sender.SetError(errTimeout)
	require.ErrorIs(t, f.deliverNotifications(), errTimeout)
	f.sender.SetError(nil)
	f.clock.Advance(time.Second)

	require.NoError(t, f.deliverNotifications())

	assert.Len(t, f.sender.GetSends(), 1)
	assert.Equal(t, []alert.State{alert.StateFired}, f.listStates())
}

func TestRefusalCancelsTheSubscriptionAndDropsTheNotification(t *testing.T) {
	f := newFiredFixture(t)
	f.sender.SetError(push.ErrRefused)

	require.NoError(t, f.deliverNotifications())

	assert.Equal(t, []alert.State{alert.StateCancelled}, f.listStates())
	assert.Empty(t, f.listPending())
}

func TestStallNotificationExpiresUndeliveredAfterAnHour(t *testing.T) {
	f := newFiredFixture(t)
	f.clock.Advance(time.Hour)

	require.NoError(t, f.deliverNotifications())

	assert.Empty(t, f.sender.GetSends())
	assert.Empty(t, f.listPending())
}

func TestPriceNotificationIsKeptForSevenDays(t *testing.T) {
	f := newFixture(t, site{AC: "1", ACPrice: "0.60"})
	f.putSubscription(alert.KindPrice, charger.CurrentAll)

	f.applySites(site{AC: "1", ACPrice: "0.65"})

	assert.WithinDuration(t, f.clock.Now().AddDate(0, 0, 7), f.listPending()[0].ExpiresAt, 0)
}

func TestOutboxDepthCountsOnlyUnsentNotifications(t *testing.T) {
	f := newFiredFixture(t)
	depthBefore, err := alert.CountUnsentNotifications(t.Context(), f.db, f.clock.Now())
	require.NoError(t, err)

	require.NoError(t, f.deliverNotifications())

	depthAfter, err := alert.CountUnsentNotifications(t.Context(), f.db, f.clock.Now())
	require.NoError(t, err)
	assert.Equal(t, []int64{1, 0}, []int64{depthBefore, depthAfter})
}
