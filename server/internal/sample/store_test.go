package sample_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/sample"
	"kosong/internal/testenv"
)

var start = time.Date(2026, time.September, 7, 0, 0, 0, 0, time.UTC)

func insertEmptySets(t *testing.T, db *gorm.DB, setCount int) []time.Time {
	t.Helper()
	times := make([]time.Time, setCount)
	for index := range times {
		times[index] = start.Add(time.Duration(index) * 5 * time.Minute)
		require.NoError(t, sample.Insert(t.Context(), db, sample.Set{TakenAt: times[index]}))
	}
	return times
}

func TestStoredSetIsOrderedByNumberAndSkipsUnknownChargers(t *testing.T) {
	db := testenv.OpenDatabase(t)
	large := sample.Sample{ChargerNumber: 70_000, Status: charger.LiveStatus{Free: 200, Total: 300, DCFree: 129, DCTotal: 130}}
	small := sample.Sample{ChargerNumber: 1, Status: charger.LiveStatus{Total: 2}}
	unknown := sample.Sample{ChargerNumber: 2}
	require.NoError(t, sample.Insert(t.Context(), db, sample.Set{TakenAt: start, Samples: []sample.Sample{large, unknown, small}}))

	stored, err := sample.GetSet(t.Context(), db, start)

	require.NoError(t, err)
	assert.Equal(t, sample.Set{TakenAt: start, Samples: []sample.Sample{small, large}}, stored)
}

func TestInsertRejectsInvalidSamples(t *testing.T) {
	db := testenv.OpenDatabase(t)
	valid := charger.LiveStatus{Free: 1, Total: 2}
	for name, testCase := range map[string]struct {
		samples         []sample.Sample
		expectedMessage string
	}{
		"more free than total": {[]sample.Sample{{ChargerNumber: 7, Status: charger.LiveStatus{Free: 3, Total: 2}}}, "charger number 7 has inconsistent counts"},
		"more DC than total":   {[]sample.Sample{{ChargerNumber: 7, Status: charger.LiveStatus{Total: 2, DCTotal: 3}}}, "charger number 7 has inconsistent counts"},
		"duplicate number":     {[]sample.Sample{{ChargerNumber: 7, Status: valid}, {ChargerNumber: 7, Status: valid}}, "charger number 7 is duplicated"},
		"missing number":       {[]sample.Sample{{ChargerNumber: 0, Status: valid}}, "charger number 0 is duplicated or not positive"},
	} {
		t.Run(name, func(t *testing.T) {
			err := sample.Insert(t.Context(), db, sample.Set{TakenAt: start, Samples: testCase.samples})

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestGetSetReportsCorruptData(t *testing.T) {
	db := testenv.OpenDatabase(t)
	require.NoError(t, db.Exec(`INSERT INTO sample_sets VALUES (?, '\x0101')`, start).Error)

	_, err := sample.GetSet(t.Context(), db, start)

	assert.ErrorContains(t, err, "value count 2 is not a multiple of 5")
}

func TestStreamSetsExcludesAfterAndIncludesUntilAcrossPages(t *testing.T) {
	db := testenv.OpenDatabase(t)
	times := insertEmptySets(t, db, 120)

	var streamedTimes []time.Time
	for set, err := range sample.StreamSets(t.Context(), db, times[3], times[110]) {
		require.NoError(t, err)
		streamedTimes = append(streamedTimes, set.TakenAt)
	}

	assert.Equal(t, times[4:111], streamedTimes)
}

func TestGetNewestTimeIsZeroWithoutSets(t *testing.T) {
	db := testenv.OpenDatabase(t)

	newest, err := sample.GetNewestTime(t.Context(), db)

	require.NoError(t, err)
	assert.True(t, newest.IsZero())
}

func TestDeleteUntilKeepsOnlyLaterSets(t *testing.T) {
	db := testenv.OpenDatabase(t)
	times := insertEmptySets(t, db, 3)

	require.NoError(t, sample.DeleteUntil(t.Context(), db, times[1]))

	remainingTimes, err := sample.ListTimes(t.Context(), db)
	require.NoError(t, err)
	require.Len(t, remainingTimes, 1)
	assert.Equal(t, times[2], remainingTimes[0].UTC())
}
