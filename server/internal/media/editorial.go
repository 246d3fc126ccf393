package media

import (
	"fmt"

	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// ClearOwner makes the files of items editorial content, which outlives the account that uploaded it.
func ClearOwner(tx *gorm.DB, items ...model.MediaItem) error {
	keys := model.Array[string](ListKeys(items...))
	if err := tx.Exec("UPDATE media SET owner_id = NULL WHERE key = ANY(?)", keys).Error; err != nil {
		return fmt.Errorf("clear owner of %d media keys: %w", len(keys), err)
	}
	return nil
}

// AttachImportedFile is AttachItems for a file that belongs to no account. key must not come from a request.
func AttachImportedFile(tx *gorm.DB, key string) (model.MediaItem, error) {
	file, err := database.FindRow[model.Media](tx.Raw(
		"UPDATE media SET attachment_count = attachment_count + 1 WHERE key = ? AND owner_id IS NULL RETURNING *", key))
	return model.MediaItem{
		Key:         key,
		Type:        file.Type,
		Width:       file.Width,
		Height:      file.Height,
		DurationSec: file.DurationSec,
	}, err
}

// PresentOptionalItem is PresentItem for an item that may be absent, such as a cover.
func (s *Signer) PresentOptionalItem(item *model.MediaItem) *openapi.Media {
	if item == nil {
		return nil
	}
	return new(s.PresentItem(*item))
}
