// Package httpapi is the HTTP transport. A handler takes a validated request, makes one service call and responds.
package httpapi

import (
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"

	"sepal/server/internal/apperror"
	"sepal/server/internal/config"
	"sepal/server/internal/metrics"
	"sepal/server/internal/openapi"
	"sepal/server/internal/ratelimit"
	"sepal/server/internal/session"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Options holds what the router needs besides the handlers.
type Options struct {
	Logger         *slog.Logger
	Sessions       *session.Service
	Limiter        *ratelimit.Limiter
	Metrics        *metrics.Registry
	TrustedProxies []string
	StoreLinks     config.StoreLinks
}

// NewRouter serves every operation of the contract through handlers.
func NewRouter(handlers Handlers, options Options) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), measureRequests(options.Metrics))
	router.Use(gin.CustomRecoveryWithWriter(nil, writePanic), setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.ErrNotFound) })
	registerPages(router, handlers.Operator, options.StoreLinks)

	writeMalformed := func(c *gin.Context, _ error) { writeError(c, apperror.ErrMalformed) }
	strictHandlers := openapi.NewStrictHandlerWithOptions(handlers,
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc: writeMalformed, HandlerErrorFunc: writeError, ResponseErrorHandlerFunc: writeError,
		})
	requestGuard := guard{operations: operations, sessions: options.Sessions, limiter: options.Limiter}
	openapi.RegisterHandlersWithOptions(
		router.Group("", requestGuard.checkRequest),
		strictHandlers,
		openapi.GinServerOptions{
			ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformed(c, err) },
		},
	)
	return router, nil
}

// copyContext is needed because Gin reuses its context after the response, while database/sql may still read it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
