// Package sample stores the connector counts of every charger at each snapshot.
package sample

import (
	"time"

	"kosong/internal/charger"
)

// Sample holds one charger's counts at one time.
type Sample struct {
	ChargerNumber int32
	Status        charger.LiveStatus
}

// Set holds the samples of one snapshot. A stored set is ordered by ChargerNumber and has no sample with a Total of 0.
type Set struct {
	TakenAt time.Time
	Samples []Sample
}

// NewSet returns the counts of every charger after the snapshot.
func NewSet(transition charger.SnapshotTransition) Set {
	samples := make([]Sample, len(transition.Chargers))
	for index, chargerTransition := range transition.Chargers {
		samples[index] = Sample{ChargerNumber: chargerTransition.Number, Status: chargerTransition.Status}
	}
	return Set{TakenAt: transition.TakenAt, Samples: samples}
}
