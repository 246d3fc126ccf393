package model

import (
	"time"

	"github.com/google/uuid"
)

// IdentityProvider names an external sign-in service.
type IdentityProvider string

// The identity providers.
const (
	ProviderGoogle IdentityProvider = "google"
	ProviderApple  IdentityProvider = "apple"
)

// Identity links an account to its subject at a provider.
type Identity struct {
	Provider              IdentityProvider `gorm:"primaryKey"`
	Subject               string           `gorm:"primaryKey"`
	UserID                uuid.UUID
	EncryptedRefreshToken []byte
	CreatedAt             time.Time
}

// CodePurpose names what a mailed code authorises.
type CodePurpose string

// The purposes of mailed codes.
const (
	CodeEmailVerification CodePurpose = "email_verification"
	CodePasswordReset     CodePurpose = "password_reset"
)

// MailedCode is an account's current single-use code of one purpose. Its digits are derived from ID.
type MailedCode struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Purpose      CodePurpose
	Email        string
	AttemptCount int
	ExpiresAt    time.Time
}

// Nonce makes a provider's id token usable for one sign-in.
type Nonce struct {
	Value     string `gorm:"primaryKey"`
	ExpiresAt time.Time
}
