// Package simulation generates a charging network that resembles Singapore's, and its feed snapshot at any time.
// Equal options always give the same network, and a snapshot depends only on the network and the time.
package simulation

import (
	"fmt"
	"time"
)

const (
	// DefaultChargerCount is about the size of the real network.
	DefaultChargerCount = 2800
	// MinChargerCount is the smallest network that has every special case.
	MinChargerCount = 20
	// MaxChargerCount keeps the largest town well within the postal codes of its sector.
	MaxChargerCount = 40_000

	day = 24 * time.Hour
	// HistoryLength is the time from Options.StartsAt until the network reaches Options.ChargerCount.
	HistoryLength = 56 * day

	// A network of the default size gains a charger every 30 hours; a small one must still have new chargers to show.
	defaultOpeningInterval = 30 * time.Hour
	maxOpeningInterval     = 5 * day
	growthDuration         = 365 * day
	closureDelay           = 40 * day
)

// Options selects a network.
type Options struct {
	Seed uint64
	// ChargerCount is the number of chargers that have opened by StartsAt + HistoryLength.
	ChargerCount int
	// StartsAt anchors openings, closures and price changes. Connector status does not depend on it.
	StartsAt time.Time
}

// Network is immutable and safe for concurrent use.
type Network struct {
	startsAt time.Time
	sites    []site
}

// NewNetwork generates the network that options selects.
func NewNetwork(options Options) (*Network, error) {
	if options.ChargerCount < MinChargerCount || options.ChargerCount > MaxChargerCount {
		return nil, fmt.Errorf("charger count %d is outside the range %d to %d", options.ChargerCount, MinChargerCount, MaxChargerCount)
	}
	openingInterval := min(maxOpeningInterval, defaultOpeningInterval*DefaultChargerCount/time.Duration(options.ChargerCount))
	sites := generateSites(options.Seed, options.ChargerCount+int(growthDuration/openingInterval))
	lastOpeningAt := options.StartsAt.Add(HistoryLength - openingInterval/2)
	for index := range sites {
		sites[index].opensAt = lastOpeningAt.Add(time.Duration(index+1-options.ChargerCount) * openingInterval)
		if closedCase.matchesIndex(index) {
			sites[index].closesAt = options.StartsAt.Add(closureDelay)
		}
	}
	return &Network{startsAt: options.StartsAt, sites: sites}, nil
}
