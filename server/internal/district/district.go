// Package district maps coordinates to URA planning areas.
//
// planning_areas.json holds URA's Master Plan 2014 boundaries, under the Singapore Open Data Licence.
// The command in ./generate writes it.
package district

import (
	"cmp"
	_ "embed"
	"fmt"
	"slices"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
)

//go:embed planning_areas.json
var planningAreasJSON []byte

// Area is one planning area, which the app calls a district.
type Area struct {
	Name string
	// Region is North, North-East, East, West or Central.
	Region   string
	Boundary orb.MultiPolygon
	// Bound is the bounding box of Boundary.
	Bound orb.Bound
}

// Contains reports whether the coordinates are inside the area.
func (a Area) Contains(lat, lng float64) bool {
	point := orb.Point{lng, lat}
	return a.Bound.Contains(point) && planar.MultiPolygonContains(a.Boundary, point)
}

var loadAreas = sync.OnceValue(func() []Area {
	collection, err := geojson.UnmarshalFeatureCollection(planningAreasJSON)
	if err != nil {
		panic(fmt.Errorf("decode embedded planning_areas.json: %w", err))
	}
	var areas []Area
	for _, feature := range collection.Features {
		areas = append(areas, Area{
			Name:     feature.Properties.MustString("name"),
			Region:   feature.Properties.MustString("region"),
			Boundary: feature.Geometry.(orb.MultiPolygon),
			Bound:    feature.Geometry.Bound(),
		})
	}
	return areas
})

// GetAreas returns the 55 planning areas, ordered by name. Callers must not modify the result.
func GetAreas() []Area {
	return loadAreas()
}

// FindArea returns the area that contains the coordinates, or else the nearest one.
func FindArea(lat, lng float64) Area {
	areas := GetAreas()
	for _, area := range areas {
		if area.Contains(lat, lng) {
			return area
		}
	}
	// This close to the equator, degrees of latitude and longitude have the same length.
	point := orb.Point{lng, lat}
	return slices.MinFunc(areas, func(a, b Area) int {
		return cmp.Compare(planar.DistanceFrom(a.Boundary, point), planar.DistanceFrom(b.Boundary, point))
	})
}
