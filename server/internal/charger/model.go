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
// Its JSON names, like those of Connector, are the column names; see upsertRows.
type Charger struct {
	ID           string   `json:"id"`
	Number       int32    `json:"number"`
	PostalCode   string   `json:"postal_code"`
	OperatorSlug string   `json:"operator_slug"`
	Name         string   `json:"name"`
	Aliases      []string `json:"aliases" gorm:"serializer:json"`
	Operator     string   `json:"operator"`
	Location
	District string `json:"district"`
	Region   string `json:"region"`
	// IsLocationConfirmed means that the feed published Location under the charger's own name.
	IsLocationConfirmed bool             `json:"is_location_confirmed"`
	PendingLocation     *PendingLocation `json:"pending_location" gorm:"serializer:json"`
	ConnectorCount      int              `json:"connector_count"`
	StallCount          int              `json:"stall_count"`
	FirstSeenAt         time.Time        `json:"first_seen_at"`
	// IsBaseline marks the chargers of a database's first snapshot, which are not "new".
	IsBaseline bool `json:"is_baseline"`
	// AbsentSince is the first of the consecutive snapshots without this charger, or nil if the newest lists it.
	AbsentSince *time.Time `json:"absent_since"`
	RemovedAt   *time.Time `json:"removed_at"`
}

// Connector is one outlet, and a row of the connectors table.
type Connector struct {
	ID        string   `json:"id"`
	ChargerID string   `json:"charger_id"`
	PlugType  PlugType `json:"plug_type"`
	Current   Current  `json:"current"`
	PowerKW   float64  `json:"power_kw" gorm:"column:power_kw"`
	// Price is the rate in SGD per kWh. LastKnownPrice keeps the latest rate while the feed publishes none.
	Price          decimal.NullDecimal `json:"price"`
	LastKnownPrice decimal.NullDecimal `json:"last_known_price"`
	// Position is display text, such as "B3 · Lot 41".
	Position string          `json:"position"`
	Status   ConnectorStatus `json:"status"`
	// StatusSince is nil if the start of Status was not observed, or snapshots have had a gap since.
	StatusSince *time.Time `json:"status_since"`
	// IsListed is false once the feed lists the charger without this connector.
	IsListed bool `json:"is_listed"`
}
