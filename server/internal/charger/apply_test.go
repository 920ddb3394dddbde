package charger_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/charger"
	"kosong/internal/lta/ltatest"
	"kosong/internal/sgtime"
	"kosong/internal/testenv"
)

const chargerID = "100001-sp-mobility"

// getSlotTime returns the time of the snapshot at index, in a series five minutes apart.
func getSlotTime(index int) time.Time {
	return time.Date(2026, time.March, 2, 8, 5*index, 0, 0, sgtime.Location)
}

func parsePrice(text string) decimal.NullDecimal {
	return decimal.NewNullDecimal(decimal.RequireFromString(text))
}

func TestTransitionHoldsTheStateBeforeAndAfter(t *testing.T) {
	db := testenv.OpenDatabase(t)
	ltatest.ApplySites(t, db, getSlotTime(0), ltatest.Site{PostalCode: "100001", AC: "0", ACPrice: "0.6278"})

	transition := ltatest.ApplySites(t, db, getSlotTime(1), ltatest.Site{PostalCode: "100001", AC: "1", ACPrice: "0.6976", DC: "0"})

	assert.WithinDuration(t, getSlotTime(0), transition.PreviousTakenAt, 0)
	assert.Equal(t, []charger.Transition{{
		ID:             chargerID,
		Number:         1,
		Name:           "Site 100001",
		Status:         charger.LiveStatus{Free: 1, Total: 2, DCTotal: 1},
		PreviousStatus: charger.LiveStatus{Total: 1},
		Connectors: []charger.ConnectorTransition{
			{
				Current: charger.CurrentAC, Status: charger.StatusAvailable, PreviousStatus: charger.StatusOccupied,
				Price: parsePrice("0.6976"), LastKnownPrice: parsePrice("0.6278"),
			},
			{Current: charger.CurrentDC, Status: charger.StatusOccupied, PreviousStatus: charger.StatusUnknown},
		},
	}}, transition.Chargers)
}

func TestNewChargerGetsTheNextNumber(t *testing.T) {
	db := testenv.OpenDatabase(t)
	existing := ltatest.Site{PostalCode: "200002", AC: "1"}
	ltatest.ApplySites(t, db, getSlotTime(0), existing)

	transition := ltatest.ApplySites(t, db, getSlotTime(1), ltatest.Site{PostalCode: "100001", AC: "1"}, existing)

	assert.Equal(t, int32(2), transition.Chargers[0].Number)
	assert.Equal(t, int32(1), transition.Chargers[1].Number)
}

func TestApplySnapshotWritesOnlyChangedRows(t *testing.T) {
	db := testenv.OpenDatabase(t)
	ltatest.ApplySites(t, db, getSlotTime(0),
		ltatest.Site{PostalCode: "100001", AC: "111", ACPrice: "0.6"}, ltatest.Site{PostalCode: "200002", AC: "1"})
	ltatest.ApplySites(t, db, getSlotTime(1), ltatest.Site{PostalCode: "100001", AC: "011", ACPrice: "0.6"})
	tx := db.Begin()
	defer tx.Rollback()

	ltatest.ApplySites(t, tx, getSlotTime(2), ltatest.Site{PostalCode: "100001", AC: "001", ACPrice: "0.6000"})

	var writtenIDs []string
	require.NoError(t, tx.Raw(`SELECT id FROM (SELECT id, xmin FROM chargers UNION ALL SELECT id, xmin FROM connectors) AS entry
		WHERE xmin = pg_current_xact_id()::xid`).Scan(&writtenIDs).Error)
	assert.Equal(t, []string{"100001-SP -AC-2"}, writtenIDs)
}
