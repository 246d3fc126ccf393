// Package google verifies the id tokens of Sign in with Google.
package google

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"google.golang.org/api/idtoken"

	"sepal/server/internal/auth"
)

const issuerHost = "accounts.google.com"

// Verifier is an auth.IdentityVerifier for one OAuth client.
type Verifier struct {
	validator *idtoken.Validator
	clientID  string
}

// NewVerifier returns a verifier that fetches Google's keys through httpClient.
func NewVerifier(ctx context.Context, clientID string, httpClient *http.Client) (*Verifier, error) {
	// idtoken skips the audience check for an empty audience.
	if clientID == "" {
		return nil, errors.New("create Google verifier: clientID is empty")
	}
	validator, err := idtoken.NewValidator(ctx, idtoken.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Google verifier: %w", err)
	}
	return &Verifier{validator: validator, clientID: clientID}, nil
}

// VerifyIDToken adds the issuer and nonce checks that idtoken leaves out.
func (v *Verifier) VerifyIDToken(ctx context.Context, idToken, nonce string) (auth.Identity, error) {
	payload, err := v.validator.Validate(ctx, idToken, v.clientID)
	if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
		return auth.Identity{}, fmt.Errorf("fetch Google keys: %w", err)
	}
	if err != nil {
		return auth.Identity{}, fmt.Errorf("%w: %w", auth.ErrInvalidCredential, err)
	}
	// This also excludes Identity-Aware Proxy tokens, whose keys idtoken accepts.
	if strings.TrimPrefix(payload.Issuer, "https://") != issuerHost {
		return auth.Identity{}, fmt.Errorf("%w: iss is %q", auth.ErrInvalidCredential, payload.Issuer)
	}
	if payload.Subject == "" || payload.Claims["nonce"] != nonce {
		return auth.Identity{}, fmt.Errorf("%w: sub is empty or nonce differs", auth.ErrInvalidCredential)
	}

	email, _ := payload.Claims["email"].(string)
	// An address that Google does not host may have changed owner since Google verified it.
	isHosted := strings.HasSuffix(strings.ToLower(email), "@gmail.com") || payload.Claims["hd"] != nil
	return auth.Identity{
		Subject:       payload.Subject,
		Email:         email,
		EmailVerified: isHosted && payload.Claims["email_verified"] == true,
	}, nil
}
