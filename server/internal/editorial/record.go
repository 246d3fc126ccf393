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

var errNameTaken = apperror.NewInvalidField("name", "There is already an entry with this name.")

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
	if err := CheckArticleID(tx, "relatedArticleId", relatedArticleID); err != nil {
		return err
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

// CheckArticleID refuses, as an error on field, an articleID that is neither nil nor the id of an article.
func CheckArticleID(db *gorm.DB, field string, articleID *uuid.UUID) error {
	if articleID == nil {
		return nil
	}
	isArticle, err := database.HasRow(db.Table("works").Where("id = ? AND kind = 'article'", *articleID))
	if err == nil && !isArticle {
		return apperror.NewInvalidField(field, "Choose an article from the list.")
	}
	return err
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
