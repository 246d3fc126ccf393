package spot

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

var staffKeyset = pagination.Keyset{TimeColumn: "spots.created_at", IDColumn: "spots.id"}

type staffRow struct{ model.Spot }

func (r staffRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

// ListStaffSpots returns the matching pharmacies and shops, newest first.
func (s *Service) ListStaffSpots(
	ctx context.Context,
	params openapi.ListStaffSpotsParams,
) (pagination.Page[openapi.StaffSpot], error) {
	spots := filterByType(visibility.QueryStaffSpots(s.db.WithContext(ctx)), (*openapi.SpotType)(params.Type))
	return pagination.List(
		filterByText(spots, params.Query),
		staffKeyset,
		params.Cursor,
		func(row staffRow) openapi.StaffSpot {
			return presentStaffSpot(row.Spot)
		},
	)
}

// SaveStaffSpot adds a pharmacy or shop, or replaces the details of one.
func (s *Service) SaveStaffSpot(
	ctx context.Context,
	staffID, spotID uuid.UUID,
	input openapi.StaffSpotInput,
) (openapi.StaffSpot, error) {
	spot := s.buildPublicSpot(spotID)
	if err := applyStaffDetails(&spot, input.Details); err != nil {
		return openapi.StaffSpot{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isNew, err := database.InsertOnce(tx, &spot)
		if err != nil {
			return err
		}
		if isNew {
			return s.recordAction(tx, staffID, "create", spot, input.Reason)
		}
		if spot, err = replaceStaffDetails(tx, spotID, input.Details); err != nil {
			return err
		}
		return s.recordAction(tx, staffID, "edit", spot, input.Reason)
	})
	return presentStaffSpot(spot), err
}

func replaceStaffDetails(tx *gorm.DB, spotID uuid.UUID, details openapi.StaffSpotDetails) (model.Spot, error) {
	spot, err := lockSpot(visibility.QueryStaffSpots(tx), spotID)
	if err != nil {
		return spot, err
	}
	if err := applyStaffDetails(&spot, details); err != nil {
		return spot, err
	}
	return spot, updateRow(tx, spot)
}

// DeleteStaffSpot deletes a pharmacy or shop.
func (s *Service) DeleteStaffSpot(ctx context.Context, staffID, spotID uuid.UUID, reason string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		spot, err := lockSpot(visibility.QueryStaffSpots(tx), spotID)
		if err != nil {
			return err
		}
		if err := deleteRow(tx, spot); err != nil {
			return err
		}
		return s.recordAction(tx, staffID, "delete", spot, reason)
	})
}

var noticeKindByAction = map[string]openapi.ModerationNoticeKind{
	"edit":   openapi.ModerationNoticeKindSpotEdit,
	"delete": openapi.ModerationNoticeKindSpotDeletion,
}

// recordAction writes the audit row, and tells the spot's owner. A spot that is created in the console has none.
func (s *Service) recordAction(tx *gorm.DB, staffID uuid.UUID, action string, spot model.Spot, reason string) error {
	entry := audit.Entry{
		ActorID: staffID, Action: action, TargetKind: "spot", TargetID: spot.ID, TargetLabel: spot.Name, Reason: reason,
	}
	if err := audit.Record(tx, s.clock.Now(), entry); err != nil || spot.AuthorID == nil {
		return err
	}
	return s.notifier.NotifyOwner(tx, *spot.AuthorID, noticeKindByAction[action], entry)
}

func presentStaffSpot(spot model.Spot) openapi.StaffSpot {
	return openapi.StaffSpot{
		ID:        spot.ID,
		Details:   presentStaffDetails(spot),
		Status:    spot.Status,
		HasOwner:  spot.AuthorID != nil,
		CreatedAt: spot.CreatedAt,
	}
}

func presentStaffDetails(spot model.Spot) openapi.StaffSpotDetails {
	return openapi.StaffSpotDetails{
		Type: openapi.StaffSpotType(spot.Type), Name: spot.Name, City: spot.City, Address: spot.Address,
		Description: spot.Description, Lat: spot.Lat, Lon: spot.Lon,
	}
}
