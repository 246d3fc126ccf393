// Package account acts on an account as a whole: it signs it out everywhere, exports it and deletes it.
package account

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/auth"
	"sepal/server/internal/chat"
	"sepal/server/internal/clock"
	"sepal/server/internal/jobs"
	"sepal/server/internal/journal"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
	"sepal/server/internal/session"
)

// Service signs out, exports and deletes accounts.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	logger   *slog.Logger
	mailer   mail.Sender
	auth     *auth.Service
	chats    *chat.Service
	journal  *journal.Service
	media    *media.Service
	sessions *session.Service

	confirmationJob jobs.Job[jobPayload]
	purgeJob        jobs.Job[jobPayload]
}

type jobPayload struct {
	UserID uuid.UUID `json:"userId"`
}

// NewService returns a Service and registers its jobs.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	logger *slog.Logger,
	queue *jobs.Queue,
	mailer mail.Sender,
	auth *auth.Service,
	chats *chat.Service,
	journal *journal.Service,
	media *media.Service,
	sessions *session.Service,
) *Service {
	s := &Service{
		db:       db,
		clock:    clock,
		logger:   logger,
		mailer:   mailer,
		auth:     auth,
		chats:    chats,
		journal:  journal,
		media:    media,
		sessions: sessions,
	}
	s.confirmationJob = jobs.Register(queue, "account:confirmDeletion", s.confirmDeletion)
	s.purgeJob = jobs.Register(queue, "account:purge", s.purgeAccount)
	queue.Schedule("40 4 * * *", "account:enqueueOverduePurges", s.enqueueOverduePurges)
	return s
}

// LogOutEverywhere revokes every session of userID, and with them the push tokens.
func (s *Service) LogOutEverywhere(ctx context.Context, userID uuid.UUID) error {
	return s.sessions.RevokeAllSessions(ctx, userID, func(*gorm.DB) error { return nil })
}
