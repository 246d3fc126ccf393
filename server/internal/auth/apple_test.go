package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/dev/standin"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func logInWithAppleCode(t *testing.T, server *apptest.Server, authorizationCode string) openapi.Me {
	input := server.BuildProviderLogin(t, "subject", email)
	input["authorizationCode"] = authorizationCode
	return apptest.Decode[openapi.Session](t, server.Post(t, "/auth/apple", input)).User
}

func TestAppleRefreshTokenIsStoredEncrypted(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithIdentityProvider(&standin.IdentityProvider{}))

	logInWithAppleCode(t, server, "code-1")

	var identity model.Identity
	require.NoError(t, server.DB.Take(&identity).Error)
	require.NotEmpty(t, identity.EncryptedRefreshToken)
	assert.NotContains(t, string(identity.EncryptedRefreshToken), "refresh:code-1")
}

func TestRevokeAppleTokenRevokesNewestRefreshToken(t *testing.T) {
	provider := &standin.IdentityProvider{}
	server := apptest.NewServer(t, apptest.WithIdentityProvider(provider))
	logInWithAppleCode(t, server, "code-1")
	account := logInWithAppleCode(t, server, "code-2")

	require.NoError(t, server.App.Auth.RevokeAppleToken(t.Context(), account.ID))

	assert.Equal(t, []string{"refresh:code-2"}, provider.ListRevokedTokens())
}
