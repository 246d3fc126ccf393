// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"maps"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the settings that every entry point needs. Adapters have their own.
type Config struct {
	Host             string `env:"HOST"`
	Port             int    `env:"PORT" envDefault:"8080"`
	PublicURL        string `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	// MetricsAddress is the host and port of the Prometheus endpoint, which has no authentication.
	MetricsAddress string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	// ShutdownDelay is how long an instance keeps serving after it turns unready, so that a load balancer can notice.
	ShutdownDelay time.Duration `env:"SHUTDOWN_DELAY" envDefault:"5s"`
	// RedisPrefix separates deployments that share one Redis.
	RedisPrefix string `env:"REDIS_PREFIX" envDefault:"sepal"`
	// SigningSecret signs tokens and media URLs. Changing it signs everyone out.
	SigningSecret string `env:"SIGNING_SECRET,notEmpty"`
	// EncryptionSecret protects data at rest. Without it that data is unreadable.
	EncryptionSecret string         `env:"ENCRYPTION_SECRET,notEmpty"`
	TimeZone         *time.Location `env:"TIME_ZONE" envDefault:"Europe/Berlin"`
	TrustedProxies   []string       `env:"TRUSTED_PROXIES"`
	// ConsoleDirectory holds the build of the staff console. Without it, the console is not served.
	ConsoleDirectory string `env:"CONSOLE_DIRECTORY"`
	// RateLimitFactor multiplies every rate limit.
	RateLimitFactor int `env:"RATE_LIMIT_FACTOR" envDefault:"1"`
	PasswordCost    int `env:"PASSWORD_COST" envDefault:"12"`
	// Without PromotedProductsEnabled, promoted products are hidden and staff cannot promote any.
	PromotedProductsEnabled bool `env:"PROMOTED_PRODUCTS_ENABLED" envDefault:"true"`
	Operator                Operator
	StoreLinks              StoreLinks
}

// StoreLinks holds the app's optional store listings, for the invite page.
type StoreLinks struct {
	AppStoreURL   string `env:"APP_STORE_URL"`
	GooglePlayURL string `env:"GOOGLE_PLAY_URL"`
}

// Operator names who runs the service, for the legal texts and the contact page.
type Operator struct {
	Name    string `env:"OPERATOR_NAME,notEmpty"`
	Address string `env:"OPERATOR_ADDRESS,notEmpty"`
	Email   string `env:"OPERATOR_EMAIL,notEmpty"`
}

// Load reads the process environment over defaults, which may be nil.
func Load(defaults map[string]string) (Config, error) {
	variables := map[string]string{}
	maps.Copy(variables, defaults)
	maps.Copy(variables, env.ToMap(os.Environ()))
	return Parse(variables)
}

// Parse builds a Config from variables. Its error names each missing or invalid one.
func Parse(variables map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	switch {
	case len(settings.SigningSecret) < minSecretLength:
		return Config{}, fmt.Errorf("SIGNING_SECRET must have at least %d characters", minSecretLength)
	case len(settings.EncryptionSecret) < minSecretLength:
		return Config{}, fmt.Errorf("ENCRYPTION_SECRET must have at least %d characters", minSecretLength)
	case settings.RateLimitFactor < 1:
		return Config{}, fmt.Errorf("RATE_LIMIT_FACTOR must be at least 1, got %d", settings.RateLimitFactor)
	}
	return settings, nil
}
