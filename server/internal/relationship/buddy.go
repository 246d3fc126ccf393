package relationship

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
)

// AddBuddy accepts the request of otherID if there is one, and otherwise sends one.
func (s *Service) AddBuddy(
	ctx context.Context,
	viewerID, otherID uuid.UUID,
	source model.BuddySource,
) (openapi.Relationship, error) {
	return s.changeRelationship(ctx, viewerID, otherID, func(tx *gorm.DB) error {
		_, err := s.requestOrAccept(tx, viewerID, otherID, source)
		return err
	})
}

// requestOrAccept reports whether it changed the relation. tx must hold the lock of lockPair.
func (s *Service) requestOrAccept(tx *gorm.DB, viewerID, otherID uuid.UUID, source model.BuddySource) (bool, error) {
	areBuddies, err := database.HasRow(tx.Table("buddies").Where("user_id = ? AND buddy_id = ?", viewerID, otherID))
	if err != nil || areBuddies {
		return false, err
	}
	incoming := queryRequest(tx, otherID, viewerID).Delete(&model.BuddyRequest{})
	if incoming.Error != nil {
		return false, fmt.Errorf("delete incoming buddy request: %w", incoming.Error)
	}
	if incoming.RowsAffected > 0 {
		return true, s.insertBuddies(tx, viewerID, otherID)
	}
	request := model.BuddyRequest{RequesterID: viewerID, AddresseeID: otherID, Source: source, CreatedAt: s.clock.Now()}
	if isNew, err := database.InsertOnce(tx, &request); err != nil || !isNew {
		return false, err
	}
	return true, s.notifications.RecordEvent(tx, buildRequestEvent(viewerID, otherID))
}

// RemoveBuddy ends the relation, cancels the viewer's request, or silently declines the request of otherID.
func (s *Service) RemoveBuddy(ctx context.Context, viewerID, otherID uuid.UUID) (openapi.Relationship, error) {
	return s.changeRelationship(ctx, viewerID, otherID, func(tx *gorm.DB) error {
		if err := queryRequest(tx, otherID, viewerID).Update("declined", true).Error; err != nil {
			return fmt.Errorf("decline buddy request: %w", err)
		}
		if err := notification.RetractEvent(tx, buildRequestEvent(otherID, viewerID)); err != nil {
			return err
		}
		if err := deleteRequest(tx, viewerID, otherID); err != nil {
			return err
		}
		return deleteBuddies(tx, viewerID, otherID)
	})
}

func (s *Service) insertBuddies(tx *gorm.DB, viewerID, otherID uuid.UUID) error {
	now := s.clock.Now()
	rows := []model.Buddy{
		{UserID: viewerID, BuddyID: otherID, CreatedAt: now},
		{UserID: otherID, BuddyID: viewerID, CreatedAt: now},
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert buddies: %w", err)
	}
	return s.notifications.RecordEvent(tx, buildAcceptanceEvent(viewerID, otherID))
}

func deleteBuddies(tx *gorm.DB, viewerID, otherID uuid.UUID) error {
	pair := tx.Where("(user_id, buddy_id) IN ((?, ?), (?, ?))", viewerID, otherID, otherID, viewerID)
	if err := pair.Delete(&model.Buddy{}).Error; err != nil {
		return fmt.Errorf("delete buddies: %w", err)
	}
	if err := notification.RetractEvent(tx, buildAcceptanceEvent(viewerID, otherID)); err != nil {
		return err
	}
	return notification.RetractEvent(tx, buildAcceptanceEvent(otherID, viewerID))
}

func deleteRequest(tx *gorm.DB, requesterID, addresseeID uuid.UUID) error {
	if err := queryRequest(tx, requesterID, addresseeID).Delete(&model.BuddyRequest{}).Error; err != nil {
		return fmt.Errorf("delete buddy request: %w", err)
	}
	return notification.RetractEvent(tx, buildRequestEvent(requesterID, addresseeID))
}

func buildRequestEvent(requesterID, addresseeID uuid.UUID) notification.Event {
	return notification.Event{Kind: openapi.NotificationKindBuddyRequest, ActorID: requesterID, RecipientID: addresseeID}
}

func buildAcceptanceEvent(addresseeID, requesterID uuid.UUID) notification.Event {
	return notification.Event{Kind: openapi.NotificationKindBuddyAccepted, ActorID: addresseeID, RecipientID: requesterID}
}

func queryRequest(tx *gorm.DB, requesterID, addresseeID uuid.UUID) *gorm.DB {
	return tx.Table("buddy_requests").Where("requester_id = ? AND addressee_id = ?", requesterID, addresseeID)
}
