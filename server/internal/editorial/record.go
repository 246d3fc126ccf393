package editorial

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
)

const maxNotesLength = 600

var (
	errNameTaken      = apperror.NewInvalidField("name", "There is already an entry with this name.")
	errUnknownArticle = apperror.NewInvalidField("relatedArticleId", "Choose an article from the list.")
)

// changeRecord runs a staff change of a terpene, cannabinoid or alert, and audits it under the label that change returns.
// Changes of one kind run one at a time, so that two cannot each pass a check that they fail together,
// such as that for cycles.
func (s *Service) changeRecord(
	ctx context.Context,
	entry audit.Entry,
	change func(tx *gorm.DB) (label string, err error),
) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", "sepal "+entry.TargetKind).Error; err != nil {
			return fmt.Errorf("lock records of kind %s: %w", entry.TargetKind, err)
		}
		label, err := change(tx)
		if err != nil {
			return err
		}
		entry.TargetLabel = strings.TrimSpace(label)
		return audit.Record(tx, s.clock.Now(), entry)
	})
}

// storeCompound inserts or replaces row, a terpene or cannabinoid whose name is unique under nameConstraint.
func storeCompound(tx *gorm.DB, row any, nameConstraint string, relatedArticleID *uuid.UUID) error {
	if relatedArticleID != nil {
		isArticle, err := database.HasRow(tx.Table("works").Where("id = ? AND kind = 'article'", relatedArticleID))
		if err != nil {
			return err
		}
		if !isArticle {
			return errUnknownArticle
		}
	}
	err := tx.Save(row).Error
	if database.IsUniqueViolation(err, nameConstraint) {
		return errNameTaken
	}
	if err != nil {
		return fmt.Errorf("save %T: %w", row, err)
	}
	return nil
}

// addSearchWords makes the words of published texts available to the search's spelling correction.
func addSearchWords(tx *gorm.DB, texts ...string) error {
	err := tx.Exec(`
		INSERT INTO search_words SELECT unnest(tsvector_to_array(to_tsvector('folded_words', CAST(? AS text))))
		ON CONFLICT DO NOTHING`, strings.Join(texts, " ")).Error
	if err != nil {
		return fmt.Errorf("insert search words: %w", err)
	}
	return nil
}
