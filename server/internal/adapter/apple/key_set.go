package apple

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"
)

const (
	// keyRefreshTimeout replaces keyfunc's default of one minute, which exceeds the app's request timeout.
	keyRefreshTimeout = 5 * time.Second
	// minKeyRefreshInterval limits the refreshes that tokens with an unknown key cause.
	minKeyRefreshInterval = 30 * time.Second
)

// keySet caches Apple's public keys. It records failed refreshes, which keyfunc reports like an unknown key.
type keySet struct {
	keyfunc.Keyfunc
	clock        clockwork.Clock
	lastFailedAt atomic.Pointer[time.Time]
}

func newKeySet(ctx context.Context, httpClient *http.Client, clock clockwork.Clock) (*keySet, error) {
	keys := &keySet{clock: clock}
	var err error
	keys.Keyfunc, err = keyfunc.NewDefaultOverrideCtx(ctx, []string{issuer + "/auth/keys"}, keyfunc.Override{
		Client:                  httpClient,
		RateLimitWaitMax:        keyRefreshTimeout,
		RefreshUnknownKID:       rate.NewLimiter(rate.Every(minKeyRefreshInterval), 1),
		RefreshErrorHandlerFunc: func(string) func(context.Context, error) { return keys.recordFailure },
	})
	if err != nil {
		return nil, fmt.Errorf("create Apple key set: %w", err)
	}
	return keys, nil
}

func (k *keySet) recordFailure(ctx context.Context, err error) {
	k.lastFailedAt.Store(new(k.clock.Now()))
	slog.ErrorContext(ctx, "refresh Apple key set", "error", err)
}

// hasRecentFailure reports whether a refresh failed within minKeyRefreshInterval.
func (k *keySet) hasRecentFailure() bool {
	failedAt := k.lastFailedAt.Load()
	return failedAt != nil && k.clock.Since(*failedAt) < minKeyRefreshInterval
}
