// Package relationship handles follows, buddies and blocks. Every write is idempotent.
package relationship

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

var errOwnAccount = apperror.New(apperror.Invalid, "own_account", "That’s your own account.")

// Service changes how two members relate.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	notifications *notification.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, notifications *notification.Service) *Service {
	return &Service{db: db, clock: clock, notifications: notifications}
}

// changeRelationship runs change with both members locked, if viewerID may see otherID, and returns the result.
func (s *Service) changeRelationship(
	ctx context.Context,
	viewerID, otherID uuid.UUID,
	change func(tx *gorm.DB) error,
) (openapi.Relationship, error) {
	var row person.Row
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockPair(tx, viewerID, otherID); err != nil {
			return err
		}
		if err := database.RequireRow(visibility.QueryUsers(tx, viewerID).Where("users.id = ?", otherID)); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		row, err = database.FindRow[person.Row](
			tx.Table("users").Select(person.Columns, person.BindViewer(viewerID)).Where("users.id = ?", otherID))
		return err
	})
	return row.PresentRelationship(), err
}

// lockPair serialises all changes between two members. Locking in id order prevents deadlocks.
// It refuses a viewer who was suspended during the request, because a new follow is stored as active.
func lockPair(tx *gorm.DB, viewerID, otherID uuid.UUID) error {
	if viewerID == otherID {
		return errOwnAccount
	}
	pair := tx.Table("users").Select("1").Where("id IN (?, ?) AND deleted_at IS NULL", viewerID, otherID).
		Where("id = ? OR suspended_at IS NULL", otherID).Order("id")
	rows, err := database.FindRows[int](database.LockRows(pair, "users"))
	if err == nil && len(rows) < 2 {
		return apperror.ErrNotFound
	}
	return err
}
