package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Serve answers requests and runs jobs until ctx ends, then lets the running ones finish.
func (a *App) Serve(ctx context.Context) error {
	address := net.JoinHostPort(a.settings.Host, strconv.Itoa(a.settings.Port))
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", a.settings.Port, err)
	}
	a.dependencies.Logger.Info("listening", "address", listener.Addr().String())
	server := &http.Server{Handler: a.Handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx, a.dependencies.Redis, a.settings.RedisPrefix) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP on %s: %w", address, err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
