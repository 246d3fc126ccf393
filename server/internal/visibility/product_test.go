package visibility_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sepal/server/internal/openapi"
)

// createProduct makes the owner a brand and adds a product.
func (f fixture) createProduct(t *testing.T) openapi.Product {
	require.NoError(t, f.server.DB.Table("users").Where("id = ?", f.owner.ID).Update("role", openapi.RoleBrand).Error)
	return f.owner.CreateProduct(t, "Planter")
}

var productSurfaces = []surface{
	{"product", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/products/"+f.createProduct(t).ID.String(), f.owner.Handle)
	}},
	{"brand's products", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, "/users/"+f.owner.ID.String()+"/products", f.createProduct(t).ID.String())
	}},
	{"product card", false, func(t *testing.T, f fixture) probe {
		return f.probeRead(t, f.shareCard(t, openapi.ContentKindProduct, f.createProduct(t).ID)+"/messages", "preview")
	}},
}
