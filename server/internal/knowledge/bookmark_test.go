package knowledge_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func buildBookmarkPath(work openapi.Work) string {
	return "/bookmarks/" + string(work.Kind) + "/" + work.ID.String()
}

func (f fixture) addBookmark(t *testing.T, work openapi.Work) {
	t.Helper()
	f.reader.Put(t, buildBookmarkPath(work), nil).RequireSuccess(t)
}

func (f fixture) listBookmarks(t *testing.T) []openapi.Bookmark {
	t.Helper()
	return apptest.ListAll[openapi.Bookmark](t, f.reader.Client, "/bookmarks")
}

func TestBookmarksHoldFullContentNewestFirst(t *testing.T) {
	f := newFixture(t)
	article := f.publishArticle(t, "Balcony")
	recipe := f.moderator.PublishStaffWork(t, apptest.BuildRecipeContent("Pesto"))
	f.addBookmark(t, recipe)
	f.Clock.Advance(time.Minute)
	f.addBookmark(t, article)

	bookmarks := f.listBookmarks(t)

	require.Len(t, bookmarks, 2)
	assert.Equal(t, "A body.", bookmarks[0].Article.Body)
	assert.Equal(t, *recipe.Content.Steps, bookmarks[1].Recipe.Steps)
}

func TestRepeatedBookmarkIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	work := f.publishArticle(t, "Balcony")

	apptest.RunConcurrently(3, func(int) { f.addBookmark(t, work) })

	assert.Len(t, f.listBookmarks(t), 1)
}

func TestBookmarkIsPrivateToItsMember(t *testing.T) {
	f := newFixture(t)
	work := f.publishArticle(t, "Balcony")

	f.addBookmark(t, work)

	assert.True(t, f.reader.GetArticle(t, work.ID).Bookmarked)
	assert.False(t, f.author.GetArticle(t, work.ID).Bookmarked)
}

func TestRemovingBookmarkIsIdempotent(t *testing.T) {
	f := newFixture(t)
	work := f.publishArticle(t, "Balcony")
	f.addBookmark(t, work)

	f.reader.Delete(t, buildBookmarkPath(work)).RequireSuccess(t)
	f.reader.Delete(t, buildBookmarkPath(work)).RequireSuccess(t)

	assert.Empty(t, f.listBookmarks(t))
}

func TestDraftCannotBeBookmarked(t *testing.T) {
	f := newFixture(t)
	draft := f.author.CreateDraft(t, apptest.BuildArticleContent("Private"))

	f.reader.Put(t, buildBookmarkPath(draft), nil).RequireRefusal(t, http.StatusNotFound)
}
