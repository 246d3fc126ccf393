package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Notification is one row of a member's list. While it is Mergeable and unread, it takes further actors.
type Notification struct {
	ID             uuid.UUID
	RecipientID    uuid.UUID
	Kind           openapi.NotificationKind
	LinkKind       openapi.NotificationLinkKind
	LinkID         uuid.UUID
	CommentID      *uuid.UUID
	Title          string
	Mergeable      bool
	Read           bool
	SequenceNumber int64 `gorm:"->"`
	CreatedAt      time.Time
}

// NotificationSettings decides what is pushed to a member. The zero value holds the defaults.
type NotificationSettings struct {
	UserID            uuid.UUID `gorm:"primaryKey"`
	MutedTopics       Array[string]
	ShowNames         bool
	SocialPausedAt    *time.Time
	SocialPausedUntil *time.Time
}

// PushToken addresses the phone that one session runs on.
type PushToken struct {
	ID        uuid.UUID
	Token     string
	SessionID uuid.UUID
	UserID    uuid.UUID
}
