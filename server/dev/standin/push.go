package standin

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/google/uuid"

	"sepal/server/internal/notification"
)

// Pusher keeps push messages in memory and prints them. It accepts every token.
type Pusher struct {
	output   io.Writer
	mutex    sync.Mutex
	messages map[string][]notification.PushMessage
}

// NewPusher returns a Pusher that prints each message to output.
func NewPusher(output io.Writer) *Pusher {
	return &Pusher{output: output, messages: map[string][]notification.PushMessage{}}
}

// SendMessages implements notification.Pusher.
func (p *Pusher) SendMessages(
	_ context.Context,
	messages []notification.PushMessage,
) ([]notification.PushResult, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	tickets := make([]notification.PushResult, len(messages))
	for index, message := range messages {
		p.messages[message.Token] = append(p.messages[message.Token], message)
		tickets[index].TicketID = uuid.NewString()
		if _, err := fmt.Fprintf(p.output, "\n--- Push to %s: %s\n", message.Token, message.Text); err != nil {
			return nil, err
		}
	}
	return tickets, nil
}

// FetchReceipts implements notification.Pusher.
func (*Pusher) FetchReceipts(context.Context, []string) ([]notification.PushResult, error) {
	return nil, nil
}

// ListMessages returns the messages sent to token, oldest first.
func (p *Pusher) ListMessages(token string) []notification.PushMessage {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.messages[token]
}
