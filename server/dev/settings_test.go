package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEachDataSourceHasItsOwnDefaultDatabase(t *testing.T) {
	for variable, expectedURL := range map[string]string{
		"REDIS_NAMESPACE":  "postgres://127.0.0.1:6000/kosong_dev?sslmode=disable",
		"LTA_SNAPSHOT_DIR": "postgres://127.0.0.1:6000/kosong_dev_recorded?sslmode=disable",
		"LTA_ACCOUNT_KEY":  "postgres://127.0.0.1:6000/kosong_dev_live?sslmode=disable",
	} {
		s, err := loadSettings(map[string]string{"POSTGRES_URL": "postgres://127.0.0.1:6000/postgres?sslmode=disable", variable: "value"})

		require.NoError(t, err)
		assert.Equal(t, expectedURL, s.DatabaseURL)
	}
}

func TestEmptyVariableCountsAsUnset(t *testing.T) {
	expectedSettings, err := loadSettings(map[string]string{})
	require.NoError(t, err)

	s, err := loadSettings(map[string]string{"DATABASE_URL": "", "DEV_CHARGER_COUNT": "", "LTA_SNAPSHOT_DIR": "", "REDIS_URL": ""})

	require.NoError(t, err)
	assert.Equal(t, expectedSettings, s)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for expectedMessage, environment := range map[string]map[string]string{
		`DEV_CHARGER_COUNT "many" is not an integer`: {"DEV_CHARGER_COUNT": "many"},
		"from 20 to 40000":                           {"DEV_CHARGER_COUNT": "5"},
		"POSTGRES_URL is not a postgres:// URL":      {"POSTGRES_URL": "127.0.0.1:5432"},
		"set only one":                               {"LTA_SNAPSHOT_DIR": "files", "LTA_ACCOUNT_KEY": "key"},
	} {
		_, err := loadSettings(environment)

		assert.ErrorContains(t, err, expectedMessage)
	}
}
