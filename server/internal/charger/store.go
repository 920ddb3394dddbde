package charger

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"
)

// The columns of each table, in the table's order.
const (
	chargerColumns = `id, number, postal_code, operator_slug, name, aliases, operator, address, lat, lng, district, region,
		is_location_confirmed, pending_location, connector_count, stall_count, first_seen_at, is_baseline, absent_since, removed_at`
	connectorColumns = `id, charger_id, plug_type, current, power_kw, price, last_known_price, position, status, status_since, is_listed`
)

func loadState(ctx context.Context, tx *gorm.DB, takenAt time.Time) (state, error) {
	chargers, err := gorm.G[Charger](tx).Find(ctx)
	if err != nil {
		return state{}, fmt.Errorf("load chargers: %w", err)
	}
	stored := state{takenAt: takenAt, chargers: make(map[string]Charger, len(chargers))}
	for _, charger := range chargers {
		stored.chargers[charger.ID] = charger
	}
	stored.connectors, err = loadConnectors(ctx, tx)
	return stored, err
}

// loadConnectors returns every connector by id. It scans the rows itself, in half the time of GORM's reflection.
func loadConnectors(ctx context.Context, tx *gorm.DB) (map[string]Connector, error) {
	rows, err := tx.WithContext(ctx).Model(&Connector{}).Select(connectorColumns).Rows()
	if err != nil {
		return nil, fmt.Errorf("load connectors: %w", err)
	}
	defer rows.Close()
	connectors := map[string]Connector{}
	var row Connector
	for rows.Next() {
		row = Connector{}
		err := rows.Scan(&row.ID, &row.ChargerID, (*string)(&row.PlugType), (*string)(&row.Current), &row.PowerKW,
			&row.Price, &row.LastKnownPrice, &row.Position, (*string)(&row.Status), &row.StatusSince, &row.IsListed)
		if err != nil {
			return nil, fmt.Errorf("scan connector: %w", err)
		}
		connectors[row.ID] = row
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("load connectors: %w", err)
	}
	return connectors, nil
}

// saveChanges writes only the rows that differ, because each update leaves a dead row version.
func saveChanges(ctx context.Context, tx *gorm.DB, stored, next state) error {
	tx = tx.WithContext(ctx)
	if err := tx.Exec("INSERT INTO snapshots (taken_at) VALUES (?)", next.takenAt).Error; err != nil {
		return fmt.Errorf("insert snapshot: %w", err)
	}
	var chargers []Charger
	for id, charger := range next.chargers {
		// The merge copies unchanged times from the stored row, so they are equal in representation too.
		if !reflect.DeepEqual(charger, stored.chargers[id]) {
			chargers = append(chargers, charger)
		}
	}
	if err := upsertRows(tx, "chargers", chargerColumns, chargers); err != nil {
		return fmt.Errorf("save chargers: %w", err)
	}
	var connectors []Connector
	for id, connector := range next.connectors {
		if !isConnectorEqual(connector, stored.connectors[id]) {
			connectors = append(connectors, connector)
		}
	}
	slices.SortFunc(connectors, func(a, b Connector) int { return strings.Compare(a.ChargerID, b.ChargerID) })
	if err := upsertRows(tx, "connectors", connectorColumns, connectors); err != nil {
		return fmt.Errorf("save connectors: %w", err)
	}
	return nil
}

// upsertRows sends rows as one JSON parameter. GORM's batch insert has a different text for each row count,
// and every connection would keep hundreds of those large statements prepared.
func upsertRows[Row any](tx *gorm.DB, table, columns string, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	content, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return tx.Exec(fmt.Sprintf(`
		INSERT INTO %[1]s SELECT * FROM json_populate_recordset(NULL::%[1]s, $1)
		ON CONFLICT (id) DO UPDATE SET (%[2]s) = ROW(excluded.*)`, table, columns), content).Error
}

func isConnectorEqual(a, b Connector) bool {
	if comparePrices(a.Price, b.Price) != 0 || comparePrices(a.LastKnownPrice, b.LastKnownPrice) != 0 {
		return false
	}
	// Decimals hold pointers, so == cannot compare them. An unchanged StatusSince is the same pointer.
	a.Price, a.LastKnownPrice = b.Price, b.LastKnownPrice
	return a == b
}

// comparePrices orders rates by value, and a missing rate last.
func comparePrices(a, b decimal.NullDecimal) int {
	switch {
	case a.Valid && b.Valid:
		return a.Decimal.Cmp(b.Decimal)
	case a.Valid:
		return -1
	case b.Valid:
		return 1
	default:
		return 0
	}
}
