package seeding_test

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/dev/seeding"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

var recordedAt = now.AddDate(0, 0, -100)

// writeRecording writes two snapshots a day apart, with names that sort against their times, and a duplicate.
func writeRecording(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	older := ltatest.EncodeFile(t, ltatest.BuildFile(recordedAt.AddDate(0, 0, -1), ltatest.Site{PostalCode: "100001", AC: "1"}))
	newer := ltatest.EncodeFile(t, ltatest.BuildFile(recordedAt, ltatest.Site{PostalCode: "100001", AC: "0"}))
	for name, content := range map[string][]byte{"a.json": newer, "b.json": older, "c.json": older} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), content, 0o600))
	}
	return directory
}

func TestRecordingMovesForwardByWholeWeeks(t *testing.T) {
	db := testenv.OpenDatabase(t)

	_, err := seeding.SeedRecordedHistory(t.Context(), db, writeRecording(t), now, io.Discard)

	require.NoError(t, err)
	times := listSampleTimes(t, db)
	require.Len(t, times, 2)
	assert.WithinDuration(t, recordedAt.AddDate(0, 0, 14*7), times[1], 0)
	assert.Equal(t, 24*time.Hour, times[1].Sub(times[0]))
}

func TestLaterStartReturnsTheNewestSnapshotWithoutReplaying(t *testing.T) {
	db, directory := testenv.OpenDatabase(t), writeRecording(t)
	_, err := seeding.SeedRecordedHistory(t.Context(), db, directory, now, io.Discard)
	require.NoError(t, err)

	newestSnapshot, err := seeding.SeedRecordedHistory(t.Context(), db, directory, now.Add(time.Hour), io.Discard)

	require.NoError(t, err)
	assert.WithinDuration(t, recordedAt, newestSnapshot.TakenAt, 0)
	assert.Len(t, listSampleTimes(t, db), 2)
}

func TestInvalidRecordedFileIsReportedAndSkipped(t *testing.T) {
	db, directory := testenv.OpenDatabase(t), writeRecording(t)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "truncated.json"), []byte(`{"LastUp`), 0o600))
	var output strings.Builder

	_, err := seeding.SeedRecordedHistory(t.Context(), db, directory, now, &output)

	require.NoError(t, err)
	assert.Contains(t, output.String(), "truncated.json: invalid feed file")
	assert.Len(t, listSampleTimes(t, db), 2)
}

func TestDirectoryWithoutFeedFilesIsAnError(t *testing.T) {
	_, err := seeding.SeedRecordedHistory(t.Context(), testenv.OpenDatabase(t), t.TempDir(), now, io.Discard)

	assert.ErrorContains(t, err, "has no valid .json or .json.gz feed file")
}
