package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/ratelimit"
	"sepal/server/internal/session"
)

const (
	principalKey   = "principal"
	ipv6SubnetBits = 64
)

var (
	errSuspended       = apperror.New(apperror.Forbidden, "account_suspended", "Your account is suspended.")
	errProfileRequired = apperror.New(apperror.Forbidden, "profile_required", "Choose your handle first.")
)

// guard enforces what the contract declares, before any handler runs.
type guard struct {
	operations map[string]operation
	sessions   *session.Service
	limiter    *ratelimit.Limiter
}

func (g guard) checkRequest(c *gin.Context) {
	if err := g.admitRequest(c, g.operations[c.Request.Method+c.FullPath()]); err != nil {
		writeError(c, err)
	}
}

func (g guard) admitRequest(c *gin.Context, operation operation) error {
	ctx := c.Request.Context()
	caller := identifyClient(c.ClientIP())
	if !operation.isPublic {
		principal, err := g.authenticateRequest(c.Request)
		if err != nil {
			return err
		}
		if err := checkAccess(principal, operation); err != nil {
			return err
		}
		c.Set(principalKey, principal)
		caller = principal.UserID.String()
	}
	if declared := operation.RateLimit; declared != nil {
		limit := ratelimit.Limit{Count: declared.Count, Period: time.Duration(declared.PeriodSeconds) * time.Second}
		if err := g.limiter.CountCall(ctx, operation.route.Operation.OperationID, caller, limit); err != nil {
			return err
		}
	}
	if c.Request.ContentLength > operation.MaxBodyBytes {
		return apperror.ErrTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.MaxBodyBytes)
	return validateRequest(c, operation)
}

// identifyClient returns an IPv4 address, or the subnet of an IPv6 one, within which a client can choose any address.
func identifyClient(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
}

func (g guard) authenticateRequest(request *http.Request) (session.Principal, error) {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return session.Principal{}, apperror.ErrUnauthenticated
	}
	return g.sessions.AuthenticateToken(request.Context(), token)
}

func checkAccess(principal session.Principal, operation operation) error {
	switch {
	case principal.Suspended && !operation.AllowSuspended:
		return errSuspended
	case operation.Roles != nil && !slices.Contains(operation.Roles, principal.Role):
		return apperror.ErrForbidden
	case !principal.HasProfile && operation.route.Method != http.MethodGet && !operation.AllowIncompleteProfile:
		return errProfileRequired
	}
	return nil
}

// getPrincipal returns the signed-in account of an operation that is not public.
func getPrincipal(ctx context.Context) session.Principal {
	return ctx.Value(principalKey).(session.Principal)
}

func getViewerID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}
