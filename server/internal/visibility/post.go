package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// QueryPosts selects the posts that viewerID may see.
func QueryPosts(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return restrictToAudience(queryContent(db, viewerID, "posts"), viewerID, "posts")
}

// QueryPost selects one post if viewerID may see it.
func QueryPost(db *gorm.DB, viewerID, postID uuid.UUID) *gorm.DB {
	return QueryPosts(db, viewerID).Where("posts.id = ?", postID)
}

// QueryAuthorPostCount selects the number of QueryPosts rows by authorID, a member whom viewerID may see.
func QueryAuthorPostCount(db *gorm.DB, viewerID, authorID uuid.UUID) *gorm.DB {
	const isPublic = "posts.audience = 'members' AND posts.status = 'visible'"
	publicPosts := db.Table("posts").Where("posts.author_id = ? AND "+isPublic, authorID)
	restrictedPosts := QueryPosts(db, viewerID).Where("posts.author_id = ? AND NOT ("+isPublic+")", authorID)
	// With authorID in the WHERE clause, PostgreSQL would read all of the author's posts for each report.
	isCounted := db.Table("posts").Select("posts.author_id = ? AND "+isPublic, authorID).Where("posts.id = listed.id")
	reportedCount := queryMatchCount(db, db.Raw(reportedTargetIDs, viewerID), isCounted)
	return db.Raw("SELECT (?) + (?) - (?)",
		publicPosts.Select("count(*)"), restrictedPosts.Select("count(*)"), reportedCount)
}

// QueryComments selects the comments that viewerID may see, which are those on visible posts.
func QueryComments(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	parent := QueryPosts(db, viewerID).Select("1").Where("posts.id = comments.post_id")
	return queryContent(db, viewerID, "comments").Where("EXISTS (?)", parent)
}

// QueryPostComments is QueryComments for one post. It checks the post once.
func QueryPostComments(db *gorm.DB, viewerID, postID uuid.UUID) *gorm.DB {
	visiblePostID := QueryPost(db, viewerID, postID).Select("posts.id")
	return queryContent(db, viewerID, "comments").Where("comments.post_id = (?)", visiblePostID)
}
