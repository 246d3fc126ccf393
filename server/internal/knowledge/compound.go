package knowledge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

const wheelOrder = `
	array_position(ARRAY['citrus', 'pine', 'herbal', 'earthy', 'spicy', 'floral'], aroma_segment), sort_index`

// ListTerpenes returns every terpene, clockwise around the aroma wheel.
func (s *Service) ListTerpenes(ctx context.Context, viewerID uuid.UUID) (pagination.Page[openapi.Terpene], error) {
	return listAll(s.queryCompounds(ctx, viewerID, "terpenes").Order(wheelOrder), s.presentTerpene)
}

// GetTerpene returns one terpene.
func (s *Service) GetTerpene(ctx context.Context, viewerID, terpeneID uuid.UUID) (openapi.Terpene, error) {
	row, err := database.FindRow[terpeneRow](
		s.queryCompounds(ctx, viewerID, "terpenes").Where("terpenes.id = ?", terpeneID),
	)
	return s.presentTerpene(row), err
}

// ListCannabinoids returns every cannabinoid, in the order in which they were added.
func (s *Service) ListCannabinoids(
	ctx context.Context,
	viewerID uuid.UUID,
) (pagination.Page[openapi.Cannabinoid], error) {
	return listAll(s.queryCompounds(ctx, viewerID, "cannabinoids").Order("sort_index"), presentCannabinoid)
}

// GetCannabinoid returns one cannabinoid.
func (s *Service) GetCannabinoid(ctx context.Context, viewerID, cannabinoidID uuid.UUID) (openapi.Cannabinoid, error) {
	row, err := database.FindRow[cannabinoidRow](
		s.queryCompounds(ctx, viewerID, "cannabinoids").Where("cannabinoids.id = ?", cannabinoidID),
	)
	return presentCannabinoid(row), err
}

// queryCompounds selects the rows of table with the title of their related article, if the viewer can see it.
func (s *Service) queryCompounds(ctx context.Context, viewerID uuid.UUID, table string) *gorm.DB {
	db := s.db.WithContext(ctx)
	title := visibility.QueryArticles(db, viewerID).
		Select("work_revisions.title").
		Where("works.id = " + table + ".related_article_id")
	return db.Table(table).Select(table+".*, (?) AS related_article_title", title)
}

type terpeneRow struct {
	model.Terpene
	RelatedArticleTitle *string
}

type cannabinoidRow struct {
	model.Cannabinoid
	RelatedArticleTitle *string
}

func (s *Service) presentTerpene(row terpeneRow) openapi.Terpene {
	return openapi.Terpene{
		ID: row.ID, Name: row.Name, AromaSegment: row.AromaSegment, Aromas: row.Aromas, AlsoFoundIn: row.AlsoFoundIn,
		Notes: row.Notes, Picture: s.signer.PresentOptionalItem(row.Picture),
		RelatedArticle: presentArticleLink(row.RelatedArticleID, row.RelatedArticleTitle),
	}
}

func presentCannabinoid(row cannabinoidRow) openapi.Cannabinoid {
	return openapi.Cannabinoid{
		ID: row.ID, Name: row.Name, FullName: row.FullName, ParentID: row.ParentID, Conversion: row.Conversion,
		Intoxicating: row.Intoxicating, Notes: row.Notes,
		RelatedArticle: presentArticleLink(row.RelatedArticleID, row.RelatedArticleTitle),
	}
}

func presentArticleLink(articleID *uuid.UUID, title *string) *openapi.ArticleLink {
	if title == nil {
		return nil
	}
	return &openapi.ArticleLink{ID: *articleID, Title: *title}
}
