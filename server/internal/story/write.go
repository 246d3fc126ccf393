package story

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/chat"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const (
	lifetime       = 24 * time.Hour
	maxActiveCount = 50
)

var (
	errContentRequired = apperror.NewInvalidField(
		"mediaKey",
		"A story shows one photo, one video or one thing you share.",
	)
	errTooManyStories = apperror.New(apperror.Invalid, "too_many_stories",
		fmt.Sprintf("You can have %d stories at a time. Delete one, or try again later.", maxActiveCount))
)

// CreateStory publishes a story and tells the tagged members. A repeated input.ClientID returns the stored story.
func (s *Service) CreateStory(
	ctx context.Context,
	authorID uuid.UUID,
	input openapi.StoryInput,
) (openapi.Story, error) {
	if (input.MediaKey == nil) == (input.SharedRef == nil) {
		return openapi.Story{}, errContentRequired
	}
	now := s.clock.Now()
	story := model.Story{
		ID: model.NewID(), AuthorID: authorID, ClientID: input.ClientID, Audience: openapi.AudienceMembers,
		Status: openapi.ContentStatusVisible, CreatedAt: now, ExpiresAt: now.Add(lifetime),
	}
	if input.Audience != nil {
		story.Audience = *input.Audience
	}
	db := s.db.WithContext(ctx)
	var chatEvents chat.PendingEvents
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		// Locking the author makes a concurrent repeat wait, and then find this story.
		if err := database.RequireRow(database.LockRows(tx.Table("users").Where("id = ?", authorID), "users")); err != nil {
			return err
		}
		if isRepeat, err := database.HasRow(queryByClientID(tx, story)); err != nil || isRepeat {
			return err
		}
		if err := s.insertStory(tx, story, input); err != nil {
			return err
		}
		chatEvents, err = s.tagMembers(tx, story, input.Tags)
		return err
	})
	if err != nil {
		return openapi.Story{}, err
	}
	s.chats.EmitEvents(chatEvents)
	return s.findStory(db, authorID, queryByClientID(db, story))
}

func (s *Service) insertStory(tx *gorm.DB, story model.Story, input openapi.StoryInput) error {
	active := visibility.QueryActiveStories(tx, story.AuthorID, story.CreatedAt).
		Where("stories.author_id = ?", story.AuthorID)
	isAtLimit, err := database.HasRow(active.Offset(maxActiveCount - 1))
	if err != nil {
		return err
	}
	if isAtLimit {
		return errTooManyStories
	}
	if err := s.attachContent(tx, &story, input); err != nil {
		return err
	}
	if err := tx.Create(&story).Error; err != nil {
		return fmt.Errorf("insert story %s: %w", story.ID, err)
	}
	return nil
}

func (s *Service) attachContent(tx *gorm.DB, story *model.Story, input openapi.StoryInput) error {
	if ref := input.SharedRef; ref != nil {
		story.SharedKind, story.SharedID = &ref.Kind, &ref.ID
		return s.cards.RequireVisible(tx, story.AuthorID, *ref)
	}
	altText, err := text.CleanOptional("altText", input.AltText, media.MaxAltTextLength)
	if err != nil {
		return err
	}
	items, err := media.AttachItems(tx, story.AuthorID, "mediaKey",
		openapi.MediaInput{Key: *input.MediaKey, PosterKey: input.PosterKey, AltText: &altText})
	if err != nil {
		return err
	}
	story.Media = &items[0]
	return nil
}

// DeleteStory deletes an active or archived story by authorID with its tags and views, and releases its media.
func (s *Service) DeleteStory(ctx context.Context, authorID, storyID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		story, err := lockStory(s.queryOwnStory(tx, authorID, storyID))
		if err != nil {
			return err
		}
		if err := tx.Delete(&story).Error; err != nil {
			return fmt.Errorf("delete story %s: %w", storyID, err)
		}
		if story.Media == nil {
			return nil
		}
		return media.DetachItems(tx, *story.Media)
	})
}

func queryByClientID(db *gorm.DB, story model.Story) *gorm.DB {
	return db.Table("stories").Where("stories.author_id = ? AND stories.client_id = ?", story.AuthorID, story.ClientID)
}
