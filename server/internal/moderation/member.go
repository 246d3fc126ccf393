package moderation

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/auth"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
)

var memberKeyset = pagination.Keyset{TimeColumn: "users.created_at", IDColumn: "users.id"}

// ListMembers returns the members that match params, newest first.
func (s *Service) ListMembers(
	ctx context.Context,
	params openapi.ListStaffMembersParams,
) (pagination.Page[openapi.StaffMember], error) {
	members := queryMemberRows(s.db.WithContext(ctx))
	if phrase := text.CleanQuery(params.Query); phrase != "" {
		members = members.Where("users.search_text LIKE fold_text(?) OR users.email = ?",
			database.BuildContainsPattern(phrase), strings.ToLower(phrase))
	}
	if params.Role != nil {
		members = members.Where("users.role = ?", *params.Role)
	}
	if params.Suspended != nil {
		members = members.Where("(users.suspended_at IS NOT NULL) = ?", *params.Suspended)
	}
	return pagination.List(members, memberKeyset, params.Cursor, s.presentMember)
}

// GetMember returns a member with their history and the actions that moderatorID may take on them.
func (s *Service) GetMember(ctx context.Context, moderatorID, memberID uuid.UUID) (openapi.StaffMemberDetail, error) {
	db := s.db.WithContext(ctx)
	member, err := findMember(db, memberID)
	if err != nil {
		return openapi.StaffMemberDetail{}, err
	}
	return s.loadHistory(db, moderatorID, member)
}

func (s *Service) loadHistory(db *gorm.DB, moderatorID uuid.UUID, member memberRow) (openapi.StaffMemberDetail, error) {
	type sanctionCounts struct{ Removals, Warnings, Suspensions int }
	counts, err := database.FindRow[sanctionCounts](db.Raw(`
		SELECT count(*) FILTER (WHERE kind = 'removal') AS removals, count(*) FILTER (WHERE kind = 'warning') AS warnings,
			count(*) FILTER (WHERE kind = 'suspension') AS suspensions
		FROM moderation_notices WHERE recipient_id = ? AND NOT reversed`, member.UserID))
	if err != nil {
		return openapi.StaffMemberDetail{}, err
	}
	notices, err := database.FindRows[noticeRow](
		queryMemberNotices(db, member.UserID).Order("listed_at DESC, moderation_notices.id DESC").Limit(maxDetailRowCount))
	return openapi.StaffMemberDetail{
		Member: s.presentMember(member), Notices: pagination.NewPage(notices, s.presentNotice).Items,
		RemovalCount: counts.Removals, WarningCount: counts.Warnings, SuspensionCount: counts.Suspensions,
		AvailableActions: s.listMemberActions(moderatorID, member),
	}, err
}

type memberRow struct {
	person.Summary
	EmailVerified bool
	BirthDate     time.Time
	CreatedAt     time.Time
	SuspendedAt   *time.Time
}

func (r memberRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.UserID}
}

// canBeSuspended is false for a moderator, whose role is revoked first, so that one active moderator always remains.
func (r memberRow) canBeSuspended() bool {
	return r.SuspendedAt == nil && r.UserRole != openapi.RoleModerator
}

// queryMembers selects every member for staff: a block or a suspension hides nobody.
func queryMembers(db *gorm.DB) *gorm.DB {
	return db.Table("users").Where("users.handle IS NOT NULL AND users.deleted_at IS NULL")
}

// selectIDsByHandle selects the accounts whose handle contains phrase. Only search_text has an index for that.
func selectIDsByHandle(phrase string) clause.Expr {
	pattern := database.BuildContainsPattern(text.NormalizeHandle(phrase))
	return gorm.Expr("SELECT id FROM users WHERE search_text LIKE ? AND handle LIKE ?", pattern, pattern)
}

func queryModerators(db *gorm.DB) *gorm.DB {
	return queryMembers(db).Where("users.role = 'moderator' AND users.suspended_at IS NULL")
}

func queryMemberRows(db *gorm.DB) *gorm.DB {
	return queryMembers(db).
		Select(person.SummaryColumns + ", users.email_verified, users.birth_date, users.created_at, users.suspended_at")
}

func findMember(db *gorm.DB, memberID uuid.UUID) (memberRow, error) {
	return database.FindRow[memberRow](queryMemberRows(db).Where("users.id = ?", memberID))
}

func lockMember(tx *gorm.DB, memberID uuid.UUID) (memberRow, error) {
	return findMember(database.LockRows(tx, "users"), memberID)
}

func (s *Service) isUnderAge(birthDate time.Time) bool {
	return errors.Is(auth.ValidateBirthDate(birthDate, s.clock.Today()), auth.ErrUnderAge)
}

func (s *Service) presentMember(row memberRow) openapi.StaffMember {
	return openapi.StaffMember{
		User: row.PresentUser(s.signer), EmailVerified: row.EmailVerified, UnderAge: s.isUnderAge(row.BirthDate),
		CreatedAt: row.CreatedAt, SuspendedAt: row.SuspendedAt,
	}
}
