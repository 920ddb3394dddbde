package seeding

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"gorm.io/gorm"

	"kosong/internal/collector"
	"kosong/internal/lta"
)

const week = 7 * 24 * time.Hour

// SeedRecordedHistory applies the feed files in directory and returns the newest snapshot. It reports invalid files
// on output and skips them.
//
// Unlike collector.Replay, it moves the files forward by whole weeks, until the newest is less than a week old.
// History windows end at the newest snapshot, so the first current poll would otherwise expire the recording.
func SeedRecordedHistory(ctx context.Context, db *gorm.DB, directory string, now time.Time, output io.Writer) (lta.Snapshot, error) {
	source := collector.DirectorySource(directory)
	files, err := listValidFiles(ctx, source, output)
	if err != nil {
		return lta.Snapshot{}, err
	}
	newestFile := files[len(files)-1]
	newestSnapshot, err := collector.ReadSnapshot(ctx, source, newestFile.Name)
	if err != nil {
		return lta.Snapshot{}, fmt.Errorf("%s: %w", newestFile.Name, err)
	}
	latestTakenAt, err := getLatestSnapshotTime(ctx, db)
	if err != nil {
		return lta.Snapshot{}, err
	}

	offset := now.Sub(newestFile.TakenAt).Truncate(week)
	files = slices.DeleteFunc(files, func(file collector.RecordedFile) bool { return !file.TakenAt.Add(offset).After(latestTakenAt) })
	return newestSnapshot, runSteps(output, "Replaying recorded files", files, func(file collector.RecordedFile) error {
		snapshot, err := collector.ReadSnapshot(ctx, source, file.Name)
		if errors.Is(err, lta.ErrInvalidFile) {
			fmt.Fprintf(output, "\nSkipped %s: %v\n", file.Name, err)
			return nil
		}
		if err != nil {
			return err
		}
		snapshot.TakenAt = snapshot.TakenAt.Add(offset)
		return collector.ApplyRecordedSnapshot(ctx, db, snapshot, now)
	})
}

// listValidFiles returns at least one file, and one for each LastUpdatedTime, oldest first.
func listValidFiles(ctx context.Context, source collector.DirectorySource, output io.Writer) ([]collector.RecordedFile, error) {
	files, err := collector.ListFilesByTime(ctx, source)
	if err != nil && !errors.Is(err, collector.ErrNoFiles) {
		return nil, err
	}
	var validFiles []collector.RecordedFile
	for _, file := range files {
		if file.Err != nil {
			fmt.Fprintf(output, "Skipped %s: %v\n", file.Name, file.Err)
			continue
		}
		validFiles = append(validFiles, file)
	}
	if len(validFiles) == 0 {
		return nil, fmt.Errorf("%s has no valid .json or .json.gz feed file", source)
	}
	return slices.CompactFunc(validFiles, func(a, b collector.RecordedFile) bool { return a.TakenAt.Equal(b.TakenAt) }), nil
}
