package notification

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

// MessagePush announces a chat message, which has no row in the list.
type MessagePush struct {
	ChatID   uuid.UUID
	SenderID uuid.UUID
	// RecipientIDs leaves out the sender, and whoever muted the chat or has not accepted it.
	RecipientIDs []uuid.UUID
}

// EnqueueMessagePush pushes once tx commits. Blocks, consent, sessions and settings are checked at send time.
func (s *Service) EnqueueMessagePush(tx *gorm.DB, push MessagePush) error {
	devices := s.queryDevices(tx, openapi.NotificationTopicMessages, push.RecipientIDs...)
	if hasDevice, err := database.HasRow(devices); err != nil || !hasDevice {
		return err
	}
	return s.messagePushJob.Enqueue(tx, push)
}

func (s *Service) pushMessage(ctx context.Context, push MessagePush) error {
	db := s.db.WithContext(ctx)
	sender, err := database.FindRow[model.User](
		visibility.QueryUsers(db, push.SenderID).Select("display_name").Where("users.id = ?", push.SenderID))
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	devices := s.queryDevices(db, openapi.NotificationTopicMessages, push.RecipientIDs...)
	return s.deliverPush(ctx, visibility.ExcludeHiddenUsers(devices, push.SenderID, "push_tokens.user_id"), pushContent{
		neutralText: "You have a new message",
		namedText:   sender.DisplayName + " sent you a message",
		link:        openapi.NotificationLink{Kind: openapi.NotificationLinkKindChat, ID: push.ChatID},
	})
}

type notificationPush struct {
	NotificationID uuid.UUID
	RecipientID    uuid.UUID
}

func (s *Service) enqueueNotificationPush(tx *gorm.DB, row model.Notification) error {
	return s.notificationPushJob.Enqueue(tx, notificationPush{NotificationID: row.ID, RecipientID: row.RecipientID})
}

type pushRow struct {
	model.Notification
	ActorName string
}

// pushNotification sends nothing for a row that has been read, retracted or hidden since it was recorded.
func (s *Service) pushNotification(ctx context.Context, push notificationPush) error {
	db := s.db.WithContext(ctx)
	row, err := database.FindRow[pushRow](s.queryNotifications(db, push.RecipientID, 1).
		Select("notifications.*, (SELECT display_name FROM users WHERE users.id = first_actor_id) AS actor_name").
		Where("notifications.id = ? AND NOT notifications.read", push.NotificationID))
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	rule := kindRules[row.Kind]
	return s.deliverPush(ctx, s.queryDevices(db, rule.topic, row.RecipientID), pushContent{
		neutralText: "You have a new notification",
		namedText:   strings.TrimSpace(row.ActorName + " " + rule.pushText),
		link:        openapi.NotificationLink{Kind: row.LinkKind, ID: row.LinkID},
	})
}
