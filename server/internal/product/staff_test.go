package product_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func disablePromotion(setup *apptest.Setup) {
	setup.Settings.PromotedProductsEnabled = false
}

func (f fixture) resolvePreview(t *testing.T) *openapi.ContentPreview {
	ref := openapi.ContentRef{Kind: openapi.ContentKindProduct, ID: f.product.ID}
	previews, err := f.server.App.Cards.ResolvePreviews(f.server.DB, f.viewer.ID, []openapi.ContentRef{ref})
	require.NoError(t, err)
	return previews[ref]
}

func TestPromotionMarksProductAndPreview(t *testing.T) {
	f := createFixture(t)

	f.staff.SetPromotion(t, f.product.ID, true).RequireSuccess(t)

	assert.True(t, apptest.Decode[openapi.Product](t, f.viewer.Get(t, f.path)).Promoted)
	assert.True(t, f.resolvePreview(t).Promoted)
}

func TestBrandIsToldThatPromotionEnded(t *testing.T) {
	f := createFixture(t)
	f.staff.SetPromotion(t, f.product.ID, true).RequireSuccess(t)

	f.staff.SetPromotion(t, f.product.ID, false).RequireSuccess(t)

	notices := f.brand.ListModerationNotices(t)
	require.Len(t, notices, 2)
	assert.Equal(t, openapi.ModerationNoticeKindPromotionEnd, notices[0].Kind)
	assert.Equal(t, f.product.Name, notices[0].Excerpt)
}

func TestBrandCannotPromoteItsProduct(t *testing.T) {
	f := createFixture(t)

	f.brand.SetPromotion(t, f.product.ID, true).RequireRefusal(t, http.StatusForbidden)
	f.brand.Patch(t, f.path, apptest.JSON{"promoted": true}).RequireRefusal(t, http.StatusUnprocessableEntity)
}

func TestConcurrentPromotionsAreAuditedOnce(t *testing.T) {
	f := createFixture(t)

	apptest.RunConcurrently(4, func(int) { f.staff.SetPromotion(t, f.product.ID, true).RequireSuccess(t) })

	entries := apptest.ListAll[openapi.AuditEntry](t, f.staff.Client, "/staff/audit")
	require.Len(t, entries, 1)
	assert.Equal(t, "promote", entries[0].Action)
}

func TestPromotionWithoutReasonChangesNothing(t *testing.T) {
	f := createFixture(t)

	response := f.staff.Put(t, "/staff"+f.path+"/promotion", openapi.ProductPromotion{Promoted: true, Reason: " "})

	assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "reason")
	assert.False(t, f.resolvePreview(t).Promoted)
}

func TestStaffSearchFiltersProducts(t *testing.T) {
	f := createFixture(t)
	f.server.CreateMember(t, apptest.WithRole(openapi.RoleBrand)).CreateProduct(t, "Notebook")
	f.staff.SetPromotion(t, f.product.ID, true).RequireSuccess(t)
	for name, query := range map[string]string{
		"name": "query=KRAUTER", "handle": "query=@" + f.brand.Handle, "promotion": "promoted=true",
	} {
		t.Run(name, func(t *testing.T) {
			products := apptest.ListAll[openapi.Product](t, f.staff.Client, "/staff/products?"+query)

			require.Len(t, products, 1)
			assert.Equal(t, f.product.ID, products[0].ID)
		})
	}
}

func TestDisabledPromotionHidesPromotedProduct(t *testing.T) {
	f := createFixture(t, disablePromotion)
	f.viewer.Get(t, f.path).RequireSuccess(t)

	require.NoError(t, f.server.DB.Exec("UPDATE products SET promoted = true").Error)

	f.viewer.Get(t, f.path).RequireRefusal(t, http.StatusNotFound)
	assert.Empty(t, apptest.ListAll[openapi.Product](t, f.viewer.Client, "/users/"+f.brand.ID.String()+"/products"))
	assert.Nil(t, f.resolvePreview(t))
}

func TestDisabledPromotionRefusesNewPromotion(t *testing.T) {
	f := createFixture(t, disablePromotion)

	f.staff.SetPromotion(t, f.product.ID, true).RequireRefusal(t, http.StatusConflict)
}
