package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Post is one to ten photos or videos with a caption.
type Post struct {
	ID           uuid.UUID
	AuthorID     uuid.UUID
	ClientID     string
	Media        []MediaItem `gorm:"serializer:json"`
	Caption      string
	Hashtags     Array[string]
	SpotID       *uuid.UUID
	Audience     openapi.Audience
	Status       openapi.ContentStatus
	InterestMask int64
	LikeCount    int
	CommentCount int
	CreatedAt    time.Time
	EditedAt     *time.Time
}

// Comment is a member's text under a post.
type Comment struct {
	ID        uuid.UUID
	PostID    uuid.UUID
	AuthorID  uuid.UUID
	ClientID  string
	Text      string
	Status    openapi.ContentStatus
	CreatedAt time.Time
}
