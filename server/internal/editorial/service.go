// Package editorial writes what package knowledge serves: authors' drafts, the review, staff edits and the starter content.
package editorial

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/knowledge"
	"sepal/server/internal/media"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

const isLive = "EXISTS (SELECT FROM work_revisions other WHERE other.work_id = works.id AND other.status = 'published')"

var changeKeyset = pagination.Keyset{TimeColumn: "work_revisions.changed_at", IDColumn: "work_revisions.work_id"}

// WorkPage is a page of works.
type WorkPage = pagination.Page[openapi.Work]

// Service changes knowledge content. The transport checks the caller's role.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	signer        *media.Signer
	knowledge     *knowledge.Service
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	signer *media.Signer,
	knowledge *knowledge.Service,
	notifications *notification.Service,
) *Service {
	return &Service{db: db, clock: clock, signer: signer, knowledge: knowledge, notifications: notifications}
}

type revisionRow struct {
	knowledge.WorkRow
	Status     openapi.WorkStatus
	Version    int
	EditorNote *string
	Featured   bool
	Live       bool
}

func (r revisionRow) Position() pagination.Position {
	return pagination.Position{Time: r.ChangedAt, ID: r.ID}
}

// queryRevisions selects a revisionRow for every revision of every work.
func (s *Service) queryRevisions(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("works").
		Joins("JOIN work_revisions ON work_revisions.work_id = works.id").Joins(knowledge.AuthorJoin).
		Select(knowledge.WorkColumns + `, work_revisions.status, work_revisions.version, work_revisions.editor_note,
			works.featured, ` + isLive + " AS live")
}

func filterByStatus(revisions *gorm.DB, status *openapi.WorkStatus) *gorm.DB {
	switch {
	case status == nil:
		return revisions
	case *status == openapi.WorkStatusPublished:
		return revisions.Where(isLive)
	default:
		return revisions.Where("work_revisions.status = ?", *status)
	}
}

func (s *Service) findWork(revisions *gorm.DB, workID uuid.UUID) (openapi.Work, error) {
	row, err := database.FindRow[revisionRow](revisions.Where("works.id = ?", workID))
	return s.presentWork(row), err
}

func (s *Service) presentWork(row revisionRow) openapi.Work {
	work := openapi.Work{
		ID: row.ID, Kind: row.Kind, Status: row.Status, Version: row.Version, Live: row.Live, Featured: row.Featured,
		ModerationStatus: row.ModerationStatus, EditorNote: row.EditorNote, Content: row.Content,
		Cover: s.signer.PresentOptionalItem(row.Cover), Video: s.signer.PresentOptionalItem(row.Video),
		ReadingMinutes: row.ReadingMinutes, PublishedAt: row.PublishedAt, UpdatedAt: row.ChangedAt,
	}
	work.Byline, work.Author = row.PresentByline(s.signer)
	return work
}
