// Package testenv gives tests real, disposable services.
package testenv

import (
	"cmp"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/database"
)

const defaultPostgresURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"

// CreateDatabase creates an empty database on the server at POSTGRES_URL and returns its URL.
// The database is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("POSTGRES_URL"), defaultPostgresURL))
	require.NoError(t, err)
	name := "kosong_test_" + strings.ToLower(rand.Text())
	executeStatement(t, serverURL.String(), "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, serverURL.String(), "DROP DATABASE "+name+" WITH (FORCE)") })
	databaseURL := *serverURL
	databaseURL.Path = name
	return databaseURL.String()
}

// OpenDatabase returns a connection to a new, migrated database that is dropped when the test ends.
func OpenDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	return MigrateDatabase(t, CreateDatabase(t))
}

// MigrateDatabase migrates the database at databaseURL, and returns a connection that closes when the test ends.
func MigrateDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

func executeStatement(t testing.TB, serverURL, statement string) {
	t.Helper()
	db, err := database.Open(serverURL)
	require.NoError(t, err, "start PostgreSQL or set POSTGRES_URL")
	require.NoError(t, db.Exec(statement).Error)
	require.NoError(t, database.Close(db))
}

// CountRows returns the number of rows in table.
func CountRows(t testing.TB, db *gorm.DB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
