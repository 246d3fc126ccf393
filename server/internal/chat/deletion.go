package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

var errNotSender = apperror.New(apperror.Forbidden, "not_sender", "You can only delete your own messages.")

// DeleteMessage erases the text and card of an own message for everyone. A repeat returns the erased message.
func (s *Service) DeleteMessage(
	ctx context.Context,
	viewerID uuid.UUID,
	input openapi.MessageDeletionInput,
) (openapi.Message, error) {
	var erased openapi.Message
	err := s.changeChat(ctx, viewerID, input.ChatID, func(tx *transaction, chat chatView) error {
		message, err := database.FindRow[model.Message](
			visibility.QueryMessages(tx.db, viewerID).
				Where("messages.id = ? AND messages.chat_id = ?", input.MessageID, chat.ID),
		)
		if err != nil {
			return err
		}
		if message.AuthorID != viewerID {
			return errNotSender
		}
		if err := eraseMessages(tx.db, chat.Chat, tx.db.Where("id = ?", message.ID)); err != nil {
			return err
		}
		erased, err = s.loadMessage(tx.db, viewerID, tx.db.Table("messages").Where("messages.id = ?", message.ID))
		payload := erased
		payload.ClientID = nil
		tx.addEvent(EventMessageDeleted, payload, chat.listOtherIDs(func(member memberRow) bool {
			return member.canSeeChat() && member.JoinedSequenceNumber < message.SequenceNumber
		})...)
		tx.addEvent(EventMessageDeleted, erased, viewerID)
		return err
	})
	return erased, err
}

// eraseMessages turns the messages of a locked chat that match condition into tombstones, one change each.
func eraseMessages(tx *gorm.DB, chat model.Chat, condition *gorm.DB) error {
	targets := tx.Table("messages").Select("id, row_number() OVER (ORDER BY sequence_number) AS change_offset").
		Where("chat_id = ? AND NOT deleted_for_all", chat.ID).Where(condition)
	result := tx.Exec(`
		WITH targets AS (?), deleted_tags AS (DELETE FROM message_tags WHERE message_id IN (SELECT id FROM targets))
		UPDATE messages SET text = '', card_kind = NULL, card_id = NULL, is_story_tag = false, deleted_for_all = true,
			change_sequence_number = targets.change_offset + ?
		FROM targets WHERE messages.id = targets.id`, targets, chat.ChangeSequenceNumber)
	if result.Error != nil {
		return fmt.Errorf("erase messages of chat %s: %w", chat.ID, result.Error)
	}
	return advanceCounter(tx, chat.ID, result.RowsAffected)
}

// EraseMember erases every message of userID and ends their memberships, handing on each admin role.
// It works within the caller's transaction; pass the result to EmitEvents after the commit.
func (s *Service) EraseMember(db *gorm.DB, userID uuid.UUID) (PendingEvents, error) {
	chats, err := database.FindRows[model.Chat](database.LockRows(db.Order("id").Where(
		"id IN (SELECT chat_id FROM chat_members WHERE user_id = ? UNION SELECT chat_id FROM messages WHERE author_id = ?)",
		userID, userID), "chats"))
	if err != nil {
		return nil, err
	}
	tx := transaction{db: db}
	for _, chat := range chats {
		if err := eraseMessages(db, chat, db.Where("author_id = ?", userID)); err != nil {
			return nil, err
		}
		if err := removeMember(&tx, chat, userID); err != nil {
			return nil, err
		}
	}
	return tx.events, nil
}

// SetMessageStatus applies a moderation status as a change that phones catch up on. It locks the chat, then the message.
// It works within the caller's transaction; pass the result to EmitEvents after the commit.
func (s *Service) SetMessageStatus(
	db *gorm.DB,
	messageID uuid.UUID,
	status openapi.ContentStatus,
) (PendingEvents, error) {
	chat, err := database.FindRow[model.Chat](
		database.LockRows(db.Where("id = (SELECT chat_id FROM messages WHERE id = ?)", messageID), "chats"))
	if err != nil {
		return nil, apperror.IgnoreNotFound(err)
	}
	err = db.Updates(
		&model.Message{ID: messageID, Status: status, ChangeSequenceNumber: chat.ChangeSequenceNumber + 1},
	).Error
	if err != nil {
		return nil, fmt.Errorf("set status of message %s: %w", messageID, err)
	}
	if err := advanceCounter(db, chat.ID, 1); err != nil {
		return nil, err
	}
	tx := transaction{db: db}
	err = announceChange(&tx, chat.ID)
	return tx.events, err
}
