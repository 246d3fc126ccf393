package profile

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// candidateCount is how many of the newest eligible members are ranked, which keeps the cost constant.
const candidateCount = 300

// knownUserIDs is one list, because PostgreSQL expects each NOT IN to drop half of the rows.
// When it expects fewer than candidateCount, it sorts all members in place of reading the newest from the index.
const knownUserIDs = `SELECT followee_id FROM follows WHERE follower_id = ?
	UNION ALL SELECT buddy_id FROM buddies WHERE user_id = ?`

type suggestionRow struct {
	person.Row
	Interests model.Array[string]
}

// ListSuggestions returns one page of members whom the viewer neither follows nor has as a buddy,
// those who share the most interests first. Members who share none fill the rest of the page.
func (s *Service) ListSuggestions(
	ctx context.Context,
	viewerID uuid.UUID,
	params openapi.ListSuggestionsParams,
) (pagination.Page[openapi.Suggestion], error) {
	db := s.db.WithContext(ctx)
	viewer, err := FindAccount(db, viewerID)
	if err != nil {
		return pagination.Page[openapi.Suggestion]{}, err
	}
	candidates := queryCandidates(db, viewer)
	if params.CreatorsOnly != nil && *params.CreatorsOnly {
		candidates = candidates.Where("users.role IN ('author', 'brand')")
	}
	rows, err := database.FindRows[suggestionRow](db.Table("(?) AS users", candidates).
		Select(person.Columns+", users.interests", person.BindViewer(viewerID)).
		Order("shared_interest_count DESC, users.follower_count DESC, users.id DESC").
		Limit(pagination.PageSize))
	return pagination.NewPage(rows, func(row suggestionRow) openapi.Suggestion {
		shared := slices.DeleteFunc(row.Interests, func(id string) bool { return !slices.Contains(viewer.Interests, id) })
		return openapi.Suggestion{Person: row.PresentPerson(s.signer), SharedInterests: shared}
	}), err
}

func queryCandidates(db *gorm.DB, viewer model.User) *gorm.DB {
	sharedCount := gorm.Expr("0")
	for _, interest := range viewer.Interests {
		sharedCount = gorm.Expr("? + CAST(? = ANY(users.interests) AS integer)", sharedCount, interest)
	}
	return visibility.QueryUsers(db, viewer.ID).
		Select("users.*, ? AS shared_interest_count", sharedCount).
		Where("users.id <> ? AND NOT users.hidden_from_suggestions", viewer.ID).
		Where("users.id NOT IN ("+knownUserIDs+")", viewer.ID, viewer.ID).
		Order("users.id DESC").
		Limit(candidateCount)
}
