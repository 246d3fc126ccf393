// Package realtime is the Socket.IO transport. A Gateway receives events, and a Hub sends them on every instance.
package realtime

import (
	"encoding/json"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

const (
	pingInterval = 20 * time.Second
	// A timeout below pingInterval lets an early pong cause a false disconnect.
	pingTimeout      = 25 * time.Second
	handshakeTimeout = 15 * time.Second
	// Twice the largest valid message. A larger packet closes the connection.
	maxPacketBytes = 256 << 10
)

// Hub reaches the sockets of this instance directly, and those of the others through RelayCommands.
type Hub struct {
	sockets  *socket.Server
	logger   *slog.Logger
	outgoing chan command
	// hasLostCommand is set while the other instances have yet to learn that they missed a command.
	hasLostCommand atomic.Bool
}

// NewHub returns a Hub without sockets.
func NewHub(logger *slog.Logger) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetConnectTimeout(handshakeTimeout)
	options.SetMaxHttpBufferSize(maxPacketBytes)
	// Android sends an Origin header. No cookie authenticates a socket, so any origin is safe.
	options.SetCors(&types.Cors{Origin: "*"})
	return &Hub{sockets: socket.NewServer(nil, options), logger: logger, outgoing: make(chan command, queueCapacity)}
}

// EmitEvent sends an event to every socket of userIDs. It never waits for Redis.
func (h *Hub) EmitEvent(userIDs []uuid.UUID, name string, payload any) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		h.logger.Error("encode socket event", "event", name, "error", err)
		return
	}
	h.dispatchCommand(command{Action: actionEmit, Rooms: buildRooms(userIDs...), Event: name, Payload: encoded})
}

// CloseSessionSockets closes every socket of sessionIDs.
func (h *Hub) CloseSessionSockets(sessionIDs []uuid.UUID) {
	h.dispatchCommand(command{Action: actionClose, Rooms: buildRooms(sessionIDs...)})
}

// CountSockets returns the number of authenticated sockets on this instance.
func (h *Hub) CountSockets() int {
	return h.sockets.Sockets().Sockets().Len()
}

func (h *Hub) dispatchCommand(next command) {
	// The library reads an empty list of rooms as all sockets.
	if len(next.Rooms) == 0 {
		return
	}
	h.applyCommand(next)
	select {
	case h.outgoing <- next:
	default:
		h.hasLostCommand.Store(true)
	}
}

func (h *Hub) applyCommand(next command) {
	switch next.Action {
	case actionEmit:
		if err := h.sockets.To(next.Rooms...).Emit(next.Event, next.Payload); err != nil {
			h.logger.Error("emit socket event", "event", next.Event, "error", err)
		}
	case actionClose:
		for _, room := range next.Rooms {
			h.closeRoom(room)
		}
	case actionCloseAll:
		h.closeAllSockets()
	}
}

func (h *Hub) closeRoom(room socket.Room) {
	namespace := h.sockets.Sockets()
	socketIDs, exists := namespace.Adapter().Rooms().Load(room)
	if !exists {
		return
	}
	for _, socketID := range socketIDs.Keys() {
		if client, isConnected := namespace.Sockets().Load(socketID); isConnected {
			closeSocket(client)
		}
	}
}

func (h *Hub) closeAllSockets() {
	for _, client := range h.sockets.Sockets().Sockets().Range {
		closeSocket(client)
	}
}

// closeSocket closes the transport. Unlike after Disconnect, the client then reconnects, authenticates and catches up.
func closeSocket(client *socket.Socket) {
	client.Conn().Close(true)
}

// buildRooms returns the room of each user or session id.
func buildRooms(ids ...uuid.UUID) []socket.Room {
	rooms := make([]socket.Room, len(ids))
	for index, id := range ids {
		rooms[index] = socket.Room(id.String())
	}
	return rooms
}
