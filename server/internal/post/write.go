package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
	"sepal/server/internal/xp"
)

const maxCaptionLength = 2200

// CreatePost publishes a post. A repeated input.ClientID returns the stored post.
func (s *Service) CreatePost(ctx context.Context, authorID uuid.UUID, input openapi.PostInput) (openapi.Post, error) {
	caption, err := text.CleanOptional("caption", input.Caption, maxCaptionLength)
	if err != nil {
		return openapi.Post{}, err
	}
	post := model.Post{
		ID: model.NewID(), AuthorID: authorID, ClientID: input.ClientID, Caption: caption,
		Hashtags: text.ExtractHashtags(caption), Audience: openapi.AudienceMembers, SpotID: input.SpotID,
		Status: openapi.ContentStatusVisible, CreatedAt: s.clock.Now(),
	}
	if input.Audience != nil {
		post.Audience = *input.Audience
	}
	db := s.db.WithContext(ctx)
	if err := db.Transaction(func(tx *gorm.DB) error { return s.insertPost(tx, post, input) }); err != nil {
		return openapi.Post{}, err
	}
	row, err := database.FindRow[postRow](selectPostRows(queryByClientID(db, post), authorID))
	return s.presentPost(row), err
}

func (s *Service) insertPost(tx *gorm.DB, post model.Post, input openapi.PostInput) error {
	// Locking the author makes a concurrent repeat wait, and then find this post.
	author, err := database.FindRow[model.User](
		database.LockRows(tx.Select("interests").Where("id = ?", post.AuthorID), "users"),
	)
	if err != nil {
		return err
	}
	if isRepeat, err := database.HasRow(queryByClientID(tx, post)); err != nil || isRepeat {
		return err
	}
	if err := lockSpot(tx, post); err != nil {
		return err
	}
	post.InterestMask = model.BuildInterestMask(author.Interests) | model.BuildInterestMask(post.Hashtags)
	if post.Media, err = media.AttachItems(tx, post.AuthorID, "media", input.Media...); err != nil {
		return err
	}
	if err := tx.Create(&post).Error; err != nil {
		return fmt.Errorf("insert post %s: %w", post.ID, err)
	}
	if err := s.screenCaption(tx, post); err != nil {
		return err
	}
	if err := insertHashtags(tx, post); err != nil {
		return err
	}
	if err := s.notifications.RecordPostMentions(tx, post); err != nil {
		return err
	}
	_, err = xp.GrantAward(
		tx,
		xp.Award{UserID: post.AuthorID, Source: xp.Post, SourceID: post.ID.String(), Day: s.clock.Today()},
	)
	return err
}

// UpdatePost changes the caption, audience, spot or alt texts of a post by authorID.
func (s *Service) UpdatePost(
	ctx context.Context,
	authorID, postID uuid.UUID,
	update openapi.PostUpdate,
) (openapi.Post, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := lockOwnPost(tx, authorID, postID)
		if err != nil {
			return err
		}
		if post.Status == openapi.ContentStatusHidden {
			return apperror.ErrUnderReview
		}
		if err := notification.RetractPostMentions(tx, post); err != nil {
			return err
		}
		previousCaption := post.Caption
		if err := applyUpdate(&post, update); err != nil {
			return err
		}
		if err := applySpotUpdate(tx, &post, update); err != nil {
			return err
		}
		post.EditedAt = new(s.clock.Now())
		err = tx.Select("caption", "hashtags", "audience", "media", "spot_id", "edited_at").Updates(&post).Error
		if err != nil {
			return fmt.Errorf("update post %s: %w", postID, err)
		}
		if err := s.notifications.RecordPostMentions(tx, post); err != nil {
			return err
		}
		if err := replaceHashtags(tx, post); err != nil || post.Caption == previousCaption {
			return err
		}
		return s.screenCaption(tx, post)
	})
	if err != nil {
		return openapi.Post{}, err
	}
	return s.GetPost(ctx, authorID, postID)
}

func (s *Service) screenCaption(tx *gorm.DB, post model.Post) error {
	return s.screener.ScreenText(tx, openapi.ReportTarget{Kind: openapi.ReportTargetKindPost, ID: post.ID}, post.Caption)
}

func applyUpdate(post *model.Post, update openapi.PostUpdate) (err error) {
	if update.Caption != nil {
		if post.Caption, err = text.Clean("caption", *update.Caption, maxCaptionLength); err != nil {
			return err
		}
		post.Hashtags = text.ExtractHashtags(post.Caption)
	}
	if update.Audience != nil {
		post.Audience = *update.Audience
	}
	if update.AltTexts != nil {
		return applyAltTexts(post.Media, *update.AltTexts)
	}
	return nil
}

func applyAltTexts(items []model.MediaItem, altTexts []string) (err error) {
	if len(altTexts) != len(items) {
		return apperror.NewInvalidField("altTexts", "Give one description for each photo or video.")
	}
	for index, altText := range altTexts {
		items[index].AltText, err = text.Clean(fmt.Sprintf("altTexts.%d", index), altText, media.MaxAltTextLength)
		if err != nil {
			return err
		}
	}
	return nil
}

// DeletePost deletes a post by authorID with its likes and comments, and releases its media.
func (s *Service) DeletePost(ctx context.Context, authorID, postID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := lockOwnPost(tx, authorID, postID)
		if err != nil {
			return err
		}
		if err := tx.Delete(&post).Error; err != nil {
			return fmt.Errorf("delete post %s: %w", postID, err)
		}
		return media.DetachItems(tx, post.Media...)
	})
}

func lockOwnPost(tx *gorm.DB, authorID, postID uuid.UUID) (model.Post, error) {
	ownPost := visibility.QueryPost(tx, authorID, postID).Where("posts.author_id = ?", authorID)
	return database.FindRow[model.Post](database.LockRows(ownPost, "posts"))
}

func queryByClientID(db *gorm.DB, post model.Post) *gorm.DB {
	return db.Table("posts").Where("posts.author_id = ? AND posts.client_id = ?", post.AuthorID, post.ClientID)
}
