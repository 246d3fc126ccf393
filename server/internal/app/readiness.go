package app

import (
	"context"
	"database/sql"
	"fmt"
	"sync/atomic"
	"time"

	"sepal/server/internal/apperror"
)

const readinessTimeout = 3 * time.Second

// readiness decides whether this instance should get traffic. It ignores Redis, without which requests still succeed.
type readiness struct {
	pool           *sql.DB
	isShuttingDown atomic.Bool
}

func (r *readiness) checkReadiness(ctx context.Context) error {
	if r.isShuttingDown.Load() {
		return fmt.Errorf("%w: shutting down", apperror.ErrUnavailable)
	}
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := r.pool.PingContext(ctx); err != nil {
		return fmt.Errorf("%w: ping PostgreSQL: %w", apperror.ErrUnavailable, err)
	}
	return nil
}
