package editorial

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

var errNotInReview = apperror.New(apperror.Conflict, "not_in_review", "This is no longer waiting for review.")

// PublishWork publishes the pending revision if it still has the version that staff previewed.
func (s *Service) PublishWork(
	ctx context.Context,
	staffID, workID uuid.UUID,
	decision openapi.WorkDecision,
) (openapi.Work, error) {
	entry := audit.Entry{ActorID: staffID, Action: "publish", Reason: decision.Reason}
	return s.changeStaffWork(ctx, workID, entry, func(tx *gorm.DB, work *workState) error {
		if err := work.checkDecidable(tx, decision.Version); err != nil {
			return err
		}
		if err := work.publishPending(tx, s.clock.Now()); err != nil {
			return err
		}
		return s.notifyAuthor(tx, work, openapi.NotificationKindWorkPublished)
	})
}

// ReturnWork gives a submission back to its author, with the reason as the editor's note.
func (s *Service) ReturnWork(
	ctx context.Context,
	staffID, workID uuid.UUID,
	decision openapi.WorkDecision,
) (openapi.Work, error) {
	entry := audit.Entry{ActorID: staffID, Action: "return", Reason: decision.Reason}
	return s.changeStaffWork(ctx, workID, entry, func(tx *gorm.DB, work *workState) error {
		if work.getNewestRevision().Status != openapi.WorkStatusReview {
			return errNotInReview
		}
		if err := work.checkDecidable(tx, decision.Version); err != nil {
			return err
		}
		setStatus(work.pending, openapi.WorkStatusReturned, new(strings.TrimSpace(decision.Reason)), s.clock.Now())
		return s.notifyAuthor(tx, work, openapi.NotificationKindWorkReturned)
	})
}

// UnpublishWork takes a work offline and keeps its newest text as the pending revision.
func (s *Service) UnpublishWork(ctx context.Context, staffID, workID uuid.UUID, reason string) error {
	entry := audit.Entry{ActorID: staffID, Action: "unpublish", Reason: reason}
	return s.runStaffAction(ctx, workID, entry, func(tx *gorm.DB, work *workState) error {
		if work.published == nil {
			return errNotPublished
		}
		if work.pending == nil {
			work.pending = work.published
			work.pending.OwnerID, work.pending.Status = work.AuthorID, openapi.WorkStatusUnpublished
		}
		work.pending.EditorNote, work.pending.ChangedAt = new(strings.TrimSpace(reason)), s.clock.Now()
		work.published, work.Featured = nil, false
		return s.notifyAuthor(tx, work, openapi.NotificationKindWorkUnpublished)
	})
}

func (s *Service) notifyAuthor(tx *gorm.DB, work *workState, kind openapi.NotificationKind) error {
	if work.AuthorID == nil {
		return nil
	}
	decision := notification.Decision{
		Kind: kind, RecipientID: *work.AuthorID, SubjectID: work.ID, Title: work.getNewestRevision().Content.Title,
	}
	if kind == openapi.NotificationKindWorkPublished {
		decision.Target = openapi.ContentRef{Kind: openapi.ContentKind(work.Kind), ID: work.ID}
	}
	return s.notifications.RecordDecision(tx, decision)
}

// checkDecidable refuses a decision on a revision that has changed, was withdrawn or belongs to a deleted account.
func (w *workState) checkDecidable(tx *gorm.DB, previewedVersion int) error {
	switch {
	case w.pending == nil:
		return errNoChanges
	case w.isWithAuthor():
		return errNotInReview
	case w.pending.Version != previewedVersion:
		return errVersionConflict
	case w.AuthorID != nil:
		return database.RequireRow(tx.Table("users").Where("id = ? AND deleted_at IS NULL", w.AuthorID))
	default:
		return nil
	}
}
