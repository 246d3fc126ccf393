package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// BuildProductInput returns a valid product with a newly uploaded image.
func (m Member) BuildProductInput(t *testing.T, name string) openapi.ProductInput {
	t.Helper()
	return openapi.ProductInput{
		ClientID: uuid.NewString(), Name: name, Category: openapi.ProductCategoryGarden, ImageKey: m.UploadImage(t).Key,
	}
}

// CreateProduct adds a product to the profile of m, who must be a brand.
func (m Member) CreateProduct(t *testing.T, name string) openapi.Product {
	t.Helper()
	return Decode[openapi.Product](t, m.Post(t, "/products", m.BuildProductInput(t, name)))
}

// SetPromotion asks to start or end a product's promotion.
func (m Member) SetPromotion(t *testing.T, productID uuid.UUID, promoted bool) Response {
	t.Helper()
	return m.Put(
		t,
		"/staff/products/"+productID.String()+"/promotion",
		openapi.ProductPromotion{Promoted: promoted, Reason: "Campaign"},
	)
}
