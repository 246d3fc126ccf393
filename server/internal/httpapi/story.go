package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/story"
)

// StoryHandlers serves stories, their views, hearts and tags, the rail and the archive.
type StoryHandlers struct {
	Stories *story.Service
}

func (h StoryHandlers) CreateStory(
	ctx context.Context,
	request openapi.CreateStoryRequestObject,
) (openapi.CreateStoryResponseObject, error) {
	created, err := h.Stories.CreateStory(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreateStory201JSONResponse(created), err
}

func (h StoryHandlers) GetStory(
	ctx context.Context,
	request openapi.GetStoryRequestObject,
) (openapi.GetStoryResponseObject, error) {
	found, err := h.Stories.GetStory(ctx, getViewerID(ctx), request.ID)
	return openapi.GetStory200JSONResponse(found), err
}

func (h StoryHandlers) DeleteStory(
	ctx context.Context,
	request openapi.DeleteStoryRequestObject,
) (openapi.DeleteStoryResponseObject, error) {
	return openapi.DeleteStory204Response{}, h.Stories.DeleteStory(ctx, getViewerID(ctx), request.ID)
}

func (h StoryHandlers) ListStoryRail(
	ctx context.Context,
	_ openapi.ListStoryRailRequestObject,
) (openapi.ListStoryRailResponseObject, error) {
	page, err := h.Stories.ListRail(ctx, getViewerID(ctx))
	return openapi.ListStoryRail200JSONResponse(page), err
}

func (h StoryHandlers) ListUserStories(
	ctx context.Context,
	request openapi.ListUserStoriesRequestObject,
) (openapi.ListUserStoriesResponseObject, error) {
	page, err := h.Stories.ListUserStories(ctx, getViewerID(ctx), request.ID)
	return openapi.ListUserStories200JSONResponse(page), err
}

func (h StoryHandlers) ListArchivedStories(
	ctx context.Context,
	request openapi.ListArchivedStoriesRequestObject,
) (openapi.ListArchivedStoriesResponseObject, error) {
	page, err := h.Stories.ListArchivedStories(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListArchivedStories200JSONResponse(page), err
}

func (h StoryHandlers) ViewStory(
	ctx context.Context,
	request openapi.ViewStoryRequestObject,
) (openapi.ViewStoryResponseObject, error) {
	return openapi.ViewStory204Response{}, h.Stories.ViewStory(ctx, getViewerID(ctx), request.ID)
}

func (h StoryHandlers) HeartStory(
	ctx context.Context,
	request openapi.HeartStoryRequestObject,
) (openapi.HeartStoryResponseObject, error) {
	return openapi.HeartStory204Response{}, h.Stories.SetHearted(ctx, getViewerID(ctx), request.ID, true)
}

func (h StoryHandlers) UnheartStory(
	ctx context.Context,
	request openapi.UnheartStoryRequestObject,
) (openapi.UnheartStoryResponseObject, error) {
	return openapi.UnheartStory204Response{}, h.Stories.SetHearted(ctx, getViewerID(ctx), request.ID, false)
}

func (h StoryHandlers) ListStoryViewers(
	ctx context.Context,
	request openapi.ListStoryViewersRequestObject,
) (openapi.ListStoryViewersResponseObject, error) {
	page, err := h.Stories.ListViewers(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListStoryViewers200JSONResponse(page), err
}

func (h StoryHandlers) RemoveOwnStoryTag(
	ctx context.Context,
	request openapi.RemoveOwnStoryTagRequestObject,
) (openapi.RemoveOwnStoryTagResponseObject, error) {
	return openapi.RemoveOwnStoryTag204Response{}, h.Stories.RemoveOwnTag(ctx, getViewerID(ctx), request.ID)
}
