package simulation

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"
	"time"

	"kosong/internal/charger"
	"kosong/internal/district"
)

type generator struct {
	random          *rand.Rand
	usedPostalCodes map[string]bool
	pointCount      int
}

func generateSites(seed uint64, siteCount int) []site {
	g := generator{random: rand.New(rand.NewPCG(seed, 0)), usedPostalCodes: map[string]bool{}}
	sites := make([]site, siteCount)
	var siteTown town
	for index := range sites {
		s := &sites[index]
		s.index, s.seed = index, g.random.Uint64()
		switch {
		case sharedPostalCodeCase.matchesIndex(index):
			previous := sites[index-1]
			s.venue, s.name, s.address, s.postalCode = previous.venue, previous.name, previous.address, previous.postalCode
			s.lat, s.lng = previous.lat, previous.lng
			s.operatorIndex = (previous.operatorIndex + 1) % nationalOperatorCount
		case sharedCoordinateCase.matchesIndex(index):
			g.assignIdentity(s, siteTown)
			s.lat, s.lng = sites[index-1].lat, sites[index-1].lng
		default:
			siteTown = towns[g.pickWeightedIndex(len(towns), func(i int) int { return towns[i].weight })]
			g.assignIdentity(s, siteTown)
			s.lat, s.lng = g.pickCoordinates(siteTown)
		}
		g.assignRates(s)
		g.assignDemand(s)
		g.assignPoints(s)
	}
	return sites
}

func (g *generator) assignIdentity(s *site, t town) {
	s.venue = g.pickVenue(s.index, t)
	s.operatorIndex = g.pickOperatorIndex(s)
	street := pickElement(g.random, t.streets)
	buildingName := pickElement(g.random, namePrefixes) + " " + pickElement(g.random, s.venue.nameSuffixes)
	buildingNumber, postalCode := g.pickPostalCode(t, s.venue)
	s.postalCode = postalCode
	s.address = fmt.Sprintf("%s %s SINGAPORE %s", buildingNumber, street, postalCode)

	blockName := fmt.Sprintf("BLK %s %s", buildingNumber, street)
	isHousing := s.venue == housingVenue
	switch {
	case longNameCase.matchesIndex(s.index) && isHousing:
		s.name = fmt.Sprintf("%s MULTI STOREY CAR PARK %s @ %s", blockName, buildingName, strings.ToUpper(t.district))
	case longNameCase.matchesIndex(s.index):
		s.name = fmt.Sprintf("%s @ %s (EAST WING SEASON AND VISITOR CAR PARK)", buildingName, strings.ToUpper(t.district))
	case isHousing:
		s.name = blockName + pickElement(g.random, []string{"", "", " MULTI STOREY CAR PARK", " " + buildingName})
	default:
		s.name = pickElement(g.random, []string{buildingName, buildingName, "THE " + buildingName, buildingName + " @ " + strings.ToUpper(t.district)})
	}
}

func (g *generator) pickVenue(index int, t town) *venue {
	isLarge := largestSiteCase.matchesIndex(index) || largeSiteCase.matchesIndex(index)
	switch {
	case t.isIndustrial:
		return industrialVenue
	case !isLarge && g.isChosen(t.housingPct):
		return housingVenue
	default:
		return otherVenues[g.pickWeightedIndex(len(otherVenues), func(i int) int { return otherVenues[i].weight })]
	}
}

func (g *generator) pickOperatorIndex(s *site) int {
	if fluctuatingRateCase.matchesIndex(s.index) {
		return fluctuatingOperatorIndex
	}
	if s.venue == housingVenue || revisedRateCase.matchesIndex(s.index) {
		return g.pickWeightedIndex(len(operators), func(i int) int { return operators[i].housingWeight })
	}
	return g.pickWeightedIndex(len(operators), func(i int) int { return operators[i].otherWeight })
}

// pickPostalCode returns an unused postal code. That of a housing block encodes the block's letter and number.
func (g *generator) pickPostalCode(t town, v *venue) (buildingNumber, postalCode string) {
	for {
		if v == housingVenue {
			blockNumber, letterIndex := 1+g.random.IntN(899), max(0, g.random.IntN(9)-4)
			buildingNumber = strconv.Itoa(blockNumber) + []string{"", "A", "B", "C", "D"}[letterIndex]
			postalCode = fmt.Sprintf("%s%d%03d", t.postalSector, letterIndex, blockNumber)
		} else {
			buildingNumber = strconv.Itoa(1 + g.random.IntN(180))
			postalCode = fmt.Sprintf("%s%04d", t.postalSector, 7000+g.random.IntN(3000))
		}
		if !g.usedPostalCodes[postalCode] {
			g.usedPostalCodes[postalCode] = true
			return buildingNumber, postalCode
		}
	}
}

// pickCoordinates rejects points outside the town's planning area, which keeps them on land.
func (g *generator) pickCoordinates(t town) (lat, lng float64) {
	const maxDeviationCount = 2
	areas := district.GetAreas()
	area := areas[slices.IndexFunc(areas, func(a district.Area) bool { return a.Name == t.district })]
	for {
		latOffset, lngOffset := g.random.NormFloat64(), g.random.NormFloat64()
		if math.Hypot(latOffset, lngOffset) > maxDeviationCount {
			continue
		}
		lat = math.Round((t.lat+latOffset*t.latDeviation)*1e6) / 1e6
		lng = math.Round((t.lng+lngOffset*t.lngDeviation)*1e6) / 1e6
		if area.Contains(lat, lng) {
			return lat, lng
		}
	}
}

func (g *generator) assignRates(s *site) {
	if missingRateCase.matchesIndex(s.index) {
		return
	}
	var siteOffset rate
	if s.operatorIndex >= nationalOperatorCount {
		siteOffset = rate(g.random.IntN(13)-6) * 100
	} else if s.venue != housingVenue {
		siteOffset = pickElement(g.random, []rate{0, 0, 545, 545, 1090})
	}
	if acRate := operators[s.operatorIndex].acRate; acRate > 0 {
		s.acRate = acRate + siteOffset
	}
	if dcRate := operators[s.operatorIndex].dcRate; dcRate > 0 {
		s.dcRate = dcRate + min(siteOffset, 545)
	}
}

func (g *generator) assignDemand(s *site) {
	s.popularity = 0.9 * math.Exp(0.5*g.random.NormFloat64())
	if popularCase.matchesIndex(s.index) {
		s.popularity = 3 + 2*g.random.Float64()
	}
	s.cycleOffset = time.Duration(g.random.IntN(121)-60) * time.Minute
}

func (g *generator) assignPoints(s *site) {
	connectorCount := g.pickConnectorCount(s)
	dcCount := 0
	if g.isChosen(s.venue.dcPct) && !fluctuatingRateCase.matchesIndex(s.index) {
		dcCount = min(connectorCount, 2*(1+g.random.IntN(1+connectorCount/5)))
	}
	layout := carPark{level: pickElement(g.random, s.venue.levels), nextLot: 1 + g.random.IntN(240), hasLotNumbers: g.isChosen(95)}

	dcPoint := chargingPoint{plugType: "Combo 2", current: charger.CurrentDC, powerKw: pickElement(g.random, dcPowersKw)}
	g.appendPoints(s, &layout, dcPoint, dcCount, 2)
	if dcCount > 0 && g.isChosen(2) {
		g.appendPoints(s, &layout, chargingPoint{plugType: "CHAdeMO", current: charger.CurrentDC, powerKw: "50"}, 1, 1)
	}
	acPoint := chargingPoint{plugType: "Type 2", current: charger.CurrentAC, powerKw: pickElement(g.random, s.venue.acPowersKw)}
	g.appendPoints(s, &layout, acPoint, connectorCount-dcCount, 2-connectorCount%2)
}

func (g *generator) pickConnectorCount(s *site) int {
	switch {
	case largestSiteCase.matchesIndex(s.index):
		return 60 + 2*g.random.IntN(10)
	case largeSiteCase.matchesIndex(s.index):
		return 14 + 2*g.random.IntN(8)
	case s.venue == housingVenue:
		return pickElement(g.random, []int{3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 6, 6, 6, 6, 7, 12})
	default:
		return pickElement(g.random, []int{1, 2, 2, 2, 2, 2, 2, 2, 2, 3, 4, 4, 4, 4, 4, 4, 5, 6, 8, 10})
	}
}

// appendPoints adds copies of template until they hold connectorCount connectors.
func (g *generator) appendPoints(s *site, layout *carPark, template chargingPoint, connectorCount, connectorsPerPoint int) {
	for remainingCount := connectorCount; remainingCount > 0; remainingCount -= connectorsPerPoint {
		point := template
		g.pointCount++
		for connectorIndex := range min(remainingCount, connectorsPerPoint) {
			id := fmt.Sprintf("SIM%06d-%03d", g.pointCount, connectorIndex+1)
			point.connectors = append(point.connectors, connector{id: id, seed: g.random.Uint64()})
		}
		point.position = layout.allocateLots(len(point.connectors))
		s.points = append(s.points, point)
	}
}

type carPark struct {
	level         string
	nextLot       int
	hasLotNumbers bool
}

// allocateLots returns the feed's position text for the next lotCount lots.
func (c *carPark) allocateLots(lotCount int) string {
	if !c.hasLotNumbers {
		return c.level + " -"
	}
	lots := make([]string, lotCount)
	for index := range lots {
		lots[index] = strconv.Itoa(c.nextLot)
		c.nextLot++
	}
	return c.level + " " + strings.Join(lots, " & ")
}

func (g *generator) isChosen(probabilityPct int) bool {
	return g.random.IntN(100) < probabilityPct
}

func (g *generator) pickWeightedIndex(count int, getWeight func(index int) int) int {
	totalWeight := 0
	for index := range count {
		totalWeight += getWeight(index)
	}
	index := 0
	for remainder := g.random.IntN(totalWeight); remainder >= getWeight(index); index++ {
		remainder -= getWeight(index)
	}
	return index
}

func pickElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}
