package editorial

import (
	"fmt"
	"strings"

	"sepal/server/internal/knowledge"
	"sepal/server/internal/markdown"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	maxTitleLength      = 120
	maxSummaryLength    = 300
	maxBodyLength       = 40_000
	maxIngredientLength = 120
	maxAmountLength     = 40
	maxStepLength       = 600
	wordsPerMinute      = 200
)

// cleanContent trims input, applies the length limits and drops the fields that its kind and section do not have.
// The result may be incomplete.
func cleanContent(work model.Work, input openapi.WorkContent) (openapi.WorkContent, error) {
	fields := fieldErrors{}
	sources := knowledge.CopyItems(input.Sources)
	for index, source := range sources {
		sources[index] = fields.cleanCitation(fmt.Sprintf("content.sources.%d", index), source)
	}
	content := openapi.WorkContent{
		Title:   fields.cleanText("content.title", input.Title, maxTitleLength),
		Summary: fields.cleanText("content.summary", input.Summary, maxSummaryLength),
		Body:    fields.cleanText("content.body", input.Body, maxBodyLength),
		Cover:   input.Cover,
		Sources: &sources,
	}
	if work.Kind == openapi.WorkKindRecipe {
		content.TotalMinutes, content.Servings = input.TotalMinutes, input.Servings
		content.Ingredients, content.Steps = cleanIngredients(fields, input.Ingredients), cleanSteps(fields, input.Steps)
		return content, fields.buildRefusal()
	}
	content.Section = input.Section
	if hasSection(content, openapi.ArticleSectionMyth) {
		content.Verdict = input.Verdict
	}
	if hasSection(content, openapi.ArticleSectionVideo) {
		fields.checkField("content.section", work.ByEditors, "Only the editors add to the video series.")
		content.EpisodeNumber, content.Video = input.EpisodeNumber, input.Video
	}
	return content, fields.buildRefusal()
}

func cleanIngredients(fields fieldErrors, input *[]openapi.Ingredient) *[]openapi.Ingredient {
	ingredients := knowledge.CopyItems(input)
	for index, ingredient := range ingredients {
		field := fmt.Sprintf("content.ingredients.%d", index)
		ingredients[index].Name = fields.cleanText(field+".name", ingredient.Name, maxIngredientLength)
		ingredients[index].Amount = fields.cleanText(field+".amount", ingredient.Amount, maxAmountLength)
	}
	return &ingredients
}

func cleanSteps(fields fieldErrors, input *[]openapi.RecipeStep) *[]openapi.RecipeStep {
	steps := knowledge.CopyItems(input)
	for index, step := range steps {
		steps[index].Text = fields.cleanText(fmt.Sprintf("content.steps.%d.text", index), step.Text, maxStepLength)
	}
	return &steps
}

func hasSection(content openapi.WorkContent, section openapi.ArticleSection) bool {
	return content.Section != nil && *content.Section == section
}

// measureContent returns the searchable text below the summary, and the minutes that it takes to read.
func measureContent(content openapi.WorkContent) (plainText string, readingMinutes int) {
	var words []string
	for _, ingredient := range knowledge.CopyItems(content.Ingredients) {
		words = append(words, strings.Fields(ingredient.Name+".")...)
	}
	for _, step := range knowledge.CopyItems(content.Steps) {
		words = append(words, strings.Fields(step.Text)...)
	}
	words = append(words, markdown.ParseDocument(content.Body).Words...)
	return strings.Join(words, " "), max(1, (len(words)+wordsPerMinute-1)/wordsPerMinute)
}
