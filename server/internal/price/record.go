package price

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"kosong/internal/charger"
)

// RecordChanges stores the snapshot's rate changes, settles fluctuations that have ended, and deletes changes older
// than Retention. It returns at most one announcement per charger and current. Snapshots must come in time order.
func RecordChanges(ctx context.Context, db *gorm.DB, transition charger.SnapshotTransition) ([]Announcement, error) {
	db = db.WithContext(ctx)
	changesByKey := map[stateKey][]changeRow{}
	var changedNumbers []int32
	for _, chargerTransition := range transition.Chargers {
		for _, current := range currents {
			if changes := detectChanges(chargerTransition, current, transition.TakenAt); len(changes) > 0 {
				changesByKey[changes[0].stateKey] = changes
				changedNumbers = append(changedNumbers, chargerTransition.Number)
			}
		}
	}
	states, err := loadStates(db, changedNumbers, transition.TakenAt)
	if err != nil {
		return nil, err
	}

	update := snapshotUpdate{takenAt: transition.TakenAt}
	for _, chargerTransition := range transition.Chargers {
		for _, current := range currents {
			key := stateKey{ChargerNumber: chargerTransition.Number, Current: current}
			storedState, isStored := states[key]
			if changes := changesByKey[key]; len(changes) > 0 {
				if !isStored {
					storedState = &state{stateKey: key, RecentRates: map[string][]time.Time{}}
				}
				update.addChanges(chargerTransition, storedState, changes)
			} else if isStored && storedState.settleRate(transition.TakenAt) {
				update.addSettlement(chargerTransition, storedState)
			}
		}
	}
	if err := update.saveRows(db); err != nil {
		return nil, err
	}
	if err := deleteExpiredRows(db, transition.TakenAt); err != nil {
		return nil, err
	}
	return update.announcements, nil
}

// snapshotUpdate collects what one snapshot writes and announces.
type snapshotUpdate struct {
	takenAt       time.Time
	changes       []changeRow
	states        []*state
	settledStates []*state
	announcements []Announcement
}

func (u *snapshotUpdate) addChanges(transition charger.Transition, changed *state, changes []changeRow) {
	if latest := changed.applyChanges(changes, u.takenAt); !latest.IsFluctuation {
		u.addAnnouncement(transition, changed.Current, latest.OldPrice, latest.NewPrice)
	}
	u.changes = append(u.changes, changes...)
	u.states = append(u.states, changed)
}

func (u *snapshotUpdate) addSettlement(transition charger.Transition, settled *state) {
	if isPriceChange(settled.AnnouncedPrice, settled.LatestPrice) {
		u.addAnnouncement(transition, settled.Current, settled.AnnouncedPrice, settled.LatestPrice)
		settled.AnnouncedPrice = settled.LatestPrice
		u.settledStates = append(u.settledStates, settled)
	}
	u.states = append(u.states, settled)
}

func (u *snapshotUpdate) addAnnouncement(transition charger.Transition, current charger.Current, oldPrice, newPrice decimal.Decimal) {
	u.announcements = append(u.announcements, Announcement{
		ChargerID: transition.ID, Current: current, OldPrice: oldPrice, NewPrice: newPrice,
	})
}

func (u *snapshotUpdate) saveRows(db *gorm.DB) error {
	err := executeWithRows(db, "INSERT INTO price_changes SELECT * FROM jsonb_populate_recordset(NULL::price_changes, $1)", u.changes)
	if err != nil {
		return fmt.Errorf("insert price changes: %w", err)
	}
	err = executeWithRows(db, `
		INSERT INTO price_states SELECT * FROM jsonb_populate_recordset(NULL::price_states, $1)
		ON CONFLICT (charger_number, current) DO UPDATE
		SET changed_at = excluded.changed_at, latest_price = excluded.latest_price,
			announced_price = excluded.announced_price, is_fluctuating = excluded.is_fluctuating,
			min_price = excluded.min_price, max_price = excluded.max_price, recent_rates = excluded.recent_rates`, u.states)
	if err != nil {
		return fmt.Errorf("save price states: %w", err)
	}
	for _, settled := range u.settledStates {
		err := db.Exec(
			"UPDATE price_changes SET announced_at = ? WHERE changed_at = ? AND charger_number = ? AND current = ? AND new_price = ?",
			u.takenAt, settled.ChangedAt, settled.ChargerNumber, settled.Current, settled.LatestPrice).Error
		if err != nil {
			return fmt.Errorf("announce settled rate of charger number %d: %w", settled.ChargerNumber, err)
		}
	}
	return nil
}

// executeWithRows binds rows to $1 as JSON, so one prepared statement serves any row count.
func executeWithRows[Row any](db *gorm.DB, statement string, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	data, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return db.Exec(statement, string(data)).Error
}

// loadStates returns the states of chargerNumbers, and those that are due to settle at takenAt.
func loadStates(db *gorm.DB, chargerNumbers []int32, takenAt time.Time) (map[stateKey]*state, error) {
	var data string
	err := db.Raw(`
		SELECT coalesce(json_agg(price_states), '[]') FROM price_states
		WHERE charger_number IN (SELECT unnest($1::integer[])) OR (is_fluctuating AND changed_at <= $2)`,
		chargerNumbers, takenAt.Add(-settlingDuration)).Scan(&data).Error
	if err != nil {
		return nil, fmt.Errorf("load price states: %w", err)
	}
	var rows []*state
	if err := json.Unmarshal([]byte(data), &rows); err != nil {
		return nil, fmt.Errorf("decode price states: %w", err)
	}
	states := make(map[stateKey]*state, len(rows))
	for _, row := range rows {
		states[row.stateKey] = row
	}
	return states, nil
}

func deleteExpiredRows(db *gorm.DB, takenAt time.Time) error {
	for _, table := range []string{"price_changes", "price_states"} {
		if err := db.Table(table).Where("changed_at <= ?", takenAt.Add(-Retention)).Delete(nil).Error; err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
	}
	return nil
}
