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

// relay connects a Hub to those of the other instances.
type relay struct {
	hub        *Hub
	redis      *redis.Client
	channel    string
	instanceID uuid.UUID
}

// RelayCommands exchanges the commands of hub with the instances that use the same Redis and redisPrefix.
// When ctx ends, it publishes those still queued and returns.
func RelayCommands(ctx context.Context, hub *Hub, client *redis.Client, redisPrefix string) {
	r := relay{hub: hub, redis: client, channel: redisPrefix + channelSuffix, instanceID: uuid.New()}
	var group sync.WaitGroup
	group.Go(func() { r.receiveCommands(ctx) })
	group.Go(func() { r.publishCommands(ctx) })
	group.Wait()
}

func (r relay) receiveCommands(ctx context.Context) {
	subscription := r.redis.Subscribe(ctx, r.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions(redis.WithChannelSize(queueCapacity)) {
		switch message := received.(type) {
		case *redis.Subscription:
			// Commands published before this subscription are lost, so every client must catch up.
			r.hub.closeAllSockets()
		case *redis.Message:
			var next command
			if err := json.Unmarshal([]byte(message.Payload), &next); err != nil {
				r.hub.logger.Error("decode socket command", "error", err)
			} else if next.InstanceID != r.instanceID {
				r.hub.applyCommand(next)
			}
		}
	}
}

func (r relay) publishCommands(ctx context.Context) {
	lossReports := time.Tick(lossReportInterval)
	for {
		select {
		case next := <-r.hub.outgoing:
			r.publishBatch(ctx, next)
		case <-lossReports:
			if r.hub.hasLostCommand.Swap(false) {
				r.publishBatch(ctx, command{Action: actionCloseAll})
			}
		case <-ctx.Done():
			r.publishBatch(ctx)
			return
		}
	}
}

// publishBatch publishes batch and every queued command in one round trip.
func (r relay) publishBatch(ctx context.Context, batch ...command) {
	for range len(r.hub.outgoing) {
		batch = append(batch, <-r.hub.outgoing)
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	_, err := r.redis.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, next := range batch {
			next.InstanceID = r.instanceID
			encoded, err := json.Marshal(next)
			if err != nil {
				return err
			}
			pipeline.Publish(ctx, r.channel, encoded)
		}
		return nil
	})
	if err != nil {
		r.hub.hasLostCommand.Store(true)
		r.hub.logger.Warn("publish socket commands", "commandCount", len(batch), "error", err)
	}
}
