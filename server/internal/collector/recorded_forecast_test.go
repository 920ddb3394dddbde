package collector_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/forecast"
	"kosong/internal/sgtime"
)

// checkRecordedForecast expects db to hold the replay of TestRecordedSnapshots.
func checkRecordedForecast(t *testing.T, db *gorm.DB) {
	report, err := forecast.RunBacktest(t.Context(), db, time.Date(2026, time.September, 27, 0, 0, 0, 0, sgtime.Location))

	require.NoError(t, err)
	t.Run("the API serves the fitted weights", func(t *testing.T) {
		assert.Equal(t, report.Weights, forecast.ServedWeights)
	})
	t.Run("the model beats both baselines in every band", func(t *testing.T) {
		for _, band := range report.Bands {
			assert.Less(t, band.Model.GetValue(), band.Persistence.GetValue(), "band %v", band.Band)
			assert.Less(t, band.Model.GetValue(), band.Pattern.GetValue(), "band %v", band.Band)
		}
	})
	t.Run("the model is 35% and 40% below persistence in the longer bands", func(t *testing.T) {
		assert.LessOrEqual(t, report.Bands[1].Model.GetValue(), 0.65*report.Bands[1].Persistence.GetValue())
		assert.LessOrEqual(t, report.Bands[2].Model.GetValue(), 0.60*report.Bands[2].Persistence.GetValue())
	})
	t.Run("each decile with 500 cases is calibrated within 10 points", func(t *testing.T) {
		for index, decile := range report.Calibration {
			if decile.Predicted.GetCount() >= 500 {
				assert.InDelta(t, decile.Observed.GetValue(), decile.Predicted.GetValue(), 0.10, "decile %d", index)
			}
		}
	})
}
