package apptest

import (
	"sepal/server/internal/auth"
	"sepal/server/internal/config"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
	"sepal/server/internal/notification"
)

// Setup holds the settings and adapters that a test may replace.
type Setup struct {
	Settings config.Config
	Storage  media.Storage
	Mailer   mail.Sender
	Pusher   notification.Pusher
	Google   auth.IdentityVerifier
	Apple    auth.AppleClient
}

// Option changes the Setup before the application is constructed.
type Option func(*Setup)

// WithProductionRateLimits applies the contract's rate limits unscaled.
func WithProductionRateLimits(setup *Setup) {
	setup.Settings.RateLimitFactor = 1
}
