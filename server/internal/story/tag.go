package story

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/chat"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

// RemoveOwnTag removes the tag of userID from a story that they may see. A repeat changes nothing.
func (s *Service) RemoveOwnTag(ctx context.Context, userID, storyID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		story, err := lockStory(s.queryStory(tx, userID, storyID))
		if err != nil {
			return err
		}
		if err := tx.Where("story_id = ? AND user_id = ?", storyID, userID).Delete(&model.StoryTag{}).Error; err != nil {
			return fmt.Errorf("delete tag of story %s: %w", storyID, err)
		}
		if err := chat.RemoveStoryTag(tx, storyID, userID); err != nil {
			return err
		}
		return notification.RetractEvent(tx, buildTagEvent(story, userID))
	})
}

// tagMembers stores the tags of story. Each target who may see it gets a notification and its card in the direct chat.
func (s *Service) tagMembers(
	tx *gorm.DB,
	story model.Story,
	inputs []openapi.StoryTagInput,
) (chat.PendingEvents, error) {
	var taggedIDs []uuid.UUID
	for index, input := range inputs {
		tag := model.StoryTag{
			StoryID: story.ID,
			UserID:  input.TargetID,
			X:       input.X,
			Y:       input.Y,
			ZIndex:  index,
			Style:   input.Style,
		}
		isInserted, err := insertTag(tx, story.AuthorID, tag)
		if err != nil {
			return nil, err
		}
		if !isInserted {
			continue
		}
		if err := s.notifications.RecordEvent(tx, buildTagEvent(story, tag.UserID)); err != nil {
			return nil, err
		}
		taggedIDs = append(taggedIDs, tag.UserID)
	}
	return s.chats.SendStoryTags(tx, story.AuthorID, story.ID, taggedIDs)
}

// insertTag skips a target that authorID may not see: a refusal would fail a story that was queued before a block.
func insertTag(tx *gorm.DB, authorID uuid.UUID, tag model.StoryTag) (bool, error) {
	isVisible, err := database.HasRow(visibility.QueryUsers(tx, authorID).Where("users.id = ?", tag.UserID))
	if err != nil || !isVisible {
		return false, err
	}
	return database.InsertOnce(tx, &tag)
}

func buildTagEvent(story model.Story, taggedID uuid.UUID) notification.Event {
	return notification.Event{
		Kind:        openapi.NotificationKindTag,
		ActorID:     story.AuthorID,
		RecipientID: taggedID,
		Target:      buildRef(story),
	}
}

type tagRow struct {
	model.StoryTag
	Handle     string
	TargetType openapi.StoryTagTargetType
}

// loadTags returns, by story id, the tags whose targets viewerID may see.
func loadTags(
	db *gorm.DB,
	viewerID uuid.UUID,
	storyIDs model.Array[uuid.UUID],
) (map[uuid.UUID][]openapi.StoryTag, error) {
	rows, err := database.FindRows[tagRow](visibility.QueryStoryTags(db, viewerID).
		Select("story_tags.*, users.handle, CASE users.role WHEN 'brand' THEN 'brand' ELSE 'user' END AS target_type").
		Where("story_tags.story_id = ANY(?)", storyIDs).Order("story_tags.z_index"))
	tags := map[uuid.UUID][]openapi.StoryTag{}
	for _, row := range rows {
		tags[row.StoryID] = append(tags[row.StoryID], openapi.StoryTag{
			TargetType: row.TargetType, TargetID: row.UserID, Handle: row.Handle, X: row.X, Y: row.Y, Style: row.Style,
		})
	}
	return tags, err
}
