// Package lta downloads and decodes the EV charging feed of LTA DataMall.
package lta

import (
	"time"

	"kosong/internal/sgtime"
)

// Values of Connector.Status.
const (
	StatusAvailable = "1"
	StatusOccupied  = "0"
	StatusUnknown   = ""
)

// PriceTypeKWh is the only PlugType.PriceType whose price is a rate.
const PriceTypeKWh = "kWh"

// BatchResponse is the body of the EVCBatch endpoint.
type BatchResponse struct {
	Value []BatchLink `json:"value"`
}

// BatchLink holds the pre-signed URL of the current file.
type BatchLink struct {
	Link string `json:"Link"`
}

// File is one feed file in LTA's wire format.
type File struct {
	LastUpdatedTime string     `json:"LastUpdatedTime"`
	Locations       []Location `json:"evLocationsData"`
}

// Location holds the charging points of all operators at one postal code.
type Location struct {
	Name           string          `json:"name"`
	Address        string          `json:"address"`
	PostalCode     string          `json:"postalCode"`
	Latitude       float64         `json:"latitude"`
	Longitude      float64         `json:"longtitude"` // LTA's spelling.
	ChargingPoints []ChargingPoint `json:"chargingPoints"`
}

// ChargingPoint is one physical unit.
type ChargingPoint struct {
	Operator  string     `json:"operator"`
	Position  string     `json:"position"`
	Name      string     `json:"name"`
	PlugTypes []PlugType `json:"plugTypes"`
}

// PlugType holds the connectors of a charging point that share a plug, a power rating and a price.
type PlugType struct {
	PlugType    string      `json:"plugType"`
	Current     string      `json:"current"`
	PowerRating string      `json:"powerRating"`
	Price       string      `json:"price"`
	PriceType   string      `json:"priceType"`
	Connectors  []Connector `json:"evIds"`
}

// Connector is one outlet.
type Connector struct {
	ID     string `json:"evCpId"`
	Status string `json:"status"`
}

// FormatTime returns takenAt in the format of File.LastUpdatedTime.
func FormatTime(takenAt time.Time) string {
	return takenAt.In(sgtime.Location).Format(time.DateTime)
}
