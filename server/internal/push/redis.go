package push

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

// envelope is what replicas exchange through Redis. PushToken is empty for a message to every socket.
type envelope struct {
	PushToken string        `json:"pushToken,omitempty"`
	Message   serverMessage `json:"message"`
}

// RedisSender is the production Sender. It publishes to every replica's Hub.
// It never refuses: an install without an open socket collects its notifications from the outbox later.
type RedisSender struct {
	client    *redis.Client
	namespace string
}

// NewRedisSender returns a sender that reaches the hubs started with the same namespace.
func NewRedisSender(client *redis.Client, namespace string) *RedisSender {
	return &RedisSender{client: client, namespace: namespace}
}

// Send publishes notification for the sockets that authenticated as the owner of pushToken.
func (s *RedisSender) Send(ctx context.Context, pushToken string, notification Notification) error {
	message := serverMessage{Type: typeNotification, Notification: &notification}
	return publishEnvelope(ctx, s.client, s.namespace, envelope{PushToken: pushToken, Message: message})
}

// AnnounceSnapshot tells every socket of every replica that the snapshot of takenAt is committed.
func AnnounceSnapshot(ctx context.Context, client *redis.Client, namespace string, takenAt time.Time) error {
	return publishEnvelope(ctx, client, namespace, envelope{Message: serverMessage{Type: typeSnapshot, TakenAt: takenAt}})
}

func publishEnvelope(ctx context.Context, client *redis.Client, namespace string, content envelope) error {
	payload, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("encode %s message: %w", content.Message.Type, err)
	}
	if err := client.Publish(ctx, getChannelName(namespace), payload).Err(); err != nil {
		return fmt.Errorf("publish %s message: %w", content.Message.Type, err)
	}
	return nil
}

func getChannelName(namespace string) string {
	return namespace + ":push"
}
