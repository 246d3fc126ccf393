package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
)

// statusClientClosedRequest only appears in logs, since the client has gone.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.Malformed:        http.StatusBadRequest,
	apperror.Unauthenticated:  http.StatusUnauthorized,
	apperror.Forbidden:        http.StatusForbidden,
	apperror.NotFound:         http.StatusNotFound,
	apperror.Timeout:          http.StatusRequestTimeout,
	apperror.Conflict:         http.StatusConflict,
	apperror.TooLarge:         http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.Invalid:          http.StatusUnprocessableEntity,
	apperror.RateLimited:      http.StatusTooManyRequests,
	apperror.Internal:         http.StatusInternalServerError,
	apperror.Unavailable:      http.StatusServiceUnavailable,
}

// writeError answers with {code, message, fields}. The cause of a server failure goes to the log only.
func writeError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	refusal := convertError(err)
	status := statusByKind[refusal.Kind]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	c.AbortWithStatusJSON(status, openapi.Error{Code: refusal.Code, Message: refusal.Message, Fields: refusal.Fields})
}

func convertError(err error) *apperror.Error {
	if refusal := findBodyLimitRefusal(err); refusal != nil {
		return refusal
	}
	refusal := apperror.ConvertError(err)
	if refusal.Kind == apperror.Internal && database.IsOutage(err) {
		return apperror.ErrUnavailable
	}
	return refusal
}

// findBodyLimitRefusal returns nil unless err comes from a request body that was too large or too slow.
func findBodyLimitRefusal(err error) *apperror.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.ErrTooLarge
	}
	if errors.Is(err, errBodyTimeout) {
		return errBodyTimeout
	}
	return nil
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
