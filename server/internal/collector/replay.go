package collector

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta"
)

// ReplayProgress reports one finished file.
type ReplayProgress struct {
	FileName  string
	DoneCount int
	FileCount int
	// Err is nil if the file was applied. Otherwise it wraps ErrNotNewer, ErrFutureDated or lta.ErrInvalidFile.
	Err error
}

// ReplaySummary counts files by outcome, and the invalid records of the applied ones.
type ReplaySummary struct {
	AppliedCount       int
	NotNewerCount      int
	RejectedCount      int
	SkippedRecordCount int
}

// Replay applies the .json and .json.gz files of source in LastUpdatedTime order, without alerts, and calls
// onProgress after each. It continues past files that are invalid or not newer, so an interrupted replay can be
// run again. It stops at an error of the source or the database.
func Replay(ctx context.Context, db *gorm.DB, source Source, now time.Time, onProgress func(ReplayProgress)) (ReplaySummary, error) {
	var summary ReplaySummary
	files, err := ListFilesByTime(ctx, source)
	if err != nil {
		return summary, err
	}
	for index, file := range files {
		skippedCount, err := replayFile(ctx, db, source, file, now)
		switch {
		case err == nil:
			summary.AppliedCount++
			summary.SkippedRecordCount += skippedCount
		case errors.Is(err, ErrNotNewer):
			summary.NotNewerCount++
		case errors.Is(err, ErrFutureDated), errors.Is(err, lta.ErrInvalidFile):
			summary.RejectedCount++
		default:
			return summary, fmt.Errorf("replay %s: %w", file.Name, err)
		}
		onProgress(ReplayProgress{FileName: file.Name, DoneCount: index + 1, FileCount: len(files), Err: err})
	}
	return summary, nil
}

func replayFile(ctx context.Context, db *gorm.DB, source Source, file RecordedFile, now time.Time) (skippedCount int, err error) {
	if file.Err != nil {
		return 0, file.Err
	}
	// The transaction checks this too; checking first lets a resumed replay skip the decoding.
	if latest, err := charger.GetLatestSnapshotTime(ctx, db); err == nil && !file.TakenAt.After(latest) {
		return 0, ErrNotNewer
	}
	snapshot, err := ReadSnapshot(ctx, source, file.Name)
	if err != nil {
		return 0, err
	}
	return snapshot.SkippedCount, ApplyRecordedSnapshot(ctx, db, snapshot, now)
}
