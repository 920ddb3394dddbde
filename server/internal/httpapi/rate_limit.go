package httpapi

import (
	"crypto/sha256"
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

func (s *Server) useRateLimits() {
	s.router.Use(newRateLimiter("writes per address", maxWritesPerAddress, s.getClientAddress, isRead))
	s.router.Use(newRateLimiter("writes per access token", maxWritesPerToken, hashAuthorization, func(c *fiber.Ctx) bool {
		return isRead(c) || c.Get(fiber.HeaderAuthorization) == ""
	}))
	s.router.Post("/devices", newRateLimiter("registrations per address", maxRegistrationsPerAddress, s.getClientAddress, nil))
}

func newRateLimiter(description string, maxCount int, getKey func(*fiber.Ctx) string, isExempt func(*fiber.Ctx) bool) fiber.Handler {
	return limiter.New(limiter.Config{
		Next:         isExempt,
		Max:          maxCount,
		Expiration:   time.Minute,
		KeyGenerator: getKey,
		LimitReached: func(*fiber.Ctx) error {
			return newError(fiber.StatusTooManyRequests, oapi.ErrorCodeRateLimited, "exceeded %d %s per minute", maxCount, description)
		},
	})
}

func isRead(c *fiber.Ctx) bool {
	return fiber.IsMethodSafe(c.Method())
}

func hashAuthorization(c *fiber.Ctx) string {
	hash := sha256.Sum256([]byte(c.Get(fiber.HeaderAuthorization)))
	return string(hash[:])
}
