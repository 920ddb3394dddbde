package digest

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kosong/internal/device"
)

// Topic is a section of the digest.
type Topic string

// The values match DigestTopic in openapi.yaml.
const (
	TopicNewChargers  Topic = "newChargers"
	TopicPriceChanges Topic = "priceChanges"
)

// Preferences are an install's digest settings. Email is empty if it has no address.
type Preferences struct {
	IsEnabled        bool
	Topics           []Topic
	Email            string
	IsEmailConfirmed bool
}

// Request replaces an install's preferences.
type Request struct {
	IsEnabled bool
	Topics    []Topic
	// A nil Email keeps the stored address, and an empty one deletes it.
	Email *string
}

type preferencesRow struct {
	InstallID uuid.UUID `gorm:"primaryKey"`
	Topics    []Topic   `gorm:"serializer:json"`
	NextDueAt *time.Time
}

func (preferencesRow) TableName() string { return "digest_preferences" }

// GetPreferences returns the stored preferences, or a disabled digest with both topics if there are none.
func (s *Service) GetPreferences(ctx context.Context, installID uuid.UUID) (Preferences, error) {
	db := s.db.WithContext(ctx)
	var stored preferencesRow
	err := db.Take(&stored, "install_id = ?", installID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Preferences{Topics: []Topic{TopicNewChargers, TopicPriceChanges}}, nil
	}
	if err != nil {
		return Preferences{}, fmt.Errorf("read digest preferences: %w", err)
	}
	email, err := s.findEmail(db, "install_id = ?", installID)
	if err != nil {
		return Preferences{}, err
	}
	return Preferences{
		IsEnabled:        stored.NextDueAt != nil,
		Topics:           stored.Topics,
		Email:            email.Address,
		IsEmailConfirmed: email.IsConfirmed,
	}, nil
}

// PutPreferences stores request and mails a confirmation link to a new address. It can return ErrInvalidEmail,
// ErrConfirmationLimit, ErrMailUnavailable or device.ErrNotFound, and then stores nothing.
func (s *Service) PutPreferences(ctx context.Context, installID uuid.UUID, request Request) (Preferences, error) {
	// The mail is sent before the transaction, so that a slow SMTP server holds no lock or database connection.
	change, err := s.prepareEmailChange(ctx, installID, request.Email)
	if err != nil {
		return Preferences{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := device.Lock(ctx, tx, installID); err != nil {
			return err
		}
		if err := upsertPreferences(tx, installID, request, s.clock.Now()); err != nil {
			return err
		}
		return applyEmailChange(tx, change)
	})
	if err != nil {
		return Preferences{}, err
	}
	return s.GetPreferences(ctx, installID)
}

func upsertPreferences(tx *gorm.DB, installID uuid.UUID, request Request, now time.Time) error {
	row := preferencesRow{InstallID: installID, Topics: append([]Topic{}, request.Topics...)}
	slices.Sort(row.Topics)
	row.Topics = slices.Compact(row.Topics)
	updates := map[string]any{"topics": gorm.Expr("excluded.topics"), "next_due_at": nil}
	if request.IsEnabled {
		row.NextDueAt = new(getNextDueTime(now))
		// A digest that is due but not yet written stays due.
		updates["next_due_at"] = gorm.Expr("COALESCE(digest_preferences.next_due_at, excluded.next_due_at)")
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "install_id"}}, DoUpdates: clause.Assignments(updates)}
	if err := tx.Clauses(onConflict).Create(&row).Error; err != nil {
		return fmt.Errorf("store digest preferences: %w", err)
	}
	return nil
}
