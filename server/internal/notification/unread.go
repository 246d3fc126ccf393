package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
)

// The badge shows "99+" from here on.
const maxUnreadCount = 100

// CountUnread counts the unread rows that readerID may see, up to maxUnreadCount.
func (s *Service) CountUnread(ctx context.Context, readerID uuid.UUID) (openapi.UnreadNotifications, error) {
	unread := s.queryNotifications(s.db.WithContext(ctx), readerID, 1).Where("NOT notifications.read")
	rows, err := database.FindRows[int](unread.Select("1").Limit(maxUnreadCount))
	return openapi.UnreadNotifications{UnreadCount: len(rows)}, err
}

// MarkRead marks the rows of readerID up to throughSequenceNumber as read, and counts the others.
func (s *Service) MarkRead(
	ctx context.Context,
	readerID uuid.UUID,
	throughSequenceNumber int64,
) (openapi.UnreadNotifications, error) {
	seen := s.db.WithContext(ctx).Table("notifications").
		Where("recipient_id = ? AND NOT read AND sequence_number <= ?", readerID, throughSequenceNumber)
	if err := seen.Update("read", true).Error; err != nil {
		return openapi.UnreadNotifications{}, fmt.Errorf(
			"mark notifications read through %d: %w",
			throughSequenceNumber,
			err,
		)
	}
	return s.CountUnread(ctx, readerID)
}
