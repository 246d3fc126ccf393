package moderation

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/auth"
	"sepal/server/internal/chat"
	"sepal/server/internal/openapi"
)

const userAuditKind = string(openapi.ReportTargetKindUser)

var (
	errMemberChanged = apperror.New(
		apperror.Conflict,
		"member_changed",
		"This account has changed. Please look at it again.",
	)
	errMemberUnderAge = apperror.New(
		apperror.Conflict,
		"member_under_age",
		"This member is under 18. Correct their date of birth first.",
	)
	errIsModerator = apperror.New(
		apperror.Conflict,
		"member_is_moderator",
		"A moderator can’t be suspended. Revoke the role first.",
	)
)

func (s *Service) listMemberActions(moderatorID uuid.UUID, member memberRow) []openapi.MemberAction {
	if member.UserID == moderatorID {
		return []openapi.MemberAction{}
	}
	actions := []openapi.MemberAction{openapi.MemberActionWarn}
	if member.canBeSuspended() {
		actions = append(actions, openapi.MemberActionSuspend)
	}
	if member.SuspendedAt != nil && !s.isUnderAge(member.BirthDate) {
		actions = append(actions, openapi.MemberActionLiftSuspension)
	}
	return actions
}

// ApplyMemberAction warns, suspends or reinstates a member other than moderatorID, outside any case.
func (s *Service) ApplyMemberAction(
	ctx context.Context,
	moderatorID, memberID uuid.UUID,
	input openapi.MemberActionInput,
) (openapi.StaffMemberDetail, error) {
	cause := newCause(moderatorID, input.Reason)
	change := memberChange{
		memberID:     memberID,
		auditAction:  string(input.Action),
		endsSessions: input.Action == openapi.MemberActionSuspend,
	}
	return s.changeMember(ctx, change, cause, func(tx *gorm.DB, member memberRow) error {
		switch {
		case !slices.Contains(s.listMemberActions(moderatorID, member), input.Action):
			return errMemberChanged
		case input.Action == openapi.MemberActionSuspend:
			return s.suspendMember(tx, memberID, cause)
		case input.Action == openapi.MemberActionLiftSuspension:
			return s.liftSuspension(tx, member, cause)
		}
		return s.sendNotice(tx, cause.buildNotice(memberID, openapi.ModerationNoticeKindWarning))
	})
}

// CorrectBirthDate replaces the birth date of a member other than moderatorID. One under 18 suspends the account.
func (s *Service) CorrectBirthDate(
	ctx context.Context,
	moderatorID, memberID uuid.UUID,
	input openapi.BirthDateCorrectionInput,
) (openapi.StaffMemberDetail, error) {
	err := auth.ValidateBirthDate(input.BirthDate.Time, s.clock.Today())
	isUnderAge := errors.Is(err, auth.ErrUnderAge)
	if err != nil && !isUnderAge {
		return openapi.StaffMemberDetail{}, apperror.NewInvalidField("birthDate", "Please check the date of birth.")
	}
	cause := newCause(moderatorID, input.Reason)
	change := memberChange{memberID: memberID, auditAction: "correct_birth_date", endsSessions: isUnderAge}
	return s.changeMember(ctx, change, cause, func(tx *gorm.DB, member memberRow) error {
		if isUnderAge && member.UserRole == openapi.RoleModerator {
			return errIsModerator
		}
		if err := updateMember(tx, memberID, "birth_date", input.BirthDate.Time); err != nil {
			return err
		}
		if isUnderAge && member.SuspendedAt == nil {
			return s.suspendMember(tx, memberID, cause)
		}
		return s.sendNotice(tx, cause.buildNotice(memberID, openapi.ModerationNoticeKindBirthDateCorrection))
	})
}

type memberChange struct {
	memberID     uuid.UUID
	auditAction  string
	endsSessions bool
}

// changeMember runs apply on the locked member and records it in the audit log. Moderators cannot change themselves.
func (s *Service) changeMember(
	ctx context.Context,
	change memberChange,
	cause cause,
	apply func(*gorm.DB, memberRow) error,
) (openapi.StaffMemberDetail, error) {
	if change.memberID == cause.moderatorID {
		return openapi.StaffMemberDetail{}, errOwnCase
	}
	var suspendedID *uuid.UUID
	if change.endsSessions {
		suspendedID = &change.memberID
	}
	err := s.runTransaction(ctx, suspendedID, func(tx *transaction) error {
		member, err := lockMember(tx.db, change.memberID)
		if err != nil {
			return err
		}
		if err := s.recordAudit(tx.db, cause, change.auditAction, userAuditKind, change.memberID); err != nil {
			return err
		}
		return apply(tx.db, member)
	})
	if err != nil {
		return openapi.StaffMemberDetail{}, err
	}
	return s.GetMember(ctx, cause.moderatorID, change.memberID)
}

// suspendMember must run in a transaction that ends the sessions of memberID.
func (s *Service) suspendMember(tx *gorm.DB, memberID uuid.UUID, cause cause) error {
	member, err := lockMember(tx, memberID)
	if err != nil {
		return err
	}
	if !member.canBeSuspended() {
		return errMemberChanged
	}
	if err := updateMember(tx, memberID, "suspended_at", s.clock.Now()); err != nil {
		return err
	}
	if err := chat.TransferAdminRoles(tx, memberID); err != nil {
		return err
	}
	return s.sendNotice(tx, cause.buildNotice(memberID, openapi.ModerationNoticeKindSuspension))
}

func (s *Service) liftSuspension(tx *gorm.DB, lockedMember memberRow, cause cause) error {
	if err := s.reinstateMember(tx, lockedMember); err != nil {
		return err
	}
	err := s.reverseNotices(tx.Where("recipient_id = ? AND kind = 'suspension'", lockedMember.UserID), cause)
	if err != nil {
		return err
	}
	return s.sendNotice(tx, cause.buildNotice(lockedMember.UserID, openapi.ModerationNoticeKindSuspensionLifted))
}

func (s *Service) reinstateMember(tx *gorm.DB, lockedMember memberRow) error {
	if s.isUnderAge(lockedMember.BirthDate) {
		return errMemberUnderAge
	}
	return updateMember(tx, lockedMember.UserID, "suspended_at", nil)
}

func updateMember(tx *gorm.DB, memberID uuid.UUID, column string, value any) error {
	if err := tx.Table("users").Where("id = ?", memberID).Update(column, value).Error; err != nil {
		return fmt.Errorf("update %s of member %s: %w", column, memberID, err)
	}
	return nil
}
