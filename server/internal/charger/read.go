package charger

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"
)

var (
	// ErrNoSnapshot means that the database has accepted no snapshot yet.
	ErrNoSnapshot = errors.New("no snapshot has been accepted")
	// ErrNotFound means that no charger has the given id.
	ErrNotFound = errors.New("charger not found")
)

// snapshotRead makes the queries of one read see the same snapshot while the collector commits the next.
var snapshotRead = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// List holds the chargers that are not removed, ordered by id, as of one snapshot.
type List struct {
	TakenAt  time.Time
	Chargers []Summary
}

// Detail holds one charger as of one snapshot.
type Detail struct {
	Summary
	TakenAt    time.Time
	LastSeenAt time.Time
	// Connectors is ordered by position, with lot 9 before lot 10.
	Connectors []Connector
}

// GetLatestSnapshotTime returns the time of the newest accepted snapshot, or ErrNoSnapshot.
func GetLatestSnapshotTime(ctx context.Context, db *gorm.DB) (time.Time, error) {
	var takenAt sql.NullTime
	if err := db.WithContext(ctx).Raw("SELECT max(taken_at) FROM snapshots").Scan(&takenAt).Error; err != nil {
		return time.Time{}, fmt.Errorf("get latest snapshot time: %w", err)
	}
	if !takenAt.Valid {
		return time.Time{}, ErrNoSnapshot
	}
	return takenAt.Time, nil
}

// ListChargers returns the chargers that are not removed, or ErrNoSnapshot.
func ListChargers(ctx context.Context, db *gorm.DB) (List, error) {
	var list List
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if list.TakenAt, err = GetLatestSnapshotTime(ctx, tx); err != nil {
			return err
		}
		chargers, err := gorm.G[Charger](tx).Where("removed_at IS NULL").Order(`id COLLATE "C"`).Find(ctx)
		if err != nil {
			return fmt.Errorf("list chargers: %w", err)
		}
		connectors, err := loadConnectors(ctx, tx)
		if err != nil {
			return err
		}
		connectorsByCharger := make(map[string][]Connector, len(chargers))
		for _, connector := range connectors {
			if connector.IsListed {
				connectorsByCharger[connector.ChargerID] = append(connectorsByCharger[connector.ChargerID], connector)
			}
		}
		for _, charger := range chargers {
			list.Chargers = append(list.Chargers, buildSummary(charger, connectorsByCharger[charger.ID]))
		}
		return nil
	}, snapshotRead)
	return list, err
}

// GetDetail returns the charger with this id, even if it is removed, or ErrNotFound.
func GetDetail(ctx context.Context, db *gorm.DB, id string) (Detail, error) {
	// PostgreSQL rejects such text with an error, and no stored id contains it.
	if id != strings.ToValidUTF8(id, "") || strings.ContainsRune(id, 0) {
		return Detail{}, ErrNotFound
	}
	var detail Detail
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		charger, err := gorm.G[Charger](tx).Where("id = ?", id).Take(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("get charger %q: %w", id, err)
		}
		detail.Connectors, err = gorm.G[Connector](tx).Where("charger_id = ? AND is_listed", id).Order("id").Find(ctx)
		if err != nil {
			return fmt.Errorf("list connectors of %q: %w", id, err)
		}
		detail.Summary = buildSummary(charger, detail.Connectors)
		if detail.TakenAt, err = GetLatestSnapshotTime(ctx, tx); err != nil {
			return err
		}
		detail.LastSeenAt = detail.TakenAt
		if charger.AbsentSince == nil {
			return nil
		}
		err = tx.Raw("SELECT max(taken_at) FROM snapshots WHERE taken_at < ?", charger.AbsentSince).Scan(&detail.LastSeenAt).Error
		if err != nil {
			return fmt.Errorf("get last snapshot of %q: %w", id, err)
		}
		return nil
	}, snapshotRead)
	collator := collate.New(language.English, collate.Numeric)
	slices.SortStableFunc(detail.Connectors, func(a, b Connector) int { return collator.CompareString(a.Position, b.Position) })
	return detail, err
}
