package price

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"kosong/internal/charger"
)

const maxHistoryChangeCount = 5

// GetHistory returns an entry for each current of the charger that has changes, AC first.
// It is empty for an unknown chargerID.
func GetHistory(ctx context.Context, db *gorm.DB, chargerID string) ([]History, error) {
	db = db.WithContext(ctx)
	var states []struct {
		ChargerNumber int32
		Current       charger.Current
		IsFluctuating bool
		Range
	}
	err := db.Raw(`
		SELECT charger_number, current, is_fluctuating, min_price, max_price
		FROM price_states JOIN chargers ON chargers.number = charger_number
		WHERE chargers.id = ? ORDER BY current`, chargerID).Scan(&states).Error
	if err != nil {
		return nil, fmt.Errorf("get price states of charger %q: %w", chargerID, err)
	}

	var histories []History
	for _, state := range states {
		if state.IsFluctuating {
			histories = append(histories, History{Current: state.Current, Range: &state.Range})
			continue
		}
		var changes []Change
		err := db.Raw(`
			SELECT old_price, new_price, changed_at FROM price_changes
			WHERE charger_number = ? AND current = ? AND announced_at IS NOT NULL
			ORDER BY changed_at DESC, new_price, old_price LIMIT ?`,
			state.ChargerNumber, state.Current, maxHistoryChangeCount).Scan(&changes).Error
		if err != nil {
			return nil, fmt.Errorf("get price changes of charger %q: %w", chargerID, err)
		}
		if len(changes) > 0 {
			histories = append(histories, History{Current: state.Current, Changes: changes})
		}
	}
	return histories, nil
}

// ListChanges returns, for each charger and current, the latest change announced in (after, until].
// Removed chargers and rates that now fluctuate are left out.
func ListChanges(ctx context.Context, db *gorm.DB, after, until time.Time) ([]ChargerChange, error) {
	var changes []ChargerChange
	err := db.WithContext(ctx).Raw(`
		SELECT DISTINCT ON (charger_number, current)
			chargers.id AS charger_id, current, old_price, new_price, price_changes.changed_at
		FROM price_changes
		JOIN price_states USING (charger_number, current)
		JOIN chargers ON chargers.number = charger_number
		WHERE announced_at > ? AND announced_at <= ? AND NOT is_fluctuating AND chargers.removed_at IS NULL
		ORDER BY charger_number, current, price_changes.changed_at DESC, new_price, old_price`,
		after, until).Scan(&changes).Error
	if err != nil {
		return nil, fmt.Errorf("list price changes: %w", err)
	}
	return changes, nil
}

// ListRanges returns the range of every rate that now fluctuates. Removed chargers are left out.
func ListRanges(ctx context.Context, db *gorm.DB) ([]ChargerRange, error) {
	var ranges []ChargerRange
	err := db.WithContext(ctx).Raw(`
		SELECT chargers.id AS charger_id, current, min_price, max_price
		FROM price_states JOIN chargers ON chargers.number = charger_number
		WHERE is_fluctuating AND chargers.removed_at IS NULL
		ORDER BY charger_number, current`).Scan(&ranges).Error
	if err != nil {
		return nil, fmt.Errorf("list price ranges: %w", err)
	}
	return ranges, nil
}
