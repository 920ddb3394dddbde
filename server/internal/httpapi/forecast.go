package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"kosong/internal/forecast"
	"kosong/internal/httpapi/oapi"
)

// GetForecast handles GET /chargers/:id/forecast.
func (s *Server) GetForecast(c *fiber.Ctx, id oapi.ChargerID, params oapi.GetForecastParams) error {
	current, err := parseCurrent(params.Current)
	if err != nil {
		return err
	}
	result, err := forecast.Get(c.UserContext(), s.DB, &s.nationalCache, id, current, s.Clock.Now())
	if err != nil {
		return convertChargerError(err, id)
	}
	horizons := convertSlice(result.Horizons, func(horizon forecast.Horizon) oapi.ForecastHorizon { return oapi.ForecastHorizon(horizon) })
	body := oapi.Forecast{TakenAt: result.TakenAt, Horizons: horizons}
	if result.WithheldReason != "" {
		body.WithheldReason = new(oapi.ForecastWithheldReason(result.WithheldReason))
	}
	return sendPublicJSON(c, body)
}
