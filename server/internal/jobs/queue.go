// Package jobs runs background work at least once. PostgreSQL holds each job until it succeeds,
// and asynq distributes the due ones, so that losing Redis loses no job.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
)

type pendingJob struct {
	ID           uuid.UUID
	Kind         string
	Payload      string
	AttemptCount int
	RunAt        time.Time
}

// Queue holds the job handlers and schedules. Services register theirs when they are constructed.
type Queue struct {
	db        *gorm.DB
	clock     clock.Clock
	logger    *slog.Logger
	handlers  map[string]func(ctx context.Context, payload []byte) error
	schedules []schedule
}

// NewQueue returns a Queue with no handlers.
func NewQueue(db *gorm.DB, clock clock.Clock, logger *slog.Logger) *Queue {
	return &Queue{db: db, clock: clock, logger: logger, handlers: map[string]func(context.Context, []byte) error{}}
}

// Job enqueues work of one kind. Its Payload holds ids only.
type Job[Payload any] struct {
	queue *Queue
	kind  string
}

// Register sets the handler of a kind. The handler must be idempotent; an error makes it run again later.
func Register[Payload any](queue *Queue, kind string, handle func(context.Context, Payload) error) Job[Payload] {
	queue.handlers[kind] = func(ctx context.Context, encoded []byte) error {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	}
	return Job[Payload]{queue: queue, kind: kind}
}

// Enqueue adds a job that runs once tx commits.
func (j Job[Payload]) Enqueue(tx *gorm.DB, payload Payload) error {
	return j.EnqueueAfter(tx, 0, payload)
}

// EnqueueAfter adds a job that runs no earlier than delay from now.
func (j Job[Payload]) EnqueueAfter(tx *gorm.DB, delay time.Duration, payload Payload) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", j.kind, err)
	}
	job := pendingJob{ID: model.NewID(), Kind: j.kind, Payload: string(encoded), RunAt: j.queue.clock.Now().Add(delay)}
	if err := tx.Create(&job).Error; err != nil {
		return fmt.Errorf("insert job %s: %w", j.kind, err)
	}
	return nil
}

// RunDueJobs runs every due job in this goroutine, without Redis, and stops at the first failure.
func (q *Queue) RunDueJobs(ctx context.Context) error {
	for {
		job, err := database.FindRow[pendingJob](
			q.db.WithContext(ctx).Where("run_at <= ?", q.clock.Now()).Order("run_at, id"),
		)
		if err != nil {
			return apperror.IgnoreNotFound(err)
		}
		if err := q.runJob(ctx, job); err != nil {
			return err
		}
	}
}

func (q *Queue) runJob(ctx context.Context, job pendingJob) error {
	handle, isRegistered := q.handlers[job.Kind]
	if !isRegistered {
		return fmt.Errorf("no handler for job kind %q", job.Kind)
	}
	if err := handle(ctx, []byte(job.Payload)); err != nil {
		return fmt.Errorf("run job %s, attempt %d: %w", job.Kind, job.AttemptCount, err)
	}
	return q.deleteJob(ctx, job)
}

func (q *Queue) deleteJob(ctx context.Context, job pendingJob) error {
	if err := q.db.WithContext(ctx).Delete(&job).Error; err != nil {
		return fmt.Errorf("delete job %s: %w", job.ID, err)
	}
	return nil
}
