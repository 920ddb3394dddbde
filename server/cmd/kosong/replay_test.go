package main

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/archive"
	"kosong/internal/config"
	"kosong/internal/httpapi/oapi"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

var recordedAt = time.Date(2026, time.September, 15, 4, 0, 0, 0, time.UTC)

func TestReplayReportsARejectedFileAndAppliesTheRest(t *testing.T) {
	directory := t.TempDir()
	content := ltatest.EncodeFile(t, ltatest.BuildFile(recordedAt, fullSite))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "valid.json"), content, 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "empty.json"), nil, 0o600))

	output, err := runProcess(t, map[string]string{"DATABASE_URL": testenv.CreateDatabase(t)}, "replay", directory)

	require.NoError(t, err)
	assert.Contains(t, output, "Rejected empty.json: ")
	assert.Contains(t, output, "Files: 1 applied, 0 not newer, 1 rejected.")
}

func TestReplayOfAMissingDirectoryNamesItAndFails(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "missing")

	output, err := runProcess(t, map[string]string{"DATABASE_URL": testenv.CreateDatabase(t)}, "replay", directory)

	require.Error(t, err)
	assert.Contains(t, output, directory)
}

func TestReplayRebuildsAnEmptyDatabaseFromTheArchive(t *testing.T) {
	const archiveURL = "s3://" + testenv.S3Bucket + "/lta"
	storage := testenv.StartS3(t)
	feedArchive, err := archive.New(archiveURL, storage)
	require.NoError(t, err)
	for index, site := range []ltatest.Site{fullSite, freeSite} {
		takenAt := recordedAt.Add(time.Duration(index) * config.SlotDuration)
		require.NoError(t, feedArchive.StoreFile(t.Context(), takenAt, ltatest.EncodeFile(t, ltatest.BuildFile(takenAt, site))))
	}
	environment := map[string]string{
		"DATABASE_URL":         testenv.CreateDatabase(t),
		"S3_ENDPOINT":          storage.Endpoint,
		"S3_ACCESS_KEY_ID":     storage.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": storage.SecretAccessKey,
	}

	_, err = runProcess(t, environment, "replay", archiveURL)

	require.NoError(t, err)
	_, client := startServer(t, environment, "--role", "api")
	network := testenv.DecodeJSON[oapi.Network](t, client.Get("/network"), http.StatusOK)
	assert.Equal(t, 2, network.Totals.AvailableCount)
	assert.Len(t, network.PriceChanges, 1)
}

func TestRecordedSnapshotsThroughTheAPI(t *testing.T) {
	directory := ltatest.GetRecordedDirectory(t)
	environment := map[string]string{"DATABASE_URL": testenv.CreateDatabase(t)}
	_, err := runProcess(t, environment, "replay", directory)
	require.NoError(t, err)
	_, client := startServer(t, environment, "--role", "api")

	t.Run("the lists have the last snapshot's counts", func(t *testing.T) {
		list := testenv.DecodeJSON[oapi.ChargerList](t, client.Get("/chargers"), http.StatusOK)
		totals := testenv.DecodeJSON[oapi.Network](t, client.Get("/network"), http.StatusOK).Totals

		assert.Len(t, list.Chargers, 2818)
		assert.Equal(t, oapi.NetworkTotals{ChargerCount: 2818, ConnectorCount: 11560, AvailableCount: 7871, OccupiedCount: 3375}, totals)
	})
	t.Run("the lists are within their size budgets", func(t *testing.T) {
		for path, maxSize := range map[string]int{"/chargers": 115_000, "/live-status": 22_000} {
			response := client.Send(testenv.Request{Method: http.MethodGet, Path: path, Header: map[string]string{"Accept-Encoding": "gzip"}})

			t.Logf("%s is %d bytes gzipped", path, response.TransferSize)
			assert.LessOrEqual(t, response.TransferSize, maxSize, path)
		}
	})
}
