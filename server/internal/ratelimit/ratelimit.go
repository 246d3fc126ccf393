// Package ratelimit counts calls in Redis, so that every instance shares the limits.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"sync"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"sepal/server/internal/apperror"
	"sepal/server/internal/config"
)

const (
	redisTimeout     = 250 * time.Millisecond
	maxLocalKeyCount = 100_000
)

// Limit allows Count calls in Period.
type Limit struct {
	Count  int
	Period time.Duration
}

// Limiter enforces limits. While Redis is down, each instance counts by itself.
type Limiter struct {
	shared *redis_rate.Limiter
	prefix string
	secret []byte
	factor int

	mutex sync.Mutex
	local map[string]*rate.Limiter
}

// NewLimiter returns a Limiter that counts in client.
func NewLimiter(client *redis.Client, settings config.Config) *Limiter {
	return &Limiter{
		shared: redis_rate.NewLimiter(client),
		prefix: settings.RedisPrefix,
		secret: []byte(settings.SigningSecret),
		factor: settings.RateLimitFactor,
		local:  map[string]*rate.Limiter{},
	}
}

// CountCall counts one call of action by subject, and returns apperror.ErrRateLimited past limit.
func (l *Limiter) CountCall(ctx context.Context, action, subject string, limit Limit) error {
	limit.Count *= l.factor
	if !l.isAllowed(ctx, l.buildKey(action, subject), limit) {
		return apperror.ErrRateLimited
	}
	return nil
}

// buildKey hashes subject, which may be an IP or email address.
func (l *Limiter) buildKey(action, subject string) string {
	digest := hmac.New(sha256.New, l.secret)
	digest.Write([]byte("ratelimit:" + subject))
	return l.prefix + ":" + action + ":" + hex.EncodeToString(digest.Sum(nil)[:16])
}

func (l *Limiter) isAllowed(ctx context.Context, key string, limit Limit) bool {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.shared.Allow(ctx, key, redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period})
	if err != nil {
		return l.isAllowedLocally(key, limit)
	}
	return result.Allowed > 0
}

func (l *Limiter) isAllowedLocally(key string, limit Limit) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.local[key] == nil {
		if len(l.local) == maxLocalKeyCount {
			clear(l.local)
		}
		l.local[key] = rate.NewLimiter(rate.Every(limit.Period/time.Duration(limit.Count)), limit.Count)
	}
	return l.local[key].Allow()
}
