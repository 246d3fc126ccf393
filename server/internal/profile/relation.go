package profile

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
)

// relation is a table of pairs, read as the members in listedColumn who belong to the member in ownerColumn.
type relation struct {
	table, ownerColumn, listedColumn string
}

var (
	followers      = relation{"follows", "follows.followee_id", "follows.follower_id"}
	followees      = relation{"follows", "follows.follower_id", "follows.followee_id"}
	blockedUsers   = relation{"blocks", "blocks.blocker_id", "blocks.blocked_id"}
	buddyRelations = map[openapi.BuddyList]relation{
		openapi.BuddyListAccepted: {"buddies", "buddies.buddy_id", "buddies.user_id"},
		openapi.BuddyListIncoming: {"buddy_requests", "buddy_requests.addressee_id", "buddy_requests.requester_id"},
		openapi.BuddyListOutgoing: {"buddy_requests", "buddy_requests.requester_id", "buddy_requests.addressee_id"},
	}
)

func (r relation) queryPairs(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Table(r.table).Where(r.ownerColumn+" = ?", ownerID)
}

// ListFollowers returns the visible followers of a visible member, newest first.
func (s *Service) ListFollowers(ctx context.Context, viewerID, userID uuid.UUID, cursor *string) (person.Page, error) {
	return s.listFollows(ctx, followers, viewerID, userID, cursor)
}

// ListFollowees returns the visible members whom a visible member follows, newest first.
func (s *Service) ListFollowees(ctx context.Context, viewerID, userID uuid.UUID, cursor *string) (person.Page, error) {
	return s.listFollows(ctx, followees, viewerID, userID, cursor)
}

// ListBuddies returns the viewer's buddies or requests, newest first.
// A declined request stays in the outgoing list, because a decline is silent.
func (s *Service) ListBuddies(
	ctx context.Context,
	viewerID uuid.UUID,
	list openapi.BuddyList,
	cursor *string,
) (person.Page, error) {
	users := visibility.QueryUsers(s.db.WithContext(ctx), viewerID)
	if list == openapi.BuddyListIncoming {
		users = users.Where("NOT buddy_requests.declined")
	}
	return s.listRelated(users, buddyRelations[list], viewerID, viewerID, cursor)
}

// ListBlockedUsers returns the members whom viewerID has blocked, newest first.
func (s *Service) ListBlockedUsers(ctx context.Context, viewerID uuid.UUID, cursor *string) (person.Page, error) {
	users := visibility.QueryBlockListUsers(s.db.WithContext(ctx), viewerID)
	return s.listRelated(users, blockedUsers, viewerID, viewerID, cursor)
}

func (s *Service) listFollows(
	ctx context.Context,
	follows relation,
	viewerID, userID uuid.UUID,
	cursor *string,
) (person.Page, error) {
	db := s.db.WithContext(ctx)
	if err := database.RequireRow(visibility.QueryUsers(db, viewerID).Where("users.id = ?", userID)); err != nil {
		return person.Page{}, err
	}
	return s.listRelated(visibility.QueryUsers(db, viewerID), follows, viewerID, userID, cursor)
}

func (s *Service) listRelated(
	users *gorm.DB,
	r relation,
	viewerID, ownerID uuid.UUID,
	cursor *string,
) (person.Page, error) {
	related := users.Joins("JOIN "+r.table+" ON "+r.listedColumn+" = users.id").Where(r.ownerColumn+" = ?", ownerID)
	keyset := pagination.Keyset{TimeColumn: r.table + ".created_at", IDColumn: r.listedColumn}
	return person.ListPeople(related, s.signer, viewerID, keyset, cursor)
}
