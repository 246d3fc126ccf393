package journal

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const payloadFormatVersion = 1

// payload is the plaintext of an entry's ciphertext.
type payload struct {
	FormatVersion int                  `json:"formatVersion"`
	Entry         openapi.JournalEntry `json:"entry"`
}

// buildAssociatedData binds a ciphertext to its row, so that it is unreadable if moved to another member or entry.
func buildAssociatedData(row model.JournalEntry) []byte {
	return slices.Concat(row.UserID[:], row.ID[:])
}

func (s *Service) encryptEntry(row model.JournalEntry, entry openapi.JournalEntry) ([]byte, error) {
	plaintext, err := json.Marshal(payload{FormatVersion: payloadFormatVersion, Entry: entry})
	if err != nil {
		return nil, fmt.Errorf("encode journal entry: %w", err)
	}
	return s.cipher.Encrypt(plaintext, buildAssociatedData(row)), nil
}

func (s *Service) decryptEntry(row model.JournalEntry) (openapi.JournalEntry, error) {
	plaintext, err := s.cipher.Decrypt(row.Ciphertext, buildAssociatedData(row))
	if err != nil {
		return openapi.JournalEntry{}, fmt.Errorf("read journal entry: %w", err)
	}
	var stored payload
	if json.Unmarshal(plaintext, &stored) != nil {
		// The cause is omitted because it can quote the plaintext.
		return openapi.JournalEntry{}, errors.New("decode journal entry: payload is malformed")
	}
	if stored.FormatVersion != payloadFormatVersion {
		return openapi.JournalEntry{}, fmt.Errorf(
			"decode journal entry: format version is %d, expected %d", stored.FormatVersion, payloadFormatVersion)
	}
	return stored.Entry, nil
}

// decryptEntries returns the entries of the rows that are not tombstones.
func (s *Service) decryptEntries(rows []model.JournalEntry) ([]openapi.JournalEntry, error) {
	entries := make([]openapi.JournalEntry, 0, len(rows))
	for _, row := range rows {
		if row.Ciphertext == nil {
			continue
		}
		entry, err := s.decryptEntry(row)
		if err != nil {
			return nil, err
		}
		entries = append(entries, entry)
	}
	return entries, nil
}
