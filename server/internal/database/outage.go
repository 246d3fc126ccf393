package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// outageCodePrefixes match the SQLSTATE codes of a server that cannot work at present.
var outageCodePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, during a failover
	"53",    // insufficient resources
	"57",    // shutdown, start-up or statement timeout
}

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.DeadlineExceeded,
}

// IsOutage reports whether err comes from a lost connection or an unavailable server, so that a retry may succeed.
func IsOutage(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	if isConnectError || isNetworkError {
		return true
	}
	if cause, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return slices.ContainsFunc(
			outageCodePrefixes,
			func(prefix string) bool { return strings.HasPrefix(cause.Code, prefix) },
		)
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
