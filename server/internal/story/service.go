// Package story handles stories with their tags, views and hearts, the rail and the archive.
package story

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/chat"
	"sepal/server/internal/clock"
	"sepal/server/internal/contentref"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/notification"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

// Service reads and writes stories.
type Service struct {
	db            *gorm.DB
	clock         clock.Clock
	signer        *media.Signer
	cards         *contentref.Resolver
	notifications *notification.Service
	chats         *chat.Service
}

// NewService returns a Service.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	signer *media.Signer,
	cards *contentref.Resolver,
	notifications *notification.Service,
	chats *chat.Service,
) *Service {
	return &Service{
		db:            db,
		clock:         clock,
		signer:        signer,
		cards:         cards,
		notifications: notifications,
		chats:         chats,
	}
}

func (s *Service) queryStory(db *gorm.DB, viewerID, storyID uuid.UUID) *gorm.DB {
	return visibility.QueryStories(db, viewerID, s.clock.Now()).Where("stories.id = ?", storyID)
}

func (s *Service) queryOwnStory(db *gorm.DB, authorID, storyID uuid.UUID) *gorm.DB {
	return s.queryStory(db, authorID, storyID).Where("stories.author_id = ?", authorID)
}

// lockStory loads the story of query and keeps it from being deleted until the transaction ends.
func lockStory(query *gorm.DB) (model.Story, error) {
	return database.FindRow[model.Story](database.LockRows(query, "stories"))
}

func buildRef(story model.Story) openapi.ContentRef {
	return openapi.ContentRef{Kind: openapi.ContentKindStory, ID: story.ID}
}
