package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

type schedule struct {
	cronExpression string
	job            Job[struct{}]
}

// Schedule runs handle at the times of cronExpression, in the community's zone, once across all instances.
func (q *Queue) Schedule(cronExpression, kind string, handle func(context.Context) error) {
	job := Register(q, kind, func(ctx context.Context, _ struct{}) error { return handle(ctx) })
	q.schedules = append(q.schedules, schedule{cronExpression: cronExpression, job: job})
}

// EnqueueScheduledJobs enqueues every scheduled job that has not been enqueued in the current minute.
func (q *Queue) EnqueueScheduledJobs(ctx context.Context) error {
	for _, entry := range q.schedules {
		if err := q.enqueueTick(ctx, entry.job); err != nil {
			return err
		}
	}
	return nil
}

func (q *Queue) startScheduler(ctx context.Context) (*cron.Cron, error) {
	scheduler := cron.New(cron.WithLocation(q.clock.Zone()))
	for _, entry := range q.schedules {
		_, err := scheduler.AddFunc(entry.cronExpression, func() {
			if err := q.enqueueTick(ctx, entry.job); err != nil {
				q.logger.Error("scheduled job was not enqueued", "kind", entry.job.kind, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %s at %q: %w", entry.job.kind, entry.cronExpression, err)
		}
	}
	scheduler.Start()
	return scheduler, nil
}

// enqueueTick lets only the first instance that reaches a minute enqueue the job.
func (q *Queue) enqueueTick(ctx context.Context, job Job[struct{}]) error {
	return q.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec(`
			INSERT INTO job_schedules (kind, last_tick_at) VALUES (?, ?)
			ON CONFLICT (kind) DO UPDATE SET last_tick_at = excluded.last_tick_at
			WHERE job_schedules.last_tick_at < excluded.last_tick_at`,
			job.kind, q.clock.Now().Truncate(time.Minute))
		if claim.Error != nil {
			return fmt.Errorf("claim tick of job %s: %w", job.kind, claim.Error)
		}
		if claim.RowsAffected == 0 {
			return nil
		}
		return job.Enqueue(tx, struct{}{})
	})
}
