package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/consent"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/session"
)

var errConsentRequired = apperror.New(apperror.Forbidden, "consent_required", "Turn on push notifications first.")

// RegisterToken makes token the only one of the principal's session. It takes the token from any other
// session, because a phone that signed out while offline could not end its session.
func (s *Service) RegisterToken(ctx context.Context, principal session.Principal, token string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		hasConsent, err := consent.LockGrant(tx, principal.UserID, openapi.ConsentKindPush)
		if err != nil {
			return err
		}
		if !hasConsent {
			return errConsentRequired
		}
		if err := deleteTokens(tx.Where("session_id = ?", principal.SessionID)); err != nil {
			return err
		}
		// With a new id, a late receipt for the earlier registration cannot delete this one.
		row := model.PushToken{ID: model.NewID(), Token: token, SessionID: principal.SessionID, UserID: principal.UserID}
		takeOver := clause.OnConflict{
			Columns: []clause.Column{
				{Name: "token"},
			},
			DoUpdates: clause.AssignmentColumns([]string{"id", "session_id", "user_id"}),
		}
		if err := tx.Clauses(takeOver).Create(&row).Error; err != nil {
			return fmt.Errorf("insert push token: %w", err)
		}
		return nil
	})
}

// EraseTokens is the consent.Eraser of the push consent.
func EraseTokens(tx *gorm.DB, userID uuid.UUID) error {
	return deleteTokens(tx.Where("user_id = ?", userID))
}

func deleteTokens(query *gorm.DB) error {
	if err := query.Delete(&model.PushToken{}).Error; err != nil {
		return fmt.Errorf("delete push tokens: %w", err)
	}
	return nil
}

// device is a phone that may receive a push.
type device struct {
	TokenID   uuid.UUID
	Token     string
	ShowNames bool
}

// queryDevices selects the phones of userIDs that may receive a push about topic now.
func (s *Service) queryDevices(db *gorm.DB, topic openapi.NotificationTopic, userIDs ...uuid.UUID) *gorm.DB {
	now := s.clock.Now()
	query := db.Table("push_tokens").
		Select("push_tokens.id AS token_id, push_tokens.token, settings.show_names IS TRUE AS show_names").
		Joins("JOIN users ON users.id = push_tokens.user_id AND users.deleted_at IS NULL").
		Joins("JOIN sessions ON sessions.id = push_tokens.session_id AND sessions.expires_at > ?", now).
		Joins("JOIN consents ON consents.user_id = users.id AND consents.kind = ? AND consents.granted",
			openapi.ConsentKindPush).
		Joins("LEFT JOIN notification_settings settings ON settings.user_id = users.id").
		Where("push_tokens.user_id = ANY(?)", model.Array[uuid.UUID](userIDs)).
		Where("settings.muted_topics IS NULL OR ? <> ALL(settings.muted_topics)", topic)
	if topic == openapi.NotificationTopicMessages || topic == openapi.NotificationTopicTeam {
		return query
	}
	return query.Where("settings.social_paused_until IS NULL OR settings.social_paused_until <= ?", now)
}
