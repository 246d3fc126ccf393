package contentref

import (
	"gorm.io/gorm"

	"sepal/server/internal/visibility"
)

// postImageKey is the key of a post's first photo, or of its first video's poster.
const postImageKey = "posts.media->0->>(CASE posts.media->0->>'type' WHEN 'image' THEN 'key' ELSE 'posterKey' END)"

func queryPostPreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QueryPosts(db, reader.id).
		Joins("JOIN users ON users.id = posts.author_id").
		Select("posts.id, posts.author_id, posts.caption AS title, users.display_name AS detail, false AS promoted, " + postImageKey + " AS image_key")
}
