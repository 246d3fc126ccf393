package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

// MaxAltTextLength limits the description of one file.
const MaxAltTextLength = 500

var errUnavailable = apperror.New(
	apperror.Invalid,
	"media_unavailable",
	"That file is no longer available. Please add it again.",
)

// AttachItems marks files that ownerID uploaded as in use and describes them. Errors appear on field.
// Each call is undone by one DetachItems call with its result.
func AttachItems(
	tx *gorm.DB,
	ownerID uuid.UUID,
	field string,
	inputs ...openapi.MediaInput,
) ([]model.MediaItem, error) {
	items := make([]model.MediaItem, len(inputs))
	for index, input := range inputs {
		altText, err := text.CleanOptional(fmt.Sprintf("%s.%d.altText", field, index), input.AltText, MaxAltTextLength)
		if err != nil {
			return nil, err
		}
		items[index] = model.MediaItem{Key: input.Key, PosterKey: input.PosterKey, AltText: altText}
	}
	files, err := attachKeys(tx, ownerID, ListKeys(items...))
	if err != nil {
		return nil, err
	}
	for index := range items {
		item := &items[index]
		file, isAttached := files[item.Key]
		if !isAttached || (item.PosterKey != nil && files[*item.PosterKey].Type != openapi.MediaTypeImage) {
			return nil, errUnavailable.WithField(field)
		}
		item.Type, item.Width, item.Height, item.DurationSec = file.Type, file.Width, file.Height, file.DurationSec
	}
	return items, nil
}

// ReplaceImage attaches the image newKey in place of currentKey and returns the key to store.
// A nil newKey keeps the current image, and an empty one removes it.
func ReplaceImage(tx *gorm.DB, ownerID uuid.UUID, field string, currentKey, newKey *string) (*string, error) {
	if newKey == nil || (currentKey != nil && *currentKey == *newKey) {
		return currentKey, nil
	}
	if currentKey != nil {
		if err := DetachKeys(tx, *currentKey); err != nil {
			return nil, err
		}
	}
	if *newKey == "" {
		return nil, nil
	}
	items, err := AttachItems(tx, ownerID, field, openapi.MediaInput{Key: *newKey})
	if err != nil {
		return nil, err
	}
	if items[0].Type != openapi.MediaTypeImage {
		return nil, apperror.NewInvalidField(field, "Choose a photo, not a video.")
	}
	return newKey, nil
}

// DetachItems releases the files and posters of items.
func DetachItems(tx *gorm.DB, items ...model.MediaItem) error {
	return DetachKeys(tx, ListKeys(items...)...)
}

// DetachKeys releases files. One that nothing else uses stops being served at once.
func DetachKeys(tx *gorm.DB, keys ...string) error {
	err := tx.Exec(`
		UPDATE media SET attachment_count = attachment_count - 1, detached = (attachment_count = 1)
		WHERE key = ANY(?) AND attachment_count > 0`, model.Array[string](keys)).Error
	if err != nil {
		return fmt.Errorf("detach %d media keys: %w", len(keys), err)
	}
	return nil
}

// ListKeys returns the keys of the files and posters of items.
func ListKeys(items ...model.MediaItem) []string {
	var keys []string
	for _, item := range items {
		keys = append(keys, item.Key)
		if item.PosterKey != nil {
			keys = append(keys, *item.PosterKey)
		}
	}
	return keys
}

func attachKeys(tx *gorm.DB, ownerID uuid.UUID, keys []string) (map[string]model.Media, error) {
	rows, err := database.FindRows[model.Media](tx.Raw(`
		UPDATE media SET attachment_count = attachment_count + 1
		WHERE key = ANY(?) AND owner_id = ? AND NOT detached AND NOT `+isWithheld+`
		RETURNING *`, model.Array[string](keys), ownerID))
	files := make(map[string]model.Media, len(rows))
	for _, row := range rows {
		files[row.Key] = row
	}
	return files, err
}
