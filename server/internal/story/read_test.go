package story_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestRailListsOwnThenUnseenThenSeen(t *testing.T) {
	f := createFixture(t)
	followed := f.server.CreateMember(t)
	f.viewer.FollowUser(t, followed.ID)
	f.viewer.CreateStory(t)
	followed.CreateStory(t)
	f.server.Clock.Advance(time.Minute)

	f.viewer.Put(t, buildPath(f.author.CreateStory(t), "/view"), nil).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{f.viewer.ID, followed.ID, f.author.ID}, listRailAuthorIDs(t, f.viewer))
}

func TestRailOmitsUnrelatedMembers(t *testing.T) {
	f := createFixture(t)

	f.server.CreateMember(t).CreateStory(t)

	assert.Empty(t, listRailAuthorIDs(t, f.viewer))
}

func TestRailEntryStaysUnseenWhileOneStoryIsUnseen(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)
	f.author.CreateStory(t)

	f.viewer.Put(t, buildPath(story, "/view"), nil).RequireSuccess(t)

	rail := apptest.ListAll[openapi.StoryRailEntry](t, f.viewer.Client, "/stories/rail")
	require.Len(t, rail, 1)
	assert.True(t, rail[0].HasUnseen)
}

func TestUserStoriesAreListedOldestFirst(t *testing.T) {
	f := createFixture(t)

	expected := []uuid.UUID{f.author.CreateStory(t).ID, f.author.CreateStory(t).ID}

	assert.Equal(t, expected, listStoryIDs(t, f.viewer, "/users/"+f.author.ID.String()+"/stories"))
}

func TestUserStoriesTakeAtMostFiveStatements(t *testing.T) {
	f := createFixture(t)
	for range 4 {
		f.author.CreateStory(
			t,
			apptest.WithSharedRef(openapi.ContentKindPost, f.author.CreatePost(t).ID),
			apptest.WithStoryTag(f.viewer.ID),
		)
	}

	statementCount := f.server.CountStatements(
		func() { listStoryIDs(t, f.author, "/users/"+f.author.ID.String()+"/stories") },
	)

	assert.LessOrEqual(t, statementCount, 5)
}

func TestArchivePagesNewestFirst(t *testing.T) {
	f := createFixture(t)
	withCard := apptest.WithSharedRef(openapi.ContentKindPost, f.author.CreatePost(t).ID)
	var expected []uuid.UUID
	for range 23 {
		expected = append([]uuid.UUID{f.author.CreateStory(t, withCard).ID}, expected...)
	}

	f.server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, expected, listStoryIDs(t, f.author, "/stories/archive"))
}
