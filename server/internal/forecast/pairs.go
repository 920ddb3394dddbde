package forecast

import (
	"context"
	"math/rand/v2"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/sample"
)

// Band is a range of horizons, inclusive at both ends.
type Band struct {
	MinMinutes int
	MaxMinutes int
}

var bands = [...]Band{{5, 60}, {61, 240}, {241, 480}}

// A pair is two snapshots: the model starts from origin and predicts target.
type pair struct {
	origin, target time.Time
}

// selectPairs returns the pairs of the ascending times that lie in band, and their count. If the count exceeds
// maxPairCount, it returns a uniform random sample of that size, the same on every run.
func selectPairs(times []time.Time, band Band, maxPairCount int) (selected []pair, availableCount int) {
	random := rand.New(rand.NewPCG(1, 1))
	for originIndex, origin := range times {
		for _, target := range times[originIndex+1:] {
			minutes := int(target.Sub(origin).Minutes())
			if minutes > band.MaxMinutes {
				break
			}
			if minutes < band.MinMinutes {
				continue
			}
			// Reservoir sampling. A fixed stride could coincide with the poll interval and select one horizon only.
			availableCount++
			if len(selected) < maxPairCount {
				selected = append(selected, pair{origin, target})
			} else if index := random.IntN(availableCount); index < maxPairCount {
				selected[index] = pair{origin, target}
			}
		}
	}
	return selected, availableCount
}

// A transition is one charger's status at both ends of a pair.
type transition struct {
	chargerNumber  int32
	origin, target charger.LiveStatus
}

// loadTransitions returns the chargers that have a sample in both snapshots.
func loadTransitions(ctx context.Context, db *gorm.DB, snapshots pair) ([]transition, error) {
	origin, err := sample.GetSet(ctx, db, snapshots.origin)
	if err != nil {
		return nil, err
	}
	target, err := sample.GetSet(ctx, db, snapshots.target)
	if err != nil {
		return nil, err
	}
	targetStatuses := make(map[int32]charger.LiveStatus, len(target.Samples))
	for _, targetSample := range target.Samples {
		targetStatuses[targetSample.ChargerNumber] = targetSample.Status
	}
	transitions := make([]transition, 0, len(origin.Samples))
	for _, originSample := range origin.Samples {
		if targetStatus, isFound := targetStatuses[originSample.ChargerNumber]; isFound {
			transitions = append(transitions, transition{originSample.ChargerNumber, originSample.Status, targetStatus})
		}
	}
	return transitions, nil
}

// getOutcome returns 1 if status has a free connector, and 0 otherwise.
func getOutcome(status charger.LiveStatus) float64 {
	return float64(min(status.Free, 1))
}
