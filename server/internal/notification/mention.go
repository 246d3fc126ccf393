package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const maxMentionCount = 10

// RecordPostMentions notifies the members that the caption of post mentions, each once however often it is edited.
func (s *Service) RecordPostMentions(tx *gorm.DB, post model.Post) error {
	return applyToMentions(tx, buildPostEvent(post.AuthorID, post.ID), post.Caption, post.AuthorID, s.RecordEvent)
}

// RetractPostMentions undoes RecordPostMentions. An edit calls it with the earlier caption.
func RetractPostMentions(tx *gorm.DB, post model.Post) error {
	return applyToMentions(tx, buildPostEvent(post.AuthorID, post.ID), post.Caption, post.AuthorID, RetractEvent)
}

// RecordComment notifies the author of the post, and the other members that comment mentions.
func (s *Service) RecordComment(tx *gorm.DB, comment model.Comment, postAuthorID uuid.UUID) error {
	event := buildPostEvent(comment.AuthorID, comment.PostID)
	event.Kind, event.RecipientID, event.CommentID = openapi.NotificationKindComment, postAuthorID, &comment.ID
	if err := s.RecordEvent(tx, event); err != nil {
		return err
	}
	return applyToMentions(tx, event, comment.Text, postAuthorID, s.RecordEvent)
}

func buildPostEvent(actorID, postID uuid.UUID) Event {
	return Event{ActorID: actorID, Target: openapi.ContentRef{Kind: openapi.ContentKindPost, ID: postID}}
}

// applyToMentions calls apply with event as a tag for the first maxMentionCount handles in body, except the post's author.
func applyToMentions(
	tx *gorm.DB,
	event Event,
	body string,
	postAuthorID uuid.UUID,
	apply func(*gorm.DB, Event) error,
) error {
	handles := model.Array[string](text.ExtractMentions(body))
	if len(handles) == 0 {
		return nil
	}
	members, err := database.FindRows[model.User](visibility.QueryUsers(tx, event.ActorID).Select("users.id").
		Where("users.handle = ANY(?) AND users.id <> ?", handles[:min(len(handles), maxMentionCount)], postAuthorID))
	if err != nil {
		return err
	}
	for _, member := range members {
		event.Kind, event.RecipientID = openapi.NotificationKindTag, member.ID
		if err := apply(tx, event); err != nil {
			return err
		}
	}
	return nil
}
