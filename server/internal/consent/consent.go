// Package consent records what a member has agreed to. Nothing is granted by default.
package consent

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

var kinds = []openapi.ConsentKind{openapi.ConsentKindJournal, openapi.ConsentKindAnonStats, openapi.ConsentKindPush}

// Eraser deletes the data that a member's consent covered.
type Eraser func(tx *gorm.DB, userID uuid.UUID) error

// Service manages consents.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	erasers map[openapi.ConsentKind]Eraser
}

// NewService returns a Service that calls the eraser of a kind when that consent is withdrawn.
func NewService(db *gorm.DB, clock clock.Clock, erasers map[openapi.ConsentKind]Eraser) *Service {
	return &Service{db: db, clock: clock, erasers: erasers}
}

// ListConsents returns the state of every kind.
func (s *Service) ListConsents(ctx context.Context, userID uuid.UUID) (pagination.Page[openapi.Consent], error) {
	rows, err := database.FindRows[model.Consent](s.db.WithContext(ctx).Where("user_id = ?", userID))
	return pagination.NewPage(kinds, func(kind openapi.ConsentKind) openapi.Consent {
		for _, row := range rows {
			if row.Kind == kind {
				return presentConsent(row)
			}
		}
		return openapi.Consent{Kind: kind}
	}), err
}

// SetConsent stores a decision. A withdrawal erases the covered data in the same transaction.
func (s *Service) SetConsent(
	ctx context.Context,
	userID uuid.UUID,
	kind openapi.ConsentKind,
	granted bool,
) (openapi.Consent, error) {
	row := model.Consent{UserID: userID, Kind: kind, Granted: granted, ChangedAt: s.clock.Now()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("store consent %s: %w", kind, err)
		}
		if erase, hasEraser := s.erasers[kind]; hasEraser && !granted {
			return erase(tx, userID)
		}
		return nil
	})
	return presentConsent(row), err
}

// LockGrant reports whether a consent is granted, and makes a concurrent withdrawal wait until tx ends.
func LockGrant(tx *gorm.DB, userID uuid.UUID, kind openapi.ConsentKind) (bool, error) {
	grant := tx.Table("consents").Where("user_id = ? AND kind = ? AND granted", userID, kind)
	return database.HasRow(database.LockRows(grant, "consents"))
}

func presentConsent(row model.Consent) openapi.Consent {
	return openapi.Consent{Kind: row.Kind, Granted: row.Granted, ChangedAt: &row.ChangedAt}
}
