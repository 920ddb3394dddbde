package pattern

import (
	"context"
	"time"

	"gorm.io/gorm"

	"kosong/internal/sample"
)

// Each window ends at the newest sample set and excludes its start.
const (
	// Window is the span of the weekly patterns, and the retention of samples.
	Window = 8 * 7 * 24 * time.Hour
	// RecentWindow is the span of the sums from GetRecentSums.
	RecentWindow = 7 * 24 * time.Hour
)

type window struct {
	duration  time.Duration
	getPeriod func(takenAt time.Time) period
}

var windows = []window{
	{duration: Window, getPeriod: getWeekPeriod},
	{duration: RecentWindow, getPeriod: func(time.Time) period { return recentPeriod }},
}

// RecordSamples stores sets, adds them to the sums, and subtracts and deletes the samples that leave the windows.
// Sets may come in any order, but a TakenAt that is already stored is an error and nothing changes.
// Calls must not overlap; the collector's advisory lock ensures that.
func RecordSamples(ctx context.Context, db *gorm.DB, sets ...sample.Set) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		previousEnd, err := sample.GetNewestTime(ctx, tx)
		if err != nil {
			return err
		}
		update := sumUpdate{db: tx, previousEnd: previousEnd, end: previousEnd, periods: map[period]periodSums{}}
		for _, set := range sets {
			if set.TakenAt.After(update.end) {
				update.end = set.TakenAt
			}
		}

		// Subtraction reads the stored sets, so it must precede the insertion of sets that were never added.
		if err := update.subtractExpiredSets(ctx); err != nil {
			return err
		}
		for _, set := range sets {
			if err := sample.Insert(ctx, tx, set); err != nil {
				return err
			}
			if err := update.addSet(ctx, set); err != nil {
				return err
			}
		}
		for key, sums := range update.periods {
			if err := savePeriod(ctx, tx, key, sums); err != nil {
				return err
			}
		}
		return sample.DeleteUntil(ctx, tx, update.end.Add(-Window))
	})
}

// sumUpdate moves the end of the windows from previousEnd to end, and holds the changed periods until they are saved.
type sumUpdate struct {
	db          *gorm.DB
	previousEnd time.Time
	end         time.Time
	periods     map[period]periodSums
}

func (u *sumUpdate) subtractExpiredSets(ctx context.Context) error {
	for _, window := range windows {
		for set, err := range sample.StreamSets(ctx, u.db, u.previousEnd.Add(-window.duration), u.end.Add(-window.duration)) {
			if err != nil {
				return err
			}
			if err := u.applySet(ctx, window, set, Sum.subtract); err != nil {
				return err
			}
		}
	}
	return nil
}

func (u *sumUpdate) addSet(ctx context.Context, set sample.Set) error {
	for _, window := range windows {
		if u.end.Sub(set.TakenAt) >= window.duration {
			continue
		}
		if err := u.applySet(ctx, window, set, Sum.Add); err != nil {
			return err
		}
	}
	return nil
}

func (u *sumUpdate) applySet(ctx context.Context, window window, set sample.Set, combine func(Sum, Sum) Sum) error {
	key := window.getPeriod(set.TakenAt)
	if u.periods[key] == nil {
		sums, err := loadPeriod(ctx, u.db, key)
		if err != nil {
			return err
		}
		u.periods[key] = sums
	}
	u.periods[key].applySamples(set.Samples, combine)
	return nil
}
