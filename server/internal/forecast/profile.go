package forecast

import (
	"math"
	"time"

	"kosong/internal/pattern"
	"kosong/internal/sgtime"
)

const (
	// kernelWidthHours is the standard deviation of the Gaussian kernel over the time of day.
	kernelWidthHours = 1.0
	// otherDayTypeWeight is the weight of a weekend sample for a working day, and the reverse.
	otherDayTypeWeight = 0.3
	// priorSampleCount is the number of samples that weigh as much as the prior.
	priorSampleCount = 2.0
	// maxDailySampleCount caps the weight of one day. Occupancy stays correlated for about 3 hours,
	// so 288 five-minute samples hold no more evidence than 8 independent ones.
	maxDailySampleCount = 8.0

	weekDuration = 7 * 24 * time.Hour
)

const (
	workingDay = iota
	weekendDay
	dayTypeCount
)

func getDayType(weekday time.Weekday) int {
	if weekday == time.Saturday || weekday == time.Sunday {
		return weekendDay
	}
	return workingDay
}

// kernel weighs each day type and bucket by its similarity to one instant.
type kernel [dayTypeCount][pattern.BucketCount]float64

func newKernel(instant time.Time) *kernel {
	local := instant.In(sgtime.Location)
	hour := float64(local.Hour()) + float64(local.Minute())/60
	var weights kernel
	for dayType := range weights {
		for bucket := range weights[dayType] {
			bucketMidpointHour := (float64(bucket) + 0.5) * 24 / pattern.BucketCount
			distance := math.Remainder(hour-bucketMidpointHour, 24) / kernelWidthHours
			weights[dayType][bucket] = math.Exp(-distance * distance / 2)
			if dayType != getDayType(local.Weekday()) {
				weights[dayType][bucket] *= otherDayTypeWeight
			}
		}
	}
	return &weights
}

// weightedSum accumulates occupancy samples with fractional weights.
type weightedSum struct {
	occupancy   float64
	sampleCount float64
}

func (s *weightedSum) add(other weightedSum, weight float64) {
	s.occupancy += weight * other.occupancy
	s.sampleCount += weight * other.sampleCount
}

// shrinkMean returns the mean, shrunk toward prior. It is strictly between 0 and 1 if prior is.
func (s weightedSum) shrinkMean(prior float64) float64 {
	return (s.occupancy + priorSampleCount*prior) / (s.sampleCount + priorSampleCount)
}

// profile holds the occupancy history of one charger, or of the country, by day type and bucket.
type profile struct {
	buckets [dayTypeCount][pattern.BucketCount]weightedSum
	total   weightedSum
}

// newChargerProfile pools week, which covers historyDuration, and caps the weight of each day.
func newChargerProfile(week *pattern.Week, historyDuration time.Duration) *profile {
	weekCount := max(1, math.Ceil(float64(min(historyDuration, pattern.Window))/float64(weekDuration)))
	return newProfile(week, weekCount*maxDailySampleCount)
}

// newNationalProfile pools week without a cap, since its samples come from thousands of chargers.
func newNationalProfile(week *pattern.Week) *profile {
	return newProfile(week, math.Inf(1))
}

func newProfile(week *pattern.Week, maxWeekdaySampleCount float64) *profile {
	var pooled profile
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		weight := min(1, maxWeekdaySampleCount/float64(countSamples(week, weekday)))
		for bucket, sum := range week[weekday] {
			sampleCount := float64(sum.SampleCount)
			samples := weightedSum{occupancy: sum.GetMean() * sampleCount, sampleCount: sampleCount}
			pooled.buckets[getDayType(weekday)][bucket].add(samples, weight)
			pooled.total.add(samples, weight)
		}
	}
	return &pooled
}

func countSamples(week *pattern.Week, weekday time.Weekday) int64 {
	var sampleCount int64
	for _, sum := range week[weekday] {
		sampleCount += sum.SampleCount
	}
	return sampleCount
}

func (p *profile) applyKernel(weights *kernel) weightedSum {
	var sum weightedSum
	for dayType := range weights {
		for bucket, weight := range &weights[dayType] {
			sum.add(p.buckets[dayType][bucket], weight)
		}
	}
	return sum
}

// estimateOccupancy returns the charger's usual occupancy at the instant of weights. The prior is the national
// occupancy at that instant, shifted in log-odds by the difference between the charger's and the national mean.
func (p *profile) estimateOccupancy(national *profile, weights *kernel) float64 {
	nationalMean := national.total.shrinkMean(0.5)
	nationalOccupancy := national.applyKernel(weights).shrinkMean(nationalMean)
	chargerMean := p.total.shrinkMean(nationalMean)
	prior := toProbability(toLogOdds(nationalOccupancy) + toLogOdds(chargerMean) - toLogOdds(nationalMean))
	return p.applyKernel(weights).shrinkMean(prior)
}
