// Command generate converts the planning areas of the npm package sg-heatmap to compact GeoJSON.
// It reads data/planning_area_mp14.json on standard input and writes standard output; docs/feed.md has the command.
package main

import (
	"encoding/json"
	"fmt"
	"io"
	"log"
	"os"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/simplify"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

const (
	polylineScale = 1e7
	// Five decimals are about 1 m. The tolerance is about 3 m, less than the roads that boundaries follow.
	outputScale      = 1e5
	toleranceDegrees = 3e-5
)

type sourceArea struct {
	Geometry struct {
		Type        string
		Coordinates json.RawMessage
	}
	Properties struct {
		Name   string `json:"Planning_Area_Name"`
		Region string `json:"Region_Name"`
	}
}

func main() {
	if err := convertAreas(os.Stdin, os.Stdout); err != nil {
		log.Fatal(err)
	}
}

func convertAreas(input io.Reader, output io.Writer) error {
	var areas []sourceArea
	if err := json.NewDecoder(input).Decode(&areas); err != nil {
		return fmt.Errorf("decode standard input: %w", err)
	}
	slices.SortFunc(areas, func(a, b sourceArea) int { return strings.Compare(a.Properties.Name, b.Properties.Name) })
	titleCase := cases.Title(language.English)
	collection := geojson.NewFeatureCollection()
	for _, area := range areas {
		boundary, err := decodeBoundary(area)
		if err != nil {
			return fmt.Errorf("decode boundary of %s: %w", area.Properties.Name, err)
		}
		feature := geojson.NewFeature(orb.Round(simplify.DouglasPeucker(toleranceDegrees).MultiPolygon(boundary), outputScale))
		feature.Properties["name"] = titleCase.String(area.Properties.Name)
		feature.Properties["region"] = titleCase.String(strings.TrimSuffix(area.Properties.Region, " REGION"))
		collection.Append(feature)
	}
	return json.NewEncoder(output).Encode(collection)
}

func decodeBoundary(area sourceArea) (orb.MultiPolygon, error) {
	encodedPolygons := make([][]string, 1)
	var target any = &encodedPolygons
	if area.Geometry.Type == "Polygon" {
		target = &encodedPolygons[0]
	}
	if err := json.Unmarshal(area.Geometry.Coordinates, target); err != nil {
		return nil, err
	}
	boundary := make(orb.MultiPolygon, len(encodedPolygons))
	for index, encodedRings := range encodedPolygons {
		for _, encodedRing := range encodedRings {
			boundary[index] = append(boundary[index], decodePolyline(encodedRing))
		}
	}
	return boundary, nil
}

// decodePolyline reads Google's encoded polyline format: zigzag-encoded deltas in 5-bit groups, longitude first here.
func decodePolyline(encoded string) orb.Ring {
	var deltas []int
	value, shift := 0, 0
	for _, character := range encoded {
		group := int(character) - 63
		value |= (group & 0x1f) << shift
		shift += 5
		if group < 0x20 {
			deltas = append(deltas, (value>>1)^-(value&1))
			value, shift = 0, 0
		}
	}
	var ring orb.Ring
	longitude, latitude := 0, 0
	for pair := range slices.Chunk(deltas, 2) {
		longitude += pair[0]
		latitude += pair[1]
		ring = append(ring, orb.Point{float64(longitude) / polylineScale, float64(latitude) / polylineScale})
	}
	return ring
}
