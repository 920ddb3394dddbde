package forecast

import (
	"math"
	"time"

	"kosong/internal/charger"
	"kosong/internal/sgtime"
)

// Time constants of a connector's relaxation toward its usual occupancy.
// AC is slower at night, when cars stay plugged in until morning.
const (
	dcTimeConstantMinutes      = 35.0
	acDayTimeConstantMinutes   = 150.0
	acNightTimeConstantMinutes = 500.0
	nightStartHour             = 23
	nightEndHour               = 6
)

// minMarkovProbability bounds the Markov log-odds, which grow without limit with the connector count.
const minMarkovProbability = 0.001

const weightCount = 3

// Weights are the fitted parameters: the intercept, and the coefficients of the Markov log-odds and of
// the reciprocal of the connector count.
type Weights [weightCount]float64

// ServedWeights are the weights that `kosong backtest --split-date 2026-09-27` fits on LTA's recorded snapshots.
var ServedWeights = Weights{0.88, 0.92, -1.25}

// interval holds what the predictions from one snapshot to one target time have in common.
type interval struct {
	targetKernel *kernel
	// decays holds, for each of connectorCurrents, the share of the live state that remains at the target time.
	decays [len(connectorCurrents)]float64
}

func newInterval(takenAt, target time.Time) interval {
	result := interval{targetKernel: newKernel(target)}
	for index, current := range connectorCurrents {
		exponent := 0.0
		for instant := takenAt; instant.Before(target); instant = instant.Add(time.Minute) {
			exponent -= 1 / getTimeConstantMinutes(current, instant)
		}
		result.decays[index] = math.Exp(exponent)
	}
	return result
}

func getTimeConstantMinutes(current charger.Current, instant time.Time) float64 {
	if current == charger.CurrentDC {
		return dcTimeConstantMinutes
	}
	if hour := instant.In(sgtime.Location).Hour(); hour >= nightStartHour || hour < nightEndHour {
		return acNightTimeConstantMinutes
	}
	return acDayTimeConstantMinutes
}

// features gives the log-odds that every connector is occupied, as offset + Weights · values.
type features struct {
	offset float64
	values [weightCount]float64
}

// computeFeatures describes the connectors that current selects. At least one of them must have a known status.
//
// Each connector is a two-state Markov chain, and the chains are independent. That is accurate for short intervals
// and too confident for long ones, so the fitted correction takes over as the live state decays.
func computeFeatures(chargerHistory history, status charger.LiveStatus, current charger.Current, span interval) features {
	connectorCount := float64(status.GetCounts(current).Total)
	fullProbability, meanDecay := 1.0, 0.0
	for index, connectorCurrent := range connectorCurrents {
		counts := status.GetCounts(connectorCurrent)
		if counts.Total == 0 || (current != charger.CurrentAll && current != connectorCurrent) {
			continue
		}
		decay := span.decays[index]
		usualOccupancy := chargerHistory.charger[index].estimateOccupancy(chargerHistory.national[index], span.targetKernel)
		freeToOccupied := (1 - decay) * usualOccupancy
		occupiedToOccupied := freeToOccupied + decay
		fullProbability *= math.Pow(freeToOccupied, float64(counts.Free)) * math.Pow(occupiedToOccupied, float64(counts.Total-counts.Free))
		meanDecay += decay * float64(counts.Total) / connectorCount
	}

	markovLogOdds := toLogOdds(minMarkovProbability + (1-2*minMarkovProbability)*fullProbability)
	correctionShare := 1 - meanDecay
	return features{
		offset: meanDecay * markovLogOdds,
		values: [weightCount]float64{correctionShare, correctionShare * markovLogOdds, correctionShare / connectorCount},
	}
}

// predictFree returns the probability that at least one connector is free.
func (w Weights) predictFree(input features) float64 {
	fullLogOdds := input.offset
	for index, value := range input.values {
		fullLogOdds += w[index] * value
	}
	return 1 - toProbability(fullLogOdds)
}

func toLogOdds(probability float64) float64 {
	return math.Log(probability / (1 - probability))
}

func toProbability(logOdds float64) float64 {
	return 1 / (1 + math.Exp(-logOdds))
}
