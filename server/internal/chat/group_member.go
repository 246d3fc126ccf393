package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

const maxMemberCount = 50

var (
	errGroupFull = apperror.NewInvalidField("memberIds", fmt.Sprintf("A group has room for %d people.", maxMemberCount))
	errNotBuddy  = apperror.NewInvalidField("memberIds", "You can only add your buddies.")
)

// AddMembers lets the admin add own buddies to a group. It skips those who are members already.
func (s *Service) AddMembers(ctx context.Context, viewerID, chatID uuid.UUID, userIDs []uuid.UUID) error {
	return s.changeGroupAsAdmin(ctx, viewerID, chatID, func(tx *transaction, group chatView) error {
		return s.addBuddies(tx, group.Chat, viewerID, userIDs)
	})
}

func (s *Service) addBuddies(tx *transaction, group model.Chat, adminID uuid.UUID, userIDs []uuid.UUID) error {
	memberIDs, err := listAllMemberIDs(tx.db, group.ID)
	newIDs := subtractIDs(userIDs, memberIDs...)
	if err != nil || len(newIDs) == 0 {
		return err
	}
	if len(memberIDs)+len(newIDs) > maxMemberCount {
		return errGroupFull
	}
	if err := requireBuddies(tx.db, adminID, newIDs); err != nil {
		return err
	}
	members := make([]model.ChatMember, len(newIDs))
	for index, userID := range newIDs {
		members[index] = s.buildMember(group, userID, model.ChatMemberAccepted)
	}
	tx.addChangedEvent(group.ID, append(memberIDs, newIDs...)...)
	return insertMembers(tx.db, members...)
}

func requireBuddies(tx *gorm.DB, viewerID uuid.UUID, userIDs model.Array[uuid.UUID]) error {
	buddies, err := database.FindRows[int](visibility.QueryUsers(tx, viewerID).Select("1").
		Joins("JOIN buddies ON buddies.buddy_id = users.id").
		Where("buddies.user_id = ? AND users.id = ANY(?)", viewerID, userIDs))
	if err == nil && len(buddies) < len(userIDs) {
		return errNotBuddy
	}
	return err
}

// RemoveMember takes userID out of a group. Anyone may leave; only the admin removes others.
func (s *Service) RemoveMember(ctx context.Context, viewerID, chatID, userID uuid.UUID) error {
	return s.changeChat(ctx, viewerID, chatID, func(tx *transaction, chat chatView) error {
		isLeavingGroup := chat.Type == openapi.ChatTypeGroup && userID == viewerID
		if !isLeavingGroup && !chat.viewer.IsAdmin {
			return errNotAdmin
		}
		return removeMember(tx, chat.Chat, userID)
	})
}

// RemoveHiddenMembers lets the admin remove the members who cannot be listed. Without it,
// a member could stay in a group, and read the others' messages, by blocking its admin.
func (s *Service) RemoveHiddenMembers(ctx context.Context, viewerID, chatID uuid.UUID) error {
	return s.changeGroupAsAdmin(ctx, viewerID, chatID, func(tx *transaction, group chatView) error {
		memberIDs, err := listAllMemberIDs(tx.db, chatID)
		if err != nil {
			return err
		}
		for _, hiddenID := range subtractIDs(memberIDs, group.listReaderIDs()...) {
			if err := removeMember(tx, group.Chat, hiddenID); err != nil {
				return err
			}
		}
		return nil
	})
}

// TransferAdminRoles gives each group that suspendedID administers to its successor, within the caller's transaction.
func TransferAdminRoles(tx *gorm.DB, suspendedID uuid.UUID) error {
	administered := tx.Where("id IN (SELECT chat_id FROM chat_members WHERE user_id = ? AND is_admin)", suspendedID)
	groups, err := database.FindRows[model.Chat](database.LockRows(administered.Order("id"), "chats"))
	if err != nil {
		return err
	}
	for _, group := range groups {
		if err := updateMember(tx, group.ID, suspendedID, "is_admin", false); err != nil {
			return err
		}
		if err := ensureAdmin(tx, group); err != nil {
			return err
		}
	}
	return nil
}

func removeMember(tx *transaction, chat model.Chat, userID uuid.UUID) error {
	// Announcing first includes the member who is removed.
	if err := announceChange(tx, chat.ID); err != nil {
		return err
	}
	if err := tx.db.Where("chat_id = ? AND user_id = ?", chat.ID, userID).Delete(&model.ChatMember{}).Error; err != nil {
		return fmt.Errorf("delete a member of chat %s: %w", chat.ID, err)
	}
	if chat.Type != openapi.ChatTypeGroup {
		return nil
	}
	return ensureAdmin(tx.db, chat)
}

// ensureAdmin promotes a member of a locked group that has no admin, and deletes a group that has no members.
func ensureAdmin(tx *gorm.DB, group model.Chat) error {
	admin, err := findAdminOrSuccessor(tx, group.ID)
	if errors.Is(err, apperror.ErrNotFound) {
		return deleteGroup(tx, group)
	}
	if err != nil || admin.IsAdmin {
		return err
	}
	return updateMember(tx, group.ID, admin.UserID, "is_admin", true)
}

// findAdminOrSuccessor returns the admin, or else the longest-standing member, preferring those not suspended.
func findAdminOrSuccessor(tx *gorm.DB, chatID uuid.UUID) (model.ChatMember, error) {
	return database.FindRow[model.ChatMember](tx.Table("chat_members").Select("chat_members.*").
		Joins("JOIN users ON users.id = chat_members.user_id").
		Where("chat_id = ?", chatID).
		Order("is_admin DESC, users.suspended_at IS NOT NULL, joined_at, users.id"))
}

func deleteGroup(tx *gorm.DB, group model.Chat) error {
	if err := tx.Delete(&group).Error; err != nil {
		return fmt.Errorf("delete group %s: %w", group.ID, err)
	}
	if group.ImageKey == nil {
		return nil
	}
	return media.DetachKeys(tx, *group.ImageKey)
}
