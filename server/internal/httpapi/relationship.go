package httpapi

import (
	"context"

	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/relationship"
)

// RelationshipHandlers serves follows, buddies and blocks.
type RelationshipHandlers struct {
	Relationships *relationship.Service
}

func (h RelationshipHandlers) FollowUser(
	ctx context.Context,
	request openapi.FollowUserRequestObject,
) (openapi.FollowUserResponseObject, error) {
	state, err := h.Relationships.FollowUser(ctx, getViewerID(ctx), request.ID)
	return openapi.FollowUser200JSONResponse(state), err
}

func (h RelationshipHandlers) UnfollowUser(
	ctx context.Context,
	request openapi.UnfollowUserRequestObject,
) (openapi.UnfollowUserResponseObject, error) {
	state, err := h.Relationships.UnfollowUser(ctx, getViewerID(ctx), request.ID)
	return openapi.UnfollowUser200JSONResponse(state), err
}

func (h RelationshipHandlers) AddBuddy(
	ctx context.Context,
	request openapi.AddBuddyRequestObject,
) (openapi.AddBuddyResponseObject, error) {
	state, err := h.Relationships.AddBuddy(ctx, getViewerID(ctx), request.ID, model.BuddySourceRequest)
	return openapi.AddBuddy200JSONResponse(state), err
}

func (h RelationshipHandlers) RemoveBuddy(
	ctx context.Context,
	request openapi.RemoveBuddyRequestObject,
) (openapi.RemoveBuddyResponseObject, error) {
	state, err := h.Relationships.RemoveBuddy(ctx, getViewerID(ctx), request.ID)
	return openapi.RemoveBuddy200JSONResponse(state), err
}

func (h RelationshipHandlers) BlockUser(
	ctx context.Context,
	request openapi.BlockUserRequestObject,
) (openapi.BlockUserResponseObject, error) {
	return openapi.BlockUser204Response{}, h.Relationships.BlockUser(ctx, getViewerID(ctx), request.ID)
}

func (h RelationshipHandlers) UnblockUser(
	ctx context.Context,
	request openapi.UnblockUserRequestObject,
) (openapi.UnblockUserResponseObject, error) {
	return openapi.UnblockUser204Response{}, h.Relationships.UnblockUser(ctx, getViewerID(ctx), request.ID)
}
