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

// searchPosition locates a match. Rank 0 is the exact handle, 1 the start of a word, and 2 any other part.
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
	matches := db.Table("(?) AS users", queryMatches(db, viewerID, term)).
		Select(person.Columns+", match_rank", person.BindViewer(viewerID))
	if after != nil {
		matches = matches.Where("(match_rank, users.handle) > (?, ?)", after.Rank, after.Handle)
	}
	matches = matches.Order("match_rank, users.handle").Limit(pagination.PageSize + 1)
	return pagination.FindPage(matches, searchRow.getPosition, func(row searchRow) openapi.Person {
		return row.PresentPerson(s.signer)
	})
}

func queryMatches(db *gorm.DB, viewerID uuid.UUID, term string) *gorm.DB {
	wordStartPattern := "% " + database.EscapeLike(term) + "%"
	pattern := database.BuildContainsPattern(term)
	if utf8.RuneCountInString(term) < minSubstringLength {
		pattern = wordStartPattern
	}
	return visibility.QueryUsers(db, viewerID).
		Select("users.*, CASE WHEN users.handle = ? THEN 0 WHEN "+matchesPattern+" THEN 1 ELSE 2 END AS match_rank",
			term, wordStartPattern).
		Where(matchesPattern, pattern)
}

func isAlphanumeric(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Digit)
}
