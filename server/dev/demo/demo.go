// Package demo fills a development database with a fictional community, through the real services.
package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"sepal/server/internal/app"
	"sepal/server/internal/config"
	"sepal/server/internal/database"
)

// steps run in order; each feature has one.
var steps = []func(*seeder, context.Context) error{
	(*seeder).seedMembers,
	(*seeder).seedProfilePictures,
	(*seeder).seedRelationships,
	(*seeder).seedPosts,
	(*seeder).seedProducts,
	(*seeder).seedSpots,
	(*seeder).seedKnowledge,
	(*seeder).seedWriting,
	(*seeder).seedQuiz,
	(*seeder).seedChats,
	(*seeder).seedStories,
	(*seeder).seedJournals,
	(*seeder).seedModeration,
}

type seeder struct {
	app.Services
	db        *gorm.DB
	clock     *clockwork.FakeClock
	startedAt time.Time
	// userIDs is keyed by handle.
	userIDs map[string]uuid.UUID
	// postIDs is keyed by the name of the post's first media file.
	postIDs map[string]uuid.UUID
}

// SeedOnce adds the demo data to a database that has no members.
func SeedOnce(ctx context.Context, settings config.Config, dependencies app.Dependencies) error {
	db := dependencies.DB.WithContext(ctx)
	if hasMembers, err := database.HasRow(db.Table("users")); err != nil || hasMembers {
		return err
	}
	fmt.Println("Adding demo data…")
	clock := clockwork.NewFakeClockAt(dependencies.Clock.Now())
	dependencies.Clock = clock
	server, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	s := &seeder{
		Services: server.Services, db: db, clock: clock, startedAt: clock.Now(),
		userIDs: map[string]uuid.UUID{}, postIDs: map[string]uuid.UUID{},
	}
	for index, step := range steps {
		s.setAge(0)
		if err := step(s, ctx); err != nil {
			return fmt.Errorf("seed demo data, step %d: %w", index+1, err)
		}
	}
	return s.seedNotificationStates()
}

// setAge makes the following writes happen age before the seeding started.
func (s *seeder) setAge(age time.Duration) {
	s.clock.Advance(s.startedAt.Add(-age).Sub(s.clock.Now()))
}
