package story_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestBrandTagKeepsPositionAndStyle(t *testing.T) {
	f := createFixture(t)
	brand := f.server.CreateMember(t, apptest.WithRole(openapi.RoleBrand))

	story := f.author.CreateStory(t, func(input *openapi.StoryInput) {
		input.Tags = []openapi.StoryTagInput{{TargetID: brand.ID, X: 0.25, Y: 0.8, Style: openapi.StoryTagStyleColour}}
	})

	expected := openapi.StoryTag{
		TargetType: openapi.StoryTagTargetTypeBrand, TargetID: brand.ID, Handle: brand.Handle,
		X: 0.25, Y: 0.8, Style: openapi.StoryTagStyleColour,
	}
	assert.Equal(t, []openapi.StoryTag{expected}, f.viewer.GetStory(t, story.ID).Tags)
}

func TestTagOutsideFrameIsRefused(t *testing.T) {
	f := createFixture(t)
	input := f.author.BuildStoryInput(t, apptest.WithStoryTag(f.viewer.ID))
	input.Tags[0].X = 1.01

	response := f.author.Post(t, "/stories", input)

	assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "tags.0.x")
}

func TestRepeatedTargetIsTaggedOnce(t *testing.T) {
	f := createFixture(t)

	story := f.author.CreateStory(t, apptest.WithStoryTag(f.viewer.ID), apptest.WithStoryTag(f.viewer.ID))

	assert.Len(t, story.Tags, 1)
}

func TestMemberWhoBlocksAuthorIsNotTagged(t *testing.T) {
	f := createFixture(t)
	blocker := f.server.CreateMember(t)
	blocker.BlockUser(t, f.author.ID)

	story := f.author.CreateStory(t, apptest.WithStoryTag(blocker.ID))

	assert.Empty(t, f.viewer.GetStory(t, story.ID).Tags)
}

func TestTagNotifiesTarget(t *testing.T) {
	f := createFixture(t)

	f.author.CreateStory(t, apptest.WithStoryTag(f.viewer.ID))

	assert.Equal(t, 1, countNotifications(t, f.viewer, openapi.NotificationKindTag))
}

func TestTagPutsCardIntoDirectChat(t *testing.T) {
	f := createFixture(t)

	story := f.author.CreateStory(t, apptest.WithStoryTag(f.viewer.ID))

	chats := f.viewer.ListChats(t, openapi.ChatFilterTags)
	require.Len(t, chats, 1)
	assert.Equal(t, story.ID, chats[0].LastMessage.Card.ID)
}

func TestTagOutsideAudienceSendsNothing(t *testing.T) {
	f := createFixture(t)
	outsider := f.server.CreateMember(t)

	f.author.CreateStory(t, apptest.WithStoryForBuddies, apptest.WithStoryTag(outsider.ID))

	assert.Empty(t, outsider.ListNotifications(t))
	assert.Zero(t, f.server.CountRows(t, "messages"))
}

func TestTaggedMemberRemovesOnlyOwnTag(t *testing.T) {
	f := createFixture(t)
	other := f.server.CreateMember(t)
	story := f.author.CreateStory(t, apptest.WithStoryTag(f.viewer.ID), apptest.WithStoryTag(other.ID))

	f.viewer.Delete(t, buildPath(story, "/tags/me")).RequireSuccess(t)

	assert.Equal(t, story.Tags[1:], f.author.GetStory(t, story.ID).Tags)
}

func TestRemovedTagLeavesNotificationsAndTagsFilter(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t, apptest.WithStoryTag(f.viewer.ID))

	f.viewer.Delete(t, buildPath(story, "/tags/me")).RequireSuccess(t)

	assert.Zero(t, countNotifications(t, f.viewer, openapi.NotificationKindTag))
	assert.Empty(t, f.viewer.ListChats(t, openapi.ChatFilterTags))
}

func TestBlockingTheAuthorHidesAnExistingTagFromEveryone(t *testing.T) {
	f := createFixture(t)
	tagged := f.server.CreateMember(t)
	story := f.author.CreateStory(t, apptest.WithStoryTag(tagged.ID))

	tagged.BlockUser(t, f.author.ID)

	assert.Empty(t, f.viewer.GetStory(t, story.ID).Tags)
}

func TestReportingAStoryHidesTheReportersTagFromEveryone(t *testing.T) {
	f := createFixture(t)
	tagged := f.server.CreateMember(t)
	story := f.author.CreateStory(t, apptest.WithStoryTag(tagged.ID))

	tagged.ReportSpam(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindStory, ID: story.ID})

	assert.Empty(t, f.viewer.GetStory(t, story.ID).Tags)
}
