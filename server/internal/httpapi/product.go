package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/product"
)

// ProductHandlers serves brands' products and their promotion.
type ProductHandlers struct {
	Products *product.Service
}

func (h ProductHandlers) ListBrandProducts(
	ctx context.Context,
	request openapi.ListBrandProductsRequestObject,
) (openapi.ListBrandProductsResponseObject, error) {
	page, err := h.Products.ListBrandProducts(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListBrandProducts200JSONResponse(page), err
}

func (h ProductHandlers) GetProduct(
	ctx context.Context,
	request openapi.GetProductRequestObject,
) (openapi.GetProductResponseObject, error) {
	found, err := h.Products.GetProduct(ctx, getViewerID(ctx), request.ID)
	return openapi.GetProduct200JSONResponse(found), err
}

func (h ProductHandlers) CreateProduct(
	ctx context.Context,
	request openapi.CreateProductRequestObject,
) (openapi.CreateProductResponseObject, error) {
	created, err := h.Products.CreateProduct(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreateProduct201JSONResponse(created), err
}

func (h ProductHandlers) UpdateProduct(
	ctx context.Context,
	request openapi.UpdateProductRequestObject,
) (openapi.UpdateProductResponseObject, error) {
	updated, err := h.Products.UpdateProduct(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.UpdateProduct200JSONResponse(updated), err
}

func (h ProductHandlers) DeleteProduct(
	ctx context.Context,
	request openapi.DeleteProductRequestObject,
) (openapi.DeleteProductResponseObject, error) {
	return openapi.DeleteProduct204Response{}, h.Products.DeleteProduct(ctx, getViewerID(ctx), request.ID)
}

func (h ProductHandlers) SearchProducts(
	ctx context.Context,
	request openapi.SearchProductsRequestObject,
) (openapi.SearchProductsResponseObject, error) {
	page, err := h.Products.SearchProducts(ctx, request.Params)
	return openapi.SearchProducts200JSONResponse(page), err
}

func (h ProductHandlers) SetProductPromotion(
	ctx context.Context,
	request openapi.SetProductPromotionRequestObject,
) (openapi.SetProductPromotionResponseObject, error) {
	updated, err := h.Products.SetPromotion(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SetProductPromotion200JSONResponse(updated), err
}
