package device

import (
	"errors"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
)

// maxSecretLength is bcrypt's input limit.
const maxSecretLength = 72

// Registration is what an install sends to register or to renew its access token.
type Registration struct {
	InstallID uuid.UUID
	Secret    string
	PushToken string
	Platform  string
	Version   string
}

// Validate returns an error that names the first invalid field. It never includes the secret or the push token.
func (r Registration) Validate() error {
	if r.InstallID == uuid.Nil {
		return errors.New("installId must be a non-nil UUID")
	}
	if err := validateText("secret", r.Secret, 32, maxSecretLength); err != nil {
		return err
	}
	if err := validateText("pushToken", r.PushToken, 16, 512); err != nil {
		return err
	}
	if r.Platform != "ios" && r.Platform != "android" {
		return fmt.Errorf("platform must be ios or android, got %q", r.Platform)
	}
	return validateText("version", r.Version, 1, 32)
}

func validateText(field, value string, minLength, maxLength int) error {
	if len(value) < minLength || len(value) > maxLength {
		return fmt.Errorf("%s must have %d to %d bytes, got %d", field, minLength, maxLength, len(value))
	}
	if strings.ContainsFunc(value, unicode.IsControl) {
		return fmt.Errorf("%s must not contain control characters", field)
	}
	return nil
}
