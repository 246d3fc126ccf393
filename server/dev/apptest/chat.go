package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// OpenDirectChat returns the member's chat with another member.
func (m Member) OpenDirectChat(t *testing.T, peerID uuid.UUID) openapi.Chat {
	t.Helper()
	return Decode[openapi.Chat](
		t,
		m.Post(t, "/chats", openapi.ChatInput{Type: openapi.ChatTypeDirect, MemberIds: []uuid.UUID{peerID}}),
	)
}

// CreateGroup creates the group "Balcony club" with buddies of the member.
func (m Member) CreateGroup(t *testing.T, buddyIDs ...uuid.UUID) openapi.Chat {
	t.Helper()
	input := openapi.ChatInput{Type: openapi.ChatTypeGroup, Name: new("Balcony club"), MemberIds: buddyIDs}
	return Decode[openapi.Chat](t, m.Post(t, "/chats", input))
}

// GetChat returns a chat as the member sees it.
func (m Member) GetChat(t *testing.T, chatID uuid.UUID) openapi.ChatDetail {
	t.Helper()
	return Decode[openapi.ChatDetail](t, m.Get(t, "/chats/"+chatID.String()))
}

// ListChats returns every chat that filter lists.
func (m Member) ListChats(t *testing.T, filter openapi.ChatFilter) []openapi.Chat {
	t.Helper()
	return ListAll[openapi.Chat](t, m.Client, "/chats?filter="+string(filter))
}

// CountChats returns the numbers behind the member's chat badges.
func (m Member) CountChats(t *testing.T) openapi.ChatCounts {
	t.Helper()
	return Decode[openapi.ChatCounts](t, m.Get(t, "/me/chat-counts"))
}

// SendMessage sends a text to a chat.
func (m Member) SendMessage(t *testing.T, chatID uuid.UUID, text string) openapi.Message {
	t.Helper()
	return Decode[openapi.Message](
		t,
		m.Post(t, "/messages", openapi.MessageInput{ChatID: chatID, ClientID: uuid.NewString(), Text: &text}),
	)
}

// ShareCard sends a card to chats.
func (m Member) ShareCard(t *testing.T, card openapi.ContentRef, chatIDs ...uuid.UUID) []openapi.Message {
	t.Helper()
	input := openapi.ShareInput{ClientID: uuid.NewString(), Card: card, ChatIds: chatIDs}
	return Decode[openapi.ShareResult](t, m.Post(t, "/shares", input)).Items
}

// ListMessages returns every message of a chat that the member sees, newest first.
func (m Member) ListMessages(t *testing.T, chatID uuid.UUID) []openapi.Message {
	t.Helper()
	return ListAll[openapi.Message](t, m.Client, "/chats/"+chatID.String()+"/messages")
}
