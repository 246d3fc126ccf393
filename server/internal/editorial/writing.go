package editorial

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

var (
	errInReview = apperror.New(
		apperror.Conflict,
		"in_review",
		"This is with the editors. Withdraw it to keep writing.",
	)
	errNoChanges    = apperror.New(apperror.Conflict, "no_changes", "This version is already published.")
	errNotPublished = apperror.New(apperror.Conflict, "not_published", "This isn’t published.")
)

// ListOwnWorks returns the newest revision of each of the author's works, last changed first.
// The status published also matches a live work that has pending changes.
func (s *Service) ListOwnWorks(
	ctx context.Context,
	authorID uuid.UUID,
	params openapi.ListOwnWorksParams,
) (WorkPage, error) {
	return pagination.List(
		filterByStatus(s.queryOwnRevisions(ctx, authorID), params.Status),
		changeKeyset,
		params.Cursor,
		s.presentWork,
	)
}

// GetOwnWork returns the newest revision of one of the author's works.
func (s *Service) GetOwnWork(ctx context.Context, authorID, workID uuid.UUID) (openapi.Work, error) {
	return s.findWork(s.queryOwnRevisions(ctx, authorID), workID)
}

// CreateOwnWork starts a draft. A repeated input.ClientID returns the stored work.
func (s *Service) CreateOwnWork(
	ctx context.Context,
	authorID uuid.UUID,
	input openapi.WorkCreation,
) (openapi.Work, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, err := newWork(input.Kind, &authorID, input.ClientID).insertDraft(tx, authorID, input.Content, s.clock.Now())
		return err
	})
	if err != nil {
		return openapi.Work{}, err
	}
	row, err := database.FindRow[revisionRow](
		s.queryOwnRevisions(ctx, authorID).Where("works.client_id = ?", input.ClientID),
	)
	return s.presentWork(row), err
}

// SaveOwnWork replaces the pending content of one of the author's works.
func (s *Service) SaveOwnWork(
	ctx context.Context,
	authorID, workID uuid.UUID,
	input openapi.WorkUpdate,
) (openapi.Work, error) {
	return s.changeOwnWork(ctx, authorID, workID, func(tx *gorm.DB, work *workState) error {
		if work.getNewestRevision().Status == openapi.WorkStatusReview {
			return errInReview
		}
		if input.BaseVersion != nil {
			if err := work.checkBaseVersion(*input.BaseVersion, input.Content); err != nil {
				return err
			}
		}
		previousVersion := work.LastVersion
		if err := work.setContent(tx, authorID, input.Content, s.clock.Now()); err != nil {
			return err
		}
		// Staff may republish an unpublished revision, which must not include text that nobody submitted.
		if work.LastVersion != previousVersion && work.pending.Status == openapi.WorkStatusUnpublished {
			work.pending.Status = openapi.WorkStatusReturned
		}
		return nil
	})
}

// SubmitOwnWork sends complete pending content to review. A repeat changes nothing.
func (s *Service) SubmitOwnWork(ctx context.Context, authorID, workID uuid.UUID) (openapi.Work, error) {
	return s.changeOwnWork(ctx, authorID, workID, func(_ *gorm.DB, work *workState) error {
		if work.pending == nil {
			return errNoChanges
		}
		if work.pending.Status != openapi.WorkStatusReview {
			setStatus(work.pending, openapi.WorkStatusReview, nil, s.clock.Now())
		}
		return checkComplete(work.Kind, work.pending.Content)
	})
}

// WithdrawOwnWork makes a submission a draft again. It changes nothing if the work is not in review.
func (s *Service) WithdrawOwnWork(ctx context.Context, authorID, workID uuid.UUID) (openapi.Work, error) {
	return s.changeOwnWork(ctx, authorID, workID, func(_ *gorm.DB, work *workState) error {
		if work.getNewestRevision().Status == openapi.WorkStatusReview {
			setStatus(work.pending, openapi.WorkStatusDraft, nil, s.clock.Now())
		}
		return nil
	})
}

// DiscardOwnWorkChanges deletes the pending revision of a published work.
func (s *Service) DiscardOwnWorkChanges(ctx context.Context, authorID, workID uuid.UUID) (openapi.Work, error) {
	return s.changeOwnWork(ctx, authorID, workID, func(_ *gorm.DB, work *workState) error {
		if work.published == nil {
			return errNotPublished
		}
		work.pending = nil
		return nil
	})
}

// DeleteOwnWork deletes one of the author's works with both revisions and its bookmarks.
func (s *Service) DeleteOwnWork(ctx context.Context, authorID, workID uuid.UUID) error {
	return s.changeWork(ctx, workID, func(_ *gorm.DB, work *workState) error {
		if !work.hasAuthor(authorID) {
			return apperror.ErrNotFound
		}
		work.published, work.pending = nil, nil
		return nil
	})
}

func (s *Service) changeOwnWork(
	ctx context.Context,
	authorID, workID uuid.UUID,
	change func(*gorm.DB, *workState) error,
) (openapi.Work, error) {
	err := s.changeWork(ctx, workID, func(tx *gorm.DB, work *workState) error {
		if !work.hasAuthor(authorID) {
			return apperror.ErrNotFound
		}
		return change(tx, work)
	})
	if err != nil {
		return openapi.Work{}, err
	}
	return s.GetOwnWork(ctx, authorID, workID)
}

func (s *Service) queryOwnRevisions(ctx context.Context, authorID uuid.UUID) *gorm.DB {
	return s.queryRevisions(ctx).Where("works.author_id = ?", authorID).
		Where("work_revisions.version = (SELECT max(version) FROM work_revisions other WHERE other.work_id = works.id)")
}
