package httpapi

import (
	"context"

	"sepal/server/internal/chat"
	"sepal/server/internal/openapi"
)

// ChatHandlers serves chats, messages and shares.
type ChatHandlers struct {
	Chats *chat.Service
}

func (h ChatHandlers) ListChats(
	ctx context.Context,
	request openapi.ListChatsRequestObject,
) (openapi.ListChatsResponseObject, error) {
	page, err := h.Chats.ListChats(ctx, getViewerID(ctx), request.Params)
	return openapi.ListChats200JSONResponse(page), err
}

func (h ChatHandlers) CreateChat(
	ctx context.Context,
	request openapi.CreateChatRequestObject,
) (openapi.CreateChatResponseObject, error) {
	created, err := h.Chats.CreateChat(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreateChat201JSONResponse(created), err
}

func (h ChatHandlers) GetChatCounts(
	ctx context.Context,
	_ openapi.GetChatCountsRequestObject,
) (openapi.GetChatCountsResponseObject, error) {
	counts, err := h.Chats.CountChats(ctx, getViewerID(ctx))
	return openapi.GetChatCounts200JSONResponse(counts), err
}

func (h ChatHandlers) GetChat(
	ctx context.Context,
	request openapi.GetChatRequestObject,
) (openapi.GetChatResponseObject, error) {
	detail, err := h.Chats.GetChat(ctx, getViewerID(ctx), request.ID)
	return openapi.GetChat200JSONResponse(detail), err
}

func (h ChatHandlers) UpdateGroup(
	ctx context.Context,
	request openapi.UpdateGroupRequestObject,
) (openapi.UpdateGroupResponseObject, error) {
	return openapi.UpdateGroup204Response{}, h.Chats.UpdateGroup(ctx, getViewerID(ctx), request.ID, *request.Body)
}

func (h ChatHandlers) AddGroupMembers(
	ctx context.Context,
	request openapi.AddGroupMembersRequestObject,
) (openapi.AddGroupMembersResponseObject, error) {
	return openapi.AddGroupMembers204Response{}, h.Chats.AddMembers(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.MemberIds,
	)
}

func (h ChatHandlers) RemoveGroupMember(
	ctx context.Context,
	request openapi.RemoveGroupMemberRequestObject,
) (openapi.RemoveGroupMemberResponseObject, error) {
	return openapi.RemoveGroupMember204Response{}, h.Chats.RemoveMember(ctx, getViewerID(ctx), request.ID, request.UserID)
}

func (h ChatHandlers) RemoveHiddenGroupMembers(
	ctx context.Context,
	request openapi.RemoveHiddenGroupMembersRequestObject,
) (openapi.RemoveHiddenGroupMembersResponseObject, error) {
	return openapi.RemoveHiddenGroupMembers204Response{}, h.Chats.RemoveHiddenMembers(ctx, getViewerID(ctx), request.ID)
}

func (h ChatHandlers) TransferGroupAdmin(
	ctx context.Context,
	request openapi.TransferGroupAdminRequestObject,
) (openapi.TransferGroupAdminResponseObject, error) {
	return openapi.TransferGroupAdmin204Response{}, h.Chats.TransferAdmin(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.UserID,
	)
}

func (h ChatHandlers) AcceptChatRequest(
	ctx context.Context,
	request openapi.AcceptChatRequestRequestObject,
) (openapi.AcceptChatRequestResponseObject, error) {
	return openapi.AcceptChatRequest204Response{}, h.Chats.AcceptRequest(ctx, getViewerID(ctx), request.ID)
}

func (h ChatHandlers) DeclineChatRequest(
	ctx context.Context,
	request openapi.DeclineChatRequestRequestObject,
) (openapi.DeclineChatRequestResponseObject, error) {
	return openapi.DeclineChatRequest204Response{}, h.Chats.DeclineRequest(ctx, getViewerID(ctx), request.ID)
}

func (h ChatHandlers) MuteChat(
	ctx context.Context,
	request openapi.MuteChatRequestObject,
) (openapi.MuteChatResponseObject, error) {
	return openapi.MuteChat204Response{}, h.Chats.SetMuted(ctx, getViewerID(ctx), request.ID, true)
}

func (h ChatHandlers) UnmuteChat(
	ctx context.Context,
	request openapi.UnmuteChatRequestObject,
) (openapi.UnmuteChatResponseObject, error) {
	return openapi.UnmuteChat204Response{}, h.Chats.SetMuted(ctx, getViewerID(ctx), request.ID, false)
}

func (h ChatHandlers) ListMessages(
	ctx context.Context,
	request openapi.ListMessagesRequestObject,
) (openapi.ListMessagesResponseObject, error) {
	page, err := h.Chats.ListMessages(ctx, getViewerID(ctx), request.ID, request.Params.Cursor)
	return openapi.ListMessages200JSONResponse(page), err
}

func (h ChatHandlers) ListChatChanges(
	ctx context.Context,
	request openapi.ListChatChangesRequestObject,
) (openapi.ListChatChangesResponseObject, error) {
	changes, err := h.Chats.ListChanges(ctx, getViewerID(ctx), request.ID, request.Params.After)
	return openapi.ListChatChanges200JSONResponse(changes), err
}

func (h ChatHandlers) SendMessage(
	ctx context.Context,
	request openapi.SendMessageRequestObject,
) (openapi.SendMessageResponseObject, error) {
	message, err := h.Chats.SendMessage(ctx, getViewerID(ctx), *request.Body)
	return openapi.SendMessage201JSONResponse(message), err
}

func (h ChatHandlers) ShareCard(
	ctx context.Context,
	request openapi.ShareCardRequestObject,
) (openapi.ShareCardResponseObject, error) {
	messages, err := h.Chats.ShareCard(ctx, getViewerID(ctx), *request.Body)
	return openapi.ShareCard201JSONResponse{Items: messages}, err
}
