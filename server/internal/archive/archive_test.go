package archive

import (
	"compress/gzip"
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/config"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

const content = `{"LastUpdatedTime":"2026-09-14 07:05:00"}`

var takenAt = time.Date(2026, time.September, 14, 7, 5, 0, 0, sgtime.Location)

func openArchive(t *testing.T, settings config.S3, path string) *Archive {
	t.Helper()
	archive, err := New("s3://"+testenv.S3Bucket+path, settings)
	require.NoError(t, err)
	return archive
}

func listFiles(t *testing.T, archive *Archive) []string {
	t.Helper()
	keys, err := archive.ListFiles(t.Context())
	require.NoError(t, err)
	return keys
}

func TestStoredFileHasOneLayerOfGzip(t *testing.T) {
	gzipped, err := compressContent([]byte(content))
	require.NoError(t, err)
	for name, input := range map[string][]byte{"plain input": []byte(content), "gzipped input": gzipped} {
		t.Run(name, func(t *testing.T) {
			archive := openArchive(t, testenv.StartS3(t), "")

			require.NoError(t, archive.StoreFile(t.Context(), takenAt, input))

			file, err := archive.OpenFile(t.Context(), listFiles(t, archive)[0])
			require.NoError(t, err)
			defer file.Close()
			reader, err := gzip.NewReader(file)
			require.NoError(t, err)
			stored, err := io.ReadAll(reader)
			require.NoError(t, err)
			assert.JSONEq(t, content, string(stored))
		})
	}
}

func TestKeyIsThePrefixAndTheUTCTime(t *testing.T) {
	archive := openArchive(t, testenv.StartS3(t), "/lta/")

	require.NoError(t, archive.StoreFile(t.Context(), takenAt, []byte(content)))

	assert.Equal(t, []string{"lta/2026/09/13/20260913T230500Z.json.gz"}, listFiles(t, archive))
}

func TestListingExcludesALongerPrefix(t *testing.T) {
	settings := testenv.StartS3(t)
	require.NoError(t, openArchive(t, settings, "/lta-staging").StoreFile(t.Context(), takenAt, []byte(content)))

	assert.Empty(t, listFiles(t, openArchive(t, settings, "/lta")))
}

func TestListingFollowsEveryPage(t *testing.T) {
	const fileCount = 1001 // One more than a page of ListObjectsV2.
	archive := openArchive(t, testenv.StartS3(t), "/lta")
	gzipped, err := compressContent([]byte(content))
	require.NoError(t, err)
	for index := range fileCount {
		require.NoError(t, archive.StoreFile(t.Context(), takenAt.Add(time.Duration(index)*5*time.Minute), gzipped))
	}

	assert.Len(t, listFiles(t, archive), fileCount)
}

func TestMissingBucketIsNamedInTheError(t *testing.T) {
	archive, err := New("s3://missing/lta", testenv.StartS3(t))
	require.NoError(t, err)

	_, err = archive.ListFiles(t.Context())

	assert.ErrorContains(t, err, "list s3://missing/lta/")
}

func TestURLWithoutABucketIsRejected(t *testing.T) {
	_, err := New("s3:///lta", config.S3{})

	assert.ErrorContains(t, err, "must have the form s3://bucket/prefix")
}
