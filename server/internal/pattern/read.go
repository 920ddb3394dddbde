package pattern

import (
	"context"
	"encoding/binary"
	"fmt"

	"gorm.io/gorm"

	"kosong/internal/charger"
)

// Get returns the patterns of the connectors that current selects, or charger.ErrNotFound.
func Get(ctx context.Context, db *gorm.DB, chargerID string, current charger.Current) (Patterns, error) {
	var numbers []int32
	if err := db.WithContext(ctx).Table("chargers").Where("id = ?", chargerID).Pluck("number", &numbers).Error; err != nil {
		return Patterns{}, fmt.Errorf("get number of charger %q: %w", chargerID, err)
	}
	if len(numbers) == 0 {
		return Patterns{}, charger.ErrNotFound
	}
	weeks, err := GetWeeks(ctx, db, numbers[0])
	if err != nil {
		return Patterns{}, err
	}
	return buildPatterns(weeks.GetWeek(current)), nil
}

// GetWeeks returns a charger's sums over Window. They are all zero for a charger without samples.
func GetWeeks(ctx context.Context, db *gorm.DB, chargerNumber int32) (*Weeks, error) {
	var rows []struct {
		Period period
		Sums   []byte
	}
	blockIndex, byteOffset, byteCount := locateCharger(chargerNumber)
	err := db.WithContext(ctx).Raw(
		"SELECT period, substr(sums, ? + 1, ?) AS sums FROM occupancy_sums WHERE block_index = ? AND period < ?",
		byteOffset, byteCount, blockIndex, recentPeriod).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("get occupancy sums of charger number %d: %w", chargerNumber, err)
	}
	var weeks Weeks
	for _, row := range rows {
		var sums chargerSums
		if _, err := binary.Decode(row.Sums, binary.LittleEndian, &sums); err != nil {
			return nil, fmt.Errorf("decode block %d of period %d: %w", blockIndex, row.Period, err)
		}
		for currentIndex, sum := range sums {
			weeks[currentIndex][row.Period/BucketCount][row.Period%BucketCount] = sum.toSum()
		}
	}
	return &weeks, nil
}

// GetNationalWeeks returns the sums of all chargers over Window.
func GetNationalWeeks(ctx context.Context, db *gorm.DB) (*Weeks, error) {
	var rows []struct {
		Current charger.Current
		Period  period
		Sum
	}
	err := db.WithContext(ctx).Raw("SELECT * FROM national_occupancy_sums WHERE period < ?", recentPeriod).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("get national occupancy sums: %w", err)
	}
	var weeks Weeks
	for _, row := range rows {
		weeks.GetWeek(row.Current)[row.Period/BucketCount][row.Period%BucketCount] = row.Sum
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
	currentIndex := getCurrentIndex(charger.CurrentAll)
	sums := make(map[int32]Sum, len(blocks)*blockSize)
	for blockIndex, blockSums := range blocks {
		for offset := range blockSums {
			if sum := blockSums[offset][currentIndex]; sum.SampleCount > 0 {
				sums[blockIndex*blockSize+int32(offset)] = sum.toSum()
			}
		}
	}
	return sums, nil
}
