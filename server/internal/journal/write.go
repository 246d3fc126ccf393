package journal

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const maxStoredSaveIDCount = 100

// write is a validated request to store entry.
type write struct {
	entry       openapi.JournalEntry
	baseVersion int
	// saveID identifies this write, and earlierSaveIDs the unacknowledged writes that it builds on.
	saveID         uuid.UUID
	earlierSaveIDs []uuid.UUID
}

func newWrite(entry openapi.JournalEntry, input openapi.JournalEntryInput) write {
	w := write{entry: entry, baseVersion: *cmp.Or(input.BaseVersion, new(0)), saveID: uuid.New()}
	if saveIDs := *cmp.Or(input.SaveIds, &[]uuid.UUID{}); len(saveIDs) > 0 {
		w.saveID, w.earlierSaveIDs = saveIDs[len(saveIDs)-1], saveIDs[:len(saveIDs)-1]
	}
	return w
}

// isBasedOn reports whether the writer knew the current content of row, by its version or by having written it.
func (w write) isBasedOn(row model.JournalEntry) bool {
	if row.Ciphertext == nil {
		return row.Version == 0 && w.baseVersion == 0
	}
	return w.baseVersion == row.Version || slices.Contains(w.earlierSaveIDs, row.SaveIDs[len(row.SaveIDs)-1])
}

// SaveEntry creates or replaces an entry. A repeated write returns the stored entry,
// and one that would overwrite content that its writer has not seen is refused.
func (s *Service) SaveEntry(
	ctx context.Context,
	userID, entryID uuid.UUID,
	input openapi.JournalEntryInput,
) (saved openapi.JournalEntry, err error) {
	err = s.runInJournal(ctx, userID, func(tx *gorm.DB, journal model.Journal) error {
		if input.JournalID != nil && *input.JournalID != journal.ID {
			return errJournalErased
		}
		entry, err := buildEntry(entryID, input, s.clock.Now())
		if err != nil {
			return err
		}
		saved, err = s.applyWrite(tx, journal, newWrite(entry, input))
		return err
	})
	return saved, err
}

func (s *Service) applyWrite(tx *gorm.DB, journal model.Journal, w write) (openapi.JournalEntry, error) {
	entry := w.entry
	row, err := findRowOrEmpty(tx, journal, entry.ID)
	if err != nil {
		return entry, err
	}
	isRepeat := slices.Contains(row.SaveIDs, w.saveID)

	if row.Ciphertext != nil {
		stored, err := s.decryptEntry(row)
		if err != nil {
			return entry, err
		}
		entry.Version, entry.CreatedAt = stored.Version, stored.CreatedAt
		if isRepeat || reflect.DeepEqual(entry, stored) {
			return stored, nil
		}
	}
	switch {
	case w.isBasedOn(row):
		return s.storeEntry(tx, journal, row, entry, w.saveID)
	case row.Ciphertext != nil:
		return entry, errEntryChanged
	case isRepeat:
		return entry, apperror.ErrNotFound
	default:
		return entry, errEntryDeleted
	}
}

func (s *Service) storeEntry(
	tx *gorm.DB,
	journal model.Journal,
	row model.JournalEntry,
	entry openapi.JournalEntry,
	saveID uuid.UUID,
) (openapi.JournalEntry, error) {
	entry.Version = row.Version + 1
	ciphertext, err := s.encryptEntry(row, entry)
	if err != nil {
		return entry, err
	}
	row.Ciphertext = ciphertext
	row.SaveIDs = append(row.SaveIDs, saveID)
	row.SaveIDs = row.SaveIDs[max(0, len(row.SaveIDs)-maxStoredSaveIDCount):]
	return entry, storeNextVersion(tx, journal, row)
}

// DeleteEntry replaces an entry with a tombstone. An unknown id gets one too, as its creation may still be in transit.
func (s *Service) DeleteEntry(ctx context.Context, userID, entryID uuid.UUID) error {
	return s.runInJournal(ctx, userID, func(tx *gorm.DB, journal model.Journal) error {
		row, err := findRowOrEmpty(tx, journal, entryID)
		if isTombstone := row.Version > 0 && row.Ciphertext == nil; err != nil || isTombstone {
			return err
		}
		row.Ciphertext = nil
		return storeNextVersion(tx, journal, row)
	})
}

// findRowOrEmpty returns the row of entryID, or an unsaved one at version 0.
func findRowOrEmpty(tx *gorm.DB, journal model.Journal, entryID uuid.UUID) (model.JournalEntry, error) {
	row, err := database.FindRow[model.JournalEntry](tx.Where("user_id = ? AND id = ?", journal.UserID, entryID))
	if errors.Is(err, apperror.ErrNotFound) {
		return model.JournalEntry{
			UserID: journal.UserID, ID: entryID, SequenceNumber: journal.LastSequenceNumber + 1, SaveIDs: []uuid.UUID{},
		}, nil
	}
	return row, err
}

// storeNextVersion stores row as the journal's latest change.
func storeNextVersion(tx *gorm.DB, journal model.Journal, row model.JournalEntry) error {
	row.Version++
	row.ChangeSequenceNumber = journal.LastSequenceNumber + 1
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store version %d of journal entry: %w", row.Version, err)
	}
	err := tx.Table("journals").
		Where("user_id = ?", journal.UserID).
		Update("last_sequence_number", row.ChangeSequenceNumber).
		Error
	if err != nil {
		return fmt.Errorf("advance journal to sequence number %d: %w", row.ChangeSequenceNumber, err)
	}
	return nil
}
