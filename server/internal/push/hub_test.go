package push_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/push"
	"kosong/internal/testenv"
)

const (
	namespace      = "test"
	maxSocketCount = 3
	pingInterval   = 30 * time.Second
)

var takenAt = time.Date(2026, time.September, 14, 4, 0, 0, 0, time.UTC)

// replica is a hub behind an HTTP server. By default it accepts any access token as the push token.
type replica struct {
	t            *testing.T
	hub          *push.Hub
	redis        *testenv.Redis
	clock        *clockwork.FakeClock
	url          string
	listPending  func(context.Context) ([]push.Notification, error)
	refreshCount atomic.Int32
}

func startReplica(t *testing.T, redis *testenv.Redis) *replica {
	t.Helper()
	r := &replica{t: t, redis: redis, clock: clockwork.NewFakeClock()}
	r.listPending = func(context.Context) ([]push.Notification, error) { return nil, nil }
	r.hub = push.StartHub(t.Context(), push.HubDependencies{
		Redis:          redis.Client,
		RedisNamespace: namespace,
		Clock:          r.clock,
		Logger:         slog.New(slog.NewTextHandler(t.Output(), nil)),
		MaxSocketCount: maxSocketCount,
		OnSnapshot:     func(context.Context) { r.refreshCount.Add(1) },
	})
	server := httptest.NewServer(r)
	t.Cleanup(server.Close)
	t.Cleanup(r.hub.Close)
	r.url = server.URL
	return r
}

func (r *replica) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
	if !assert.NoError(r.t, err) {
		return
	}
	defer connection.Close()
	r.hub.ServeSocket(request.Context(), connection, func(_ context.Context, accessToken string) (push.Recipient, error) {
		if accessToken == "" {
			return push.Recipient{}, push.ErrUnauthorized
		}
		return push.Recipient{PushToken: accessToken, ListPending: r.listPending}, nil
	})
}

// openSocket returns once the hub holds the socket.
func (r *replica) openSocket() *testenv.Socket {
	r.t.Helper()
	expectedCount := r.hub.GetSocketCount() + 1
	socket := testenv.DialSocket(r.t, r.url)
	r.waitForSocketCount(expectedCount)
	return socket
}

func (r *replica) openAuthenticatedSocket(pushToken string) *testenv.Socket {
	r.t.Helper()
	socket := r.openSocket()
	socket.Authenticate(pushToken)
	return socket
}

func (r *replica) waitForSocketCount(expectedCount int) {
	r.t.Helper()
	testenv.WaitUntil(r.t, "the hub has the expected socket count", func() bool { return r.hub.GetSocketCount() == expectedCount })
}

func (r *replica) sendNotification(pushToken string) uuid.UUID {
	notification := buildNotification()
	assert.NoError(r.t, push.NewRedisSender(r.redis.Client, namespace).Send(r.t.Context(), pushToken, notification))
	return notification.ID
}

func (r *replica) announceSnapshot() {
	require.NoError(r.t, push.AnnounceSnapshot(r.t.Context(), r.redis.Client, namespace, takenAt))
}

func buildNotification() push.Notification {
	return push.Notification{ID: uuid.New(), Kind: "digest", Title: "Title", Body: "Body", CreatedAt: takenAt, ExpiresAt: takenAt}
}

func TestSnapshotReachesAnonymousSocketsOnEveryReplica(t *testing.T) {
	redis := testenv.StartRedis(t)
	first, second := startReplica(t, redis), startReplica(t, redis)
	sockets := []*testenv.Socket{first.openSocket(), second.openSocket()}

	first.announceSnapshot()

	for _, socket := range sockets {
		assert.Equal(t, &takenAt, socket.ReadMessage().TakenAt)
	}
}

func TestOnSnapshotRunsBeforeTheBroadcast(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	socket := r.openSocket()

	r.announceSnapshot()
	socket.ReadMessage()

	assert.EqualValues(t, 1, r.refreshCount.Load())
}

func TestNotificationReachesEverySocketOfItsPushToken(t *testing.T) {
	redis := testenv.StartRedis(t)
	first, second := startReplica(t, redis), startReplica(t, redis)
	sockets := []*testenv.Socket{first.openAuthenticatedSocket("a"), first.openAuthenticatedSocket("a"), second.openAuthenticatedSocket("a")}

	id := first.sendNotification("a")

	for _, socket := range sockets {
		assert.Equal(t, id, socket.ReadMessage().Notification.ID)
	}
}

func TestNotificationReachesNoOtherSocket(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	sockets := []*testenv.Socket{r.openSocket(), r.openAuthenticatedSocket("b")}

	r.sendNotification("a")
	r.announceSnapshot()

	for _, socket := range sockets {
		assert.EqualValues(t, "snapshot", socket.ReadMessage().Type)
	}
}

func TestNotificationSentDuringAuthenticationFollowsThePendingOnes(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	pending, concurrentID := buildNotification(), make(chan uuid.UUID, 1)
	r.listPending = func(context.Context) ([]push.Notification, error) {
		concurrentID <- r.sendNotification("a")
		return []push.Notification{pending}, nil
	}

	socket := r.openAuthenticatedSocket("a")

	assert.Equal(t, pending.ID, socket.ReadMessage().Notification.ID)
	assert.Equal(t, <-concurrentID, socket.ReadMessage().Notification.ID)
}

func TestOutboxFailureClosesWithARetryableCode(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	r.listPending = func(context.Context) ([]push.Notification, error) { return nil, errors.New("database is down") }
	socket := r.openSocket()

	socket.SendAccessToken("a")

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestInvalidMessagesCloseTheSocket(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	authenticate := `{"type":"authenticate","accessToken":"a"}`
	for name, testCase := range map[string]struct {
		messages     []string
		expectedCode int
	}{
		"refused token":  {[]string{`{"type":"authenticate","accessToken":""}`}, 4401},
		"invalid JSON":   {[]string{"{"}, websocket.ClosePolicyViolation},
		"unknown type":   {[]string{`{"type":"subscribe"}`}, websocket.ClosePolicyViolation},
		"second message": {[]string{authenticate, authenticate}, websocket.ClosePolicyViolation},
		"oversized":      {[]string{strings.Repeat(" ", 2049)}, websocket.CloseMessageTooBig},
	} {
		t.Run(name, func(t *testing.T) {
			socket := testenv.DialSocket(t, r.url)

			for _, message := range testCase.messages {
				require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))
			}

			assert.Equal(t, testCase.expectedCode, socket.WaitForClose())
			r.waitForSocketCount(0)
		})
	}
}

func TestClientThatAnswersPingsKeepsReceivingHeartbeats(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	socket := r.openSocket()
	require.NoError(t, r.clock.BlockUntilContext(t.Context(), 1))
	r.clock.Advance(pingInterval)
	require.EqualValues(t, "heartbeat", socket.ReadMessage().Type)
	// The reply proves that the server has read the pong that preceded the request.
	socket.Authenticate("a")

	r.clock.Advance(pingInterval)

	assert.EqualValues(t, "heartbeat", socket.ReadMessage().Type)
}

func TestClientThatMissesAPingIsDropped(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	socket := r.openAuthenticatedSocket("a")
	socket.SetPingHandler(func(string) error { return nil })
	r.clock.Advance(pingInterval)
	socket.ReadMessage()

	r.clock.Advance(pingInterval)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
	r.waitForSocketCount(0)
}

func TestSocketThatFallsBehindIsDroppedWithoutDelayingOthers(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	healthy := r.openAuthenticatedSocket("healthy")
	isBlocked, unblock := make(chan struct{}), make(chan struct{})
	r.listPending = func(context.Context) ([]push.Notification, error) {
		close(isBlocked)
		<-unblock
		return nil, nil
	}
	slow := r.openSocket()
	slow.SendAccessToken("slow")
	<-isBlocked

	for range 300 {
		r.sendNotification("slow")
	}
	id := r.sendNotification("healthy")

	assert.Equal(t, id, healthy.ReadMessage().Notification.ID)
	close(unblock)
	assert.Equal(t, websocket.CloseTryAgainLater, slow.WaitForClose())
}

func TestSocketOverTheLimitIsRefused(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	for range maxSocketCount {
		r.openSocket()
	}

	socket := testenv.DialSocket(t, r.url)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestDisconnectedClientFreesItsSlot(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	socket := r.openAuthenticatedSocket("a")

	require.NoError(t, socket.Close())

	r.waitForSocketCount(0)
}

func TestCloseDisconnectsEverySocket(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))
	socket := r.openSocket()

	r.hub.Close()

	assert.Zero(t, r.hub.GetSocketCount())
	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForClose())
}

func TestClosedHubRefusesNewSockets(t *testing.T) {
	r := startReplica(t, testenv.StartRedis(t))

	r.hub.Close()

	require.ErrorContains(t, r.hub.CheckCapacity(), "shutting down")
}

func TestClientsMustReconnectAfterRedisReturns(t *testing.T) {
	redis := testenv.StartRedis(t)
	r := startReplica(t, redis)
	socket := r.openSocket()

	redis.Stop()
	redis.Start()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}

func TestHubStartedWithoutRedisSubscribesWhenItReturns(t *testing.T) {
	redis := testenv.StartRedis(t)
	redis.Stop()
	r := startReplica(t, redis)
	earlySocket := r.openSocket()
	redis.Start()
	earlySocket.WaitForClose()
	r.waitForSocketCount(0)
	socket := r.openSocket()

	r.announceSnapshot()

	assert.EqualValues(t, "snapshot", socket.ReadMessage().Type)
}
