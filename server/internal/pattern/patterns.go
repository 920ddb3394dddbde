package pattern

import (
	"slices"
	"time"
)

const (
	hourCount          = 24
	heatMapDayCount    = 5
	minSampleCount     = 4
	firstCandidateHour = 6
	minCandidateCount  = 12
	quietestHourCount  = 3
	usuallyFreeMaxMean = 0.05
	bucketsPerHour     = BucketCount / hourCount
)

// Patterns holds what the charger detail shows for one charger and current.
type Patterns struct {
	Weekdays               [WeekdayCount][BucketCount]Occupancy
	QuietestHoursByWeekday [WeekdayCount]QuietestHours
	// HeatMap covers Monday to Friday.
	HeatMap              [heatMapDayCount][hourCount]Occupancy
	HeatMapQuietestHours QuietestHours
}

// Occupancy is a mean for display. OccupancyPct is nil below 4 samples.
type Occupancy struct {
	OccupancyPct *float64
	SampleCount  int
}

// QuietestHours holds the three hours from 06:00 with the lowest occupancy.
type QuietestHours struct {
	// Hours is in clock order, and empty until 12 of the 18 hours have enough data.
	Hours []int
	// IsUsuallyFree is true if more than half of the hours with enough data are at most 5% occupied.
	IsUsuallyFree bool
}

func buildPatterns(week *Week) Patterns {
	var patterns Patterns
	var heatMapHours [hourCount]Sum
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		var hours [hourCount]Sum
		for bucket, sum := range week[weekday] {
			patterns.Weekdays[weekday][bucket] = newOccupancy(sum)
			hour := bucket / bucketsPerHour
			hours[hour] = hours[hour].Add(sum)
		}
		patterns.QuietestHoursByWeekday[weekday] = findQuietestHours(hours)

		if time.Monday <= weekday && weekday <= time.Friday {
			for hour, sum := range hours {
				patterns.HeatMap[weekday-time.Monday][hour] = newOccupancy(sum)
				heatMapHours[hour] = heatMapHours[hour].Add(sum)
			}
		}
	}
	patterns.HeatMapQuietestHours = findQuietestHours(heatMapHours)
	return patterns
}

func newOccupancy(sum Sum) Occupancy {
	occupancy := Occupancy{SampleCount: int(sum.SampleCount)}
	if sum.SampleCount >= minSampleCount {
		occupancy.OccupancyPct = new(sum.GetMeanPct())
	}
	return occupancy
}

func findQuietestHours(hours [hourCount]Sum) QuietestHours {
	var candidates []int
	freeHourCount := 0
	for hour := firstCandidateHour; hour < hourCount; hour++ {
		if hours[hour].SampleCount < minSampleCount {
			continue
		}
		candidates = append(candidates, hour)
		if hours[hour].GetMean() <= usuallyFreeMaxMean {
			freeHourCount++
		}
	}
	if len(candidates) < minCandidateCount {
		return QuietestHours{Hours: []int{}}
	}

	// The stable sort gives a tie to the earlier hour.
	slices.SortStableFunc(candidates, func(a, b int) int { return CompareMeans(hours[a], hours[b]) })
	quietest := candidates[:quietestHourCount]
	slices.Sort(quietest)
	return QuietestHours{Hours: quietest, IsUsuallyFree: 2*freeHourCount > len(candidates)}
}
