package post

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const (
	hashtagSuggestionCount = 8
	hashtagCandidateCount  = 40
)

var hashtagKeyset = pagination.Keyset{TimeColumn: "post_hashtags.created_at", IDColumn: "post_hashtags.post_id"}

// ListHashtagPosts returns the visible posts with a hashtag, newest first.
func (s *Service) ListHashtagPosts(ctx context.Context, viewerID uuid.UUID, tag string, cursor *string) (Page, error) {
	posts := queryTaggedPosts(s.db.WithContext(ctx), viewerID).Where("post_hashtags.tag = ?", text.NormalizeHashtag(tag))
	return pagination.List(selectPostRows(posts, viewerID), hashtagKeyset, cursor, s.presentPost)
}

// SuggestHashtags returns the most used hashtags that start with prefix and stand on a post that viewerID may see.
func (s *Service) SuggestHashtags(
	ctx context.Context,
	viewerID uuid.UUID,
	prefix string,
) (pagination.Page[openapi.Hashtag], error) {
	db := s.db.WithContext(ctx)
	candidates := db.Table("hashtags").Order("use_count DESC, tag").Limit(hashtagCandidateCount)
	if prefix = text.NormalizeHashtag(prefix); prefix != "" {
		candidates = candidates.Where("tag >= ? AND tag < ?", prefix, prefix+string(utf8.MaxRune))
	}
	visiblePost := queryTaggedPosts(db, viewerID).Select("1").Where("post_hashtags.tag = candidates.tag").Limit(1)
	tags, err := database.FindRows[openapi.Hashtag](db.Table("(?) AS candidates", candidates).
		Joins("CROSS JOIN LATERAL (?) AS visible_post", visiblePost).
		Select("tag").Order("use_count DESC, tag").Limit(hashtagSuggestionCount))
	return pagination.Page[openapi.Hashtag]{Items: tags}, err
}

func queryTaggedPosts(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return visibility.QueryPosts(db, viewerID).Joins("JOIN post_hashtags ON post_hashtags.post_id = posts.id")
}

func insertHashtags(tx *gorm.DB, post model.Post) error {
	if len(post.Hashtags) == 0 {
		return nil
	}
	// Counting in tag order keeps concurrent posts from deadlocking.
	err := tx.Exec(`
		WITH added AS (
			INSERT INTO post_hashtags (post_id, created_at, tag) SELECT ?, ?, unnest(CAST(? AS text[]))
			ON CONFLICT DO NOTHING RETURNING tag
		)
		INSERT INTO hashtags (tag, use_count) SELECT tag, 1 FROM added ORDER BY tag
		ON CONFLICT (tag) DO UPDATE SET use_count = hashtags.use_count + 1`,
		post.ID, post.CreatedAt, post.Hashtags).Error
	if err != nil {
		return fmt.Errorf("insert hashtags of post %s: %w", post.ID, err)
	}
	return nil
}

func replaceHashtags(tx *gorm.DB, post model.Post) error {
	if err := tx.Exec(
		"DELETE FROM post_hashtags WHERE post_id = ? AND tag <> ALL(?)",
		post.ID,
		post.Hashtags,
	).Error; err != nil {
		return fmt.Errorf("delete hashtags of post %s: %w", post.ID, err)
	}
	return insertHashtags(tx, post)
}

func (s *Service) deleteUnusedHashtags(ctx context.Context) error {
	return s.db.WithContext(ctx).
		Exec("DELETE FROM hashtags WHERE NOT EXISTS (SELECT FROM post_hashtags WHERE post_hashtags.tag = hashtags.tag)").
		Error
}
