package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// Media is an uploaded file.
type Media struct {
	Key             string `gorm:"primaryKey"`
	OwnerID         *uuid.UUID
	Type            openapi.MediaType
	Width           int
	Height          int
	DurationSec     *float64
	AttachmentCount int
	Detached        bool
	CreatedAt       time.Time
}

// MediaItem is an attached file, stored as JSON in the row that shows it so that a page needs no join.
type MediaItem struct {
	Key         string            `json:"key"`
	Type        openapi.MediaType `json:"type"`
	Width       int               `json:"width"`
	Height      int               `json:"height"`
	DurationSec *float64          `json:"durationSec,omitempty"`
	PosterKey   *string           `json:"posterKey,omitempty"`
	AltText     string            `json:"altText,omitempty"`
}
