package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"sepal/server/internal/metrics"
)

// logRequests logs the route pattern and never the path, query, address or account, which identify members.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func measureRequests(registry *metrics.Registry) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		registry.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), time.Since(startedAt))
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
}
