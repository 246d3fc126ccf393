package chat

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/contentref"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/person"
)

const newestFirst = "messages.sequence_number DESC"

// messageRow is a message with its sender.
type messageRow struct {
	model.Message
	person.Summary
}

func (r messageRow) getCardRef() *openapi.ContentRef {
	if r.CardID == nil {
		return nil
	}
	return &openapi.ContentRef{Kind: *r.CardKind, ID: *r.CardID}
}

func selectMessageRows(messages *gorm.DB) *gorm.DB {
	return messages.Joins("JOIN users ON users.id = messages.author_id").Select("messages.*, " + person.SummaryColumns)
}

// loadMessages returns the rows of a query on messages, with their cards resolved for readerID.
func (s *Service) loadMessages(db *gorm.DB, readerID uuid.UUID, query *gorm.DB) ([]openapi.Message, error) {
	rows, err := database.FindRows[messageRow](selectMessageRows(query))
	if err != nil {
		return nil, err
	}
	return s.presentMessages(db, readerID, rows...)
}

func (s *Service) loadMessage(db *gorm.DB, readerID uuid.UUID, query *gorm.DB) (openapi.Message, error) {
	messages, err := s.loadMessages(db, readerID, query)
	if err != nil {
		return openapi.Message{}, err
	}
	if len(messages) == 0 {
		return openapi.Message{}, apperror.ErrNotFound
	}
	return messages[0], nil
}

func (s *Service) presentMessages(db *gorm.DB, readerID uuid.UUID, rows ...messageRow) ([]openapi.Message, error) {
	var refs []openapi.ContentRef
	for _, row := range rows {
		if ref := row.getCardRef(); ref != nil {
			refs = append(refs, *ref)
		}
	}
	previews, err := s.cards.ResolvePreviews(db, readerID, refs)
	if err != nil {
		return nil, err
	}
	messages := make([]openapi.Message, len(rows))
	for index, row := range rows {
		messages[index] = s.presentMessage(row, previews)
		if row.AuthorID == readerID {
			messages[index].ClientID = new(row.ClientID)
		}
	}
	return messages, nil
}

func (s *Service) presentMessage(row messageRow, previews contentref.Previews) openapi.Message {
	message := openapi.Message{
		ID: row.ID, ChatID: row.ChatID, Sender: row.PresentUser(s.signer), IsStoryTag: row.IsStoryTag,
		DeletedForAll: row.DeletedForAll, Status: row.Status, SentAt: row.CreatedAt,
		SequenceNumber: row.SequenceNumber, ChangeSequenceNumber: row.ChangeSequenceNumber,
	}
	if row.Text != "" {
		message.Text = new(row.Text)
	}
	if ref := row.getCardRef(); ref != nil {
		message.Card = new(previews.BuildCard(*ref))
	}
	return message
}
