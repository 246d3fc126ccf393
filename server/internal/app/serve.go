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

	"sepal/server/internal/httpapi"
	"sepal/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	readBodyTimeout   = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Serve answers requests and socket events and runs jobs until ctx ends, then lets the running ones finish.
func (a *App) Serve(ctx context.Context) error {
	apiListener, err := net.Listen("tcp", net.JoinHostPort(a.settings.Host, strconv.Itoa(a.settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", a.settings.Port, err)
	}
	defer apiListener.Close()
	metricsListener, err := net.Listen("tcp", a.settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS %s: %w", a.settings.MetricsAddress, err)
	}
	a.dependencies.Logger.Info("listening",
		"address", apiListener.Addr().String(),
		"metricsAddress", metricsListener.Addr().String())
	apiServer := newHTTPServer(a.Handler)
	metricsServer := newHTTPServer(a.metrics)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return jobs.RunQueue(ctx, a.Jobs, a.dependencies.Redis, a.settings.RedisPrefix) })
	group.Go(func() error { return serveUntilClosed(apiServer, apiListener) })
	group.Go(func() error { return serveUntilClosed(metricsServer, metricsListener) })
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
		return errors.Join(a.drainRequests(context.WithoutCancel(ctx), apiServer), metricsServer.Close())
	})
	return group.Wait()
}

// drainRequests turns the instance unready, serves for ShutdownDelay more, and then waits for the running requests.
func (a *App) drainRequests(ctx context.Context, server *http.Server) error {
	a.readiness.isShuttingDown.Store(true)
	time.Sleep(a.settings.ShutdownDelay)
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		return fmt.Errorf("wait %s for running requests: %w", shutdownTimeout, err)
	}
	return nil
}

func newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           httpapi.LimitSlowBodies(handler, readBodyTimeout),
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
	}
}

func serveUntilClosed(server *http.Server, listener net.Listener) error {
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	}
	return nil
}
