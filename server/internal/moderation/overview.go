package moderation

import (
	"context"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
)

// GetOverview counts what waits in each queue, without the cases and appeals about moderatorID.
func (s *Service) GetOverview(ctx context.Context, moderatorID uuid.UUID) (openapi.StaffOverview, error) {
	return database.FindRow[openapi.StaffOverview](s.db.WithContext(ctx).Raw(`
		SELECT count(*) AS open_case_count,
			count(*) FILTER (WHERE priority <= @maxUrgentPriority) AS urgent_case_count,
			min(created_at) AS oldest_open_case_at,
			(SELECT count(*) FROM moderation_notices
				WHERE appeal_status = 'open' AND recipient_id <> @moderatorID) AS open_appeal_count,
			(SELECT count(*) FROM work_revisions WHERE status = 'review') AS review_count,
			(SELECT count(*) FROM safety_alerts WHERE expires_at > @now) AS active_alert_count,
			(SELECT count(*) FROM users WHERE handle IS NOT NULL AND deleted_at IS NULL) AS member_count,
			(SELECT count(*) FROM users WHERE suspended_at IS NOT NULL AND deleted_at IS NULL) AS suspended_member_count
		FROM moderation_cases WHERE closed_at IS NULL AND author_id IS DISTINCT FROM @moderatorID`,
		map[string]any{"maxUrgentPriority": maxUrgentPriority, "moderatorID": moderatorID, "now": s.clock.Now()}))
}
