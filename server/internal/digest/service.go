// Package digest stores the weekly digest preferences, and sends the digest as a notification and by email.
package digest

import (
	"strings"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kosong/internal/mail"
)

// Service is safe for concurrent use, also by several replicas.
type Service struct {
	db         *gorm.DB
	clock      clockwork.Clock
	mailSender *mail.Sender
	publicURL  string
}

// NewService returns a service whose email links start with publicURL, the API's base URL.
// A nil mailSender turns email off.
func NewService(db *gorm.DB, clock clockwork.Clock, mailSender *mail.Sender, publicURL string) *Service {
	return &Service{db: db, clock: clock, mailSender: mailSender, publicURL: strings.TrimSuffix(publicURL, "/")}
}

// HasMail reports whether the server can send email.
func (s *Service) HasMail() bool {
	return s.mailSender != nil
}
