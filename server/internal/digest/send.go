package digest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kosong/internal/alert"
)

// SendDue writes this week's digest to the notification outbox of each install for which it is due, then sends the
// pending mail. An install gets one digest a week, however many workers call it and however late.
func (s *Service) SendDue(ctx context.Context) error {
	now := s.clock.Now()
	return s.sendDigests(ctx, now, getLatestPeriodEnd(now))
}

// SendNow sends a digest of the last seven days to every install that has it on, in addition to next Monday's.
func (s *Service) SendNow(ctx context.Context) error {
	now := s.clock.Now()
	return s.sendDigests(ctx, getNextDueTime(now), now)
}

func (s *Service) sendDigests(ctx context.Context, dueBy, periodEnd time.Time) error {
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		recipients, err := claimRecipients(tx, dueBy, getNextDueTime(now))
		if err != nil || len(recipients) == 0 {
			return err
		}
		allTopics, err := loadContent(ctx, tx, periodEnd)
		if err != nil {
			return err
		}
		return writeDigests(ctx, tx, recipients, allTopics, now)
	})
	if err != nil || !s.HasMail() {
		return err
	}
	return s.sendPendingMail(ctx)
}

// claimRecipients moves each digest that is due by dueBy to nextDueAt, and locks its install against deletion.
// It skips the rows of a concurrent transaction; those that stay due are claimed by the next call.
func claimRecipients(tx *gorm.DB, dueBy, nextDueAt time.Time) ([]preferencesRow, error) {
	var recipients []preferencesRow
	err := tx.Raw(`
		UPDATE digest_preferences SET next_due_at = ?
		WHERE install_id IN (
			SELECT install_id FROM digest_preferences JOIN devices USING (install_id)
			WHERE next_due_at <= ?
			FOR NO KEY UPDATE OF digest_preferences SKIP LOCKED
			FOR KEY SHARE OF devices SKIP LOCKED
		)
		RETURNING *`,
		nextDueAt, dueBy).Scan(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("claim due digests: %w", err)
	}
	return recipients, nil
}

func writeDigests(ctx context.Context, tx *gorm.DB, recipients []preferencesRow, allTopics content, now time.Time) error {
	var entries []alert.OutboxEntry
	var installIDs []uuid.UUID
	for _, recipient := range recipients {
		selected := allTopics.selectTopics(recipient.Topics)
		if selected.isEmpty() {
			continue
		}
		message := alert.Message{Kind: alert.KindDigest, Title: "Your weekly digest", Body: selected.formatSummary() + " in the past week."}
		entries = append(entries, alert.OutboxEntry{InstallID: recipient.InstallID, Message: message})
		installIDs = append(installIDs, recipient.InstallID)
	}
	err := tx.Exec(
		"UPDATE digest_emails SET period_end = $1, next_attempt_at = $2 WHERE is_confirmed AND install_id = ANY($3)",
		allTopics.PeriodEnd, now, installIDs).Error
	if err != nil {
		return fmt.Errorf("queue digest mail: %w", err)
	}
	return alert.InsertNotifications(ctx, tx, entries, now)
}
