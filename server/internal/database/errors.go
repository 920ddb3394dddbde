package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const characterNotInRepertoire = "22021"

// The SQLSTATE classes for connection exception, insufficient resources and operator intervention.
var unavailableErrorClasses = []string{"08", "53", "57"}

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

// IsInvalidText reports whether a statement failed because a parameter has U+0000 or invalid UTF-8.
func IsInvalidText(err error) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && serverError.Code == characterNotInRepertoire
}
