package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// GetSettings returns the push settings of userID, or the defaults.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (openapi.NotificationSettings, error) {
	row, err := database.FindRow[model.NotificationSettings](s.db.WithContext(ctx).Where("user_id = ?", userID))
	settings := openapi.NotificationSettings{
		MutedTopics: convertStrings[openapi.NotificationTopic](row.MutedTopics),
		ShowNames:   row.ShowNames,
	}
	if row.SocialPausedUntil != nil && row.SocialPausedUntil.After(s.clock.Now()) {
		settings.SocialPausedAt, settings.SocialPausedUntil = row.SocialPausedAt, row.SocialPausedUntil
	}
	return settings, apperror.IgnoreNotFound(err)
}

// UpdateSettings changes the fields that update holds.
func (s *Service) UpdateSettings(
	ctx context.Context,
	userID uuid.UUID,
	update openapi.NotificationSettingsUpdate,
) (openapi.NotificationSettings, error) {
	row := model.NotificationSettings{UserID: userID}
	var columns []string
	if update.MutedTopics != nil {
		row.MutedTopics, columns = convertStrings[string](*update.MutedTopics), append(columns, "muted_topics")
	}
	if update.ShowNames != nil {
		row.ShowNames, columns = *update.ShowNames, append(columns, "show_names")
	}
	if update.SocialPausedUntil != nil {
		row.SocialPausedAt, row.SocialPausedUntil = new(s.clock.Now()), update.SocialPausedUntil
		columns = append(columns, "social_paused_at", "social_paused_until")
	}
	upsert := clause.OnConflict{
		Columns: []clause.Column{
			{Name: "user_id"},
		},
		DoUpdates: clause.AssignmentColumns(columns),
		DoNothing: len(columns) == 0,
	}
	if err := s.db.WithContext(ctx).Clauses(upsert).Create(&row).Error; err != nil {
		return openapi.NotificationSettings{}, fmt.Errorf("store notification settings %v: %w", columns, err)
	}
	return s.GetSettings(ctx, userID)
}

func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
