package moderation

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// autoHideReportCount distinct reporters hide content, or move a user up the queue.
const autoHideReportCount = 3

// The priorities of open cases, in queue order. They are stored, so a new one needs a migration.
const (
	priorityMinor = iota
	priorityReportedUser
	priorityIllegalSale
	priorityHiddenContent
	priorityNormal

	maxUrgentPriority = priorityIllegalSale
)

func computePriority(openCase model.ModerationCase) int {
	hasManyReports := openCase.ReportCount >= autoHideReportCount
	switch {
	case slices.Contains(openCase.Reasons, openapi.ReportReasonMinor):
		return priorityMinor
	case hasManyReports && openCase.TargetKind == openapi.ReportTargetKindUser:
		return priorityReportedUser
	case slices.Contains(openCase.Reasons, openapi.ReportReasonIllegalSale):
		return priorityIllegalSale
	case hasManyReports:
		return priorityHiddenContent
	}
	return priorityNormal
}

// lockOrOpenCase returns the open case of target, which it creates if there is none.
// The update changes nothing but locks the row, so that concurrent reports are counted one after another.
func (s *Service) lockOrOpenCase(
	tx *gorm.DB,
	target openapi.ReportTarget,
	authorID *uuid.UUID,
) (model.ModerationCase, error) {
	return database.FindRow[model.ModerationCase](tx.Raw(`
		INSERT INTO moderation_cases (id, target_kind, target_id, author_id, priority, created_at) VALUES (?, ?, ?, ?, ?, ?)
		ON CONFLICT (target_id) WHERE closed_at IS NULL DO UPDATE SET priority = moderation_cases.priority
		RETURNING *`, model.NewID(), target.Kind, target.ID, authorID, priorityNormal, s.clock.Now()))
}

// findCase returns a case that is not about moderatorID.
func findCase(db *gorm.DB, moderatorID, caseID uuid.UUID) (model.ModerationCase, error) {
	found, err := database.FindRow[model.ModerationCase](db.Where("id = ?", caseID))
	if isSameUser(found.AuthorID, moderatorID) {
		return model.ModerationCase{}, errOwnCase
	}
	return found, err
}

// lockCase is findCase for a write.
func lockCase(tx *gorm.DB, moderatorID, caseID uuid.UUID) (model.ModerationCase, error) {
	found, err := findCase(tx, moderatorID, caseID)
	if err != nil {
		return found, err
	}
	if err := lockParentPost(tx, found.Target()); err != nil {
		return found, err
	}
	return findCase(database.LockRows(tx, "moderation_cases"), moderatorID, caseID)
}

func saveCase(tx *gorm.DB, lockedCase model.ModerationCase) error {
	if err := tx.Save(&lockedCase).Error; err != nil {
		return fmt.Errorf("update case %s: %w", lockedCase.ID, err)
	}
	return nil
}

// hasRemovalOutcome reports whether the case was closed by an action that removes content.
func hasRemovalOutcome(decided model.ModerationCase) bool {
	return decided.Outcome != nil &&
		(*decided.Outcome == openapi.CaseActionRemove || *decided.Outcome == openapi.CaseActionSuspend)
}
