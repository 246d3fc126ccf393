package relationship

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

// FollowUser makes followerID follow followeeID.
func (s *Service) FollowUser(ctx context.Context, followerID, followeeID uuid.UUID) (openapi.Relationship, error) {
	return s.changeRelationship(ctx, followerID, followeeID, func(tx *gorm.DB) error {
		follow := model.Follow{FollowerID: followerID, FolloweeID: followeeID, CreatedAt: s.clock.Now()}
		if isNew, err := database.InsertOnce(tx, &follow); err != nil || !isNew {
			return err
		}
		if err := s.notifications.RecordEvent(tx, buildFollowEvent(followerID, followeeID)); err != nil {
			return err
		}
		return addToFollowerCount(tx, followeeID, 1)
	})
}

// UnfollowUser ends a follow.
func (s *Service) UnfollowUser(ctx context.Context, followerID, followeeID uuid.UUID) (openapi.Relationship, error) {
	return s.changeRelationship(ctx, followerID, followeeID, func(tx *gorm.DB) error {
		return deleteFollow(tx, followerID, followeeID)
	})
}

func deleteFollow(tx *gorm.DB, followerID, followeeID uuid.UUID) error {
	result := tx.Where("follower_id = ? AND followee_id = ?", followerID, followeeID).Delete(&model.Follow{})
	if result.Error != nil {
		return fmt.Errorf("delete follow: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	if err := notification.RetractEvent(tx, buildFollowEvent(followerID, followeeID)); err != nil {
		return err
	}
	return addToFollowerCount(tx, followeeID, -1)
}

func buildFollowEvent(followerID, followeeID uuid.UUID) notification.Event {
	return notification.Event{Kind: openapi.NotificationKindFollow, ActorID: followerID, RecipientID: followeeID}
}

func addToFollowerCount(tx *gorm.DB, userID uuid.UUID, delta int) error {
	err := tx.Exec("UPDATE users SET follower_count = follower_count + ? WHERE id = ?", delta, userID).Error
	if err != nil {
		return fmt.Errorf("add %d to follower count: %w", delta, err)
	}
	return nil
}
