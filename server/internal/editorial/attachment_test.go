package editorial_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func (f fixture) publishWithCover(t *testing.T) openapi.Work {
	t.Helper()
	content := apptest.BuildArticleContent("Original")
	content.Cover = &openapi.MediaInput{Key: f.author.UploadImage(t).Key}
	return f.author.CreatePublishedWork(t, content)
}

func TestCoverMustBeAnOwnImage(t *testing.T) {
	f := newFixture(t)
	draft := f.createDraft(t)

	for _, key := range []string{f.moderator.UploadImage(t).Key, f.author.UploadVideo(t).Key} {
		draft.Content.Cover = &openapi.MediaInput{Key: key}
		assert.Equal(t, []string{"content.cover"}, listInvalidFields(t, f.saveTitle(t, draft, "Edited")))
	}
}

func TestEditKeepsThePublishedCover(t *testing.T) {
	f := newFixture(t)
	edited := decodeWork(t, f.saveTitle(t, f.publishWithCover(t), "Edited"))

	republished := f.moderator.PublishWork(t, f.author.SubmitWork(t, edited))

	f.Get(t, republished.Cover.URL).RequireSuccess(t)
}

func TestReplacedCoverIsServedUntilTheEditIsPublished(t *testing.T) {
	f := newFixture(t)
	published := f.publishWithCover(t)
	published.Content.Cover = &openapi.MediaInput{Key: f.author.UploadImage(t).Key}

	submission := f.author.SubmitWork(t, decodeWork(t, f.saveTitle(t, published, "Edited")))
	f.Get(t, published.Cover.URL).RequireSuccess(t)

	f.moderator.PublishWork(t, submission)
	assert.Equal(t, http.StatusNotFound, f.Get(t, published.Cover.URL).Status)
}

func TestDeletedWorkAndItsCoverAreGone(t *testing.T) {
	f := newFixture(t)
	published := f.publishWithCover(t)

	f.author.Delete(t, buildOwnPath(published)).RequireSuccess(t)

	assert.Zero(t, f.CountRows(t, "works"))
	assert.Equal(t, http.StatusNotFound, f.Get(t, published.Cover.URL).Status)
}
