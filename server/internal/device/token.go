package device

import (
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

const tokenLifetime = time.Hour

// ErrInvalidToken reports an access token that is malformed, expired or signed with another key.
var ErrInvalidToken = errors.New("access token is invalid or expired")

// TokenIssuer issues and verifies the short-lived JWTs that identify an install.
type TokenIssuer struct {
	signingKey []byte
	clock      clockwork.Clock
}

// NewTokenIssuer returns an issuer that signs with secret, which all replicas must share.
func NewTokenIssuer(secret string, clock clockwork.Clock) *TokenIssuer {
	return &TokenIssuer{signingKey: []byte(secret), clock: clock}
}

// IssueToken returns an access token for the install.
func (i *TokenIssuer) IssueToken(installID uuid.UUID) (token string, expiresAt time.Time, err error) {
	expiry := jwt.NewNumericDate(i.clock.Now().Add(tokenLifetime))
	claims := jwt.RegisteredClaims{Subject: installID.String(), ExpiresAt: expiry}
	token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(i.signingKey)
	if err != nil {
		return "", time.Time{}, fmt.Errorf("sign access token: %w", err)
	}
	return token, expiry.Time, nil
}

// VerifyToken returns the install that token was issued for, or ErrInvalidToken.
func (i *TokenIssuer) VerifyToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return i.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(i.clock.Now),
	)
	if err != nil {
		return uuid.Nil, ErrInvalidToken
	}
	installID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return uuid.Nil, ErrInvalidToken
	}
	return installID, nil
}
