// Package spot handles the map's community spots, pharmacies and shops.
package spot

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/audit"
	"sepal/server/internal/clock"
	"sepal/server/internal/contentref"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// Service reads and writes spots.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	signer   *media.Signer
	notifier audit.OwnerNotifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, signer *media.Signer, notifier audit.OwnerNotifier) *Service {
	return &Service{db: db, clock: clock, signer: signer, notifier: notifier}
}

// GetSpot returns a spot that viewerID may see.
func (s *Service) GetSpot(ctx context.Context, viewerID, spotID uuid.UUID) (openapi.Spot, error) {
	return s.findSpot(visibility.QuerySpot(s.db.WithContext(ctx), viewerID, spotID), viewerID)
}

func (s *Service) findSpot(spots *gorm.DB, viewerID uuid.UUID) (openapi.Spot, error) {
	row, err := database.FindRow[spotRow](s.selectSpotRows(spots, viewerID, "0"))
	if err != nil {
		return openapi.Spot{}, err
	}
	return s.presentSpot(row), nil
}

type spotRow struct {
	model.Spot
	person.Summary
	IsOwn     bool
	PostCount int
	CoverKey  *string
	// Distance is set in lists only.
	Distance float64
}

// selectSpotRows selects the columns of spotRow from a query of visible spots. distance is an SQL expression.
// The author of a public spot is never loaded.
func (s *Service) selectSpotRows(spots *gorm.DB, viewerID uuid.UUID, distance string) *gorm.DB {
	const columns = `spots.id, spots.type, spots.audience, spots.status, spots.lat, spots.lon,
		spots.name, spots.city, spots.address, spots.description, ` + person.SummaryColumns + `,
		(spots.author_id = ?) IS TRUE AS is_own, (?) AS post_count, (?) AS cover_key`
	postCount := visibility.QuerySpotPosts(s.db, viewerID).Select("count(*)")
	return spots.Joins("LEFT JOIN users ON users.id = CASE spots.audience WHEN 'buddies' THEN spots.author_id END").
		Select(columns+", "+distance+" AS distance", viewerID, postCount, contentref.QuerySpotCoverKey(s.db, viewerID))
}

func (s *Service) presentSpot(row spotRow) openapi.Spot {
	presented := openapi.Spot{
		ID:           row.ID,
		Type:         row.Type,
		Name:         row.Name,
		City:         row.City,
		Address:      row.Address,
		Description:  row.Description,
		Lat:          row.Lat,
		Lon:          row.Lon,
		Visibility:   openapi.SpotVisibilityPublic,
		Status:       row.Status,
		IsOwn:        row.IsOwn,
		PostCount:    row.PostCount,
		CoverURL:     s.signer.SignURL(row.CoverKey),
		ThumbnailURL: s.signer.SignThumbnailURL(row.CoverKey),
	}
	if row.Audience == openapi.AudienceBuddies {
		presented.Visibility = openapi.SpotVisibilityBuddies
		presented.Creator = new(row.PresentUser(s.signer))
	}
	return presented
}
