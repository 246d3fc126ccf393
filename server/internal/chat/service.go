// Package chat handles direct chats, groups and their messages.
package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/contentref"
	"sepal/server/internal/media"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

// The names of the socket events.
const (
	EventMessageSend    = "message:send"
	EventMessageNew     = "message:new"
	EventMessageSeen    = "message:seen"
	EventMessageDeleted = "message:deleteAll"
	EventTyping         = "chat:typing"
	EventChatChanged    = "chat:changed"
)

// Emitter sends an event to the open sockets of members, at most once.
type Emitter interface {
	EmitEvent(userIDs []uuid.UUID, name string, payload any)
}

// Service reads and writes chats.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	signer        *media.Signer
	cards         *contentref.Resolver
	notifications *notification.Service
	emitter       Emitter
}

// NewService returns a Service.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	signer *media.Signer,
	cards *contentref.Resolver,
	notifications *notification.Service,
	emitter Emitter,
) *Service {
	return &Service{
		db:            db,
		clock:         clock,
		signer:        signer,
		cards:         cards,
		notifications: notifications,
		emitter:       emitter,
	}
}

// PendingEvents holds the socket events of a transaction that has yet to commit.
type PendingEvents []pendingEvent

type pendingEvent struct {
	userIDs []uuid.UUID
	name    string
	payload any
}

// EmitEvents sends events. Call it once their transaction has committed.
func (s *Service) EmitEvents(events PendingEvents) {
	for _, event := range events {
		s.emitter.EmitEvent(event.userIDs, event.name, event.payload)
	}
}

// transaction is a database transaction that collects its socket events.
type transaction struct {
	db     *gorm.DB
	events PendingEvents
}

func (tx *transaction) addEvent(name string, payload any, userIDs ...uuid.UUID) {
	tx.events = append(tx.events, pendingEvent{userIDs: userIDs, name: name, payload: payload})
}

func (tx *transaction) addChangedEvent(chatID uuid.UUID, userIDs ...uuid.UUID) {
	tx.addEvent(EventChatChanged, openapi.ChatChangedEvent{ChatID: chatID}, userIDs...)
}

func (s *Service) runTransaction(ctx context.Context, write func(tx *transaction) error) error {
	var tx transaction
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.db = db
		return write(&tx)
	})
	if err == nil {
		s.EmitEvents(tx.events)
	}
	return err
}

// changeChat runs change in a transaction that holds the lock of a chat that viewerID may see.
func (s *Service) changeChat(
	ctx context.Context,
	viewerID, chatID uuid.UUID,
	change func(*transaction, chatView) error,
) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		chat, err := lockChat(tx.db, viewerID, chatID)
		if err != nil {
			return err
		}
		return change(tx, chat)
	})
}
