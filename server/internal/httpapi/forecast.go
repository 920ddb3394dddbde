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
	body := oapi.Forecast{TakenAt: result.TakenAt, Horizons: make([]oapi.ForecastHorizon, len(result.Horizons))}
	for index, horizon := range result.Horizons {
		body.Horizons[index] = oapi.ForecastHorizon(horizon)
	}
	if result.WithheldReason != "" {
		body.WithheldReason = new(oapi.ForecastWithheldReason(result.WithheldReason))
	}
	return sendPublicJSON(c, body)
}
