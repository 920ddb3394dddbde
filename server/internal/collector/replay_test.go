package collector_test

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/collector"
	"kosong/internal/testenv"
)

func writeFiles(t *testing.T, contents map[string][]byte) collector.DirectorySource {
	t.Helper()
	directory := t.TempDir()
	for name, content := range contents {
		path := filepath.Join(directory, name)
		require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o700))
		require.NoError(t, os.WriteFile(path, content, 0o600))
	}
	return collector.DirectorySource(directory)
}

func TestReplayReportsFilesInLastUpdatedTimeOrder(t *testing.T) {
	source := writeFiles(t, map[string][]byte{
		"a.json":       encodeFreeSite(t, nextTime),
		"march/b.JSON": encodeFreeSite(t, startTime),
		"README.md":    []byte("Not a feed file."),
	})
	var reports []collector.ReplayProgress

	_, err := collector.Replay(t.Context(), testenv.OpenDatabase(t), source, now, func(progress collector.ReplayProgress) {
		reports = append(reports, progress)
	})

	require.NoError(t, err)
	assert.Equal(t, []collector.ReplayProgress{
		{FileName: "march/b.JSON", DoneCount: 1, FileCount: 2},
		{FileName: "a.json", DoneCount: 2, FileCount: 2},
	}, reports)
}

func TestReplayContinuesPastFilesThatItCannotApply(t *testing.T) {
	source := writeFiles(t, map[string][]byte{
		"first.json":     encodeFreeSite(t, startTime),
		"repeated.json":  encodeFreeSite(t, startTime),
		"truncated.json": encodeFreeSite(t, nextTime)[:80],
		"second.json":    encodeFreeSite(t, nextTime),
		"future.json":    encodeFreeSite(t, now.Add(time.Hour)),
	})

	summary, err := collector.Replay(t.Context(), testenv.OpenDatabase(t), source, now, ignoreProgress)

	require.NoError(t, err)
	assert.Equal(t, collector.ReplaySummary{AppliedCount: 2, NotNewerCount: 1, RejectedCount: 2}, summary)
}

func TestReplayCountsSkippedRecords(t *testing.T) {
	summary, err := collector.Replay(t.Context(), testenv.OpenDatabase(t), collector.DirectorySource(seriesDirectory), now, ignoreProgress)

	require.NoError(t, err)
	assert.Equal(t, collector.ReplaySummary{AppliedCount: 7, SkippedRecordCount: 1}, summary)
}

func TestSecondReplayChangesNothing(t *testing.T) {
	db := replaySeries(t, 7)
	expectedDump := dumpTables(t, db)

	summary, err := collector.Replay(t.Context(), db, collector.DirectorySource(seriesDirectory), now, ignoreProgress)

	require.NoError(t, err)
	assert.Equal(t, collector.ReplaySummary{NotNewerCount: 7}, summary)
	assert.Equal(t, expectedDump, dumpTables(t, db))
}

func TestReplayRejectsADirectoryWithoutFeedFiles(t *testing.T) {
	_, err := collector.Replay(t.Context(), nil, writeFiles(t, nil), now, ignoreProgress)

	assert.ErrorIs(t, err, collector.ErrNoFiles)
}

func TestReplayNamesAMissingDirectory(t *testing.T) {
	_, err := collector.Replay(t.Context(), nil, collector.DirectorySource("missing-directory"), now, ignoreProgress)

	assert.ErrorContains(t, err, "missing-directory")
}

var errConnectionReset = errors.New("connection reset")

type interruptedSource struct{ collector.Source }

func (interruptedSource) OpenFile(context.Context, string) (io.ReadCloser, error) {
	return io.NopCloser(iotest.ErrReader(errConnectionReset)), nil
}

func TestReplayStopsAtAnInterruptedDownload(t *testing.T) {
	source := interruptedSource{collector.DirectorySource(seriesDirectory)}

	_, err := collector.Replay(t.Context(), nil, source, now, ignoreProgress)

	assert.ErrorIs(t, err, errConnectionReset)
}
