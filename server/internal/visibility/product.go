package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const isOfCurrentBrand = "products.author_id IN (SELECT id FROM users WHERE role = 'brand' AND deleted_at IS NULL)"

// QueryProducts selects the products that viewerID may see. An account that loses the brand role has none.
// Without includesPromoted, a promoted product reaches only its own brand.
func QueryProducts(db *gorm.DB, viewerID uuid.UUID, includesPromoted bool) *gorm.DB {
	products := queryContent(db, viewerID, "products").Where(isOfCurrentBrand)
	if includesPromoted {
		return products
	}
	return products.Where("NOT products.promoted OR products.author_id = ?", viewerID)
}

// QueryProductsForStaff selects the products whose promotion staff manage. A block does not hide them.
func QueryProductsForStaff(db *gorm.DB) *gorm.DB {
	return db.Table("products").Where(isOfCurrentBrand).Where("products.status <> 'removed'")
}
