package httpapi

import (
	"context"

	"sepal/server/internal/editorial"
	"sepal/server/internal/openapi"
)

// EditorialHandlers serves the review and the staff's editors.
type EditorialHandlers struct {
	Editorial *editorial.Service
}

func (h EditorialHandlers) ListStaffWorks(
	ctx context.Context,
	request openapi.ListStaffWorksRequestObject,
) (openapi.ListStaffWorksResponseObject, error) {
	page, err := h.Editorial.ListStaffWorks(ctx, request.Params)
	return openapi.ListStaffWorks200JSONResponse(page), err
}

func (h EditorialHandlers) CreateStaffWork(
	ctx context.Context,
	request openapi.CreateStaffWorkRequestObject,
) (openapi.CreateStaffWorkResponseObject, error) {
	work, err := h.Editorial.CreateStaffWork(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreateStaffWork201JSONResponse(work), err
}

func (h EditorialHandlers) GetStaffWork(
	ctx context.Context,
	request openapi.GetStaffWorkRequestObject,
) (openapi.GetStaffWorkResponseObject, error) {
	preview, err := h.Editorial.GetWorkPreview(ctx, request.ID)
	return openapi.GetStaffWork200JSONResponse(preview), err
}

func (h EditorialHandlers) SaveStaffWork(
	ctx context.Context,
	request openapi.SaveStaffWorkRequestObject,
) (openapi.SaveStaffWorkResponseObject, error) {
	work, err := h.Editorial.SaveStaffWork(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveStaffWork200JSONResponse(work), err
}

func (h EditorialHandlers) PublishWork(
	ctx context.Context,
	request openapi.PublishWorkRequestObject,
) (openapi.PublishWorkResponseObject, error) {
	work, err := h.Editorial.PublishWork(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.PublishWork200JSONResponse(work), err
}

func (h EditorialHandlers) ReturnWork(
	ctx context.Context,
	request openapi.ReturnWorkRequestObject,
) (openapi.ReturnWorkResponseObject, error) {
	work, err := h.Editorial.ReturnWork(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.ReturnWork200JSONResponse(work), err
}

func (h EditorialHandlers) UnpublishWork(
	ctx context.Context,
	request openapi.UnpublishWorkRequestObject,
) (openapi.UnpublishWorkResponseObject, error) {
	return openapi.UnpublishWork204Response{}, h.Editorial.UnpublishWork(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h EditorialHandlers) SetWorkFeatured(
	ctx context.Context,
	request openapi.SetWorkFeaturedRequestObject,
) (openapi.SetWorkFeaturedResponseObject, error) {
	work, err := h.Editorial.SetWorkFeatured(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SetWorkFeatured200JSONResponse(work), err
}

func (h EditorialHandlers) DeleteStaffWork(
	ctx context.Context,
	request openapi.DeleteStaffWorkRequestObject,
) (openapi.DeleteStaffWorkResponseObject, error) {
	return openapi.DeleteStaffWork204Response{}, h.Editorial.DeleteStaffWork(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h EditorialHandlers) SaveTerpene(
	ctx context.Context,
	request openapi.SaveTerpeneRequestObject,
) (openapi.SaveTerpeneResponseObject, error) {
	terpene, err := h.Editorial.SaveTerpene(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveTerpene200JSONResponse(terpene), err
}

func (h EditorialHandlers) DeleteTerpene(
	ctx context.Context,
	request openapi.DeleteTerpeneRequestObject,
) (openapi.DeleteTerpeneResponseObject, error) {
	return openapi.DeleteTerpene204Response{}, h.Editorial.DeleteTerpene(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h EditorialHandlers) SaveCannabinoid(
	ctx context.Context,
	request openapi.SaveCannabinoidRequestObject,
) (openapi.SaveCannabinoidResponseObject, error) {
	cannabinoid, err := h.Editorial.SaveCannabinoid(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveCannabinoid200JSONResponse(cannabinoid), err
}

func (h EditorialHandlers) DeleteCannabinoid(
	ctx context.Context,
	request openapi.DeleteCannabinoidRequestObject,
) (openapi.DeleteCannabinoidResponseObject, error) {
	return openapi.DeleteCannabinoid204Response{}, h.Editorial.DeleteCannabinoid(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h EditorialHandlers) ListSafetyAlerts(
	ctx context.Context,
	request openapi.ListSafetyAlertsRequestObject,
) (openapi.ListSafetyAlertsResponseObject, error) {
	page, err := h.Editorial.ListAlerts(ctx, request.Params.Query, request.Params.Cursor)
	return openapi.ListSafetyAlerts200JSONResponse(page), err
}

func (h EditorialHandlers) SaveSafetyAlert(
	ctx context.Context,
	request openapi.SaveSafetyAlertRequestObject,
) (openapi.SaveSafetyAlertResponseObject, error) {
	alert, err := h.Editorial.SaveAlert(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveSafetyAlert200JSONResponse(alert), err
}

func (h EditorialHandlers) ExpireSafetyAlert(
	ctx context.Context,
	request openapi.ExpireSafetyAlertRequestObject,
) (openapi.ExpireSafetyAlertResponseObject, error) {
	return openapi.ExpireSafetyAlert204Response{}, h.Editorial.ExpireAlert(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}
