// Package knowledge serves what members read in the Learn tab. Package editorial writes it.
package knowledge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

const (
	maxFeaturedCount = 5
	maxLatestCount   = 8
	newestFirst      = "works.published_at DESC, works.id DESC"
)

// Service reads published content and keeps bookmarks.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	signer *media.Signer
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, signer *media.Signer) *Service {
	return &Service{db: db, clock: clock, signer: signer}
}

// GetHub returns the featured articles, the latest of the others and the alerts that have not expired.
func (s *Service) GetHub(ctx context.Context, viewerID uuid.UUID) (openapi.KnowledgeHub, error) {
	db := s.db.WithContext(ctx)
	featuredRows := omitBodies(queryArticleRows(db, viewerID)).Where("works.featured")
	featured, err := listAll(featuredRows.Order(newestFirst).Limit(maxFeaturedCount), s.presentArticleSummary)
	if err != nil {
		return openapi.KnowledgeHub{}, err
	}
	latestRows := omitBodies(queryArticleRows(db, viewerID)).Where(isTextSection).Where("NOT works.featured")
	latest, err := listAll(latestRows.Order(newestFirst).Limit(maxLatestCount), s.presentArticleSummary)
	if err != nil {
		return openapi.KnowledgeHub{}, err
	}
	alerts, err := listAll(db.Where("expires_at > ?", s.clock.Now()).Order("created_at DESC, id DESC"), PresentAlert)
	return openapi.KnowledgeHub{Featured: featured.Items, Latest: latest.Items, Alerts: alerts.Items}, err
}

// PresentAlert returns alert as the API shows it.
func PresentAlert(alert model.SafetyAlert) openapi.SafetyAlert {
	return openapi.SafetyAlert{
		ID: alert.ID, Title: alert.Title, Body: alert.Body, Region: alert.Region,
		Source:      openapi.Citation{Title: alert.SourceTitle, URL: alert.SourceURL},
		PublishedAt: alert.CreatedAt, ExpiresAt: alert.ExpiresAt,
	}
}

// listAll returns every row of query as one page.
func listAll[Row, Item any](query *gorm.DB, present func(Row) Item) (pagination.Page[Item], error) {
	rows, err := database.FindRows[Row](query)
	return pagination.NewPage(rows, present), err
}
