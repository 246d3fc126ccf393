package story_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func countNotifications(t *testing.T, member apptest.Member, kind openapi.NotificationKind) (count int) {
	for _, notification := range member.ListNotifications(t) {
		if notification.Kind == kind {
			count++
		}
	}
	return count
}

func TestViewersListShowsHeart(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	f.viewer.Put(t, buildPath(story, "/heart"), nil).RequireSuccess(t)

	views := f.listViews(t, story)
	require.Len(t, views, 1)
	assert.Equal(t, f.viewer.ID, views[0].Viewer.ID)
	assert.True(t, views[0].Hearted)
}

func TestRepeatedViewKeepsHeart(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)
	f.viewer.Put(t, buildPath(story, "/heart"), nil).RequireSuccess(t)

	f.viewer.Put(t, buildPath(story, "/view"), nil).RequireSuccess(t)

	assert.True(t, f.viewer.GetStory(t, story.ID).Hearted)
}

func TestConcurrentHeartsCountAndNotifyOnce(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	apptest.RunConcurrently(5, func(int) { f.viewer.Put(t, buildPath(story, "/heart"), nil).RequireSuccess(t) })

	assert.Equal(t, new(1), f.author.GetStory(t, story.ID).HeartCount)
	assert.Equal(t, 1, countNotifications(t, f.author, openapi.NotificationKindStoryHeart))
}

func TestUnheartLeavesOnlyTheView(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)
	f.viewer.Put(t, buildPath(story, "/heart"), nil).RequireSuccess(t)

	f.viewer.Delete(t, buildPath(story, "/heart")).RequireSuccess(t)

	stored := f.author.GetStory(t, story.ID)
	assert.Equal(t, new(1), stored.ViewCount)
	assert.Equal(t, new(0), stored.HeartCount)
	assert.Zero(t, countNotifications(t, f.author, openapi.NotificationKindStoryHeart))
}

func TestAuthorsOwnViewIsNotListed(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	f.author.Put(t, buildPath(story, "/view"), nil).RequireSuccess(t)

	assert.True(t, f.author.GetStory(t, story.ID).Seen)
	assert.Empty(t, f.listViews(t, story))
}

func TestAuthorCannotHeartOwnStory(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	f.author.Put(t, buildPath(story, "/heart"), nil).RequireRefusal(t, http.StatusUnprocessableEntity)
}

func TestOnlyAuthorSeesViewersAndCounts(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	f.viewer.Get(t, buildPath(story, "/viewers")).RequireRefusal(t, http.StatusNotFound)
	stored := f.viewer.GetStory(t, story.ID)
	assert.Nil(t, stored.ViewCount)
	assert.Nil(t, stored.HeartCount)
}

func TestViewCountOmitsBlockedViewer(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)
	f.viewer.Put(t, buildPath(story, "/heart"), nil).RequireSuccess(t)

	f.author.BlockUser(t, f.viewer.ID)

	assert.Equal(t, new(0), f.author.GetStory(t, story.ID).ViewCount)
}
