package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestLikeNotifiesTheAuthorWithAThumbnail(t *testing.T) {
	f := createFixture(t)

	f.actor.LikePost(t, f.post.ID)

	row := getOnlyNotification(t, f.author)
	assert.Equal(t, openapi.NotificationLink{Kind: openapi.NotificationLinkKindPost, ID: f.post.ID}, row.Link)
	assert.Equal(t, f.actor.ID, row.Actors[0].User.ID)
	assert.NotNil(t, row.Target.Preview.ImageURL)
}

func TestOwnLikeNotifiesNobody(t *testing.T) {
	f := createFixture(t)

	f.author.LikePost(t, f.post.ID)

	assert.Empty(t, f.author.ListNotifications(t))
}

func TestConcurrentLikesMergeIntoOneRow(t *testing.T) {
	f := createFixture(t)

	apptest.RunConcurrently(5, func(int) { f.addLike(t) })

	assert.Equal(t, 5, getOnlyNotification(t, f.author).ActorCount)
}

func TestMergedRowNamesTheNewestActorFirst(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)
	f.server.Clock.Advance(time.Minute)

	f.actor.LikePost(t, f.post.ID)

	assert.Equal(t, f.actor.ID, getOnlyNotification(t, f.author).Actors[0].User.ID)
}

func TestLikeAfterReadingStartsANewRow(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)
	markRead(t, f.author, getOnlyNotification(t, f.author))

	f.addLike(t)

	assert.Len(t, f.author.ListNotifications(t), 2)
	assert.Equal(t, 1, f.author.CountUnreadNotifications(t))
}

func TestUnlikeRemovesTheRow(t *testing.T) {
	f := createFixture(t)

	f.addLike(t).Delete(t, f.postPath+"/like").RequireSuccess(t)

	assert.Empty(t, f.author.ListNotifications(t))
}

func TestLikeAfterUnlikeDoesNotNotifyAgain(t *testing.T) {
	f := createFixture(t)
	liker := f.addLike(t)
	markRead(t, f.author, getOnlyNotification(t, f.author))

	liker.Delete(t, f.postPath+"/like").RequireSuccess(t)
	liker.LikePost(t, f.post.ID)

	assert.True(t, getOnlyNotification(t, f.author).Read)
}

func TestMergedRowOmitsABlockedActor(t *testing.T) {
	f := createFixture(t)
	f.actor.LikePost(t, f.post.ID)

	f.author.BlockUser(t, f.addLike(t).ID)

	row := getOnlyNotification(t, f.author)
	assert.Equal(t, 1, row.ActorCount)
	assert.Len(t, row.Actors, 1)
}

func TestActorCountStopsAtItsLimit(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)
	require.NoError(t, f.server.DB.Exec(`
		INSERT INTO notification_actors
		SELECT gen_random_uuid(), notification_id, actor_id, retracted, created_at
		FROM notification_actors, generate_series(1, 10000)`).Error)

	assert.Equal(t, 1001, getOnlyNotification(t, f.author).ActorCount)
}
