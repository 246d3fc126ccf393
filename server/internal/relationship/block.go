package relationship

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
)

// BlockUser hides two members from each other and ends their follows, requests and buddy relation.
// It also works against someone who blocked first, so that their unblocking reveals nothing.
// It succeeds for a missing account too, since a refusal would tell a deleted account from one that blocks the caller.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPair(tx, blockerID, blockedID); err != nil {
			return apperror.IgnoreNotFound(err)
		}
		block := model.Block{BlockerID: blockerID, BlockedID: blockedID, CreatedAt: s.clock.Now()}
		if isNew, err := database.InsertOnce(tx, &block); err != nil || !isNew {
			return err
		}
		if err := deleteFollowAndRequest(tx, blockerID, blockedID); err != nil {
			return err
		}
		if err := deleteFollowAndRequest(tx, blockedID, blockerID); err != nil {
			return err
		}
		return deleteBuddies(tx, blockerID, blockedID)
	})
}

// UnblockUser lifts the block that blockerID set. It restores no relation.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	block := s.db.WithContext(ctx).Where("blocker_id = ? AND blocked_id = ?", blockerID, blockedID)
	if err := block.Delete(&model.Block{}).Error; err != nil {
		return fmt.Errorf("delete block: %w", err)
	}
	return nil
}

func deleteFollowAndRequest(tx *gorm.DB, fromID, toID uuid.UUID) error {
	if err := deleteFollow(tx, fromID, toID); err != nil {
		return err
	}
	return deleteRequest(tx, fromID, toID)
}
