package contentref

import (
	"gorm.io/gorm"

	"sepal/server/internal/visibility"
)

const workPreviewColumns = `works.id, work_revisions.title, false AS promoted, work_revisions.cover->>'key' AS image_key,
	(SELECT id FROM users WHERE id = works.author_id AND deleted_at IS NULL AND suspended_at IS NULL) AS author_id, `

func queryArticlePreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QueryArticles(db, reader.id).Select(workPreviewColumns + `CASE work_revisions.section
		WHEN 'myth' THEN 'Myth check'
		WHEN 'video' THEN 'Episode ' || work_revisions.episode_number
		ELSE work_revisions.reading_minutes || ' min read' END AS detail`)
}

func queryRecipePreviews(db *gorm.DB, reader reader) *gorm.DB {
	return visibility.QueryRecipes(db, reader.id).
		Select(workPreviewColumns + "(work_revisions.content->>'totalMinutes') || ' min' AS detail")
}
