package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"kosong/internal/alert"
	"kosong/internal/httpapi/oapi"
)

// ListNotifications returns the install's pending notifications, encoded exactly as the socket sends them.
func (s *Server) ListNotifications(c *fiber.Ctx) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	notifications, err := alert.ListPendingNotifications(c.UserContext(), s.DB, install.InstallID, s.Clock.Now())
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"notifications": notifications})
}

// AcknowledgeNotification removes a notification from the install's outbox.
func (s *Server) AcknowledgeNotification(c *fiber.Ctx, id oapi.ResourceID) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	if err := alert.DeleteNotification(c.UserContext(), s.DB, install.InstallID, id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
