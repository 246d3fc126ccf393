package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
)

const (
	maxAppealLength = 1000
	// appealPeriod does not apply to a suspension, which can be appealed for as long as it lasts.
	appealPeriod = 30 * 24 * time.Hour
)

var (
	errAppealUnavailable = apperror.New(
		apperror.Conflict,
		"appeal_unavailable",
		"This decision can no longer be appealed.",
	)
	errAppealClosed = apperror.New(apperror.Conflict, "appeal_closed", "This appeal has already been decided.")

	appealKeyset = pagination.Keyset{TimeColumn: "moderation_notices.appealed_at", IDColumn: "moderation_notices.id"}
)

func canAppeal(notice model.ModerationNotice, now time.Time) bool {
	if notice.Reversed || notice.AppealStatus != nil {
		return false
	}
	switch notice.Kind {
	case openapi.ModerationNoticeKindRestoration, openapi.ModerationNoticeKindSuspensionLifted,
		openapi.ModerationNoticeKindPromotionStart:
		return false
	case openapi.ModerationNoticeKindSuspension:
		return true
	default:
		return now.Before(notice.CreatedAt.Add(appealPeriod))
	}
}

// AppealNotice files the one appeal against a notice of memberID. A repeat with the same text returns the stored appeal.
func (s *Service) AppealNotice(
	ctx context.Context,
	memberID, noticeID uuid.UUID,
	input openapi.AppealInput,
) (openapi.ModerationNotice, error) {
	appealText, err := text.CleanRequired("text", input.Text, maxAppealLength)
	if err != nil {
		return openapi.ModerationNotice{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		notice, err := lockNotice(tx.Where("recipient_id = ?", memberID), noticeID)
		if err != nil || notice.AppealText == appealText {
			return err
		}
		if !canAppeal(notice, s.clock.Now()) {
			return errAppealUnavailable
		}
		notice.AppealStatus = new(openapi.AppealStatusOpen)
		notice.AppealText, notice.AppealedAt = appealText, new(s.clock.Now())
		return saveNotice(tx, notice)
	})
	if err != nil {
		return openapi.ModerationNotice{}, err
	}
	return s.GetNotice(ctx, memberID, noticeID)
}

// ListAppeals returns the appeals that match params, newest first, without those of moderatorID.
func (s *Service) ListAppeals(
	ctx context.Context,
	moderatorID uuid.UUID,
	params openapi.ListAppealsParams,
) (pagination.Page[openapi.StaffAppeal], error) {
	appeals := queryAppeals(s.db.WithContext(ctx)).
		Where("(appeal_status = 'open') = ? AND recipient_id <> ?", !isClosedFilter(params.Status), moderatorID)
	if phrase := text.CleanQuery(params.Query); phrase != "" {
		appeals = appeals.Where(`moderation_notices.id = ANY(ARRAY(
			SELECT id FROM moderation_notices WHERE fold_text(appeal_text) LIKE (SELECT fold_text(?))
			UNION ALL SELECT id FROM moderation_notices WHERE recipient_id = ANY(ARRAY(?))))`,
			database.BuildContainsPattern(phrase), selectIDsByHandle(phrase))
	}
	return pagination.List(appeals, appealKeyset, params.Cursor, s.presentAppeal)
}

// DecideAppeal closes the open appeal of a member other than moderatorID, and tells that member.
func (s *Service) DecideAppeal(
	ctx context.Context,
	moderatorID, noticeID uuid.UUID,
	input openapi.AppealDecisionInput,
) (openapi.StaffAppeal, error) {
	cause := newCause(moderatorID, input.Reason)
	err := s.runTransaction(ctx, nil, func(tx *transaction) error {
		appeal, err := findAppeal(tx.db, noticeID)
		if err != nil {
			return err
		}
		if appeal.RecipientID == moderatorID {
			return errOwnCase
		}
		if err := s.recordAudit(tx.db, cause, string(input.Action), "appeal", noticeID); err != nil {
			return err
		}
		if input.Action == openapi.AppealActionUphold {
			return s.closeAppeal(tx.db, noticeID, openapi.AppealStatusUpheld, cause)
		}
		// The notice is locked last. If its appeal is closed by then, the rollback undoes this step.
		if err := s.undoDecision(tx, appeal.ModerationNotice, cause); err != nil {
			return err
		}
		return s.closeAppeal(tx.db, noticeID, openapi.AppealStatusOverturned, cause)
	})
	if err != nil {
		return openapi.StaffAppeal{}, err
	}
	appeal, err := findAppeal(s.db.WithContext(ctx), noticeID)
	if err != nil {
		return openapi.StaffAppeal{}, err
	}
	return s.presentAppeal(appeal), nil
}

// undoDecision restores the content or the account of notice. A warning has no effect besides its notice,
// and the moderator sets a role, birth date, spot or promotion back in its own editor.
func (s *Service) undoDecision(tx *transaction, notice model.ModerationNotice, cause cause) error {
	switch notice.Kind {
	case openapi.ModerationNoticeKindRemoval:
		lockedCase, err := lockCase(tx.db, cause.moderatorID, *notice.CaseID)
		if err != nil {
			return err
		}
		return s.storeOutcome(tx, lockedCase, openapi.CaseActionRestore, cause)
	case openapi.ModerationNoticeKindSuspension:
		member, err := lockMember(tx.db, notice.RecipientID)
		if err != nil {
			return err
		}
		return s.reinstateMember(tx.db, member)
	default:
		return nil
	}
}

func (s *Service) closeAppeal(tx *gorm.DB, noticeID uuid.UUID, status openapi.AppealStatus, cause cause) error {
	notice, err := lockNotice(tx, noticeID)
	if err != nil {
		return err
	}
	if *notice.AppealStatus != openapi.AppealStatusOpen {
		return errAppealClosed
	}
	notice.AppealStatus, notice.AppealResponse, notice.AppealDecidedAt = &status, cause.reason, new(s.clock.Now())
	notice.Reversed = status == openapi.AppealStatusOverturned
	if err := saveNotice(tx, notice); err != nil {
		return err
	}
	return s.notifyRecipient(tx, notice)
}

func lockNotice(tx *gorm.DB, noticeID uuid.UUID) (model.ModerationNotice, error) {
	return database.FindRow[model.ModerationNotice](database.LockRows(tx.Where("id = ?", noticeID), "moderation_notices"))
}

func saveNotice(tx *gorm.DB, lockedNotice model.ModerationNotice) error {
	if err := tx.Save(&lockedNotice).Error; err != nil {
		return fmt.Errorf("update notice %s: %w", lockedNotice.ID, err)
	}
	return nil
}

func queryAppeals(db *gorm.DB) *gorm.DB {
	return queryNoticeRows(db, appealKeyset).Where("appeal_status IS NOT NULL")
}

func findAppeal(db *gorm.DB, noticeID uuid.UUID) (noticeRow, error) {
	return database.FindRow[noticeRow](queryAppeals(db).Where("moderation_notices.id = ?", noticeID))
}

func (s *Service) presentAppeal(row noticeRow) openapi.StaffAppeal {
	notice := s.presentNotice(row)
	return openapi.StaffAppeal{
		ID:     row.ID,
		Member: row.PresentUser(s.signer),
		Appeal: *notice.Appeal,
		Notice: notice,
		CaseID: row.CaseID,
	}
}
