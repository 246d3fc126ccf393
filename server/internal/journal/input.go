package journal

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const (
	maxNoteLength    = 5000
	maxTagLength     = 30
	maxProductLength = 80
	// maxZoneOffset is the offset of the zone in which a day starts first; the phone's own zone is unknown.
	maxZoneOffset = 14 * time.Hour
)

// buildEntry validates input and returns it as an entry without a version.
func buildEntry(
	entryID uuid.UUID,
	input openapi.JournalEntryInput,
	now time.Time,
) (entry openapi.JournalEntry, err error) {
	if input.Date.After(now.Add(maxZoneOffset)) {
		return entry, apperror.NewInvalidField("date", "Choose today or an earlier day.")
	}
	entry = openapi.JournalEntry{
		ID: entryID, Date: input.Date, Mood: input.Mood, Method: input.Method, Amount: input.Amount,
		Aromas: *cmp.Or(input.Aromas, &[]openapi.AromaSegment{}), ConflictOf: input.ConflictOf,
		CreatedAt: *cmp.Or(input.CreatedAt, &now),
	}
	if entry.Note, err = text.CleanOptional("note", input.Note, maxNoteLength); err != nil {
		return entry, err
	}
	if entry.Product, err = text.CleanOptional("product", input.Product, maxProductLength); err != nil {
		return entry, err
	}
	entry.Tags, err = cleanTags(*cmp.Or(input.Tags, &[]string{}))
	return entry, err
}

// cleanTags returns the distinct non-empty tags in NFC lower case, with single spaces and no leading #.
func cleanTags(values []string) ([]string, error) {
	tags := []string{}
	for _, value := range values {
		words := text.CollapseSpaces(value)
		tag, err := text.Clean("tags", strings.TrimLeft(words, "# "), maxTagLength)
		if err != nil {
			return nil, err
		}
		tag = text.NormalizeHashtag(tag)
		if tag != "" && !slices.Contains(tags, tag) {
			tags = append(tags, tag)
		}
	}
	return tags, nil
}
