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

// Dependencies holds what a Service works with.
type Dependencies struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Logger   *slog.Logger
	Queue    *jobs.Queue
	Mailer   mail.Sender
	Auth     *auth.Service
	Chats    *chat.Service
	Journal  *journal.Service
	Media    *media.Service
	Sessions *session.Service
}

// Service signs out, exports and deletes accounts.
type Service struct {
	Dependencies
	confirmationJob jobs.Job[jobPayload]
	purgeJob        jobs.Job[jobPayload]
}

type jobPayload struct {
	UserID uuid.UUID `json:"userId"`
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.confirmationJob = jobs.Register(s.Queue, "account:confirmDeletion", s.confirmDeletion)
	s.purgeJob = jobs.Register(s.Queue, "account:purge", s.purgeAccount)
	s.Queue.Schedule("40 4 * * *", "account:enqueueOverduePurges", s.enqueueOverduePurges)
	return s
}

// LogOutEverywhere revokes every session of userID, and with them the push tokens.
func (s *Service) LogOutEverywhere(ctx context.Context, userID uuid.UUID) error {
	return s.Sessions.RevokeAllSessions(ctx, userID, func(*gorm.DB) error { return nil })
}
