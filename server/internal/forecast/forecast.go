// Package forecast predicts whether a charger will have a free connector, and scores those predictions
// on stored samples. docs/forecast.md describes the model.
package forecast

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/pattern"
)

var horizonMinutes = [...]int{15, 30, 60, 120}

// WithheldReason is the reason why a Forecast has no horizons.
type WithheldReason string

// The reasons, in order of precedence.
const (
	ReasonStale               WithheldReason = "stale"
	ReasonUnknown             WithheldReason = "unknown"
	ReasonInsufficientHistory WithheldReason = "insufficientHistory"
)

// Forecast has either Horizons or a WithheldReason.
type Forecast struct {
	// TakenAt is the time of the live status that the forecast starts from.
	TakenAt        time.Time
	Horizons       []Horizon
	WithheldReason WithheldReason
}

// Horizon holds the probability that at least one connector is free Minutes from now.
type Horizon struct {
	Minutes     int
	Probability float64
}

// Get returns the forecast for the connectors that current selects, or charger.ErrNotFound.
func Get(ctx context.Context, db *gorm.DB, cache *NationalCache, chargerID string, current charger.Current, now time.Time) (Forecast, error) {
	live, err := getLiveCharger(ctx, db, chargerID)
	if err != nil {
		return Forecast{}, err
	}
	if now.Sub(live.TakenAt) > charger.MaxSnapshotAge {
		return Forecast{TakenAt: live.TakenAt, WithheldReason: ReasonStale}, nil
	}
	if live.GetCounts(current).Total == 0 {
		return Forecast{TakenAt: live.TakenAt, WithheldReason: ReasonUnknown}, nil
	}

	weeks, err := pattern.GetWeeks(ctx, db, live.Number)
	if err != nil {
		return Forecast{}, err
	}
	national, err := cache.getProfiles(ctx, db, live.TakenAt)
	if err != nil {
		return Forecast{}, err
	}
	chargerHistory, isSufficient := newHistory(weeks, live.TakenAt.Sub(live.FirstSeenAt), current, national)
	if !isSufficient {
		return Forecast{TakenAt: live.TakenAt, WithheldReason: ReasonInsufficientHistory}, nil
	}

	result := Forecast{TakenAt: live.TakenAt}
	for _, minutes := range horizonMinutes {
		// Whole minutes keep the response, and so its ETag, constant within a minute.
		target := now.Truncate(time.Minute).Add(time.Duration(minutes) * time.Minute)
		input := computeFeatures(chargerHistory, live.LiveStatus, current, newInterval(live.TakenAt, target))
		result.Horizons = append(result.Horizons, Horizon{Minutes: minutes, Probability: ServedWeights.predictFree(input)})
	}
	return result, nil
}

type liveCharger struct {
	Number      int32
	FirstSeenAt time.Time
	TakenAt     time.Time
	charger.LiveStatus
}

func getLiveCharger(ctx context.Context, db *gorm.DB, chargerID string) (liveCharger, error) {
	var live liveCharger
	query := db.WithContext(ctx).Raw(`
		SELECT number, first_seen_at, (SELECT max(taken_at) FROM snapshots) AS taken_at, free, total, dc_free, dc_total
		FROM chargers LEFT JOIN live_statuses ON charger_id = id
		WHERE id = ?`, chargerID).Scan(&live)
	if query.Error != nil {
		return liveCharger{}, fmt.Errorf("get live status of charger %q: %w", chargerID, query.Error)
	}
	if query.RowsAffected == 0 {
		return liveCharger{}, charger.ErrNotFound
	}
	live.TakenAt = live.TakenAt.UTC()
	return live, nil
}
