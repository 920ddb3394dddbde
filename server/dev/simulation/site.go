package simulation

import (
	"time"

	"kosong/internal/charger"
)

// site is one operator at one postal code, which the collector stores as one charger.
type site struct {
	index          int
	seed           uint64
	venue          *venue
	operatorIndex  int
	name           string
	address        string
	postalCode     string
	lat, lng       float64
	acRate, dcRate rate
	points         []chargingPoint
	// popularity scales the venue's occupancy, and cycleOffset shifts its daily cycle.
	popularity  float64
	cycleOffset time.Duration
	opensAt     time.Time
	// closesAt is zero for a site that stays open.
	closesAt time.Time
}

type chargingPoint struct {
	position   string
	plugType   string
	current    charger.Current
	powerKw    string
	connectors []connector
}

type connector struct {
	id   string
	seed uint64
}

func (s *site) isListed(at time.Time) bool {
	return !at.Before(s.opensAt) && (s.closesAt.IsZero() || at.Before(s.closesAt))
}

// specialCase selects sites by index instead of by chance, so that a small network has each case too.
type specialCase struct{ firstIndex, interval int }

func (c specialCase) matchesIndex(index int) bool {
	return index%c.interval == c.firstIndex
}

var (
	largestSiteCase      = specialCase{0, 1400}
	largeSiteCase        = specialCase{1, 150}
	longNameCase         = specialCase{2, 60}
	sharedPostalCodeCase = specialCase{3, 70}
	sharedCoordinateCase = specialCase{4, 60}
	closedCase           = specialCase{5, 900}
	missingRateCase      = specialCase{6, 200}
	fluctuatingRateCase  = specialCase{7, 40}
	revisedRateCase      = specialCase{8, 70}
	notReportingCase     = specialCase{9, 110}
	popularCase          = specialCase{10, 25}
)
