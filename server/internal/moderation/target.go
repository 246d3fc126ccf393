package moderation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

// targetSource holds the table of one kind of target, and the SQL expressions of its text and its media items.
type targetSource struct {
	table, text, media string
}

const (
	publishedRevision = " FROM work_revisions revision WHERE revision.work_id = works.id AND revision.status = 'published')"
	imageItems        = "(SELECT jsonb_agg(jsonb_build_object('key', key, 'type', type, " +
		"'width', width, 'height', height) ORDER BY key) FROM media"
)

var workSource = targetSource{
	table: "works",
	text: `(SELECT concat_ws(E'\n\n', revision.title, revision.content->>'summary', revision.plain_text)` +
		publishedRevision,
	media: "(SELECT to_jsonb(array_remove(ARRAY[revision.cover, revision.video], NULL))" + publishedRevision,
}

var targetSources = map[openapi.ReportTargetKind]targetSource{
	openapi.ReportTargetKindPost:    {table: "posts", text: "posts.caption", media: "posts.media"},
	openapi.ReportTargetKindComment: {table: "comments", text: "comments.text", media: "NULL"},
	openapi.ReportTargetKindStory: {
		table: "stories", text: "COALESCE('[Shared ' || stories.shared_kind || ']', '')",
		media: "to_jsonb(array_remove(ARRAY[stories.media], NULL))",
	},
	openapi.ReportTargetKindMessage: {
		table: "messages", text: `concat_ws(E'\n', messages.text, '[Shared ' || messages.card_kind || ']')`, media: "NULL",
	},
	openapi.ReportTargetKindSpot: {
		table: "spots", media: "NULL",
		text: `concat_ws(E'\n', spots.name, NULLIF(spots.address, ''), NULLIF(spots.city, ''),
			spots.lat || ', ' || spots.lon, spots.description)`,
	},
	openapi.ReportTargetKindProduct: {
		table: "products", text: `concat_ws(E'\n\n', products.name, products.description)`,
		media: imageItems + " WHERE key = products.image_key)",
	},
	openapi.ReportTargetKindArticle: workSource,
	openapi.ReportTargetKindRecipe:  workSource,
	openapi.ReportTargetKindUser: {
		table: "users", text: `concat_ws(E'\n', users.display_name, users.bio)`,
		media: imageItems + " WHERE key IN (users.avatar_key, users.cover_key))",
	},
}

// snapshot is a target as it is now. A user is their own author and has no status.
type snapshot struct {
	AuthorID *uuid.UUID
	Status   *openapi.ContentStatus
	Text     string
	Media    []model.MediaItem `gorm:"serializer:json"`
}

// queryReportable selects the targets of kind that viewerID may see.
func (s *Service) queryReportable(db *gorm.DB, viewerID uuid.UUID, kind openapi.ReportTargetKind) *gorm.DB {
	switch kind {
	case openapi.ReportTargetKindPost:
		return visibility.QueryPosts(db, viewerID)
	case openapi.ReportTargetKindComment:
		return visibility.QueryComments(db, viewerID)
	case openapi.ReportTargetKindStory:
		return visibility.QueryStories(db, viewerID, s.clock.Now())
	case openapi.ReportTargetKindMessage:
		return visibility.QueryMessages(db, viewerID).Where("NOT messages.deleted_for_all")
	case openapi.ReportTargetKindSpot:
		return visibility.QuerySpots(db, viewerID)
	case openapi.ReportTargetKindProduct:
		return visibility.QueryProducts(db, viewerID, s.isPromotionEnabled)
	case openapi.ReportTargetKindArticle:
		return visibility.QueryArticles(db, viewerID)
	case openapi.ReportTargetKindRecipe:
		return visibility.QueryRecipes(db, viewerID)
	default:
		return visibility.QueryUsers(db, viewerID)
	}
}

// selectSnapshot returns target if it is among rows, a query on its table.
func selectSnapshot(rows *gorm.DB, target openapi.ReportTarget) (snapshot, error) {
	source := targetSources[target.Kind]
	ownership := source.table + ".author_id, " + source.table + ".status"
	if target.Kind == openapi.ReportTargetKindUser {
		ownership = "users.id AS author_id"
	}
	return database.FindRow[snapshot](rows.Where(source.table+".id = ?", target.ID).
		Select(ownership + ", " + source.text + " AS text, " + source.media + " AS media"))
}

// loadSnapshot returns target whoever may see it. Call it only for the target of a case.
func loadSnapshot(db *gorm.DB, target openapi.ReportTarget) (snapshot, error) {
	return selectSnapshot(db.Table(targetSources[target.Kind].table), target)
}

// lockParentPost locks the post that is or holds target. Edits and comments lock it before they open a case,
// so every other writer must too. It does nothing for other kinds.
func lockParentPost(tx *gorm.DB, target openapi.ReportTarget) error {
	posts := tx.Table("posts").Where("id IN (?, (SELECT post_id FROM comments WHERE id = ?))", target.ID, target.ID)
	return apperror.IgnoreNotFound(database.RequireRow(database.LockRows(posts, "posts")))
}
