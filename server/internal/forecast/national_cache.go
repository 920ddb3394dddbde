package forecast

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm"

	"kosong/internal/pattern"
)

// NationalCache keeps the national profiles for one snapshot, because reading them costs more than
// the rest of a forecast. The zero value is empty and safe for concurrent use.
type NationalCache struct {
	entry atomic.Pointer[nationalEntry]
}

type nationalEntry struct {
	takenAt  time.Time
	profiles profiles
}

func (c *NationalCache) getProfiles(ctx context.Context, db *gorm.DB, takenAt time.Time) (profiles, error) {
	if entry := c.entry.Load(); entry != nil && entry.takenAt.Equal(takenAt) {
		return entry.profiles, nil
	}
	weeks, err := pattern.GetNationalWeeks(ctx, db)
	if err != nil {
		return profiles{}, err
	}
	national := newNationalProfiles(weeks)
	c.entry.Store(&nationalEntry{takenAt: takenAt, profiles: national})
	return national, nil
}
