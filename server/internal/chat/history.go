package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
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
	changed, err := database.FindRows[model.Message](db.Select("id", "sequence_number", "change_sequence_number").
		Where("chat_id = ? AND change_sequence_number > ?", chatID, max(after, chat.viewer.JoinedSequenceNumber)).
		Order("change_sequence_number").Limit(changePageSize + 1))
	if err != nil {
		return openapi.ChatChanges{}, err
	}
	changes := openapi.ChatChanges{
		ChangeSequenceNumber: chat.ChangeSequenceNumber, HasMore: len(changed) > changePageSize,
		SeenMarks: presentSeenMarks(viewerID, append(chat.others, chat.viewer)),
	}
	if changes.HasMore {
		changed = changed[:changePageSize]
		changes.ChangeSequenceNumber = changed[changePageSize-1].ChangeSequenceNumber
	}
	changedIDs := make(model.Array[uuid.UUID], len(changed))
	for index, message := range changed {
		changedIDs[index] = message.ID
	}
	changes.Messages, err = s.loadMessages(
		db,
		viewerID,
		visibility.QueryMessages(db, viewerID).
			Where("messages.id = ANY(?)", changedIDs).
			Order("messages.change_sequence_number"),
	)
	changes.RemovedMessageIds = listRemovedIDs(changed, changes.Messages)
	return changes, err
}

// listRemovedIDs returns the messages that are not visible and changed after they were sent, so a client may hold them.
func listRemovedIDs(changed []model.Message, visible []openapi.Message) []uuid.UUID {
	removedIDs := []uuid.UUID{}
	for _, row := range changed {
		isVisible := slices.ContainsFunc(visible, func(message openapi.Message) bool { return message.ID == row.ID })
		if !isVisible && row.ChangeSequenceNumber > row.SequenceNumber {
			removedIDs = append(removedIDs, row.ID)
		}
	}
	return removedIDs
}
