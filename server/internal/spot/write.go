package spot

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

// CreateSpot adds a spot for an author with the given role. A repeated input.ClientID returns the stored spot.
func (s *Service) CreateSpot(
	ctx context.Context,
	authorID uuid.UUID,
	role openapi.Role,
	input openapi.SpotInput,
) (openapi.Spot, error) {
	if !canManageType(role, input.Type) {
		return openapi.Spot{}, apperror.NewInvalidField("type", "Only brands and staff can add pharmacies and shops.")
	}
	spot := s.buildPublicSpot(model.NewID())
	spot.AuthorID, spot.ClientID, spot.Type = &authorID, input.ClientID, input.Type
	if input.Type == openapi.SpotTypeCommunity {
		spot.Audience = openapi.AudienceBuddies
	}
	err := applyUpdate(&spot, openapi.SpotUpdate{
		Name: &input.Name, City: input.City, Address: input.Address, Description: input.Description,
		Lat: &input.Lat, Lon: &input.Lon, Visibility: input.Visibility,
	})
	if err != nil {
		return openapi.Spot{}, err
	}
	db := s.db.WithContext(ctx)
	if _, err := database.InsertOnce(db, &spot); err != nil {
		return openapi.Spot{}, err
	}
	return s.findSpot(
		queryOwnSpots(db, authorID).Where("spots.id = ? OR spots.client_id = ?", spot.ID, spot.ClientID),
		authorID,
	)
}

// UpdateSpot changes the given fields of a spot by authorID, whose role must still allow its type.
func (s *Service) UpdateSpot(
	ctx context.Context,
	authorID uuid.UUID,
	role openapi.Role,
	spotID uuid.UUID,
	update openapi.SpotUpdate,
) (openapi.Spot, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		spot, err := lockSpot(queryOwnSpots(tx, authorID), spotID)
		if err != nil {
			return err
		}
		if !canManageType(role, spot.Type) {
			return apperror.ErrForbidden
		}
		if spot.Status == openapi.ContentStatusHidden {
			return apperror.ErrUnderReview
		}
		if err := applyUpdate(&spot, update); err != nil {
			return err
		}
		return updateRow(tx, spot)
	})
	if err != nil {
		return openapi.Spot{}, err
	}
	return s.GetSpot(ctx, authorID, spotID)
}

// DeleteSpot deletes a spot by authorID. Its posts stay, without a spot.
func (s *Service) DeleteSpot(ctx context.Context, authorID, spotID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		spot, err := lockSpot(queryOwnSpots(tx, authorID), spotID)
		if err != nil {
			return err
		}
		return deleteRow(tx, spot)
	})
}

func canManageType(role openapi.Role, spotType openapi.SpotType) bool {
	return spotType == openapi.SpotTypeCommunity || role == openapi.RoleBrand || role == openapi.RoleModerator
}

func (s *Service) buildPublicSpot(spotID uuid.UUID) model.Spot {
	return model.Spot{
		ID:        spotID,
		Audience:  openapi.AudienceMembers,
		Status:    openapi.ContentStatusVisible,
		CreatedAt: s.clock.Now(),
	}
}

func queryOwnSpots(db *gorm.DB, authorID uuid.UUID) *gorm.DB {
	return visibility.QuerySpots(db, authorID).Where("spots.author_id = ?", authorID)
}

func lockSpot(spots *gorm.DB, spotID uuid.UUID) (model.Spot, error) {
	return database.FindRow[model.Spot](database.LockRows(spots.Where("spots.id = ?", spotID), "spots"))
}

func updateRow(tx *gorm.DB, spot model.Spot) error {
	if err := tx.Select("*").Updates(&spot).Error; err != nil {
		return fmt.Errorf("update spot %s: %w", spot.ID, err)
	}
	return nil
}

func deleteRow(tx *gorm.DB, spot model.Spot) error {
	if err := tx.Delete(&spot).Error; err != nil {
		return fmt.Errorf("delete spot %s: %w", spot.ID, err)
	}
	return nil
}
