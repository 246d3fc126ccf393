package editorial

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/content"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func (i importer) importWork(
	ctx context.Context,
	kind openapi.WorkKind,
	document content.Document,
	sources map[string]openapi.Citation,
) error {
	filePaths := []string{document.CoverPath, document.VideoPath}
	return i.importWithFiles(
		ctx,
		string(kind),
		document.Slug,
		filePaths,
		func(tx *gorm.DB, attachments attachmentSet) error {
			work := newWork(kind, nil, uuid.NewString())
			work.Slug, work.Featured, work.attachments = &document.Slug, document.Featured, attachments
			if err := work.setContent(tx, uuid.Nil, i.buildWorkContent(document, sources), i.clock.Now()); err != nil {
				return err
			}
			if err := work.publishPending(tx, i.clock.Now()); err != nil {
				return err
			}
			return work.storeChanges(tx)
		},
	)
}

func (i importer) buildWorkContent(document content.Document, sources map[string]openapi.Citation) openapi.WorkContent {
	var citations []openapi.Citation
	for _, key := range document.SourceKeys {
		citations = append(citations, sources[key])
	}
	var steps []openapi.RecipeStep
	for _, step := range document.Steps {
		steps = append(steps, openapi.RecipeStep(step))
	}
	return openapi.WorkContent{
		Title: document.Title, Summary: document.Summary, Body: document.Body, Sources: &citations,
		Cover: i.buildMediaInput(document.CoverPath), Video: i.buildMediaInput(document.VideoPath),
		Section: document.Section, Verdict: document.Verdict, EpisodeNumber: document.EpisodeNumber,
		TotalMinutes: document.TotalMinutes, Servings: document.Servings, Ingredients: &document.Ingredients, Steps: &steps,
	}
}

func (i importer) importTerpene(ctx context.Context, terpene content.Terpene) error {
	return i.importWithFiles(
		ctx,
		"terpene",
		terpene.Slug,
		[]string{terpene.PicturePath},
		func(tx *gorm.DB, attachments attachmentSet) error {
			articleID, err := FindImportedWorkID(tx, terpene.ArticleSlug)
			if err != nil {
				return err
			}
			return storeTerpene(tx, uuid.Nil, model.NewID(), openapi.TerpeneInput{
				Name:             terpene.Name,
				AromaSegment:     terpene.AromaSegment,
				Aromas:           terpene.Aromas,
				AlsoFoundIn:      terpene.AlsoFoundIn,
				Notes:            terpene.Notes,
				Picture:          i.buildMediaInput(terpene.PicturePath),
				RelatedArticleID: articleID,
			}, attachments)
		},
	)
}

func (i importer) importCannabinoid(cannabinoid content.Cannabinoid) error {
	return ImportOnce(i.db, "cannabinoid", cannabinoid.Slug, func(tx *gorm.DB) error {
		articleID, err := FindImportedWorkID(tx, cannabinoid.ArticleSlug)
		if err != nil {
			return err
		}
		input := openapi.CannabinoidInput{
			Name: cannabinoid.Name, FullName: cannabinoid.FullName, Conversion: cannabinoid.Conversion,
			Intoxicating: cannabinoid.Intoxicating, Notes: cannabinoid.Notes, RelatedArticleID: articleID,
		}
		if cannabinoid.ParentSlug != "" {
			input.ParentID = new(deriveCannabinoidID(cannabinoid.ParentSlug))
		}
		err = storeCannabinoid(tx, deriveCannabinoidID(cannabinoid.Slug), input)
		if errors.Is(err, errUnknownParent) {
			return nil // Staff deleted this branch of the tree.
		}
		return err
	})
}

// deriveCannabinoidID lets a later import find a parent that staff have renamed.
func deriveCannabinoidID(slug string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("sepal:cannabinoid:"+slug))
}
