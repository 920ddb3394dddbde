package forecast

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/pattern"
	"kosong/internal/sample"
)

// historyAccumulator rebuilds in memory the pattern sums as they were at a past time, which only moves forward.
type historyAccumulator struct {
	db *gorm.DB
	// until is the time up to which samples have been added, inclusive.
	until    time.Time
	chargers map[int32]*chargerSums
	national sums
}

type sums struct {
	occupancy pattern.Weeks
	// full counts a sample as 1 if no connector is free and as 0 otherwise. Only the baseline uses it.
	full pattern.Week
}

type chargerSums struct {
	sums
	firstSeenAt time.Time
}

func (s *sums) addSample(takenAt time.Time, status charger.LiveStatus) {
	s.occupancy.AddSample(takenAt, status)
	weekday, bucket := pattern.GetBucket(takenAt)
	s.full[weekday][bucket] = s.full[weekday][bucket].Add(pattern.NewSum(charger.Counts{Free: min(status.Free, 1), Total: 1}))
}

func newHistoryAccumulator(ctx context.Context, db *gorm.DB) (*historyAccumulator, error) {
	var rows []struct {
		Number      int32
		FirstSeenAt time.Time
	}
	if err := db.WithContext(ctx).Raw("SELECT number, first_seen_at FROM chargers").Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list chargers: %w", err)
	}
	accumulator := &historyAccumulator{db: db, chargers: make(map[int32]*chargerSums, len(rows))}
	for _, row := range rows {
		accumulator.chargers[row.Number] = &chargerSums{firstSeenAt: row.FirstSeenAt}
	}
	return accumulator, nil
}

// advanceTo adds the samples taken up to and including until.
func (a *historyAccumulator) advanceTo(ctx context.Context, until time.Time) error {
	for set, err := range sample.StreamSets(ctx, a.db, a.until, until) {
		if err != nil {
			return err
		}
		for _, chargerSample := range set.Samples {
			accumulated, isKnown := a.chargers[chargerSample.ChargerNumber]
			if !isKnown {
				return fmt.Errorf("sample set %s has unknown charger number %d", set.TakenAt.Format(time.RFC3339), chargerSample.ChargerNumber)
			}
			accumulated.addSample(set.TakenAt, chargerSample.Status)
			a.national.addSample(set.TakenAt, chargerSample.Status)
		}
	}
	a.until = until
	return nil
}

// buildHistories returns, by charger number, the history of each charger that the API would not withhold.
func (a *historyAccumulator) buildHistories() map[int32]history {
	national := newNationalProfiles(&a.national.occupancy)
	histories := make(map[int32]history, len(a.chargers))
	for number, accumulated := range a.chargers {
		if chargerHistory, isSufficient := newHistory(&accumulated.occupancy, a.until.Sub(accumulated.firstSeenAt), charger.CurrentAll, national); isSufficient {
			histories[number] = chargerHistory
		}
	}
	return histories
}

// patternBaseline ignores the live status: it smooths each charger's rate of being full as the model smooths occupancy.
type patternBaseline struct {
	chargers map[int32]*profile
	national *profile
}

func (a *historyAccumulator) buildPatternBaseline() patternBaseline {
	baseline := patternBaseline{chargers: make(map[int32]*profile, len(a.chargers)), national: newNationalProfile(&a.national.full)}
	for number, accumulated := range a.chargers {
		baseline.chargers[number] = newChargerProfile(&accumulated.full, a.until.Sub(accumulated.firstSeenAt))
	}
	return baseline
}

func (b patternBaseline) predictFree(chargerNumber int32, span interval) float64 {
	return 1 - b.chargers[chargerNumber].estimateOccupancy(b.national, span.targetKernel)
}
