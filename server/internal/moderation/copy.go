package moderation

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
)

// copyRetention equals the appeal period, so that every appeal against a removal finds the copies.
const copyRetention = appealPeriod

// storeCopy keeps content with its case, unless the case has an identical copy.
func (s *Service) storeCopy(tx *gorm.DB, caseID uuid.UUID, content snapshot) error {
	isNew, err := database.InsertOnce(tx, &model.CaseCopy{
		ID:        model.NewID(),
		CaseID:    caseID,
		Text:      strings.TrimSpace(content.Text),
		Media:     content.Media,
		CreatedAt: s.clock.Now(),
	})
	if err != nil || !isNew {
		return err
	}
	return media.HoldEvidence(tx, caseID, content.Media)
}

// eraseExpiredCopies erases the copies of the cases that closed copyRetention ago and have no open appeal.
func (s *Service) eraseExpiredCopies(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	expiredCases, err := database.FindRows[model.ModerationCase](db.Select("id").
		Where("NOT copies_erased AND closed_at <= ?", s.clock.Now().Add(-copyRetention)).
		Where("NOT EXISTS (SELECT FROM moderation_notices WHERE case_id = moderation_cases.id AND appeal_status = 'open')"))
	for _, expired := range expiredCases {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error { return eraseCopies(tx, expired.ID) }))
	}
	return err
}

// eraseCopies erases the copies and report notes of a case, and the files of content that it removed.
func eraseCopies(tx *gorm.DB, caseID uuid.UUID) error {
	erased, err := database.FindRow[model.ModerationCase](tx.Raw(`
		WITH copies AS (DELETE FROM case_copies WHERE case_id = ?), notes AS (UPDATE reports SET note = '' WHERE case_id = ?)
		UPDATE moderation_cases SET copies_erased = true WHERE id = ? RETURNING *`, caseID, caseID, caseID))
	if err != nil {
		return fmt.Errorf("erase copies of case %s: %w", caseID, err)
	}
	if err := media.ReleaseHolds(tx, caseID); err != nil || !hasRemovalOutcome(erased) {
		return err
	}
	return media.DiscardWithheldFiles(tx, erased.TargetID)
}
