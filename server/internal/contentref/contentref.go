// Package contentref turns stored references into cards for one reader. A reference never grants access.
package contentref

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const maxTitleLength = 120

// reader is who looks at a card, and when.
type reader struct {
	id                   uuid.UUID
	now                  time.Time
	seesPromotedProducts bool
}

type previewRow struct {
	Kind     openapi.ContentKind
	ID       uuid.UUID
	Title    string
	Detail   string
	Promoted bool
	ImageKey *string
	AuthorID *uuid.UUID
}

// previewQueries selects, for each kind, id, title, detail, promoted, image_key and author_id of all that a reader may see.
var previewQueries = map[openapi.ContentKind]func(db *gorm.DB, reader reader) *gorm.DB{
	openapi.ContentKindArticle: queryArticlePreviews,
	openapi.ContentKindPost:    queryPostPreviews,
	openapi.ContentKindProduct: queryProductPreviews,
	openapi.ContentKindRecipe:  queryRecipePreviews,
	openapi.ContentKindSpot:    querySpotPreviews,
	openapi.ContentKindStory:   queryStoryPreviews,
}

// Previews holds the previews that one reader may see.
type Previews map[openapi.ContentRef]*openapi.ContentPreview

// BuildCard returns the card of ref, without a preview if the reader may not see its target.
func (p Previews) BuildCard(ref openapi.ContentRef) openapi.ContentCard {
	return openapi.ContentCard{Kind: ref.Kind, ID: ref.ID, Preview: p[ref]}
}

// Resolver looks up previews.
type Resolver struct {
	clock              clock.Clock
	signer             *media.Signer
	isPromotionEnabled bool
}

// NewResolver returns a Resolver.
func NewResolver(clock clock.Clock, signer *media.Signer, isPromotionEnabled bool) *Resolver {
	return &Resolver{clock: clock, signer: signer, isPromotionEnabled: isPromotionEnabled}
}

func (r *Resolver) buildReader(readerID uuid.UUID) reader {
	return reader{id: readerID, now: r.clock.Now(), seesPromotedProducts: r.isPromotionEnabled}
}

// ResolvePreviews loads, in one statement, the previews of those refs that readerID may see.
func (r *Resolver) ResolvePreviews(db *gorm.DB, readerID uuid.UUID, refs []openapi.ContentRef) (Previews, error) {
	previews := Previews{}
	queries := r.buildQueries(db, readerID, refs)
	if len(queries) == 0 {
		return previews, nil
	}
	union := "(?)" + strings.Repeat(" UNION ALL (?)", len(queries)-1)
	rows, err := database.FindRows[previewRow](db.Raw(union, queries...))
	if err != nil {
		return nil, fmt.Errorf("resolve %d references: %w", len(refs), err)
	}
	for _, row := range rows {
		previews[openapi.ContentRef{Kind: row.Kind, ID: row.ID}] = &openapi.ContentPreview{
			Title: text.Truncate(row.Title, maxTitleLength), Detail: row.Detail, Promoted: row.Promoted,
			ImageURL: r.signer.SignThumbnailURL(row.ImageKey), AuthorID: row.AuthorID,
		}
	}
	return previews, nil
}

// RequireVisible returns apperror.ErrNotFound unless readerID may see the target of ref.
func (r *Resolver) RequireVisible(db *gorm.DB, readerID uuid.UUID, ref openapi.ContentRef) error {
	previews, err := r.ResolvePreviews(db, readerID, []openapi.ContentRef{ref})
	if err == nil && previews[ref] == nil {
		return apperror.ErrNotFound
	}
	return err
}

// buildQueries returns one query per kind, in a fixed order so that prepared statements are reused.
func (r *Resolver) buildQueries(db *gorm.DB, readerID uuid.UUID, refs []openapi.ContentRef) []any {
	idsByKind := map[openapi.ContentKind]model.Array[uuid.UUID]{}
	for _, ref := range refs {
		idsByKind[ref.Kind] = append(idsByKind[ref.Kind], ref.ID)
	}
	var queries []any
	for _, kind := range slices.Sorted(maps.Keys(previewQueries)) {
		if ids := idsByKind[kind]; len(ids) > 0 {
			visible := previewQueries[kind](db, r.buildReader(readerID))
			queries = append(queries, db.Table("(?) AS previews", visible).
				Select("CAST(? AS text) AS kind, id, title, detail, promoted, image_key, author_id", kind).
				Where("id = ANY(?)", ids))
		}
	}
	return queries
}
