package chat

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

// deliverMessage stores draft in a chat, once per client id, and returns the message as its sender sees it.
func (s *Service) deliverMessage(tx *transaction, chatID uuid.UUID, draft model.Message) (openapi.Message, error) {
	chat, err := lockChat(tx.db, draft.AuthorID, chatID)
	if err != nil {
		return openapi.Message{}, err
	}
	row := messageRow{Message: draft, Summary: chat.viewer.Summary}
	row.ID, row.ChatID, row.Status, row.CreatedAt = model.NewID(), chatID, openapi.ContentStatusVisible, s.clock.Now()
	row.SequenceNumber = chat.ChangeSequenceNumber + 1
	row.ChangeSequenceNumber = row.SequenceNumber

	isNew, err := database.InsertOnce(tx.db, &row.Message)
	if err != nil {
		return openapi.Message{}, err
	}
	if !isNew {
		return s.loadMessage(
			tx.db,
			row.AuthorID,
			tx.db.Table("messages").
				Where("author_id = ? AND chat_id = ? AND client_id = ?", row.AuthorID, chatID, row.ClientID),
		)
	}
	if err := s.recordMessage(tx, chat, row.Message); err != nil {
		return openapi.Message{}, err
	}
	return s.announceMessage(tx, chat, row)
}

// recordMessage writes everything that follows from a new message.
func (s *Service) recordMessage(tx *transaction, chat chatView, message model.Message) error {
	if err := updateRequestStates(tx, chat); err != nil {
		return err
	}
	if err := recordActivity(tx.db, chat, message); err != nil {
		return err
	}
	if err := recordTags(tx.db, chat, message); err != nil {
		return err
	}
	if message.IsStoryTag {
		return nil // The tag's notification is pushed already.
	}
	return s.notifications.EnqueueMessagePush(tx.db, notification.MessagePush{
		ChatID: chat.ID, SenderID: message.AuthorID,
		RecipientIDs: chat.listOtherIDs(func(member memberRow) bool { return member.hasAccepted() && !member.Muted }),
	})
}

// updateRequestStates accepts a request that the sender answers, and admits the message in chat.others.
func updateRequestStates(tx *transaction, chat chatView) error {
	if len(chat.others) == 1 && !chat.others[0].hasAccepted() {
		return admitMessage(tx.db, chat.viewer.UserID, &chat.others[0])
	}
	return acceptRequest(tx, chat)
}

func advanceCounter(tx *gorm.DB, chatID uuid.UUID, changeCount int64) error {
	err := tx.Exec(
		"UPDATE chats SET change_sequence_number = change_sequence_number + ? WHERE id = ?",
		changeCount,
		chatID,
	).Error
	if err != nil {
		return fmt.Errorf("advance counter of chat %s: %w", chatID, err)
	}
	return nil
}

// recordActivity advances the chat's counter and moves the chat to the top of its readers' lists.
// It advances the sender's seen mark only if that skips nothing, because a message from the outbox
// may follow others that the sender has not seen.
func recordActivity(tx *gorm.DB, chat chatView, message model.Message) error {
	readerIDs := model.Array[uuid.UUID](chat.listReaderIDs())
	err := tx.Exec(`
		WITH advanced AS (UPDATE chats SET change_sequence_number = change_sequence_number + 1 WHERE id = ?)
		UPDATE chat_members SET last_activity_at = ?,
			last_seen_sequence_number = CASE WHEN user_id = ? AND last_seen_sequence_number = ?
				THEN last_seen_sequence_number + 1 ELSE last_seen_sequence_number END
		WHERE chat_id = ? AND user_id = ANY(?)`,
		chat.ID, message.CreatedAt, message.AuthorID, chat.ChangeSequenceNumber, chat.ID, readerIDs).Error
	if err != nil {
		return fmt.Errorf("record activity in chat %s: %w", chat.ID, err)
	}
	return nil
}

func recordTags(tx *gorm.DB, chat chatView, message model.Message) error {
	handles := text.ExtractMentions(message.Text)
	for _, member := range chat.others {
		if !message.IsStoryTag && !slices.Contains(handles, member.UserHandle) {
			continue
		}
		if err := tx.Create(
			&model.MessageTag{MessageID: message.ID, UserID: member.UserID, ChatID: chat.ID},
		).Error; err != nil {
			return fmt.Errorf("insert tag of message %s: %w", message.ID, err)
		}
	}
	return nil
}

// announceMessage adds the events of a new message, and refuses a card whose target the sender may not see.
func (s *Service) announceMessage(tx *transaction, chat chatView, row messageRow) (openapi.Message, error) {
	own, err := s.announceToReader(tx, row.AuthorID, row)
	if err != nil {
		return openapi.Message{}, err
	}
	recipientIDs := chat.listOtherIDs(memberRow.canSeeChat)
	if own.Card == nil {
		tx.addEvent(EventMessageNew, s.presentMessage(row, nil), recipientIDs...)
		return own, nil
	}
	if own.Card.Preview == nil {
		return openapi.Message{}, apperror.ErrNotFound
	}
	for _, recipientID := range recipientIDs {
		if _, err := s.announceToReader(tx, recipientID, row); err != nil {
			return openapi.Message{}, err
		}
	}
	return own, nil
}

func (s *Service) announceToReader(tx *transaction, readerID uuid.UUID, row messageRow) (openapi.Message, error) {
	messages, err := s.presentMessages(tx.db, readerID, row)
	if err != nil {
		return openapi.Message{}, err
	}
	tx.addEvent(EventMessageNew, messages[0], readerID)
	return messages[0], nil
}
