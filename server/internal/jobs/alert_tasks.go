package jobs

import (
	"context"
	"errors"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kosong/internal/alert"
	"kosong/internal/device"
	"kosong/internal/digest"
	"kosong/internal/push"
)

// AlertTasks holds the tasks behind alerts and the digest. Each is idempotent and can run on several workers at once.
type AlertTasks struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Sender  push.Sender
	Digests *digest.Service
}

// DeliverNotifications sends what is due in the notification outbox.
func (t AlertTasks) DeliverNotifications(ctx context.Context) error {
	return alert.DeliverNotifications(ctx, t.DB, t.Sender, t.Clock)
}

// SendDigests sends the due digests. Their notifications are delivered even if mail fails.
func (t AlertTasks) SendDigests(ctx context.Context) error {
	return errors.Join(t.Digests.SendDue(ctx), t.DeliverNotifications(ctx))
}

// DeleteExpiredData applies every expiry and retention period of installs, alerts and email addresses.
func (t AlertTasks) DeleteExpiredData(ctx context.Context) error {
	now := t.Clock.Now()
	return errors.Join(alert.DeleteExpired(ctx, t.DB, now), device.DeleteInactive(ctx, t.DB, now), t.Digests.DeleteExpired(ctx))
}
