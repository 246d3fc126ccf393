package knowledge

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

var bookmarkKeyset = pagination.Keyset{TimeColumn: "bookmarks.created_at", IDColumn: "bookmarks.work_id"}

// ListBookmarks returns the viewer's bookmarks of visible works with their full content, newest first.
func (s *Service) ListBookmarks(
	ctx context.Context,
	viewerID uuid.UUID,
	cursor *string,
) (pagination.Page[openapi.Bookmark], error) {
	works := selectPublishedRows(visibility.QueryWorks(s.db.WithContext(ctx), viewerID), viewerID)
	return pagination.List(works.Where("bookmarks.user_id IS NOT NULL"), bookmarkKeyset, cursor, s.presentBookmark)
}

// AddBookmark bookmarks a visible work. A repeat changes nothing.
func (s *Service) AddBookmark(ctx context.Context, viewerID uuid.UUID, kind openapi.WorkKind, workID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		work := visibility.QueryWorks(tx, viewerID).Where("works.id = ? AND works.kind = ?", workID, kind)
		if err := database.RequireRow(database.LockRows(work, "works")); err != nil {
			return err
		}
		_, err := database.InsertOnce(tx, &model.Bookmark{UserID: viewerID, WorkID: workID, CreatedAt: s.clock.Now()})
		return err
	})
}

// RemoveBookmark removes the viewer's bookmark of a work, if there is one.
func (s *Service) RemoveBookmark(ctx context.Context, viewerID, workID uuid.UUID) error {
	err := s.db.WithContext(ctx).Delete(&model.Bookmark{}, "user_id = ? AND work_id = ?", viewerID, workID).Error
	if err != nil {
		return fmt.Errorf("delete bookmark of work %s: %w", workID, err)
	}
	return nil
}

type bookmarkRow publishedRow

func (r bookmarkRow) Position() pagination.Position {
	return pagination.Position{Time: *r.BookmarkedAt, ID: r.ID}
}

func (s *Service) presentBookmark(row bookmarkRow) openapi.Bookmark {
	bookmark := openapi.Bookmark{Kind: row.Kind, ID: row.ID, CreatedAt: *row.BookmarkedAt}
	if row.Kind == openapi.WorkKindRecipe {
		bookmark.Recipe = new(s.presentRecipe(publishedRow(row)))
	} else {
		bookmark.Article = new(s.presentArticle(publishedRow(row)))
	}
	return bookmark
}
