package seeding

import (
	"slices"
	"time"

	"kosong/dev/simulation"
	"kosong/internal/pattern"
	"kosong/internal/sgtime"
)

const bucketLength = 30 * time.Minute

// A snapshot costs far more than a sample set, so snapshots are dense only where the app shows their detail.
var snapshotTiers = []struct{ age, interval time.Duration }{
	// The Network tab's 30 days of new chargers and price changes, and one snapshot before them.
	{age: 33 * 24 * time.Hour, interval: 67 * time.Hour},
	// Enough changes of an alternating rate to classify it as a fluctuation.
	{age: time.Hour, interval: simulation.FluctuationInterval},
	{age: 20 * time.Minute, interval: 5 * time.Minute},
}

// listSnapshotTimes returns the times in (after, now) that get a snapshot, oldest first.
func listSnapshotTimes(after, now time.Time) []time.Time {
	var times []time.Time
	for _, tier := range snapshotTiers {
		for at := now.Add(-tier.age).Truncate(tier.interval); at.Before(now); at = at.Add(tier.interval) {
			if at.After(after) {
				times = append(times, at)
			}
		}
	}
	slices.SortFunc(times, time.Time.Compare)
	return slices.CompactFunc(times, time.Time.Equal)
}

// listSampleTimes returns the midpoint of each bucket before now that has none of storedTimes.
func listSampleTimes(storedTimes []time.Time, now time.Time) []time.Time {
	sampledBuckets := map[int64]bool{}
	for _, storedTime := range storedTimes {
		sampledBuckets[storedTime.Truncate(bucketLength).Unix()] = true
	}
	var times []time.Time
	for bucket := now.Add(-pattern.Window).Truncate(bucketLength).Add(bucketLength); bucket.Add(bucketLength).Before(now); bucket = bucket.Add(bucketLength) {
		if !sampledBuckets[bucket.Unix()] {
			times = append(times, bucket.Add(bucketLength/2))
		}
	}
	return times
}

// groupByWeekday returns batches in which recording writes the sums of each bucket once.
func groupByWeekday(times []time.Time) [][]time.Time {
	groups := make([][]time.Time, pattern.WeekdayCount)
	for _, at := range times {
		weekday := at.In(sgtime.Location).Weekday()
		groups[weekday] = append(groups[weekday], at)
	}
	return slices.DeleteFunc(groups, func(group []time.Time) bool { return len(group) == 0 })
}
