package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const (
	namedActorCount = 2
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
	query := s.queryNotifications(db, readerID).Select(`notifications.*,
		(SELECT count(*) FROM (?) AS counted) AS actor_count,
		coalesce((SELECT text FROM comments WHERE comments.id = notifications.comment_id), notifications.title) AS excerpt`,
		queryActors(db, readerID).Limit(maxActorCount))
	if topic != nil {
		query = query.Where("notifications.kind = ANY(?)", listKinds(*topic))
	}
	page, err := pagination.List(query, keyset, cursor, presentNotification)
	if err != nil || len(page.Items) == 0 {
		return page, err
	}
	if err := s.attachActors(db, readerID, page.Items); err != nil {
		return Page{}, err
	}
	return page, s.attachTargets(db, readerID, page.Items)
}

// queryNotifications selects the rows of readerID whose actor, comment and target that reader may still see.
func (s *Service) queryNotifications(db *gorm.DB, readerID uuid.UUID) *gorm.DB {
	hasActor := db.Table("(?) AS actors", queryActors(db, readerID).Limit(1)).Select("true")
	return visibility.QueryNotifications(db, readerID, s.clock.Now()).
		Where("notifications.kind = ANY(?) OR (?)", listKinds(openapi.NotificationTopicTeam), hasActor)
}

// queryActors selects the visible actors of the enclosing query's notification, newest first.
func queryActors(db *gorm.DB, readerID uuid.UUID) *gorm.DB {
	actors := db.Table("notification_actors").Select("actor_id, notification_actors.created_at AS acted_at").
		Where("notification_id = notifications.id AND NOT retracted").Order("acted_at DESC, actor_id DESC")
	return visibility.ExcludeHiddenUsers(actors, readerID, "actor_id")
}

type notificationRow struct {
	model.Notification
	ActorCount int
	Excerpt    string
}

func (r notificationRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

func presentNotification(row notificationRow) openapi.Notification {
	return openapi.Notification{
		ID:         row.ID,
		Kind:       row.Kind,
		Actors:     []openapi.Person{},
		ActorCount: row.ActorCount,
		Text: text.Truncate(
			row.Excerpt,
			maxExcerptLength,
		),
		Link:           openapi.NotificationLink{Kind: row.LinkKind, ID: row.LinkID},
		Read:           row.Read,
		SequenceNumber: row.SequenceNumber,
		CreatedAt:      row.CreatedAt,
	}
}

type actorRow struct {
	person.Row
	NotificationID uuid.UUID
}

func (s *Service) attachActors(db *gorm.DB, readerID uuid.UUID, items []openapi.Notification) error {
	var ids model.Array[uuid.UUID]
	itemsByID := map[uuid.UUID]*openapi.Notification{}
	for index, item := range items {
		ids = append(ids, item.ID)
		itemsByID[item.ID] = &items[index]
	}
	actors, err := database.FindRows[actorRow](db.Table("notifications").
		Select("notifications.id AS notification_id, "+person.Columns, person.BindViewer(readerID)).
		Joins("CROSS JOIN LATERAL (?) AS actors", queryActors(db, readerID).Limit(namedActorCount)).
		Joins("JOIN users ON users.id = actors.actor_id").
		Where("notifications.id = ANY(?)", ids).Order("actors.acted_at DESC, actors.actor_id DESC"))
	for _, actor := range actors {
		item := itemsByID[actor.NotificationID]
		item.Actors = append(item.Actors, actor.PresentPerson(s.signer))
	}
	return err
}

func (s *Service) attachTargets(db *gorm.DB, readerID uuid.UUID, items []openapi.Notification) error {
	refs := make([]openapi.ContentRef, len(items))
	for index, item := range items {
		refs[index] = openapi.ContentRef{Kind: openapi.ContentKind(item.Link.Kind), ID: item.Link.ID}
	}
	previews, err := s.cards.ResolvePreviews(db, readerID, refs)
	for index, ref := range refs {
		if previews[ref] != nil {
			items[index].Target = new(previews.BuildCard(ref))
		}
	}
	return err
}
