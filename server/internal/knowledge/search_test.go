package knowledge_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func (f fixture) searchContent(t *testing.T, query string) []openapi.KnowledgeResult {
	t.Helper()
	return apptest.ListAll[openapi.KnowledgeResult](t, f.reader.Client, "/knowledge/search?query="+url.QueryEscape(query))
}

func (f fixture) publishBody(t *testing.T, body string) {
	t.Helper()
	content := apptest.BuildArticleContent("Notes")
	content.Body = body
	f.moderator.PublishStaffWork(t, content)
}

func TestSearchCoversAllSixKinds(t *testing.T) {
	f := newFixture(t)
	f.publishArticle(t, "Zest")
	f.moderator.PublishStaffWork(t, apptest.BuildMythContent("Zest"))
	f.moderator.PublishStaffWork(t, f.moderator.BuildEpisodeContent(t, "Zest", 1))
	f.moderator.PublishStaffWork(t, apptest.BuildRecipeContent("Zest"))
	f.moderator.CreateTerpene(t, apptest.BuildTerpeneInput("Zest", openapi.AromaSegmentCitrus))
	f.moderator.CreateCannabinoid(t, "Zest", nil)

	var kinds []openapi.KnowledgeKind
	for _, result := range f.searchContent(t, "zest") {
		kinds = append(kinds, result.Kind)
	}

	assert.ElementsMatch(
		t,
		[]openapi.KnowledgeKind{"article", "myth", "video", "recipe", "terpene", "cannabinoid"},
		kinds,
	)
}

func TestSearchAcceptsQueriesAsPeopleTypeThem(t *testing.T) {
	f := newFixture(t)
	f.publishBody(t, "Lavender and terpenes in Württemberg, a cafe, first-aid and driving at 3.5 nanograms.")
	f.publishBody(t, "Unrelated.")

	for _, query := range []string{
		"  LAVENDER ", "lav", "drivi", "drive", "wurttemberg", "WÜRTT", "café", "lavendar", "terpnes", "lavedner",
		"what are terpenes?", "first aid", "3.5", "3.5nanograms", "lavender & !(terpenes:*'",
	} {
		assert.Len(t, f.searchContent(t, query), 1, "query %q", query)
	}
}

func TestSearchWithoutMatchIsEmpty(t *testing.T) {
	f := newFixture(t)
	f.publishBody(t, "Lavender.")

	for _, query := range []string{"", " ", "%", `\`, "the", "🌿", "½", "ŉ", "lavender submarine"} {
		assert.Empty(t, f.searchContent(t, query), "query %q", query)
	}
}

func TestSearchRanksExactTitleThenTitleThenBody(t *testing.T) {
	f := newFixture(t)
	f.publishBody(t, strings.Repeat("Pinene. ", 30))
	f.publishArticle(t, "All about pinene")
	f.moderator.CreateTerpene(t, apptest.BuildTerpeneInput("Pinene", openapi.AromaSegmentPine))

	results := f.searchContent(t, "pinene")

	require.Len(t, results, 3)
	assert.Equal(
		t,
		[]string{"Pinene", "All about pinene", "Notes"},
		[]string{results[0].Title, results[1].Title, results[2].Title},
	)
}

func TestSnippetMarksTheMatchInPlainText(t *testing.T) {
	f := newFixture(t)
	f.publishBody(t, "## Where\n\nA **café** with [tea](https://example.org)")

	expected := []openapi.SnippetSegment{
		{Text: "A summary. Where A "},
		{Text: "café", Highlighted: true},
		{Text: " with tea"},
	}
	assert.Equal(t, expected, f.searchContent(t, "cafe")[0].Snippet)
}

func TestSearchOmitsSubmissions(t *testing.T) {
	f := newFixture(t)
	f.author.SubmitWork(t, f.author.CreateDraft(t, apptest.BuildArticleContent("Balcony")))

	assert.Empty(t, f.searchContent(t, "balcony"))
}
