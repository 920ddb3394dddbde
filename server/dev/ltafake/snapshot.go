package ltafake

import (
	"strconv"
	"time"

	"kosong/internal/lta"
)

// RepeatSnapshot returns a source whose every file has the records of snapshot.
func RepeatSnapshot(snapshot lta.Snapshot) Source {
	return func(at time.Time) lta.File {
		file := lta.File{LastUpdatedTime: lta.FormatTime(at)}
		for _, point := range snapshot.Points {
			file.Locations = append(file.Locations, buildLocation(point))
		}
		return file
	}
}

func buildLocation(record lta.PointRecord) lta.Location {
	point := lta.ChargingPoint{Operator: record.Operator, Position: record.Position, Name: record.Name}
	for _, connector := range record.Connectors {
		plugType := lta.PlugType{
			PlugType:    connector.PlugType,
			Current:     connector.Current,
			PowerRating: strconv.FormatFloat(connector.PowerKW, 'f', -1, 64),
			Connectors:  []lta.Connector{{ID: connector.ID, Status: connector.Status}},
		}
		if connector.Price.Valid {
			plugType.Price, plugType.PriceType = connector.Price.Decimal.StringFixed(4), lta.PriceTypeKWh
		}
		point.PlugTypes = append(point.PlugTypes, plugType)
	}
	return lta.Location{
		Name:           record.LocationName,
		Address:        record.Address,
		PostalCode:     record.PostalCode,
		Latitude:       record.Latitude,
		Longitude:      record.Longitude,
		ChargingPoints: []lta.ChargingPoint{point},
	}
}
