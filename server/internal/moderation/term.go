package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
)

const maxTermLength = 60

var (
	errTermExists = apperror.New(apperror.Conflict, "term_exists", "This term is already on the list.").WithField("term")
	termKeyset    = pagination.Keyset{TimeColumn: "created_at", IDColumn: "id"}
)

// ListTerms returns the terms that contain query, newest first.
func (s *Service) ListTerms(
	ctx context.Context,
	query, cursor *string,
) (pagination.Page[openapi.ModerationTerm], error) {
	terms := s.db.WithContext(ctx).
		Table("moderation_terms").
		Where("folded_term LIKE ?", database.BuildContainsPattern(foldWords(text.CleanQuery(query))))
	return pagination.List(terms, termKeyset, cursor, presentTerm)
}

// CreateTerm adds a word or phrase to the list. It applies to what members write from then on.
func (s *Service) CreateTerm(
	ctx context.Context,
	moderatorID uuid.UUID,
	input openapi.ModerationTermInput,
) (openapi.ModerationTerm, error) {
	phrase, err := text.CleanRequired("term", text.CollapseSpaces(input.Term), maxTermLength)
	if err != nil {
		return openapi.ModerationTerm{}, err
	}
	term := model.ModerationTerm{ID: model.NewID(), Term: phrase, FoldedTerm: foldWords(phrase), CreatedAt: s.clock.Now()}
	if term.FoldedTerm == "" {
		return openapi.ModerationTerm{}, apperror.NewInvalidField("term", "Use at least one letter or digit.")
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isNew, err := database.InsertOnce(tx, &term)
		if err != nil {
			return err
		}
		if !isNew {
			return errTermExists
		}
		return s.auditTerm(tx, term, "add", newCause(moderatorID, input.Reason))
	})
	return presentTerm(termRow{term}), err
}

// DeleteTerm removes a term from the list.
func (s *Service) DeleteTerm(ctx context.Context, moderatorID, termID uuid.UUID, reason string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		term, err := database.FindRow[model.ModerationTerm](
			tx.Raw("DELETE FROM moderation_terms WHERE id = ? RETURNING *", termID),
		)
		if err != nil {
			return err
		}
		return s.auditTerm(tx, term, "delete", newCause(moderatorID, reason))
	})
}

func (s *Service) auditTerm(tx *gorm.DB, term model.ModerationTerm, action string, cause cause) error {
	return audit.Record(tx, s.clock.Now(), audit.Entry{
		ActorID:     cause.moderatorID,
		Action:      action,
		TargetKind:  "term",
		TargetID:    term.ID,
		TargetLabel: term.Term,
		Reason:      cause.reason,
	})
}

type termRow struct{ model.ModerationTerm }

func (r termRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

func presentTerm(row termRow) openapi.ModerationTerm {
	return openapi.ModerationTerm{ID: row.ID, Term: row.Term, CreatedAt: row.CreatedAt}
}
