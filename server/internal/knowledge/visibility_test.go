package knowledge_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestHiddenArticleIsAbsentFromEveryRead(t *testing.T) {
	setModerationStatus := func(status string) func(*testing.T, fixture, uuid.UUID) {
		return func(t *testing.T, f fixture, _ uuid.UUID) {
			require.NoError(t, f.DB.Exec("UPDATE works SET status = ?", status).Error)
		}
	}
	cases := map[string]func(*testing.T, fixture, uuid.UUID){
		"reader blocks author": func(t *testing.T, f fixture, _ uuid.UUID) { f.reader.BlockUser(t, f.author.ID) },
		"author blocks reader": func(t *testing.T, f fixture, _ uuid.UUID) { f.author.BlockUser(t, f.reader.ID) },
		"unpublished":          func(t *testing.T, f fixture, workID uuid.UUID) { f.moderator.UnpublishWork(t, workID) },
		"under review":         setModerationStatus("hidden"),
		"removed":              setModerationStatus("removed"),
		"reported by reader": func(t *testing.T, f fixture, workID uuid.UUID) {
			f.reader.ReportSpam(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindArticle, ID: workID})
		},
	}
	for name, hideArticle := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			work := f.author.CreatePublishedWork(t, apptest.BuildArticleContent("Balcony"))
			f.addBookmark(t, work)
			terpene := apptest.BuildTerpeneInput("Pinene", openapi.AromaSegmentPine)
			terpene.RelatedArticleID = &work.ID
			require.NotNil(t, f.moderator.CreateTerpene(t, terpene).RelatedArticle)

			hideArticle(t, f, work.ID)

			f.reader.Get(t, "/articles/"+work.ID.String()).RequireRefusal(t, http.StatusNotFound)
			assert.Empty(t, f.listArticles(t, "/articles"))
			assert.Empty(t, apptest.Decode[openapi.KnowledgeHub](t, f.reader.Get(t, "/knowledge/hub")).Latest)
			assert.Empty(t, f.listBookmarks(t))
			assert.Empty(t, f.searchContent(t, "balcony"))
			assert.Nil(t, f.resolvePreview(t, work))
			assert.Nil(t, apptest.ListAll[openapi.Terpene](t, f.reader.Client, "/terpenes")[0].RelatedArticle)
		})
	}
}

func TestArticleOfDeletedAccountLosesItsNameAtOnce(t *testing.T) {
	f := newFixture(t)
	work := f.author.CreatePublishedWork(t, apptest.BuildArticleContent("Balcony"))
	require.Equal(t, f.author.ID, f.reader.GetArticle(t, work.ID).Author.ID)

	require.NoError(t, f.DB.Exec("UPDATE users SET deleted_at = ? WHERE id = ?", f.Clock.Now(), f.author.ID).Error)

	article := f.reader.GetArticle(t, work.ID)
	assert.Equal(t, "A former member", article.Byline)
	assert.Nil(t, article.Author)
}

func TestPublishedCoverOutlivesItsAuthor(t *testing.T) {
	f := newFixture(t)
	content := apptest.BuildArticleContent("Balcony")
	content.Cover = &openapi.MediaInput{Key: f.author.UploadImage(t).Key}
	work := f.author.CreatePublishedWork(t, content)

	require.NoError(t, f.DB.Exec("DELETE FROM users WHERE id = ?", f.author.ID).Error)

	f.reader.Get(t, f.reader.GetArticle(t, work.ID).Cover.URL).RequireSuccess(t)
}

func TestDraftIsDeletedWithItsAuthor(t *testing.T) {
	f := newFixture(t)
	f.author.CreateDraft(t, apptest.BuildArticleContent("Private"))

	require.NoError(t, f.DB.Exec("DELETE FROM users WHERE id = ?", f.author.ID).Error)

	assert.Zero(t, f.CountRows(t, "work_revisions"))
}

func TestCardsShowTitleAndDuration(t *testing.T) {
	f := newFixture(t)
	article := f.publishArticle(t, "Balcony")
	recipe := f.moderator.PublishStaffWork(t, apptest.BuildRecipeContent("Pesto"))

	assert.Equal(t, &openapi.ContentPreview{Title: "Balcony", Detail: "1 min read"}, f.resolvePreview(t, article))
	assert.Equal(t, &openapi.ContentPreview{Title: "Pesto", Detail: "20 min"}, f.resolvePreview(t, recipe))
}

func (f fixture) resolvePreview(t *testing.T, work openapi.Work) *openapi.ContentPreview {
	t.Helper()
	ref := openapi.ContentRef{Kind: openapi.ContentKind(work.Kind), ID: work.ID}
	previews, err := f.App.Cards.ResolvePreviews(f.DB, f.reader.ID, []openapi.ContentRef{ref})
	require.NoError(t, err)
	return previews[ref]
}
