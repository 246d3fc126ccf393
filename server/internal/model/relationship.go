package model

import (
	"time"

	"github.com/google/uuid"
)

// Follow is a one-way subscription.
type Follow struct {
	FollowerID uuid.UUID
	FolloweeID uuid.UUID
	CreatedAt  time.Time
}

// BuddySource tells how a buddy request was made.
type BuddySource string

// The ways to make a buddy request.
const (
	BuddySourceRequest BuddySource = "request"
	BuddySourceQR      BuddySource = "qr"
	BuddySourceInvite  BuddySource = "invite"
)

// BuddyRequest is an open or declined request.
type BuddyRequest struct {
	RequesterID uuid.UUID
	AddresseeID uuid.UUID
	Source      BuddySource
	Declined    bool
	CreatedAt   time.Time
}

// Buddy is one direction of an accepted relation.
type Buddy struct {
	UserID    uuid.UUID
	BuddyID   uuid.UUID
	CreatedAt time.Time
}

// Block hides two members from each other.
type Block struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
	CreatedAt time.Time
}
