package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"kosong/internal/database"
)

// GetLiveness handles GET /healthz.
func (s *Server) GetLiveness(c *fiber.Ctx) error {
	return c.SendStatus(fiber.StatusNoContent)
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(c *fiber.Ctx) error {
	if err := database.Ping(c.UserContext(), s.DB); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
