package contentref

import (
	"gorm.io/gorm"

	"sepal/server/internal/visibility"
)

func queryPostPreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QueryPosts(db, reader.id).
		Joins("JOIN users ON users.id = posts.author_id").
		Select(`posts.id, posts.caption AS title, users.display_name AS detail, false AS promoted,
			posts.media->0->>(CASE posts.media->0->>'type' WHEN 'image' THEN 'key' ELSE 'posterKey' END) AS image_key`)
}
