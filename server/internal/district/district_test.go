package district_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"kosong/internal/district"
)

func TestGetAreasReturnsEveryPlanningAreaInFiveRegions(t *testing.T) {
	areas := district.GetAreas()

	assert.Len(t, areas, 55)
	for _, area := range areas {
		assert.Contains(t, []string{"North", "North-East", "East", "West", "Central"}, area.Region, area.Name)
	}
}

func TestFindAreaReturnsTheContainingArea(t *testing.T) {
	cases := []struct {
		lat, lng     float64
		name, region string
	}{
		{1.3692, 103.8484, "Ang Mo Kio", "North-East"},
		{1.3331, 103.7422, "Jurong East", "West"},
		{1.3602, 103.9898, "Changi", "East"},
		{1.4370, 103.7865, "Woodlands", "North"},
		{1.2540, 103.8238, "Southern Islands", "Central"},
	}
	for _, expected := range cases {
		t.Run(expected.name, func(t *testing.T) {
			area := district.FindArea(expected.lat, expected.lng)

			assert.Equal(t, expected.name, area.Name)
			assert.Equal(t, expected.region, area.Region)
		})
	}
}

func TestFindAreaReturnsTheNearestAreaForCoordinatesAtSea(t *testing.T) {
	const lat, lng = 1.3000, 103.9400

	area := district.FindArea(lat, lng)

	assert.Equal(t, "Bedok", area.Name)
	assert.False(t, slices.ContainsFunc(district.GetAreas(), func(area district.Area) bool { return area.Contains(lat, lng) }))
}
