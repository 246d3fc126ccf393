package notification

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
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const (
	// maxActorCount bounds the cost of counting a row's actors.
	maxActorCount    = 1001
	maxExcerptLength = 100
)

var keyset = pagination.Keyset{TimeColumn: "notifications.created_at", IDColumn: "notifications.id"}

// Page is a page of notifications.
type Page = pagination.Page[openapi.Notification]

// ListNotifications returns what readerID may see of their notifications, newest first. topic may be nil.
func (s *Service) ListNotifications(
	ctx context.Context,
	readerID uuid.UUID,
	topic *openapi.NotificationTopic,
	cursor *string,
) (Page, error) {
	db := s.db.WithContext(ctx)
	query := s.queryNotifications(db, readerID, maxActorCount).Select(`
		id, kind, link_kind, link_id, read, sequence_number, created_at, actor_count, first_actor_id, second_actor_id,
		coalesce((SELECT text FROM comments WHERE comments.id = notifications.comment_id), title) AS excerpt`)
	if topic != nil {
		query = query.Where("notifications.kind = ANY(?)", listKinds(*topic))
	}
	page, err := pagination.List(query, keyset, cursor, func(row notificationRow) notificationRow { return row })
	if err != nil {
		return Page{}, err
	}
	items, err := s.presentNotifications(db, readerID, page.Items)
	return Page{Items: items, NextCursor: page.NextCursor}, err
}

// queryNotifications selects the rows of readerID whose actor, comment and target that reader may still see.
// Each is joined to the actor_count, first_actor_id and second_actor_id of its newest actorLimit visible actors.
func (s *Service) queryNotifications(db *gorm.DB, readerID uuid.UUID, actorLimit int) *gorm.DB {
	actors := visibility.ExcludeHiddenUsers(db.Table("notification_actors"), readerID, "actor_id").
		Select("actor_id").Where("notification_id = notifications.id AND NOT retracted").
		Order("notification_actors.created_at DESC, actor_id DESC").Limit(actorLimit)
	summary := db.Table("(?) AS actors", actors).Select(`count(*) AS actor_count,
		(array_agg(actor_id))[1] AS first_actor_id, (array_agg(actor_id))[2] AS second_actor_id`)
	return visibility.QueryNotifications(db, readerID, s.clock.Now()).
		Joins("CROSS JOIN LATERAL (?) AS summary", summary).
		Where("notifications.kind = ANY(?) OR actor_count > 0", listKinds(openapi.NotificationTopicTeam))
}

type notificationRow struct {
	model.Notification
	ActorCount int
	// The newest two actors. An id is zero if there are fewer.
	FirstActorID, SecondActorID uuid.UUID
	Excerpt                     string
}

func (r notificationRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

func (r notificationRow) listActorIDs() []uuid.UUID {
	actorIDs := []uuid.UUID{r.FirstActorID, r.SecondActorID}
	return actorIDs[:min(r.ActorCount, len(actorIDs))]
}

func (r notificationRow) getTargetRef() openapi.ContentRef {
	return openapi.ContentRef{Kind: openapi.ContentKind(r.LinkKind), ID: r.LinkID}
}

func (s *Service) presentNotifications(
	db *gorm.DB,
	readerID uuid.UUID,
	rows []notificationRow,
) ([]openapi.Notification, error) {
	var actorIDs []uuid.UUID
	var refs []openapi.ContentRef
	for _, row := range rows {
		actorIDs = append(actorIDs, row.listActorIDs()...)
		refs = append(refs, row.getTargetRef())
	}
	actors, err := s.loadActors(db, readerID, actorIDs)
	if err != nil {
		return nil, err
	}
	previews, err := s.cards.ResolvePreviews(db, readerID, refs)
	if err != nil {
		return nil, err
	}
	items := make([]openapi.Notification, len(rows))
	for index, row := range rows {
		items[index] = presentNotification(row, actors, previews)
	}
	return items, nil
}

// loadActors returns the members with actorIDs, which have passed the visibility rules, keyed by id.
func (s *Service) loadActors(
	db *gorm.DB,
	readerID uuid.UUID,
	actorIDs model.Array[uuid.UUID],
) (map[uuid.UUID]openapi.Person, error) {
	rows, err := database.FindRows[person.Row](
		db.Table("users").Select(person.Columns, person.BindViewer(readerID)).Where("users.id = ANY(?)", actorIDs))
	actors := make(map[uuid.UUID]openapi.Person, len(rows))
	for _, row := range rows {
		actors[row.UserID] = row.PresentPerson(s.signer)
	}
	return actors, err
}

func presentNotification(
	row notificationRow,
	actors map[uuid.UUID]openapi.Person,
	previews contentref.Previews,
) openapi.Notification {
	item := openapi.Notification{
		ID:             row.ID,
		Kind:           row.Kind,
		Actors:         []openapi.Person{},
		ActorCount:     row.ActorCount,
		Text:           text.Truncate(row.Excerpt, maxExcerptLength),
		Link:           openapi.NotificationLink{Kind: row.LinkKind, ID: row.LinkID},
		Read:           row.Read,
		SequenceNumber: row.SequenceNumber,
		CreatedAt:      row.CreatedAt,
	}
	for _, actorID := range row.listActorIDs() {
		if actor, exists := actors[actorID]; exists {
			item.Actors = append(item.Actors, actor)
		}
	}
	if card := previews.BuildCard(row.getTargetRef()); card.Preview != nil {
		item.Target = &card
	}
	return item
}
