package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var (
	errLastModerator = apperror.New(
		apperror.Conflict,
		"last_moderator",
		"Sepal needs at least one moderator. Make someone else a moderator first.",
	)
	errMemberSuspended = apperror.New(apperror.Conflict, "member_suspended", "A suspended member can’t be a moderator.")
)

// SetRole gives a member one role in place of their current one. Setting the current role changes nothing.
func (s *Service) SetRole(
	ctx context.Context,
	moderatorID, memberID uuid.UUID,
	input openapi.MemberRoleInput,
) (openapi.StaffMemberDetail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if input.Role != openapi.RoleModerator {
			if err := requireOtherModerator(tx, memberID); err != nil {
				return err
			}
		}
		member, err := lockMember(tx, memberID)
		if err != nil || member.UserRole == input.Role {
			return err
		}
		if input.Role == openapi.RoleModerator && member.SuspendedAt != nil {
			return errMemberSuspended
		}
		return s.storeRole(tx, member, input.Role, newCause(moderatorID, input.Reason))
	})
	if err != nil {
		return openapi.StaffMemberDetail{}, err
	}
	return s.GetMember(ctx, moderatorID, memberID)
}

// requireOtherModerator refuses if memberID is the only moderator. It locks every moderator until tx ends,
// so that two of them cannot step down at once.
func requireOtherModerator(tx *gorm.DB, memberID uuid.UUID) error {
	moderators, err := database.FindRows[model.User](database.LockRows(queryModerators(tx).Order("users.id"), "users"))
	if len(moderators) == 1 && moderators[0].ID == memberID {
		return errLastModerator
	}
	return err
}

func (s *Service) storeRole(tx *gorm.DB, lockedMember memberRow, role openapi.Role, cause cause) error {
	entry := audit.Entry{
		ActorID: cause.moderatorID, Action: "grant_role", TargetKind: userAuditKind, TargetID: lockedMember.UserID,
		TargetLabel: string(role), Reason: cause.reason,
	}
	if role == openapi.RoleMember {
		entry.Action, entry.TargetLabel = "revoke_role", string(lockedMember.UserRole)
	}
	if err := audit.Record(tx, s.clock.Now(), entry); err != nil {
		return err
	}
	if err := updateMember(tx, lockedMember.UserID, "role", role); err != nil {
		return err
	}
	notice := cause.buildNotice(lockedMember.UserID, openapi.ModerationNoticeKindRoleChange)
	notice.GrantedRole = &role
	return s.sendNotice(tx, notice)
}
