// Package apple implements the server side of Sign in with Apple.
package apple

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
)

const issuer = "https://appleid.apple.com"

// Config identifies the app and its Sign in with Apple key.
type Config struct {
	// ClientID is the app's bundle id.
	ClientID string `env:"APPLE_CLIENT_ID,notEmpty"`
	TeamID   string `env:"APPLE_TEAM_ID,notEmpty"`
	KeyID    string `env:"APPLE_KEY_ID,notEmpty"`
	// PrivateKey is the PEM text of the key's .p8 file.
	PrivateKey string `env:"APPLE_PRIVATE_KEY,notEmpty"`
}

// Client is an auth.AppleClient.
type Client struct {
	config     Config
	privateKey *ecdsa.PrivateKey
	publicKeys *keySet
	httpClient *http.Client
	clock      clockwork.Clock
}

// NewClient fetches Apple's keys and refreshes them until ctx ends.
// A failed fetch is logged, so that an outage at Apple does not stop the server from starting.
func NewClient(ctx context.Context, config Config, httpClient *http.Client, clock clockwork.Clock) (*Client, error) {
	if config.ClientID == "" {
		return nil, errors.New("create Apple client: config.ClientID is empty")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY: %w", err)
	}
	publicKeys, err := newKeySet(ctx, httpClient, clock)
	if err != nil {
		return nil, err
	}
	return &Client{
		config:     config,
		privateKey: privateKey,
		publicKeys: publicKeys,
		httpClient: httpClient,
		clock:      clock,
	}, nil
}
