package charger

import (
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"kosong/internal/district"
)

const (
	// locationHoldDuration is how long a different location must be published before it replaces the stored one.
	locationHoldDuration = 24 * time.Hour
	// maxSiteDistanceMeters separates two entrances of one site from two sites with one postal code.
	maxSiteDistanceMeters = 250
)

// updateLocation keeps a charger's location stable while the feed alternates between several.
func (c *Charger) updateLocation(observed observation, takenAt time.Time) {
	isUnderOwnName := observed.name != "" && observed.locationName == observed.name
	isPending := c.PendingLocation != nil && c.PendingLocation.Location == observed.location
	switch {
	case observed.location == c.Location:
		c.IsLocationConfirmed = c.IsLocationConfirmed || isUnderOwnName
		c.PendingLocation = nil
	case observed.key.postalCode != c.PostalCode,
		isUnderOwnName && !c.IsLocationConfirmed,
		isPending && takenAt.Sub(c.PendingLocation.Since) >= locationHoldDuration:
		area := district.FindArea(observed.location.Lat, observed.location.Lng)
		c.Location, c.District, c.Region = observed.location, area.Name, area.Region
		c.IsLocationConfirmed = isUnderOwnName
		c.PendingLocation = nil
	case c.IsLocationConfirmed && observed.name == c.Name && !isUnderOwnName && !isSameSite(observed.location, c.Location):
		// This is another site with the same postal code, however long it is published.
		c.PendingLocation = nil
	case !isPending:
		c.PendingLocation = &PendingLocation{Location: observed.location, Since: takenAt}
	}
}

func isSameSite(a, b Location) bool {
	return geo.Distance(orb.Point{a.Lng, a.Lat}, orb.Point{b.Lng, b.Lat}) <= maxSiteDistanceMeters
}
