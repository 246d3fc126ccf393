package profile

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
	"sepal/server/internal/xp"
)

const maxShopCount = 3

type profileRow struct {
	person.Row
	Bio       string
	CoverKey  *string
	Interests model.Array[string]
	XP        int
}

// GetProfile returns the member who has handle, as viewerID sees them.
func (s *Service) GetProfile(ctx context.Context, viewerID uuid.UUID, handle string) (openapi.Profile, error) {
	db := s.db.WithContext(ctx)
	row, err := database.FindRow[profileRow](visibility.QueryUsers(db, viewerID).
		Select(person.Columns+", users.bio, users.cover_key, users.interests, users.xp", person.BindViewer(viewerID)).
		Where("users.handle = ?", text.NormalizeHandle(handle)))
	if err != nil {
		return openapi.Profile{}, err
	}
	counts, err := countVisibleRows(db, viewerID, row.UserID)
	if err != nil {
		return openapi.Profile{}, err
	}
	shops, err := findShops(db, viewerID, row.Summary)
	return openapi.Profile{
		User: row.PresentUser(s.signer), Relationship: row.PresentRelationship(), Bio: row.Bio,
		CoverURL: s.signer.SignURL(row.CoverKey), Interests: append([]string{}, row.Interests...),
		Level: xp.CalculateLevel(row.XP), Counts: counts, Shops: shops,
	}, err
}

// findShops returns nil unless owner is a brand: no other public spot is ever attributed to its creator.
func findShops(db *gorm.DB, viewerID uuid.UUID, owner person.Summary) (*[]openapi.ShopPin, error) {
	if owner.UserRole != openapi.RoleBrand {
		return nil, nil
	}
	shops, err := database.FindRows[openapi.ShopPin](visibility.QuerySpots(db, viewerID).
		Select("spots.id, spots.name, spots.city").
		Where("spots.author_id = ? AND spots.type = 'shop'", owner.UserID).
		Order("spots.created_at, spots.id").Limit(maxShopCount))
	return &shops, err
}

// countVisibleRows counts the rows of the profile's lists. A total for all viewers would reveal hidden posts and blocks.
func countVisibleRows(db *gorm.DB, viewerID, userID uuid.UUID) (openapi.ProfileCounts, error) {
	return database.FindRow[openapi.ProfileCounts](db.Raw(
		"SELECT (?) AS posts, (?) AS followers, (?) AS following",
		visibility.QueryAuthorPostCount(db, viewerID, userID),
		queryFollowerCount(db, viewerID, userID),
		visibility.ExcludeHiddenUsers(followees.queryPairs(db, userID), viewerID, followees.listedColumn).
			Select("count(*)"),
	))
}

// queryFollowerCount subtracts the followers that viewerID may not see from the stored total.
func queryFollowerCount(db *gorm.DB, viewerID, userID uuid.UUID) *gorm.DB {
	inactiveCount := followers.queryPairs(db, userID).Where("NOT is_follower_active").Select("count(*)")
	activeFollows := followers.queryPairs(db, userID).Where("is_follower_active")
	blockedCount := visibility.QueryBlockedRowCount(db, activeFollows, viewerID, followers.listedColumn)
	return db.Table("users").Where("id = ?", userID).Select("follower_count - (?) - (?)", inactiveCount, blockedCount)
}
