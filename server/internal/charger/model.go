package charger

import (
	"time"

	"github.com/shopspring/decimal"
)

// PlugType is the API's name for a plug standard.
type PlugType string

// PlugOther stands for every plug type that has no constant.
const (
	PlugType2   PlugType = "Type2"
	PlugCCS2    PlugType = "CCS2"
	PlugCHAdeMO PlugType = "CHAdeMO"
	PlugGBT     PlugType = "GB/T"
	PlugOther   PlugType = "other"
)

// Location is where a charger is.
type Location struct {
	Address string  `json:"address"`
	Lat     float64 `json:"lat"`
	Lng     float64 `json:"lng"`
}

// PendingLocation is a location that differs from the stored one and has been published in every snapshot from Since.
type PendingLocation struct {
	Location
	Since time.Time `json:"since"`
}

// Charger is one operator at one postal code, and a row of the chargers table.
type Charger struct {
	ID           string
	Number       int32
	PostalCode   string
	OperatorSlug string
	Name         string
	Aliases      []string `gorm:"serializer:json"`
	Operator     string
	Location
	District string
	Region   string
	// IsLocationConfirmed means that the feed published Location under the charger's own name.
	IsLocationConfirmed bool
	PendingLocation     *PendingLocation `gorm:"serializer:json"`
	ConnectorCount      int
	StallCount          int
	FirstSeenAt         time.Time
	// IsBaseline marks the chargers of a database's first snapshot, which are not "new".
	IsBaseline bool
	// AbsentSince is the first of the consecutive snapshots without this charger, or nil if the newest lists it.
	AbsentSince *time.Time
	RemovedAt   *time.Time
}

// Connector is one outlet, and a row of the connectors table.
type Connector struct {
	ID        string
	ChargerID string
	PlugType  PlugType
	Current   Current
	PowerKW   float64 `gorm:"column:power_kw"`
	// Price is the rate in SGD per kWh. LastKnownPrice keeps the latest rate while the feed publishes none.
	Price          decimal.NullDecimal
	LastKnownPrice decimal.NullDecimal
	// Position is display text, such as "B3 · Lot 41".
	Position string
	Status   ConnectorStatus
	// StatusSince is nil if the start of Status was not observed, or snapshots have had a gap since.
	StatusSince *time.Time
	// IsListed is false once the feed lists the charger without this connector.
	IsListed bool
}
