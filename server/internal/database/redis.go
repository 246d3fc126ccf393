package database

import (
	"errors"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

func init() {
	// The client would print an unstructured line for every failed dial. Its callers log an outage themselves.
	logging.Disable()
}

// OpenRedis returns a client for url that fails at once, without retries, while Redis is down.
func OpenRedis(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error would repeat the password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	options.MaxRetries = -1
	options.DialerRetries = 1
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
