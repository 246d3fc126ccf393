package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const renewalDelay = 24 * time.Hour

// Event is something that one member did and another should hear about.
type Event struct {
	Kind        openapi.NotificationKind
	ActorID     uuid.UUID
	RecipientID uuid.UUID
	// Target is the post or story. It is zero for follows and buddy events.
	Target openapi.ContentRef
	// CommentID is set for a comment, and for a tag in a comment.
	CommentID *uuid.UUID
}

// computeID returns the same id for every repeat of the event.
func (e Event) computeID() uuid.UUID {
	sourceID := e.Target.ID
	if e.CommentID != nil {
		sourceID = *e.CommentID
	}
	return uuid.NewSHA1(e.RecipientID, fmt.Appendf(nil, "%s:%s:%s", e.Kind, e.ActorID, sourceID))
}

// RecordEvent notifies the recipient of event, within the caller's transaction. It skips a member's own
// actions, and tags in content that the recipient may not see. A repeat only undoes a retraction.
func (s *Service) RecordEvent(tx *gorm.DB, event Event) error {
	if event.ActorID == event.RecipientID {
		return nil
	}
	if event.Kind == openapi.NotificationKindTag {
		if err := s.cards.RequireVisible(tx, event.RecipientID, event.Target); err != nil {
			return apperror.IgnoreNotFound(err)
		}
	}
	if kindRules[event.Kind].isRenewable {
		if err := s.deleteRenewedNotification(tx, event); err != nil {
			return err
		}
	}
	if isRepeat, err := setRetracted(tx, event, false); err != nil || isRepeat {
		return err
	}
	return s.insertEvent(tx, event)
}

// RetractEvent hides an event that its actor has undone. It does nothing for one that was never recorded.
func RetractEvent(tx *gorm.DB, event Event) error {
	_, err := setRetracted(tx, event, true)
	return err
}

// Decision is an editorial decision or a moderation notice. It names no member of the staff.
type Decision struct {
	Kind        openapi.NotificationKind
	RecipientID uuid.UUID
	// SubjectID is the id of the work or of the moderation notice.
	SubjectID uuid.UUID
	// Title is the work's title.
	Title string
	// Target is set for a published work, which then opens as its readers see it.
	Target openapi.ContentRef
}

// RecordDecision notifies the recipient of decision, within the caller's transaction. Every call adds a row.
func (s *Service) RecordDecision(tx *gorm.DB, decision Decision) error {
	link := buildLink(decision.Kind, decision.Target, decision.SubjectID)
	row := model.Notification{
		ID: model.NewID(), RecipientID: decision.RecipientID, Kind: decision.Kind, LinkKind: link.Kind, LinkID: link.ID,
		Title: decision.Title, CreatedAt: s.clock.Now(),
	}
	if err := upsertNotification(tx, &row); err != nil {
		return err
	}
	return s.enqueueNotificationPush(tx, row)
}

// insertActor returns a row if the notification had no other actor and its recipient has a device to push to.
const insertActor = `
	WITH added AS (
		INSERT INTO notification_actors (event_id, notification_id, actor_id, created_at, retracted)
		VALUES (?, ?, ?, ?, false) ON CONFLICT DO NOTHING RETURNING 1
	)
	SELECT 1 FROM added
	WHERE NOT EXISTS (SELECT FROM notification_actors WHERE notification_id = ? AND NOT retracted) AND EXISTS (?)`

func (s *Service) insertEvent(tx *gorm.DB, event Event) error {
	link := buildLink(event.Kind, event.Target, event.ActorID)
	row := model.Notification{
		ID: model.NewID(), RecipientID: event.RecipientID, Kind: event.Kind, LinkKind: link.Kind, LinkID: link.ID,
		CommentID: event.CommentID, Mergeable: kindRules[event.Kind].isMergeable, CreatedAt: s.clock.Now(),
	}
	if err := upsertNotification(tx, &row); err != nil {
		return err
	}
	// Only the first actor of a row is pushed, so that a popular post causes one push until it is read.
	devices := s.queryDevices(tx, kindRules[row.Kind].topic, row.RecipientID)
	shouldPush, err := database.HasRow(
		tx.Raw(insertActor, event.computeID(), row.ID, event.ActorID, row.CreatedAt, row.ID, devices),
	)
	if err != nil || !shouldPush {
		return err
	}
	return s.enqueueNotificationPush(tx, row)
}

// upsertNotification inserts row, or moves the unread row that it merges with to the top and takes its id.
func upsertNotification(tx *gorm.DB, row *model.Notification) error {
	merge := clause.OnConflict{
		Columns:     []clause.Column{{Name: "recipient_id"}, {Name: "link_id"}},
		TargetWhere: clause.Where{Exprs: []clause.Expression{gorm.Expr("mergeable AND NOT read")}},
		DoUpdates:   clause.AssignmentColumns([]string{"sequence_number", "created_at"}),
	}
	if err := tx.Clauses(merge, clause.Returning{Columns: []clause.Column{{Name: "id"}}}).Create(row).Error; err != nil {
		return fmt.Errorf("insert %s notification: %w", row.Kind, err)
	}
	return nil
}

func buildLink(kind openapi.NotificationKind, target openapi.ContentRef, subjectID uuid.UUID) openapi.NotificationLink {
	if target.Kind == "" {
		return openapi.NotificationLink{Kind: kindRules[kind].linkKind, ID: subjectID}
	}
	return openapi.NotificationLink{Kind: openapi.NotificationLinkKind(target.Kind), ID: target.ID}
}

// setRetracted reports whether event has been recorded before.
func setRetracted(tx *gorm.DB, event Event, retracted bool) (bool, error) {
	result := tx.Table("notification_actors").Where("event_id = ?", event.computeID()).Update("retracted", retracted)
	if result.Error != nil {
		return false, fmt.Errorf("set retracted=%t on %s event: %w", retracted, event.Kind, result.Error)
	}
	return result.RowsAffected > 0, nil
}

func (s *Service) deleteRenewedNotification(tx *gorm.DB, event Event) error {
	err := tx.Exec(`
		DELETE FROM notifications
		WHERE id = (SELECT notification_id FROM notification_actors WHERE event_id = ? AND retracted AND created_at <= ?)`,
		event.computeID(), s.clock.Now().Add(-renewalDelay)).Error
	if err != nil {
		return fmt.Errorf("delete renewed %s notification: %w", event.Kind, err)
	}
	return nil
}
