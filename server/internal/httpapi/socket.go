package httpapi

import (
	"net/http"

	"github.com/getkin/kin-openapi/routers"

	"sepal/server/internal/openapi"
	"sepal/server/internal/session"
)

// CheckSocketAccess applies the access rules of an ordinary write to the account behind a socket.
func CheckSocketAccess(principal session.Principal) error {
	return checkAccess(principal, operation{route: &routers.Route{Method: http.MethodPost}})
}

// DescribeSocketError returns the status and body with which a request would report err.
func DescribeSocketError(err error) openapi.SocketError {
	refusal := convertError(err)
	return openapi.SocketError{
		Status:  statusByKind[refusal.Kind],
		Code:    refusal.Code,
		Message: refusal.Message,
		Fields:  refusal.Fields,
	}
}
