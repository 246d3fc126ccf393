package apple_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/adapter/apple"
	"sepal/server/internal/adapter/identitytest"
	"sepal/server/internal/auth"
)

const (
	issuer      = "https://appleid.apple.com"
	keysPattern = "appleid.apple.com/auth/keys"
)

type fixture struct {
	provider   *identitytest.Provider
	client     *apple.Client
	privateKey *ecdsa.PrivateKey
}

func startProvider(t *testing.T) fixture {
	t.Helper()
	return connectClient(t, identitytest.StartProvider(t, issuer, keysPattern))
}

func connectClient(t *testing.T, provider *identitytest.Provider) fixture {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	client, err := apple.NewClient(t.Context(), apple.Config{
		ClientID:   identitytest.ClientID,
		TeamID:     "TEAM",
		KeyID:      "KEY",
		PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
	}, &http.Client{Transport: provider}, clockwork.NewRealClock())
	require.NoError(t, err)
	return fixture{provider: provider, client: client, privateKey: privateKey}
}

// stubEndpoint answers a POST to path, and returns a channel with the form that it received.
func (f fixture) stubEndpoint(t *testing.T, path string, status int, body string) <-chan url.Values {
	forms := make(chan url.Values, 1)
	f.provider.Mux.HandleFunc("POST appleid.apple.com"+path, func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseForm())
		forms <- request.PostForm
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	})
	return forms
}

func TestVerifierContract(t *testing.T) {
	f := startProvider(t)

	identitytest.RunVerifierContract(t, f.provider, f.client)
}

func TestUnreachableKeyServerIsNotAnInvalidCredential(t *testing.T) {
	provider := identitytest.StartProvider(t, issuer, keysPattern)
	provider.Server.Close()
	f := connectClient(t, provider)

	// The first attempt refreshes the key set; the second falls under the refresh rate limit.
	for range 2 {
		_, err := f.client.VerifyIDToken(t.Context(), provider.SignToken(t, nil), identitytest.Nonce)

		require.Error(t, err)
		assert.NotErrorIs(t, err, auth.ErrInvalidCredential)
	}
}

func TestEmailVerifiedIsReadFromBooleanOrString(t *testing.T) {
	f := startProvider(t)

	for claim, expected := range map[any]bool{true: true, "true": true, false: false, "false": false} {
		token := f.provider.SignToken(t, jwt.MapClaims{"email": "mia@example.org", "email_verified": claim})

		identity, err := f.client.VerifyIDToken(t.Context(), token, identitytest.Nonce)

		require.NoError(t, err)
		assert.Equal(t, expected, identity.EmailVerified, "email_verified %#v", claim)
	}
}

func TestExchangeRedeemsCodeForRefreshToken(t *testing.T) {
	f := startProvider(t)
	forms := f.stubEndpoint(t, "/auth/token", http.StatusOK, `{"refresh_token":"refresh-1"}`)

	refreshToken, err := f.client.ExchangeAuthorizationCode(t.Context(), "code-1")

	require.NoError(t, err)
	assert.Equal(t, "refresh-1", refreshToken)
	assert.Subset(t, <-forms, url.Values{
		"grant_type": {"authorization_code"}, "code": {"code-1"}, "client_id": {identitytest.ClientID},
	})
}

func TestUsedCodeIsAnInvalidCredential(t *testing.T) {
	f := startProvider(t)
	f.stubEndpoint(t, "/auth/token", http.StatusBadRequest, `{"error":"invalid_grant"}`)

	_, err := f.client.ExchangeAuthorizationCode(t.Context(), "code-1")

	assert.ErrorIs(t, err, auth.ErrInvalidCredential)
}

func TestRevokeSendsRefreshToken(t *testing.T) {
	f := startProvider(t)
	forms := f.stubEndpoint(t, "/auth/revoke", http.StatusOK, "")

	require.NoError(t, f.client.RevokeRefreshToken(t.Context(), "refresh-1"))

	assert.Subset(t, <-forms, url.Values{"token_type_hint": {"refresh_token"}, "token": {"refresh-1"}})
}

func TestRevokeReportsOutage(t *testing.T) {
	f := startProvider(t)
	f.stubEndpoint(t, "/auth/revoke", http.StatusServiceUnavailable, "")

	assert.ErrorContains(t, f.client.RevokeRefreshToken(t.Context(), "refresh-1"), "status 503")
}

func TestClientSecretIsSignedForTeamAndApp(t *testing.T) {
	f := startProvider(t)
	forms := f.stubEndpoint(t, "/auth/revoke", http.StatusOK, "")
	require.NoError(t, f.client.RevokeRefreshToken(t.Context(), "refresh-1"))

	secret, err := jwt.Parse(
		(<-forms).Get("client_secret"),
		func(*jwt.Token) (any, error) { return f.privateKey.Public(), nil },
		jwt.WithIssuer("TEAM"),
		jwt.WithSubject(identitytest.ClientID),
		jwt.WithAudience(issuer),
		jwt.WithExpirationRequired(),
	)

	require.NoError(t, err)
	assert.Equal(t, "KEY", secret.Header["kid"])
}
