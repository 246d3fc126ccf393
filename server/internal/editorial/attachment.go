package editorial

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

var wrongTypeMessages = map[openapi.MediaType]string{
	openapi.MediaTypeImage: "Choose a photo, not a video.",
	openapi.MediaTypeVideo: "Choose a video, not a photo.",
}

// attachmentSet holds the files of one work or terpene. Each counts as one attachment however many
// revisions show it, and anyone who may edit the row may keep it.
type attachmentSet []model.MediaItem

// attachFile describes the file of input, which is either in the set or an upload of editorID.
// It returns nil for a nil input.
func (a *attachmentSet) attachFile(
	tx *gorm.DB,
	editorID uuid.UUID,
	field string,
	expectedType openapi.MediaType,
	input *openapi.MediaInput,
) (*model.MediaItem, error) {
	if input == nil {
		return nil, nil
	}
	index := slices.IndexFunc(*a, func(item model.MediaItem) bool { return item.Key == input.Key })
	if index < 0 {
		attached, err := media.AttachItems(tx, editorID, field, openapi.MediaInput{Key: input.Key})
		if err != nil {
			return nil, err
		}
		index = len(*a)
		*a = append(*a, attached...)
	}
	item := (*a)[index]
	if item.Type != expectedType {
		return nil, apperror.NewInvalidField(field, wrongTypeMessages[expectedType])
	}
	var err error
	item.AltText, err = text.CleanOptional(field+".altText", input.AltText, media.MaxAltTextLength)
	return &item, err
}

// detachUnused releases the files of the set that are not among usedItems.
func (a *attachmentSet) detachUnused(tx *gorm.DB, usedItems []model.MediaItem) error {
	usedKeys := media.ListKeys(usedItems...)
	unusedKeys := slices.DeleteFunc(
		media.ListKeys(*a...),
		func(key string) bool { return slices.Contains(usedKeys, key) },
	)
	return media.DetachKeys(tx, unusedKeys...)
}
