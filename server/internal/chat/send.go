package chat

import (
	"context"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const maxTextLength = 4000

var errEmptyMessage = apperror.NewInvalidField("text", "Write something first.")

// SendMessage adds a message to a chat. A repeated input.ClientID returns the stored message.
func (s *Service) SendMessage(
	ctx context.Context,
	senderID uuid.UUID,
	input openapi.MessageInput,
) (openapi.Message, error) {
	draft, err := buildDraft(senderID, input.ClientID, input.Text, input.Card)
	if err != nil {
		return openapi.Message{}, err
	}
	var message openapi.Message
	err = s.runTransaction(ctx, func(tx *transaction) (err error) {
		message, err = s.deliverMessage(tx, input.ChatID, draft)
		return err
	})
	return message, err
}

// ShareCard sends a card to all of input's chats, or to none. A repeated input.ClientID returns the stored messages.
func (s *Service) ShareCard(
	ctx context.Context,
	senderID uuid.UUID,
	input openapi.ShareInput,
) ([]openapi.Message, error) {
	draft, err := buildDraft(senderID, input.ClientID, input.Text, &input.Card)
	if err != nil {
		return nil, err
	}
	var messages []openapi.Message
	err = s.runTransaction(ctx, func(tx *transaction) (err error) {
		messages, err = s.deliverToChats(tx, input.ChatIds, draft)
		return err
	})
	return messages, err
}

// buildDraft returns the parts of a message that are the same in every chat.
func buildDraft(senderID uuid.UUID, clientID string, input *string, card *openapi.ContentRef) (model.Message, error) {
	messageText, err := text.CleanOptional("text", input, maxTextLength)
	if err != nil {
		return model.Message{}, err
	}
	draft := model.Message{AuthorID: senderID, ClientID: clientID, Text: messageText}
	if card != nil {
		draft.CardKind, draft.CardID = &card.Kind, &card.ID
	} else if messageText == "" {
		return model.Message{}, errEmptyMessage
	}
	return draft, nil
}

func (s *Service) deliverToChats(tx *transaction, chatIDs []uuid.UUID, draft model.Message) ([]openapi.Message, error) {
	var messages []openapi.Message
	for _, chatID := range sortUniqueIDs(chatIDs...) {
		message, err := s.deliverMessage(tx, chatID, draft)
		if err != nil {
			return nil, err
		}
		messages = append(messages, message)
	}
	return messages, nil
}
