package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// QueryWorks selects the articles and recipes that viewerID may read, each joined to its published row of work_revisions.
// Unlike other content, a work stays when its author is deleted or suspended.
func QueryWorks(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("works").
		Joins("JOIN work_revisions ON work_revisions.work_id = works.id AND work_revisions.status = 'published'").
		Where("works.author_id IS NULL OR works.author_id NOT IN ("+blockedUserIDs+")", viewerID, viewerID).
		Where("works.status = 'visible' OR (works.status = 'hidden' AND works.author_id = ?)", viewerID).
		Where("works.id NOT IN ("+reportedTargetIDs+")", viewerID)
}

// QueryArticles is QueryWorks for articles, which include myth checks and episodes.
func QueryArticles(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return QueryWorks(db, viewerID).Where("works.kind = 'article'")
}

// QueryRecipes is QueryWorks for recipes.
func QueryRecipes(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return QueryWorks(db, viewerID).Where("works.kind = 'recipe'")
}
