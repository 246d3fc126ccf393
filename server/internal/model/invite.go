package model

import (
	"time"

	"github.com/google/uuid"
)

// Invite is a reusable code with which a member asks to become the owner's buddy.
type Invite struct {
	Code      string `gorm:"primaryKey"`
	OwnerID   uuid.UUID
	Uses      int
	ExpiresAt time.Time
}
