package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
)

const maxExcerptLength = 200

// newestCopyJoin joins the newest copy of moderation_cases as newest_copy.
const newestCopyJoin = `LEFT JOIN LATERAL (
	SELECT text, media FROM case_copies WHERE case_id = moderation_cases.id ORDER BY created_at DESC, id DESC LIMIT 1
) newest_copy ON true`

var closedCaseKeyset = pagination.Keyset{TimeColumn: "moderation_cases.closed_at", IDColumn: "moderation_cases.id"}

// CasePage is a page of cases.
type CasePage = pagination.Page[openapi.ModerationCase]

// ListCases returns the cases that match params, without those about moderatorID, which would reveal their reporters.
func (s *Service) ListCases(
	ctx context.Context,
	moderatorID uuid.UUID,
	params openapi.ListCasesParams,
) (CasePage, error) {
	cases := filterCases(queryCaseRows(s.db.WithContext(ctx)), params).
		Where("moderation_cases.author_id IS DISTINCT FROM ?", moderatorID)
	if isClosedFilter(params.Status) {
		return pagination.List(cases.Where("closed_at IS NOT NULL"), closedCaseKeyset, params.Cursor, s.presentCase)
	}
	return s.listOpenCases(cases.Where("closed_at IS NULL"), params.Cursor)
}

func isClosedFilter(status *openapi.CaseStatus) bool {
	return status != nil && *status == openapi.CaseStatusClosed
}

func filterCases(cases *gorm.DB, params openapi.ListCasesParams) *gorm.DB {
	if params.Kind != nil {
		cases = cases.Where("target_kind = ?", *params.Kind)
	}
	if params.Reason != nil {
		cases = cases.Where("jsonb_exists(reasons, ?)", *params.Reason)
	}
	if params.AuthorID != nil {
		cases = cases.Where("moderation_cases.author_id = ?", *params.AuthorID)
	}
	if phrase := text.CleanQuery(params.Query); phrase != "" {
		cases = cases.Where(`moderation_cases.id = ANY(ARRAY(
			SELECT case_id FROM case_copies WHERE fold_text(text) LIKE (SELECT fold_text(?))
			UNION ALL SELECT id FROM moderation_cases WHERE author_id = ANY(ARRAY(?))))`,
			database.BuildContainsPattern(phrase), selectIDsByHandle(phrase))
	}
	return cases
}

type queuePosition struct {
	Priority  int       `json:"p"`
	CreatedAt time.Time `json:"t"`
	ID        uuid.UUID `json:"i"`
}

func (s *Service) listOpenCases(cases *gorm.DB, cursor *string) (CasePage, error) {
	const order = "priority, moderation_cases.created_at, moderation_cases.id"
	after, err := pagination.DecodeCursor[queuePosition](cursor)
	if err != nil {
		return CasePage{}, err
	}
	if after != nil {
		cases = cases.Where("("+order+") > (?::bigint, ?, ?)", after.Priority, after.CreatedAt, after.ID)
	}
	return pagination.FindPage(cases.Order(order).Limit(pagination.PageSize+1), caseRow.getQueuePosition, s.presentCase)
}

type caseRow struct {
	model.ModerationCase
	person.Summary
	CopyText  string
	CopyMedia []model.MediaItem `gorm:"serializer:json"`
}

func (r caseRow) getQueuePosition() queuePosition {
	return queuePosition{Priority: r.Priority, CreatedAt: r.CreatedAt, ID: r.ID}
}

// Position locates a closed case.
func (r caseRow) Position() pagination.Position {
	return pagination.Position{Time: *r.ClosedAt, ID: r.ID}
}

func queryCaseRows(db *gorm.DB) *gorm.DB {
	return db.Table("moderation_cases").Joins(newestCopyJoin).
		Joins("LEFT JOIN users ON users.id = moderation_cases.author_id AND users.deleted_at IS NULL").
		Select("moderation_cases.*, newest_copy.text AS copy_text, newest_copy.media AS copy_media, " + person.SummaryColumns)
}

func (s *Service) presentCase(row caseRow) openapi.ModerationCase {
	presented := openapi.ModerationCase{
		ID: row.ID, Target: row.Target(), Status: openapi.CaseStatusClosed, Excerpt: buildExcerpt(row.CopyText),
		Reasons: row.Reasons, MatchedTerms: row.MatchedTerms, ReportCount: row.ReportCount,
		Urgent: row.Priority <= maxUrgentPriority, Outcome: row.Outcome, CreatedAt: row.CreatedAt, ClosedAt: row.ClosedAt,
	}
	if row.ClosedAt == nil {
		presented.Status = openapi.CaseStatusOpen
		presented.AutoHidden = row.ReportCount >= autoHideReportCount && row.TargetKind != openapi.ReportTargetKindUser
	}
	if row.UserID != uuid.Nil {
		presented.Author = new(row.PresentUser(s.signer))
	}
	if len(row.CopyMedia) > 0 {
		presented.ThumbnailURL = s.evidenceSigner.PresentItem(row.CopyMedia[0]).ThumbnailURL
	}
	return presented
}

func buildExcerpt(value string) string {
	if excerpt := text.Truncate(value, maxExcerptLength); excerpt != value {
		return excerpt + "…"
	}
	return value
}
