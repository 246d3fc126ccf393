package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Story is one photo, video or shared card that others see until ExpiresAt.
type Story struct {
	ID         uuid.UUID
	AuthorID   uuid.UUID
	ClientID   string
	Media      *MediaItem `gorm:"serializer:json"`
	SharedKind *openapi.ContentKind
	SharedID   *uuid.UUID
	Audience   openapi.Audience
	Status     openapi.ContentStatus
	CreatedAt  time.Time
	ExpiresAt  time.Time
}

// GetSharedRef returns what the story shares, or nil for a photo or video.
func (s Story) GetSharedRef() *openapi.ContentRef {
	if s.SharedID == nil {
		return nil
	}
	return &openapi.ContentRef{Kind: *s.SharedKind, ID: *s.SharedID}
}

// StoryTag names a member or brand at a point of a story.
type StoryTag struct {
	StoryID uuid.UUID
	UserID  uuid.UUID
	X       float64
	Y       float64
	ZIndex  int
	Style   openapi.StoryTagStyle
}

// StoryView records that a member has seen a story.
type StoryView struct {
	StoryID  uuid.UUID
	ViewerID uuid.UUID
	Hearted  bool
	ViewedAt time.Time
}
