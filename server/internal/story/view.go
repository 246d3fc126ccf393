package story

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// ViewPage is a page of the views of one story.
type ViewPage = pagination.Page[openapi.StoryView]

var (
	viewKeyset  = pagination.Keyset{TimeColumn: "story_views.viewed_at", IDColumn: "story_views.viewer_id"}
	errOwnStory = apperror.New(apperror.Invalid, "own_story", "Hearts are for other members’ stories.")
)

// ViewStory marks a visible story as seen by viewerID. A repeat changes nothing.
func (s *Service) ViewStory(ctx context.Context, viewerID, storyID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := s.lockViewedStory(tx, viewerID, storyID); err != nil {
			return err
		}
		_, err := database.InsertOnce(tx, &model.StoryView{StoryID: storyID, ViewerID: viewerID, ViewedAt: s.clock.Now()})
		return err
	})
}

// SetHearted adds or removes the heart of viewerID on another member's visible story. A repeat changes nothing.
func (s *Service) SetHearted(ctx context.Context, viewerID, storyID uuid.UUID, hearted bool) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		story, err := s.lockViewedStory(tx, viewerID, storyID)
		if err != nil {
			return err
		}
		if story.AuthorID == viewerID {
			return errOwnStory
		}
		err = tx.Exec(`
			INSERT INTO story_views (story_id, viewer_id, hearted, viewed_at) VALUES (?, ?, ?, ?)
			ON CONFLICT (viewer_id, story_id) DO UPDATE SET hearted = excluded.hearted`,
			storyID, viewerID, hearted, s.clock.Now()).Error
		if err != nil {
			return fmt.Errorf("set hearted=%t on story %s: %w", hearted, storyID, err)
		}
		event := notification.Event{
			Kind: openapi.NotificationKindStoryHeart, ActorID: viewerID, RecipientID: story.AuthorID, Target: buildRef(story),
		}
		if hearted {
			return s.notifications.RecordEvent(tx, event)
		}
		return notification.RetractEvent(tx, event)
	})
}

// lockViewedStory locks a story that viewerID may see, and returns its id and author.
func (s *Service) lockViewedStory(tx *gorm.DB, viewerID, storyID uuid.UUID) (model.Story, error) {
	return lockStory(s.queryStory(tx, viewerID, storyID).Select("stories.id, stories.author_id"))
}

type viewRow struct {
	model.StoryView
	person.Summary
}

func (r viewRow) Position() pagination.Position {
	return pagination.Position{Time: r.ViewedAt, ID: r.ViewerID}
}

// ListViewers returns who has seen a story by authorID, newest first.
func (s *Service) ListViewers(ctx context.Context, authorID, storyID uuid.UUID, cursor *string) (ViewPage, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(s.queryOwnStory(db, authorID, storyID)); err != nil {
		return ViewPage{}, err
	}
	views := queryListedViews(db, authorID).Joins("JOIN users ON users.id = story_views.viewer_id").
		Select("story_views.*, "+person.SummaryColumns).Where("story_views.story_id = ?", storyID)
	return pagination.List(views, viewKeyset, cursor, func(row viewRow) openapi.StoryView {
		return openapi.StoryView{Viewer: row.PresentUser(s.signer), Hearted: row.Hearted, ViewedAt: row.ViewedAt}
	})
}

// queryListedViews selects the views by other members whom authorID may see.
func queryListedViews(db *gorm.DB, authorID uuid.UUID) *gorm.DB {
	views := db.Table("story_views").Where("story_views.viewer_id <> ?", authorID)
	return visibility.ExcludeHiddenUsers(views, authorID, "story_views.viewer_id")
}
