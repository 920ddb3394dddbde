package alert_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/collector"
	"kosong/internal/lta/ltatest"
	"kosong/internal/push"
	"kosong/internal/push/pushfake"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

const (
	chargerID    = "100001-sp-mobility"
	pollInterval = 5 * time.Minute
)

var (
	startTime = time.Date(2026, time.September, 14, 14, 30, 0, 0, sgtime.Location)
	// otherSite is in every snapshot, so that one without the subscribed charger is not empty.
	otherSite = ltatest.Site{PostalCode: "200002", Operator: "VOLT PTE. LTD.", AC: "1"}
)

// fixture is one install and one charger, driven through the real collector.
type fixture struct {
	t         *testing.T
	db        *gorm.DB
	clock     *clockwork.FakeClock
	sender    *pushfake.Sender
	installID uuid.UUID
}

// newFixture applies site at 14:30, so the first applySites is at 14:35.
func newFixture(t *testing.T, site ltatest.Site) *fixture {
	t.Helper()
	t.Parallel()
	db := testenv.OpenDatabase(t)
	f := &fixture{t: t, db: db, clock: clockwork.NewFakeClockAt(startTime), sender: &pushfake.Sender{}, installID: testenv.InsertDevice(t, db)}
	require.NoError(t, f.tryApplySite(db, site))
	return f
}

// newFiredFixture has one unsent "Notify me" notification in the outbox.
func newFiredFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t, ltatest.Site{AC: "0"})
	f.putSubscription(alert.KindNotifyFree, charger.CurrentAll)
	f.applySites(ltatest.Site{AC: "1"})
	return f
}

// tryApplySite applies a snapshot taken now. The zero Site leaves the charger out of it.
func (f *fixture) tryApplySite(db *gorm.DB, site ltatest.Site) error {
	sites := []ltatest.Site{otherSite}
	if site != (ltatest.Site{}) {
		site.PostalCode, site.Name = "100001", "BISHAN PARK"
		sites = append(sites, site)
	}
	return collector.ApplySnapshot(f.t.Context(), db, ltatest.BuildSnapshot(f.t, f.clock.Now(), sites...), f.clock.Now())
}

// applySites applies each site as the snapshot of the next poll.
func (f *fixture) applySites(sites ...ltatest.Site) {
	f.t.Helper()
	for _, site := range sites {
		f.clock.Advance(pollInterval)
		require.NoError(f.t, f.tryApplySite(f.db, site))
	}
}

func (f *fixture) tryPutSubscription(kind alert.Kind, current charger.Current) (alert.Subscription, error) {
	request := alert.Request{InstallID: f.installID, ChargerID: chargerID, Kind: kind, Current: current}
	return alert.PutSubscription(f.t.Context(), f.db, request, f.clock.Now())
}

func (f *fixture) putSubscription(kind alert.Kind, current charger.Current) alert.Subscription {
	f.t.Helper()
	subscription, err := f.tryPutSubscription(kind, current)
	require.NoError(f.t, err)
	return subscription
}

func (f *fixture) cancelSubscription(id uuid.UUID) {
	f.t.Helper()
	require.NoError(f.t, alert.CancelSubscription(f.t.Context(), f.db, f.installID, id, f.clock.Now()))
}

func (f *fixture) listSubscriptions() []alert.Subscription {
	f.t.Helper()
	subscriptions, err := alert.ListSubscriptions(f.t.Context(), f.db, f.installID, f.clock.Now())
	require.NoError(f.t, err)
	return subscriptions
}

func (f *fixture) listStates() []alert.State {
	f.t.Helper()
	var states []alert.State
	for _, subscription := range f.listSubscriptions() {
		states = append(states, subscription.State)
	}
	return states
}

func (f *fixture) listPending() []push.Notification {
	f.t.Helper()
	notifications, err := alert.ListPendingNotifications(f.t.Context(), f.db, f.installID, f.clock.Now())
	require.NoError(f.t, err)
	return notifications
}

func (f *fixture) listPendingBodies() []string {
	f.t.Helper()
	var bodies []string
	for _, notification := range f.listPending() {
		bodies = append(bodies, notification.Body)
	}
	return bodies
}

func (f *fixture) deliverNotifications() error {
	return alert.DeliverNotifications(f.t.Context(), f.db, f.sender, f.clock)
}

func (f *fixture) countRows(table string) int {
	f.t.Helper()
	return testenv.CountRows(f.t, f.db, table)
}

// beginTransaction returns a transaction that is rolled back unless the test commits it.
func (f *fixture) beginTransaction() *gorm.DB {
	tx := f.db.Begin()
	f.t.Cleanup(func() { tx.Rollback() })
	return tx
}

// runUntilBlocked starts operation and returns once it waits for a database lock. The channel yields its result.
func (f *fixture) runUntilBlocked(operation func() error) <-chan error {
	f.t.Helper()
	result := make(chan error, 1)
	go func() { result <- operation() }()
	testenv.WaitUntil(f.t, "the operation waits for a lock", func() bool {
		require.Empty(f.t, result, "the operation finished without waiting")
		return f.countRows("(SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock') AS waiting") == 1
	})
	return result
}

func (f *fixture) switchToNewInstall() {
	f.installID = testenv.InsertDevice(f.t, f.db)
}
