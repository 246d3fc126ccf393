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
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	logger *slog.Logger,
	queue *jobs.Queue,
	signer *media.Signer,
	cards *contentref.Resolver,
	pusher Pusher,
) *Service {
	s := &Service{
		db: db, clock: clock, logger: logger,
		signer: signer, cards: cards, pusher: pusher,
	}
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
