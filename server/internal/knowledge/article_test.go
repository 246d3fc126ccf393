package knowledge_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

func TestReadingTimeRoundsUp(t *testing.T) {
	f := newFixture(t)
	content := apptest.BuildArticleContent("Long")
	content.Body = strings.Repeat("word ", 401)

	work := f.moderator.PublishStaffWork(t, content)

	assert.Equal(t, 3, f.reader.GetArticle(t, work.ID).ReadingMinutes)
}

func TestArticleByStaffDoesNotNameTheModerator(t *testing.T) {
	f := newFixture(t)

	article := f.reader.GetArticle(t, f.publishArticle(t, "Basics").ID)

	assert.Equal(t, "Sepal editors", article.Byline)
	assert.Nil(t, article.Author)
}

func TestArticleListWithoutSectionOmitsMythsAndRecipes(t *testing.T) {
	f := newFixture(t)
	f.publishArticle(t, "Article")
	f.moderator.PublishStaffWork(t, apptest.BuildMythContent("Myth"))
	f.moderator.PublishStaffWork(t, apptest.BuildRecipeContent("Recipe"))

	assert.Equal(t, []string{"Article"}, collectTitles(f.listArticles(t, "/articles")))
}

func TestArticlePagesHoldEachArticleOnceNewestFirst(t *testing.T) {
	f := newFixture(t)
	var expectedTitles []string
	for index := range pagination.PageSize + 1 {
		expectedTitles = slices.Insert(expectedTitles, 0, f.publishArticle(t, strconv.Itoa(index)).Content.Title)
	}

	assert.Equal(t, expectedTitles, collectTitles(f.listArticles(t, "/articles?section=basics")))
}

func TestMythCheckHasClaimVerdictAndReason(t *testing.T) {
	f := newFixture(t)
	f.moderator.PublishStaffWork(t, apptest.BuildMythContent("A claim"))

	expected := &openapi.MythCheck{Claim: "A claim", Verdict: openapi.MythVerdictUntrue, Reason: "A summary."}
	assert.Equal(t, expected, f.listArticles(t, "/articles?section=myth")[0].Myth)
}

func TestEpisodesAreListedByNumber(t *testing.T) {
	f := newFixture(t)
	for _, number := range []int{2, 10, 1} {
		f.moderator.PublishStaffWork(t, f.moderator.BuildEpisodeContent(t, strconv.Itoa(number), number))
	}

	assert.Equal(t, []string{"1", "2", "10"}, collectTitles(f.listArticles(t, "/articles?section=video")))
}

func TestNextEpisodeSkipsAnUnpublishedOne(t *testing.T) {
	f := newFixture(t)
	first := f.moderator.PublishStaffWork(t, f.moderator.BuildEpisodeContent(t, "First", 1))
	f.moderator.CreateStaffDraft(t, f.moderator.BuildEpisodeContent(t, "Second", 2))
	third := f.moderator.PublishStaffWork(t, f.moderator.BuildEpisodeContent(t, "Third", 3))

	assert.Equal(t, third.ID, f.reader.GetArticle(t, first.ID).NextEpisode.ID)
	assert.Nil(t, f.reader.GetArticle(t, third.ID).NextEpisode)
}

func TestRecipeKeepsStepsAndTimers(t *testing.T) {
	f := newFixture(t)
	content := apptest.BuildRecipeContent("Pesto")
	work := f.author.CreatePublishedWork(t, content)

	recipe := apptest.Decode[openapi.Recipe](t, f.reader.Get(t, "/recipes/"+work.ID.String()))

	assert.Equal(t, *content.Steps, recipe.Steps)
}

func TestHubSeparatesFeaturedFromLatest(t *testing.T) {
	f := newFixture(t)
	f.publishArticle(t, "Other")
	path := "/staff/works/" + f.publishArticle(t, "Featured").ID.String() + "/featured"
	f.moderator.Put(t, path, openapi.WorkFeatureUpdate{Featured: true, Reason: apptest.StaffReason}).RequireSuccess(t)

	hub := apptest.Decode[openapi.KnowledgeHub](t, f.reader.Get(t, "/knowledge/hub"))

	assert.Equal(t, []string{"Featured"}, collectTitles(hub.Featured))
	assert.Equal(t, []string{"Other"}, collectTitles(hub.Latest))
}

func TestTerpenesAreGroupedByAromaFamily(t *testing.T) {
	f := newFixture(t)
	floral := f.moderator.CreateTerpene(t, apptest.BuildTerpeneInput("Linalool", openapi.AromaSegmentFloral))
	pine := f.moderator.CreateTerpene(t, apptest.BuildTerpeneInput("Pinene", openapi.AromaSegmentPine))

	assert.Equal(t, []openapi.Terpene{pine, floral}, apptest.ListAll[openapi.Terpene](t, f.reader.Client, "/terpenes"))
}
