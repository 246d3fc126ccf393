// Package content embeds and parses the starter content of the knowledge area and the quiz.
package content

import "sepal/server/internal/openapi"

// Library is all starter content. Paths in it are relative to Files.
type Library struct {
	// Articles includes myth checks and episodes.
	Articles     []Document
	Recipes      []Document
	Terpenes     []Terpene
	Cannabinoids []Cannabinoid
	Questions    []Question
	Sources      map[string]openapi.Citation
}

// Document is a Markdown file with front matter. Slug is its file name without the extension.
type Document struct {
	Slug          string                  `yaml:"-"`
	Body          string                  `yaml:"-"`
	Title         string                  `yaml:"title"`
	Summary       string                  `yaml:"summary"`
	CoverPath     string                  `yaml:"cover"`
	SourceKeys    []string                `yaml:"sources"`
	Featured      bool                    `yaml:"featured"`
	Section       *openapi.ArticleSection `yaml:"section"`
	Verdict       *openapi.MythVerdict    `yaml:"verdict"`
	EpisodeNumber *int                    `yaml:"episodeNumber"`
	VideoPath     string                  `yaml:"video"`
	TotalMinutes  *int                    `yaml:"totalMinutes"`
	Servings      *int                    `yaml:"servings"`
	Ingredients   []openapi.Ingredient    `yaml:"ingredients"`
	Steps         []Step                  `yaml:"steps"`
}

// Step is one step of a recipe.
type Step struct {
	Text         string `yaml:"text"`
	TimerSeconds *int   `yaml:"timerSeconds"`
}

// Terpene is an entry of terpenes.yaml.
type Terpene struct {
	Slug         string               `yaml:"slug"`
	Name         string               `yaml:"name"`
	AromaSegment openapi.AromaSegment `yaml:"aromaSegment"`
	Aromas       []string             `yaml:"aromas"`
	AlsoFoundIn  []string             `yaml:"alsoFoundIn"`
	Notes        string               `yaml:"notes"`
	PicturePath  string               `yaml:"picture"`
	ArticleSlug  string               `yaml:"article"`
}

// Cannabinoid is an entry of cannabinoids.yaml.
type Cannabinoid struct {
	Slug         string                         `yaml:"slug"`
	Name         string                         `yaml:"name"`
	FullName     string                         `yaml:"fullName"`
	ParentSlug   string                         `yaml:"parent"`
	Conversion   *openapi.CannabinoidConversion `yaml:"conversion"`
	Intoxicating bool                           `yaml:"intoxicating"`
	Notes        string                         `yaml:"notes"`
	ArticleSlug  string                         `yaml:"article"`
}

// Question is an entry of a file in quiz/.
type Question struct {
	Slug         string   `yaml:"slug"`
	Category     string   `yaml:"category"`
	Text         string   `yaml:"text"`
	Options      []string `yaml:"options"`
	CorrectIndex int      `yaml:"correctIndex"`
	Explanation  string   `yaml:"explanation"`
	ArticleSlug  string   `yaml:"article"`
}
