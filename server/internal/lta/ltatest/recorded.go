package ltatest

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// GetRecordedDirectory returns LTA_SNAPSHOT_DIR, and skips the test if it is unset.
func GetRecordedDirectory(t testing.TB) string {
	t.Helper()
	directory := os.Getenv("LTA_SNAPSHOT_DIR")
	if directory == "" {
		t.Skip("LTA_SNAPSHOT_DIR is not set")
	}
	return directory
}

// ReadRecordedFile returns the file at this index, in name order, of GetRecordedDirectory.
func ReadRecordedFile(t testing.TB, index int) []byte {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(GetRecordedDirectory(t), "*.json*"))
	require.NoError(t, err)
	require.Greater(t, len(paths), index, "LTA_SNAPSHOT_DIR has too few files")
	content, err := os.ReadFile(paths[index])
	require.NoError(t, err)
	return content
}
