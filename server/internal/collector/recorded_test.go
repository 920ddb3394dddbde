package collector_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/charger"
	"kosong/internal/collector"
	"kosong/internal/lta"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

// The expected figures are those of the 157 files from 11 September to 4 October 2026.
func TestRecordedSnapshots(t *testing.T) {
	source := collector.DirectorySource(ltatest.GetRecordedDirectory(t))
	db := testenv.OpenDatabase(t)

	summary, err := collector.Replay(t.Context(), db, source, time.Now(), ignoreProgress)

	require.NoError(t, err)
	list, err := charger.ListChargers(t.Context(), db)
	require.NoError(t, err)
	var present struct{ chargerCount, dcChargerCount, availableCount, occupiedCount, unknownCount int }
	newCount := 0
	for _, listed := range list.Chargers {
		if !listed.IsBaseline {
			newCount++
		}
		if listed.AbsentSince != nil {
			continue
		}
		present.chargerCount++
		if listed.HasDC {
			present.dcChargerCount++
		}
		present.availableCount += listed.LiveStatus.Free
		present.occupiedCount += listed.LiveStatus.Total - listed.LiveStatus.Free
		present.unknownCount += listed.ConnectorCount - listed.LiveStatus.Total
	}

	t.Run("every distinct snapshot is applied in full", func(t *testing.T) {
		assert.Equal(t, collector.ReplaySummary{AppliedCount: 156, NotNewerCount: 1}, summary)
		assert.Equal(t, "2026-10-04 23:15:00", lta.FormatTime(list.TakenAt))
	})
	t.Run("charger counts match the last snapshot", func(t *testing.T) {
		assert.Equal(t, 2818, present.chargerCount)
		assert.Equal(t, 623, present.dcChargerCount)
	})
	t.Run("connector counts match the last snapshot", func(t *testing.T) {
		assert.Equal(t, 7871, present.availableCount)
		assert.Equal(t, 3375, present.occupiedCount)
		assert.Equal(t, 314, present.unknownCount)
	})
	t.Run("moved chargers are not new", func(t *testing.T) {
		assert.Equal(t, 23, newCount)
	})
	t.Run("the two car parks of postal code 560123 stay apart", func(t *testing.T) {
		assert.Equal(t, 1.370451, getDetail(t, db, "560123-shell").Lat)
		assert.Equal(t, 1.378652, getDetail(t, db, "560123-comfortdelgro-engie").Lat)
	})
	// A replay is slow, so the packages that derive data from it share this one.
	t.Run("network", func(t *testing.T) { checkRecordedNetwork(t, db) })
	t.Run("forecast", func(t *testing.T) { checkRecordedForecast(t, db) })
}
