package product

import (
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const (
	maxNameLength        = 60
	maxDescriptionLength = 1000
)

var (
	linkOrPricePattern = regexp.MustCompile(`(?i)https?://|\bwww\.|[€$£]\s*\d|[\d-]\s*[€$£]|\d\s*eur(os?)?\b|\beur\s*\d`)
	errLinkOrPrice     = apperror.New(
		apperror.Invalid,
		"invalid_input",
		"Leave out links and prices. Nothing is sold on Sepal.",
	)
)

// CreateProduct adds a product to a brand. A repeated input.ClientID returns the stored product.
func (s *Service) CreateProduct(
	ctx context.Context,
	brandID uuid.UUID,
	input openapi.ProductInput,
) (openapi.Product, error) {
	product := model.Product{
		ID: model.NewID(), AuthorID: brandID, ClientID: input.ClientID, Category: input.Category, ImageKey: input.ImageKey,
		Status: openapi.ContentStatusVisible, CreatedAt: s.clock.Now(),
	}
	if err := applyTexts(&product, &input.Name, input.Description); err != nil {
		return openapi.Product{}, err
	}
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		if isNew, err := database.InsertOnce(tx, &product); err != nil || !isNew {
			return err
		}
		_, err := media.ReplaceImage(tx, brandID, "imageKey", nil, &product.ImageKey)
		return err
	})
	if err != nil {
		return openapi.Product{}, err
	}
	return s.findProduct(db.Table("products").Where("author_id = ? AND client_id = ?", brandID, input.ClientID))
}

// UpdateProduct changes all of the given fields of an own product or, if one is refused, none.
func (s *Service) UpdateProduct(
	ctx context.Context,
	brandID, productID uuid.UUID,
	update openapi.ProductUpdate,
) (openapi.Product, error) {
	err := s.changeOwnProduct(ctx, brandID, productID, func(tx *gorm.DB, product model.Product) error {
		if product.Status == openapi.ContentStatusHidden {
			return apperror.ErrUnderReview
		}
		if err := applyTexts(&product, update.Name, update.Description); err != nil {
			return err
		}
		imageKey, err := media.ReplaceImage(tx, brandID, "imageKey", &product.ImageKey, update.ImageKey)
		if err != nil {
			return err
		}
		product.ImageKey = *imageKey
		if update.Category != nil {
			product.Category = *update.Category
		}
		return tx.Select("name", "category", "description", "image_key").Updates(&product).Error
	})
	if err != nil {
		return openapi.Product{}, fmt.Errorf("update product %s: %w", productID, err)
	}
	return s.GetProduct(ctx, brandID, productID)
}

// DeleteProduct deletes an own product and releases its image.
func (s *Service) DeleteProduct(ctx context.Context, brandID, productID uuid.UUID) error {
	return s.changeOwnProduct(ctx, brandID, productID, func(tx *gorm.DB, product model.Product) error {
		if err := tx.Delete(&product).Error; err != nil {
			return fmt.Errorf("delete product %s: %w", productID, err)
		}
		return media.DetachKeys(tx, product.ImageKey)
	})
}

// changeOwnProduct runs change in a transaction that holds the product's lock, if brandID owns the product.
func (s *Service) changeOwnProduct(
	ctx context.Context,
	brandID, productID uuid.UUID,
	change func(*gorm.DB, model.Product) error,
) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		product, err := database.FindRow[model.Product](
			database.LockRows(s.queryProduct(tx, brandID, productID), "products"),
		)
		if err != nil {
			return err
		}
		if product.AuthorID != brandID {
			return apperror.ErrForbidden
		}
		return change(tx, product)
	})
}

func applyTexts(product *model.Product, name, description *string) (err error) {
	if name != nil {
		if product.Name, err = text.CleanRequired("name", text.CollapseSpaces(*name), maxNameLength); err != nil {
			return err
		}
	}
	if description != nil {
		if product.Description, err = text.Clean("description", *description, maxDescriptionLength); err != nil {
			return err
		}
	}
	switch {
	case linkOrPricePattern.MatchString(product.Name):
		return errLinkOrPrice.WithField("name")
	case linkOrPricePattern.MatchString(product.Description):
		return errLinkOrPrice.WithField("description")
	}
	return nil
}
