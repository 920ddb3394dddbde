package httpapi

import (
	"crypto/sha256"
	"encoding/json"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"

	"kosong/internal/httpapi/oapi"
)

// Requests per minute, counted by each replica. Hundreds of phones can share a carrier's address, so the
// limits per address only stop floods, and reads have none.
const (
	// A registration costs one bcrypt operation, about 0.1 s of CPU.
	maxRegistrationsPerAddress = 120
	maxWritesPerAddress        = 3000
	// Enough to restore every subscription of an install at once.
	maxWritesPerToken = 300
)

// The quota per mailbox does not stop one client from mailing many strangers.
const maxEmailsPerAddressPerHour = 60

func (s *Server) useRateLimits() {
	s.router.Use(newRateLimiter("writes per address per minute", maxWritesPerAddress, time.Minute, s.getClientAddress, isRead))
	s.router.Use(newRateLimiter("writes per access token per minute", maxWritesPerToken, time.Minute, hashAuthorization, isReadOrAnonymous))
	s.router.Post("/devices",
		newRateLimiter("registrations per address per minute", maxRegistrationsPerAddress, time.Minute, s.getClientAddress, nil))
	s.router.Put("/digest",
		newRateLimiter("email submissions per address per hour", maxEmailsPerAddressPerHour, time.Hour, s.getClientAddress, hasNoEmail))
}

func newRateLimiter(
	description string, maxCount int, window time.Duration, getKey func(*fiber.Ctx) string, isExempt func(*fiber.Ctx) bool,
) fiber.Handler {
	return limiter.New(limiter.Config{
		Next:         isExempt,
		Max:          maxCount,
		Expiration:   window,
		KeyGenerator: getKey,
		LimitReached: func(*fiber.Ctx) error {
			return newError(fiber.StatusTooManyRequests, oapi.ErrorCodeRateLimited, "exceeded %d %s", maxCount, description)
		},
	})
}

func isRead(c *fiber.Ctx) bool {
	return fiber.IsMethodSafe(c.Method())
}

func isReadOrAnonymous(c *fiber.Ctx) bool {
	return isRead(c) || c.Get(fiber.HeaderAuthorization) == ""
}

func hasNoEmail(c *fiber.Ctx) bool {
	var body struct{ Email string }
	// The handler refuses a malformed body.
	_ = json.Unmarshal(c.BodyRaw(), &body)
	return body.Email == ""
}

func hashAuthorization(c *fiber.Ctx) string {
	hash := sha256.Sum256([]byte(c.Get(fiber.HeaderAuthorization)))
	return string(hash[:])
}
