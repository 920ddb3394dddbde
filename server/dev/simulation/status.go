package simulation

import (
	"time"

	"kosong/internal/charger"
	"kosong/internal/lta"
	"kosong/internal/sgtime"
)

const (
	dcSessionLength = 35 * time.Minute
	maxOccupancy    = 0.96

	outageLength               = 18 * time.Hour
	siteOutageProbability      = 0.008
	connectorOutageProbability = 0.012
)

// Each salt derives an independent sequence from one seed.
const (
	boundarySalt uint64 = iota + 1
	occupancySalt
	outageSalt
)

// getStatus returns a value of lta.Connector.Status.
// It divides time into sessions of irregular length and decides each session once, from the demand at its
// midpoint. A status therefore persists between polls without any stored state.
func (s *site) getStatus(point *chargingPoint, c connector, at time.Time) string {
	if notReportingCase.matchesIndex(s.index) ||
		isInOutage(s.seed, siteOutageProbability, at) || isInOutage(c.seed, connectorOutageProbability, at) {
		return lta.StatusUnknown
	}
	sessionLength := s.venue.acSessionLength
	if point.current == charger.CurrentDC {
		sessionLength = dcSessionLength
	}
	sessionIndex, midpoint := findSession(c.seed, sessionLength, at)
	if hashToFraction(c.seed, occupancySalt, sessionIndex) < s.getOccupancy(midpoint) {
		return lta.StatusOccupied
	}
	return lta.StatusAvailable
}

func (s *site) findOccupiedSince(point *chargingPoint, c connector, at time.Time) (since time.Time, isFound bool) {
	const pollInterval = 5 * time.Minute
	for age := time.Duration(0); age <= day; age += pollInterval {
		if s.getStatus(point, c, at.Add(-age)) != lta.StatusOccupied {
			return at.Add(pollInterval - age), age > 0
		}
	}
	return time.Time{}, false
}

func (s *site) getOccupancy(at time.Time) float64 {
	localTime := at.Add(s.cycleOffset).In(sgtime.Location)
	cycle := &s.venue.weekday
	if weekday := localTime.Weekday(); weekday == time.Saturday || weekday == time.Sunday {
		cycle = &s.venue.weekend
	}
	hour, minute, _ := localTime.Clock()
	occupancyPct := cycle[hour] + (cycle[(hour+1)%24]-cycle[hour])*float64(minute)/60
	return min(maxOccupancy, s.popularity*occupancyPct/100)
}

// findSession returns the session that contains at. Session n starts at a pseudorandom time in the nth interval of meanLength.
func findSession(seed uint64, meanLength time.Duration, at time.Time) (index int64, midpoint time.Time) {
	lengthSeconds := int64(meanLength / time.Second)
	getStart := func(index int64) int64 {
		return index*lengthSeconds + int64(hashToFraction(seed, boundarySalt, index)*float64(lengthSeconds))
	}
	index = at.Unix() / lengthSeconds
	if at.Unix() < getStart(index) {
		index--
	}
	return index, time.Unix((getStart(index)+getStart(index+1))/2, 0)
}

func isInOutage(seed uint64, probability float64, at time.Time) bool {
	const lengthSeconds = int64(outageLength / time.Second)
	phaseSeconds := int64(seed % uint64(lengthSeconds))
	return hashToFraction(seed, outageSalt, (at.Unix()+phaseSeconds)/lengthSeconds) < probability
}

// hashToFraction maps its arguments to a uniform value in [0, 1) with the SplitMix64 finalizer.
func hashToFraction(seed, salt uint64, index int64) float64 {
	hash := seed + (uint64(index)<<8|salt)*0x9e3779b97f4a7c15
	hash = (hash ^ hash>>30) * 0xbf58476d1ce4e5b9
	hash = (hash ^ hash>>27) * 0x94d049bb133111eb
	return float64((hash^hash>>31)>>11) / (1 << 53)
}
