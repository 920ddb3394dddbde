package seeding_test

import (
	"context"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/dev/seeding"
	"kosong/internal/charger"
	"kosong/internal/network"
	"kosong/internal/pattern"
	"kosong/internal/sample"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

const chargerCount = 40

var now = time.Date(2026, time.October, 7, 19, 12, 30, 0, sgtime.Location)

func seedHistory(t *testing.T, db *gorm.DB, at time.Time) {
	t.Helper()
	_, err := seeding.SeedSimulatedHistory(t.Context(), db, chargerCount, at, io.Discard)
	require.NoError(t, err)
}

func openSeededDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	t.Parallel()
	db := testenv.OpenDatabase(t)
	seedHistory(t, db, now)
	return db
}

func computeNetwork(t *testing.T, db *gorm.DB) network.Network {
	t.Helper()
	sections, err := network.Compute(t.Context(), db)
	require.NoError(t, err)
	return sections
}

func listSampleTimes(t *testing.T, db *gorm.DB) []time.Time {
	t.Helper()
	times, err := sample.ListTimes(t.Context(), db)
	require.NoError(t, err)
	return times
}

func assertSectionsAreFilled(t *testing.T, sections network.Network) {
	t.Helper()
	assert.NotEmpty(t, sections.NewChargers)
	assert.NotEmpty(t, sections.PriceChanges)
	assert.NotEmpty(t, sections.FluctuatingPrices)
	assert.NotEmpty(t, sections.BiggestSites)
	assert.NotEmpty(t, sections.Busiest)
	assert.NotEmpty(t, sections.Quietest)
}

func TestSeedingFillsEveryNetworkSection(t *testing.T) {
	assertSectionsAreFilled(t, computeNetwork(t, openSeededDatabase(t)))
}

func TestSeedingHasSingleAndOperatorWidePriceChanges(t *testing.T) {
	groups := computeNetwork(t, openSeededDatabase(t)).PriceChanges

	assert.True(t, slices.ContainsFunc(groups, func(group network.PriceChangeGroup) bool { return group.ChargerCount == 1 }))
	assert.True(t, slices.ContainsFunc(groups, func(group network.PriceChangeGroup) bool { return group.ChargerCount > 2 }))
}

func TestSeedingFillsEveryPatternBucket(t *testing.T) {
	db := openSeededDatabase(t)

	patterns, err := pattern.Get(t.Context(), db, computeNetwork(t, db).BiggestSites[0].ID, charger.CurrentAll)

	require.NoError(t, err)
	for weekday, buckets := range patterns.Weekdays {
		for bucket, occupancy := range buckets {
			require.NotNil(t, occupancy.OccupancyPct, "weekday %d, bucket %d", weekday, bucket)
		}
	}
}

func TestSeedingLeavesARemovedCharger(t *testing.T) {
	var removedCount int64

	require.NoError(t, openSeededDatabase(t).Table("chargers").Where("removed_at IS NOT NULL").Count(&removedCount).Error)

	assert.EqualValues(t, 1, removedCount)
}

func TestSeedingGivesOccupiedConnectorsAStartTime(t *testing.T) {
	db := openSeededDatabase(t)

	detail, err := charger.GetDetail(t.Context(), db, computeNetwork(t, db).BiggestSites[0].ID)

	require.NoError(t, err)
	occupied := slices.DeleteFunc(detail.Connectors, func(c charger.Connector) bool { return c.Status != charger.StatusOccupied })
	require.NotEmpty(t, occupied)
	for _, connector := range occupied {
		require.NotNil(t, connector.StatusSince, connector.ID)
		assert.WithinRange(t, *connector.StatusSince, now.AddDate(0, 0, -1), now)
	}
}

func TestSeedingAgainAddsNothing(t *testing.T) {
	db := openSeededDatabase(t)
	expectedTimes := listSampleTimes(t, db)

	seedHistory(t, db, now)

	assert.Equal(t, expectedTimes, listSampleTimes(t, db))
}

func TestLaterStartFillsTheGap(t *testing.T) {
	db := openSeededDatabase(t)

	seedHistory(t, db, now.AddDate(0, 0, 10))

	times := listSampleTimes(t, db)
	for index := 1; index < len(times); index++ {
		require.Less(t, times[index].Sub(times[index-1]), time.Hour, "gap before %s", times[index])
	}
	assert.WithinDuration(t, now.AddDate(0, 0, 10), times[len(times)-1], 5*time.Minute)
}

func TestStartAfterMonthsStillFillsEveryNetworkSection(t *testing.T) {
	db := openSeededDatabase(t)

	seedHistory(t, db, now.AddDate(0, 4, 0))

	assertSectionsAreFilled(t, computeNetwork(t, db))
}

func TestInterruptedSeedingIsCompletedByTheNextStart(t *testing.T) {
	expectedSections := computeNetwork(t, openSeededDatabase(t))

	for stage, lastSetCount := range map[string]int{"snapshots": 5, "samples": 600} {
		t.Run(stage, func(t *testing.T) {
			db := testenv.OpenDatabase(t)
			_, err := seeding.SeedSimulatedHistory(cancelAfterSets(t, db, lastSetCount), db, chargerCount, now, io.Discard)
			require.ErrorContains(t, err, "seed "+stage)

			seedHistory(t, db, now)

			assert.Equal(t, expectedSections, computeNetwork(t, db))
		})
	}
}

// cancelAfterSets returns a context that ends inside the transaction that inserts sample set number lastSetCount.
func cancelAfterSets(t *testing.T, db *gorm.DB, lastSetCount int) context.Context {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	t.Cleanup(cancel)
	setCount := 0
	require.NoError(t, db.Callback().Raw().After("gorm:raw").Register("test:cancel", func(tx *gorm.DB) {
		if strings.Contains(tx.Statement.SQL.String(), "INSERT INTO sample_sets") {
			if setCount++; setCount == lastSetCount {
				cancel()
			}
		}
	}))
	return ctx
}
