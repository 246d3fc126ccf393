package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/post"
	"sepal/server/internal/spot"
)

// SpotHandlers serves the map, its spots, and their upkeep by staff.
type SpotHandlers struct {
	Spots *spot.Service
	Posts *post.Service
}

func (h SpotHandlers) GetMapMarkers(
	ctx context.Context,
	request openapi.GetMapMarkersRequestObject,
) (openapi.GetMapMarkersResponseObject, error) {
	markers, err := h.Spots.GetMapMarkers(ctx, getViewerID(ctx), request.Params)
	return openapi.GetMapMarkers200JSONResponse(markers), err
}

func (h SpotHandlers) ListSpots(
	ctx context.Context,
	request openapi.ListSpotsRequestObject,
) (openapi.ListSpotsResponseObject, error) {
	page, err := h.Spots.ListSpots(ctx, getViewerID(ctx), request.Params)
	return openapi.ListSpots200JSONResponse(page), err
}

func (h SpotHandlers) CreateSpot(
	ctx context.Context,
	request openapi.CreateSpotRequestObject,
) (openapi.CreateSpotResponseObject, error) {
	created, err := h.Spots.CreateSpot(ctx, getViewerID(ctx), getPrincipal(ctx).Role, *request.Body)
	return openapi.CreateSpot201JSONResponse(created), err
}

func (h SpotHandlers) GetSpot(
	ctx context.Context,
	request openapi.GetSpotRequestObject,
) (openapi.GetSpotResponseObject, error) {
	found, err := h.Spots.GetSpot(ctx, getViewerID(ctx), request.ID)
	return openapi.GetSpot200JSONResponse(found), err
}

func (h SpotHandlers) UpdateSpot(
	ctx context.Context,
	request openapi.UpdateSpotRequestObject,
) (openapi.UpdateSpotResponseObject, error) {
	updated, err := h.Spots.UpdateSpot(ctx, getViewerID(ctx), getPrincipal(ctx).Role, request.ID, *request.Body)
	return openapi.UpdateSpot200JSONResponse(updated), err
}

func (h SpotHandlers) DeleteSpot(
	ctx context.Context,
	request openapi.DeleteSpotRequestObject,
) (openapi.DeleteSpotResponseObject, error) {
	return openapi.DeleteSpot204Response{}, h.Spots.DeleteSpot(ctx, getViewerID(ctx), request.ID)
}

func (h SpotHandlers) ListSpotPosts(
	ctx context.Context,
	request openapi.ListSpotPostsRequestObject,
) (openapi.ListSpotPostsResponseObject, error) {
	page, err := h.Posts.ListSpotPosts(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListSpotPosts200JSONResponse(page), err
}

func (h SpotHandlers) ListStaffSpots(
	ctx context.Context,
	request openapi.ListStaffSpotsRequestObject,
) (openapi.ListStaffSpotsResponseObject, error) {
	page, err := h.Spots.ListStaffSpots(ctx, request.Params)
	return openapi.ListStaffSpots200JSONResponse(page), err
}

func (h SpotHandlers) SaveStaffSpot(
	ctx context.Context,
	request openapi.SaveStaffSpotRequestObject,
) (openapi.SaveStaffSpotResponseObject, error) {
	saved, err := h.Spots.SaveStaffSpot(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveStaffSpot200JSONResponse(saved), err
}

func (h SpotHandlers) DeleteStaffSpot(
	ctx context.Context,
	request openapi.DeleteStaffSpotRequestObject,
) (openapi.DeleteStaffSpotResponseObject, error) {
	return openapi.DeleteStaffSpot204Response{}, h.Spots.DeleteStaffSpot(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h SpotHandlers) PreviewSpotImport(
	ctx context.Context,
	request openapi.PreviewSpotImportRequestObject,
) (openapi.PreviewSpotImportResponseObject, error) {
	plan, err := h.Spots.PreviewImport(ctx, request.Body.File)
	return openapi.PreviewSpotImport200JSONResponse(plan), err
}

func (h SpotHandlers) ImportSpots(
	ctx context.Context,
	request openapi.ImportSpotsRequestObject,
) (openapi.ImportSpotsResponseObject, error) {
	result, err := h.Spots.ImportSpots(ctx, getViewerID(ctx), *request.Body)
	return openapi.ImportSpots200JSONResponse(result), err
}
