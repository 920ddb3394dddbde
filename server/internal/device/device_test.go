package device_test

import (
	"crypto/rand"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kosong/internal/device"
	"kosong/internal/testenv"
)

var startTime = time.Date(2026, time.September, 14, 4, 0, 0, 0, time.UTC)

func buildRegistration() device.Registration {
	return device.Registration{InstallID: uuid.New(), Secret: rand.Text() + rand.Text(), PushToken: rand.Text(), Platform: "ios", Version: "1.0.0"}
}

func registerDevice(t *testing.T, db *gorm.DB) device.Registration {
	t.Helper()
	registration := buildRegistration()
	isNewInstall, err := device.Register(t.Context(), db, registration, startTime)
	require.NoError(t, err)
	require.True(t, isNewInstall)
	return registration
}

func getDevice(t *testing.T, db *gorm.DB, installID uuid.UUID) device.Device {
	t.Helper()
	stored, err := device.Get(t.Context(), db, installID)
	require.NoError(t, err)
	return stored
}

func TestRegisterStoresOnlyAHashOfTheSecret(t *testing.T) {
	db := testenv.OpenDatabase(t)

	registration := registerDevice(t, db)

	assert.Regexp(t, `^\$2a\$10\$.{53}$`, getDevice(t, db, registration.InstallID).SecretHash)
}

func TestRegisterUpdatesAKnownInstall(t *testing.T) {
	db := testenv.OpenDatabase(t)
	registration := registerDevice(t, db)
	registration.PushToken, registration.Version = rand.Text(), "1.1.0"

	isNewInstall, err := device.Register(t.Context(), db, registration, startTime)

	require.NoError(t, err)
	assert.False(t, isNewInstall)
	stored := getDevice(t, db, registration.InstallID)
	assert.Equal(t, registration.PushToken, stored.PushToken)
	assert.Equal(t, "1.1.0", stored.Version)
}

func TestRegisterWithAnotherSecretChangesNothing(t *testing.T) {
	db := testenv.OpenDatabase(t)
	owner := registerDevice(t, db)
	other := buildRegistration()
	other.InstallID = owner.InstallID

	_, err := device.Register(t.Context(), db, other, startTime)

	require.ErrorIs(t, err, device.ErrInvalidSecret)
	assert.Equal(t, owner.PushToken, getDevice(t, db, owner.InstallID).PushToken)
}

func TestPushTokenBelongsToOneInstall(t *testing.T) {
	db := testenv.OpenDatabase(t)
	owner := registerDevice(t, db)

	for name, other := range map[string]device.Registration{"new install": buildRegistration(), "known install": registerDevice(t, db)} {
		t.Run(name, func(t *testing.T) {
			other.PushToken = owner.PushToken

			_, err := device.Register(t.Context(), db, other, startTime)

			require.ErrorIs(t, err, device.ErrPushTokenInUse)
		})
	}
}

func TestConcurrentFirstRegistrationsAllSucceedAndOneIsNew(t *testing.T) {
	db := testenv.OpenDatabase(t)
	registration := buildRegistration()
	var newCount atomic.Int32

	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			isNewInstall, err := device.Register(t.Context(), db, registration, startTime)
			if isNewInstall {
				newCount.Add(1)
			}
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.EqualValues(t, 1, newCount.Load())
}

func TestDeleteInactiveCountsAYearFromTheLastRenewal(t *testing.T) {
	db := testenv.OpenDatabase(t)
	inactive, renewed := registerDevice(t, db), registerDevice(t, db)
	_, err := device.Register(t.Context(), db, renewed, startTime.Add(time.Second))
	require.NoError(t, err)

	require.NoError(t, device.DeleteInactive(t.Context(), db, startTime.AddDate(1, 0, 0)))

	_, err = device.Get(t.Context(), db, inactive.InstallID)
	require.ErrorIs(t, err, device.ErrNotFound)
	_, err = device.Get(t.Context(), db, renewed.InstallID)
	require.NoError(t, err)
}

func TestValidateNamesTheInvalidField(t *testing.T) {
	for field, corrupt := range map[string]func(*device.Registration){
		"installId": func(r *device.Registration) { r.InstallID = uuid.Nil },
		"secret":    func(r *device.Registration) { r.Secret = strings.Repeat("é", 40) },
		"pushToken": func(r *device.Registration) { r.PushToken += "\n" },
	} {
		t.Run(field, func(t *testing.T) {
			registration := buildRegistration()
			corrupt(&registration)

			require.ErrorContains(t, registration.Validate(), field)
		})
	}
}
