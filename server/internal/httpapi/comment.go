package httpapi

import (
	"context"

	"sepal/server/internal/comment"
	"sepal/server/internal/openapi"
)

// CommentHandlers serves comments.
type CommentHandlers struct {
	Comments *comment.Service
}

func (h CommentHandlers) ListComments(
	ctx context.Context,
	request openapi.ListCommentsRequestObject,
) (openapi.ListCommentsResponseObject, error) {
	page, err := h.Comments.ListComments(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListComments200JSONResponse(page), err
}

func (h CommentHandlers) CreateComment(
	ctx context.Context,
	request openapi.CreateCommentRequestObject,
) (openapi.CreateCommentResponseObject, error) {
	created, err := h.Comments.CreateComment(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.CreateComment201JSONResponse(created), err
}

func (h CommentHandlers) DeleteComment(
	ctx context.Context,
	request openapi.DeleteCommentRequestObject,
) (openapi.DeleteCommentResponseObject, error) {
	return openapi.DeleteComment204Response{}, h.Comments.DeleteComment(ctx, getViewerID(ctx), request.ID)
}
