package forecast

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestPairsIncludeNonConsecutiveSnapshotsAndBothEndsOfBand(t *testing.T) {
	times := []time.Time{startTime, startTime.Add(4 * time.Minute), startTime.Add(60 * time.Minute), startTime.Add(65 * time.Minute)}

	pairs, availableCount := selectPairs(times, Band{5, 60}, 10)

	assert.Equal(t, []pair{{times[0], times[2]}, {times[1], times[2]}, {times[2], times[3]}}, pairs)
	assert.Equal(t, 3, availableCount)
}

func TestSampledPairsCoverEveryHorizonAndDay(t *testing.T) {
	times := listWeekTimes(5 * time.Minute)

	pairs, availableCount := selectPairs(times, Band{5, 60}, 200)

	horizons, weekdays := map[time.Duration]bool{}, map[time.Weekday]bool{}
	for _, snapshots := range pairs {
		horizons[snapshots.target.Sub(snapshots.origin)] = true
		weekdays[snapshots.origin.Weekday()] = true
	}
	assert.Len(t, pairs, 200)
	assert.Equal(t, 12*len(times)-78, availableCount)
	assert.Len(t, horizons, 12)
	assert.Len(t, weekdays, 7)
}
