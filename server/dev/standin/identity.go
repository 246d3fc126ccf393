package standin

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"sync"

	"sepal/server/internal/auth"
)

// IdentityProvider replaces Google and Apple. It accepts the id token "dev:<subject>:<email>".
type IdentityProvider struct {
	mutex         sync.Mutex
	revokedTokens []string
}

// VerifyIDToken implements auth.IdentityVerifier. The email may be empty, and otherwise counts as verified.
func (*IdentityProvider) VerifyIDToken(_ context.Context, idToken, _ string) (auth.Identity, error) {
	parts := strings.Split(idToken, ":")
	if len(parts) != 3 || parts[0] != "dev" || parts[1] == "" {
		return auth.Identity{}, fmt.Errorf("%w: expected dev:<subject>:<email>", auth.ErrInvalidCredential)
	}
	return auth.Identity{Subject: parts[1], Email: parts[2], EmailVerified: parts[2] != ""}, nil
}

// ExchangeAuthorizationCode implements auth.AppleClient.
func (*IdentityProvider) ExchangeAuthorizationCode(_ context.Context, code string) (string, error) {
	return "refresh:" + code, nil
}

// RevokeRefreshToken implements auth.AppleClient.
func (p *IdentityProvider) RevokeRefreshToken(_ context.Context, refreshToken string) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.revokedTokens = append(p.revokedTokens, refreshToken)
	return nil
}

// ListRevokedTokens returns the refresh tokens revoked so far.
func (p *IdentityProvider) ListRevokedTokens() []string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.revokedTokens)
}
