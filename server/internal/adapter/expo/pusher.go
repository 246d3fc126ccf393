// Package expo sends push messages through the HTTP API of Expo's push service.
package expo

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"golang.org/x/time/rate"

	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

const (
	maxMessagesPerRequest = 100
	maxReceiptsPerRequest = 300
	maxMessagesPerSecond  = 600
	// androidChannelID names the channel that the app creates.
	androidChannelID = "default"
)

// Config holds the address and credentials of the push service.
type Config struct {
	URL         string `env:"EXPO_PUSH_URL" envDefault:"https://exp.host/--/api/v2/push"`
	AccessToken string `env:"EXPO_ACCESS_TOKEN,notEmpty"`
}

// Pusher implements notification.Pusher. It does not retry: the calling job does, with backoff.
type Pusher struct {
	settings Config
	client   *http.Client
	limiter  *rate.Limiter
}

// NewPusher returns a Pusher that keeps this process within Expo's rate limit.
func NewPusher(settings Config, client *http.Client) *Pusher {
	// One second can hold a full burst and a second's refill.
	limiter := rate.NewLimiter(maxMessagesPerSecond-maxMessagesPerRequest, maxMessagesPerRequest)
	return &Pusher{settings: settings, client: client, limiter: limiter}
}

type message struct {
	To        string                   `json:"to"`
	Body      string                   `json:"body"`
	Data      openapi.NotificationLink `json:"data"`
	Sound     string                   `json:"sound"`
	Priority  string                   `json:"priority"`
	ChannelID string                   `json:"channelId"`
}

// result is a ticket or a receipt. Its message field is not read, because it quotes the push token.
type result struct {
	Status  string
	ID      string
	Details struct{ Error string }
}

func (r result) getErrorCode() string {
	if r.Status == "ok" {
		return ""
	}
	return cmp.Or(r.Details.Error, "UnknownError")
}

// SendMessages implements notification.Pusher.
func (p *Pusher) SendMessages(
	ctx context.Context,
	messages []notification.PushMessage,
) ([]notification.PushResult, error) {
	var tickets []notification.PushResult
	for batch := range slices.Chunk(messages, maxMessagesPerRequest) {
		results, err := p.sendBatch(ctx, batch)
		if err != nil {
			return nil, err
		}
		for _, ticket := range results {
			tickets = append(tickets, notification.PushResult{TicketID: ticket.ID, ErrorCode: ticket.getErrorCode()})
		}
	}
	return tickets, nil
}

func (p *Pusher) sendBatch(ctx context.Context, batch []notification.PushMessage) ([]result, error) {
	if err := p.limiter.WaitN(ctx, len(batch)); err != nil {
		return nil, fmt.Errorf("wait for the push rate limit: %w", err)
	}
	body := make([]message, len(batch))
	for index, item := range batch {
		body[index] = message{
			To: item.Token, Body: item.Text, Data: item.Link, Sound: "default", Priority: "high", ChannelID: androidChannelID,
		}
	}
	var response struct{ Data []result }
	if err := p.postJSON(ctx, "/send", body, &response); err != nil {
		return nil, err
	}
	if len(response.Data) != len(batch) {
		return nil, fmt.Errorf("push service returned %d tickets for %d messages", len(response.Data), len(batch))
	}
	return response.Data, nil
}

// FetchReceipts implements notification.Pusher.
func (p *Pusher) FetchReceipts(ctx context.Context, ticketIDs []string) ([]notification.PushResult, error) {
	var receipts []notification.PushResult
	for batch := range slices.Chunk(ticketIDs, maxReceiptsPerRequest) {
		var response struct{ Data map[string]result }
		if err := p.postJSON(ctx, "/getReceipts", map[string][]string{"ids": batch}, &response); err != nil {
			return nil, err
		}
		for ticketID, receipt := range response.Data {
			receipts = append(receipts, notification.PushResult{TicketID: ticketID, ErrorCode: receipt.getErrorCode()})
		}
	}
	return receipts, nil
}

func (p *Pusher) postJSON(ctx context.Context, path string, body, responseBody any) (err error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode request to %s: %w", path, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.settings.URL+path, bytes.NewReader(encoded))
	if err != nil {
		return fmt.Errorf("build request to %s: %w", path, err)
	}
	request.Header.Set("Authorization", "Bearer "+p.settings.AccessToken)
	request.Header.Set("Content-Type", "application/json")
	response, err := p.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to %s: %w", path, err)
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("push service answered %s with status %d", path, response.StatusCode)
	}
	if err := json.NewDecoder(response.Body).Decode(responseBody); err != nil {
		return fmt.Errorf("decode response of %s: %w", path, err)
	}
	return nil
}
