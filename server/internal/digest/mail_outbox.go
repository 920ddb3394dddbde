package digest

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kosong/internal/mail"
)

// mailLease is how long a claim excludes other workers, and so also the delay before a failed mail is retried.
const mailLease = 5 * time.Minute

// pendingMail is a claimed row of the mail outbox.
type pendingMail struct {
	Address   string
	Token     uuid.UUID
	PeriodEnd time.Time
	Topics    []Topic `gorm:"serializer:json"`
	IsEnabled bool
}

// sendPendingMail sends until nothing is due. One failure does not stop it; the last failure is returned.
func (s *Service) sendPendingMail(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var allTopics content
	var sendErr error
	for {
		pending, isClaimed, err := claimMail(db, s.clock.Now())
		if err != nil || !isClaimed {
			return errors.Join(sendErr, err)
		}
		if !pending.PeriodEnd.Equal(allTopics.PeriodEnd) {
			if allTopics, err = loadContent(ctx, db, pending.PeriodEnd); err != nil {
				return err
			}
		}
		if err := s.sendMail(ctx, pending, allTopics.selectTopics(pending.Topics)); err != nil {
			sendErr = fmt.Errorf("send digest mail: %w", err)
		}
	}
}

func claimMail(db *gorm.DB, now time.Time) (pending pendingMail, isClaimed bool, err error) {
	result := db.Raw(`
		UPDATE digest_emails AS email SET next_attempt_at = ?
		FROM digest_preferences AS preferences
		WHERE preferences.install_id = email.install_id AND email.install_id = (
			SELECT install_id FROM digest_emails WHERE next_attempt_at <= ?
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		RETURNING address, token, period_end, topics, next_due_at IS NOT NULL AS is_enabled`,
		now.Add(mailLease), now).Scan(&pending)
	if result.Error != nil {
		return pendingMail{}, false, fmt.Errorf("claim digest mail: %w", result.Error)
	}
	return pending, result.RowsAffected == 1, nil
}

func (s *Service) sendMail(ctx context.Context, pending pendingMail, selected content) error {
	// The preferences can have changed since the mail was queued.
	if pending.IsEnabled && !selected.isEmpty() {
		message, err := s.renderDigestMail(pending.Address, pending.Token, selected)
		if err != nil {
			return err
		}
		if err := s.mailSender.Send(ctx, message); err != nil && !errors.Is(err, mail.ErrRejected) {
			return err
		}
	}
	// This outlives ctx, because a mail that is sent but not recorded would be sent again.
	db := s.db.WithContext(context.WithoutCancel(ctx))
	return db.Exec("UPDATE digest_emails SET next_attempt_at = NULL WHERE token = ?", pending.Token).Error
}
