// Package notification records what members should hear about, lists it per reader and pushes it to their phones.
package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/contentref"
	"sepal/server/internal/jobs"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
)

const retentionPeriod = 90 * 24 * time.Hour

// Dependencies holds what a Service works with.
type Dependencies struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Queue  *jobs.Queue
	Signer *media.Signer
	Cards  *contentref.Resolver
	Pusher Pusher
}

// Service records, lists and pushes notifications.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	logger *slog.Logger
	signer *media.Signer
	cards  *contentref.Resolver
	pusher Pusher

	notificationPushJob jobs.Job[notificationPush]
	messagePushJob      jobs.Job[MessagePush]
	receiptJob          jobs.Job[receiptCheck]
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies Dependencies) *Service {
	s := &Service{
		db: dependencies.DB, clock: dependencies.Clock, logger: dependencies.Logger,
		signer: dependencies.Signer, cards: dependencies.Cards, pusher: dependencies.Pusher,
	}
	queue := dependencies.Queue
	s.notificationPushJob = jobs.Register(queue, "notification:push", s.pushNotification)
	s.messagePushJob = jobs.Register(queue, "notification:pushMessage", s.pushMessage)
	s.receiptJob = jobs.Register(queue, "notification:checkReceipts", s.checkReceipts)
	queue.Schedule("30 4 * * *", "notification:deleteExpired", s.deleteExpiredNotifications)
	return s
}

func (s *Service) deleteExpiredNotifications(ctx context.Context) error {
	expired := s.db.WithContext(ctx).Where("created_at <= ?", s.clock.Now().Add(-retentionPeriod))
	if err := expired.Delete(&model.Notification{}).Error; err != nil {
		return fmt.Errorf("delete expired notifications: %w", err)
	}
	return nil
}
