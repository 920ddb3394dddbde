package price

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"kosong/internal/charger"
)

const (
	fluctuationWindow = 7 * 24 * time.Hour
	// fluctuationChangeCount is the number of earlier changes that a rate must appear in to be a fluctuation.
	fluctuationChangeCount = 2
	settlingDuration       = 72 * time.Hour
)

var minDifference = decimal.RequireFromString("0.01")

var currents = []charger.Current{charger.CurrentAC, charger.CurrentDC}

// The JSON names of stateKey, changeRow and state are their column names.
type stateKey struct {
	ChargerNumber int32           `json:"charger_number"`
	Current       charger.Current `json:"current"`
}

type changeRow struct {
	stateKey
	OldPrice      decimal.Decimal `json:"old_price"`
	NewPrice      decimal.Decimal `json:"new_price"`
	ChangedAt     time.Time       `json:"changed_at"`
	AnnouncedAt   *time.Time      `json:"announced_at"`
	IsFluctuation bool            `json:"is_fluctuation"`
}

// state summarises the changes of one charger and current.
type state struct {
	stateKey
	ChangedAt      time.Time       `json:"changed_at"`
	LatestPrice    decimal.Decimal `json:"latest_price"`
	AnnouncedPrice decimal.Decimal `json:"announced_price"`
	IsFluctuating  bool            `json:"is_fluctuating"`
	MinPrice       decimal.Decimal `json:"min_price"`
	MaxPrice       decimal.Decimal `json:"max_price"`
	// RecentRates maps a rate to the times of the last two changes that had it as old or new, oldest first.
	RecentRates map[string][]time.Time `json:"recent_rates"`
}

func isPriceChange(oldPrice, newPrice decimal.Decimal) bool {
	return !oldPrice.Equal(newPrice) && newPrice.Sub(oldPrice).Abs().GreaterThanOrEqual(minDifference)
}

// detectChanges returns the distinct changes among the connectors of one current, lowest new rate first.
func detectChanges(transition charger.Transition, current charger.Current, takenAt time.Time) []changeRow {
	var changes []changeRow
	for _, connector := range transition.Connectors {
		oldPrice, newPrice := connector.LastKnownPrice, connector.Price
		if connector.Current == current && oldPrice.Valid && newPrice.Valid && isPriceChange(oldPrice.Decimal, newPrice.Decimal) {
			changes = append(changes, changeRow{
				stateKey:  stateKey{ChargerNumber: transition.Number, Current: current},
				OldPrice:  oldPrice.Decimal,
				NewPrice:  newPrice.Decimal,
				ChangedAt: takenAt,
			})
		}
	}
	slices.SortFunc(changes, compareChanges)
	return slices.CompactFunc(changes, func(a, b changeRow) bool { return compareChanges(a, b) == 0 })
}

func compareChanges(a, b changeRow) int {
	return cmp.Or(a.NewPrice.Cmp(b.NewPrice), a.OldPrice.Cmp(b.OldPrice))
}

// applyChanges classifies one snapshot's changes in place and returns the one that represents them:
// the first that is not a fluctuation, or else the first.
func (s *state) applyChanges(changes []changeRow, takenAt time.Time) changeRow {
	s.removeExpiredRates(takenAt)
	for index := range changes {
		change := &changes[index]
		change.IsFluctuation = s.isRecurringRate(change.NewPrice.String())
		if !change.IsFluctuation {
			change.AnnouncedAt = &takenAt
		}
	}
	// Rates are added after classification, because only earlier snapshots count.
	for _, change := range changes {
		s.addRate(change.OldPrice, takenAt)
		s.addRate(change.NewPrice, takenAt)
	}

	latest := changes[0]
	if index := slices.IndexFunc(changes, func(change changeRow) bool { return !change.IsFluctuation }); index >= 0 {
		latest = changes[index]
		s.AnnouncedPrice = latest.NewPrice
	}
	s.ChangedAt, s.LatestPrice, s.IsFluctuating = takenAt, latest.NewPrice, latest.IsFluctuation
	s.updateRange(latest)
	return latest
}

func (s *state) removeExpiredRates(takenAt time.Time) {
	for rate, times := range s.RecentRates {
		s.RecentRates[rate] = slices.DeleteFunc(times, func(changedAt time.Time) bool { return takenAt.Sub(changedAt) > fluctuationWindow })
	}
	maps.DeleteFunc(s.RecentRates, func(_ string, times []time.Time) bool { return len(times) == 0 })
}

func (s *state) isRecurringRate(rate string) bool {
	return len(s.RecentRates[rate]) >= fluctuationChangeCount
}

func (s *state) addRate(rate decimal.Decimal, takenAt time.Time) {
	key := rate.String()
	s.RecentRates[key] = append(s.RecentRates[key], takenAt)
	if len(s.RecentRates[key]) > fluctuationChangeCount {
		s.RecentRates[key] = s.RecentRates[key][1:]
	}
}

// updateRange spans the latest change and every recurring rate, so a rate that was left once does not widen it.
func (s *state) updateRange(latest changeRow) {
	rates := []decimal.Decimal{latest.OldPrice}
	for rate := range s.RecentRates {
		if s.isRecurringRate(rate) {
			rates = append(rates, decimal.RequireFromString(rate))
		}
	}
	s.MinPrice, s.MaxPrice = decimal.Min(latest.NewPrice, rates...), decimal.Max(latest.NewPrice, rates...)
}

// settleRate ends a fluctuation whose rate has held for settlingDuration, and reports whether it did.
func (s *state) settleRate(takenAt time.Time) bool {
	if !s.IsFluctuating || takenAt.Sub(s.ChangedAt) < settlingDuration {
		return false
	}
	s.IsFluctuating = false
	return true
}
