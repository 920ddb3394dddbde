package collector_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/collector"
	"kosong/internal/price"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

// testdata/README.md describes the series.
const (
	seriesDirectory = "../../testdata/feed"

	mallID      = "038001-sp-mobility"
	mallShellID = "038001-shell"
	quayID      = "048003-volt"
	deckID      = "320020-comfortdelgro-engie"
	pierID      = "449005-sunrise-ev"
	addedID     = "511007-sp-mobility"
	northID     = "560010-comfortdelgro-engie"
	southID     = "560010-shell"
	depotID     = "609004-shell"
)

var (
	startTime = time.Date(2026, time.March, 2, 8, 0, 0, 0, sgtime.Location)
	now       = startTime.AddDate(0, 1, 0)
)

func ignoreProgress(collector.ReplayProgress) {}

// replaySeries returns a new database with the first fileCount files of the series.
func replaySeries(t *testing.T, fileCount int) *gorm.DB {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(seriesDirectory)))
	paths, err := filepath.Glob(filepath.Join(directory, "*"))
	require.NoError(t, err)
	for _, path := range paths[fileCount:] {
		require.NoError(t, os.Remove(path))
	}
	db := testenv.OpenDatabase(t)
	summary, err := collector.Replay(t.Context(), db, collector.DirectorySource(directory), now, ignoreProgress)
	require.NoError(t, err)
	require.Equal(t, fileCount, summary.AppliedCount)
	return db
}

func getDetail(t *testing.T, db *gorm.DB, id string) charger.Detail {
	t.Helper()
	detail, err := charger.GetDetail(t.Context(), db, id)
	require.NoError(t, err)
	return detail
}

func listIDs(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	list, err := charger.ListChargers(t.Context(), db)
	require.NoError(t, err)
	var ids []string
	for _, summary := range list.Chargers {
		ids = append(ids, summary.ID)
	}
	return ids
}

func getPriceHistory(t *testing.T, db *gorm.DB, id string) []price.History {
	t.Helper()
	history, err := price.GetHistory(t.Context(), db, id)
	require.NoError(t, err)
	return history
}

func TestSeriesAfterBaseline(t *testing.T) {
	db := replaySeries(t, 1)

	t.Run("a charger is one operator at one postal code", func(t *testing.T) {
		assert.Equal(t, []string{mallShellID, mallID, quayID, deckID, pierID, northID, southID, depotID}, listIDs(t, db))
	})
	t.Run("the most frequent name wins and the other is an alias", func(t *testing.T) {
		mall := getDetail(t, db, mallID)
		assert.Equal(t, "Lantern Mall", mall.Name)
		assert.Equal(t, []string{"Harbour Bank Lantern Mall"}, mall.Aliases)
	})
	t.Run("a multi-storey car park is named by its street", func(t *testing.T) {
		deck := getDetail(t, db, deckID)
		assert.Equal(t, "20 Saint George's Road", deck.Name)
		assert.Equal(t, "20 Saint George's Road, Singapore 320020", deck.Address)
		assert.Empty(t, deck.Aliases)
	})
	t.Run("an unknown connector is neither free nor occupied", func(t *testing.T) {
		assert.Equal(t, charger.LiveStatus{Free: 1, Total: 4, DCFree: 0, DCTotal: 3}, getDetail(t, db, mallID).LiveStatus)
	})
	t.Run("two connectors at one lot are one stall", func(t *testing.T) {
		mall := getDetail(t, db, mallID)
		assert.Equal(t, 5, mall.ConnectorCount)
		assert.Equal(t, 4, mall.StallCount)
	})
	t.Run("connectors are ordered by level and lot", func(t *testing.T) {
		var positions []string
		for _, connector := range getDetail(t, db, mallID).Connectors {
			positions = append(positions, connector.Position)
		}
		assert.Equal(t, []string{"B3 · Lot 9", "B3 · Lot 9", "B3 · Lot 41", "L4 · Lots 51, 52", "L4 · Lots 51, 52"}, positions)
	})
	t.Run("a free price is not a rate", func(t *testing.T) {
		assert.False(t, getDetail(t, db, depotID).MinDCPrice.Valid)
	})
	t.Run("a charger at sea has the nearest district", func(t *testing.T) {
		pier := getDetail(t, db, pierID)
		assert.Equal(t, "Bedok", pier.District)
		assert.Equal(t, "East", pier.Region)
	})
	t.Run("the chargers are the baseline", func(t *testing.T) {
		assert.True(t, getDetail(t, db, mallID).IsBaseline)
	})
}

func TestSeriesAfterMovesAndOutage(t *testing.T) {
	db := replaySeries(t, 3)

	t.Run("a charger keeps its id under a new operator", func(t *testing.T) {
		quay := getDetail(t, db, quayID)
		assert.Equal(t, "Charge+", quay.Operator)
		assert.True(t, quay.IsBaseline)
		assert.NotContains(t, listIDs(t, db), "048003-charge-plus")
	})
	t.Run("a charger keeps its id under a new postal code", func(t *testing.T) {
		assert.Equal(t, "6 Depot Lane, Singapore 609006", getDetail(t, db, depotID).Address)
	})
	t.Run("an added charger is new", func(t *testing.T) {
		added := getDetail(t, db, addedID)
		assert.False(t, added.IsBaseline)
		assert.WithinDuration(t, startTime.Add(10*time.Minute), added.FirstSeenAt, 0)
	})
	t.Run("an operator outage gives a total of zero", func(t *testing.T) {
		assert.Zero(t, getDetail(t, db, deckID).LiveStatus)
	})
	t.Run("an absent charger is listed as unknown", func(t *testing.T) {
		assert.Contains(t, listIDs(t, db), pierID)
		assert.Zero(t, getDetail(t, db, pierID).LiveStatus)
	})
	t.Run("an occupied connector has the time at which it changed", func(t *testing.T) {
		connector := getDetail(t, db, mallID).Connectors[2]
		require.NotNil(t, connector.StatusSince)
		assert.WithinDuration(t, startTime.Add(5*time.Minute), *connector.StatusSince, 0)
	})
	t.Run("a changed rate is a price change", func(t *testing.T) {
		history := getPriceHistory(t, db, mallID)
		require.Len(t, history, 1)
		assert.Len(t, history[0].Changes, 1)
	})
	t.Run("losing and regaining a rate is not a price change", func(t *testing.T) {
		assert.Empty(t, getPriceHistory(t, db, deckID))
	})
}

func TestSeriesAfterOneDay(t *testing.T) {
	db := replaySeries(t, 5)

	t.Run("two car parks with one postal code keep their own locations", func(t *testing.T) {
		assert.Equal(t, 1.3704, getDetail(t, db, southID).Lat)
		assert.Equal(t, 1.3786, getDetail(t, db, northID).Lat)
	})
	t.Run("the other car park's name is not an alias", func(t *testing.T) {
		assert.Empty(t, getDetail(t, db, southID).Aliases)
		assert.Empty(t, getDetail(t, db, northID).Aliases)
	})
	t.Run("a location name from an earlier snapshot stays an alias", func(t *testing.T) {
		assert.Equal(t, []string{"Harbour Bank Lantern Mall"}, getDetail(t, db, mallShellID).Aliases)
	})
	t.Run("coordinates that held for 24 hours are adopted", func(t *testing.T) {
		assert.Equal(t, 1.3240, getDetail(t, db, deckID).Lat)
	})
	t.Run("no status time is claimed across the gap", func(t *testing.T) {
		for _, connector := range getDetail(t, db, mallID).Connectors {
			assert.Nil(t, connector.StatusSince, connector.ID)
		}
	})
	t.Run("an alternating rate is a range", func(t *testing.T) {
		history := getPriceHistory(t, db, mallShellID)
		require.Len(t, history, 1)
		assert.NotNil(t, history[0].Range)
	})
}

func TestSeriesAfterThreeDays(t *testing.T) {
	db := replaySeries(t, 6)

	t.Run("the absent charger is removed", func(t *testing.T) {
		pier := getDetail(t, db, pierID)
		assert.NotContains(t, listIDs(t, db), pierID)
		assert.NotNil(t, pier.RemovedAt)
		assert.WithinDuration(t, startTime.Add(5*time.Minute), pier.LastSeenAt, 0)
	})
	t.Run("the alternating rate has settled", func(t *testing.T) {
		history := getPriceHistory(t, db, mallShellID)
		require.Len(t, history, 1)
		assert.Nil(t, history[0].Range)
	})
}

func TestSeriesRestoresAChargerThatReturns(t *testing.T) {
	db := replaySeries(t, 7)

	pier := getDetail(t, db, pierID)

	assert.Contains(t, listIDs(t, db), pierID)
	assert.WithinDuration(t, startTime, pier.FirstSeenAt, 0)
	assert.Equal(t, charger.LiveStatus{Free: 1, Total: 1}, pier.LiveStatus)
}
