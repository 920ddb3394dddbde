package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"kosong/internal/httpapi/oapi"
	"kosong/internal/network"
)

// GetNetwork handles GET /network.
func (s *Server) GetNetwork(c *fiber.Ctx) error {
	return s.Snapshots.sendCachedResponse(c, func(responses *snapshotResponses) publicResponse { return responses.network })
}

func convertNetwork(summary network.Network) oapi.Network {
	return oapi.Network{
		TakenAt: summary.TakenAt.UTC(),
		Totals: oapi.NetworkTotals{
			ChargerCount:   summary.Totals.ChargerCount,
			ConnectorCount: summary.Totals.ConnectorCount,
			AvailableCount: summary.Totals.AvailableCount,
			OccupiedCount:  summary.Totals.OccupiedCount,
		},
		NewChargers:       convertSlice(summary.NewChargers, convertNewCharger),
		PriceChanges:      convertSlice(summary.PriceChanges, convertPriceChangeGroup),
		FluctuatingPrices: convertSlice(summary.FluctuatingPrices, convertPriceRangeGroup),
		BiggestSites:      convertSlice(summary.BiggestSites, convertChargerSummary),
		Busiest:           convertSlice(summary.Busiest, convertRankedCharger),
		Quietest:          convertSlice(summary.Quietest, convertRankedCharger),
	}
}

func convertChargerSummary(row network.ChargerSummary) oapi.ChargerSummary {
	return oapi.ChargerSummary{ID: row.ID, Name: row.Name, District: row.District, Operator: row.Operator, ConnectorCount: row.ConnectorCount}
}

func convertNewCharger(row network.NewCharger) oapi.NewCharger {
	return oapi.NewCharger{
		ID: row.ID, Name: row.Name, District: row.District, Operator: row.Operator, ConnectorCount: row.ConnectorCount,
		FirstSeenAt: row.FirstSeenAt.UTC(),
	}
}

func convertRankedCharger(row network.RankedCharger) oapi.RankedCharger {
	return oapi.RankedCharger{
		ID: row.ID, Name: row.Name, District: row.District, Operator: row.Operator, ConnectorCount: row.ConnectorCount,
		OccupancyPct: row.OccupancyPct,
	}
}

func convertPriceChangeGroup(group network.PriceChangeGroup) oapi.PriceChangeGroup {
	return oapi.PriceChangeGroup{
		Operator:     group.Operator,
		Current:      oapi.Current(group.Current),
		ChargerCount: group.ChargerCount,
		Chargers:     convertSlice(group.Chargers, convertChargerSummary),
		OldPrice:     group.OldPrice.InexactFloat64(),
		NewPrice:     group.NewPrice.InexactFloat64(),
		ChangedAt:    group.ChangedAt.UTC(),
	}
}

func convertPriceRangeGroup(group network.PriceRangeGroup) oapi.PriceRangeGroup {
	return oapi.PriceRangeGroup{
		Operator:     group.Operator,
		Current:      oapi.Current(group.Current),
		ChargerCount: group.ChargerCount,
		Chargers:     convertSlice(group.Chargers, convertChargerSummary),
		MinPrice:     group.MinPrice.InexactFloat64(),
		MaxPrice:     group.MaxPrice.InexactFloat64(),
	}
}
