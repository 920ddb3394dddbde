package pattern

import (
	"context"
	"encoding/binary"
	"fmt"
	"maps"
	"slices"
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

// A block is a row of occupancy_sums: the sums of blockSize consecutive charger numbers, each in the order of currents.
// blockSize keeps a row below the TOAST threshold.
const (
	blockSize        = 32
	sumByteCount     = 8
	chargerByteCount = len(currents) * sumByteCount
)

// chargerSums is one charger's part of a block. A sum is two little-endian uint32 values, OccupancyUnits and
// SampleCount, and holds 77,000 samples; 7 days of polls are 2,016.
type chargerSums []byte

func (c chargerSums) getSum(currentIndex int) Sum {
	data := c[currentIndex*sumByteCount:]
	return Sum{OccupancyUnits: int64(binary.LittleEndian.Uint32(data)), SampleCount: int64(binary.LittleEndian.Uint32(data[4:]))}
}

func (c chargerSums) setSum(currentIndex int, sum Sum) {
	data := c[currentIndex*sumByteCount:]
	binary.LittleEndian.PutUint32(data, uint32(sum.OccupancyUnits))
	binary.LittleEndian.PutUint32(data[4:], uint32(sum.SampleCount))
}

func locateCharger(chargerNumber int32) (blockIndex int32, byteOffset int) {
	return chargerNumber / blockSize, int(chargerNumber%blockSize) * chargerByteCount
}

// periodSums holds the blocks of one period, by block index.
type periodSums map[int32][]byte

// applySamples combines each charger's sums with its sample. combine is Sum.Add or Sum.subtract.
func (p periodSums) applySamples(samples []sample.Sample, combine func(Sum, Sum) Sum) {
	for _, chargerSample := range samples {
		blockIndex, byteOffset := locateCharger(chargerSample.ChargerNumber)
		block, exists := p[blockIndex]
		if !exists {
			block = make([]byte, blockSize*chargerByteCount)
			p[blockIndex] = block
		}
		sums := chargerSums(block[byteOffset:])
		for currentIndex, current := range currents {
			sums.setSum(currentIndex, combine(sums.getSum(currentIndex), NewSum(chargerSample.Status.GetCounts(current))))
		}
	}
}

// iterateChargers yields the number and sums of every charger in the blocks.
func (p periodSums) iterateChargers(yield func(int32, chargerSums) bool) {
	for blockIndex, block := range p {
		for number := blockIndex * blockSize; number < (blockIndex+1)*blockSize; number++ {
			if _, byteOffset := locateCharger(number); !yield(number, block[byteOffset:]) {
				return
			}
		}
	}
}

func loadPeriod(ctx context.Context, db *gorm.DB, key period) (periodSums, error) {
	sums := periodSums{}
	var blockIndex int32
	var block []byte
	query := db.WithContext(ctx).Raw("SELECT block_index, sums FROM occupancy_sums WHERE period = ?", key)
	if err := scanRows(query, []any{&blockIndex, &block}, func() { sums[blockIndex] = block }); err != nil {
		return nil, fmt.Errorf("load occupancy sums of period %d: %w", key, err)
	}
	return sums, nil
}

func savePeriod(ctx context.Context, db *gorm.DB, key period, sums periodSums) error {
	blockIndexes := slices.Sorted(maps.Keys(sums))
	blocks := make([][]byte, len(blockIndexes))
	for index, blockIndex := range blockIndexes {
		blocks[index] = sums[blockIndex]
	}
	if err := insertMissingBlocks(ctx, db, blockIndexes); err != nil {
		return err
	}
	err := db.WithContext(ctx).Exec(`
		INSERT INTO occupancy_sums (period, block_index, sums)
		SELECT $1, * FROM unnest($2::integer[], $3::bytea[])
		ON CONFLICT (block_index, period) DO UPDATE SET sums = excluded.sums`,
		key, blockIndexes, blocks).Error
	if err != nil {
		return fmt.Errorf("save occupancy sums of period %d: %w", key, err)
	}
	return saveNationalSums(ctx, db, key, sums)
}

// insertMissingBlocks inserts the zero sums of all periods of each new block at once. Its rows are then adjacent,
// so a charger's week is read from a fifth of the pages that it would span if each poll appended its own period.
func insertMissingBlocks(ctx context.Context, db *gorm.DB, blockIndexes []int32) error {
	err := db.WithContext(ctx).Exec(`
		INSERT INTO occupancy_sums (block_index, period, sums)
		SELECT block_index, generate_series(0, $2::integer), $3 FROM (
			SELECT unnest($1::integer[])
			EXCEPT SELECT block_index FROM occupancy_sums WHERE period = $2
		) AS missing (block_index)`,
		blockIndexes, int32(recentPeriod), make([]byte, blockSize*chargerByteCount)).Error
	if err != nil {
		return fmt.Errorf("insert missing blocks of occupancy sums: %w", err)
	}
	return nil
}

func saveNationalSums(ctx context.Context, db *gorm.DB, key period, sums periodSums) error {
	var occupancyUnits, sampleCounts [len(currents)]int64
	for _, sumsOfCharger := range sums.iterateChargers {
		for currentIndex := range currents {
			sum := sumsOfCharger.getSum(currentIndex)
			occupancyUnits[currentIndex] += sum.OccupancyUnits
			sampleCounts[currentIndex] += sum.SampleCount
		}
	}
	err := db.WithContext(ctx).Exec(`
		INSERT INTO national_occupancy_sums (period, current, occupancy_units, sample_count)
		SELECT $1, * FROM unnest($2::text[], $3::bigint[], $4::bigint[])
		ON CONFLICT (current, period) DO UPDATE
		SET occupancy_units = excluded.occupancy_units, sample_count = excluded.sample_count`,
		key, currents[:], occupancyUnits[:], sampleCounts[:]).Error
	if err != nil {
		return fmt.Errorf("save national occupancy sums of period %d: %w", key, err)
	}
	return nil
}

// scanRows scans each row into destinations and calls onRow. It avoids the per-row reflection of GORM's Scan,
// which would dominate the time to read hundreds of small rows.
func scanRows(query *gorm.DB, destinations []any, onRow func()) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		onRow()
	}
	return rows.Err()
}
