package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v2"

	"kosong/internal/charger"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/price"
)

// ListChargers handles GET /chargers.
func (s *Server) ListChargers(c *fiber.Ctx) error {
	return s.Snapshots.sendCachedResponse(c, func(responses *snapshotResponses) publicResponse { return responses.chargers })
}

// GetLiveStatus handles GET /live-status.
func (s *Server) GetLiveStatus(c *fiber.Ctx) error {
	return s.Snapshots.sendCachedResponse(c, func(responses *snapshotResponses) publicResponse { return responses.liveStatus })
}

// GetCharger handles GET /chargers/:id.
func (s *Server) GetCharger(c *fiber.Ctx, id oapi.ChargerID) error {
	detail, err := charger.GetDetail(c.UserContext(), s.DB, id)
	if err != nil {
		return convertChargerError(err, id)
	}
	history, err := price.GetHistory(c.UserContext(), s.DB, id)
	if err != nil {
		return err
	}
	return s.Snapshots.sendSnapshotJSON(c, convertChargerDetail(detail, history))
}

// convertChargerError turns charger.ErrNotFound into a 404, and returns any other error unchanged.
func convertChargerError(err error, id string) error {
	if errors.Is(err, charger.ErrNotFound) {
		return newError(fiber.StatusNotFound, oapi.ErrorCodeNotFound, "no charger has the id %q", id)
	}
	return err
}

func convertChargerList(list charger.List) oapi.ChargerList {
	return oapi.ChargerList{TakenAt: list.TakenAt.UTC(), Chargers: convertSlice(list.Chargers, convertCharger)}
}

func convertCharger(summary charger.Summary) oapi.Charger {
	return oapi.Charger{
		ID:             summary.ID,
		Name:           summary.Name,
		Aliases:        convertAliases(summary.Aliases),
		Address:        summary.Address,
		Lat:            summary.Lat,
		Lng:            summary.Lng,
		District:       summary.District,
		Region:         oapi.Region(summary.Region),
		Operator:       summary.Operator,
		ConnectorCount: summary.ConnectorCount,
		StallCount:     summary.StallCount,
		HasDC:          summary.HasDC,
		MinAcPrice:     convertOptionalPrice(summary.MinACPrice),
		MinDcPrice:     convertOptionalPrice(summary.MinDCPrice),
		LiveStatus:     convertLiveStatus(summary.LiveStatus),
		Connectors:     convertSlice(summary.ConnectorGroups, convertConnectorGroup),
	}
}

func convertLiveStatusList(list charger.List) oapi.LiveStatusList {
	return oapi.LiveStatusList{
		TakenAt: list.TakenAt.UTC(),
		Chargers: convertSlice(list.Chargers, func(summary charger.Summary) oapi.ChargerLiveStatus {
			return oapi.ChargerLiveStatus{
				ID:         summary.ID,
				MinAcPrice: convertOptionalPrice(summary.MinACPrice),
				MinDcPrice: convertOptionalPrice(summary.MinDCPrice),
				LiveStatus: convertLiveStatus(summary.LiveStatus),
			}
		}),
	}
}

func convertChargerDetail(detail charger.Detail, history []price.History) oapi.ChargerDetail {
	fields := convertCharger(detail.Summary)
	return oapi.ChargerDetail{
		ID:             fields.ID,
		Name:           fields.Name,
		Aliases:        fields.Aliases,
		Address:        fields.Address,
		Lat:            fields.Lat,
		Lng:            fields.Lng,
		District:       fields.District,
		Region:         fields.Region,
		Operator:       fields.Operator,
		ConnectorCount: fields.ConnectorCount,
		StallCount:     fields.StallCount,
		HasDC:          fields.HasDC,
		MinAcPrice:     fields.MinAcPrice,
		MinDcPrice:     fields.MinDcPrice,
		LiveStatus:     fields.LiveStatus,
		TakenAt:        detail.TakenAt.UTC(),
		FirstSeenAt:    detail.FirstSeenAt.UTC(),
		LastSeenAt:     detail.LastSeenAt.UTC(),
		Removed:        detail.RemovedAt != nil,
		Connectors:     convertSlice(detail.Connectors, convertConnector),
		PriceHistory:   convertSlice(history, convertPriceHistory),
	}
}

func convertAliases(aliases []string) *[]string {
	if len(aliases) == 0 {
		return nil
	}
	return &aliases
}

func convertLiveStatus(status charger.LiveStatus) oapi.LiveStatus {
	return oapi.LiveStatus{Free: status.Free, Total: status.Total, DcFree: status.DCFree, DcTotal: status.DCTotal}
}

func convertConnectorGroup(group charger.ConnectorGroup) oapi.ConnectorGroup {
	return oapi.ConnectorGroup{
		PlugType:       oapi.PlugType(group.PlugType),
		Current:        oapi.Current(group.Current),
		PowerKw:        group.PowerKW,
		PricePerKwh:    convertOptionalPrice(group.Price),
		ConnectorCount: group.ConnectorCount,
	}
}

func convertConnector(connector charger.Connector) oapi.Connector {
	converted := oapi.Connector{
		ID:          connector.ID,
		PlugType:    oapi.PlugType(connector.PlugType),
		Current:     oapi.Current(connector.Current),
		PowerKw:     connector.PowerKW,
		PricePerKwh: convertOptionalPrice(connector.Price),
		Position:    connector.Position,
		Status:      oapi.ConnectorStatus(connector.Status),
	}
	if connector.StatusSince != nil {
		converted.StatusSince = new(connector.StatusSince.UTC())
	}
	return converted
}

func convertPriceHistory(history price.History) oapi.PriceHistory {
	converted := oapi.PriceHistory{Current: oapi.Current(history.Current), Changes: convertSlice(history.Changes, convertPriceChange)}
	if history.Range != nil {
		converted.Range = &oapi.PriceRange{MinPrice: history.Range.MinPrice.InexactFloat64(), MaxPrice: history.Range.MaxPrice.InexactFloat64()}
	}
	return converted
}

func convertPriceChange(change price.Change) oapi.PriceChange {
	return oapi.PriceChange{
		OldPrice:  change.OldPrice.InexactFloat64(),
		NewPrice:  change.NewPrice.InexactFloat64(),
		ChangedAt: change.ChangedAt.UTC(),
	}
}
