package simulation

import (
	"iter"
	"time"

	"kosong/internal/charger"
	"kosong/internal/lta"
)

// BuildFile returns the feed file that LTA would publish at the given time.
func (n *Network) BuildFile(at time.Time) lta.File {
	file := lta.File{LastUpdatedTime: lta.FormatTime(at)}
	for s := range n.listSites(at) {
		// Operators that share a postal code are adjacent, and share one location in the feed.
		if len(file.Locations) == 0 || file.Locations[len(file.Locations)-1].PostalCode != s.postalCode {
			file.Locations = append(file.Locations, lta.Location{
				Name: s.name, Address: s.address, PostalCode: s.postalCode, Latitude: s.lat, Longitude: s.lng,
			})
		}
		location := &file.Locations[len(file.Locations)-1]
		for index := range s.points {
			location.ChargingPoints = append(location.ChargingPoints, n.buildPoint(s, &s.points[index], at))
		}
	}
	return file
}

// ListLiveStatuses yields the counts that BuildFile's result would give, at a fraction of its cost.
// The key is the id of the charger's first connector, because only the collector assigns charger ids.
func (n *Network) ListLiveStatuses(at time.Time) iter.Seq2[string, charger.LiveStatus] {
	return func(yield func(string, charger.LiveStatus) bool) {
		for s := range n.listSites(at) {
			if !yield(s.points[0].connectors[0].id, s.countConnectors(at)) {
				return
			}
		}
	}
}

// ListOccupiedSince yields the id of each connector that is occupied at the given time, and the time at which
// five-minute polls would first have seen it so. It omits connectors that have been occupied for over a day.
func (n *Network) ListOccupiedSince(at time.Time) iter.Seq2[string, time.Time] {
	return func(yield func(string, time.Time) bool) {
		for s := range n.listSites(at) {
			for index := range s.points {
				point := &s.points[index]
				for _, c := range point.connectors {
					if since, isFound := s.findOccupiedSince(point, c, at); isFound && !yield(c.id, since) {
						return
					}
				}
			}
		}
	}
}

func (n *Network) listSites(at time.Time) iter.Seq[*site] {
	return func(yield func(*site) bool) {
		for index := range n.sites {
			if s := &n.sites[index]; s.isListed(at) && !yield(s) {
				return
			}
		}
	}
}

func (n *Network) buildPoint(s *site, point *chargingPoint, at time.Time) lta.ChargingPoint {
	plugType := lta.PlugType{PlugType: point.plugType, Current: string(point.current), PowerRating: point.powerKw}
	plugType.Price, plugType.PriceType = n.getRate(s, point.current, at).formatPrice()
	for _, c := range point.connectors {
		plugType.Connectors = append(plugType.Connectors, lta.Connector{ID: c.id, Status: s.getStatus(point, c, at)})
	}
	return lta.ChargingPoint{
		Operator:  operators[s.operatorIndex].legalName,
		Position:  point.position,
		Name:      s.name,
		PlugTypes: []lta.PlugType{plugType},
	}
}

func (s *site) countConnectors(at time.Time) charger.LiveStatus {
	var counts charger.LiveStatus
	for index := range s.points {
		point := &s.points[index]
		var free, total int
		for _, c := range point.connectors {
			switch s.getStatus(point, c, at) {
			case lta.StatusAvailable:
				free++
				total++
			case lta.StatusOccupied:
				total++
			}
		}
		counts.Free += free
		counts.Total += total
		if point.current == charger.CurrentDC {
			counts.DCFree += free
			counts.DCTotal += total
		}
	}
	return counts
}
