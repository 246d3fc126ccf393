package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

var likerKeyset = pagination.Keyset{TimeColumn: "likes.created_at", IDColumn: "likes.user_id"}

// LikePost adds the like of viewerID to a visible post. A repeat changes nothing.
func (s *Service) LikePost(ctx context.Context, viewerID, postID uuid.UUID) (state openapi.LikeState, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := LockVisiblePost(tx, viewerID, postID)
		if err != nil {
			return err
		}
		result := tx.Exec(`
			WITH added AS (
				INSERT INTO likes (post_id, user_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING RETURNING post_id
			)
			UPDATE posts SET like_count = like_count + 1 FROM added WHERE posts.id = added.post_id`,
			postID, viewerID, s.clock.Now())
		if result.Error != nil {
			return fmt.Errorf("insert like of post %s: %w", postID, result.Error)
		}
		state = openapi.LikeState{Liked: true, LikeCount: post.LikeCount + int(result.RowsAffected)}
		if result.RowsAffected == 0 {
			return nil
		}
		return s.notifications.RecordEvent(tx, buildLikeEvent(viewerID, post))
	})
	return state, err
}

// UnlikePost removes the like of viewerID from a visible post. A repeat changes nothing.
func (s *Service) UnlikePost(ctx context.Context, viewerID, postID uuid.UUID) (state openapi.LikeState, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := LockVisiblePost(tx, viewerID, postID)
		if err != nil {
			return err
		}
		result := tx.Exec(`
			WITH removed AS (DELETE FROM likes WHERE post_id = ? AND user_id = ? RETURNING post_id)
			UPDATE posts SET like_count = like_count - 1 FROM removed WHERE posts.id = removed.post_id`,
			postID, viewerID)
		if result.Error != nil {
			return fmt.Errorf("delete like of post %s: %w", postID, result.Error)
		}
		state = openapi.LikeState{LikeCount: post.LikeCount - int(result.RowsAffected)}
		return notification.RetractEvent(tx, buildLikeEvent(viewerID, post))
	})
	return state, err
}

func buildLikeEvent(likerID uuid.UUID, post model.Post) notification.Event {
	return notification.Event{
		Kind: openapi.NotificationKindLike, ActorID: likerID, RecipientID: post.AuthorID,
		Target: openapi.ContentRef{Kind: openapi.ContentKindPost, ID: post.ID},
	}
}

// ListLikers returns the visible members who like a visible post, newest first.
func (s *Service) ListLikers(ctx context.Context, viewerID, postID uuid.UUID, cursor *string) (person.Page, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(visibility.QueryPost(db, viewerID, postID)); err != nil {
		return person.Page{}, err
	}
	likers := visibility.QueryUsers(db, viewerID).
		Joins("JOIN likes ON likes.user_id = users.id AND likes.post_id = ?", postID)
	return person.ListPeople(likers, s.signer, viewerID, likerKeyset, cursor)
}

// LockVisiblePost locks a post that viewerID may see, so that its counts can change, and returns
// its id, author and like count.
func LockVisiblePost(tx *gorm.DB, viewerID, postID uuid.UUID) (model.Post, error) {
	query := visibility.QueryPost(tx, viewerID, postID).Select("posts.id, posts.author_id, posts.like_count")
	return database.FindRow[model.Post](database.LockRows(query, "posts"))
}
