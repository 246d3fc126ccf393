package editorial

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/knowledge"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
)

const (
	maxAlertBodyLength = 1000
	maxRegionLength    = 80
	maxAlertDuration   = 365 * 24 * time.Hour
)

var alertKeyset = pagination.Keyset{TimeColumn: "created_at", IDColumn: "id"}

type alertRow struct{ model.SafetyAlert }

func (r alertRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

// ListAlerts returns the active and expired alerts whose title or region contains query, newest first.
func (s *Service) ListAlerts(ctx context.Context, query, cursor *string) (pagination.Page[openapi.SafetyAlert], error) {
	alerts := s.db.WithContext(ctx).Table("safety_alerts").
		Where("fold_text(title || ' ' || region) LIKE fold_text(?)", database.BuildContainsPattern(text.CleanQuery(query)))
	return pagination.List(alerts, alertKeyset, cursor, func(row alertRow) openapi.SafetyAlert {
		return knowledge.PresentAlert(row.SafetyAlert)
	})
}

// SaveAlert publishes an alert, or replaces one and keeps its publication time.
func (s *Service) SaveAlert(
	ctx context.Context,
	staffID, alertID uuid.UUID,
	input openapi.SafetyAlertInput,
) (openapi.SafetyAlert, error) {
	alert, err := buildAlert(alertID, input, s.clock.Now())
	if err != nil {
		return openapi.SafetyAlert{}, err
	}
	entry := audit.Entry{
		ActorID:    staffID,
		Action:     "publish",
		TargetKind: "safety_alert",
		TargetID:   alertID,
		Reason:     input.Reason,
	}
	err = s.changeRecord(ctx, entry, func(tx *gorm.DB) (string, error) {
		// UpdateAll leaves created_at as it is.
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}, clause.Returning{}).Create(&alert).Error; err != nil {
			return "", fmt.Errorf("save safety alert %s: %w", alertID, err)
		}
		return alert.Title, nil
	})
	return knowledge.PresentAlert(alert), err
}

// ExpireAlert ends an alert now, unless it has ended already.
func (s *Service) ExpireAlert(ctx context.Context, staffID, alertID uuid.UUID, reason string) error {
	entry := audit.Entry{
		ActorID:    staffID,
		Action:     "expire",
		TargetKind: "safety_alert",
		TargetID:   alertID,
		Reason:     reason,
	}
	return s.changeRecord(ctx, entry, func(tx *gorm.DB) (string, error) {
		alert, err := database.FindRow[model.SafetyAlert](tx.Raw(
			"UPDATE safety_alerts SET expires_at = least(expires_at, ?) WHERE id = ? RETURNING *", s.clock.Now(), alertID))
		return alert.Title, err
	})
}

func buildAlert(alertID uuid.UUID, input openapi.SafetyAlertInput, now time.Time) (model.SafetyAlert, error) {
	fields := fieldErrors{}
	source := fields.cleanCitation("source", input.Source)
	fields.requireCitation("source", source)
	fields.checkField("expiresAt", input.ExpiresAt.After(now), "Choose a time in the future.")
	fields.checkField("expiresAt", input.ExpiresAt.Sub(now) <= maxAlertDuration, "Choose a time within the next year.")
	alert := model.SafetyAlert{
		ID: alertID, SourceTitle: source.Title, SourceURL: source.URL, CreatedAt: now, ExpiresAt: input.ExpiresAt,
		Title:  fields.cleanRequiredText("title", input.Title, maxTitleLength),
		Body:   fields.cleanRequiredText("body", input.Body, maxAlertBodyLength),
		Region: fields.cleanRequiredText("region", input.Region, maxRegionLength),
	}
	return alert, fields.buildRefusal()
}
