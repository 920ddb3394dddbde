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

	"kosong/internal/lta"
)

// maxConcurrentReads bounds the files in memory while their times are read.
const maxConcurrentReads = 4

// ErrNoFiles means that a Source has nothing to replay.
var ErrNoFiles = errors.New("found no .json or .json.gz file")

// RecordedFile has either TakenAt or, in Err, the reason why the file is invalid.
type RecordedFile struct {
	Name    string
	TakenAt time.Time
	Err     error
}

// ListFilesByTime returns the .json and .json.gz files of source, invalid ones first and then the oldest, or ErrNoFiles.
// It keeps only each file's time, so that memory does not grow with the size of the archive.
func ListFilesByTime(ctx context.Context, source Source) ([]RecordedFile, error) {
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
	files := make([]RecordedFile, len(names))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentReads)
	for index, name := range names {
		group.Go(func() error {
			takenAt, err := decodeFile(ctx, source, name, lta.DecodeTakenAt)
			if err != nil && !errors.Is(err, lta.ErrInvalidFile) {
				return fmt.Errorf("read %s: %w", name, err)
			}
			files[index] = RecordedFile{Name: name, TakenAt: takenAt, Err: err}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	slices.SortStableFunc(files, func(a, b RecordedFile) int { return a.TakenAt.Compare(b.TakenAt) })
	return files, nil
}

// ReadSnapshot decodes one file of source. The error for invalid content wraps lta.ErrInvalidFile.
func ReadSnapshot(ctx context.Context, source Source, name string) (lta.Snapshot, error) {
	return decodeFile(ctx, source, name, lta.Decode)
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
