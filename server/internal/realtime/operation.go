package realtime

import (
	"context"
	"fmt"
	"runtime/debug"
	"time"
)

const operationTimeout = 10 * time.Second

// runOperation runs operation with a timeout, waits for it, and returns a panic as an error. It uses a goroutine
// of its own, because the deep stack of a query would otherwise stay allocated to every idle socket.
func runOperation(operation func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	result := make(chan error)
	go func() {
		defer func() {
			if recovered := recover(); recovered != nil {
				result <- fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
			}
		}()
		result <- operation(ctx)
	}()
	return <-result
}
