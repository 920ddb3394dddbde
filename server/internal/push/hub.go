package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
)

const (
	subscribeTimeout  = 2 * time.Second
	onSnapshotTimeout = 5 * time.Second
)

// HubDependencies holds what a Hub needs.
type HubDependencies struct {
	Redis          *redis.Client
	RedisNamespace string
	Clock          clockwork.Clock
	Logger         *slog.Logger
	MaxSocketCount int
	// OnSnapshot runs before each snapshot announcement reaches the sockets,
	// so that the replica can refresh the responses that its clients then request.
	OnSnapshot func(context.Context)
}

// Hub holds one replica's sockets and forwards to them what any replica publishes.
type Hub struct {
	HubDependencies
	subscription *redis.PubSub
	goroutines   sync.WaitGroup

	mutex              sync.Mutex
	isClosed           bool
	sockets            map[*socket]struct{}
	socketsByPushToken map[string][]*socket
}

// StartHub subscribes to the namespace's channel and forwards its messages until Close.
// If Redis is unreachable, the hub subscribes when it returns.
func StartHub(ctx context.Context, dependencies HubDependencies) *Hub {
	hub := &Hub{
		HubDependencies:    dependencies,
		subscription:       dependencies.Redis.Subscribe(ctx, getChannelName(dependencies.RedisNamespace)),
		sockets:            map[*socket]struct{}{},
		socketsByPushToken: map[string][]*socket{},
	}
	if _, err := hub.subscription.ReceiveTimeout(ctx, subscribeTimeout); err != nil {
		hub.Logger.Warn("push channel subscription failed", "error", err)
	}
	events := hub.subscription.ChannelWithSubscriptions()
	hub.goroutines.Go(func() { hub.dispatchEvents(ctx, events) })
	return hub
}

// Close closes every socket with code 1001 and waits for them. Fiber's shutdown leaves upgraded connections open.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.closeSockets(websocket.CloseGoingAway)
	// The only failure is a second Close.
	_ = h.subscription.Close()
	h.goroutines.Wait()
}

// GetSocketCount returns the number of open sockets.
func (h *Hub) GetSocketCount() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.sockets)
}

// CheckCapacity returns an error if the hub would not accept another socket.
func (h *Hub) CheckCapacity() error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.checkCapacityLocked()
}

func (h *Hub) checkCapacityLocked() error {
	if h.isClosed {
		return errors.New("the server is shutting down")
	}
	if len(h.sockets) >= h.MaxSocketCount {
		return fmt.Errorf("the limit of %d open sockets is reached", h.MaxSocketCount)
	}
	return nil
}

func (h *Hub) dispatchEvents(ctx context.Context, events <-chan any) {
	for event := range events {
		switch event := event.(type) {
		case *redis.Subscription:
			// Messages published while Redis was disconnected are gone. A client that reconnects
			// receives its pending notifications and refreshes its live status.
			h.closeSockets(websocket.CloseServiceRestart)
		case *redis.Message:
			h.dispatchPayload(ctx, event.Payload)
		}
	}
}

func (h *Hub) dispatchPayload(ctx context.Context, payload string) {
	var content envelope
	if err := json.Unmarshal([]byte(payload), &content); err != nil {
		h.Logger.Error("push channel message is invalid", "error", err)
		return
	}
	if content.Message.Type == typeSnapshot {
		// In its own goroutine, so that OnSnapshot does not delay notifications.
		h.goroutines.Go(func() { h.broadcastSnapshot(ctx, &content.Message) })
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, recipient := range h.socketsByPushToken[content.PushToken] {
		recipient.enqueueMessage(&content.Message)
	}
}

func (h *Hub) broadcastSnapshot(ctx context.Context, message *serverMessage) {
	ctx, cancel := context.WithTimeout(ctx, onSnapshotTimeout)
	defer cancel()
	h.OnSnapshot(ctx)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.sockets {
		recipient.enqueueMessage(message)
	}
}

func (h *Hub) closeSockets(closeCode int) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for openSocket := range h.sockets {
		openSocket.requestClose(closeCode)
	}
}

// addSocket returns false if the hub has no capacity. Otherwise the caller must call removeSocket.
func (h *Hub) addSocket(s *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.checkCapacityLocked() != nil {
		return false
	}
	h.sockets[s] = struct{}{}
	h.goroutines.Add(1)
	return true
}

func (h *Hub) bindPushToken(s *socket, pushToken string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	s.pushToken = pushToken
	h.socketsByPushToken[pushToken] = append(h.socketsByPushToken[pushToken], s)
}

func (h *Hub) removeSocket(s *socket) {
	defer h.goroutines.Done()
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.sockets, s)
	remaining := slices.DeleteFunc(h.socketsByPushToken[s.pushToken], func(other *socket) bool { return other == s })
	if len(remaining) == 0 {
		delete(h.socketsByPushToken, s.pushToken)
	} else {
		h.socketsByPushToken[s.pushToken] = remaining
	}
}
