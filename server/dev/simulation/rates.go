package simulation

import (
	"fmt"
	"time"

	"kosong/internal/charger"
)

const (
	// The national operators revise their tariffs in turn, so any 30 days contain two or three such revisions.
	tariffRevisionInterval = 13 * day
	tariffLifetime         = nationalOperatorCount * tariffRevisionInterval
	siteRateLifetime       = 28 * day

	// FluctuationInterval is the time for which a fluctuating rate holds each of its two values.
	FluctuationInterval      = 15 * time.Minute
	fluctuationDiscount rate = 700
)

// Successive revisions cycle through these offsets, so rates rise and fall but stay in a realistic range.
var (
	tariffOffsets   = []rate{0, 218, -109, 109}
	siteRateOffsets = []rate{0, 500, -400, 300, -600}
)

func (n *Network) getRate(s *site, current charger.Current, at time.Time) rate {
	siteRate := s.acRate
	if current == charger.CurrentDC {
		siteRate = s.dcRate
	}
	elapsed := max(0, at.Sub(n.startsAt))
	switch {
	case siteRate == 0:
		return 0
	case fluctuatingRateCase.matchesIndex(s.index):
		return siteRate - fluctuationDiscount*rate(elapsed/FluctuationInterval%2)
	case revisedRateCase.matchesIndex(s.index):
		revision := uint64((elapsed + time.Duration(s.seed%uint64(siteRateLifetime))) / siteRateLifetime)
		return siteRate + siteRateOffsets[(s.seed+revision)%uint64(len(siteRateOffsets))]
	case s.operatorIndex < nationalOperatorCount:
		revision := int((elapsed + time.Duration(s.operatorIndex)*tariffRevisionInterval) / tariffLifetime)
		return siteRate + tariffOffsets[revision*(1+s.operatorIndex%2)%len(tariffOffsets)]
	default:
		return siteRate
	}
}

// formatPrice returns the feed's price and priceType fields.
func (r rate) formatPrice() (price, priceType string) {
	if r == 0 {
		return "", ""
	}
	return fmt.Sprintf("%d.%04d", r/10_000, r%10_000), "kWh"
}
