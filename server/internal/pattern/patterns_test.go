package pattern

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kosong/internal/charger"
)

func buildSum(sampleCount, occupancyPct int) Sum {
	var sum Sum
	for range sampleCount {
		sum = sum.Add(NewSum(charger.Counts{Free: 100 - occupancyPct, Total: 100}))
	}
	return sum
}

// buildDay gives both buckets of every hour 4 samples, at defaultPct unless pctByHour has the hour.
func buildDay(defaultPct int, pctByHour map[int]int) [BucketCount]Sum {
	var day [BucketCount]Sum
	for bucket := range day {
		occupancyPct, exists := pctByHour[bucket/2]
		if !exists {
			occupancyPct = defaultPct
		}
		day[bucket] = buildSum(4, occupancyPct)
	}
	return day
}

func TestBucketNeedsFourSamples(t *testing.T) {
	week := Week{time.Sunday: {buildSum(3, 50), buildSum(4, 50)}}

	sunday := buildPatterns(&week).Weekdays[time.Sunday]

	assert.Equal(t, []Occupancy{{SampleCount: 3}, {OccupancyPct: new(50.0), SampleCount: 4}}, sunday[:2])
}

func TestHourPoolsTheSamplesOfItsBuckets(t *testing.T) {
	week := Week{time.Monday: {buildSum(3, 100), buildSum(1, 0)}}

	heatMap := buildPatterns(&week).HeatMap

	assert.Equal(t, Occupancy{OccupancyPct: new(75.0), SampleCount: 4}, heatMap[0][0])
}

func TestHeatMapRunsFromMondayToFriday(t *testing.T) {
	var week Week
	for weekday := range week {
		week[weekday] = buildDay(weekday*10, nil)
	}

	heatMap := buildPatterns(&week).HeatMap

	var percentages []float64
	for _, hours := range heatMap {
		percentages = append(percentages, *hours[12].OccupancyPct)
	}
	assert.Equal(t, []float64{10, 20, 30, 40, 50}, percentages)
}

func TestHeatMapQuietestHoursPoolMondayToFriday(t *testing.T) {
	week := Week{
		time.Monday:   buildDay(50, map[int]int{9: 0, 10: 0, 11: 0}),
		time.Friday:   buildDay(50, map[int]int{9: 100, 20: 30}),
		time.Saturday: buildDay(100, map[int]int{15: 0}),
	}

	quietest := buildPatterns(&week).HeatMapQuietestHours

	assert.Equal(t, []int{10, 11, 20}, quietest.Hours)
}

func TestQuietestHoursOfAWeekday(t *testing.T) {
	withSparseHour := buildDay(50, map[int]int{8: 10, 9: 10, 10: 10})
	withSparseHour[40], withSparseHour[41] = buildSum(3, 0), Sum{}
	withElevenHours, withTwelveHours := buildDay(50, nil), buildDay(50, nil)
	clear(withElevenHours[:13*2])
	clear(withTwelveHours[:12*2])
	nineBusyHours := map[int]int{6: 6, 7: 6, 8: 6, 9: 6, 10: 6, 11: 6, 12: 6, 13: 6, 14: 6}

	for name, testCase := range map[string]struct {
		day      [BucketCount]Sum
		expected QuietestHours
	}{
		"are the lowest three in clock order":   {buildDay(50, map[int]int{23: 10, 14: 20, 6: 30, 7: 40}), QuietestHours{Hours: []int{6, 14, 23}}},
		"start at 06:00":                        {buildDay(50, map[int]int{5: 0, 12: 10, 13: 10, 14: 10}), QuietestHours{Hours: []int{12, 13, 14}}},
		"give a tie to the earlier hour":        {buildDay(50, map[int]int{22: 10}), QuietestHours{Hours: []int{6, 7, 22}}},
		"skip an hour with three samples":       {withSparseHour, QuietestHours{Hours: []int{8, 9, 10}}},
		"are empty with eleven hours of data":   {withElevenHours, QuietestHours{Hours: []int{}}},
		"appear with twelve hours of data":      {withTwelveHours, QuietestHours{Hours: []int{12, 13, 14}}},
		"are usually free if most are up to 5%": {buildDay(5, map[int]int{6: 90}), QuietestHours{Hours: []int{7, 8, 9}, IsUsuallyFree: true}},
		"are not usually free if only half are": {buildDay(0, nineBusyHours), QuietestHours{Hours: []int{15, 16, 17}}},
	} {
		t.Run(name, func(t *testing.T) {
			week := Week{time.Sunday: testCase.day}

			assert.Equal(t, testCase.expected, buildPatterns(&week).QuietestHoursByWeekday[time.Sunday])
		})
	}
}
