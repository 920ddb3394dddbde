// Package device registers app installs and authenticates their requests. There are no user accounts.
package device

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	retentionPeriod     = 365 * 24 * time.Hour
	pushTokenConstraint = "devices_push_token_key"
)

// Errors that callers distinguish.
var (
	ErrNotFound       = errors.New("install is not registered")
	ErrInvalidSecret  = errors.New("installId is registered with a different secret")
	ErrPushTokenInUse = errors.New("pushToken belongs to another install")
)

// Device is a registered install.
type Device struct {
	InstallID  uuid.UUID `gorm:"primaryKey"`
	SecretHash string
	PushToken  string
	Platform   string
	Version    string
	LastSeenAt time.Time
}

// Register stores a new install, or updates a known one whose secret matches. registration must be valid.
// It returns ErrInvalidSecret or ErrPushTokenInUse, and changes nothing, when the registration is refused.
func Register(ctx context.Context, db *gorm.DB, registration Registration, now time.Time) (isNewInstall bool, err error) {
	stored, err := Get(ctx, db, registration.InstallID)
	if errors.Is(err, ErrNotFound) {
		isNewInstall, err = insertDevice(ctx, db, registration, now)
		if err != nil || isNewInstall {
			return isNewInstall, err
		}
		// A concurrent request inserted this installId first.
		stored, err = Get(ctx, db, registration.InstallID)
	}
	if err != nil {
		return false, err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.SecretHash), []byte(registration.Secret)) != nil {
		return false, ErrInvalidSecret
	}
	err = db.WithContext(ctx).Model(&stored).Updates(Device{
		PushToken:  registration.PushToken,
		Platform:   registration.Platform,
		Version:    registration.Version,
		LastSeenAt: now,
	}).Error
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.ConstraintName == pushTokenConstraint {
		return false, ErrPushTokenInUse
	}
	if err != nil {
		return false, fmt.Errorf("update device: %w", err)
	}
	return false, nil
}

// insertDevice returns false without an error if the installId exists already.
func insertDevice(ctx context.Context, db *gorm.DB, registration Registration, now time.Time) (isInserted bool, err error) {
	secretHash, err := bcrypt.GenerateFromPassword([]byte(registration.Secret), bcrypt.DefaultCost)
	if err != nil {
		return false, fmt.Errorf("hash secret: %w", err)
	}
	result := db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&Device{
		InstallID:  registration.InstallID,
		SecretHash: string(secretHash),
		PushToken:  registration.PushToken,
		Platform:   registration.Platform,
		Version:    registration.Version,
		LastSeenAt: now,
	})
	if result.Error != nil {
		return false, fmt.Errorf("insert device: %w", result.Error)
	}
	if result.RowsAffected == 1 {
		return true, nil
	}
	// The conflict was on the push token unless the installId exists.
	_, err = Get(ctx, db, registration.InstallID)
	if errors.Is(err, ErrNotFound) {
		return false, ErrPushTokenInUse
	}
	return false, err
}

// Get returns the install, or ErrNotFound.
func Get(ctx context.Context, db *gorm.DB, installID uuid.UUID) (Device, error) {
	var stored Device
	err := db.WithContext(ctx).Take(&stored, "install_id = ?", installID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Device{}, ErrNotFound
	}
	if err != nil {
		return Device{}, fmt.Errorf("read device: %w", err)
	}
	return stored, nil
}

// Lock serialises the install's writes, and blocks its deletion, until tx ends. It returns ErrNotFound for an unknown install.
func Lock(ctx context.Context, tx *gorm.DB, installID uuid.UUID) error {
	_, err := Get(ctx, tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), installID)
	return err
}

// Delete erases the install and, by cascade, its subscriptions, notifications and digest preferences.
func Delete(ctx context.Context, db *gorm.DB, installID uuid.UUID) error {
	if err := db.WithContext(ctx).Delete(&Device{}, "install_id = ?", installID).Error; err != nil {
		return fmt.Errorf("delete device: %w", err)
	}
	return nil
}

// DeleteInactive erases the installs that have not renewed their access token for a year.
func DeleteInactive(ctx context.Context, db *gorm.DB, now time.Time) error {
	// SKIP LOCKED prevents a deadlock with a snapshot's transaction, which locks many installs in another order.
	err := db.WithContext(ctx).Exec(`
		DELETE FROM devices
		WHERE install_id IN (SELECT install_id FROM devices WHERE last_seen_at <= ? FOR UPDATE SKIP LOCKED)`,
		now.Add(-retentionPeriod)).Error
	if err != nil {
		return fmt.Errorf("delete inactive devices: %w", err)
	}
	return nil
}
