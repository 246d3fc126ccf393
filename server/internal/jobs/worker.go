package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
)

const (
	taskType         = "job"
	workerCount      = 4
	dispatchInterval = 250 * time.Millisecond
	// With the delays in claimDueJobs, this many attempts span about three days.
	maxAttemptCount = 80
)

// claimDueJobs moves run_at to the next attempt: 10 s later at first, doubling up to an hour.
const claimDueJobs = `
	UPDATE pending_jobs
	SET attempt_count = attempt_count + 1,
	    run_at = CAST(@now AS timestamptz) + least(10 * 2 ^ attempt_count, 3600) * interval '1 second'
	WHERE id = ANY(ARRAY(
		SELECT id FROM pending_jobs WHERE run_at <= @now ORDER BY run_at LIMIT 500 FOR UPDATE SKIP LOCKED))
	RETURNING id`

// RunQueue dispatches, schedules and works on the jobs of q through the asynq queue queueName until ctx ends.
// It is not a method, because a Redis type in the methods of Queue adds seconds to compiling every importer.
func RunQueue(ctx context.Context, q *Queue, redisClient *redis.Client, queueName string) error {
	scheduler, err := q.startScheduler(ctx)
	if err != nil {
		return err
	}
	defer scheduler.Stop()

	workers := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: dispatchInterval,
		LogLevel:          asynq.FatalLevel,
	})
	if err := workers.Start(newTaskHandler(q)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer workers.Shutdown()

	dispatchUntilDone(ctx, q, asynq.NewClientFromRedisClient(redisClient), queueName)
	return nil
}

func dispatchUntilDone(ctx context.Context, q *Queue, client *asynq.Client, queueName string) {
	wasFailing := false
	for ticks := time.Tick(dispatchInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			err := dispatchDueJobs(ctx, q, client, queueName)
			if err != nil && !wasFailing && ctx.Err() == nil {
				q.logger.Error("job dispatch failed", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

// dispatchDueJobs rolls back when Redis fails, so that an outage uses up no attempts.
func dispatchDueJobs(ctx context.Context, q *Queue, client *asynq.Client, queueName string) error {
	return q.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		jobIDs, err := database.FindRows[string](tx.Raw(claimDueJobs, map[string]any{"now": q.clock.Now()}))
		if err != nil {
			return err
		}
		for _, jobID := range jobIDs {
			task := asynq.NewTask(taskType, []byte(jobID), asynq.TaskID(jobID), asynq.Queue(queueName))
			if _, err := client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				return fmt.Errorf("enqueue job %s: %w", jobID, err)
			}
		}
		return nil
	})
}

// newTaskHandler reports success to asynq even for a failed job, because the job's row schedules the retry.
func newTaskHandler(q *Queue) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		if err := q.attemptJob(ctx, string(task.Payload())); err != nil {
			q.logger.Error("job failed", "error", err)
		}
		return nil
	}
}

func (q *Queue) attemptJob(ctx context.Context, jobID string) error {
	job, err := database.FindRow[pendingJob](q.db.WithContext(ctx).Where("id = ?", jobID))
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	if job.AttemptCount > maxAttemptCount {
		q.logger.Error("job abandoned", "kind", job.Kind, "attemptCount", maxAttemptCount)
		return q.deleteJob(ctx, job)
	}
	return q.runJob(ctx, job)
}
