// Package identitytest runs a local OpenID provider for the tests of the id token verifiers.
package identitytest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// The claims of a valid token.
const (
	ClientID = "test-client"
	Subject  = "test-subject"
	Nonce    = "test-nonce"
)

const keyID = "test-key"

var getSigningKey = sync.OnceValues(generateKey)

func generateKey() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) }

// Provider publishes a key set and signs id tokens.
type Provider struct {
	// Mux takes further endpoints.
	Mux    *http.ServeMux
	Server *httptest.Server
	issuer string
	key    *rsa.PrivateKey
}

// StartProvider serves the key set at keysPattern, a host and path, until the test ends.
func StartProvider(t *testing.T, issuer, keysPattern string) *Provider {
	t.Helper()
	key, err := getSigningKey()
	require.NoError(t, err)
	mux := http.NewServeMux()
	mux.HandleFunc(keysPattern, func(writer http.ResponseWriter, _ *http.Request) {
		modulus := base64.RawURLEncoding.EncodeToString(key.N.Bytes())
		fmt.Fprintf(writer, `{"keys":[{"kty":"RSA","alg":"RS256","use":"sig","kid":%q,"n":%q,"e":"AQAB"}]}`, keyID, modulus)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return &Provider{Mux: mux, Server: server, issuer: issuer, key: key}
}

// RoundTrip sends every request to the local server, whatever its host.
func (p *Provider) RoundTrip(request *http.Request) (*http.Response, error) {
	local := request.Clone(request.Context())
	local.URL.Scheme, local.URL.Host = "http", p.Server.Listener.Addr().String()
	return p.Server.Client().Transport.RoundTrip(local)
}

// SignToken returns a valid id token with overrides applied; a nil value removes its claim.
func (p *Provider) SignToken(t *testing.T, overrides jwt.MapClaims) string {
	t.Helper()
	return p.signTokenWithKey(t, jwt.SigningMethodRS256, p.key, overrides)
}

func (p *Provider) signTokenWithKey(t *testing.T, method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": p.issuer, "aud": ClientID, "sub": Subject, "nonce": Nonce, "exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	maps.DeleteFunc(claims, func(_ string, value any) bool { return value == nil })
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = keyID
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}
