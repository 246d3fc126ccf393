package contentref

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/visibility"
)

// QuerySpotCoverKey selects, as a subquery of a query on spots, the image key of the newest post that viewerID may see there.
func QuerySpotCoverKey(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return visibility.QuerySpotPosts(db, viewerID).
		Select(postImageKey).
		Order("posts.created_at DESC, posts.id DESC").
		Limit(1)
}

func querySpotPreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QuerySpots(db, reader.id).
		Select(`spots.id, spots.name AS title, false AS promoted, (?) AS image_key,
		CASE spots.audience WHEN 'buddies' THEN spots.author_id END AS author_id,
		CASE spots.audience WHEN 'buddies' THEN 'Buddies only' ELSE spots.city END AS detail`, QuerySpotCoverKey(db, reader.id))
}
