// Package product handles the products on brands' profiles and their promotion by staff.
package product

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/audit"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

var keyset = pagination.Keyset{TimeColumn: "products.created_at", IDColumn: "products.id"}

// Page is a page of products.
type Page = pagination.Page[openapi.Product]

// Service reads and writes products.
type Service struct {
	db                 *gorm.DB
	clock              clock.Clock
	signer             *media.Signer
	notifier           audit.OwnerNotifier
	isPromotionEnabled bool
}

// NewService returns a Service.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	signer *media.Signer,
	notifier audit.OwnerNotifier,
	isPromotionEnabled bool,
) *Service {
	return &Service{db: db, clock: clock, signer: signer, notifier: notifier, isPromotionEnabled: isPromotionEnabled}
}

// ListBrandProducts returns the visible products of a visible member, newest first.
func (s *Service) ListBrandProducts(ctx context.Context, viewerID, brandID uuid.UUID, cursor *string) (Page, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(visibility.QueryUsers(db, viewerID).Where("users.id = ?", brandID)); err != nil {
		return Page{}, err
	}
	products := visibility.QueryProducts(db, viewerID, s.isPromotionEnabled).Where("products.author_id = ?", brandID)
	return pagination.List(selectProductRows(products), keyset, cursor, s.presentProduct)
}

// GetProduct returns a product that viewerID may see.
func (s *Service) GetProduct(ctx context.Context, viewerID, productID uuid.UUID) (openapi.Product, error) {
	return s.findProduct(s.queryProduct(s.db.WithContext(ctx), viewerID, productID))
}

func (s *Service) queryProduct(db *gorm.DB, viewerID, productID uuid.UUID) *gorm.DB {
	return visibility.QueryProducts(db, viewerID, s.isPromotionEnabled).Where("products.id = ?", productID)
}

func (s *Service) findProduct(products *gorm.DB) (openapi.Product, error) {
	row, err := database.FindRow[productRow](selectProductRows(products))
	if err != nil {
		return openapi.Product{}, err
	}
	return s.presentProduct(row), nil
}

type productRow struct {
	model.Product
	person.Summary
}

func (r productRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

func selectProductRows(products *gorm.DB) *gorm.DB {
	return products.Joins("JOIN users ON users.id = products.author_id").Select("products.*, " + person.SummaryColumns)
}

func (s *Service) presentProduct(row productRow) openapi.Product {
	return openapi.Product{
		ID: row.ID, Brand: row.PresentUser(s.signer), Name: row.Name, Category: row.Category, Description: row.Description,
		ImageURL: *s.signer.SignURL(&row.ImageKey), ThumbnailURL: *s.signer.SignThumbnailURL(&row.ImageKey),
		Promoted: row.Promoted, Status: row.Status, CreatedAt: row.CreatedAt,
	}
}
