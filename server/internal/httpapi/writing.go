package httpapi

import (
	"context"

	"sepal/server/internal/editorial"
	"sepal/server/internal/openapi"
)

// WritingHandlers serves an author's own articles and recipes.
type WritingHandlers struct {
	Editorial *editorial.Service
}

func (h WritingHandlers) ListOwnWorks(
	ctx context.Context,
	request openapi.ListOwnWorksRequestObject,
) (openapi.ListOwnWorksResponseObject, error) {
	page, err := h.Editorial.ListOwnWorks(ctx, getViewerID(ctx), request.Params)
	return openapi.ListOwnWorks200JSONResponse(page), err
}

func (h WritingHandlers) CreateOwnWork(
	ctx context.Context,
	request openapi.CreateOwnWorkRequestObject,
) (openapi.CreateOwnWorkResponseObject, error) {
	work, err := h.Editorial.CreateOwnWork(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreateOwnWork201JSONResponse(work), err
}

func (h WritingHandlers) GetOwnWork(
	ctx context.Context,
	request openapi.GetOwnWorkRequestObject,
) (openapi.GetOwnWorkResponseObject, error) {
	work, err := h.Editorial.GetOwnWork(ctx, getViewerID(ctx), request.ID)
	return openapi.GetOwnWork200JSONResponse(work), err
}

func (h WritingHandlers) SaveOwnWork(
	ctx context.Context,
	request openapi.SaveOwnWorkRequestObject,
) (openapi.SaveOwnWorkResponseObject, error) {
	work, err := h.Editorial.SaveOwnWork(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveOwnWork200JSONResponse(work), err
}

func (h WritingHandlers) DeleteOwnWork(
	ctx context.Context,
	request openapi.DeleteOwnWorkRequestObject,
) (openapi.DeleteOwnWorkResponseObject, error) {
	return openapi.DeleteOwnWork204Response{}, h.Editorial.DeleteOwnWork(ctx, getViewerID(ctx), request.ID)
}

func (h WritingHandlers) SubmitOwnWork(
	ctx context.Context,
	request openapi.SubmitOwnWorkRequestObject,
) (openapi.SubmitOwnWorkResponseObject, error) {
	work, err := h.Editorial.SubmitOwnWork(ctx, getViewerID(ctx), request.ID)
	return openapi.SubmitOwnWork200JSONResponse(work), err
}

func (h WritingHandlers) WithdrawOwnWork(
	ctx context.Context,
	request openapi.WithdrawOwnWorkRequestObject,
) (openapi.WithdrawOwnWorkResponseObject, error) {
	work, err := h.Editorial.WithdrawOwnWork(ctx, getViewerID(ctx), request.ID)
	return openapi.WithdrawOwnWork200JSONResponse(work), err
}

func (h WritingHandlers) DiscardOwnWorkChanges(
	ctx context.Context,
	request openapi.DiscardOwnWorkChangesRequestObject,
) (openapi.DiscardOwnWorkChangesResponseObject, error) {
	work, err := h.Editorial.DiscardOwnWorkChanges(ctx, getViewerID(ctx), request.ID)
	return openapi.DiscardOwnWorkChanges200JSONResponse(work), err
}
