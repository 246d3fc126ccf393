package story_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestCreateStoryKeepsVideoPosterAndAltText(t *testing.T) {
	f := createFixture(t)
	input := openapi.StoryInput{
		ClientID:  "c1",
		MediaKey:  new(f.author.UploadVideo(t).Key),
		PosterKey: new(f.author.UploadImage(t).Key),
		AltText:   new(" Fog "),
	}

	created := apptest.Decode[openapi.Story](t, f.author.Post(t, "/stories", input))

	media := f.viewer.GetStory(t, created.ID).Media
	assert.Equal(t, openapi.MediaTypeVideo, media.Type)
	assert.NotNil(t, media.ThumbnailURL)
	assert.Equal(t, new("Fog"), media.AltText)
}

func TestCreateStoryRefusesMissingContent(t *testing.T) {
	f := createFixture(t)

	response := f.author.Post(t, "/stories", openapi.StoryInput{ClientID: "c1"})

	assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "mediaKey")
}

func TestCreateStoryRefusesMediaTogetherWithSharedRef(t *testing.T) {
	f := createFixture(t)
	input := f.author.BuildStoryInput(t)
	input.SharedRef = &openapi.ContentRef{Kind: openapi.ContentKindPost, ID: f.author.CreatePost(t).ID}

	f.author.Post(t, "/stories", input).RequireRefusal(t, http.StatusUnprocessableEntity)
}

func TestCreateStoryRefusesAnotherMembersUpload(t *testing.T) {
	f := createFixture(t)

	response := f.author.Post(t, "/stories", f.viewer.BuildStoryInput(t))

	assert.Equal(t, "media_unavailable", response.RequireRefusal(t, http.StatusUnprocessableEntity).Code)
}

func TestCreateStoryRefusesHiddenSharedRef(t *testing.T) {
	f := createFixture(t)
	post := f.server.CreateMember(t).CreatePost(t, apptest.WithBuddiesAudience)
	input := f.author.BuildStoryInput(t, apptest.WithSharedRef(openapi.ContentKindPost, post.ID))

	f.author.Post(t, "/stories", input).RequireRefusal(t, http.StatusNotFound)
}

func TestConcurrentRepeatsStoreOneStory(t *testing.T) {
	f := createFixture(t)
	input := f.author.BuildStoryInput(t, apptest.WithStoryTag(f.viewer.ID))

	apptest.RunConcurrently(5, func(int) { f.author.Post(t, "/stories", input).RequireSuccess(t) })

	assert.Equal(t, 1, f.server.CountRows(t, "stories"))
	assert.Equal(t, 1, f.server.CountRows(t, "messages"))
}

func TestCreateStoryRefusesFiftyFirstActiveStory(t *testing.T) {
	f := createFixture(t)
	withCard := apptest.WithSharedRef(openapi.ContentKindPost, f.author.CreatePost(t).ID)
	for range 50 {
		f.author.CreateStory(t, withCard)
	}

	response := f.author.Post(t, "/stories", f.author.BuildStoryInput(t, withCard))

	assert.Equal(t, "too_many_stories", response.RequireRefusal(t, http.StatusUnprocessableEntity).Code)
}

func TestDeleteStoryRemovesItAndItsMedia(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	f.author.Delete(t, buildPath(story, "")).RequireSuccess(t)

	f.author.Get(t, buildPath(story, "")).RequireRefusal(t, http.StatusNotFound)
	f.viewer.Get(t, story.Media.URL).RequireRefusal(t, http.StatusNotFound)
}

func TestOnlyAuthorDeletesStory(t *testing.T) {
	f := createFixture(t)
	story := f.author.CreateStory(t)

	f.viewer.Delete(t, buildPath(story, "")).RequireRefusal(t, http.StatusNotFound)
}
