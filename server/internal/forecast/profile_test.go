package forecast

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kosong/internal/charger"
	"kosong/internal/pattern"
)

// buildWeek sums one connector that is occupied at the times for which isOccupied is true.
func buildWeek(times []time.Time, isOccupied func(time.Time) bool) *pattern.Week {
	var weeks pattern.Weeks
	for _, takenAt := range times {
		status := charger.LiveStatus{Free: 1, Total: 1}
		if isOccupied(takenAt) {
			status.Free = 0
		}
		weeks.AddSample(takenAt, status)
	}
	return weeks.GetWeek(charger.CurrentAll)
}

func listWeekTimes(step time.Duration) []time.Time {
	return listTimes(startTime, startTime.Add(weekDuration), step)
}

func isAlways(time.Time) bool { return true }

func isAfternoon(instant time.Time) bool { return instant.Hour() >= 12 }

// estimateAt estimates without national samples, so the national occupancy is a constant 50%.
func estimateAt(week *pattern.Week, historyDuration time.Duration, instant time.Time) float64 {
	return newChargerProfile(week, historyDuration).estimateOccupancy(&profile{}, newKernel(instant))
}

func TestUsualOccupancyFollowsTimeOfDay(t *testing.T) {
	week := buildWeek(listWeekTimes(time.Hour), isAfternoon)

	assert.Less(t, estimateAt(week, weekDuration, startTime.Add(6*time.Hour)), 0.2)
	assert.Greater(t, estimateAt(week, weekDuration, startTime.Add(18*time.Hour)), 0.8)
}

func TestUsualOccupancyBorrowsFromAdjacentHoursAcrossMidnight(t *testing.T) {
	times := listTimes(startTime.Add(11*time.Hour+30*time.Minute), startTime.Add(weekDuration), 12*time.Hour)
	week := buildWeek(times, isAfternoon)

	occupancy := estimateAt(week, weekDuration, startTime.Add(15*time.Minute))

	assert.Greater(t, occupancy, 0.8)
}

func TestUsualOccupancyPrefersSameDayType(t *testing.T) {
	week := buildWeek(listWeekTimes(time.Hour), func(instant time.Time) bool { return getDayType(instant.Weekday()) == weekendDay })

	mondayOccupancy := estimateAt(week, weekDuration, startTime.Add(12*time.Hour))
	saturdayOccupancy := estimateAt(week, weekDuration, startTime.Add(5*day+12*time.Hour))

	assert.Greater(t, saturdayOccupancy, mondayOccupancy+0.2)
}

func TestUsualOccupancyWithoutSamplesIsNationalOccupancy(t *testing.T) {
	national := newNationalProfile(buildWeek(listWeekTimes(5*time.Minute), isAfternoon))

	occupancy := (&profile{}).estimateOccupancy(national, newKernel(startTime.Add(18*time.Hour)))

	assert.InDelta(t, 1, occupancy, 0.01)
}

func TestFiveMinuteSamplesWeighNoMoreThanHalfHourlySamples(t *testing.T) {
	denseWeek := buildWeek(listWeekTimes(5*time.Minute), isAlways)
	sparseWeek := buildWeek(listWeekTimes(30*time.Minute), isAlways)

	assert.InDelta(t, estimateAt(sparseWeek, weekDuration, startTime), estimateAt(denseWeek, weekDuration, startTime), 1e-9)
}

func TestEightWeeksWeighMoreThanOne(t *testing.T) {
	oneWeek := buildWeek(listWeekTimes(5*time.Minute), isAlways)
	eightWeeks := buildWeek(listTimes(startTime, startTime.Add(pattern.Window), 5*time.Minute), isAlways)

	assert.Greater(t, estimateAt(eightWeeks, pattern.Window, startTime), estimateAt(oneWeek, weekDuration, startTime))
}

func TestUsualOccupancyIgnoresTimeZoneOfTarget(t *testing.T) {
	week := buildWeek(listWeekTimes(time.Hour), isAfternoon)

	assert.Equal(t, estimateAt(week, weekDuration, startTime), estimateAt(week, weekDuration, startTime.UTC()))
}
