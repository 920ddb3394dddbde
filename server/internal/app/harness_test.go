package app

import (
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/push"
	"kosong/internal/push/pushfake"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
	"kosong/internal/testenv/feedtest"
)

const chargerID = "100001-sp-mobility"

var (
	firstSlot = time.Date(2026, time.September, 15, 12, 0, 0, 0, sgtime.Location)
	fullSite  = ltatest.Site{PostalCode: "100001", AC: "00"}
	freeSite  = ltatest.Site{PostalCode: "100001", AC: "01"}
)

// deployment holds what replicas share. Its feed starts with fullSite at firstSlot.
type deployment struct {
	t testing.TB
	// db bypasses databaseProxy, through which the replicas connect.
	db            *gorm.DB
	databaseProxy *testenv.Proxy
	redis         *testenv.Redis
	feed          *feedtest.Feed
	clock         *clockwork.FakeClock
	logs          *testenv.LogRecorder
	environment   map[string]string
}

type replica struct {
	*App
	client *testenv.APIClient
	sender *pushfake.Sender
}

func newDeployment(t testing.TB, extraEnvironment map[string]string) *deployment {
	t.Helper()
	databaseURL := testenv.CreateDatabase(t)
	d := &deployment{
		t:             t,
		db:            testenv.MigrateDatabase(t, databaseURL),
		databaseProxy: testenv.StartProxy(t, databaseURL),
		redis:         testenv.StartRedis(t),
		feed:          feedtest.Start(t),
		clock:         clockwork.NewFakeClockAt(firstSlot),
		logs:          testenv.NewLogRecorder(t),
	}
	d.environment = map[string]string{
		"DATABASE_URL":    d.databaseProxy.URL,
		"REDIS_URL":       d.redis.URL,
		"HTTP_ADDR":       "127.0.0.1:0",
		"JWT_SECRET":      rand.Text() + rand.Text(),
		"LTA_ACCOUNT_KEY": ltatest.AccountKey,
		"LTA_BATCH_URL":   d.feed.BatchURL,
	}
	maps.Copy(d.environment, extraEnvironment)
	d.feed.PublishSites(firstSlot, fullSite)
	return d
}

func (d *deployment) buildReplica(role config.Role) (*replica, error) {
	d.t.Helper()
	settings, err := config.Load(d.environment, role)
	require.NoError(d.t, err)
	r := &replica{sender: &pushfake.Sender{}}
	r.App, err = New(d.t.Context(), settings, Options{
		Logger: slog.New(slog.NewJSONHandler(d.logs, nil)),
		Clock:  d.clock,
		WrapPushSender: func(sender push.Sender) push.Sender {
			r.sender.Next = sender
			return r.sender
		},
	})
	return r, err
}

// startReplica runs a replica until the test ends. One with the worker role returns after its start-up poll.
func (d *deployment) startReplica(role config.Role) *replica {
	d.t.Helper()
	r, err := d.buildReplica(role)
	require.NoError(d.t, err)
	result := make(chan error, 1)
	go func() { result <- r.Run(d.t.Context()) }()
	d.t.Cleanup(func() {
		assert.NoError(d.t, <-result)
		assert.NoError(d.t, r.Close())
	})
	if role.HasAPI() {
		r.client = testenv.NewAPIClient(d.t, "http://"+r.GetHTTPAddress())
	}
	if role.HasWorker() {
		d.waitForSnapshot()
	}
	return r
}

// publishNextSlot moves the feed and the clock to the next slot.
func (d *deployment) publishNextSlot(site ltatest.Site) {
	d.feed.PublishSites(d.clock.Now().Add(config.SlotDuration), site)
	d.clock.Advance(config.SlotDuration)
}

// publishNextSecond publishes a newer file within the current slot, so that only an explicit Poll collects it.
func (d *deployment) publishNextSecond(site ltatest.Site) {
	d.clock.Advance(time.Second)
	d.feed.PublishSites(d.clock.Now(), site)
}

func (d *deployment) waitForSnapshot() {
	d.t.Helper()
	testenv.WaitUntil(d.t, "the current snapshot is stored", func() bool {
		takenAt, err := charger.GetLatestSnapshotTime(d.t.Context(), d.db)
		return err == nil && takenAt.Equal(d.clock.Now())
	})
}

func (r *replica) getLiveStatus(t *testing.T) oapi.LiveStatusList {
	t.Helper()
	return testenv.DecodeJSON[oapi.LiveStatusList](t, r.client.Get("/live-status"), http.StatusOK)
}

func (r *replica) requestNotifyFree(accessToken string) testenv.Response {
	body := oapi.SubscriptionRequest{ChargerID: chargerID, Kind: oapi.SubscriptionKindNotifyFree}
	return r.client.Send(testenv.Request{Method: http.MethodPut, Path: "/subscriptions", Body: body, AccessToken: accessToken})
}
