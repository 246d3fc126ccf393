// Package post handles posts, their likes and hashtags, and the feeds.
package post

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/jobs"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// Page is a page of posts.
type Page = pagination.Page[openapi.Post]

// TextScreener sends stored text that holds a listed term to the moderation queue.
type TextScreener interface {
	ScreenText(tx *gorm.DB, target openapi.ReportTarget, value string) error
}

// Service reads and writes posts.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	signer        *media.Signer
	notifications *notification.Service
	screener      TextScreener
}

// NewService returns a Service and schedules its timed work.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	queue *jobs.Queue,
	signer *media.Signer,
	notifications *notification.Service,
	screener TextScreener,
) *Service {
	service := &Service{db: db, clock: clock, signer: signer, notifications: notifications, screener: screener}
	queue.Schedule("20 4 * * *", "post:deleteUnusedHashtags", service.deleteUnusedHashtags)
	return service
}

// GetPost returns a post that viewerID may see.
func (s *Service) GetPost(ctx context.Context, viewerID, postID uuid.UUID) (openapi.Post, error) {
	row, err := database.FindRow[postRow](
		selectPostRows(visibility.QueryPost(s.db.WithContext(ctx), viewerID, postID), viewerID),
	)
	if err != nil {
		return openapi.Post{}, err
	}
	return s.presentPost(row), nil
}

type postRow struct {
	model.Post
	person.Summary
	Liked bool
	IsOwn bool
	// SpotName is nil unless the viewer may see the post's spot.
	SpotName *string
}

func (r postRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

// selectPostRows adds the columns of postRow to a query of visible posts.
// With EXISTS in place of the scalar subquery, PostgreSQL would read every like that the viewer ever gave.
func selectPostRows(posts *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return posts.Joins("JOIN users ON users.id = posts.author_id").Select(
		"posts.*, "+person.SummaryColumns+`, posts.author_id = ? AS is_own,
		(SELECT true FROM likes WHERE likes.user_id = ? AND likes.post_id = posts.id) IS TRUE AS liked, (?) AS spot_name`,
		viewerID, viewerID, querySpotName(posts, viewerID))
}

func (s *Service) presentPost(row postRow) openapi.Post {
	presented := openapi.Post{
		ID: row.ID, Author: row.PresentUser(s.signer), Caption: row.Caption, Hashtags: row.Hashtags,
		Audience: row.Audience, Status: row.Status, LikeCount: row.LikeCount, CommentCount: row.CommentCount,
		Liked: row.Liked, CreatedAt: row.CreatedAt, EditedAt: row.EditedAt,
	}
	for _, item := range row.Media {
		presented.Media = append(presented.Media, s.signer.PresentItem(item))
	}
	if row.SpotName != nil {
		presented.SpotID, presented.SpotName = row.SpotID, row.SpotName
	} else if row.SpotID != nil {
		presented.SpotUnavailable = new(true)
	}
	if row.IsOwn {
		presented.ClientID = new(row.ClientID)
	}
	return presented
}
