// Package moderation handles reports, the cases that staff decide, appeals and staff's actions on members.
package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/chat"
	"sepal/server/internal/clock"
	"sepal/server/internal/jobs"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
	"sepal/server/internal/notification"
	"sepal/server/internal/session"
)

// maxDetailRowCount limits each list inside a case or member detail.
const maxDetailRowCount = 100

var errOwnCase = apperror.New(
	apperror.Forbidden,
	"own_case",
	"This is about you, so another moderator has to handle it.",
)

// Service takes reports and applies staff's decisions.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	signer        *media.Signer
	sessions      *session.Service
	notifications *notification.Service
	chats         *chat.Service
	mailer        mail.Sender
	// isPromotionEnabled tells whether members see, and so can report, promoted products.
	isPromotionEnabled bool

	evidenceSigner *media.Signer
	alertJob       jobs.Job[alertPayload]
}

// NewService returns a Service, and registers its jobs and timed work.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	queue *jobs.Queue,
	signer *media.Signer,
	sessions *session.Service,
	notifications *notification.Service,
	chats *chat.Service,
	mailer mail.Sender,
	isPromotionEnabled bool,
) *Service {
	s := &Service{
		db:                 db,
		clock:              clock,
		signer:             signer,
		sessions:           sessions,
		notifications:      notifications,
		chats:              chats,
		mailer:             mailer,
		isPromotionEnabled: isPromotionEnabled,
		evidenceSigner:     signer.DeriveEvidenceSigner(),
	}
	s.alertJob = jobs.Register(queue, "moderation:mailAlert", s.mailAlert)
	queue.Schedule("10 4 * * *", "moderation:eraseExpiredCopies", s.eraseExpiredCopies)
	return s
}

// transaction collects the socket events that are sent once db has committed.
type transaction struct {
	db     *gorm.DB
	events chat.PendingEvents
}

// runTransaction runs change in one transaction. Unless suspendedID is nil, that member's sessions end with it.
// Rows are locked in this order: post, case, member, chat, notice.
func (s *Service) runTransaction(
	ctx context.Context,
	suspendedID *uuid.UUID,
	change func(*transaction) error,
) (err error) {
	var tx transaction
	runChange := func(db *gorm.DB) error {
		tx.db = db
		return change(&tx)
	}
	if suspendedID == nil {
		err = s.db.WithContext(ctx).Transaction(runChange)
	} else {
		err = s.sessions.RevokeAllSessions(ctx, *suspendedID, runChange)
	}
	if err == nil {
		s.chats.EmitEvents(tx.events)
	}
	return err
}
