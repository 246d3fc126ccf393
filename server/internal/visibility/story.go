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

// QueryStoryTags selects the tags whose targets viewerID may see, each joined to its target in users.
// A tag goes for everyone once a block or their own report hides the story from its target, who could not remove it.
func QueryStoryTags(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return QueryUsers(db, viewerID).
		Joins("JOIN story_tags ON story_tags.user_id = users.id").
		Joins("JOIN stories ON stories.id = story_tags.story_id").
		Where("NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = stories.author_id)").
		Where("NOT EXISTS (SELECT FROM blocks WHERE blocker_id = stories.author_id AND blocked_id = users.id)").
		Where("NOT EXISTS (SELECT FROM reports WHERE reporter_id = users.id AND target_id = stories.id)")
}
