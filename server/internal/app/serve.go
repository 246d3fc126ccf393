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

	"sepal/server/internal/config"
	"sepal/server/internal/httpapi"
	"sepal/server/internal/jobs"
	"sepal/server/internal/metrics"
	"sepal/server/internal/realtime"
)

const (
	readHeaderTimeout = 10 * time.Second
	readBodyTimeout   = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// instance holds the parts of an App that only serving needs.
type instance struct {
	settings     config.Config
	dependencies Dependencies
	queue        *jobs.Queue
	hub          *realtime.Hub
	gateway      *realtime.Gateway
	metrics      *metrics.Registry
	readiness    *readiness
}

func (i instance) serve(ctx context.Context, handler http.Handler) error {
	apiListener, err := net.Listen("tcp", net.JoinHostPort(i.settings.Host, strconv.Itoa(i.settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", i.settings.Port, err)
	}
	defer apiListener.Close()
	metricsListener, err := net.Listen("tcp", i.settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS %s: %w", i.settings.MetricsAddress, err)
	}
	i.dependencies.Logger.Info("listening",
		"address", apiListener.Addr().String(),
		"metricsAddress", metricsListener.Addr().String())
	apiServer := newHTTPServer(handler)
	metricsServer := newHTTPServer(i.metrics)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return jobs.RunQueue(ctx, i.queue, i.dependencies.Redis, i.settings.RedisPrefix) })
	group.Go(func() error { return serveUntilClosed(apiServer, apiListener) })
	group.Go(func() error { return serveUntilClosed(metricsServer, metricsListener) })
	// The relay outlives ctx, so that the last requests' events still reach the other instances.
	relayCtx, stopRelay := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		realtime.RelayCommands(relayCtx, i.hub, i.dependencies.Redis, i.settings.RedisPrefix)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		defer stopRelay()
		defer i.gateway.Close()
		return errors.Join(i.drainRequests(context.WithoutCancel(ctx), apiServer), metricsServer.Close())
	})
	return group.Wait()
}

// drainRequests turns the instance unready, serves for ShutdownDelay more, and then waits for the running requests.
func (i instance) drainRequests(ctx context.Context, server *http.Server) error {
	i.readiness.isShuttingDown.Store(true)
	time.Sleep(i.settings.ShutdownDelay)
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
