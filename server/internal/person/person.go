// Package person selects and presents the parts of a member that other members may see.
package person

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/media"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

// SummaryColumns selects a Summary from a query that joins users.
const SummaryColumns = `users.id AS user_id, users.handle AS user_handle, users.display_name AS user_display_name,
	users.role AS user_role, users.avatar_key AS user_avatar_key`

// Columns selects a Row from a query that joins users. Pass BindViewer as its argument.
const Columns = SummaryColumns + `,
	EXISTS (SELECT FROM follows own WHERE own.follower_id = @viewerID AND own.followee_id = users.id) AS following,
	CASE
		WHEN EXISTS (SELECT FROM buddies own WHERE own.user_id = @viewerID AND own.buddy_id = users.id) THEN 'accepted'
		WHEN EXISTS (SELECT FROM buddy_requests own
			WHERE own.requester_id = @viewerID AND own.addressee_id = users.id) THEN 'outgoing'
		WHEN EXISTS (SELECT FROM buddy_requests own
			WHERE own.addressee_id = @viewerID AND own.requester_id = users.id AND NOT own.declined) THEN 'incoming'
		ELSE 'none'
	END AS buddy_state`

// BindViewer returns the argument for Columns.
func BindViewer(viewerID uuid.UUID) map[string]any {
	return map[string]any{"viewerID": viewerID}
}

// Summary is embedded in a row that shows a member, such as its author.
type Summary struct {
	UserID          uuid.UUID
	UserHandle      string
	UserDisplayName string
	UserRole        openapi.Role
	UserAvatarKey   *string
}

// PresentUser returns the member as the API shows them.
func (s Summary) PresentUser(signer *media.Signer) openapi.UserSummary {
	return openapi.UserSummary{
		ID: s.UserID, Handle: s.UserHandle, DisplayName: s.UserDisplayName, Role: s.UserRole,
		AvatarURL: signer.SignThumbnailURL(s.UserAvatarKey),
	}
}

// Row is a member together with the viewer's relationship to them.
type Row struct {
	Summary
	Following  bool
	BuddyState openapi.BuddyState
}

// PresentRelationship returns the viewer's relationship as the API shows it.
func (r Row) PresentRelationship() openapi.Relationship {
	return openapi.Relationship{Following: r.Following, Buddy: r.BuddyState}
}

// PresentPerson returns the row as the API shows it.
func (r Row) PresentPerson(signer *media.Signer) openapi.Person {
	return openapi.Person{User: r.PresentUser(signer), Relationship: r.PresentRelationship()}
}

// Page is a page of members.
type Page = pagination.Page[openapi.Person]

type listedRow struct {
	Row
	ListedAt time.Time
}

func (r listedRow) Position() pagination.Position {
	return pagination.Position{Time: r.ListedAt, ID: r.UserID}
}

// ListPeople pages through users, a visibility.QueryUsers query joined to the table that keyset orders.
func ListPeople(
	users *gorm.DB,
	signer *media.Signer,
	viewerID uuid.UUID,
	keyset pagination.Keyset,
	cursor *string,
) (Page, error) {
	query := users.Select(Columns+", "+keyset.TimeColumn+" AS listed_at", BindViewer(viewerID))
	return pagination.List(query, keyset, cursor, func(row listedRow) openapi.Person { return row.PresentPerson(signer) })
}
