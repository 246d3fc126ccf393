package jobs

import (
	"context"

	"sepal/server/internal/database"
)

// Backlog describes the unfinished jobs of all instances.
type Backlog struct {
	PendingCount int
	// RetryingCount counts the jobs that were dispatched more than once.
	RetryingCount int
	// DispatchLagSeconds is the time since the oldest undispatched job was due. It grows while Redis is down.
	DispatchLagSeconds float64
}

// MeasureBacklog returns the current Backlog.
func (q *Queue) MeasureBacklog(ctx context.Context) (Backlog, error) {
	return database.FindRow[Backlog](q.db.WithContext(ctx).Raw(`
		SELECT count(*) AS pending_count, count(*) FILTER (WHERE attempt_count > 1) AS retrying_count,
		       greatest(date_part('epoch', CAST(? AS timestamptz) - min(run_at)), 0) AS dispatch_lag_seconds
		FROM pending_jobs`, q.clock.Now()))
}
