package notification_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

func TestEachFilterListsOnlyItsKind(t *testing.T) {
	f := createFixture(t)
	f.actor.LikePost(t, f.post.ID)
	f.actor.FollowUser(t, f.author.ID)
	f.actor.CreateComment(t, f.post.ID, "Which soil is that?")
	f.actor.CreatePost(t, apptest.WithCaption("@"+f.author.Handle))
	f.actor.AddBuddy(t, f.author.ID)

	expectedKinds := map[openapi.NotificationTopic]openapi.NotificationKind{
		"likes": "like", "followers": "follow", "comments": "comment", "tags": "tag", "buddies": "buddyRequest",
	}
	for topic, kind := range expectedKinds {
		assert.Equal(t, []openapi.NotificationKind{kind}, listKinds(t, f.author, topic))
	}
}

func TestCommentRowQuotesTheComment(t *testing.T) {
	f := createFixture(t)

	f.actor.CreateComment(t, f.post.ID, "Which soil is that?")

	assert.Equal(t, "Which soil is that?", getOnlyNotification(t, f.author).Text)
}

func TestRowOfAHiddenSourceIsNeitherListedNorCounted(t *testing.T) {
	hideSource := map[string]func(t *testing.T, f fixture, comment openapi.Comment){
		"deleted post": func(t *testing.T, f fixture, _ openapi.Comment) { f.author.Delete(t, f.postPath).RequireSuccess(t) },
		"deleted comment": func(t *testing.T, f fixture, comment openapi.Comment) {
			f.actor.Delete(t, "/comments/"+comment.ID.String()).RequireSuccess(t)
		},
		"comment under review": func(t *testing.T, f fixture, _ openapi.Comment) {
			require.NoError(t, f.server.DB.Exec("UPDATE comments SET status = 'hidden'").Error)
		},
		"blocking actor": func(t *testing.T, f fixture, _ openapi.Comment) { f.actor.BlockUser(t, f.author.ID) },
	}
	for name, hide := range hideSource {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)

			hide(t, f, f.actor.CreateComment(t, f.post.ID, "Lovely"))

			assert.Empty(t, f.author.ListNotifications(t))
			assert.Zero(t, f.author.CountUnreadNotifications(t))
		})
	}
}

func TestMarkReadKeepsALaterRowUnread(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)
	loaded := getOnlyNotification(t, f.author)
	f.actor.FollowUser(t, f.author.ID)

	markRead(t, f.author, loaded)

	assert.Equal(t, 1, f.author.CountUnreadNotifications(t))
}

func TestMarkReadKeepsARowUnreadThatGrewLater(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)
	loaded := getOnlyNotification(t, f.author)
	f.addLike(t)

	markRead(t, f.author, loaded)

	assert.False(t, getOnlyNotification(t, f.author).Read)
}

func TestMarkReadLeavesOtherMembersRows(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)

	markRead(t, f.actor, getOnlyNotification(t, f.author))

	assert.Equal(t, 1, f.author.CountUnreadNotifications(t))
}

func TestFullPageTakesAtMostFiveStatements(t *testing.T) {
	f := createFixture(t)
	for range pagination.PageSize + 1 {
		f.actor.CreateComment(t, f.post.ID, "Lovely")
	}
	require.Len(t, f.author.ListNotifications(t), pagination.PageSize+1)

	statementCount := f.server.CountStatements(func() { f.author.Get(t, "/notifications").RequireSuccess(t) })

	assert.LessOrEqual(t, statementCount, 5)
}

func TestDecisionNamesNoActorAndOpensItsSubject(t *testing.T) {
	f := createFixture(t)
	decision := notification.Decision{
		Kind:        openapi.NotificationKindModerationNotice,
		RecipientID: f.author.ID,
		SubjectID:   uuid.New(),
	}

	require.NoError(t, f.server.App.Notifications.RecordDecision(f.server.DB, decision))

	row := getOnlyNotification(t, f.author)
	assert.Empty(t, row.Actors)
	assert.Equal(
		t,
		openapi.NotificationLink{Kind: openapi.NotificationLinkKindModerationNotice, ID: decision.SubjectID},
		row.Link,
	)
}

func TestRowsAreDeletedAfterNinetyDays(t *testing.T) {
	f := createFixture(t)
	f.addLike(t)
	f.server.Clock.Advance(24 * time.Hour)
	f.actor.FollowUser(t, f.author.ID)
	f.server.Clock.Advance(89 * 24 * time.Hour)

	f.server.RunScheduledJobs(t)

	assert.Equal(t, openapi.NotificationKindFollow, getOnlyNotification(t, f.author).Kind)
}
