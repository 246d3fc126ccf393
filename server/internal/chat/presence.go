package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// MarkSeen moves the seen mark of viewerID forward. The sender of an open request is not told.
func (s *Service) MarkSeen(ctx context.Context, viewerID uuid.UUID, input openapi.SeenInput) error {
	db := s.db.WithContext(ctx)
	chat, err := findChat(db, viewerID, input.ChatID)
	if err != nil {
		return err
	}
	mark := presentSeenMark(chat.viewer)
	mark.SequenceNumber, mark.SeenAt = min(input.SequenceNumber, chat.ChangeSequenceNumber), s.clock.Now()
	result := db.Exec(`
		UPDATE chat_members SET last_seen_sequence_number = ?, seen_at = ?
		WHERE chat_id = ? AND user_id = ? AND last_seen_sequence_number < ?`,
		mark.SequenceNumber, mark.SeenAt, chat.ID, viewerID, mark.SequenceNumber)
	if result.Error != nil {
		return fmt.Errorf("update seen mark in chat %s: %w", chat.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	recipientIDs := []uuid.UUID{viewerID}
	if chat.viewer.hasAccepted() {
		recipientIDs = chat.listReaderIDs()
	}
	s.emitter.EmitEvent(recipientIDs, EventMessageSeen, mark)
	return nil
}

// AnnounceTyping tells the other members that viewerID is typing, unless the chat is an open request.
func (s *Service) AnnounceTyping(ctx context.Context, viewerID uuid.UUID, input openapi.TypingInput) error {
	chat, err := findChat(s.db.WithContext(ctx), viewerID, input.ChatID)
	if err != nil || !chat.viewer.hasAccepted() {
		return err
	}
	s.emitter.EmitEvent(chat.listOtherIDs(memberRow.hasAccepted), EventTyping,
		openapi.TypingEvent{ChatID: chat.ID, User: chat.viewer.PresentUser(s.signer)})
	return nil
}

// presentSeenMarks returns the viewer's own mark and those of the members who have accepted the chat.
func presentSeenMarks(viewerID uuid.UUID, members []memberRow) []openapi.SeenMark {
	marks := []openapi.SeenMark{}
	for _, member := range members {
		if member.hasAccepted() || member.UserID == viewerID {
			marks = append(marks, presentSeenMark(member))
		}
	}
	return marks
}

func presentSeenMark(member memberRow) openapi.SeenMark {
	return openapi.SeenMark{
		ChatID: member.ChatID, UserID: member.UserID, SeenAt: member.SeenAt,
		JoinedSequenceNumber: member.JoinedSequenceNumber, SequenceNumber: member.LastSeenSequenceNumber,
	}
}
