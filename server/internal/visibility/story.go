package visibility

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// QueryStories selects the stories that viewerID may see at now. Only its author sees an expired story.
func QueryStories(db *gorm.DB, viewerID uuid.UUID, now time.Time) *gorm.DB {
	return restrictToAudience(queryContent(db, viewerID, "stories"), viewerID, "stories").
		Where("stories.expires_at > ? OR stories.author_id = ?", now, viewerID)
}

// QueryActiveStories selects the unexpired stories that viewerID may see at now.
func QueryActiveStories(db *gorm.DB, viewerID uuid.UUID, now time.Time) *gorm.DB {
	return QueryStories(db, viewerID, now).Where("stories.expires_at > ?", now)
}
