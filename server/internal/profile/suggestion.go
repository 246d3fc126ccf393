package profile

import (
	"context"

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
const candidateCount = 500

type suggestionRow struct {
	person.Row
	SharedInterests model.Array[string]
}

// ListSuggestions returns one page of members whom the viewer neither follows nor has as a buddy,
// those who share the most interests first. Members who share none fill the rest of the page.
func (s *Service) ListSuggestions(ctx context.Context, viewerID uuid.UUID) (pagination.Page[openapi.Suggestion], error) {
	db := s.db.WithContext(ctx)
	viewer, err := FindAccount(db, viewerID)
	if err != nil {
		return pagination.Page[openapi.Suggestion]{}, err
	}
	rows, err := database.FindRows[suggestionRow](db.Table("(?) AS users", queryCandidates(db, viewer)).
		Select(person.Columns+", shared_interests", person.BindViewer(viewerID)).
		Order("cardinality(shared_interests) DESC, users.follower_count DESC, users.id DESC").
		Limit(pagination.PageSize))
	return pagination.NewPage(rows, func(row suggestionRow) openapi.Suggestion {
		return openapi.Suggestion{Person: row.PresentPerson(s.signer), SharedInterests: row.SharedInterests}
	}), err
}

func queryCandidates(db *gorm.DB, viewer model.User) *gorm.DB {
	return visibility.QueryUsers(db, viewer.ID).
		Select("users.*, ARRAY(SELECT interest FROM unnest(users.interests) interest WHERE interest = ANY(?)) AS shared_interests",
			viewer.Interests).
		Where("users.id <> ? AND NOT users.hidden_from_suggestions", viewer.ID).
		Where("users.id NOT IN (SELECT followee_id FROM follows WHERE follower_id = ?)", viewer.ID).
		Where("users.id NOT IN (SELECT buddy_id FROM buddies WHERE user_id = ?)", viewer.ID).
		Order("users.id DESC").
		Limit(candidateCount)
}
