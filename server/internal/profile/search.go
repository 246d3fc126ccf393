package profile

import (
	"context"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

// A term below this length has no trigram of its own, so the index finds it only at the start of a word.
const minSubstringLength = 3

// matchesPattern folds the pattern in a subquery, so that a generic plan does not fold it again for every row.
const matchesPattern = "users.search_text LIKE (SELECT fold_text(?))"

// searchPosition locates a match. Rank 0 is the start of the handle, 1 that of another word, and 2 any other part.
type searchPosition struct {
	Rank   int8   `json:"r"`
	Handle string `json:"h"`
}

type searchRow struct {
	person.Row
	MatchRank int8
}

func (r searchRow) getPosition() searchPosition {
	return searchPosition{Rank: r.MatchRank, Handle: r.UserHandle}
}

// SearchPeople finds the members whose handle or name contains query, ignoring case, accents and a leading @.
// A query without a letter or digit finds nobody, because the index cannot narrow it.
func (s *Service) SearchPeople(ctx context.Context, viewerID uuid.UUID, query, cursor *string) (person.Page, error) {
	term := text.NormalizeHandle(text.CleanQuery(query))
	after, err := pagination.DecodeCursor[searchPosition](cursor)
	if err != nil || !strings.ContainsFunc(term, isAlphanumeric) {
		return person.Page{Items: []openapi.Person{}}, err
	}
	db := s.db.WithContext(ctx)
	// A common term fills the page from the index on handles, without ranking thousands of other matches.
	page, err := s.findMatches(db, viewerID, queryHandleMatches(db, viewerID, term), after)
	if err != nil || page.NextCursor != nil {
		return page, err
	}
	return s.findMatches(db, viewerID, queryMatches(db, viewerID, term), after)
}

func (s *Service) findMatches(
	db *gorm.DB,
	viewerID uuid.UUID,
	matches *gorm.DB,
	after *searchPosition,
) (person.Page, error) {
	query := db.Table("(?) AS users", matches).Select(person.Columns+", match_rank", person.BindViewer(viewerID))
	if after != nil {
		query = query.Where("(match_rank, users.handle) > (?, ?)", after.Rank, after.Handle)
	}
	query = query.Order("match_rank, users.handle").Limit(pagination.PageSize + 1)
	return pagination.FindPage(query, searchRow.getPosition, func(row searchRow) openapi.Person {
		return row.PresentPerson(s.signer)
	})
}

func queryHandleMatches(db *gorm.DB, viewerID uuid.UUID, term string) *gorm.DB {
	return visibility.QueryUsers(db, viewerID).Select("users.*, 0 AS match_rank").
		Where("users.handle >= ? AND users.handle < ?", term, term+string(utf8.MaxRune))
}

func queryMatches(db *gorm.DB, viewerID uuid.UUID, term string) *gorm.DB {
	wordStartPattern := "% " + database.EscapeLike(term) + "%"
	pattern := database.BuildContainsPattern(term)
	if utf8.RuneCountInString(term) < minSubstringLength {
		pattern = wordStartPattern
	}
	return visibility.QueryUsers(db, viewerID).
		Select("users.*, CASE WHEN starts_with(users.handle, ?) THEN 0 WHEN "+matchesPattern+" THEN 1 ELSE 2 END AS match_rank",
			term, wordStartPattern).
		Where(matchesPattern, pattern)
}

func isAlphanumeric(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Digit)
}
