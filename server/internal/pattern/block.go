package pattern

import (
	"context"
	"encoding/binary"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/sample"
)

// A period is a span of time over which samples are summed: a bucket of a weekday, or recentPeriod.
type period int16

// recentPeriod is the last 7 days as a whole. It follows the 336 buckets of the week.
const recentPeriod period = WeekdayCount * BucketCount

func getWeekPeriod(instant time.Time) period {
	weekday, bucket := GetBucket(instant)
	return period(int(weekday)*BucketCount + bucket)
}

// blockSize is the number of chargers in a row of occupancy_sums. It keeps a row below the TOAST threshold.
const blockSize = 32

// storedSum is a Sum of one charger and period. It holds 38,000 samples; 7 days of polls are 2,016.
type storedSum struct {
	OccupancyUnits int32
	SampleCount    int32
}

func (s storedSum) toSum() Sum {
	return Sum{OccupancyUnits: int64(s.OccupancyUnits), SampleCount: int64(s.SampleCount)}
}

// chargerSums holds one charger's sums for one period, in the order of currents.
type chargerSums [len(currents)]storedSum

// A block is stored as its little-endian memory layout.
type block [blockSize]chargerSums

// locateCharger returns the block of a charger and the position of its sums in the encoded block.
func locateCharger(chargerNumber int32) (blockIndex int32, byteOffset, byteCount int) {
	byteCount = binary.Size(chargerSums{})
	return chargerNumber / blockSize, int(chargerNumber%blockSize) * byteCount, byteCount
}

// periodSums holds every charger's sums for one period, by block index.
type periodSums map[int32]*block

// applySamples adds samples if sign is 1, and subtracts them if it is -1.
func (p periodSums) applySamples(samples []sample.Sample, sign int32) {
	for _, chargerSample := range samples {
		blockIndex := chargerSample.ChargerNumber / blockSize
		if p[blockIndex] == nil {
			p[blockIndex] = new(block)
		}
		sums := &p[blockIndex][chargerSample.ChargerNumber%blockSize]
		for currentIndex, current := range currents {
			sum := NewSum(chargerSample.Status.GetCounts(current))
			sums[currentIndex].OccupancyUnits += sign * int32(sum.OccupancyUnits)
			sums[currentIndex].SampleCount += sign * int32(sum.SampleCount)
		}
	}
}

func (p periodSums) getNationalSum(currentIndex int) Sum {
	var national Sum
	for _, blockSums := range p {
		for _, sums := range blockSums {
			national = national.Add(sums[currentIndex].toSum())
		}
	}
	return national
}

func loadPeriod(ctx context.Context, db *gorm.DB, key period) (periodSums, error) {
	var rows []struct {
		BlockIndex int32
		Sums       []byte
	}
	err := db.WithContext(ctx).Raw("SELECT block_index, sums FROM occupancy_sums WHERE period = ?", key).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load occupancy sums of period %d: %w", key, err)
	}
	sums := make(periodSums, len(rows))
	for _, row := range rows {
		sums[row.BlockIndex] = new(block)
		if _, err := binary.Decode(row.Sums, binary.LittleEndian, sums[row.BlockIndex]); err != nil {
			return nil, fmt.Errorf("decode block %d of period %d: %w", row.BlockIndex, key, err)
		}
	}
	return sums, nil
}

func savePeriod(ctx context.Context, db *gorm.DB, key period, sums periodSums) error {
	var blockIndexes []int32
	var encodedBlocks [][]byte
	for blockIndex, blockSums := range sums {
		data, err := binary.Append(nil, binary.LittleEndian, blockSums)
		if err != nil {
			return fmt.Errorf("encode block %d of period %d: %w", blockIndex, key, err)
		}
		blockIndexes = append(blockIndexes, blockIndex)
		encodedBlocks = append(encodedBlocks, data)
	}
	err := db.WithContext(ctx).Exec(`
		INSERT INTO occupancy_sums (period, block_index, sums)
		SELECT $1, * FROM unnest($2::integer[], $3::bytea[])
		ON CONFLICT (block_index, period) DO UPDATE SET sums = excluded.sums`,
		key, blockIndexes, encodedBlocks).Error
	if err != nil {
		return fmt.Errorf("save occupancy sums of period %d: %w", key, err)
	}
	return saveNationalSums(ctx, db, key, sums)
}

func saveNationalSums(ctx context.Context, db *gorm.DB, key period, sums periodSums) error {
	for currentIndex, current := range currents {
		national := sums.getNationalSum(currentIndex)
		err := db.WithContext(ctx).Exec(`
			INSERT INTO national_occupancy_sums (current, period, occupancy_units, sample_count) VALUES (?, ?, ?, ?)
			ON CONFLICT (current, period) DO UPDATE
			SET occupancy_units = excluded.occupancy_units, sample_count = excluded.sample_count`,
			current, key, national.OccupancyUnits, national.SampleCount).Error
		if err != nil {
			return fmt.Errorf("save national occupancy sum of period %d: %w", key, err)
		}
	}
	return nil
}
