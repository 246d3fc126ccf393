package identitytest

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/auth"
)

// RunVerifierContract checks the behaviour that every verifier of provider's tokens must have.
func RunVerifierContract(t *testing.T, provider *Provider, verifier auth.IdentityVerifier) {
	t.Run("accepts token without email", func(t *testing.T) {
		identity, err := verifier.VerifyIDToken(t.Context(), provider.SignToken(t, nil), Nonce)

		require.NoError(t, err)
		assert.Equal(t, auth.Identity{Subject: Subject}, identity)
	})

	otherKey, err := generateKey()
	require.NoError(t, err)
	invalidTokens := map[string]string{
		"other issuer":   provider.SignToken(t, jwt.MapClaims{"iss": "https://cloud.google.com/iap"}),
		"other audience": provider.SignToken(t, jwt.MapClaims{"aud": "other-client"}),
		"no audience":    provider.SignToken(t, jwt.MapClaims{"aud": nil}),
		"other nonce":    provider.SignToken(t, jwt.MapClaims{"nonce": "other-nonce"}),
		"no nonce":       provider.SignToken(t, jwt.MapClaims{"nonce": nil}),
		"no subject":     provider.SignToken(t, jwt.MapClaims{"sub": nil}),
		"past expiry":    provider.SignToken(t, jwt.MapClaims{"exp": time.Now().Add(-time.Hour).Unix()}),
		"no expiry":      provider.SignToken(t, jwt.MapClaims{"exp": nil}),
		"other key":      provider.signTokenWithKey(t, jwt.SigningMethodRS256, otherKey, nil),
		"other method":   provider.signTokenWithKey(t, jwt.SigningMethodHS256, provider.key.N.Bytes(), nil),
		"no signature":   provider.signTokenWithKey(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"invalid syntax": "not a token",
	}
	for name, token := range invalidTokens {
		t.Run("rejects token with "+name, func(t *testing.T) {
			_, err := verifier.VerifyIDToken(t.Context(), token, Nonce)

			assert.ErrorIs(t, err, auth.ErrInvalidCredential)
		})
	}
}
