package editorial

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/content"
	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// importer holds the state of one ImportLibrary call.
type importer struct {
	db    *gorm.DB
	clock clock.Clock
	media *media.Service
	// mediaKeys maps a path in content.Files to its upload, so that a shared picture is stored once.
	mediaKeys map[string]string
}

// ImportLibrary publishes the works, terpenes and cannabinoids of library that were never imported before.
func (s *Service) ImportLibrary(ctx context.Context, library content.Library, mediaService *media.Service) error {
	run := importer{db: s.db.WithContext(ctx), clock: s.clock, media: mediaService, mediaKeys: map[string]string{}}
	err := run.importLibrary(ctx, library)
	// An upload without an owner starts with one attachment, which kept it alive during the import.
	return errors.Join(err, media.DetachKeys(s.db, slices.Collect(maps.Values(run.mediaKeys))...))
}

// ImportOnce runs store in a transaction, unless it has succeeded for this kind and slug before.
// Imported content therefore keeps staff edits, and stays deleted once staff delete it.
func ImportOnce(db *gorm.DB, kind, slug string, store func(tx *gorm.DB) error) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		if isNew, err := database.InsertOnce(tx, &model.ContentImport{Kind: kind, Slug: slug}); err != nil || !isNew {
			return err
		}
		return store(tx)
	})
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return fmt.Errorf("import %s %s: %w: %v", kind, slug, err, refusal.Fields)
	}
	if err != nil {
		return fmt.Errorf("import %s %s: %w", kind, slug, err)
	}
	return nil
}

// FindImportedWorkID returns the id of the work that was imported as slug, or nil if staff deleted it.
func FindImportedWorkID(db *gorm.DB, slug string) (*uuid.UUID, error) {
	work, err := database.FindRow[model.Work](db.Where("slug = ?", slug))
	if err != nil {
		return nil, apperror.IgnoreNotFound(err)
	}
	return &work.ID, nil
}

func (i importer) importLibrary(ctx context.Context, library content.Library) error {
	var errs []error
	for _, article := range library.Articles {
		errs = append(errs, i.importWork(ctx, openapi.WorkKindArticle, article, library.Sources))
	}
	for _, recipe := range library.Recipes {
		errs = append(errs, i.importWork(ctx, openapi.WorkKindRecipe, recipe, library.Sources))
	}
	// The remaining entries link to articles, and would lose the link to one that failed.
	if err := errors.Join(errs...); err != nil {
		return err
	}
	for _, terpene := range library.Terpenes {
		if err := i.importTerpene(ctx, terpene); err != nil {
			return err
		}
	}
	for _, cannabinoid := range library.Cannabinoids {
		if err := i.importCannabinoid(cannabinoid); err != nil {
			return err
		}
	}
	return nil
}

// importWithFiles is ImportOnce for an entry with media. It uploads filePaths, except empty ones, before the transaction.
func (i importer) importWithFiles(
	ctx context.Context,
	kind, slug string,
	filePaths []string,
	store func(*gorm.DB, attachmentSet) error,
) error {
	isImported, err := database.HasRow(i.db.Table("content_imports").Where("kind = ? AND slug = ?", kind, slug))
	if err != nil || isImported {
		return err
	}
	filePaths = slices.DeleteFunc(filePaths, func(filePath string) bool { return filePath == "" })
	for _, filePath := range filePaths {
		if err := i.uploadFile(ctx, filePath); err != nil {
			return fmt.Errorf("upload %s for %s %s: %w", filePath, kind, slug, err)
		}
	}
	return ImportOnce(i.db, kind, slug, func(tx *gorm.DB) error {
		attachments := make(attachmentSet, len(filePaths))
		for index, filePath := range filePaths {
			if attachments[index], err = media.AttachImportedFile(tx, i.mediaKeys[filePath]); err != nil {
				return err
			}
		}
		return store(tx, attachments)
	})
}

func (i importer) uploadFile(ctx context.Context, filePath string) error {
	if i.mediaKeys[filePath] != "" {
		return nil
	}
	file, err := content.Files.Open(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	uploaded, err := i.media.Upload(ctx, nil, file)
	if err != nil {
		return err
	}
	i.mediaKeys[filePath] = uploaded.Key
	return nil
}

func (i importer) buildMediaInput(filePath string) *openapi.MediaInput {
	if filePath == "" {
		return nil
	}
	return &openapi.MediaInput{Key: i.mediaKeys[filePath]}
}
