package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

const (
	messagePageSize = 40
	changePageSize  = 200
)

// ListMessages returns the messages of a chat that viewerID may see, newest first.
func (s *Service) ListMessages(
	ctx context.Context,
	viewerID, chatID uuid.UUID,
	cursor *string,
) (openapi.MessagePage, error) {
	before, err := pagination.DecodeCursor[int64](cursor)
	if err != nil {
		return openapi.MessagePage{}, err
	}
	// The counter is read before the messages, so that a catch-up from it misses no change.
	db := s.db.WithContext(ctx)
	chat, err := findChat(db, viewerID, chatID)
	if err != nil {
		return openapi.MessagePage{}, err
	}
	query := visibility.QueryChatMessages(db, viewerID, chatID)
	if before != nil {
		query = query.Where("messages.sequence_number < ?", *before)
	}
	messages, err := s.loadMessages(db, viewerID, query.Order(newestFirst).Limit(messagePageSize+1))
	page := openapi.MessagePage{Items: messages, ChangeSequenceNumber: chat.ChangeSequenceNumber}
	if len(messages) > messagePageSize {
		page.Items = messages[:messagePageSize]
		page.NextCursor, err = pagination.EncodeCursor(messages[messagePageSize-1].SequenceNumber)
	}
	return page, err
}

// ListChanges returns the sends, deletions and removals after a change sequence number, and all seen marks.
func (s *Service) ListChanges(
	ctx context.Context,
	viewerID, chatID uuid.UUID,
	after int64,
) (openapi.ChatChanges, error) {
	db := s.db.WithContext(ctx)
	chat, err := findChat(db, viewerID, chatID)
	if err != nil {
		return openapi.ChatChanges{}, err
	}
	changed, err := loadChanges(db, chat, after)
	if err != nil {
		return openapi.ChatChanges{}, err
	}
	changes := openapi.ChatChanges{
		ChangeSequenceNumber: chat.ChangeSequenceNumber, HasMore: len(changed) > changePageSize,
		SeenMarks: presentSeenMarks(viewerID, append(chat.others, chat.viewer)), RemovedMessageIds: []uuid.UUID{},
	}
	if changes.HasMore {
		changed = changed[:changePageSize]
		changes.ChangeSequenceNumber = changed[changePageSize-1].ChangeNumber
	}
	var visible []messageRow
	for _, row := range changed {
		if row.Visible.ID != uuid.Nil {
			visible = append(visible, row.Visible)
		} else if row.ChangedAfterSending {
			changes.RemovedMessageIds = append(changes.RemovedMessageIds, row.MessageID)
		}
	}
	changes.Messages, err = s.presentMessages(db, viewerID, visible...)
	return changes, err
}

type changeRow struct {
	MessageID    uuid.UUID
	ChangeNumber int64
	// ChangedAfterSending means that a client may hold the message even if it is not visible now.
	ChangedAfterSending bool
	// Visible is zero if the viewer may not see the message.
	Visible messageRow `gorm:"embedded"`
}

// loadChanges returns the page of changes after a change sequence number, plus one row that shows whether more follow.
func loadChanges(db *gorm.DB, chat chatView, after int64) ([]changeRow, error) {
	visible := visibility.QueryChatMessages(db, chat.viewer.UserID, chat.ID).Where("messages.id = changed.id")
	return database.FindRows[changeRow](db.Table("messages changed").
		Joins("LEFT JOIN LATERAL (?) AS visible ON true", selectMessageRows(visible).Limit(1)).
		Select(`changed.id AS message_id, changed.change_sequence_number AS change_number,
			changed.change_sequence_number > changed.sequence_number AS changed_after_sending, visible.*`).
		Where("changed.chat_id = ?", chat.ID).
		Where("changed.change_sequence_number > ?", max(after, chat.viewer.JoinedSequenceNumber)).
		Order("change_number").Limit(changePageSize + 1))
}
