// Package pushfake provides a push.Sender for tests and the dev server. The production binary does not import it.
package pushfake

import (
	"context"
	"slices"
	"sync"

	"kosong/internal/push"
)

// Send is one accepted notification.
type Send struct {
	PushToken    string
	Notification push.Notification
}

// Sender records the notifications that it accepts. The zero value is ready to use.
type Sender struct {
	// Next, if set, also receives each accepted notification.
	Next push.Sender

	mutex sync.Mutex
	err   error
	sends []Send
}

// Send returns the error given to SetError, or records the notification.
func (s *Sender) Send(ctx context.Context, pushToken string, notification push.Notification) error {
	if err := s.GetError(); err != nil {
		return err
	}
	s.mutex.Lock()
	s.sends = append(s.sends, Send{PushToken: pushToken, Notification: notification})
	s.mutex.Unlock()
	if s.Next == nil {
		return nil
	}
	return s.Next.Send(ctx, pushToken, notification)
}

// SetError makes later sends fail with err: push.ErrRefused simulates a refusal, and nil accepts again.
func (s *Sender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// GetError returns the error given to SetError.
func (s *Sender) GetError() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.err
}

// GetSends returns the accepted notifications in order.
func (s *Sender) GetSends() []Send {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.sends)
}
