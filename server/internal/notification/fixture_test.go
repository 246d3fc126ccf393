package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

// fixture is a post, its author, and another member who acts on it.
type fixture struct {
	server        *apptest.Server
	author, actor apptest.Member
	post          openapi.Post
	postPath      string
}

func createFixture(t *testing.T, options ...apptest.Option) fixture {
	t.Helper()
	server := apptest.NewServer(t, options...)
	author := server.CreateMember(t)
	post := author.CreatePost(t)
	return fixture{
		server:   server,
		author:   author,
		actor:    server.CreateMember(t),
		post:     post,
		postPath: "/posts/" + post.ID.String(),
	}
}

// addLike likes the post as a new member, and returns that member.
func (f fixture) addLike(t *testing.T) apptest.Member {
	t.Helper()
	liker := f.server.CreateMember(t)
	liker.LikePost(t, f.post.ID)
	return liker
}

// enqueueMessagePush announces a message from the actor to the author.
func (f fixture) enqueueMessagePush(t *testing.T) {
	t.Helper()
	push := notification.MessagePush{ChatID: uuid.New(), SenderID: f.actor.ID, RecipientIDs: []uuid.UUID{f.author.ID}}
	require.NoError(t, f.server.App.Notifications.EnqueueMessagePush(f.server.DB, push))
}

func getOnlyNotification(t *testing.T, member apptest.Member) openapi.Notification {
	t.Helper()
	notifications := member.ListNotifications(t)
	require.Len(t, notifications, 1)
	return notifications[0]
}

func listKinds(
	t *testing.T,
	member apptest.Member,
	topic openapi.NotificationTopic,
) (kinds []openapi.NotificationKind) {
	t.Helper()
	for _, item := range apptest.ListAll[openapi.Notification](t, member.Client, "/notifications?topic="+string(topic)) {
		kinds = append(kinds, item.Kind)
	}
	return kinds
}

func markRead(t *testing.T, member apptest.Member, newest openapi.Notification) {
	t.Helper()
	member.Post(t, "/notifications/read", apptest.JSON{"throughSequenceNumber": newest.SequenceNumber}).RequireSuccess(t)
}

func updateSettings(t *testing.T, member apptest.Member, update apptest.JSON) openapi.NotificationSettings {
	t.Helper()
	return apptest.Decode[openapi.NotificationSettings](t, member.Patch(t, "/me/notification-settings", update))
}
