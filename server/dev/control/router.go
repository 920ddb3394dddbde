// Package control serves the routes through which the dev panel and the browser tests drive the dev server.
package control

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kosong/dev/ltafake"
	"kosong/internal/collector"
	"kosong/internal/mail/mailfake"
	"kosong/internal/push"
	"kosong/internal/push/pushfake"
)

// Application is the part of app.App that the routes trigger.
type Application interface {
	Poll(ctx context.Context) error
	SendDigest(ctx context.Context) error
}

// Dependencies holds what the routes read and switch.
type Dependencies struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Application Application
	DataSource  string
	// Overrides is nil for the live feed.
	Overrides  *ltafake.Overrides
	APIFault   *APIFault
	PushSender *pushfake.Sender
	MailServer *mailfake.Server
}

type handlers struct{ Dependencies }

// NewRouter returns the control API. An error response is plain text that names the cause.
func NewRouter(dependencies Dependencies) *fiber.App {
	h := handlers{dependencies}
	router := fiber.New(fiber.Config{Immutable: true, DisableStartupMessage: true})
	router.Get("/state", h.getState)
	router.Post("/poll", h.pollFeed)
	router.Put("/chargers/:id/free", h.requireOverrides, h.setFreeCount)
	router.Put("/chargers/:id/rate", h.requireOverrides, h.setRate)
	router.Delete("/overrides", h.requireOverrides, h.clearOverrides)
	router.Put("/api-fault", h.setAPIFault)
	router.Put("/push-refusal", h.setPushRefusal)
	router.Post("/digest", h.sendDigest)
	router.Get("/mail", h.listMail)
	return router
}

func (h handlers) getState(c *fiber.Ctx) error {
	return c.JSON(fiber.Map{
		"dataSource":    h.DataSource,
		"apiFault":      h.APIFault.getMode(),
		"isPushRefused": h.PushSender.GetError() != nil,
	})
}

func (h handlers) pollFeed(c *fiber.Ctx) error {
	const maxAttemptCount = 3
	for range maxAttemptCount {
		err := h.Application.Poll(c.UserContext())
		if err == nil {
			return c.SendStatus(fiber.StatusNoContent)
		}
		if !errors.Is(err, collector.ErrNotNewer) {
			return err
		}
		// Feed times have a resolution of one second.
		h.Clock.Sleep(h.Clock.Until(h.Clock.Now().Truncate(time.Second).Add(time.Second)))
	}
	return fiber.NewError(fiber.StatusConflict, "the feed has no file newer than the stored snapshot")
}

func (h handlers) setAPIFault(c *fiber.Ctx) error {
	var body struct{ Mode faultMode }
	if err := decodeBody(c, &body); err != nil {
		return err
	}
	if body.Mode != faultModeNone && body.Mode != faultModeError && body.Mode != faultModeDelay {
		return newBadRequestError("mode %q is not none, error or delay", body.Mode)
	}
	h.APIFault.setMode(body.Mode)
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handlers) setPushRefusal(c *fiber.Ctx) error {
	var body struct{ IsRefused *bool }
	if err := decodeBody(c, &body); err != nil {
		return err
	}
	switch {
	case body.IsRefused == nil:
		return newBadRequestError("isRefused is required")
	case *body.IsRefused:
		h.PushSender.SetError(push.ErrRefused)
	default:
		h.PushSender.SetError(nil)
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handlers) sendDigest(c *fiber.Ctx) error {
	if err := h.Application.SendDigest(c.UserContext()); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handlers) listMail(c *fiber.Ctx) error {
	return c.JSON(h.MailServer.GetMessages())
}

func decodeBody(c *fiber.Ctx, body any) error {
	if err := json.Unmarshal(c.Body(), body); err != nil {
		return newBadRequestError("invalid JSON body: %v", err)
	}
	return nil
}

func newBadRequestError(format string, args ...any) error {
	return fiber.NewError(fiber.StatusBadRequest, fmt.Sprintf(format, args...))
}
