// Package pattern keeps each charger's mean occupancy by weekday and half hour, and over the last 7 days.
package pattern

import (
	"cmp"
	"math"
	"slices"
	"time"

	"kosong/internal/charger"
	"kosong/internal/sgtime"
)

// A week has 7 weekdays, from Sunday, of 48 half-hour buckets in Singapore time.
const (
	WeekdayCount = 7
	BucketCount  = 48
)

// fullOccupancyUnits represents an occupancy of 1. Integer sums do not drift when samples are subtracted, and
// this value is divisible by every total up to 12; with a larger total, a sample is truncated by under 0.002%.
const fullOccupancyUnits = 55440

// Sum accumulates the occupancy of samples. The zero value has no samples.
type Sum struct {
	OccupancyUnits int64
	SampleCount    int64
}

// NewSum returns the sum of one sample, or of none if counts.Total is 0.
func NewSum(counts charger.Counts) Sum {
	if counts.Total == 0 {
		return Sum{}
	}
	return Sum{OccupancyUnits: int64((counts.Total - counts.Free) * fullOccupancyUnits / counts.Total), SampleCount: 1}
}

// Add returns the sum of the samples of s and other.
func (s Sum) Add(other Sum) Sum {
	return Sum{OccupancyUnits: s.OccupancyUnits + other.OccupancyUnits, SampleCount: s.SampleCount + other.SampleCount}
}

func (s Sum) subtract(other Sum) Sum {
	return Sum{OccupancyUnits: s.OccupancyUnits - other.OccupancyUnits, SampleCount: s.SampleCount - other.SampleCount}
}

// GetMean returns the mean occupancy from 0 to 1, or 0 without samples.
func (s Sum) GetMean() float64 {
	if s.SampleCount == 0 {
		return 0
	}
	return float64(s.OccupancyUnits) / float64(s.SampleCount*fullOccupancyUnits)
}

// GetMeanPct returns the mean occupancy as a percentage with one decimal.
func (s Sum) GetMeanPct() float64 {
	return math.Round(s.GetMean()*1000) / 10
}

// CompareMeans orders two sums by their unrounded means.
func CompareMeans(a, b Sum) int {
	return cmp.Compare(a.GetMean(), b.GetMean())
}

// Week holds a Sum per weekday and bucket.
type Week [WeekdayCount][BucketCount]Sum

// currents gives the order of sums in Weeks and in storage.
var currents = [...]charger.Current{charger.CurrentAll, charger.CurrentAC, charger.CurrentDC}

func getCurrentIndex(current charger.Current) int {
	return slices.Index(currents[:], current)
}

// Weeks holds a Week for all connectors and one for each current.
type Weeks [len(currents)]Week

// GetWeek returns the sums of the connectors that current selects.
func (w *Weeks) GetWeek(current charger.Current) *Week {
	return &w[getCurrentIndex(current)]
}

// AddSample accumulates in memory what RecordSamples accumulates in the database.
func (w *Weeks) AddSample(takenAt time.Time, status charger.LiveStatus) {
	weekday, bucket := GetBucket(takenAt)
	for currentIndex, current := range currents {
		sum := &w[currentIndex][weekday][bucket]
		*sum = sum.Add(NewSum(status.GetCounts(current)))
	}
}

// GetBucket returns the indexes into a Week for instant.
func GetBucket(instant time.Time) (weekday time.Weekday, bucket int) {
	local := instant.In(sgtime.Location)
	return local.Weekday(), local.Hour()*2 + local.Minute()/30
}
