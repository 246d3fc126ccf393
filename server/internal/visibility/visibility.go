// Package visibility decides, in SQL, which rows a viewer may see.
// Every read, and the target of every write, starts from one of its Query functions.
package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The subqueries do not refer to the outer row, so PostgreSQL runs each once and hashes the result.
const (
	blockedUserIDs = `SELECT blocked_id FROM blocks WHERE blocker_id = ?
		UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ?`
	buddyIDs          = "SELECT buddy_id FROM buddies WHERE user_id = ?"
	reportedTargetIDs = "SELECT target_id FROM reports WHERE reporter_id = ?"
)

const inactiveUserIDs = `SELECT inactive.id FROM users inactive
	WHERE (inactive.deleted_at IS NOT NULL OR inactive.suspended_at IS NOT NULL)`

// QueryUsers selects the members that viewerID may see, including the viewer.
func QueryUsers(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	active := db.Table("users").
		Where("users.handle IS NOT NULL AND users.deleted_at IS NULL AND users.suspended_at IS NULL")
	return excludeBlockedUsers(active, viewerID, "users.id")
}

// QueryBlockListUsers selects the members who may appear in the block list of viewerID. Someone who blocked
// the viewer first is left out, so that blocking back does not reveal their current handle, name and avatar.
// The caller joins the viewer's own row of blocks.
func QueryBlockListUsers(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	earlierBlock := db.Table("blocks earlier").Select("1").
		Where("earlier.blocker_id = users.id AND earlier.blocked_id = ?", viewerID).
		Where("earlier.created_at < blocks.created_at")
	return db.Table("users").
		Where("users.handle IS NOT NULL AND users.deleted_at IS NULL AND NOT EXISTS (?)", earlierBlock)
}

// ExcludeHiddenUsers drops the rows whose userColumn names someone who is deleted, is suspended,
// blocks the viewer or is blocked by the viewer.
func ExcludeHiddenUsers(query *gorm.DB, viewerID uuid.UUID, userColumn string) *gorm.DB {
	// One lookup per row keeps the cost of a page independent of the number of inactive accounts.
	return excludeBlockedUsers(query, viewerID, userColumn).
		Where("NOT EXISTS (" + inactiveUserIDs + " AND inactive.id = " + userColumn + ")")
}

// QueryBlockedRowCount selects how many of rows a block hides from viewerID, to subtract them from a total.
func QueryBlockedRowCount(db, rows *gorm.DB, viewerID uuid.UUID, uniqueUserColumn string) *gorm.DB {
	hasRow := rows.Select("true").Where(uniqueUserColumn + " = listed.id")
	return queryMatchCount(db, db.Raw(blockedUserIDs, viewerID, viewerID), hasRow)
}

// queryMatchCount selects for how many of ids the scalar subquery isMatch, which reads listed.id, is true.
// It costs one lookup per id, however many rows the total covers.
func queryMatchCount(db, ids, isMatch *gorm.DB) *gorm.DB {
	return db.Table("(?) AS listed (id)", ids).Select("count(DISTINCT listed.id)").Where("(?)", isMatch)
}

func excludeBlockedUsers(query *gorm.DB, viewerID uuid.UUID, userColumn string) *gorm.DB {
	return query.Where(userColumn+" NOT IN ("+blockedUserIDs+")", viewerID, viewerID)
}

// queryContent selects from a table with id, author_id and status, without hidden authors,
// moderated rows and what the viewer reported. Authors still see their own rows under review.
func queryContent(db *gorm.DB, viewerID uuid.UUID, table string) *gorm.DB {
	return excludeModerated(ExcludeHiddenUsers(db.Table(table), viewerID, table+".author_id"), viewerID, table)
}

func excludeModerated(query *gorm.DB, viewerID uuid.UUID, table string) *gorm.DB {
	return query.
		Where(table+".status = 'visible' OR ("+table+".status = 'hidden' AND "+table+".author_id = ?)", viewerID).
		Where(table+".id NOT IN ("+reportedTargetIDs+")", viewerID)
}

// restrictToAudience keeps the rows of a table with audience and author_id that are meant for the viewer.
func restrictToAudience(query *gorm.DB, viewerID uuid.UUID, table string) *gorm.DB {
	return query.Where(
		table+".audience = 'members' OR "+table+".author_id = ? OR "+table+".author_id IN ("+buddyIDs+")",
		viewerID, viewerID)
}
