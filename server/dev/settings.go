package main

import (
	"errors"
	"fmt"
	"net/url"

	"github.com/caarlos0/env/v11"

	"kosong/dev/simulation"
)

const (
	dataSourceSimulated = "simulated"
	dataSourceRecorded  = "recorded"
	dataSourceLive      = "live"
)

// Each data source has its own database, because one source's chargers would look removed to another.
var defaultDatabaseNames = map[string]string{
	dataSourceSimulated: "kosong_dev",
	dataSourceRecorded:  "kosong_dev_recorded",
	dataSourceLive:      "kosong_dev_live",
}

type settings struct {
	DatabaseURL       string `env:"DATABASE_URL"`
	PostgresURL       string `env:"POSTGRES_URL" envDefault:"postgres://127.0.0.1:5432/postgres?sslmode=disable"`
	RedisURL          string `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace    string `env:"REDIS_NAMESPACE"`
	HTTPAddress       string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	ControlAddress    string `env:"DEV_CONTROL_ADDR" envDefault:"127.0.0.1:8090"`
	ChargerCount      int    `env:"DEV_CHARGER_COUNT" envDefault:"2800"`
	SnapshotDirectory string `env:"LTA_SNAPSHOT_DIR"`
	AccountKey        string `env:"LTA_ACCOUNT_KEY"`
}

// loadSettings treats an empty variable as unset.
func loadSettings(environment map[string]string) (settings, error) {
	s, err := env.ParseAsWithOptions[settings](env.Options{Environment: environment})
	// ChargerCount is the only field that can fail to parse.
	if err != nil || s.ChargerCount < simulation.MinChargerCount || s.ChargerCount > simulation.MaxChargerCount {
		return settings{}, fmt.Errorf("DEV_CHARGER_COUNT %q is not an integer from %d to %d",
			environment["DEV_CHARGER_COUNT"], simulation.MinChargerCount, simulation.MaxChargerCount)
	}
	if s.SnapshotDirectory != "" && s.AccountKey != "" {
		return settings{}, errors.New("LTA_SNAPSHOT_DIR and LTA_ACCOUNT_KEY select different data sources; set only one")
	}
	if s.DatabaseURL == "" {
		databaseURL, err := url.Parse(s.PostgresURL)
		if err != nil || databaseURL.Scheme == "" {
			return settings{}, errors.New("POSTGRES_URL is not a postgres:// URL")
		}
		databaseURL.Path = "/" + defaultDatabaseNames[s.getDataSource()]
		s.DatabaseURL = databaseURL.String()
	}
	return s, nil
}

func (s settings) getDataSource() string {
	switch {
	case s.AccountKey != "":
		return dataSourceLive
	case s.SnapshotDirectory != "":
		return dataSourceRecorded
	default:
		return dataSourceSimulated
	}
}
