package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// User is an account. It has no handle until the first onboarding step.
type User struct {
	ID                    uuid.UUID
	Email                 *string
	PendingEmail          *string
	EmailVerified         bool
	PasswordHash          *string
	BirthDate             time.Time
	Handle                *string
	DisplayName           string
	Bio                   string
	AvatarKey             *string
	CoverKey              *string
	Interests             Array[string]
	Role                  openapi.Role
	OnboardingStep        openapi.OnboardingStep
	XP                    int
	FollowerCount         int
	HiddenFromSuggestions bool
	HiddenFromLeaderboard bool
	RulesAcceptedAt       time.Time
	CreatedAt             time.Time
	SuspendedAt           *time.Time
	DeletedAt             *time.Time
}

// Session is one sign-in. Deleting the row revokes it.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Consent is a member's latest decision of one kind.
type Consent struct {
	UserID    uuid.UUID           `gorm:"primaryKey"`
	Kind      openapi.ConsentKind `gorm:"primaryKey"`
	Granted   bool
	ChangedAt time.Time
}
