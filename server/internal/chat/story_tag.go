package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// SendStoryTags puts the card of a story into its author's direct chat with each tagged member who may see it.
// It works within the caller's transaction, after the story's insert; pass the result to EmitEvents after the commit.
func (s *Service) SendStoryTags(
	db *gorm.DB,
	authorID, storyID uuid.UUID,
	taggedIDs []uuid.UUID,
) (PendingEvents, error) {
	if err := lockDirectChats(db, authorID, taggedIDs); err != nil {
		return nil, err
	}
	story := openapi.ContentRef{Kind: openapi.ContentKindStory, ID: storyID}
	var chatIDs []uuid.UUID
	for _, taggedID := range subtractIDs(taggedIDs, authorID) {
		previews, err := s.cards.ResolvePreviews(db, taggedID, []openapi.ContentRef{story})
		if err != nil {
			return nil, err
		}
		if previews[story] == nil {
			continue
		}
		chatID, err := s.openDirectChat(db, authorID, taggedID)
		if err != nil {
			return nil, err
		}
		chatIDs = append(chatIDs, chatID)
	}
	tx := transaction{db: db}
	_, err := s.deliverToChats(&tx, chatIDs, model.Message{
		AuthorID:   authorID,
		ClientID:   "story:" + storyID.String(),
		CardKind:   &story.Kind,
		CardID:     &story.ID,
		IsStoryTag: true,
	})
	return tx.events, err
}

// lockDirectChats locks the existing chats with peerIDs in id order, so that opening several cannot deadlock with a share.
func lockDirectChats(tx *gorm.DB, viewerID uuid.UUID, peerIDs model.Array[uuid.UUID]) error {
	chats := tx.Table("chats").Select("1").Order("id").
		Where("first_user_id = ? AND second_user_id = ANY(?)", viewerID, peerIDs).
		Or("second_user_id = ? AND first_user_id = ANY(?)", viewerID, peerIDs)
	_, err := database.FindRows[int](database.LockRows(chats, "chats"))
	return err
}

// RemoveStoryTag stops a story's card from counting for the tags filter of userID. The card stays in the chat.
func RemoveStoryTag(tx *gorm.DB, storyID, userID uuid.UUID) error {
	err := tx.Exec(`
		DELETE FROM message_tags USING messages
		WHERE message_tags.user_id = ? AND messages.id = message_tags.message_id
			AND messages.is_story_tag AND messages.card_id = ?`, userID, storyID).Error
	if err != nil {
		return fmt.Errorf("delete chat tag of story %s: %w", storyID, err)
	}
	return nil
}
