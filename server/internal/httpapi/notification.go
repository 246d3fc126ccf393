package httpapi

import (
	"context"

	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

// NotificationHandlers serves notifications, push settings and push tokens.
type NotificationHandlers struct {
	Notifications *notification.Service
}

func (h NotificationHandlers) ListNotifications(
	ctx context.Context,
	request openapi.ListNotificationsRequestObject,
) (openapi.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getViewerID(ctx), request.Params.Topic, request.Params.Cursor)
	return openapi.ListNotifications200JSONResponse(page), err
}

func (h NotificationHandlers) CountUnreadNotifications(
	ctx context.Context,
	_ openapi.CountUnreadNotificationsRequestObject,
) (openapi.CountUnreadNotificationsResponseObject, error) {
	unread, err := h.Notifications.CountUnread(ctx, getViewerID(ctx))
	return openapi.CountUnreadNotifications200JSONResponse(unread), err
}

func (h NotificationHandlers) MarkNotificationsRead(
	ctx context.Context,
	request openapi.MarkNotificationsReadRequestObject,
) (openapi.MarkNotificationsReadResponseObject, error) {
	unread, err := h.Notifications.MarkRead(ctx, getViewerID(ctx), request.Body.ThroughSequenceNumber)
	return openapi.MarkNotificationsRead200JSONResponse(unread), err
}

func (h NotificationHandlers) GetNotificationSettings(
	ctx context.Context,
	_ openapi.GetNotificationSettingsRequestObject,
) (openapi.GetNotificationSettingsResponseObject, error) {
	settings, err := h.Notifications.GetSettings(ctx, getViewerID(ctx))
	return openapi.GetNotificationSettings200JSONResponse(settings), err
}

func (h NotificationHandlers) UpdateNotificationSettings(
	ctx context.Context,
	request openapi.UpdateNotificationSettingsRequestObject,
) (openapi.UpdateNotificationSettingsResponseObject, error) {
	settings, err := h.Notifications.UpdateSettings(ctx, getViewerID(ctx), *request.Body)
	return openapi.UpdateNotificationSettings200JSONResponse(settings), err
}

func (h NotificationHandlers) RegisterPushToken(
	ctx context.Context,
	request openapi.RegisterPushTokenRequestObject,
) (openapi.RegisterPushTokenResponseObject, error) {
	return openapi.RegisterPushToken204Response{}, h.Notifications.RegisterToken(
		ctx,
		getPrincipal(ctx),
		request.Body.Token,
	)
}
