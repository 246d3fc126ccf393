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

// Serve answers requests and socket events and runs jobs until ctx ends, then lets the running ones finish.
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
	// The relay outlives ctx, so that the last requests' events still reach the other instances.
	relayCtx, stopRelay := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		a.Hub.RelayCommands(relayCtx)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		defer stopRelay()
		defer a.gateway.Close()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
