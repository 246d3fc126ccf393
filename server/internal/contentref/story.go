package contentref

import (
	"gorm.io/gorm"

	"sepal/server/internal/visibility"
)

func queryStoryPreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QueryStories(db, reader.id, reader.now).
		Joins("JOIN users ON users.id = stories.author_id").
		Select(`stories.id, stories.author_id, users.display_name AS title, '' AS detail, false AS promoted,
			stories.media->>(CASE stories.media->>'type' WHEN 'image' THEN 'key' ELSE 'posterKey' END) AS image_key`)
}
