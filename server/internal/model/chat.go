package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Chat is a direct chat or a group. Its row lock serialises all changes to its members and messages.
type Chat struct {
	ID                   uuid.UUID
	Type                 openapi.ChatType
	FirstUserID          *uuid.UUID
	SecondUserID         *uuid.UUID
	CreatorID            *uuid.UUID
	ClientID             *string
	Name                 string
	ImageKey             *string
	ChangeSequenceNumber int64
	CreatedAt            time.Time
}

// ChatMemberState tells whether a member has agreed to a chat.
type ChatMemberState string

// The states of a member. The addressee of a direct chat is pending until its first message.
const (
	ChatMemberPending   ChatMemberState = "pending"
	ChatMemberRequested ChatMemberState = "requested"
	ChatMemberDeclined  ChatMemberState = "declined"
	ChatMemberAccepted  ChatMemberState = "accepted"
)

// ChatMember is one member's part in a chat.
type ChatMember struct {
	ChatID                 uuid.UUID
	UserID                 uuid.UUID
	State                  ChatMemberState
	IsAdmin                bool
	Muted                  bool
	JoinedSequenceNumber   int64
	LastSeenSequenceNumber int64
	SeenAt                 time.Time
	LastActivityAt         time.Time
	JoinedAt               time.Time
}

// Message is a text, a card or both.
type Message struct {
	ID                   uuid.UUID
	ChatID               uuid.UUID
	AuthorID             uuid.UUID
	ClientID             string
	Text                 string
	CardKind             *openapi.ContentKind
	CardID               *uuid.UUID
	IsStoryTag           bool
	DeletedForAll        bool
	Status               openapi.ContentStatus
	SequenceNumber       int64
	ChangeSequenceNumber int64
	CreatedAt            time.Time
}

// MessageTag records that a message mentions a member, or carries a story that tags them.
type MessageTag struct {
	MessageID uuid.UUID
	UserID    uuid.UUID
	ChatID    uuid.UUID
}
