package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const maxTextLength = 4000

var errEmptyMessage = apperror.NewInvalidField("text", "Write something first.")

// SendMessage adds a message to a chat. A repeated input.ClientID returns the stored message.
func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, input openapi.MessageInput) (openapi.Message, error) {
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
func (s *Service) ShareCard(ctx context.Context, senderID uuid.UUID, input openapi.ShareInput) ([]openapi.Message, error) {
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

// SendStoryTags puts the card of a story into its author's direct chat with each tagged member who may see it.
// It works within the caller's transaction, after the story's insert; pass the result to EmitEvents after the commit.
func (s *Service) SendStoryTags(db *gorm.DB, authorID, storyID uuid.UUID, taggedIDs []uuid.UUID) (PendingEvents, error) {
	if err := lockDirectChats(db, authorID, taggedIDs); err != nil {
		return nil, err
	}
	story := openapi.ContentRef{Kind: openapi.ContentKindStory, ID: storyID}
	var chatIDs []uuid.UUID
	for _, taggedID := range subtractIDs(taggedIDs, authorID) {
		if err := s.Cards.RequireVisible(db, taggedID, story); errors.Is(err, apperror.ErrNotFound) {
			continue
		} else if err != nil {
			return nil, err
		}
		chatID, err := s.openDirectChat(db, authorID, taggedID)
		if err != nil {
			return nil, err
		}
		chatIDs = append(chatIDs, chatID)
	}
	tx := transaction{db: db}
	_, err := s.deliverToChats(&tx, chatIDs, model.Message{
		AuthorID: authorID, ClientID: "story:" + storyID.String(), CardKind: &story.Kind, CardID: &story.ID, IsStoryTag: true,
	})
	return tx.events, err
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
