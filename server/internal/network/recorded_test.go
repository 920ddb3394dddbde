package network_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/collector"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

// The expected figures describe LTA's snapshots from 2026-09-11 17:00 to 2026-10-04 23:15.
func TestRecordedSnapshotsGiveTheReferenceFigures(t *testing.T) {
	directory := ltatest.GetRecordedDirectory(t)
	db := testenv.OpenDatabase(t)
	now := time.Date(2026, time.October, 5, 0, 0, 0, 0, time.UTC)

	_, err := collector.Replay(t.Context(), db, collector.DirectorySource(directory), now, func(collector.ReplayProgress) {})
	require.NoError(t, err)

	var figures struct{ ChangeCount, AnnouncedCount, MaxAnnouncedCount int }
	require.NoError(t, db.Raw(`
		SELECT sum(change_count) AS change_count, sum(announced_count) AS announced_count, max(announced_count) AS max_announced_count
		FROM (
			SELECT count(*) AS change_count, count(DISTINCT changed_at) FILTER (WHERE NOT is_fluctuation) AS announced_count
			FROM price_changes GROUP BY charger_number, current
		) AS by_charger_and_current`).Scan(&figures).Error)
	result := computeNetwork(t, db)
	assert.InEpsilon(t, 19_570, figures.ChangeCount, 0.005)
	assert.InEpsilon(t, 920, figures.AnnouncedCount, 0.01)
	assert.LessOrEqual(t, figures.MaxAnnouncedCount, 4)
	assert.Len(t, result.NewChargers, 23)
	assert.Equal(t, []int{2818, 7871, 3375}, []int{result.Totals.ChargerCount, result.Totals.AvailableCount, result.Totals.OccupiedCount})
}
