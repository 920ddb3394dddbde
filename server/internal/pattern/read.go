package pattern

import (
	"context"
	"database/sql"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kosong/internal/charger"
)

// Get returns the patterns of the connectors that current selects, or charger.ErrNotFound.
func Get(ctx context.Context, db *gorm.DB, chargerID string, current charger.Current) (Patterns, error) {
	weeks, err := readWeeks(ctx, db, gorm.Expr("SELECT number FROM chargers WHERE id = ?", chargerID))
	if errors.Is(err, sql.ErrNoRows) {
		return Patterns{}, charger.ErrNotFound
	}
	if err != nil {
		return Patterns{}, fmt.Errorf("get occupancy sums of charger %q: %w", chargerID, err)
	}
	return buildPatterns(weeks.GetWeek(current)), nil
}

// GetWeeks returns a charger's sums over Window. They are all zero for a charger without samples.
func GetWeeks(ctx context.Context, db *gorm.DB, chargerNumber int32) (*Weeks, error) {
	weeks, err := readWeeks(ctx, db, gorm.Expr("SELECT ?::integer AS number", chargerNumber))
	if err != nil {
		return nil, fmt.Errorf("get occupancy sums of charger number %d: %w", chargerNumber, err)
	}
	return weeks, nil
}

// weeksQuery repeats locateCharger's arithmetic, so that finding the number needs no round trip of its own.
// One value of 336 records, each a period and its sums, is read in a fraction of the time of 336 rows.
var weeksQuery = fmt.Sprintf(`
	SELECT (
		SELECT string_agg(int2send(period) || substr(sums, mod(number, %[1]d) * %[2]d + 1, %[2]d), '')
		FROM occupancy_sums WHERE block_index = number / %[1]d AND period < %[3]d
	) FROM (?) AS charger`, blockSize, chargerByteCount, recentPeriod)

// readWeeks returns sql.ErrNoRows if numberQuery selects no row.
func readWeeks(ctx context.Context, db *gorm.DB, numberQuery clause.Expr) (*Weeks, error) {
	var records []byte
	if err := db.WithContext(ctx).Raw(weeksQuery, numberQuery).Row().Scan(&records); err != nil {
		return nil, err
	}
	const periodByteCount = 2
	var weeks Weeks
	for record := range slices.Chunk(records, periodByteCount+chargerByteCount) {
		key, sums := binary.BigEndian.Uint16(record), chargerSums(record[periodByteCount:])
		for currentIndex := range weeks {
			weeks[currentIndex][key/BucketCount][key%BucketCount] = sums.getSum(currentIndex)
		}
	}
	return &weeks, nil
}

// GetNationalWeeks returns the sums of all chargers over Window.
func GetNationalWeeks(ctx context.Context, db *gorm.DB) (*Weeks, error) {
	query := db.WithContext(ctx).Raw(
		"SELECT current, period, occupancy_units, sample_count FROM national_occupancy_sums WHERE period < ?", recentPeriod)
	var weeks Weeks
	var current string
	var key int64
	var sum Sum
	err := scanRows(query, []any{&current, &key, &sum.OccupancyUnits, &sum.SampleCount}, func() {
		weeks.GetWeek(charger.Current(current))[key/BucketCount][key%BucketCount] = sum
	})
	if err != nil {
		return nil, fmt.Errorf("get national occupancy sums: %w", err)
	}
	return &weeks, nil
}

// GetRecentSums returns, by charger number, the sums of all connectors over RecentWindow.
// Chargers without samples are absent.
func GetRecentSums(ctx context.Context, db *gorm.DB) (map[int32]Sum, error) {
	blocks, err := loadPeriod(ctx, db, recentPeriod)
	if err != nil {
		return nil, err
	}
	recentSums := make(map[int32]Sum, len(blocks)*blockSize)
	for number, sums := range blocks.iterateChargers {
		if sum := sums.getSum(getCurrentIndex(charger.CurrentAll)); sum.SampleCount > 0 {
			recentSums[number] = sum
		}
	}
	return recentSums, nil
}
