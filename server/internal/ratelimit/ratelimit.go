// Package ratelimit counts calls in Redis, so that every instance shares the limits.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"maps"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"sepal/server/internal/apperror"
	"sepal/server/internal/config"
)

const (
	maxLocalKeyCount = 100_000
	evictionInterval = time.Minute
)

// Limit allows Count calls in Period.
type Limit struct {
	Count  int
	Period time.Duration
}

// Limiter enforces limits. Each instance also counts by itself, so a limit holds when Redis is slow or down.
type Limiter struct {
	isAllowedByRedis sharedCheck
	prefix           string
	secret           []byte
	factor           int

	mutex    sync.Mutex
	local    map[string]*rate.Limiter
	eviction rate.Sometimes
}

// NewLimiter returns a Limiter that counts in client.
func NewLimiter(client *redis.Client, settings config.Config) *Limiter {
	return &Limiter{
		isAllowedByRedis: newSharedCheck(client),
		prefix:           settings.RedisPrefix,
		secret:           []byte(settings.SigningSecret),
		factor:           settings.RateLimitFactor,
		local:            map[string]*rate.Limiter{},
		eviction:         rate.Sometimes{Interval: evictionInterval},
	}
}

// CountCall counts one call of action by subject, and returns apperror.ErrRateLimited past limit.
func (l *Limiter) CountCall(ctx context.Context, action, subject string, limit Limit) error {
	limit.Count *= l.factor
	key := l.buildKey(action, subject)
	if !l.isAllowedLocally(key, limit) || !l.isAllowedByRedis(ctx, key, limit) {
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

func (l *Limiter) isAllowedLocally(key string, limit Limit) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.eviction.Do(l.evictExpiredKeys)
	if l.local[key] == nil {
		if len(l.local) == maxLocalKeyCount {
			clear(l.local)
		}
		l.local[key] = rate.NewLimiter(rate.Every(limit.Period/time.Duration(limit.Count)), limit.Count)
	}
	return l.local[key].Allow()
}

// evictExpiredKeys deletes the local counters that no call counts against any more, since a key may hash an IP address.
func (l *Limiter) evictExpiredKeys() {
	maps.DeleteFunc(l.local, func(_ string, counter *rate.Limiter) bool {
		return counter.Tokens() >= float64(counter.Burst())
	})
}
