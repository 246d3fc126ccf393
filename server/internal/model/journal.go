package model

import (
	"time"

	"github.com/google/uuid"
)

// Journal is a member's journal from one consent to its withdrawal.
type Journal struct {
	UserID             uuid.UUID
	ID                 uuid.UUID
	LastSequenceNumber int64
}

// JournalEntry is an encrypted entry, or a tombstone if Ciphertext is nil.
type JournalEntry struct {
	UserID               uuid.UUID `gorm:"primaryKey"`
	ID                   uuid.UUID `gorm:"primaryKey"`
	Version              int
	SequenceNumber       int64
	ChangeSequenceNumber int64
	// SaveIDs identifies the latest applied writes, oldest first.
	SaveIDs    []uuid.UUID `gorm:"column:save_ids;serializer:json"`
	Ciphertext []byte
}

// MoodTotal counts one week's entries of one mood. EntryCount is nil when it is suppressed.
type MoodTotal struct {
	WeekStart  time.Time
	Mood       int
	EntryCount *int
}
