package apptest

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// CreateJournalMember returns a new member who has given the journal consent.
func (s *Server) CreateJournalMember(t *testing.T) Member {
	t.Helper()
	member := s.CreateMember(t)
	member.SetConsent(t, openapi.ConsentKindJournal, true)
	return member
}

// PutJournalEntry writes a valid entry, with fields in place of its defaults.
func (m Member) PutJournalEntry(t *testing.T, entryID uuid.UUID, fields JSON) Response {
	t.Helper()
	body := JSON{"date": "2027-01-05", "mood": 4, "note": "A quiet evening.", "tags": []string{}}
	maps.Copy(body, fields)
	return m.Put(t, "/journal/entries/"+entryID.String(), body)
}

// CreateJournalEntry stores a new entry, with fields in place of its defaults.
func (m Member) CreateJournalEntry(t *testing.T, fields JSON) openapi.JournalEntry {
	t.Helper()
	return Decode[openapi.JournalEntry](t, m.PutJournalEntry(t, uuid.New(), fields))
}

// DeleteJournalEntry deletes an entry.
func (m Member) DeleteJournalEntry(t *testing.T, entryID uuid.UUID) {
	t.Helper()
	m.Delete(t, "/journal/entries/"+entryID.String()).RequireSuccess(t)
}

// ListJournalEntries returns all of the member's entries, last created first.
func (m Member) ListJournalEntries(t *testing.T) []openapi.JournalEntry {
	t.Helper()
	return ListAll[openapi.JournalEntry](t, m.Client, "/journal/entries")
}
