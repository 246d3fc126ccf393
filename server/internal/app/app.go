// Package app constructs the server from its settings and dependencies. It has no defaults of its own.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"sepal/server/internal/auth"
	"sepal/server/internal/config"
	"sepal/server/internal/httpapi"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
	"sepal/server/internal/metrics"
	"sepal/server/internal/notification"
	"sepal/server/internal/realtime"
	"sepal/server/internal/webconsole"
)

// Dependencies holds everything that reaches outside the process. Each entry point hands in its own.
type Dependencies struct {
	DB      *gorm.DB
	Redis   *redis.Client
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Storage media.Storage
	Mailer  mail.Sender
	Pusher  notification.Pusher
	// Google and Apple are nil where that sign-in is not configured.
	Google auth.IdentityVerifier
	Apple  auth.AppleClient
}

// App is a constructed server.
type App struct {
	Services
	// Handler answers every HTTP request.
	Handler http.Handler

	// serve is a function, so that the types of Redis and Socket.IO cannot be reached from an App.
	// They add seconds to compiling each package that can reach them.
	serve func(context.Context, http.Handler) error
}

// Serve answers requests and socket events and runs jobs until ctx ends, then lets the running ones finish.
func (a *App) Serve(ctx context.Context) error {
	return a.serve(ctx, a.Handler)
}

// New constructs the server. It starts nothing.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	hub := realtime.NewHub(dependencies.Logger)
	services, err := newServices(settings, dependencies, hub)
	if err != nil {
		return nil, err
	}
	pool, err := dependencies.DB.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	registry := metrics.NewRegistry(metrics.Sources{Pool: pool, Queue: services.Jobs, CountSockets: hub.CountSockets})
	probe := &readiness{pool: pool}
	handlers := newHandlers(services, settings.Operator)
	handlers.CheckReadiness = probe.checkReadiness
	router, err := httpapi.NewRouter(handlers, httpapi.Options{
		Logger: dependencies.Logger, Sessions: services.Sessions, Limiter: services.Limiter,
		Metrics: registry, TrustedProxies: settings.TrustedProxies, StoreLinks: settings.StoreLinks,
	})
	if err != nil {
		return nil, err
	}
	if err := webconsole.RegisterRoutes(router, settings.ConsoleDirectory); err != nil {
		return nil, err
	}
	gateway, err := realtime.NewGateway(realtime.Options{
		Hub: hub, Chats: services.Chats, Sessions: services.Sessions, Limiter: services.Limiter,
		Logger: dependencies.Logger, RateLimitFactor: settings.RateLimitFactor,
	})
	if err != nil {
		return nil, err
	}
	router.Any(realtime.Route, gin.WrapH(gateway))
	process := instance{
		settings: settings, dependencies: dependencies, queue: services.Jobs,
		hub: hub, gateway: gateway, metrics: registry, readiness: probe,
	}
	return &App{Services: services, Handler: router, serve: process.serve}, nil
}
