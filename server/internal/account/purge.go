package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/chat"
	"sepal/server/internal/database"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
)

// providerTimeout is how long a purge waits for the mail server and for Apple, which both need the account's rows.
const providerTimeout = 48 * time.Hour

var confirmationMail = mail.Content{
	Subject: "Your account has been deleted",
	Paragraphs: []string{
		"As you asked, we have deleted your account and signed you out on every device.",
		"Nobody can see your profile any more, and your data is being erased. This can’t be undone.",
	},
	Footnote: "This is our last email to you. Thank you for having been here.",
}

func (s *Service) findDeletedUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return database.FindRow[model.User](s.db.WithContext(ctx).Where("id = ? AND deleted_at IS NOT NULL", userID))
}

// confirmDeletion is a job of its own, so that a retried purge does not repeat the mail.
func (s *Service) confirmDeletion(ctx context.Context, payload jobPayload) error {
	user, err := s.findDeletedUser(ctx, payload.UserID)
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	if user.Email != nil {
		if err := mail.Send(ctx, s.mailer, *user.Email, confirmationMail); err != nil {
			return err
		}
	}
	return s.purgeJob.Enqueue(s.db.WithContext(ctx), payload)
}

// enqueueOverduePurges covers the accounts whose jobs keep failing or were abandoned.
func (s *Service) enqueueOverduePurges(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	payloads, err := database.FindRows[jobPayload](
		db.Table("users").Select("id AS user_id").Where("deleted_at <= ?", s.clock.Now().Add(-providerTimeout)))
	if err != nil {
		return err
	}
	for _, payload := range payloads {
		if err := s.purgeJob.Enqueue(db, payload); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) purgeAccount(ctx context.Context, payload jobPayload) error {
	user, err := s.findDeletedUser(ctx, payload.UserID)
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	if err := s.auth.RevokeAppleToken(ctx, user.ID); err != nil {
		if s.clock.Now().Sub(*user.DeletedAt) < providerTimeout {
			return err
		}
		s.logger.Warn("purging an account whose Apple token was not revoked", "error", err)
	}
	if err := s.media.DeleteOwnerFiles(ctx, user.ID); err != nil {
		return err
	}
	return s.deleteRows(ctx, user.ID)
}

func (s *Service) deleteRows(ctx context.Context, userID uuid.UUID) error {
	var events chat.PendingEvents
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// A request that was in flight during DeleteAccount may have added rows since.
		if events, err = s.unlinkAccount(tx, userID); err != nil {
			return err
		}
		if err := detachUnpublishedCovers(tx, userID); err != nil {
			return err
		}
		return deleteUser(tx, userID)
	})
	if err == nil {
		s.chats.EmitEvents(events)
	}
	return err
}

// detachUnpublishedCovers releases the covers that only the account's unpublished revisions show.
// One that was published before has no owner, so DeleteOwnerFiles misses it.
func detachUnpublishedCovers(tx *gorm.DB, userID uuid.UUID) error {
	keys, err := database.FindRows[string](tx.Raw(`
		SELECT cover->>'key' FROM work_revisions WHERE owner_id = ? AND cover->>'key' IS NOT NULL
		EXCEPT SELECT cover->>'key' FROM work_revisions JOIN works ON works.id = work_id
		WHERE works.author_id = ? AND owner_id IS NULL`, userID, userID))
	if err != nil {
		return err
	}
	return media.DetachKeys(tx, keys...)
}

// deleteUser deletes the works that were never published, then lets the user row cascade to the rest.
func deleteUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		DELETE FROM works WHERE author_id = ?
		AND NOT EXISTS (SELECT FROM work_revisions WHERE work_id = works.id AND owner_id IS DISTINCT FROM works.author_id)`,
		userID).Error
	if err != nil {
		return fmt.Errorf("delete works that would have no revision: %w", err)
	}
	if err := tx.Delete(&model.User{ID: userID}).Error; err != nil {
		return fmt.Errorf("delete user row: %w", err)
	}
	return nil
}
