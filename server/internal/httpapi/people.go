package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
)

// PeopleHandlers serves the lists of followers, buddies and blocked members.
type PeopleHandlers struct {
	Profiles *profile.Service
}

func (h PeopleHandlers) ListFollowers(
	ctx context.Context,
	request openapi.ListFollowersRequestObject,
) (openapi.ListFollowersResponseObject, error) {
	page, err := h.Profiles.ListFollowers(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListFollowers200JSONResponse(page), err
}

func (h PeopleHandlers) ListFollowees(
	ctx context.Context,
	request openapi.ListFolloweesRequestObject,
) (openapi.ListFolloweesResponseObject, error) {
	page, err := h.Profiles.ListFollowees(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListFollowees200JSONResponse(page), err
}

func (h PeopleHandlers) ListBuddies(
	ctx context.Context,
	request openapi.ListBuddiesRequestObject,
) (openapi.ListBuddiesResponseObject, error) {
	page, err := h.Profiles.ListBuddies(ctx, getViewerID(ctx), request.State, request.Params.Cursor)
	return openapi.ListBuddies200JSONResponse(page), err
}

func (h PeopleHandlers) ListBlockedUsers(
	ctx context.Context,
	request openapi.ListBlockedUsersRequestObject,
) (openapi.ListBlockedUsersResponseObject, error) {
	page, err := h.Profiles.ListBlockedUsers(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListBlockedUsers200JSONResponse(page), err
}
