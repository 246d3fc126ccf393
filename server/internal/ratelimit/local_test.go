package ratelimit

import (
	"maps"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"sepal/server/internal/config"
)

func TestOnlyExpiredLocalKeysAreEvicted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter(nil, config.Config{})
		limiter.isAllowedLocally("hourly", Limit{Count: 1, Period: time.Hour})
		limiter.isAllowedLocally("daily", Limit{Count: 1, Period: 24 * time.Hour})

		time.Sleep(2 * time.Hour)
		limiter.isAllowedLocally("new", Limit{Count: 1, Period: time.Hour})

		assert.Equal(t, []string{"daily", "new"}, slices.Sorted(maps.Keys(limiter.local)))
	})
}
