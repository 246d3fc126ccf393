package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
)

var noticeKeyset = pagination.Keyset{TimeColumn: "moderation_notices.created_at", IDColumn: "moderation_notices.id"}

// ListNotices returns the notices of memberID, newest first.
func (s *Service) ListNotices(
	ctx context.Context,
	memberID uuid.UUID,
	cursor *string,
) (pagination.Page[openapi.ModerationNotice], error) {
	return pagination.List(queryMemberNotices(s.db.WithContext(ctx), memberID), noticeKeyset, cursor, s.presentNotice)
}

// GetNotice returns one notice of memberID.
func (s *Service) GetNotice(ctx context.Context, memberID, noticeID uuid.UUID) (openapi.ModerationNotice, error) {
	row, err := database.FindRow[noticeRow](
		queryMemberNotices(s.db.WithContext(ctx), memberID).Where("moderation_notices.id = ?", noticeID),
	)
	return s.presentNotice(row), err
}

// GetSuspension returns the notice of the current suspension of memberID.
func (s *Service) GetSuspension(ctx context.Context, memberID uuid.UUID) (openapi.ModerationNotice, error) {
	row, err := database.FindRow[noticeRow](
		queryMemberNotices(s.db.WithContext(ctx), memberID).Where("kind = 'suspension' AND NOT reversed"),
	)
	return s.presentNotice(row), err
}

func (s *Service) sendNotice(tx *gorm.DB, notice model.ModerationNotice) error {
	notice.CreatedAt = s.clock.Now()
	if err := tx.Create(&notice).Error; err != nil {
		return fmt.Errorf("insert %s notice for member %s: %w", notice.Kind, notice.RecipientID, err)
	}
	return s.notifyRecipient(tx, notice)
}

func (s *Service) notifyRecipient(tx *gorm.DB, notice model.ModerationNotice) error {
	return s.notifications.RecordDecision(tx, notification.Decision{
		Kind: openapi.NotificationKindModerationNotice, RecipientID: notice.RecipientID, SubjectID: notice.ID,
	})
}

// reverseNotices marks the notices that match condition as taken back, which also settles their open appeals.
func (s *Service) reverseNotices(condition *gorm.DB, cause cause) error {
	err := condition.Table("moderation_notices").Where("NOT reversed").Updates(map[string]any{
		"reversed":          true,
		"appeal_status":     gorm.Expr("CASE appeal_status WHEN 'open' THEN 'overturned' ELSE appeal_status END"),
		"appeal_response":   gorm.Expr("CASE appeal_status WHEN 'open' THEN ? ELSE appeal_response END", cause.reason),
		"appeal_decided_at": gorm.Expr("CASE appeal_status WHEN 'open' THEN ? ELSE appeal_decided_at END", s.clock.Now()),
	}).Error
	if err != nil {
		return fmt.Errorf("reverse notices: %w", err)
	}
	return nil
}

// noticeRow is a notice with its recipient and its item or the target of its case.
type noticeRow struct {
	model.ModerationNotice
	person.Summary
	TargetKind *openapi.ReportTargetKind
	CopyText   string
	// ListedAt is the time by which the query is ordered.
	ListedAt time.Time
}

func (r noticeRow) Position() pagination.Position {
	return pagination.Position{Time: r.ListedAt, ID: r.ID}
}

func queryNoticeRows(db *gorm.DB, keyset pagination.Keyset) *gorm.DB {
	return queryMembers(db).Joins("JOIN moderation_notices ON moderation_notices.recipient_id = users.id").
		Joins("LEFT JOIN moderation_cases ON moderation_cases.id = moderation_notices.case_id").Joins(newestCopyJoin).
		Select("moderation_notices.*, coalesce(target_kind, item_kind) AS target_kind, " +
			"coalesce(newest_copy.text, item_name) AS copy_text, " +
			keyset.TimeColumn + " AS listed_at, " + person.SummaryColumns)
}

func queryMemberNotices(db *gorm.DB, memberID uuid.UUID) *gorm.DB {
	return queryNoticeRows(db, noticeKeyset).Where("recipient_id = ?", memberID)
}

func (s *Service) presentNotice(row noticeRow) openapi.ModerationNotice {
	notice := openapi.ModerationNotice{
		ID:         row.ID,
		Kind:       row.Kind,
		Reason:     row.Reason,
		TargetKind: row.TargetKind,
		Excerpt:    buildExcerpt(row.CopyText),
		Role:       row.GrantedRole,
		Reversed:   row.Reversed,
		CanAppeal:  canAppeal(row.ModerationNotice, s.clock.Now()),
		CreatedAt:  row.CreatedAt,
	}
	if row.AppealStatus != nil {
		notice.Appeal = &openapi.Appeal{
			Text:      row.AppealText,
			Status:    *row.AppealStatus,
			Response:  row.AppealResponse,
			CreatedAt: *row.AppealedAt,
			DecidedAt: row.AppealDecidedAt,
		}
	}
	return notice
}
