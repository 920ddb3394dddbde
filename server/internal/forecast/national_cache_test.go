package forecast

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/testenv"
)

func TestNationalCacheReadsOncePerSnapshot(t *testing.T) {
	db := testenv.OpenDatabase(t)
	var cache NationalCache
	getProfiles := func(takenAt time.Time) profiles {
		national, err := cache.getProfiles(t.Context(), db, takenAt)
		require.NoError(t, err)
		return national
	}
	emptyProfiles := getProfiles(startTime)

	recordRandomSamples(t, db, []time.Time{noon}, testChargerCount, 1)

	assert.Equal(t, emptyProfiles, getProfiles(startTime))
	assert.NotEqual(t, emptyProfiles, getProfiles(noon))
}
