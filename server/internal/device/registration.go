package device

import (
	"errors"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
)

// maxSecretBytes is bcrypt's input limit.
const maxSecretBytes = 72

// Registration is what an install sends to register or to renew its access token.
type Registration struct {
	InstallID uuid.UUID
	Secret    string
	PushToken string
	Platform  string
	Version   string
}

// Validate checks what the schema in openapi.yaml cannot express. Its errors omit the secret and the push token.
func (r Registration) Validate() error {
	switch {
	case r.InstallID == uuid.Nil:
		return errors.New("installId must not be the nil UUID")
	case len(r.Secret) > maxSecretBytes:
		return fmt.Errorf("secret must have at most %d bytes, got %d", maxSecretBytes, len(r.Secret))
	case strings.ContainsFunc(r.PushToken+r.Version, unicode.IsControl):
		return errors.New("pushToken and version must not contain control characters")
	default:
		return nil
	}
}
