package realtime

import (
	"context"
	"encoding/json"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"sepal/server/internal/apperror"
	"sepal/server/internal/chat"
	"sepal/server/internal/openapi"
	"sepal/server/internal/ratelimit"
	"sepal/server/internal/validation"
)

// eventHandler receives a payload that matches its schema. The message is nil where the ack has none.
type eventHandler func(ctx context.Context, userID uuid.UUID, payload any) (*openapi.Message, error)

type eventRoute struct {
	// operation names the rate limit, which an HTTP operation of the same name shares.
	operation      string
	countPerMinute int
	schemaName     string
	handle         eventHandler
}

func buildEventRoutes(chats *chat.Service) map[string]eventRoute {
	return map[string]eventRoute{
		chat.EventMessageSend:    {"sendMessage", 120, "MessageInput", ackWithMessage(chats.SendMessage)},
		chat.EventMessageDeleted: {"deleteMessage", 120, "MessageDeletionInput", ackWithMessage(chats.DeleteMessage)},
		chat.EventMessageSeen:    {"markSeen", 600, "SeenInput", ackWithoutMessage(chats.MarkSeen)},
		chat.EventTyping:         {"announceTyping", 60, "TypingInput", ackWithoutMessage(chats.AnnounceTyping)},
	}
}

// answerEvent takes the arguments of an event: its name, its payload and, if the client asked for one, an ack.
func (g *Gateway) answerEvent(client *socket.Socket, userID uuid.UUID, arguments []any) {
	g.runningEvents.RLock()
	defer g.runningEvents.RUnlock()
	if g.isClosed {
		return // Without an ack, the client resends the event after reconnecting.
	}

	sendAck, hasAck := arguments[len(arguments)-1].(socket.Ack)
	if hasAck {
		arguments = arguments[:len(arguments)-1]
	}
	var ack openapi.SocketAck
	err := runOperation(func(ctx context.Context) (err error) {
		ack.Message, err = g.handleEvent(ctx, client, userID, arguments)
		return err
	})
	if err != nil {
		ack = openapi.SocketAck{Error: new(g.describeError(err))}
	}
	if hasAck {
		sendAck([]any{ack}, nil)
	}
}

func (g *Gateway) handleEvent(
	ctx context.Context,
	client *socket.Socket,
	userID uuid.UUID,
	arguments []any,
) (*openapi.Message, error) {
	if len(arguments) != 2 {
		return nil, apperror.ErrMalformed
	}
	name, _ := arguments[0].(string)
	route, isKnown := g.routes[name]
	if !isKnown {
		return nil, apperror.ErrMalformed
	}
	limit := ratelimit.Limit{Count: route.countPerMinute, Period: time.Minute}
	if err := g.options.Limiter.CountCall(ctx, route.operation, userID.String(), limit); err != nil {
		return nil, err
	}
	// A revocation on another instance cannot close this socket while Redis is down.
	if _, err := g.authenticateSocket(ctx, client); err != nil {
		return nil, err
	}
	payload := arguments[1]
	if err := validatePayload(g.schemas[route.schemaName].Value, payload); err != nil {
		return nil, err
	}
	return route.handle(ctx, userID, payload)
}

func validatePayload(schema *openapi3.Schema, payload any) error {
	if err := schema.VisitJSON(payload, openapi3.MultiErrors()); err != nil {
		return validation.DescribeError(err)
	}
	return validation.CheckStorable(payload)
}

func ackWithMessage[Input any](call func(context.Context, uuid.UUID, Input) (openapi.Message, error)) eventHandler {
	return func(ctx context.Context, userID uuid.UUID, payload any) (*openapi.Message, error) {
		input, err := decodePayload[Input](payload)
		if err != nil {
			return nil, err
		}
		message, err := call(ctx, userID, input)
		return &message, err
	}
}

func ackWithoutMessage[Input any](call func(context.Context, uuid.UUID, Input) error) eventHandler {
	return func(ctx context.Context, userID uuid.UUID, payload any) (*openapi.Message, error) {
		input, err := decodePayload[Input](payload)
		if err != nil {
			return nil, err
		}
		return nil, call(ctx, userID, input)
	}
}

func decodePayload[Input any](payload any) (input Input, err error) {
	encoded, err := json.Marshal(payload)
	if err != nil || json.Unmarshal(encoded, &input) != nil {
		return input, apperror.ErrMalformed
	}
	return input, nil
}
