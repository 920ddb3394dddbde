package httpapi

import (
	"context"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
)

// Shorter than the app's 10 s, so that the app gets a 503 from an unresponsive database.
const requestTimeout = 8 * time.Second

func (s *Server) useMiddleware() {
	s.router.Use(s.measureRequest)
	s.router.Use(recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: s.logPanic}))
	if s.Middleware != nil {
		s.router.Use(s.Middleware)
	}
	s.router.Use(prepareRequest)
	s.useRateLimits()
}

// measureRequest sends the handler's error itself, because Fiber would set the status only after it returns.
func (s *Server) measureRequest(c *fiber.Ctx) error {
	startedAt := s.Clock.Now()
	err := c.Next()
	if err != nil {
		err = s.sendError(c, err)
	}
	s.Metrics.ObserveRequest(c.Method(), c.Route().Path, c.Response().StatusCode(), s.Clock.Since(startedAt))
	return err
}

// prepareRequest sets the deadline of c.UserContext(), and forbids caching unless the handler allows it.
func prepareRequest(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), requestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}

func (s *Server) logPanic(c *fiber.Ctx, _ any) {
	s.Logger.Error("handler panicked", "route", c.Route().Path, "stack", string(debug.Stack()))
}
