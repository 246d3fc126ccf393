package google_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/adapter/google"
	"sepal/server/internal/adapter/identitytest"
	"sepal/server/internal/auth"
)

func startProvider(t *testing.T) (*identitytest.Provider, *google.Verifier) {
	t.Helper()
	provider := identitytest.StartProvider(t, "https://accounts.google.com", "www.googleapis.com/oauth2/v3/certs")
	verifier, err := google.NewVerifier(t.Context(), identitytest.ClientID, &http.Client{Transport: provider})
	require.NoError(t, err)
	return provider, verifier
}

func TestVerifierContract(t *testing.T) {
	provider, verifier := startProvider(t)

	identitytest.RunVerifierContract(t, provider, verifier)
}

func TestIssuerWithoutSchemeIsAccepted(t *testing.T) {
	provider, verifier := startProvider(t)
	token := provider.SignToken(t, jwt.MapClaims{"iss": "accounts.google.com"})

	_, err := verifier.VerifyIDToken(t.Context(), token, identitytest.Nonce)

	assert.NoError(t, err)
}

func TestEmailIsVerifiedOnlyIfGoogleHostsIt(t *testing.T) {
	provider, verifier := startProvider(t)
	cases := map[string]struct {
		claims   jwt.MapClaims
		expected bool
	}{
		"Gmail":      {jwt.MapClaims{"email": "mia@gmail.com", "email_verified": true}, true},
		"Workspace":  {jwt.MapClaims{"email": "mia@example.org", "email_verified": true, "hd": "example.org"}, true},
		"unverified": {jwt.MapClaims{"email": "mia@example.org", "email_verified": false, "hd": "example.org"}, false},
		"external":   {jwt.MapClaims{"email": "mia@example.org", "email_verified": true}, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			identity, err := verifier.VerifyIDToken(t.Context(), provider.SignToken(t, testCase.claims), identitytest.Nonce)

			require.NoError(t, err)
			assert.Equal(t, testCase.claims["email"], identity.Email)
			assert.Equal(t, testCase.expected, identity.EmailVerified)
		})
	}
}

func TestUnreachableKeyServerIsNotAnInvalidToken(t *testing.T) {
	provider, verifier := startProvider(t)
	provider.Server.Close()

	_, err := verifier.VerifyIDToken(t.Context(), provider.SignToken(t, nil), identitytest.Nonce)

	require.Error(t, err)
	assert.NotErrorIs(t, err, auth.ErrInvalidCredential)
}

func TestNewVerifierRejectsEmptyClientID(t *testing.T) {
	_, err := google.NewVerifier(t.Context(), "", nil)

	assert.ErrorContains(t, err, "clientID is empty")
}
