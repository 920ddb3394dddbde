// Package network computes the national totals, lists and rankings of the Network tab.
package network

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/pattern"
	"kosong/internal/price"
	"kosong/internal/sample"
)

const (
	newChargerWindow = 30 * 24 * time.Hour
	maxListLength    = 200
	maxRankingLength = 50
)

// Network holds the sections of the Network tab. Removed chargers appear in none.
type Network struct {
	TakenAt           time.Time
	Totals            Totals
	NewChargers       []NewCharger
	PriceChanges      []PriceChangeGroup
	FluctuatingPrices []PriceRangeGroup
	BiggestSites      []ChargerSummary
	Busiest           []RankedCharger
	Quietest          []RankedCharger
}

// Totals holds national counts. Connectors that are not reporting are neither available nor occupied.
type Totals struct {
	ChargerCount   int
	ConnectorCount int
	AvailableCount int
	OccupiedCount  int
}

// Compute aggregates over every charger, so call it once per snapshot and cache the result.
// Pass a repeatable-read transaction to see a single snapshot. Before the first snapshot, it returns the zero Network.
func Compute(ctx context.Context, db *gorm.DB) (Network, error) {
	takenAt, err := sample.GetNewestTime(ctx, db)
	if err != nil || takenAt.IsZero() {
		return Network{}, err
	}
	newest, err := sample.GetSet(ctx, db, takenAt)
	if err != nil {
		return Network{}, err
	}
	chargers, err := listChargers(ctx, db)
	if err != nil {
		return Network{}, err
	}
	changes, err := price.ListChanges(ctx, db, takenAt.Add(-price.Retention), takenAt)
	if err != nil {
		return Network{}, err
	}
	ranges, err := price.ListRanges(ctx, db)
	if err != nil {
		return Network{}, err
	}
	recentSums, err := pattern.GetRecentSums(ctx, db)
	if err != nil {
		return Network{}, err
	}
	snapshotCount, err := sample.CountSetsAfter(ctx, db, takenAt.Add(-pattern.RecentWindow))
	if err != nil {
		return Network{}, err
	}

	network := Network{
		TakenAt:           takenAt,
		Totals:            computeTotals(chargers, newest),
		NewChargers:       truncateList(selectNewChargers(chargers, takenAt.Add(-newChargerWindow), takenAt), maxListLength),
		PriceChanges:      truncateList(groupChanges(chargers, changes), maxListLength),
		FluctuatingPrices: truncateList(groupRanges(chargers, ranges), maxListLength),
		BiggestSites:      rankBiggestSites(chargers),
	}
	candidates := selectCandidates(chargers, recentSums, snapshotCount)
	network.Busiest, network.Quietest = rankBusiest(candidates), rankQuietest(candidates, newest)
	network.truncateGroupMembers()
	return network, nil
}

// ListNewChargers returns every charger first seen in (after, until], newest first, without the baseline.
func ListNewChargers(ctx context.Context, db *gorm.DB, after, until time.Time) ([]NewCharger, error) {
	chargers, err := listChargers(ctx, db)
	if err != nil {
		return nil, err
	}
	return selectNewChargers(chargers, after, until), nil
}

// ListPriceChanges returns all of price.ListChanges in groups, newest first.
func ListPriceChanges(ctx context.Context, db *gorm.DB, after, until time.Time) ([]PriceChangeGroup, error) {
	chargers, err := listChargers(ctx, db)
	if err != nil {
		return nil, err
	}
	changes, err := price.ListChanges(ctx, db, after, until)
	if err != nil {
		return nil, err
	}
	return groupChanges(chargers, changes), nil
}

// listChargers orders by name. Every later sort is stable, so ties keep that order.
func listChargers(ctx context.Context, db *gorm.DB) ([]chargerRow, error) {
	var chargers []chargerRow
	err := db.WithContext(ctx).Raw(`
		SELECT id, number, name, district, operator, connector_count, first_seen_at, is_baseline
		FROM chargers WHERE removed_at IS NULL ORDER BY name COLLATE "C", id COLLATE "C"`).Scan(&chargers).Error
	if err != nil {
		return nil, fmt.Errorf("list chargers: %w", err)
	}
	return chargers, nil
}

func computeTotals(chargers []chargerRow, newest sample.Set) Totals {
	totals := Totals{ChargerCount: len(chargers)}
	for _, row := range chargers {
		totals.ConnectorCount += row.ConnectorCount
	}
	for _, chargerSample := range newest.Samples {
		totals.AvailableCount += chargerSample.Status.Free
		totals.OccupiedCount += chargerSample.Status.Total - chargerSample.Status.Free
	}
	return totals
}

func truncateList[Item any](items []Item, maxLength int) []Item {
	return items[:min(len(items), maxLength)]
}
