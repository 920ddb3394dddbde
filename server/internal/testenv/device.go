package testenv

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// InsertDevice stores an install without the cost of bcrypt, and returns its id, which is also its push token.
func InsertDevice(t testing.TB, db *gorm.DB) uuid.UUID {
	t.Helper()
	installID := uuid.New()
	require.NoError(t, db.Exec(`
		INSERT INTO devices (install_id, secret_hash, push_token, platform, version, last_seen_at)
		VALUES (?, '', ?, 'ios', '1.0.0', '9999-01-01')`,
		installID, installID.String()).Error)
	return installID
}
