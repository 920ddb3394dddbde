package digest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/digest"
	"kosong/internal/testenv"
)

func TestSameAddressInAnotherSpellingStaysConfirmedAndGetsNoMail(t *testing.T) {
	f := newFixture(t)
	f.putConfirmedEmail()

	require.NoError(t, f.tryPutEmail(" Driver@Example.COM "))

	assert.True(t, f.getPreferences().IsEmailConfirmed)
	assert.Len(t, f.smtp.GetMessages(), 1)
}

func TestAbsentEmailKeepsTheAddress(t *testing.T) {
	f := newFixture(t)
	f.putConfirmedEmail()

	preferences := f.putPreferences(digest.Request{})

	assert.Equal(t, address, preferences.Email)
}

func TestEmptyEmailDeletesTheAddress(t *testing.T) {
	f := newFixture(t)
	f.putConfirmedEmail()

	preferences := f.putPreferences(digest.Request{Email: new("")})

	assert.Empty(t, preferences.Email)
}

func TestOldLinkDoesNotConfirmANewAddress(t *testing.T) {
	f := newFixture(t)
	oldToken := f.putConfirmedEmail()
	f.putEmail("other@example.com")

	err := f.service.ConfirmEmail(t.Context(), oldToken)

	require.ErrorIs(t, err, digest.ErrUnknownToken)
	assert.False(t, f.getPreferences().IsEmailConfirmed)
}

func TestConfirmationLinkExpiresAfterAWeek(t *testing.T) {
	f := newFixture(t)
	token := f.putEmail(address)

	f.clock.Advance(week)

	require.ErrorIs(t, f.service.ConfirmEmail(t.Context(), token), digest.ErrUnknownToken)
	assert.Empty(t, f.getPreferences().Email)
}

func TestDeleteExpiredKeepsOnlyConfirmedAddresses(t *testing.T) {
	f := newFixture(t)
	f.putConfirmedEmail()
	f.installID = testenv.InsertDevice(t, f.db)
	f.putEmail("other@example.com")
	f.clock.Advance(week)

	require.NoError(t, f.service.DeleteExpired(t.Context()))

	var remaining []string
	require.NoError(t, f.db.Raw("SELECT address FROM digest_emails UNION SELECT address_hash FROM confirmation_quotas").Scan(&remaining).Error)
	assert.Equal(t, []string{address}, remaining)
}

func TestInvalidAddressIsRefusedAndNothingIsStored(t *testing.T) {
	f := newFixture(t)

	for _, email := range []string{
		"driver", "driver@localhost", "driver@[127.0.0.1]", "Driver <driver@example.com>", "a@example.com, b@example.com",
		"driver@example.com\r\nBcc: other@example.com", "dríver@example.com",
	} {
		require.ErrorIs(t, f.tryPutEmail(email), digest.ErrInvalidEmail, email)
	}

	assert.False(t, f.getPreferences().IsEnabled)
	assert.Empty(t, f.smtp.GetMessages())
}

// newFixtureWithFullQuota has sent three confirmations to one mailbox, each for another install and spelling.
func newFixtureWithFullQuota(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	for _, spelling := range []string{address, "driver+ev@example.com", "dri.ver@example.com"} {
		f.putEmail(spelling)
		f.installID = testenv.InsertDevice(t, f.db)
	}
	return f
}

func TestMailboxGetsThreeConfirmationsADayFromAllInstalls(t *testing.T) {
	f := newFixtureWithFullQuota(t)

	err := f.tryPutEmail(address)

	require.ErrorIs(t, err, digest.ErrConfirmationLimit)
	assert.Len(t, f.smtp.GetMessages(), 3)
}

func TestQuotaOfOneMailboxDoesNotAffectAnother(t *testing.T) {
	f := newFixtureWithFullQuota(t)

	require.NoError(t, f.tryPutEmail("other@example.com"))
}

func TestQuotaResetsAfterADay(t *testing.T) {
	f := newFixtureWithFullQuota(t)

	f.clock.Advance(24 * time.Hour)

	require.NoError(t, f.tryPutEmail(address))
}

func TestFailedConfirmationKeepsTheOldAddress(t *testing.T) {
	f := newFixture(t)
	f.putConfirmedEmail()
	f.smtp.SetRejectionCode(451)

	require.ErrorIs(t, f.tryPutEmail("other@example.com"), digest.ErrMailUnavailable)

	assert.Equal(t, address, f.getPreferences().Email)
}

func TestFailedConfirmationUsesNoQuota(t *testing.T) {
	f := newFixture(t)
	f.smtp.SetRejectionCode(451)
	for range 3 {
		require.ErrorIs(t, f.tryPutEmail(address), digest.ErrMailUnavailable)
	}

	err := f.tryPutEmail(address)

	assert.NotErrorIs(t, err, digest.ErrConfirmationLimit)
}
