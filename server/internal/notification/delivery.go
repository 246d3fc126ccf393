package notification

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
)

// DeviceNotRegistered is the error code for a token that no longer reaches a phone.
const DeviceNotRegistered = "DeviceNotRegistered"

const receiptDelay = 15 * time.Minute

// PushMessage is one push to one phone, which shows Text under the app's name.
type PushMessage struct {
	Token string
	Text  string
	Link  openapi.NotificationLink
}

// PushResult is a ticket or a receipt. Its ErrorCode is empty on success.
type PushResult struct {
	TicketID  string
	ErrorCode string
}

// Pusher hands messages to a push service.
type Pusher interface {
	// SendMessages returns one ticket for each message, in the same order.
	SendMessages(ctx context.Context, messages []PushMessage) ([]PushResult, error)
	// FetchReceipts returns the receipts that are ready.
	FetchReceipts(ctx context.Context, ticketIDs []string) ([]PushResult, error)
}

type pushContent struct {
	neutralText string
	namedText   string
	link        openapi.NotificationLink
}

func (c pushContent) buildMessage(recipient device) PushMessage {
	message := PushMessage{Token: recipient.Token, Text: c.neutralText, Link: c.link}
	if recipient.ShowNames {
		message.Text = c.namedText
	}
	return message
}

type receiptCheck struct {
	// TokenIDs is keyed by ticket id.
	TokenIDs map[string]uuid.UUID
}

// deliverPush sends content to the rows of deviceQuery as one batch.
func (s *Service) deliverPush(ctx context.Context, deviceQuery *gorm.DB, content pushContent) error {
	devices, err := database.FindRows[device](deviceQuery)
	if err != nil || len(devices) == 0 {
		return err
	}
	messages := make([]PushMessage, len(devices))
	for index, recipient := range devices {
		messages[index] = content.buildMessage(recipient)
	}
	tickets, err := s.pusher.SendMessages(ctx, messages)
	if err != nil {
		return fmt.Errorf("send %d push messages: %w", len(messages), err)
	}
	return s.handleTickets(ctx, devices, tickets)
}

func (s *Service) handleTickets(ctx context.Context, devices []device, tickets []PushResult) error {
	check := receiptCheck{TokenIDs: map[string]uuid.UUID{}}
	for index, ticket := range tickets {
		if ticket.ErrorCode == "" {
			check.TokenIDs[ticket.TicketID] = devices[index].TokenID
		} else if err := s.handleFailure(ctx, devices[index].TokenID, ticket.ErrorCode); err != nil {
			return err
		}
	}
	if len(check.TokenIDs) == 0 {
		return nil
	}
	return s.receiptJob.EnqueueAfter(s.db.WithContext(ctx), receiptDelay, check)
}

func (s *Service) checkReceipts(ctx context.Context, check receiptCheck) error {
	receipts, err := s.pusher.FetchReceipts(ctx, slices.Sorted(maps.Keys(check.TokenIDs)))
	if err != nil {
		return fmt.Errorf("fetch %d push receipts: %w", len(check.TokenIDs), err)
	}
	for _, receipt := range receipts {
		if receipt.ErrorCode == "" {
			continue
		}
		if err := s.handleFailure(ctx, check.TokenIDs[receipt.TicketID], receipt.ErrorCode); err != nil {
			return err
		}
	}
	return nil
}

// handleFailure only logs other error codes, because a retry would repeat the batch's delivered messages.
func (s *Service) handleFailure(ctx context.Context, tokenID uuid.UUID, errorCode string) error {
	if errorCode == DeviceNotRegistered {
		return deleteTokens(s.db.WithContext(ctx).Where("id = ?", tokenID))
	}
	s.logger.Warn("push message was not delivered", "errorCode", errorCode)
	return nil
}
