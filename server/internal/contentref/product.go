package contentref

import (
	"gorm.io/gorm"

	"sepal/server/internal/visibility"
)

func queryProductPreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QueryProducts(db, reader.id, reader.seesPromotedProducts).
		Joins("JOIN users ON users.id = products.author_id").
		Select("products.id, products.author_id, products.name AS title, users.display_name AS detail, products.promoted, products.image_key")
}
