package moderation

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var errCaseChanged = apperror.New(
	apperror.Conflict,
	"case_changed",
	"This case has changed. Another moderator may have decided it.",
)

// caseState is a case with the facts that decide which actions it allows.
type caseState struct {
	model.ModerationCase
	// contentStatus is nil for a user and for deleted content.
	contentStatus *openapi.ContentStatus
	// author is nil for staff content and for a deleted account.
	author *memberRow
}

func loadCaseState(db *gorm.DB, stored model.ModerationCase) (caseState, error) {
	content, err := loadSnapshot(db, stored.Target())
	if apperror.IgnoreNotFound(err) != nil {
		return caseState{}, err
	}
	state := caseState{ModerationCase: stored, contentStatus: content.Status}
	if stored.AuthorID == nil {
		return state, nil
	}
	author, err := findMember(db, *stored.AuthorID)
	if err == nil {
		state.author = &author
	}
	return state, apperror.IgnoreNotFound(err)
}

func (c caseState) listActions() []openapi.CaseAction {
	if c.ClosedAt != nil {
		isRemoved := c.contentStatus != nil && *c.contentStatus == openapi.ContentStatusRemoved
		if isRemoved && hasRemovalOutcome(c.ModerationCase) && !c.CopiesErased {
			return []openapi.CaseAction{openapi.CaseActionRestore}
		}
		return []openapi.CaseAction{}
	}
	actions := []openapi.CaseAction{openapi.CaseActionDismiss}
	if c.author != nil {
		actions = append(actions, openapi.CaseActionWarn)
	}
	if c.TargetKind != openapi.ReportTargetKindUser {
		actions = append(actions, openapi.CaseActionRemove)
	}
	if c.author != nil && c.author.canBeSuspended() {
		actions = append(actions, openapi.CaseActionSuspend)
	}
	return actions
}

// DecideCase applies an action to a case that allows it and is not about moderatorID.
func (s *Service) DecideCase(
	ctx context.Context,
	moderatorID, caseID uuid.UUID,
	input openapi.CaseActionInput,
) (openapi.CaseDetail, error) {
	found, err := findCase(s.db.WithContext(ctx), moderatorID, caseID)
	if err != nil {
		return openapi.CaseDetail{}, err
	}
	var suspendedID *uuid.UUID
	if input.Action == openapi.CaseActionSuspend {
		suspendedID = found.AuthorID
	}
	cause := newCause(moderatorID, input.Reason)
	cause.caseID = &caseID
	err = s.runTransaction(ctx, suspendedID, func(tx *transaction) error {
		if err := s.recordAudit(tx.db, cause, string(input.Action), string(found.TargetKind), found.TargetID); err != nil {
			return err
		}
		return s.applyCaseAction(tx, input.Action, cause)
	})
	if err != nil {
		return openapi.CaseDetail{}, err
	}
	return s.GetCase(ctx, moderatorID, caseID)
}

func (s *Service) applyCaseAction(tx *transaction, action openapi.CaseAction, cause cause) error {
	lockedCase, err := lockCase(tx.db, cause.moderatorID, *cause.caseID)
	if err != nil {
		return err
	}
	// A story with tags locks its author before their chats, so a suspension must too.
	if action == openapi.CaseActionSuspend && lockedCase.AuthorID != nil {
		if _, err := lockMember(tx.db, *lockedCase.AuthorID); apperror.IgnoreNotFound(err) != nil {
			return err
		}
	}
	state, err := loadCaseState(tx.db, lockedCase)
	if err != nil {
		return err
	}
	if !slices.Contains(state.listActions(), action) {
		return errCaseChanged
	}
	if err := s.storeOutcome(tx, lockedCase, action, cause); err != nil || state.author == nil {
		return err
	}
	return s.applyToAuthor(tx.db, state, action, cause)
}

var statusChangeByAction = map[openapi.CaseAction]statusChange{
	openapi.CaseActionDismiss: unhideContent,
	openapi.CaseActionWarn:    unhideContent,
	openapi.CaseActionRemove:  removeContent,
	openapi.CaseActionSuspend: removeContent,
	openapi.CaseActionRestore: restoreContent,
}

// storeOutcome closes a locked case with action and gives its content the matching status.
func (s *Service) storeOutcome(
	tx *transaction,
	lockedCase model.ModerationCase,
	action openapi.CaseAction,
	cause cause,
) error {
	lockedCase.Outcome, lockedCase.ClosedAt = &action, new(s.clock.Now())
	lockedCase.DeciderID, lockedCase.DecisionReason = &cause.moderatorID, cause.reason
	if err := saveCase(tx.db, lockedCase); err != nil {
		return err
	}
	return s.changeStatus(tx, lockedCase.Target(), statusChangeByAction[action])
}

func (s *Service) applyToAuthor(tx *gorm.DB, state caseState, action openapi.CaseAction, cause cause) error {
	authorID := state.author.UserID
	switch action {
	case openapi.CaseActionWarn:
		return s.sendNotice(tx, cause.buildNotice(authorID, openapi.ModerationNoticeKindWarning))
	case openapi.CaseActionRemove:
		return s.sendNotice(tx, cause.buildNotice(authorID, openapi.ModerationNoticeKindRemoval))
	case openapi.CaseActionSuspend:
		// The removal has a notice of its own, so that each can be appealed and taken back without the other.
		if state.TargetKind != openapi.ReportTargetKindUser {
			if err := s.sendNotice(tx, cause.buildNotice(authorID, openapi.ModerationNoticeKindRemoval)); err != nil {
				return err
			}
		}
		return s.suspendMember(tx, authorID, cause)
	case openapi.CaseActionRestore:
		if err := s.reverseNotices(tx.Where("case_id = ? AND kind = 'removal'", state.ID), cause); err != nil {
			return err
		}
		return s.sendNotice(tx, cause.buildNotice(authorID, openapi.ModerationNoticeKindRestoration))
	default:
		// The author of a dismissed case does not learn that they were reported.
		return nil
	}
}
