package device_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/device"
)

const signingSecret = "signing secret of the token tests"

func TestTokenIdentifiesItsInstallForAnHour(t *testing.T) {
	clock := clockwork.NewFakeClockAt(startTime)
	issuer := device.NewTokenIssuer(signingSecret, clock)
	installID := uuid.New()
	token, expiresAt, err := issuer.IssueToken(installID)
	require.NoError(t, err)

	clock.Advance(time.Hour - time.Second)
	verifiedID, errBeforeExpiry := issuer.VerifyToken(token)
	clock.Advance(time.Second)
	_, errAtExpiry := issuer.VerifyToken(token)

	require.NoError(t, errBeforeExpiry)
	assert.Equal(t, installID, verifiedID)
	require.ErrorIs(t, errAtExpiry, device.ErrInvalidToken)
	assert.WithinDuration(t, clock.Now(), expiresAt, 0)
}

func TestVerifyTokenRefusesTokensThatTheIssuerWouldNotIssue(t *testing.T) {
	issuer := device.NewTokenIssuer(signingSecret, clockwork.NewFakeClockAt(startTime))
	subject, expiry := uuid.NewString(), jwt.NewNumericDate(startTime.Add(time.Hour))
	for name, testCase := range map[string]struct {
		method jwt.SigningMethod
		key    any
		claims jwt.RegisteredClaims
	}{
		"another key":     {jwt.SigningMethodHS256, []byte("another key"), jwt.RegisteredClaims{Subject: subject, ExpiresAt: expiry}},
		"no signature":    {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, jwt.RegisteredClaims{Subject: subject, ExpiresAt: expiry}},
		"no expiry":       {jwt.SigningMethodHS256, []byte(signingSecret), jwt.RegisteredClaims{Subject: subject}},
		"invalid subject": {jwt.SigningMethodHS256, []byte(signingSecret), jwt.RegisteredClaims{Subject: "1", ExpiresAt: expiry}},
	} {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = issuer.VerifyToken(token)

			require.ErrorIs(t, err, device.ErrInvalidToken)
		})
	}
}
