package apple

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"

	"sepal/server/internal/auth"
)

type idTokenClaims struct {
	jwt.RegisteredClaims
	Nonce string `json:"nonce"`
	Email string `json:"email"`
	// EmailVerified is a boolean or a string, as Apple sends either.
	EmailVerified any `json:"email_verified"`
}

// VerifyIDToken returns the identity in a valid id token that was issued to this app for nonce.
func (c *Client) VerifyIDToken(ctx context.Context, idToken, nonce string) (auth.Identity, error) {
	var claims idTokenClaims
	_, err := jwt.ParseWithClaims(idToken, &claims, c.publicKeys.KeyfuncCtx(ctx),
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithIssuer(issuer),
		jwt.WithAudience(c.config.ClientID),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(c.clock.Now))
	if errors.Is(err, jwt.ErrTokenUnverifiable) && c.publicKeys.hasRecentFailure() {
		return auth.Identity{}, errors.New("verify Apple id token: its key is unknown and the key set could not be fetched")
	}
	if err != nil {
		return auth.Identity{}, fmt.Errorf("%w: %w", auth.ErrInvalidCredential, err)
	}
	if claims.Subject == "" || claims.Nonce != nonce {
		return auth.Identity{}, fmt.Errorf("%w: sub is empty or nonce differs", auth.ErrInvalidCredential)
	}
	return auth.Identity{
		Subject:       claims.Subject,
		Email:         claims.Email,
		EmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
	}, nil
}
