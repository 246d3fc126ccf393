package notification_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestMentionInACommentNotifiesInAnyLetterCase(t *testing.T) {
	f := createFixture(t)

	f.author.CreateComment(t, f.post.ID, "Look, @"+strings.ToUpper(f.actor.Handle)+"!")

	assert.Equal(t, openapi.NotificationKindTag, getOnlyNotification(t, f.actor).Kind)
}

func TestCommentThatMentionsThePostAuthorMakesOneRow(t *testing.T) {
	f := createFixture(t)

	f.actor.CreateComment(t, f.post.ID, "Lovely, @"+f.author.Handle)

	assert.Equal(t, openapi.NotificationKindComment, getOnlyNotification(t, f.author).Kind)
}

func TestMentionAddedByAnEditNotifiesOnce(t *testing.T) {
	f := createFixture(t)

	for _, greeting := range []string{"Thanks @", "Thank you @"} {
		f.author.Patch(t, f.postPath, apptest.JSON{"caption": greeting + f.actor.Handle}).RequireSuccess(t)
	}

	assert.Len(t, f.actor.ListNotifications(t), 1)
}

func TestMentionOutsideTheAudienceIsNotRecorded(t *testing.T) {
	f := createFixture(t)

	f.author.CreatePost(t, apptest.WithBuddiesAudience, apptest.WithCaption("@"+f.actor.Handle))

	assert.Zero(t, f.server.CountRows(t, "notifications"))
}

func TestOnlyTheFirstTenMentionsNotify(t *testing.T) {
	f := createFixture(t)
	var mentions []string
	for range 11 {
		mentions = append(mentions, "@"+f.server.CreateMember(t).Handle)
	}

	f.author.CreatePost(t, apptest.WithCaption(strings.Join(mentions, " ")))

	assert.Equal(t, 10, f.server.CountRows(t, "notifications"))
}

func TestMentionRemovedByAnEditRemovesTheRow(t *testing.T) {
	f := createFixture(t)
	f.author.Patch(t, f.postPath, apptest.JSON{"caption": "Thanks @" + f.actor.Handle}).RequireSuccess(t)

	f.author.Patch(t, f.postPath, apptest.JSON{"caption": "Thanks"}).RequireSuccess(t)

	assert.Empty(t, f.actor.ListNotifications(t))
}
