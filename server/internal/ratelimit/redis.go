package ratelimit

import (
	"context"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
)

const redisTimeout = 250 * time.Millisecond

// sharedCheck counts a call across all instances and reports whether it is within limit.
type sharedCheck func(ctx context.Context, key string, limit Limit) bool

// newSharedCheck returns a check that allows the call if client fails.
func newSharedCheck(client *redis.Client) sharedCheck {
	limiter := redis_rate.NewLimiter(client)
	return func(ctx context.Context, key string, limit Limit) bool {
		ctx, cancel := context.WithTimeout(ctx, redisTimeout)
		defer cancel()
		sharedLimit := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
		result, err := limiter.Allow(ctx, key, sharedLimit)
		return err != nil || result.Allowed > 0
	}
}
