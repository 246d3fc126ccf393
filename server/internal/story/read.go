package story

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/contentref"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// Page is a page of stories.
type Page = pagination.Page[openapi.Story]

var archiveKeyset = pagination.Keyset{TimeColumn: "stories.expires_at", IDColumn: "stories.id"}

// GetStory returns a story that viewerID may see.
func (s *Service) GetStory(ctx context.Context, viewerID, storyID uuid.UUID) (openapi.Story, error) {
	db := s.db.WithContext(ctx)
	return s.findStory(db, viewerID, s.queryStory(db, viewerID, storyID))
}

// ListUserStories returns the active stories of authorID, oldest first. maxActiveCount bounds their number.
func (s *Service) ListUserStories(ctx context.Context, viewerID, authorID uuid.UUID) (Page, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(visibility.QueryUsers(db, viewerID).Where("users.id = ?", authorID)); err != nil {
		return Page{}, err
	}
	active := visibility.QueryActiveStories(db, viewerID, s.clock.Now()).Where("stories.author_id = ?", authorID)
	rows, err := database.FindRows[storyRow](
		selectStoryRows(db, viewerID, active).Order("stories.expires_at, stories.id"),
	)
	if err != nil {
		return Page{}, err
	}
	stories, err := s.presentStories(db, viewerID, rows)
	return Page{Items: stories}, err
}

// ListArchivedStories returns the expired stories of authorID, newest first.
func (s *Service) ListArchivedStories(ctx context.Context, authorID uuid.UUID, cursor *string) (Page, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	expired := visibility.QueryStories(db, authorID, now).
		Where("stories.author_id = ? AND stories.expires_at <= ?", authorID, now)
	rows, err := pagination.List(
		selectStoryRows(db, authorID, expired),
		archiveKeyset,
		cursor,
		func(row storyRow) storyRow { return row },
	)
	if err != nil {
		return Page{}, err
	}
	stories, err := s.presentStories(db, authorID, rows.Items)
	return Page{Items: stories, NextCursor: rows.NextCursor}, err
}

type storyRow struct {
	model.Story
	person.Summary
	Seen       bool
	Hearted    bool
	ViewCount  *int
	HeartCount *int
}

func (r storyRow) Position() pagination.Position {
	return pagination.Position{Time: r.ExpiresAt, ID: r.ID}
}

// selectStoryRows adds the columns of storyRow to a query of stories.
func selectStoryRows(db *gorm.DB, viewerID uuid.UUID, stories *gorm.DB) *gorm.DB {
	countViews := func() *gorm.DB {
		return queryListedViews(db, viewerID).Select("count(*)").Where("story_views.story_id = stories.id")
	}
	return joinAuthorAndOwnView(stories, viewerID).Select(
		"stories.*, "+person.SummaryColumns+`,
		own_view.viewer_id IS NOT NULL AS seen, own_view.hearted IS TRUE AS hearted,
		CASE WHEN stories.author_id = ? THEN (?) END AS view_count,
		CASE WHEN stories.author_id = ? THEN (?) END AS heart_count`,
		viewerID, countViews(), viewerID, countViews().Where("story_views.hearted"))
}

// joinAuthorAndOwnView has a LIMIT so that PostgreSQL looks each view up, and does not read all that the viewer has.
func joinAuthorAndOwnView(stories *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return stories.Joins("JOIN users ON users.id = stories.author_id").
		Joins(`LEFT JOIN LATERAL (
			SELECT viewer_id, hearted FROM story_views WHERE viewer_id = ? AND story_id = stories.id LIMIT 1
		) AS own_view ON true`, viewerID)
}

func (s *Service) findStory(db *gorm.DB, viewerID uuid.UUID, query *gorm.DB) (openapi.Story, error) {
	row, err := database.FindRow[storyRow](selectStoryRows(db, viewerID, query))
	if err != nil {
		return openapi.Story{}, err
	}
	stories, err := s.presentStories(db, viewerID, []storyRow{row})
	if err != nil {
		return openapi.Story{}, err
	}
	return stories[0], nil
}

// presentStories adds the tags and cards that viewerID may see, in one statement each.
func (s *Service) presentStories(db *gorm.DB, viewerID uuid.UUID, rows []storyRow) ([]openapi.Story, error) {
	storyIDs := make([]uuid.UUID, len(rows))
	var refs []openapi.ContentRef
	for index, row := range rows {
		storyIDs[index] = row.ID
		if ref := row.GetSharedRef(); ref != nil {
			refs = append(refs, *ref)
		}
	}
	tags, err := loadTags(db, viewerID, storyIDs)
	if err != nil {
		return nil, err
	}
	previews, err := s.cards.ResolvePreviews(db, viewerID, refs)
	if err != nil {
		return nil, err
	}
	stories := make([]openapi.Story, len(rows))
	for index, row := range rows {
		stories[index] = s.presentStory(row, tags[row.ID], previews)
	}
	return stories, nil
}

func (s *Service) presentStory(row storyRow, tags []openapi.StoryTag, previews contentref.Previews) openapi.Story {
	story := openapi.Story{
		ID: row.ID, Author: row.PresentUser(s.signer), Tags: append([]openapi.StoryTag{}, tags...),
		Audience: row.Audience, Status: row.Status, Archived: !row.ExpiresAt.After(s.clock.Now()),
		Seen: row.Seen, Hearted: row.Hearted, ViewCount: row.ViewCount, HeartCount: row.HeartCount,
		CreatedAt: row.CreatedAt, ExpiresAt: row.ExpiresAt,
	}
	if row.Media != nil {
		story.Media = new(s.signer.PresentItem(*row.Media))
	}
	if ref := row.GetSharedRef(); ref != nil {
		story.SharedRef = new(previews.BuildCard(*ref))
	}
	return story
}
