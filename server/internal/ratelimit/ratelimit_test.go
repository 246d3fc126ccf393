package ratelimit_test

import (
	"errors"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/apperror"
	"sepal/server/internal/config"
	"sepal/server/internal/database"
	"sepal/server/internal/ratelimit"
)

const subject = "member@sepal.example"

func createLimiter(t *testing.T, redis *miniredis.Miniredis) *ratelimit.Limiter {
	client, err := database.OpenRedis("redis://" + redis.Addr())
	require.NoError(t, err)
	t.Cleanup(func() { _ = client.Close() })
	return ratelimit.NewLimiter(client, config.Config{RateLimitFactor: 1})
}

func countCall(t *testing.T, limiter *ratelimit.Limiter, subject string) error {
	return limiter.CountCall(t.Context(), "login", subject, ratelimit.Limit{Count: 1, Period: time.Hour})
}

func TestInstancesShareLimit(t *testing.T) {
	redis := miniredis.RunT(t)

	// A call that times out in Redis is allowed, so this starts instances until one refuses its first call.
	assert.Eventually(t, func() bool {
		return errors.Is(countCall(t, createLimiter(t, redis), subject), apperror.ErrRateLimited)
	}, time.Minute, 10*time.Millisecond)
}

func TestSubjectsHaveSeparateLimits(t *testing.T) {
	limiter := createLimiter(t, miniredis.RunT(t))
	require.NoError(t, countCall(t, limiter, subject))

	assert.NoError(t, countCall(t, limiter, "other@sepal.example"))
}

func TestLimitHoldsWhileRedisIsDown(t *testing.T) {
	redis := miniredis.RunT(t)
	limiter := createLimiter(t, redis)
	redis.Close()
	require.NoError(t, countCall(t, limiter, subject))

	assert.ErrorIs(t, countCall(t, limiter, subject), apperror.ErrRateLimited)
}

func TestRedisOutageDoesNotResetLimit(t *testing.T) {
	redis := miniredis.RunT(t)
	limiter := createLimiter(t, redis)
	require.NoError(t, countCall(t, limiter, subject))

	redis.Close()

	assert.ErrorIs(t, countCall(t, limiter, subject), apperror.ErrRateLimited)
}

func TestRedisNeverStoresSubject(t *testing.T) {
	redis := miniredis.RunT(t)

	require.NoError(t, countCall(t, createLimiter(t, redis), subject))

	assert.NotContains(t, redis.Dump(), subject)
}
