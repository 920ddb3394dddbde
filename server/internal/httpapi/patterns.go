package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/pattern"
)

// GetPatterns handles GET /chargers/:id/patterns.
func (s *Server) GetPatterns(c *fiber.Ctx, id oapi.ChargerID, params oapi.GetPatternsParams) error {
	current, err := parseCurrent(params.Current)
	if err != nil {
		return err
	}
	patterns, err := pattern.Get(c.UserContext(), s.DB, id, current)
	if err != nil {
		return convertChargerError(err, id)
	}
	return s.Snapshots.sendSnapshotJSON(c, convertPatterns(&patterns))
}

func convertPatterns(patterns *pattern.Patterns) oapi.Patterns {
	converted := oapi.Patterns{
		QuietestHoursByWeekday: convertSlice(patterns.QuietestHoursByWeekday[:], convertQuietestHours),
		HeatMapQuietestHours:   convertQuietestHours(patterns.HeatMapQuietestHours),
	}
	for _, buckets := range patterns.Weekdays {
		converted.Weekdays = append(converted.Weekdays, convertSlice(buckets[:], convertOccupancy))
	}
	for _, hours := range patterns.HeatMap {
		converted.HeatMap = append(converted.HeatMap, convertSlice(hours[:], convertOccupancy))
	}
	return converted
}

func convertOccupancy(occupancy pattern.Occupancy) oapi.Occupancy {
	return oapi.Occupancy(occupancy)
}

func convertQuietestHours(hours pattern.QuietestHours) oapi.QuietestHours {
	return oapi.QuietestHours(hours)
}
