package seeding

import (
	"context"
	"database/sql"
	"fmt"
	"io"
	"sync"
	"time"

	"gorm.io/gorm"

	"kosong/dev/simulation"
	"kosong/internal/collector"
	"kosong/internal/lta"
	"kosong/internal/pattern"
	"kosong/internal/sample"
)

const networkSeed = 1

// SeedSimulatedHistory stores the simulated network's history up to now, and returns that network.
// The caller must not poll meanwhile.
func SeedSimulatedHistory(ctx context.Context, db *gorm.DB, chargerCount int, now time.Time, output io.Writer) (*simulation.Network, error) {
	now = now.Truncate(time.Second)
	startsAt, err := getStartTime(ctx, db, now)
	if err != nil {
		return nil, err
	}
	network, err := simulation.NewNetwork(simulation.Options{Seed: networkSeed, ChargerCount: chargerCount, StartsAt: startsAt})
	if err != nil {
		return nil, err
	}
	if err := applySnapshots(ctx, db, network, startsAt, now, output); err != nil {
		return nil, fmt.Errorf("seed snapshots: %w", err)
	}
	if err := backfillOccupiedSince(ctx, db, network); err != nil {
		return nil, fmt.Errorf("seed connector status times: %w", err)
	}
	if err := fillEmptyBuckets(ctx, db, network, now, output); err != nil {
		return nil, fmt.Errorf("seed samples: %w", err)
	}
	return network, nil
}

// getStartTime returns the time of the database's first snapshot, so that every start simulates the same events.
func getStartTime(ctx context.Context, db *gorm.DB, now time.Time) (time.Time, error) {
	var firstSeenAt sql.NullTime
	if err := db.WithContext(ctx).Raw("SELECT min(first_seen_at) FROM chargers").Scan(&firstSeenAt).Error; err != nil {
		return time.Time{}, fmt.Errorf("get the first snapshot time: %w", err)
	}
	if !firstSeenAt.Valid {
		return now.Add(-simulation.HistoryLength), nil
	}
	return firstSeenAt.Time, nil
}

func applySnapshots(ctx context.Context, db *gorm.DB, network *simulation.Network, startsAt, now time.Time, output io.Writer) error {
	latestTakenAt, err := getLatestSnapshotTime(ctx, db)
	if err != nil {
		return err
	}
	times := listSnapshotTimes(latestTakenAt, now)
	if latestTakenAt.IsZero() {
		times = append([]time.Time{startsAt}, times...)
	}
	return runSteps(output, "Seeding chargers and prices", times, func(takenAt time.Time) error {
		snapshot, err := lta.ValidateFile(network.BuildFile(takenAt))
		if err != nil {
			return err
		}
		return collector.ApplyRecordedSnapshot(ctx, db, snapshot, now)
	})
}

// backfillOccupiedSince stores the start of sessions that began before the recent snapshots.
// The collector could observe them only through hundreds of snapshots.
func backfillOccupiedSince(ctx context.Context, db *gorm.DB, network *simulation.Network) error {
	takenAt, err := getLatestSnapshotTime(ctx, db)
	if err != nil {
		return err
	}
	var connectorIDs []string
	var startTimes []time.Time
	for connectorID, since := range network.ListOccupiedSince(takenAt) {
		connectorIDs = append(connectorIDs, connectorID)
		startTimes = append(startTimes, since)
	}
	return db.WithContext(ctx).Exec(`
		UPDATE connectors SET status_since = session.since
		FROM unnest($1::text[], $2::timestamptz[]) AS session (id, since)
		WHERE connectors.id = session.id AND status = 'occupied' AND status_since IS NULL`, connectorIDs, startTimes).Error
}

func fillEmptyBuckets(ctx context.Context, db *gorm.DB, network *simulation.Network, now time.Time, output io.Writer) error {
	storedTimes, err := sample.ListTimes(ctx, db)
	if err != nil {
		return err
	}
	return RecordSimulatedSamples(ctx, db, network, listSampleTimes(storedTimes, now), output)
}

// RecordSimulatedSamples stores the network's counts at each of times, none of which may have a sample set yet.
// Only the chargers that a snapshot has stored get samples.
func RecordSimulatedSamples(ctx context.Context, db *gorm.DB, network *simulation.Network, times []time.Time, output io.Writer) error {
	chargers, err := loadChargersByConnector(ctx, db)
	if err != nil {
		return err
	}
	return runSteps(output, "Seeding occupancy patterns ", groupByWeekday(times), func(times []time.Time) error {
		sets := make([]sample.Set, len(times))
		var group sync.WaitGroup
		for index, takenAt := range times {
			group.Go(func() { sets[index] = buildSet(network, chargers, takenAt) })
		}
		group.Wait()
		return pattern.RecordSamples(ctx, db, sets...)
	})
}

type storedCharger struct {
	ConnectorID string
	Number      int32
	FirstSeenAt time.Time
}

func loadChargersByConnector(ctx context.Context, db *gorm.DB) (map[string]storedCharger, error) {
	var rows []storedCharger
	err := db.WithContext(ctx).Raw(`
		SELECT connectors.id AS connector_id, number, first_seen_at
		FROM connectors JOIN chargers ON chargers.id = charger_id`).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list charger numbers: %w", err)
	}
	chargers := make(map[string]storedCharger, len(rows))
	for _, row := range rows {
		chargers[row.ConnectorID] = row
	}
	return chargers, nil
}

func buildSet(network *simulation.Network, chargers map[string]storedCharger, takenAt time.Time) sample.Set {
	set := sample.Set{TakenAt: takenAt}
	for connectorID, status := range network.ListLiveStatuses(takenAt) {
		// A site opens up to one snapshot interval before the collector first sees it.
		if stored, isStored := chargers[connectorID]; isStored && !takenAt.Before(stored.FirstSeenAt) {
			set.Samples = append(set.Samples, sample.Sample{ChargerNumber: stored.Number, Status: status})
		}
	}
	return set
}
