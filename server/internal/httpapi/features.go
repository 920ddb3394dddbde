package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"kosong/internal/httpapi/oapi"
)

// GetFeatures handles GET /features.
func (s *Server) GetFeatures(c *fiber.Ctx) error {
	return sendPublicJSON(c, oapi.Features{EmailDigest: s.Digests.HasMail()})
}
