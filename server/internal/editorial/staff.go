package editorial

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
)

var (
	errWithAuthor = apperror.New(
		apperror.Conflict,
		"with_author",
		"The author is working on this. It comes back when they submit it.",
	)
	errHasAuthor  = apperror.New(apperror.Conflict, "has_author", "This belongs to a member. Unpublish it instead.")
	errNotArticle = apperror.NewInvalidField("featured", "Only articles can be featured.")
)

// ListStaffWorks returns the newest revision that staff may see of each matching work, last changed first.
func (s *Service) ListStaffWorks(ctx context.Context, params openapi.ListStaffWorksParams) (WorkPage, error) {
	revisions := filterByStatus(s.queryStaffRevisions(ctx), params.Status)
	if params.Kind != nil {
		revisions = revisions.Where("works.kind = ?", *params.Kind)
	}
	if params.Section != nil {
		revisions = revisions.Where("work_revisions.section = ?", *params.Section)
	}
	if phrase := text.CleanQuery(params.Query); phrase != "" {
		revisions = revisions.Where(
			"fold_text(concat_ws(' ', work_revisions.title, users.handle, users.display_name)) LIKE fold_text(?)",
			database.BuildContainsPattern(phrase),
		)
	}
	return pagination.List(revisions, changeKeyset, params.Cursor, s.presentWork)
}

// GetWorkPreview returns the newest revision that staff may see, and the published one if that is another.
func (s *Service) GetWorkPreview(ctx context.Context, workID uuid.UUID) (openapi.WorkPreview, error) {
	work, err := s.findWork(s.queryStaffRevisions(ctx), workID)
	if err != nil || !work.Live || work.Status == openapi.WorkStatusPublished {
		return openapi.WorkPreview{Work: work}, err
	}
	published, err := s.findWork(s.queryRevisions(ctx).Where("work_revisions.status = 'published'"), workID)
	return openapi.WorkPreview{Work: work, Published: &published}, err
}

// CreateStaffWork starts a draft by the editors. A repeated input.ClientID returns the stored work.
func (s *Service) CreateStaffWork(
	ctx context.Context,
	staffID uuid.UUID,
	input openapi.StaffWorkCreation,
) (openapi.Work, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		work := newWork(input.Kind, nil, input.ClientID)
		if isNew, err := work.insertDraft(tx, staffID, input.Content, s.clock.Now()); err != nil || !isNew {
			return err
		}
		return s.recordWorkAction(tx, work, audit.Entry{ActorID: staffID, Action: "create", Reason: input.Reason})
	})
	if err != nil {
		return openapi.Work{}, err
	}
	row, err := database.FindRow[revisionRow](
		s.queryStaffRevisions(ctx).Where("works.by_editors AND works.client_id = ?", input.ClientID),
	)
	return s.presentWork(row), err
}

// SaveStaffWork replaces the pending content of a work that its author is not editing.
func (s *Service) SaveStaffWork(
	ctx context.Context,
	staffID, workID uuid.UUID,
	input openapi.StaffWorkUpdate,
) (openapi.Work, error) {
	entry := audit.Entry{ActorID: staffID, Action: "edit", Reason: input.Reason}
	return s.changeStaffWork(ctx, workID, entry, func(tx *gorm.DB, work *workState) error {
		if work.isWithAuthor() {
			return errWithAuthor
		}
		if err := work.checkBaseVersion(input.BaseVersion, input.Content); err != nil {
			return err
		}
		if err := work.setContent(tx, staffID, input.Content, s.clock.Now()); err != nil {
			return err
		}
		// A draft of a member's work is private to that member, so a correction by staff starts in review.
		if work.isWithAuthor() {
			work.pending.Status = openapi.WorkStatusReview
		}
		return nil
	})
}

// SetWorkFeatured adds an article to the top of the hub, or takes it off.
func (s *Service) SetWorkFeatured(
	ctx context.Context,
	staffID, workID uuid.UUID,
	input openapi.WorkFeatureUpdate,
) (openapi.Work, error) {
	entry := audit.Entry{ActorID: staffID, Action: "unfeature", Reason: input.Reason}
	if input.Featured {
		entry.Action = "feature"
	}
	return s.changeStaffWork(ctx, workID, entry, func(_ *gorm.DB, work *workState) error {
		if work.Kind != openapi.WorkKindArticle {
			return errNotArticle
		}
		if work.published == nil {
			return errNotPublished
		}
		work.Featured = input.Featured
		return nil
	})
}

// DeleteStaffWork deletes a work by the editors or by a former member.
func (s *Service) DeleteStaffWork(ctx context.Context, staffID, workID uuid.UUID, reason string) error {
	entry := audit.Entry{ActorID: staffID, Action: "delete", Reason: reason}
	return s.runStaffAction(ctx, workID, entry, func(_ *gorm.DB, work *workState) error {
		if work.AuthorID != nil {
			return errHasAuthor
		}
		work.published, work.pending = nil, nil
		return nil
	})
}

// runStaffAction is changeWork with an audit row. change runs only if entry has a valid reason.
func (s *Service) runStaffAction(
	ctx context.Context,
	workID uuid.UUID,
	entry audit.Entry,
	change func(*gorm.DB, *workState) error,
) error {
	return s.changeWork(ctx, workID, func(tx *gorm.DB, work *workState) error {
		if err := s.recordWorkAction(tx, work, entry); err != nil {
			return err
		}
		return change(tx, work)
	})
}

func (s *Service) changeStaffWork(
	ctx context.Context,
	workID uuid.UUID,
	entry audit.Entry,
	change func(*gorm.DB, *workState) error,
) (openapi.Work, error) {
	if err := s.runStaffAction(ctx, workID, entry, change); err != nil {
		return openapi.Work{}, err
	}
	return s.findWork(s.queryStaffRevisions(ctx), workID)
}

// recordWorkAction prefers the published title, because a pending one may be private to its author.
func (s *Service) recordWorkAction(tx *gorm.DB, work *workState, entry audit.Entry) error {
	entry.TargetKind, entry.TargetID = string(work.Kind), work.ID
	entry.TargetLabel = cmp.Or(work.published, work.pending).Content.Title
	return audit.Record(tx, s.clock.Now(), entry)
}

// isWithAuthor reports whether a member has the pending revision, so that staff may neither edit nor publish it.
func (w *workState) isWithAuthor() bool {
	status := w.getNewestRevision().Status
	return w.AuthorID != nil && (status == openapi.WorkStatusDraft || status == openapi.WorkStatusReturned)
}

// queryStaffRevisions leaves out members' drafts, and all unpublished text of deleted accounts.
func (s *Service) queryStaffRevisions(ctx context.Context) *gorm.DB {
	return s.queryRevisions(ctx).Where(`work_revisions.version = (
		SELECT max(other.version) FROM work_revisions other LEFT JOIN users owner ON owner.id = other.owner_id
		WHERE other.work_id = works.id AND (owner.id IS NULL OR (other.status <> 'draft' AND owner.deleted_at IS NULL)))`)
}
