package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

// ListNotifications returns every notification that the member sees, newest first.
func (m Member) ListNotifications(t *testing.T) []openapi.Notification {
	t.Helper()
	return ListAll[openapi.Notification](t, m.Client, "/notifications")
}

// CountUnreadNotifications returns the number on the member's badge.
func (m Member) CountUnreadNotifications(t *testing.T) int {
	t.Helper()
	return Decode[openapi.UnreadNotifications](t, m.Get(t, "/notifications/unread-count")).UnreadCount
}

// EnablePush grants the push consent, registers a new token and returns it.
func (m Member) EnablePush(t *testing.T) string {
	t.Helper()
	token := "ExponentPushToken[" + uuid.NewString() + "]"
	m.SetConsent(t, openapi.ConsentKindPush, true)
	m.Put(t, "/me/push-token", openapi.PushTokenInput{Token: token}).RequireSuccess(t)
	return token
}

// DeliverPushes runs the queued jobs and returns every message sent to token so far, oldest first.
func (s *Server) DeliverPushes(t *testing.T, token string) []notification.PushMessage {
	t.Helper()
	s.RunJobs(t)
	return s.pusher.ListMessages(token)
}
