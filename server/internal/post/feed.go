package post

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

var postKeyset = pagination.Keyset{TimeColumn: "posts.created_at", IDColumn: "posts.id"}

// ListFeedPosts returns a page of one of the home feeds of viewerID.
func (s *Service) ListFeedPosts(
	ctx context.Context,
	viewerID uuid.UUID,
	feed openapi.Feed,
	cursor *string,
) (Page, error) {
	db := s.db.WithContext(ctx)
	switch feed {
	case openapi.FeedBuddies:
		buddies := db.Table("buddies").Select("buddy_id AS author_id").Where("user_id = ?", viewerID)
		return s.listPostsByAuthors(db, viewerID, buddies, cursor)
	case openapi.FeedCreators:
		creators := db.Table("users").Select("id AS author_id").Where("role IN ('author', 'brand')").
			Where("id = ANY(ARRAY(SELECT followee_id FROM follows WHERE follower_id = ?))", viewerID)
		return s.listPostsByAuthors(db, viewerID, creators, cursor)
	default:
		return s.listPersonalisedPosts(db, viewerID, cursor)
	}
}

// ListUserPosts returns the posts of authorID that viewerID may see, newest first.
func (s *Service) ListUserPosts(ctx context.Context, viewerID, authorID uuid.UUID, cursor *string) (Page, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(visibility.QueryUsers(db, viewerID).Where("users.id = ?", authorID)); err != nil {
		return Page{}, err
	}
	posts := visibility.QueryPosts(db, viewerID).Where("posts.author_id = ?", authorID)
	return pagination.List(selectPostRows(posts, viewerID), postKeyset, cursor, s.presentPost)
}

// listPostsByAuthors reads one page of ids per author from the index and loads only the newest of them,
// so that the cost does not grow with the number of posts.
func (s *Service) listPostsByAuthors(db *gorm.DB, viewerID uuid.UUID, authors *gorm.DB, cursor *string) (Page, error) {
	after, err := pagination.DecodeCursor[pagination.Position](cursor)
	if err != nil {
		return Page{}, err
	}
	authorPosts := visibility.QueryPosts(db, viewerID).
		Select("posts.id, posts.created_at").Where("posts.author_id = authors.author_id")
	candidates := db.Table("(?) AS authors", authors).
		Joins("CROSS JOIN LATERAL (?) AS posts", postKeyset.Apply(authorPosts, after)).Select("posts.id")
	posts := db.Table("posts").Where("posts.id = ANY(ARRAY(?))", postKeyset.Apply(candidates, nil))
	return pagination.List(selectPostRows(posts, viewerID), postKeyset, nil, s.presentPost)
}
