package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/zishang520/socket.io/servers/socket/v3"
)

const (
	// The suffix carries the format version of command.
	channelSuffix      = ":sockets:v1"
	queueCapacity      = 4096
	publishTimeout     = 2 * time.Second
	lossReportInterval = time.Second
)

type action string

const (
	actionEmit     action = "emit"
	actionClose    action = "close"
	actionCloseAll action = "closeAll"
)

// command is what one instance asks the others to do with their sockets.
type command struct {
	InstanceID uuid.UUID       `json:"instanceId"`
	Action     action          `json:"action"`
	Rooms      []socket.Room   `json:"rooms,omitempty"`
	Event      string          `json:"event,omitempty"`
	Payload    json.RawMessage `json:"payload,omitempty"`
}

// RelayCommands exchanges commands with the other instances until ctx ends, then publishes those still queued.
func (h *Hub) RelayCommands(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.receiveCommands(ctx) })
	group.Go(func() { h.publishCommands(ctx) })
	group.Wait()
}

func (h *Hub) receiveCommands(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, h.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions(redis.WithChannelSize(queueCapacity)) {
		switch message := received.(type) {
		case *redis.Subscription:
			// Commands published before this subscription are lost, so every client must catch up.
			h.closeAllSockets()
		case *redis.Message:
			var next command
			if err := json.Unmarshal([]byte(message.Payload), &next); err != nil {
				h.logger.Error("decode socket command", "error", err)
			} else if next.InstanceID != h.instanceID {
				h.applyCommand(next)
			}
		}
	}
}

func (h *Hub) publishCommands(ctx context.Context) {
	lossReports := time.Tick(lossReportInterval)
	for {
		select {
		case next := <-h.outgoing:
			h.publishBatch(ctx, next)
		case <-lossReports:
			if h.hasLostCommand.Swap(false) {
				h.publishBatch(ctx, command{Action: actionCloseAll})
			}
		case <-ctx.Done():
			h.publishBatch(ctx)
			return
		}
	}
}

// publishBatch publishes batch and every queued command in one round trip.
func (h *Hub) publishBatch(ctx context.Context, batch ...command) {
	for range len(h.outgoing) {
		batch = append(batch, <-h.outgoing)
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	_, err := h.redis.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, next := range batch {
			next.InstanceID = h.instanceID
			encoded, err := json.Marshal(next)
			if err != nil {
				return err
			}
			pipeline.Publish(ctx, h.channel, encoded)
		}
		return nil
	})
	if err != nil {
		h.hasLostCommand.Store(true)
		h.logger.Warn("publish socket commands", "commandCount", len(batch), "error", err)
	}
}
