package seeding

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"
	"slices"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"kosong/internal/collector"
	"kosong/internal/lta"
)

const week = 7 * 24 * time.Hour

type recordedFile struct {
	path    string
	takenAt time.Time
	err     error
}

// SeedRecordedHistory applies the feed files in directory and returns the newest snapshot. It reports invalid files
// on output and skips them.
//
// Unlike collector.Replay, it moves the files forward by whole weeks, until the newest is less than a week old.
// History windows end at the newest snapshot, so the first current poll would otherwise expire the recording.
func SeedRecordedHistory(ctx context.Context, db *gorm.DB, directory string, now time.Time, output io.Writer) (lta.Snapshot, error) {
	files, err := listRecordedFiles(ctx, directory, output)
	if err != nil {
		return lta.Snapshot{}, err
	}
	newestFile := files[len(files)-1]
	newestSnapshot, err := decodeFile(newestFile.path, lta.Decode)
	if err != nil {
		return lta.Snapshot{}, err
	}
	latestTakenAt, err := getLatestSnapshotTime(ctx, db)
	if err != nil {
		return lta.Snapshot{}, err
	}

	offset := now.Sub(newestFile.takenAt).Truncate(week)
	files = slices.DeleteFunc(files, func(file recordedFile) bool { return !file.takenAt.Add(offset).After(latestTakenAt) })
	return newestSnapshot, runSteps(output, "Replaying recorded files", files, func(file recordedFile) error {
		snapshot, err := decodeFile(file.path, lta.Decode)
		if errors.Is(err, lta.ErrInvalidFile) {
			fmt.Fprintln(output, "\nSkipped", err)
			return nil
		}
		if err != nil {
			return err
		}
		snapshot.TakenAt = snapshot.TakenAt.Add(offset)
		return collector.ApplyRecordedSnapshot(ctx, db, snapshot, now)
	})
}

// listRecordedFiles returns at least one file, and one for each LastUpdatedTime, oldest first.
func listRecordedFiles(ctx context.Context, directory string, output io.Writer) ([]recordedFile, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	var files []recordedFile
	for _, entry := range entries {
		if strings.HasSuffix(strings.TrimSuffix(entry.Name(), ".gz"), ".json") {
			files = append(files, recordedFile{path: filepath.Join(directory, entry.Name())})
		}
	}

	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range files {
		group.Go(func() error {
			if ctx.Err() == nil {
				files[index].takenAt, files[index].err = decodeFile(files[index].path, lta.DecodeTakenAt)
			}
			return ctx.Err()
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}

	var validFiles []recordedFile
	for _, file := range files {
		if file.err != nil {
			fmt.Fprintln(output, "Skipped", file.err)
			continue
		}
		validFiles = append(validFiles, file)
	}
	if len(validFiles) == 0 {
		return nil, fmt.Errorf("%s has no valid .json or .json.gz feed file", directory)
	}
	slices.SortFunc(validFiles, func(a, b recordedFile) int { return a.takenAt.Compare(b.takenAt) })
	return slices.CompactFunc(validFiles, func(a, b recordedFile) bool { return a.takenAt.Equal(b.takenAt) }), nil
}

func decodeFile[T any](path string, decode func(io.Reader) (T, error)) (result T, err error) {
	file, err := os.Open(path)
	if err != nil {
		return result, err
	}
	defer file.Close()
	if result, err = decode(file); err != nil {
		return result, fmt.Errorf("%s: %w", path, err)
	}
	return result, nil
}
