package visibility

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// QueryNotifications selects the notifications of viewerID whose post, story, work and comment they may see at now.
// Its subqueries are scalar, because PostgreSQL may answer EXISTS by hashing a whole table.
func QueryNotifications(db *gorm.DB, viewerID uuid.UUID, now time.Time) *gorm.DB {
	hasPost := QueryPosts(db, viewerID).Select("true").Where("posts.id = notifications.link_id")
	hasStory := QueryStories(db, viewerID, now).Select("true").Where("stories.id = notifications.link_id")
	hasWork := QueryWorks(db, viewerID).Select("true").Where("works.id = notifications.link_id")
	// A notification about a comment links to its post, so hasPost covers the rest of QueryComments.
	hasComment := queryContent(db, viewerID, "comments").Select("true").Where("comments.id = notifications.comment_id")
	return db.Table("notifications").Where("notifications.recipient_id = ?", viewerID).
		Where("notifications.link_kind <> 'post' OR (?)", hasPost).
		Where("notifications.link_kind <> 'story' OR (?)", hasStory).
		Where("notifications.link_kind NOT IN ('article', 'recipe') OR (?)", hasWork).
		Where("notifications.comment_id IS NULL OR (?)", hasComment)
}
