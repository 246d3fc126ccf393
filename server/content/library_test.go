package content_test

import (
	"io/fs"
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/content"
	"sepal/server/internal/markdown"
	"sepal/server/internal/openapi"
)

func loadLibrary(t *testing.T) content.Library {
	t.Helper()
	library, err := content.LoadLibrary()
	require.NoError(t, err)
	return library
}

func listFiles(t *testing.T, pattern string) []string {
	t.Helper()
	filePaths, err := fs.Glob(content.Files, pattern)
	require.NoError(t, err)
	return filePaths
}

func listDistinct(values []string) []string {
	return slices.Compact(slices.Sorted(slices.Values(values)))
}

func listSlugs(documents []content.Document) (slugs []string) {
	for _, document := range documents {
		slugs = append(slugs, document.Slug)
	}
	return slugs
}

func TestLibraryHasEnoughOfEachKind(t *testing.T) {
	library := loadLibrary(t)

	assert.GreaterOrEqual(t, len(listFiles(t, "articles/*.md")), 22)
	assert.GreaterOrEqual(t, len(listFiles(t, "myths/*.md")), 10)
	assert.GreaterOrEqual(t, len(listFiles(t, "episodes/*.md")), 3)
	assert.GreaterOrEqual(t, len(library.Recipes), 8)
	assert.GreaterOrEqual(t, len(library.Terpenes), 15)
	assert.GreaterOrEqual(t, len(library.Cannabinoids), 15)
	assert.GreaterOrEqual(t, len(library.Questions), 60)
}

func TestArticlesHaveAtLeast500Words(t *testing.T) {
	for _, article := range loadLibrary(t).Articles {
		if *article.Section != openapi.ArticleSectionMyth && *article.Section != openapi.ArticleSectionVideo {
			assert.GreaterOrEqual(t, len(markdown.ParseDocument(article.Body).Words), 500, article.Slug)
		}
	}
}

func TestSectionsAndVerdictsAreInTheContract(t *testing.T) {
	for _, article := range loadLibrary(t).Articles {
		assert.True(t, article.Section.Valid(), article.Slug)
		assert.True(t, article.Verdict == nil || article.Verdict.Valid(), article.Slug)
	}
}

func TestEveryArticleCitesASource(t *testing.T) {
	for _, article := range loadLibrary(t).Articles {
		assert.NotEmpty(t, article.SourceKeys, article.Slug)
	}
}

func TestCitedSourcesEqualDeclaredSources(t *testing.T) {
	library := loadLibrary(t)
	var citedKeys []string
	for _, document := range slices.Concat(library.Articles, library.Recipes) {
		citedKeys = append(citedKeys, document.SourceKeys...)
	}

	assert.Equal(t, slices.Sorted(maps.Keys(library.Sources)), listDistinct(citedKeys))
}

func TestReferencedPicturesEqualEmbeddedPictures(t *testing.T) {
	library := loadLibrary(t)
	var picturePaths []string
	for _, document := range slices.Concat(library.Articles, library.Recipes) {
		picturePaths = append(picturePaths, document.CoverPath)
	}
	for _, terpene := range library.Terpenes {
		picturePaths = append(picturePaths, terpene.PicturePath)
	}

	assert.Equal(t, listFiles(t, "covers/*"), listDistinct(picturePaths))
}

func TestVideosAreUnderTwoMegabytes(t *testing.T) {
	for _, videoPath := range listFiles(t, "episodes/*.mp4") {
		info, err := fs.Stat(content.Files, videoPath)
		require.NoError(t, err)
		assert.Less(t, info.Size(), int64(2_000_000), videoPath)
	}
}

func TestSlugsAreUnique(t *testing.T) {
	library := loadLibrary(t)
	slugs := listSlugs(slices.Concat(library.Articles, library.Recipes))
	for _, question := range library.Questions {
		slugs = append(slugs, "quiz/"+question.Slug)
	}

	assert.ElementsMatch(t, listDistinct(slugs), slugs)
}

func TestRelatedArticlesExist(t *testing.T) {
	library := loadLibrary(t)
	articleSlugs := listSlugs(library.Articles)

	for _, terpene := range library.Terpenes {
		assert.Contains(t, articleSlugs, terpene.ArticleSlug)
	}
	for _, cannabinoid := range library.Cannabinoids {
		assert.Contains(t, articleSlugs, cannabinoid.ArticleSlug)
	}
	for _, question := range library.Questions {
		assert.Contains(t, articleSlugs, question.ArticleSlug)
	}
}

func TestCannabinoidParentsPrecedeTheirChildren(t *testing.T) {
	precedingSlugs := []string{""}
	for _, cannabinoid := range loadLibrary(t).Cannabinoids {
		assert.Contains(t, precedingSlugs, cannabinoid.ParentSlug)
		precedingSlugs = append(precedingSlugs, cannabinoid.Slug)
	}
}

func TestQuestionsHaveFourDistinctOptionsAndAnExplainedAnswer(t *testing.T) {
	for _, question := range loadLibrary(t).Questions {
		assert.Len(t, listDistinct(question.Options), 4, question.Slug)
		assert.Contains(t, []int{0, 1, 2, 3}, question.CorrectIndex, question.Slug)
		assert.NotEmpty(t, question.Explanation, question.Slug)
	}
}

func TestNoOptionIndexIsCorrectForAThirdOfQuestions(t *testing.T) {
	questions := loadLibrary(t).Questions
	countsByIndex := map[int]int{}
	for _, question := range questions {
		countsByIndex[question.CorrectIndex]++
	}

	assert.Less(t, slices.Max(slices.Collect(maps.Values(countsByIndex))), len(questions)/3)
}
