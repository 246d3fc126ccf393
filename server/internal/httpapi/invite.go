package httpapi

import (
	"context"

	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/relationship"
)

// InviteHandlers serves invite codes.
type InviteHandlers struct {
	Invites *relationship.InviteService
}

func (h InviteHandlers) IssueInvite(
	ctx context.Context,
	_ openapi.IssueInviteRequestObject,
) (openapi.IssueInviteResponseObject, error) {
	invite, err := h.Invites.IssueInvite(ctx, getViewerID(ctx))
	return openapi.IssueInvite200JSONResponse(invite), err
}

func (h InviteHandlers) RevokeInvites(
	ctx context.Context,
	_ openapi.RevokeInvitesRequestObject,
) (openapi.RevokeInvitesResponseObject, error) {
	return openapi.RevokeInvites204Response{}, h.Invites.RevokeInvites(ctx, getViewerID(ctx))
}

func (h InviteHandlers) GetInviteOwner(
	ctx context.Context,
	request openapi.GetInviteOwnerRequestObject,
) (openapi.GetInviteOwnerResponseObject, error) {
	owner, err := h.Invites.GetInviteOwner(ctx, getViewerID(ctx), request.Code)
	return openapi.GetInviteOwner200JSONResponse(owner), err
}

func (h InviteHandlers) RedeemInvite(
	ctx context.Context,
	request openapi.RedeemInviteRequestObject,
) (openapi.RedeemInviteResponseObject, error) {
	state, err := h.Invites.RedeemInvite(ctx, getViewerID(ctx), request.Code, model.BuddySource(request.Body.Source))
	return openapi.RedeemInvite200JSONResponse(state), err
}
