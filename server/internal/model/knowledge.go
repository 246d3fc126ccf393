package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Work is an article or a recipe. Status is its moderation status.
type Work struct {
	ID          uuid.UUID
	Kind        openapi.WorkKind
	Slug        *string
	AuthorID    *uuid.UUID
	ByEditors   bool
	ClientID    string
	Status      openapi.ContentStatus
	Featured    bool
	LastVersion int
	PublishedAt *time.Time
}

// WorkRevision is the published or the pending content of a work. Status is its editorial status.
type WorkRevision struct {
	ID             uuid.UUID
	WorkID         uuid.UUID
	OwnerID        *uuid.UUID
	Status         openapi.WorkStatus
	Version        int
	Content        openapi.WorkContent `gorm:"serializer:json"`
	Cover          *MediaItem          `gorm:"serializer:json"`
	Video          *MediaItem          `gorm:"serializer:json"`
	PlainText      string
	ReadingMinutes int
	EditorNote     *string
	ChangedAt      time.Time
}

// Bookmark is a work that a member saved.
type Bookmark struct {
	UserID    uuid.UUID
	WorkID    uuid.UUID
	CreatedAt time.Time
}

// Terpene is one slice of the aroma wheel.
type Terpene struct {
	ID               uuid.UUID
	Name             string
	AromaSegment     openapi.AromaSegment
	Aromas           Array[string]
	AlsoFoundIn      Array[string]
	Notes            string
	Picture          *MediaItem `gorm:"serializer:json"`
	RelatedArticleID *uuid.UUID
	PlainText        string
}

// Cannabinoid is one node of the family tree.
type Cannabinoid struct {
	ID               uuid.UUID
	Name             string
	FullName         string
	ParentID         *uuid.UUID
	Conversion       *openapi.CannabinoidConversion
	Intoxicating     bool
	Notes            string
	RelatedArticleID *uuid.UUID
}

// SafetyAlert is a warning that the hub shows until it expires.
type SafetyAlert struct {
	ID          uuid.UUID
	Title       string
	Body        string
	Region      string
	SourceTitle string
	SourceURL   string
	CreatedAt   time.Time
	ExpiresAt   time.Time
}

// ContentImport records that an entry of the starter content was loaded.
type ContentImport struct {
	Kind string
	Slug string
}
