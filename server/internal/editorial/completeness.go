package editorial

import (
	"fmt"

	"sepal/server/internal/knowledge"
	"sepal/server/internal/markdown"
	"sepal/server/internal/openapi"
)

// checkComplete refuses cleaned content that is not ready for readers, naming every field that needs work.
func checkComplete(kind openapi.WorkKind, content openapi.WorkContent) error {
	fields := fieldErrors{}
	fields.requireText("content.title", content.Title)
	fields.requireText("content.summary", content.Summary)
	checkMarkup(fields, content.Body)
	for index, source := range knowledge.CopyItems(content.Sources) {
		fields.requireCitation(fmt.Sprintf("content.sources.%d", index), source)
	}
	if kind == openapi.WorkKindRecipe {
		checkRecipe(fields, content)
	} else {
		checkArticle(fields, content)
	}
	return fields.buildRefusal()
}

// checkMarkup refuses images because loading one would tell its host who reads the article.
func checkMarkup(fields fieldErrors, body string) {
	document := markdown.ParseDocument(body)
	fields.checkField(
		"content.body",
		!document.HasHTML,
		"Remove the HTML tags. Markdown works for headings, lists and links.",
	)
	fields.checkField("content.body", !document.HasImage, "Pictures can’t go in the text. Use the cover instead.")
	for _, address := range document.LinkURLs {
		fields.checkField("content.body", isHTTPSURL(address), "Every link must start with https://.")
	}
}

func checkArticle(fields fieldErrors, content openapi.WorkContent) {
	fields.checkField("content.section", content.Section != nil, "Choose a section.")
	fields.requireText("content.body", content.Body)
	if hasSection(content, openapi.ArticleSectionMyth) {
		fields.checkField("content.verdict", content.Verdict != nil, "Choose a verdict.")
	}
	if hasSection(content, openapi.ArticleSectionVideo) {
		fields.checkField("content.episodeNumber", content.EpisodeNumber != nil, "Give the episode a number.")
		fields.checkField("content.video", content.Video != nil, "Add the video.")
	}
}

func checkRecipe(fields fieldErrors, content openapi.WorkContent) {
	ingredients, steps := knowledge.CopyItems(content.Ingredients), knowledge.CopyItems(content.Steps)
	fields.checkField("content.totalMinutes", content.TotalMinutes != nil, "Say how long it takes.")
	fields.checkField("content.servings", content.Servings != nil, "Say how many it serves.")
	fields.checkField("content.ingredients", len(ingredients) > 0, "Add at least one ingredient.")
	fields.checkField("content.steps", len(steps) > 0, "Add at least one step.")
	for index, ingredient := range ingredients {
		fields.requireText(fmt.Sprintf("content.ingredients.%d.name", index), ingredient.Name)
	}
	for index, step := range steps {
		fields.requireText(fmt.Sprintf("content.steps.%d.text", index), step.Text)
	}
}
