package editorial_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/content"
	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func (f fixture) importSmallLibrary(t *testing.T) {
	t.Helper()
	library := content.Library{
		Articles: []content.Document{
			{
				Slug:    "basics",
				Title:   "Original",
				Summary: "A summary.",
				Body:    "A body.",
				Section: new(openapi.ArticleSectionBasics),
			},
		},
		Cannabinoids: []content.Cannabinoid{
			{Slug: "cbga", Name: "CBGA", FullName: "Cannabigerolic acid", Notes: "A root."},
		},
	}
	require.NoError(t, f.App.Editorial.ImportLibrary(t.Context(), library, f.App.Media))
}

// The subtests share one import, because it re-encodes every cover.
func TestImportOfStarterContent(t *testing.T) {
	f := newFixture(t)
	library, err := content.LoadLibrary()
	require.NoError(t, err)

	require.NoError(t, f.App.ImportContent(t.Context()))

	t.Run("publishes every entry", func(t *testing.T) {
		assert.Len(t, listWorkIDs(t, f.moderator, "/staff/works?status=published&kind=article"), len(library.Articles))
		assert.Len(t, apptest.ListAll[openapi.Recipe](t, f.author.Client, "/recipes"), len(library.Recipes))
		assert.Len(t, apptest.ListAll[openapi.Terpene](t, f.author.Client, "/terpenes"), len(library.Terpenes))
		assert.Len(t, apptest.ListAll[openapi.Cannabinoid](t, f.author.Client, "/cannabinoids"), len(library.Cannabinoids))
	})

	t.Run("serves the files of each episode", func(t *testing.T) {
		episodes := apptest.ListAll[openapi.ArticleSummary](t, f.author.Client, "/articles?section=video")
		require.NotEmpty(t, episodes)
		for _, article := range episodes {
			assert.Equal(t, http.StatusOK, f.Get(t, article.Episode.Video.URL).Status)
			assert.Equal(t, http.StatusOK, f.Get(t, article.Cover.URL).Status)
		}
	})

	t.Run("adds nothing when repeated", func(t *testing.T) {
		expectedRowCounts := map[string]int{}
		for _, table := range []string{"works", "terpenes", "cannabinoids", "quiz_questions", "media"} {
			expectedRowCounts[table] = f.CountRows(t, table)
		}
		expectedFileCount := f.CountMediaFiles(t)

		require.NoError(t, f.App.ImportContent(t.Context()))

		for table, expected := range expectedRowCounts {
			assert.Equal(t, expected, f.CountRows(t, table), table)
		}
		assert.Equal(t, expectedFileCount, f.CountMediaFiles(t))
	})
}

func TestImportKeepsStaffEdits(t *testing.T) {
	f := newFixture(t)
	f.importSmallLibrary(t)
	work := apptest.ListAll[openapi.Work](t, f.moderator.Client, "/staff/works")[0]
	f.moderator.PublishWork(t, decodeWork(t, f.saveTitleAsStaff(t, work, "Corrected")))

	f.importSmallLibrary(t)

	assert.Equal(t, "Corrected", f.author.GetArticle(t, work.ID).Title)
}

func TestImportDoesNotRestoreWhatStaffDeleted(t *testing.T) {
	f := newFixture(t)
	f.importSmallLibrary(t)
	work := apptest.ListAll[openapi.Work](t, f.moderator.Client, "/staff/works")[0]
	cannabinoid := apptest.ListAll[openapi.Cannabinoid](t, f.moderator.Client, "/cannabinoids")[0]
	f.moderator.Post(t, buildStaffPath(work)+"/delete", staffReason).RequireSuccess(t)
	f.moderator.Post(t, "/staff/cannabinoids/"+cannabinoid.ID.String()+"/delete", staffReason).RequireSuccess(t)

	f.importSmallLibrary(t)

	assert.Zero(t, f.CountRows(t, "works"))
	assert.Zero(t, f.CountRows(t, "cannabinoids"))
}
