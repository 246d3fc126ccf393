package apple

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"sepal/server/internal/auth"
)

const clientSecretLifetime = 5 * time.Minute

type tokenResponse struct {
	RefreshToken string `json:"refresh_token"`
	Error        string `json:"error"`
}

// ExchangeAuthorizationCode redeems the single-use code of a sign-in for a refresh token.
func (c *Client) ExchangeAuthorizationCode(ctx context.Context, code string) (string, error) {
	response, err := c.postForm(ctx, "/auth/token", url.Values{"grant_type": {"authorization_code"}, "code": {code}})
	if err != nil {
		return "", fmt.Errorf("exchange Apple authorization code: %w", err)
	}
	if response.RefreshToken == "" {
		return "", errors.New("exchange Apple authorization code: response has no refresh_token")
	}
	return response.RefreshToken, nil
}

// RevokeRefreshToken removes the app from the member's Apple account. Apple accepts a repeated call.
func (c *Client) RevokeRefreshToken(ctx context.Context, refreshToken string) error {
	form := url.Values{"token_type_hint": {"refresh_token"}, "token": {refreshToken}}
	if _, err := c.postForm(ctx, "/auth/revoke", form); err != nil {
		return fmt.Errorf("revoke Apple refresh token: %w", err)
	}
	return nil
}

func (c *Client) postForm(ctx context.Context, path string, form url.Values) (tokenResponse, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return tokenResponse{}, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", c.config.ClientID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, issuer+path, strings.NewReader(form.Encode()))
	if err != nil {
		return tokenResponse{}, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response, err := c.httpClient.Do(request)
	if err != nil {
		return tokenResponse{}, err
	}
	defer response.Body.Close()
	return decodeResponse(response)
}

func decodeResponse(response *http.Response) (tokenResponse, error) {
	var body tokenResponse
	// A successful revocation has an empty body.
	if err := json.NewDecoder(response.Body).Decode(&body); err != nil && !errors.Is(err, io.EOF) {
		return body, fmt.Errorf("decode response with status %d: %w", response.StatusCode, err)
	}
	if body.Error == "invalid_grant" {
		return body, auth.ErrInvalidCredential
	}
	if response.StatusCode != http.StatusOK {
		return body, fmt.Errorf("status %d, error %q", response.StatusCode, body.Error)
	}
	return body, nil
}

func (c *Client) signClientSecret() (string, error) {
	now := c.clock.Now()
	// RegisteredClaims would encode aud as an array; Apple documents a string.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": c.config.ClientID,
		"aud": issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
