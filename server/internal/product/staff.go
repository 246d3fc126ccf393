package product

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

var errPromotionDisabled = apperror.New(
	apperror.Conflict,
	"promotion_disabled",
	"Promoted products are switched off on this server.",
)

// SearchProducts lists, for staff, the products whose name or brand contains params.Query, newest first.
func (s *Service) SearchProducts(ctx context.Context, params openapi.SearchProductsParams) (Page, error) {
	products := selectProductRows(visibility.QueryProductsForStaff(s.db.WithContext(ctx)))
	if term := text.CleanQuery(params.Query); term != "" {
		pattern := database.BuildContainsPattern(term)
		products = products.Where(`products.id = ANY(ARRAY(
			SELECT id FROM products WHERE fold_text(name) LIKE (SELECT fold_text(?))
			UNION ALL SELECT id FROM products
			WHERE author_id = ANY(ARRAY(SELECT id FROM users WHERE search_text LIKE (SELECT fold_text(?))))))`,
			pattern, pattern)
	}
	if params.Promoted != nil {
		products = products.Where("products.promoted = ?", *params.Promoted)
	}
	return pagination.List(products, keyset, params.Cursor, s.presentProduct)
}

// SetPromotion starts or ends a product's promotion and tells its brand the reason. A repeat has no effect.
func (s *Service) SetPromotion(
	ctx context.Context,
	staffID, productID uuid.UUID,
	promotion openapi.ProductPromotion,
) (openapi.Product, error) {
	if promotion.Promoted && !s.isPromotionEnabled {
		return openapi.Product{}, errPromotionDisabled
	}
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		product, err := database.FindRow[model.Product](database.LockRows(queryStaffProduct(tx, productID), "products"))
		if err != nil || product.Promoted == promotion.Promoted {
			return err
		}
		if err := tx.Model(&product).Update("promoted", promotion.Promoted).Error; err != nil {
			return fmt.Errorf("set promoted of product %s to %t: %w", productID, promotion.Promoted, err)
		}
		return s.recordPromotion(tx, staffID, product, promotion)
	})
	if err != nil {
		return openapi.Product{}, err
	}
	return s.findProduct(queryStaffProduct(db, productID))
}

func queryStaffProduct(db *gorm.DB, productID uuid.UUID) *gorm.DB {
	return visibility.QueryProductsForStaff(db).Where("products.id = ?", productID)
}

func (s *Service) recordPromotion(
	tx *gorm.DB,
	staffID uuid.UUID,
	product model.Product,
	promotion openapi.ProductPromotion,
) error {
	action, noticeKind := "end_promotion", openapi.ModerationNoticeKindPromotionEnd
	if promotion.Promoted {
		action, noticeKind = "promote", openapi.ModerationNoticeKindPromotionStart
	}
	entry := audit.Entry{
		ActorID: staffID, Action: action, TargetKind: string(openapi.ContentKindProduct), TargetID: product.ID,
		TargetLabel: product.Name, Reason: promotion.Reason,
	}
	if err := audit.Record(tx, s.clock.Now(), entry); err != nil {
		return err
	}
	return s.notifier.NotifyOwner(tx, product.AuthorID, noticeKind, entry)
}
