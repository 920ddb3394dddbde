package sample

import (
	"context"
	"database/sql"
	"fmt"
	"iter"
	"time"

	"gorm.io/gorm"
)

const pageSize = 50

type setRow struct {
	TakenAt time.Time
	Samples []byte
}

// Insert stores set, and fails if one with its TakenAt exists. Use pattern.RecordSamples to keep the patterns in step.
func Insert(ctx context.Context, db *gorm.DB, set Set) error {
	data, err := encodeSamples(set.Samples)
	if err != nil {
		return fmt.Errorf("encode sample set %s: %w", set.TakenAt.Format(time.RFC3339), err)
	}
	// A set without samples is stored too, as an empty value: it still counts as an accepted snapshot.
	err = db.WithContext(ctx).Exec("INSERT INTO sample_sets VALUES ($1, coalesce($2, ''::bytea))", set.TakenAt, data).Error
	if err != nil {
		return fmt.Errorf("insert sample set %s: %w", set.TakenAt.Format(time.RFC3339), err)
	}
	return nil
}

// DeleteUntil deletes the sets taken at or before until.
func DeleteUntil(ctx context.Context, db *gorm.DB, until time.Time) error {
	if err := db.WithContext(ctx).Exec("DELETE FROM sample_sets WHERE taken_at <= ?", until).Error; err != nil {
		return fmt.Errorf("delete sample sets: %w", err)
	}
	return nil
}

// GetNewestTime returns the time of the newest set, or the zero time if there is none.
func GetNewestTime(ctx context.Context, db *gorm.DB) (time.Time, error) {
	var newest sql.NullTime
	if err := db.WithContext(ctx).Raw("SELECT max(taken_at) FROM sample_sets").Scan(&newest).Error; err != nil {
		return time.Time{}, fmt.Errorf("get newest sample time: %w", err)
	}
	return newest.Time.UTC(), nil
}

// GetSet returns the set taken at takenAt. The error wraps gorm.ErrRecordNotFound if there is none.
func GetSet(ctx context.Context, db *gorm.DB, takenAt time.Time) (Set, error) {
	var row setRow
	if err := db.WithContext(ctx).Table("sample_sets").Where("taken_at = ?", takenAt).Take(&row).Error; err != nil {
		return Set{}, fmt.Errorf("get sample set %s: %w", takenAt.Format(time.RFC3339), err)
	}
	return row.decodeSet()
}

// ListTimes returns the time of every stored set, oldest first.
func ListTimes(ctx context.Context, db *gorm.DB) ([]time.Time, error) {
	var times []time.Time
	if err := db.WithContext(ctx).Table("sample_sets").Order("taken_at").Pluck("taken_at", &times).Error; err != nil {
		return nil, fmt.Errorf("list sample times: %w", err)
	}
	return times, nil
}

// CountSetsAfter returns the number of sets taken later than after.
func CountSetsAfter(ctx context.Context, db *gorm.DB, after time.Time) (int64, error) {
	var setCount int64
	if err := db.WithContext(ctx).Table("sample_sets").Where("taken_at > ?", after).Count(&setCount).Error; err != nil {
		return 0, fmt.Errorf("count sample sets: %w", err)
	}
	return setCount, nil
}

// StreamSets yields the sets taken in (after, until], oldest first, and ends at the first error.
// It reads a page at a time, so memory is bounded and the loop body can use db, also in a transaction.
func StreamSets(ctx context.Context, db *gorm.DB, after, until time.Time) iter.Seq2[Set, error] {
	return func(yield func(Set, error) bool) {
		for cursor := after; ; {
			var rows []setRow
			err := db.WithContext(ctx).Table("sample_sets").
				Where("taken_at > ? AND taken_at <= ?", cursor, until).
				Order("taken_at").Limit(pageSize).Find(&rows).Error
			if err != nil {
				yield(Set{}, fmt.Errorf("read sample sets: %w", err))
				return
			}
			for _, row := range rows {
				if set, err := row.decodeSet(); !yield(set, err) || err != nil {
					return
				}
			}
			if len(rows) < pageSize {
				return
			}
			cursor = rows[pageSize-1].TakenAt
		}
	}
}

func (row setRow) decodeSet() (Set, error) {
	samples, err := decodeSamples(row.Samples)
	if err != nil {
		return Set{}, fmt.Errorf("decode sample set %s: %w", row.TakenAt.Format(time.RFC3339), err)
	}
	return Set{TakenAt: row.TakenAt.UTC(), Samples: samples}, nil
}
