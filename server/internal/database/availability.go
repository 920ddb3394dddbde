package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// The SQLSTATE classes for connection exception, insufficient resources and operator intervention.
var unavailableErrorClasses = []string{"08", "53", "57"}

// Ping returns an error unless the database answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("ping PostgreSQL: %w", err)
	}
	return nil
}

// IsUnavailable reports whether err means that the server is unreachable, overloaded or shutting down,
// so that the same statement can succeed later.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return slices.Contains(unavailableErrorClasses, serverError.Code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
