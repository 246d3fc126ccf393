// Package journal stores members' private entries encrypted, and synchronises them between their phones.
package journal

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/consent"
	"sepal/server/internal/database"
	"sepal/server/internal/encryption"
	"sepal/server/internal/jobs"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var (
	errConsentRequired = apperror.New(apperror.Forbidden, "consent_required", "The journal needs your consent first.")
	errJournalErased   = apperror.New(apperror.Conflict, "journal_erased", "This journal was deleted.")
	errEntryChanged    = apperror.New(apperror.Conflict, "entry_changed", "This entry was changed on another phone.")
	errEntryDeleted    = apperror.New(apperror.Conflict, "entry_deleted", "This entry was deleted on another phone.")
)

// Service manages journals and the anonymous totals that are derived from them.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	cipher *encryption.Cipher
}

// NewService returns a Service, and schedules the aggregation of mood totals on queue.
func NewService(db *gorm.DB, clock clock.Clock, queue *jobs.Queue, encryptionSecret string) (*Service, error) {
	cipher, err := encryption.NewCipher(encryptionSecret, "journal")
	if err != nil {
		return nil, err
	}
	service := &Service{db: db, clock: clock, cipher: cipher}
	queue.Schedule("40 3 * * *", "journal:aggregateMoodTotals", service.AggregateMoodTotals)
	return service, nil
}

// EraseJournal deletes a member's journal with all its entries and tombstones. It is the consent's eraser.
func EraseJournal(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&model.Journal{}).Error; err != nil {
		return fmt.Errorf("delete journal: %w", err)
	}
	return nil
}

// runInJournal runs action in a transaction that holds the lock on the member's consent. The lock orders the
// transaction against a withdrawal, and makes sequence numbers commit in order, so that the change feed has no gap.
func (s *Service) runInJournal(
	ctx context.Context,
	userID uuid.UUID,
	action func(*gorm.DB, model.Journal) error,
) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isGranted, err := consent.LockGrant(tx, userID, openapi.ConsentKindJournal)
		if err != nil {
			return err
		}
		if !isGranted {
			return errConsentRequired
		}
		journal, err := findOrCreateJournal(tx, userID)
		if err != nil {
			return err
		}
		return action(tx, journal)
	})
}

func findOrCreateJournal(tx *gorm.DB, userID uuid.UUID) (model.Journal, error) {
	journal, err := database.FindRow[model.Journal](tx.Where("user_id = ?", userID))
	if errors.Is(err, apperror.ErrNotFound) {
		journal = model.Journal{UserID: userID, ID: uuid.New()}
		_, err = database.InsertOnce(tx, &journal)
	}
	return journal, err
}
