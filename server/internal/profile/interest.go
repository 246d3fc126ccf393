package profile

import (
	"fmt"
	"slices"

	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

const minInterestCount = 3

var (
	errTooFewInterests = apperror.NewInvalidField(
		"interests",
		fmt.Sprintf("Pick at least %d interests.", minInterestCount),
	)
	errUnknownInterest = apperror.NewInvalidField("interests", "Pick interests from the list.")
)

// ListInterests returns every interest that a member can choose.
func ListInterests() pagination.Page[openapi.Interest] {
	return pagination.NewPage(model.Interests, func(interest model.Interest) openapi.Interest {
		return openapi.Interest{ID: interest.ID, Name: interest.Name}
	})
}

// parseInterests returns the distinct ids in the order given.
func parseInterests(ids []string) ([]string, error) {
	var distinctIDs []string
	for _, id := range ids {
		if !slices.ContainsFunc(model.Interests, func(interest model.Interest) bool { return interest.ID == id }) {
			return nil, errUnknownInterest
		}
		if !slices.Contains(distinctIDs, id) {
			distinctIDs = append(distinctIDs, id)
		}
	}
	if len(distinctIDs) < minInterestCount {
		return nil, errTooFewInterests
	}
	return distinctIDs, nil
}
