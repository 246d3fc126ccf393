package post

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

var errSpotUnavailable = apperror.NewInvalidField(
	"spotId",
	"This spot is no longer available. Choose another, or none.",
)

// ListSpotPosts returns the posts at a spot that viewerID may see, newest first.
func (s *Service) ListSpotPosts(ctx context.Context, viewerID, spotID uuid.UUID, cursor *string) (Page, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(visibility.QuerySpot(db, viewerID, spotID)); err != nil {
		return Page{}, err
	}
	posts := visibility.QueryPosts(db, viewerID).Where("posts.spot_id = ?", spotID)
	return pagination.List(selectPostRows(posts, viewerID), postKeyset, cursor, s.presentPost)
}

// querySpotName selects, as a subquery of posts, the name of each post's spot if viewerID may see it.
func querySpotName(posts *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	db := posts.Session(&gorm.Session{NewDB: true})
	return visibility.QuerySpots(db, viewerID).Select("spots.name").Where("spots.id = posts.spot_id")
}

// lockSpot refuses a spot that the post's author may not see, and keeps it from being deleted until the transaction ends.
func lockSpot(tx *gorm.DB, post model.Post) error {
	if post.SpotID == nil {
		return nil
	}
	spot := visibility.QuerySpot(tx, post.AuthorID, *post.SpotID).Clauses(clause.Locking{Strength: "KEY SHARE"})
	isVisible, err := database.HasRow(spot)
	if err == nil && !isVisible {
		return errSpotUnavailable
	}
	return err
}

// applySpotUpdate leaves an unchanged spot alone: its author may have lost access to it,
// and locking it after the post would deadlock with its deletion.
func applySpotUpdate(tx *gorm.DB, post *model.Post, update openapi.PostUpdate) error {
	switch {
	case !update.SpotID.IsSpecified():
		return nil
	case update.SpotID.IsNull():
		post.SpotID = nil
		return nil
	case post.SpotID != nil && *post.SpotID == update.SpotID.MustGet():
		return nil
	default:
		post.SpotID = new(update.SpotID.MustGet())
		return lockSpot(tx, *post)
	}
}
