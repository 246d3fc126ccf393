package moderation

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const maxNoteLength = 500

var errOwnTarget = apperror.New(apperror.Invalid, "own_target", "You can’t report yourself or your own content.")

// CreateReport files a report on a target that reporterID can see and does not own. A repeat changes nothing.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input openapi.ReportInput) error {
	note, err := text.CleanOptional("note", input.Note, maxNoteLength)
	if err != nil {
		return err
	}
	report := model.Report{
		ID: model.NewID(), ReporterID: reporterID, TargetKind: input.Target.Kind, TargetID: input.Target.ID,
		Reason: input.Reason, Note: note, CreatedAt: s.clock.Now(),
	}
	return s.runTransaction(ctx, nil, func(tx *transaction) error { return s.insertReport(tx, input.Target, report) })
}

func (s *Service) insertReport(tx *transaction, target openapi.ReportTarget, report model.Report) error {
	if err := lockParentPost(tx.db, target); err != nil {
		return err
	}
	content, err := selectSnapshot(s.queryReportable(tx.db, report.ReporterID, target.Kind), target)
	if errors.Is(err, apperror.ErrNotFound) {
		// A report hides its target from the reporter, so this is a repeat if they have filed one.
		return database.RequireRow(
			tx.db.Table("reports").Where("reporter_id = ? AND target_id = ?", report.ReporterID, target.ID),
		)
	}
	if err != nil {
		return err
	}
	if isSameUser(content.AuthorID, report.ReporterID) {
		return errOwnTarget
	}
	openCase, err := s.lockOrOpenCase(tx.db, target, content.AuthorID)
	if err != nil {
		return err
	}
	report.CaseID = openCase.ID
	if isNew, err := database.InsertOnce(tx.db, &report); err != nil || !isNew {
		return err
	}
	if err := s.storeCopy(tx.db, openCase.ID, content); err != nil {
		return err
	}
	return s.countReport(tx, openCase, report.Reason)
}

// countReport adds a new report to a locked case, and alerts staff or hides the content where that is due.
func (s *Service) countReport(tx *transaction, openCase model.ModerationCase, reason openapi.ReportReason) error {
	isNewReason := !slices.Contains(openCase.Reasons, reason)
	if isNewReason {
		openCase.Reasons = append(openCase.Reasons, reason)
	}
	openCase.ReportCount++
	openCase.Priority = computePriority(openCase)
	if err := saveCase(tx.db, openCase); err != nil {
		return err
	}
	if isNewReason && reason == openapi.ReportReasonMinor {
		if err := s.enqueueAlerts(tx.db, openCase); err != nil {
			return err
		}
	}
	if openCase.ReportCount < autoHideReportCount {
		return nil
	}
	return s.changeStatus(tx, openCase.Target(), hideContent)
}

func isSameUser(optionalID *uuid.UUID, userID uuid.UUID) bool {
	return optionalID != nil && *optionalID == userID
}
