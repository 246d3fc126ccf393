package product_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

type fixture struct {
	server               *apptest.Server
	brand, viewer, staff apptest.Member
	product              openapi.Product
	path                 string
}

func createFixture(t *testing.T, options ...apptest.Option) fixture {
	server := apptest.NewServer(t, options...)
	brand := server.CreateMember(t, apptest.WithRole(openapi.RoleBrand))
	product := brand.CreateProduct(t, "Kräuter planter")
	return fixture{
		server:  server,
		brand:   brand,
		viewer:  server.CreateMember(t),
		staff:   server.CreateMember(t, apptest.WithRole(openapi.RoleModerator)),
		product: product,
		path:    "/products/" + product.ID.String(),
	}
}

func TestRepeatedClientIDReturnsStoredProduct(t *testing.T) {
	f := createFixture(t)
	input := f.brand.BuildProductInput(t, "Notebook")

	first := apptest.Decode[openapi.Product](t, f.brand.Post(t, "/products", input))
	second := apptest.Decode[openapi.Product](t, f.brand.Post(t, "/products", input))

	assert.Equal(t, first.ID, second.ID)
}

func TestMemberCannotCreateProduct(t *testing.T) {
	f := createFixture(t)

	f.viewer.Post(t, "/products", f.viewer.BuildProductInput(t, "Notebook")).RequireRefusal(t, http.StatusForbidden)
}

func TestBrandCannotChangeProductOfAnotherBrand(t *testing.T) {
	f := createFixture(t)
	otherBrand := f.server.CreateMember(t, apptest.WithRole(openapi.RoleBrand))

	otherBrand.Patch(t, f.path, apptest.JSON{"name": "Ours"}).RequireRefusal(t, http.StatusForbidden)
	otherBrand.Delete(t, f.path).RequireRefusal(t, http.StatusForbidden)
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	f := createFixture(t)
	expected := f.product
	expected.Description = "Holds 2 European herbs."

	updated := apptest.Decode[openapi.Product](
		t,
		f.brand.Patch(t, f.path, apptest.JSON{"description": " Holds 2 European herbs. "}),
	)

	assert.Equal(t, expected, updated)
}

func TestInvalidValueIsRefusedOnItsField(t *testing.T) {
	f := createFixture(t)
	for _, testCase := range []struct{ name, field, value string }{
		{"blank name", "name", "  "},
		{"overlong name", "name", strings.Repeat("a", 61)},
		{"price in name", "name", "Planter 19,90 €"},
		{"price in description", "description", "Only 20 Euro"},
		{"link in description", "description", "Order at https://shop.example"},
		{"unknown category", "category", "flowers"},
		{"image of another member", "imageKey", f.viewer.UploadImage(t).Key},
		{"video", "imageKey", f.brand.UploadVideo(t).Key},
		{"empty image key", "imageKey", ""},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			response := f.brand.Patch(t, f.path, apptest.JSON{testCase.field: testCase.value})

			assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, testCase.field)
		})
	}
}

func TestReplacedImageIsNoLongerServed(t *testing.T) {
	f := createFixture(t)

	f.brand.Patch(t, f.path, apptest.JSON{"imageKey": f.brand.UploadImage(t).Key}).RequireSuccess(t)

	f.viewer.Get(t, f.product.ImageURL).RequireRefusal(t, http.StatusNotFound)
}

func TestDeletionRemovesProductAndImage(t *testing.T) {
	f := createFixture(t)

	f.brand.Delete(t, f.path).RequireSuccess(t)

	f.viewer.Get(t, f.path).RequireRefusal(t, http.StatusNotFound)
	f.viewer.Get(t, f.product.ImageURL).RequireRefusal(t, http.StatusNotFound)
}

func TestRevokingBrandRoleHidesProducts(t *testing.T) {
	f := createFixture(t)

	require.NoError(t, f.server.DB.Table("users").Where("id = ?", f.brand.ID).Update("role", openapi.RoleMember).Error)

	f.viewer.Get(t, f.path).RequireRefusal(t, http.StatusNotFound)
}

func TestProductUnderReviewReachesOnlyItsBrand(t *testing.T) {
	f := createFixture(t)

	require.NoError(t, f.server.DB.Exec("UPDATE products SET status = 'hidden'").Error)

	f.brand.Get(t, f.path).RequireSuccess(t)
	f.viewer.Get(t, f.path).RequireRefusal(t, http.StatusNotFound)
}
