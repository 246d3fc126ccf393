package story

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// The rail has no cursor, because viewing reorders it. Authors past the limit move up as others are seen.
const maxRailLength = 100

const railAuthorIDs = `SELECT CAST(? AS uuid)
	UNION ALL SELECT buddy_id FROM buddies WHERE user_id = ?
	UNION ALL SELECT followee_id FROM follows WHERE follower_id = ?`

type railRow struct {
	person.Summary
	HasUnseen     bool
	LastExpiresAt time.Time
}

// ListRail returns who has an active story: viewerID, then buddies and followed members, unseen before seen.
func (s *Service) ListRail(ctx context.Context, viewerID uuid.UUID) (pagination.Page[openapi.StoryRailEntry], error) {
	stories := visibility.QueryActiveStories(s.db.WithContext(ctx), viewerID, s.clock.Now()).
		Where("stories.author_id = ANY(ARRAY("+railAuthorIDs+"))", viewerID, viewerID, viewerID)
	rows, err := database.FindRows[railRow](joinAuthorAndOwnView(stories, viewerID).
		Select(person.SummaryColumns+`, users.id = ? AS is_own,
			bool_or(own_view.viewer_id IS NULL) AS has_unseen, max(stories.expires_at) AS last_expires_at`, viewerID).
		Group("users.id").Order("is_own DESC, has_unseen DESC, last_expires_at DESC, users.id").Limit(maxRailLength))
	return pagination.NewPage(rows, func(row railRow) openapi.StoryRailEntry {
		return openapi.StoryRailEntry{
			Author:    row.PresentUser(s.signer),
			HasUnseen: row.HasUnseen,
			ExpiresAt: row.LastExpiresAt,
		}
	}), err
}
