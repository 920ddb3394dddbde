package collector_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/network"
)

// checkRecordedNetwork expects db to hold the replay of TestRecordedSnapshots.
func checkRecordedNetwork(t *testing.T, db *gorm.DB) {
	var figures struct{ ChangeCount, AnnouncedCount, MaxAnnouncedCount int }
	require.NoError(t, db.Raw(`
		SELECT sum(change_count) AS change_count, sum(announced_count) AS announced_count, max(announced_count) AS max_announced_count
		FROM (
			SELECT count(*) AS change_count, count(DISTINCT changed_at) FILTER (WHERE NOT is_fluctuation) AS announced_count
			FROM price_changes GROUP BY charger_number, current
		) AS by_charger_and_current`).Scan(&figures).Error)
	sections, err := network.Compute(t.Context(), db)
	require.NoError(t, err)

	t.Run("every price change is recorded", func(t *testing.T) {
		assert.InEpsilon(t, 19_570, figures.ChangeCount, 0.005)
	})
	t.Run("fluctuations are not announced", func(t *testing.T) {
		assert.InEpsilon(t, 920, figures.AnnouncedCount, 0.01)
		assert.LessOrEqual(t, figures.MaxAnnouncedCount, 4)
	})
	t.Run("every new charger is listed", func(t *testing.T) {
		assert.Len(t, sections.NewChargers, 23)
	})
}
