package digest

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kosong/internal/mail"
)

const confirmationLifetime = week

// Errors that callers distinguish.
var (
	ErrInvalidEmail    = errors.New("email is not accepted")
	ErrMailUnavailable = errors.New("the confirmation mail was not sent")
	ErrUnknownToken    = errors.New("email token is unknown or expired")
)

type emailRow struct {
	InstallID   uuid.UUID `gorm:"primaryKey"`
	Address     string
	Token       uuid.UUID
	CreatedAt   time.Time
	IsConfirmed bool
}

func (emailRow) TableName() string { return "digest_emails" }

// CheckEmailToken returns ErrUnknownToken unless token belongs to a stored address.
func (s *Service) CheckEmailToken(ctx context.Context, token uuid.UUID) error {
	email, err := s.findEmail(s.db.WithContext(ctx), "token = ?", token)
	if err == nil && email.Address == "" {
		return ErrUnknownToken
	}
	return err
}

// ConfirmEmail marks the address of token confirmed, or returns ErrUnknownToken.
func (s *Service) ConfirmEmail(ctx context.Context, token uuid.UUID) error {
	if err := s.CheckEmailToken(ctx, token); err != nil {
		return err
	}
	if err := s.db.WithContext(ctx).Model(&emailRow{}).Where("token = ?", token).Update("is_confirmed", true).Error; err != nil {
		return fmt.Errorf("confirm email: %w", err)
	}
	return nil
}

// UnsubscribeEmail deletes the address of token and ignores an unknown token. The notification stays on.
func (s *Service) UnsubscribeEmail(ctx context.Context, token uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&emailRow{}, "token = ?", token).Error; err != nil {
		return fmt.Errorf("delete email: %w", err)
	}
	return nil
}

// DeleteExpired deletes the addresses that stayed unconfirmed for a week, and the expired confirmation quotas.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := db.Delete(&emailRow{}, "NOT is_confirmed AND created_at <= ?", now.Add(-confirmationLifetime)).Error; err != nil {
		return fmt.Errorf("delete unconfirmed emails: %w", err)
	}
	if err := db.Exec("DELETE FROM confirmation_quotas WHERE expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete confirmation quotas: %w", err)
	}
	return nil
}

// findEmail returns a zero row if no address matches or its confirmation link has expired.
func (s *Service) findEmail(db *gorm.DB, condition string, value uuid.UUID) (emailRow, error) {
	var email emailRow
	err := db.Where("is_confirmed OR created_at > ?", s.clock.Now().Add(-confirmationLifetime)).Find(&email, condition, value).Error
	if err != nil {
		return emailRow{}, fmt.Errorf("read email: %w", err)
	}
	return email, nil
}

// prepareEmailChange sends the confirmation mail if requestedAddress is new, and returns the row to store.
// The row is nil if nothing changes, and has an empty Address if the stored one is to be deleted.
func (s *Service) prepareEmailChange(ctx context.Context, installID uuid.UUID, requestedAddress *string) (*emailRow, error) {
	if requestedAddress == nil {
		return nil, nil
	}
	address := strings.ToLower(strings.TrimSpace(*requestedAddress))
	if address == "" {
		return &emailRow{InstallID: installID}, nil
	}
	stored, err := s.findEmail(s.db.WithContext(ctx), "install_id = ?", installID)
	if err != nil || stored.Address == address {
		return nil, err
	}
	if !s.HasMail() {
		return nil, fmt.Errorf("%w: this server has no mail settings", ErrInvalidEmail)
	}
	if !isPlainAddress(address) {
		return nil, fmt.Errorf("%w: expected one ASCII address of the form name@example.com", ErrInvalidEmail)
	}
	email := emailRow{InstallID: installID, Address: address, Token: uuid.New(), CreatedAt: s.clock.Now()}
	return &email, s.sendConfirmation(ctx, email)
}

// isPlainAddress rejects display names, comments and lists, which ParseAddress alone would accept or rewrite.
func isPlainAddress(address string) bool {
	parsed, err := netmail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	isASCII := !strings.ContainsFunc(address, func(character rune) bool { return character > unicode.MaxASCII })
	return err == nil && parsed.Address == address && isASCII && strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

func (s *Service) sendConfirmation(ctx context.Context, email emailRow) error {
	message, err := s.renderConfirmationMail(email)
	if err != nil {
		return err
	}
	if err := consumeQuota(s.db.WithContext(ctx), email.Address, email.CreatedAt); err != nil {
		return err
	}
	err = s.mailSender.Send(ctx, message)
	if errors.Is(err, mail.ErrRejected) {
		return fmt.Errorf("%w: %w", ErrInvalidEmail, err)
	}
	if err != nil {
		// The refund outlives ctx, because the failure may be its deadline.
		refundErr := refundQuota(s.db.WithContext(context.WithoutCancel(ctx)), email.Address)
		return errors.Join(ErrMailUnavailable, err, refundErr)
	}
	return nil
}

func applyEmailChange(tx *gorm.DB, change *emailRow) error {
	if change == nil {
		return nil
	}
	if err := tx.Delete(&emailRow{}, "install_id = ?", change.InstallID).Error; err != nil {
		return fmt.Errorf("delete email: %w", err)
	}
	if change.Address == "" {
		return nil
	}
	if err := tx.Create(change).Error; err != nil {
		return fmt.Errorf("insert email: %w", err)
	}
	return nil
}
