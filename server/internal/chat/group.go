package chat

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const (
	maxGroupNameLength = 50
	defaultGroupName   = "New group"
)

var (
	errNoMembers = apperror.NewInvalidField("memberIds", "Choose at least one buddy.")
	errNotAdmin  = apperror.New(apperror.Forbidden, "not_group_admin", "Only a group’s admin can do that.")
)

func (s *Service) createGroup(tx *transaction, creatorID uuid.UUID, input openapi.ChatInput) (uuid.UUID, error) {
	name, err := text.Clean("name", text.CollapseSpaces(*cmp.Or(input.Name, new(""))), maxGroupNameLength)
	if err != nil {
		return uuid.Nil, err
	}
	if len(input.MemberIds) == 0 {
		return uuid.Nil, errNoMembers
	}
	group := model.Chat{
		ID: model.NewID(), Type: openapi.ChatTypeGroup, CreatorID: &creatorID, ClientID: input.ClientID,
		Name: cmp.Or(name, defaultGroupName), CreatedAt: s.clock.Now(),
	}
	isNew, err := database.InsertOnce(tx.db, &group)
	if err != nil {
		return uuid.Nil, err
	}
	if !isNew {
		stored, err := database.FindRow[model.Chat](
			tx.db.Where("creator_id = ? AND client_id = ?", creatorID, input.ClientID),
		)
		return stored.ID, err
	}
	admin := s.buildMember(group, creatorID, model.ChatMemberAccepted)
	admin.IsAdmin = true
	if err := insertMembers(tx.db, admin); err != nil {
		return uuid.Nil, err
	}
	if err := storeGroupDetails(tx, group, creatorID, input.ImageKey); err != nil {
		return uuid.Nil, err
	}
	return group.ID, s.addBuddies(tx, group, creatorID, input.MemberIds)
}

// UpdateGroup lets the admin change a group's name or picture.
func (s *Service) UpdateGroup(ctx context.Context, viewerID, chatID uuid.UUID, update openapi.GroupUpdate) error {
	return s.changeGroupAsAdmin(ctx, viewerID, chatID, func(tx *transaction, group chatView) (err error) {
		if update.Name != nil {
			group.Name, err = text.CleanRequired("name", text.CollapseSpaces(*update.Name), maxGroupNameLength)
			if err != nil {
				return err
			}
		}
		if err := storeGroupDetails(tx, group.Chat, viewerID, update.ImageKey); err != nil {
			return err
		}
		return announceChange(tx, chatID)
	})
}

func storeGroupDetails(tx *transaction, group model.Chat, adminID uuid.UUID, newImageKey *string) (err error) {
	if group.ImageKey, err = media.ReplaceImage(tx.db, adminID, "imageKey", group.ImageKey, newImageKey); err != nil {
		return err
	}
	if err := tx.db.Select("name", "image_key").Updates(&group).Error; err != nil {
		return fmt.Errorf("update group %s: %w", group.ID, err)
	}
	return nil
}

// TransferAdmin makes successorID the admin of a group in place of viewerID.
func (s *Service) TransferAdmin(ctx context.Context, viewerID, chatID, successorID uuid.UUID) error {
	return s.changeGroupAsAdmin(ctx, viewerID, chatID, func(tx *transaction, group chatView) error {
		if !slices.Contains(group.listReaderIDs(), successorID) {
			return apperror.ErrNotFound
		}
		if err := updateMember(tx.db, chatID, viewerID, "is_admin", false); err != nil {
			return err
		}
		if err := updateMember(tx.db, chatID, successorID, "is_admin", true); err != nil {
			return err
		}
		return announceChange(tx, chatID)
	})
}

// changeGroupAsAdmin is changeChat for the admin only. A direct chat has no admin.
func (s *Service) changeGroupAsAdmin(
	ctx context.Context,
	viewerID, chatID uuid.UUID,
	change func(*transaction, chatView) error,
) error {
	return s.changeChat(ctx, viewerID, chatID, func(tx *transaction, chat chatView) error {
		if !chat.viewer.IsAdmin {
			return errNotAdmin
		}
		return change(tx, chat)
	})
}
