package charger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
	"kosong/internal/testenv"
)

func TestListChargersFailsBeforeTheFirstSnapshot(t *testing.T) {
	_, err := charger.ListChargers(t.Context(), testenv.OpenDatabase(t))

	assert.ErrorIs(t, err, charger.ErrNoSnapshot)
}

// listChargerWithMixedRates returns a charger with DC at 0.8, and AC at 0.6, twice at 0.7 and once without a rate.
func listChargerWithMixedRates(t *testing.T) charger.Summary {
	t.Helper()
	db := testenv.OpenDatabase(t)
	file := ltatest.BuildFile(getSlotTime(0), ltatest.Site{PostalCode: "100001", AC: "1111", ACPrice: "0.7", DC: "0", DCPrice: "0.8"})
	points := file.Locations[0].ChargingPoints
	points[0].PlugTypes[0].Price, points[1].PlugTypes[0].Price = "", "0.6"
	_, err := charger.ApplySnapshot(t.Context(), db, ltatest.DecodeFile(t, file))
	require.NoError(t, err)
	list, err := charger.ListChargers(t.Context(), db)
	require.NoError(t, err)
	return list.Chargers[0]
}

func TestListChargersGroupsConnectors(t *testing.T) {
	summary := listChargerWithMixedRates(t)

	assert.Equal(t, []charger.ConnectorGroup{
		{PlugType: charger.PlugCCS2, Current: charger.CurrentDC, PowerKW: 50, Price: parsePrice("0.8"), ConnectorCount: 1},
		{PlugType: charger.PlugType2, Current: charger.CurrentAC, PowerKW: 22, Price: parsePrice("0.6"), ConnectorCount: 1},
		{PlugType: charger.PlugType2, Current: charger.CurrentAC, PowerKW: 22, Price: parsePrice("0.7"), ConnectorCount: 2},
		{PlugType: charger.PlugType2, Current: charger.CurrentAC, PowerKW: 22, ConnectorCount: 1},
	}, summary.ConnectorGroups)
}

func TestListChargersFindsTheMinimumRateOfEachCurrent(t *testing.T) {
	summary := listChargerWithMixedRates(t)

	assert.Equal(t, parsePrice("0.6"), summary.MinACPrice)
	assert.Equal(t, parsePrice("0.8"), summary.MinDCPrice)
}

func TestReadsOmitAConnectorThatLeftItsCharger(t *testing.T) {
	db := testenv.OpenDatabase(t)
	ltatest.ApplySites(t, db, getSlotTime(0), ltatest.Site{PostalCode: "100001", AC: "1", DC: "1"})
	ltatest.ApplySites(t, db, getSlotTime(1), ltatest.Site{PostalCode: "100001", AC: "1"})

	list, listErr := charger.ListChargers(t.Context(), db)
	detail, detailErr := charger.GetDetail(t.Context(), db, chargerID)

	require.NoError(t, listErr)
	require.NoError(t, detailErr)
	assert.False(t, list.Chargers[0].HasDC)
	assert.Len(t, detail.Connectors, 1)
}

func TestListChargersIgnoresASnapshotCommittedDuringTheRead(t *testing.T) {
	db := testenv.OpenDatabase(t)
	ltatest.ApplySites(t, db, getSlotTime(0), ltatest.Site{PostalCode: "100001", AC: "0"})
	hasApplied := false
	require.NoError(t, db.Callback().Query().Before("gorm:query").Register("apply_snapshot", func(*gorm.DB) {
		if !hasApplied {
			hasApplied = true
			ltatest.ApplySites(t, db, getSlotTime(1), ltatest.Site{PostalCode: "100001", AC: "1"})
		}
	}))

	list, err := charger.ListChargers(t.Context(), db)

	require.NoError(t, err)
	require.True(t, hasApplied)
	assert.WithinDuration(t, getSlotTime(0), list.TakenAt, 0)
	assert.Equal(t, charger.LiveStatus{Total: 1}, list.Chargers[0].LiveStatus)
}

func TestGetDetailReportsAnUnknownID(t *testing.T) {
	db := testenv.OpenDatabase(t)
	ltatest.ApplySites(t, db, getSlotTime(0), ltatest.Site{PostalCode: "100001", AC: "1"})

	for _, id := range []string{"", "999999-shell", "' OR true --", "\x00", "\xff"} {
		_, err := charger.GetDetail(t.Context(), db, id)

		assert.ErrorIs(t, err, charger.ErrNotFound, "id %q", id)
	}
}
