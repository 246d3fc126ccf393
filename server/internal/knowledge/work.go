package knowledge

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
)

// WorkColumns selects a WorkRow from a query on works and work_revisions that has AuthorJoin.
const WorkColumns = metadataColumns + ", work_revisions.content"

const metadataColumns = `works.id, works.kind, works.by_editors, works.status AS moderation_status, works.published_at,
	work_revisions.cover, work_revisions.video, work_revisions.reading_minutes,
	work_revisions.changed_at, ` + person.SummaryColumns

// AuthorJoin joins the author of a work, unless their account is deleted or suspended.
const AuthorJoin = `LEFT JOIN users ON users.id = works.author_id
	AND users.deleted_at IS NULL AND users.suspended_at IS NULL`

var publicationKeyset = pagination.Keyset{TimeColumn: "works.published_at", IDColumn: "works.id"}

// WorkRow is a work at one revision, with its author.
type WorkRow struct {
	person.Summary
	ID               uuid.UUID
	Kind             openapi.WorkKind
	ByEditors        bool
	ModerationStatus openapi.ContentStatus
	PublishedAt      *time.Time
	Content          openapi.WorkContent `gorm:"serializer:json"`
	Cover            *model.MediaItem    `gorm:"serializer:json"`
	Video            *model.MediaItem    `gorm:"serializer:json"`
	ReadingMinutes   int
	ChangedAt        time.Time
}

// PresentByline returns the name under the title, and the author if they have an active account.
func (r WorkRow) PresentByline(signer *media.Signer) (string, *openapi.UserSummary) {
	switch {
	case r.ByEditors:
		return "Sepal editors", nil
	case r.UserID == uuid.Nil:
		return "A former member", nil
	default:
		return r.UserDisplayName, new(r.PresentUser(signer))
	}
}

type publishedRow struct {
	WorkRow
	BookmarkedAt *time.Time
}

func (r publishedRow) Position() pagination.Position {
	return pagination.Position{Time: *r.PublishedAt, ID: r.ID}
}

// selectPublishedRows selects a publishedRow from works, a query of package visibility.
func selectPublishedRows(works *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return works.Joins(AuthorJoin).
		Joins("LEFT JOIN bookmarks ON bookmarks.work_id = works.id AND bookmarks.user_id = ?", viewerID).
		Select(WorkColumns + ", bookmarks.created_at AS bookmarked_at")
}

// omitBodies narrows a query of selectPublishedRows to what a summary shows.
func omitBodies(rows *gorm.DB) *gorm.DB {
	return rows.Select(
		metadataColumns + ", work_revisions.content - 'body' - 'sources' AS content, bookmarks.created_at AS bookmarked_at")
}

// CopyItems returns the items of an optional list, and an empty slice for an absent one.
func CopyItems[Item any](list *[]Item) []Item {
	if list == nil {
		return []Item{}
	}
	return append([]Item{}, *list...)
}
