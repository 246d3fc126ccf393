package journal

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

// ChangeBatchSize is the number of changes in a full batch.
const ChangeBatchSize = 200

type changePosition struct {
	JournalID      uuid.UUID `json:"j"`
	SequenceNumber int64     `json:"n"`
}

func queryEntries(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Where("user_id = ? AND ciphertext IS NOT NULL", userID)
}

// ListEntries returns a page of the member's entries, last created first.
func (s *Service) ListEntries(
	ctx context.Context,
	userID uuid.UUID,
	cursor *string,
) (page pagination.Page[openapi.JournalEntry], err error) {
	beforeSequenceNumber, err := pagination.DecodeCursor[int64](cursor)
	if err != nil {
		return page, err
	}
	var rows []model.JournalEntry
	err = s.runInJournal(ctx, userID, func(tx *gorm.DB, _ model.Journal) (err error) {
		query := queryEntries(tx, userID).Order("sequence_number DESC").Limit(pagination.PageSize + 1)
		if beforeSequenceNumber != nil {
			query = query.Where("sequence_number < ?", *beforeSequenceNumber)
		}
		rows, err = database.FindRows[model.JournalEntry](query)
		return err
	})
	if err != nil {
		return page, err
	}
	if len(rows) > pagination.PageSize {
		rows = rows[:pagination.PageSize]
		if page.NextCursor, err = pagination.EncodeCursor(rows[len(rows)-1].SequenceNumber); err != nil {
			return page, err
		}
	}
	page.Items, err = s.decryptEntries(rows)
	return page, err
}

// ListChanges returns the entries that were written or deleted after cursor, and the cursor to continue from.
func (s *Service) ListChanges(
	ctx context.Context,
	userID uuid.UUID,
	cursor *string,
) (changes openapi.JournalChanges, err error) {
	after, err := pagination.DecodeCursor[changePosition](cursor)
	if err != nil {
		return changes, err
	}
	err = s.runInJournal(ctx, userID, func(tx *gorm.DB, journal model.Journal) error {
		if after == nil || after.JournalID != journal.ID {
			after = &changePosition{JournalID: journal.ID}
		}
		rows, err := database.FindRows[model.JournalEntry](tx.
			Where("user_id = ? AND change_sequence_number > ?", userID, after.SequenceNumber).
			Order("change_sequence_number").Limit(ChangeBatchSize))
		if err != nil {
			return err
		}
		changes, err = s.presentChanges(journal, rows)
		return err
	})
	return changes, err
}

func (s *Service) presentChanges(journal model.Journal, rows []model.JournalEntry) (openapi.JournalChanges, error) {
	position := changePosition{JournalID: journal.ID, SequenceNumber: journal.LastSequenceNumber}
	deletedIDs := []uuid.UUID{}
	for _, row := range rows {
		position.SequenceNumber = row.ChangeSequenceNumber
		if row.Ciphertext == nil {
			deletedIDs = append(deletedIDs, row.ID)
		}
	}
	cursor, err := pagination.EncodeCursor(position)
	if err != nil {
		return openapi.JournalChanges{}, err
	}
	entries, err := s.decryptEntries(rows)
	return openapi.JournalChanges{
		JournalID: journal.ID, Entries: entries, DeletedIds: deletedIDs,
		Cursor: *cursor, HasMore: position.SequenceNumber < journal.LastSequenceNumber,
	}, err
}

// ExportEntries returns all of a member's entries, first created first. A member without the consent has none.
func (s *Service) ExportEntries(ctx context.Context, userID uuid.UUID) ([]openapi.JournalEntry, error) {
	rows, err := database.FindRows[model.JournalEntry](
		queryEntries(s.db.WithContext(ctx), userID).Order("sequence_number"),
	)
	if err != nil {
		return nil, err
	}
	return s.decryptEntries(rows)
}
