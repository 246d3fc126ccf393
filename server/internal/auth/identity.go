package auth

import (
	"context"
	"errors"
)

// ErrInvalidCredential marks an id token or authorization code that is invalid, as opposed to a provider outage.
var ErrInvalidCredential = errors.New("invalid provider credential")

// Identity is what a provider's id token states about its holder.
type Identity struct {
	Subject string
	// Email is empty for accounts that have none.
	Email string
	// EmailVerified is true only if the provider vouches that the holder controls Email.
	EmailVerified bool
}

// IdentityVerifier checks the id tokens of one provider.
type IdentityVerifier interface {
	// VerifyIDToken checks the signature, issuer, audience and expiry, and that the token carries nonce, unhashed.
	VerifyIDToken(ctx context.Context, idToken, nonce string) (Identity, error)
}

// AppleClient also manages the refresh token that must be revoked when an account is deleted.
type AppleClient interface {
	IdentityVerifier
	ExchangeAuthorizationCode(ctx context.Context, code string) (refreshToken string, err error)
	RevokeRefreshToken(ctx context.Context, refreshToken string) error
}
