package spot

import (
	"context"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const (
	countryCenterLat = 51.16
	countryCenterLon = 10.45
	trigramLength    = 3
	maxSearchWords   = 10
)

type distancePosition struct {
	Distance float64   `json:"d"`
	ID       uuid.UUID `json:"i"`
}

// ListSpots returns the matching spots that viewerID may see, nearest first.
// The origin may be where the member is, so it must reach neither a table nor an error message.
func (s *Service) ListSpots(
	ctx context.Context,
	viewerID uuid.UUID,
	params openapi.ListSpotsParams,
) (page pagination.Page[openapi.Spot], err error) {
	if (params.Lat == nil) != (params.Lon == nil) {
		return page, apperror.NewInvalidField("lat", "Give both lat and lon, or neither.")
	}
	after, err := pagination.DecodeCursor[distancePosition](params.Cursor)
	if err != nil {
		return page, err
	}
	nearest := queryNearest(s.db.WithContext(ctx), viewerID, params, after)
	return pagination.FindPage(s.selectSpotRows(nearest, viewerID, "spots.distance"), spotRow.getPosition, s.presentSpot)
}

func (r spotRow) getPosition() distancePosition {
	return distancePosition{Distance: r.Distance, ID: r.ID}
}

// queryNearest selects the page after a position, plus one row that shows whether more follow.
func queryNearest(db *gorm.DB, viewerID uuid.UUID, params openapi.ListSpotsParams, after *distancePosition) *gorm.DB {
	distance := gorm.Expr("spots.unit_vector <-> (SELECT build_unit_vector(?, ?))",
		chooseCoordinate(params.Lat, countryCenterLat), chooseCoordinate(params.Lon, countryCenterLon))
	spots := filterByText(filterByType(visibility.QuerySpots(db, viewerID), params.Type), params.Query).
		Select("spots.*, ? AS distance", distance).Order("distance")
	if after != nil {
		spots = spots.Where("(?, spots.id) > (?, ?)", distance, after.Distance, after.ID)
	}
	// The index orders by distance alone, so ties are fetched together and ordered by id afterwards.
	const rowCount = pagination.PageSize + 1
	return db.Table(fmt.Sprintf("(? FETCH FIRST %d ROWS WITH TIES) AS spots", rowCount), spots).
		Order("spots.distance, spots.id").Limit(rowCount)
}

func filterByType(spots *gorm.DB, spotType *openapi.SpotType) *gorm.DB {
	if spotType == nil {
		return spots
	}
	return spots.Where("spots.type = ?", *spotType)
}

// filterByText keeps the spots whose name, city and address hold every word of query, in any order.
func filterByText(spots *gorm.DB, query *string) *gorm.DB {
	phrase := text.CleanQuery(query)
	words := strings.FieldsFunc(phrase, func(character rune) bool {
		return unicode.In(character, unicode.Space, unicode.Punct)
	})
	if len(words) == 0 && phrase != "" {
		words = []string{phrase}
	}
	for _, word := range words[:min(len(words), maxSearchWords)] {
		if utf8.RuneCountInString(word) < trigramLength {
			// LIKE would read the whole trigram index. This filters the nearest spots until the page is full.
			spots = spots.Where("strpos(spots.search_text, (SELECT fold_spot_text(?))) > 0", word)
			continue
		}
		spots = spots.Where("spots.search_text LIKE (SELECT fold_spot_text(?))", database.BuildContainsPattern(word))
	}
	return spots
}
