// Package price records rate changes, tells fluctuations from real changes, and reads the price history.
package price

import (
	"time"

	"github.com/shopspring/decimal"

	"kosong/internal/charger"
)

// Retention is how long changes are kept, counted back from the newest snapshot.
const Retention = 30 * 24 * time.Hour

// Change is a change of rate in SGD per kWh.
type Change struct {
	OldPrice  decimal.Decimal
	NewPrice  decimal.Decimal
	ChangedAt time.Time
}

// Range holds the bounds of a fluctuating rate.
type Range struct {
	MinPrice decimal.Decimal
	MaxPrice decimal.Decimal
}

// Announcement is a change that subscribers are alerted to.
type Announcement struct {
	ChargerID string
	Current   charger.Current
	OldPrice  decimal.Decimal
	NewPrice  decimal.Decimal
}

// History holds the recent changes of one current, newest first, or only Range while its rate fluctuates.
type History struct {
	Current charger.Current
	Changes []Change
	Range   *Range
}

// ChargerChange is the latest change of one charger and current.
type ChargerChange struct {
	ChargerID string
	Current   charger.Current
	Change
}

// ChargerRange is the range of one charger and current whose rate fluctuates.
type ChargerRange struct {
	ChargerID string
	Current   charger.Current
	Range
}
