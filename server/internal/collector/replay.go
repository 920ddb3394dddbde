package collector

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta"
)

// maxConcurrentReads bounds the files in memory while their times are read.
const maxConcurrentReads = 4

// ErrNoFiles means that a Source has nothing to replay.
var ErrNoFiles = errors.New("found no .json or .json.gz file")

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

// recordedFile has either takenAt or the reason why the file is invalid.
type recordedFile struct {
	name    string
	takenAt time.Time
	err     error
}

// Replay applies the .json and .json.gz files of source in LastUpdatedTime order, without alerts, and calls
// onProgress after each. It continues past files that are invalid or not newer, so an interrupted replay can be
// run again. It stops at an error of the source or the database.
func Replay(ctx context.Context, db *gorm.DB, source Source, now time.Time, onProgress func(ReplayProgress)) (ReplaySummary, error) {
	var summary ReplaySummary
	files, err := listFilesByTime(ctx, source)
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
			return summary, fmt.Errorf("replay %s: %w", file.name, err)
		}
		onProgress(ReplayProgress{FileName: file.name, DoneCount: index + 1, FileCount: len(files), Err: err})
	}
	return summary, nil
}

// listFilesByTime keeps only each file's time, so that memory does not grow with the size of the archive.
func listFilesByTime(ctx context.Context, source Source) ([]recordedFile, error) {
	names, err := source.ListFiles(ctx)
	if err != nil {
		return nil, fmt.Errorf("list files: %w", err)
	}
	names = slices.DeleteFunc(slices.Sorted(slices.Values(names)), func(name string) bool {
		return !strings.HasSuffix(strings.TrimSuffix(strings.ToLower(name), ".gz"), ".json")
	})
	if len(names) == 0 {
		return nil, ErrNoFiles
	}
	files := make([]recordedFile, len(names))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentReads)
	for index, name := range names {
		group.Go(func() error {
			takenAt, err := decodeFile(ctx, source, name, lta.DecodeTakenAt)
			if err != nil && !errors.Is(err, lta.ErrInvalidFile) {
				return fmt.Errorf("read %s: %w", name, err)
			}
			files[index] = recordedFile{name: name, takenAt: takenAt, err: err}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	slices.SortStableFunc(files, func(a, b recordedFile) int { return a.takenAt.Compare(b.takenAt) })
	return files, nil
}

func replayFile(ctx context.Context, db *gorm.DB, source Source, file recordedFile, now time.Time) (skippedCount int, err error) {
	if file.err != nil {
		return 0, file.err
	}
	// The transaction checks this too; checking first spares a resumed replay the decoding.
	if latest, err := charger.GetLatestSnapshotTime(ctx, db); err == nil && !file.takenAt.After(latest) {
		return 0, ErrNotNewer
	}
	snapshot, err := decodeFile(ctx, source, file.name, lta.Decode)
	if err != nil {
		return 0, err
	}
	return snapshot.SkippedCount, ApplyRecordedSnapshot(ctx, db, snapshot, now)
}

// decodeFile reads the whole file before it decodes, so that an interrupted download
// stops the replay instead of passing for a truncated file.
func decodeFile[Result any](ctx context.Context, source Source, name string, decode func(io.Reader) (Result, error)) (result Result, err error) {
	if err := ctx.Err(); err != nil {
		return result, err
	}
	reader, err := source.OpenFile(ctx, name)
	if err != nil {
		return result, err
	}
	defer reader.Close()
	content, err := io.ReadAll(io.LimitReader(reader, lta.MaxFileSize+1))
	if err != nil {
		return result, err
	}
	return decode(bytes.NewReader(content))
}
