package forecast

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/sample"
	"kosong/internal/sgtime"
)

// Eight weeks of five-minute samples hold 1.5 million pairs. These limits per band bound the time and memory.
const (
	maxTrainingPairCount = 100
	maxScoredPairCount   = 500
)

const minTrainingCaseCount = 500

// ErrInsufficientData means that the samples on one side of the split are too few.
var ErrInsufficientData = errors.New("insufficient data")

// Report is the result of a backtest.
type Report struct {
	Weights           Weights
	TrainingCaseCount int
	Bands             [len(bands)]BandScore
	// Calibration pools all bands.
	Calibration Calibration
}

// RunBacktest takes history and weights from the samples before split, and scores the forecast for all connectors
// on the pairs of snapshots from split on. It skips the chargers that the API would withhold at split.
func RunBacktest(ctx context.Context, db *gorm.DB, split time.Time) (Report, error) {
	var report Report
	// A running collector deletes the oldest samples, so all reads share one database snapshot.
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		report, err = buildReport(ctx, tx, split)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}

func buildReport(ctx context.Context, db *gorm.DB, split time.Time) (Report, error) {
	trainingTimes, testTimes, err := splitSampleTimes(ctx, db, split)
	if err != nil {
		return Report{}, err
	}
	accumulator, err := newHistoryAccumulator(ctx, db)
	if err != nil {
		return Report{}, err
	}
	cases, err := collectTrainingCases(ctx, db, accumulator, trainingTimes)
	if err != nil {
		return Report{}, err
	}
	if len(cases) < minTrainingCaseCount {
		return Report{}, fmt.Errorf("%w: the fit needs %d cases between the first week of samples (from %s) and the split, found %d",
			ErrInsufficientData, minTrainingCaseCount, formatTime(trainingTimes[0]), len(cases))
	}
	report := Report{TrainingCaseCount: len(cases)}
	if report.Weights, err = fitWeights(cases); err != nil {
		return Report{}, err
	}

	if err := accumulator.advanceTo(ctx, trainingTimes[len(trainingTimes)-1]); err != nil {
		return Report{}, err
	}
	if err := report.scorePairs(ctx, db, accumulator, testTimes); err != nil {
		return Report{}, err
	}
	return report, nil
}

func splitSampleTimes(ctx context.Context, db *gorm.DB, split time.Time) (before, after []time.Time, err error) {
	times, err := sample.ListTimes(ctx, db)
	if err != nil {
		return nil, nil, err
	}
	if len(times) == 0 {
		return nil, nil, fmt.Errorf("%w: the database has no samples", ErrInsufficientData)
	}
	splitIndex, _ := slices.BinarySearchFunc(times, split, time.Time.Compare)
	if splitIndex == 0 || splitIndex == len(times) {
		return nil, nil, fmt.Errorf("%w: split %s is outside the samples, which span %s to %s",
			ErrInsufficientData, formatTime(split), formatTime(times[0]), formatTime(times[len(times)-1]))
	}
	return times[:splitIndex], times[splitIndex:], nil
}

// collectTrainingCases gives each case the history up to its origin, as the API would have had it.
// A history that included the target would leak the outcome and make the fit over-trust the pattern.
func collectTrainingCases(ctx context.Context, db *gorm.DB, accumulator *historyAccumulator, times []time.Time) ([]trainingCase, error) {
	firstOriginIndex, _ := slices.BinarySearchFunc(times, times[0].Add(weekDuration), time.Time.Compare)
	var pairs []pair
	for _, band := range bands {
		bandPairs, _ := selectPairs(times[firstOriginIndex:], band, maxTrainingPairCount)
		pairs = append(pairs, bandPairs...)
	}
	slices.SortStableFunc(pairs, func(a, b pair) int { return a.origin.Compare(b.origin) })

	var cases []trainingCase
	for _, snapshots := range pairs {
		if err := accumulator.advanceTo(ctx, snapshots.origin); err != nil {
			return nil, err
		}
		transitions, err := loadTransitions(ctx, db, snapshots)
		if err != nil {
			return nil, err
		}
		histories, span := accumulator.buildHistories(), newInterval(snapshots.origin, snapshots.target)
		for _, change := range transitions {
			if chargerHistory, isServed := histories[change.chargerNumber]; isServed {
				cases = append(cases, trainingCase{computeFeatures(chargerHistory, change.origin, charger.CurrentAll, span), getOutcome(change.target)})
			}
		}
	}
	return cases, nil
}

func (r *Report) scorePairs(ctx context.Context, db *gorm.DB, accumulator *historyAccumulator, times []time.Time) error {
	histories, baseline := accumulator.buildHistories(), accumulator.buildPatternBaseline()
	caseCount := 0
	for bandIndex, band := range bands {
		pairs, availableCount := selectPairs(times, band, maxScoredPairCount)
		score := BandScore{Band: band, PairCount: len(pairs), AvailablePairCount: availableCount}
		for _, snapshots := range pairs {
			transitions, err := loadTransitions(ctx, db, snapshots)
			if err != nil {
				return err
			}
			span := newInterval(snapshots.origin, snapshots.target)
			for _, change := range transitions {
				chargerHistory, isServed := histories[change.chargerNumber]
				if !isServed {
					continue
				}
				input, outcome := computeFeatures(chargerHistory, change.origin, charger.CurrentAll, span), getOutcome(change.target)
				probability := r.Weights.predictFree(input)
				r.Calibration.addCase(probability, outcome)
				score.Model.add(computeSquaredError(probability, outcome))
				score.Served.add(computeSquaredError(ServedWeights.predictFree(input), outcome))
				score.Persistence.add(computeSquaredError(getOutcome(change.origin), outcome))
				score.Pattern.add(computeSquaredError(baseline.predictFree(change.chargerNumber, span), outcome))
			}
		}
		r.Bands[bandIndex] = score
		caseCount += score.Model.GetCount()
	}
	if caseCount == 0 {
		return fmt.Errorf("%w: the %d snapshots from the split on have no pair %d to %d minutes apart with a charger to score",
			ErrInsufficientData, len(times), bands[0].MinMinutes, bands[len(bands)-1].MaxMinutes)
	}
	return nil
}

func formatTime(instant time.Time) string {
	return instant.In(sgtime.Location).Format("2006-01-02 15:04 MST")
}
