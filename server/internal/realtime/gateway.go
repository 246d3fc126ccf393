package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"golang.org/x/time/rate"

	"sepal/server/api"
	"sepal/server/internal/chat"
	"sepal/server/internal/httpapi"
	"sepal/server/internal/openapi"
	"sepal/server/internal/ratelimit"
	"sepal/server/internal/session"
)

// Route is the Gin pattern under which a Gateway is served.
const Route = "/socket.io/*path"

const (
	// The library queues a socket's packets without bound, so a socket past these limits is closed.
	maxPacketsPerSecond = 50
	maxPacketBurst      = 500
)

var connectLimit = ratelimit.Limit{Count: 60, Period: time.Minute}

// Options holds what a Gateway uses.
type Options struct {
	Hub             *Hub
	Chats           *chat.Service
	Sessions        *session.Service
	Limiter         *ratelimit.Limiter
	Logger          *slog.Logger
	RateLimitFactor int
}

// Gateway accepts sockets and answers their events.
type Gateway struct {
	http.Handler
	options Options
	schemas openapi3.Schemas
	routes  map[string]eventRoute
	// Each running event holds the read lock, so that Close can wait for them.
	runningEvents sync.RWMutex
	isClosed      bool
}

// NewGateway returns a Gateway for the sockets of options.Hub.
func NewGateway(options Options) (*Gateway, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load API contract: %w", err)
	}
	sockets := options.Hub.sockets
	gateway := &Gateway{
		Handler: sockets.ServeHandler(nil), options: options,
		schemas: contract.Components.Schemas, routes: buildEventRoutes(options.Chats),
	}
	sockets.Use(func(client *socket.Socket, next func(*socket.ExtendedError)) {
		if err := runOperation(func(ctx context.Context) error { return gateway.admitSocket(ctx, client) }); err != nil {
			refusal := gateway.describeError(err)
			next(socket.NewExtendedError(refusal.Code, refusal))
			return
		}
		next(nil)
	})
	return gateway, sockets.On(
		"connection",
		func(arguments ...any) { gateway.confirmSession(arguments[0].(*socket.Socket)) },
	)
}

// Close lets the running events finish, then closes every socket. Clients reconnect to another instance.
func (g *Gateway) Close() {
	g.runningEvents.Lock()
	g.isClosed = true
	g.runningEvents.Unlock()
	g.options.Hub.sockets.Close(nil)
}

// admitSocket joins the rooms before the client learns that it is connected, so no event falls after its catch-up.
func (g *Gateway) admitSocket(ctx context.Context, client *socket.Socket) error {
	principal, err := g.authenticateSocket(ctx, client)
	if err != nil {
		return err
	}
	if err := g.options.Limiter.CountCall(ctx, "connectSocket", principal.UserID.String(), connectLimit); err != nil {
		return err
	}
	client.Join(buildRooms(principal.UserID, principal.SessionID)...)
	client.OnAny(func(arguments ...any) { g.answerEvent(client, principal.UserID, arguments) })

	factor := g.options.RateLimitFactor
	packetLimiter := rate.NewLimiter(rate.Limit(maxPacketsPerSecond*factor), maxPacketBurst*factor)
	return client.Conn().On("data", func(...any) {
		if !packetLimiter.Allow() {
			closeSocket(client)
		}
	})
}

// confirmSession catches a revocation during the handshake, when the Hub could not yet find the socket.
func (g *Gateway) confirmSession(client *socket.Socket) {
	err := runOperation(func(ctx context.Context) error {
		_, err := g.authenticateSocket(ctx, client)
		return err
	})
	if err != nil {
		closeSocket(client)
	}
}

func (g *Gateway) authenticateSocket(ctx context.Context, client *socket.Socket) (session.Principal, error) {
	token, _ := client.Handshake().Auth["token"].(string)
	principal, err := g.options.Sessions.AuthenticateToken(ctx, token)
	if err != nil {
		return session.Principal{}, err
	}
	return principal, httpapi.CheckSocketAccess(principal)
}

// describeError returns what the client may know of err. The cause of a server failure goes to the log only.
func (g *Gateway) describeError(err error) openapi.SocketError {
	refusal := httpapi.DescribeSocketError(err)
	if refusal.Status >= http.StatusInternalServerError {
		g.options.Logger.Error("socket operation", "error", err)
	}
	return refusal
}
