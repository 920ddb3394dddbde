// Package push delivers notifications and snapshot announcements to the WebSockets of every API replica.
package push

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

// ErrRefused reports that a push token permanently rejects notifications. Any other send error is retryable.
var ErrRefused = errors.New("push token refused the notification")

// Sender sends a notification to the install that owns pushToken.
type Sender interface {
	Send(ctx context.Context, pushToken string, notification Notification) error
}

// Notification is the payload that an install receives: the Notification schema of openapi.yaml.
type Notification struct {
	ID        uuid.UUID `json:"id"`
	Kind      string    `json:"kind"`
	Title     string    `json:"title"`
	Body      string    `json:"body"`
	ChargerID string    `json:"chargerId,omitempty"`
	CreatedAt time.Time `json:"createdAt"`
	ExpiresAt time.Time `json:"expiresAt"`
}

// serverMessage is the ServerMessage schema of openapi.yaml.
type serverMessage struct {
	Type         string        `json:"type"`
	TakenAt      time.Time     `json:"takenAt,omitzero"`
	Notification *Notification `json:"notification,omitempty"`
}

// clientMessage is the ClientMessage schema of openapi.yaml.
type clientMessage struct {
	Type        string `json:"type"`
	AccessToken string `json:"accessToken"`
}

const (
	typeAuthenticate  = "authenticate"
	typeAuthenticated = "authenticated"
	typeHeartbeat     = "heartbeat"
	typeNotification  = "notification"
	typeSnapshot      = "snapshot"
)
