package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
)

// GetCase returns a case that is not about moderatorID, with its copies, its reports and its author's history.
func (s *Service) GetCase(ctx context.Context, moderatorID, caseID uuid.UUID) (openapi.CaseDetail, error) {
	db := s.db.WithContext(ctx)
	row, err := database.FindRow[caseRow](queryCaseRows(db).Where("moderation_cases.id = ?", caseID))
	if err != nil {
		return openapi.CaseDetail{}, err
	}
	if isSameUser(row.AuthorID, moderatorID) {
		return openapi.CaseDetail{}, errOwnCase
	}
	state, err := loadCaseState(db, row.ModerationCase)
	if err != nil {
		return openapi.CaseDetail{}, err
	}
	detail := openapi.CaseDetail{
		Case:             s.presentCase(row),
		ContentStatus:    state.contentStatus,
		AvailableActions: state.listActions(),
		DecisionReason:   row.DecisionReason,
	}
	if detail.Copies, err = s.listCopies(db, caseID); err != nil {
		return detail, err
	}
	if detail.Reports, err = s.listReports(db, caseID); err != nil {
		return detail, err
	}
	if detail.DecidedBy, err = s.findDecider(db, row.DeciderID); err != nil || state.author == nil {
		return detail, err
	}
	history, err := s.loadHistory(db, moderatorID, *state.author)
	detail.AuthorHistory = &history
	return detail, err
}

func (s *Service) findDecider(db *gorm.DB, deciderID *uuid.UUID) (*openapi.UserSummary, error) {
	decider, err := database.FindRow[person.Summary](
		queryMembers(db).Select(person.SummaryColumns).Where("users.id = ?", deciderID),
	)
	if err != nil {
		return nil, apperror.IgnoreNotFound(err)
	}
	return new(decider.PresentUser(s.signer)), nil
}

func (s *Service) listCopies(db *gorm.DB, caseID uuid.UUID) ([]openapi.CaseCopy, error) {
	rows, err := database.FindRows[model.CaseCopy](
		db.Where("case_id = ?", caseID).Order("created_at DESC, id DESC").Limit(maxDetailRowCount),
	)
	return pagination.NewPage(rows, func(row model.CaseCopy) openapi.CaseCopy {
		items := pagination.NewPage(row.Media, s.evidenceSigner.PresentItem).Items
		return openapi.CaseCopy{ID: row.ID, Text: row.Text, Media: items, CreatedAt: row.CreatedAt}
	}).Items, err
}

type reportRow struct {
	model.Report
	person.Summary
}

func (s *Service) listReports(db *gorm.DB, caseID uuid.UUID) ([]openapi.CaseReport, error) {
	rows, err := database.FindRows[reportRow](queryMembers(db).Joins("JOIN reports ON reports.reporter_id = users.id").
		Select("reports.*, "+person.SummaryColumns).Where("reports.case_id = ?", caseID).
		Order("reports.created_at DESC, reports.id DESC").Limit(maxDetailRowCount))
	return pagination.NewPage(rows, func(row reportRow) openapi.CaseReport {
		return openapi.CaseReport{
			ID:        row.ID,
			Reporter:  row.PresentUser(s.signer),
			Reason:    row.Reason,
			Note:      row.Note,
			CreatedAt: row.CreatedAt,
		}
	}).Items, err
}
