package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/post"
	"sepal/server/internal/text"
)

// PostHandlers serves posts, likes, hashtags and feeds.
type PostHandlers struct {
	Posts *post.Service
}

func (h PostHandlers) CreatePost(
	ctx context.Context,
	request openapi.CreatePostRequestObject,
) (openapi.CreatePostResponseObject, error) {
	created, err := h.Posts.CreatePost(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreatePost201JSONResponse(created), err
}

func (h PostHandlers) GetPost(
	ctx context.Context,
	request openapi.GetPostRequestObject,
) (openapi.GetPostResponseObject, error) {
	found, err := h.Posts.GetPost(ctx, getViewerID(ctx), request.ID)
	return openapi.GetPost200JSONResponse(found), err
}

func (h PostHandlers) UpdatePost(
	ctx context.Context,
	request openapi.UpdatePostRequestObject,
) (openapi.UpdatePostResponseObject, error) {
	updated, err := h.Posts.UpdatePost(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.UpdatePost200JSONResponse(updated), err
}

func (h PostHandlers) DeletePost(
	ctx context.Context,
	request openapi.DeletePostRequestObject,
) (openapi.DeletePostResponseObject, error) {
	return openapi.DeletePost204Response{}, h.Posts.DeletePost(ctx, getViewerID(ctx), request.ID)
}

func (h PostHandlers) LikePost(
	ctx context.Context,
	request openapi.LikePostRequestObject,
) (openapi.LikePostResponseObject, error) {
	state, err := h.Posts.LikePost(ctx, getViewerID(ctx), request.ID)
	return openapi.LikePost200JSONResponse(state), err
}

func (h PostHandlers) UnlikePost(
	ctx context.Context,
	request openapi.UnlikePostRequestObject,
) (openapi.UnlikePostResponseObject, error) {
	state, err := h.Posts.UnlikePost(ctx, getViewerID(ctx), request.ID)
	return openapi.UnlikePost200JSONResponse(state), err
}

func (h PostHandlers) ListPostLikers(
	ctx context.Context,
	request openapi.ListPostLikersRequestObject,
) (openapi.ListPostLikersResponseObject, error) {
	page, err := h.Posts.ListLikers(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListPostLikers200JSONResponse(page), err
}

func (h PostHandlers) ListFeedPosts(
	ctx context.Context,
	request openapi.ListFeedPostsRequestObject,
) (openapi.ListFeedPostsResponseObject, error) {
	page, err := h.Posts.ListFeedPosts(ctx, getViewerID(ctx), request.Feed, request.Params.Cursor)
	return openapi.ListFeedPosts200JSONResponse(page), err
}

func (h PostHandlers) ListUserPosts(
	ctx context.Context,
	request openapi.ListUserPostsRequestObject,
) (openapi.ListUserPostsResponseObject, error) {
	page, err := h.Posts.ListUserPosts(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListUserPosts200JSONResponse(page), err
}

func (h PostHandlers) SuggestHashtags(
	ctx context.Context,
	request openapi.SuggestHashtagsRequestObject,
) (openapi.SuggestHashtagsResponseObject, error) {
	page, err := h.Posts.SuggestHashtags(ctx, getViewerID(ctx), text.CleanQuery(request.Params.Query))
	return openapi.SuggestHashtags200JSONResponse(page), err
}

func (h PostHandlers) ListHashtagPosts(
	ctx context.Context,
	request openapi.ListHashtagPostsRequestObject,
) (openapi.ListHashtagPostsResponseObject, error) {
	page, err := h.Posts.ListHashtagPosts(ctx, getViewerID(ctx), request.Tag, request.Params.Cursor)
	return openapi.ListHashtagPosts200JSONResponse(page), err
}
