package control

import (
	"cmp"
	"context"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
)

type faultMode string

const (
	faultModeNone  faultMode = "none"
	faultModeError faultMode = "error"
	faultModeDelay faultMode = "delay"
)

// faultDelay exceeds the app's request timeout of 10 s.
const faultDelay = 12 * time.Second

// APIFault makes the API fail or respond late. The zero value has no effect.
type APIFault struct {
	mutex sync.Mutex
	mode  faultMode
}

// CreateMiddleware returns the handler that applies the fault. Delays end with ctx, so they do not hold up shutdown.
func (f *APIFault) CreateMiddleware(ctx context.Context, clock clockwork.Clock) fiber.Handler {
	return func(c *fiber.Ctx) error {
		switch f.getMode() {
		case faultModeError:
			return fiber.NewError(fiber.StatusInternalServerError, "simulated API fault")
		case faultModeDelay:
			select {
			case <-clock.After(faultDelay):
			case <-ctx.Done():
			}
		}
		return c.Next()
	}
}

func (f *APIFault) getMode() faultMode {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return cmp.Or(f.mode, faultModeNone)
}

func (f *APIFault) setMode(mode faultMode) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.mode = mode
}
