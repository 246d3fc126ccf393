package visibility

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// QuerySpots selects the spots that viewerID may see. A public spot ignores its author's state:
// if it vanished on a block, a suspension or a deletion, the viewer would learn who added it.
func QuerySpots(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	isSharedWithViewer := ExcludeHiddenUsers(restrictToAudience(db, viewerID, "spots"), viewerID, "spots.author_id")
	return excludeModerated(db.Table("spots"), viewerID, "spots").
		Where(db.Where("spots.audience = 'members'").Or(isSharedWithViewer))
}

// QuerySpot selects one spot if viewerID may see it.
func QuerySpot(db *gorm.DB, viewerID, spotID uuid.UUID) *gorm.DB {
	return QuerySpots(db, viewerID).Where("spots.id = ?", spotID)
}

// QueryRestrictedSpots selects the spots that viewerID may see although they are not public.
// QuerySpots equals the public spots, plus these, minus QueryReportedPublicSpots.
func QueryRestrictedSpots(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return QuerySpots(db, viewerID).
		Where("NOT spots.is_public AND spots.author_id = ANY (ARRAY("+buddyIDs+") || CAST(? AS uuid))", viewerID, viewerID)
}

// QueryReportedPublicSpots selects the public spots that viewerID may not see, to subtract them from stored totals.
func QueryReportedPublicSpots(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Table("spots").
		Where("spots.is_public AND spots.id = ANY (ARRAY("+reportedTargetIDs+" AND target_kind = 'spot'))", viewerID)
}

// QuerySpotPosts selects, as a subquery of a query on spots, the posts at each spot that viewerID may see.
func QuerySpotPosts(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return QueryPosts(db, viewerID).Where("posts.spot_id = spots.id")
}

// QueryStaffSpots selects the spots that staff maintain: pharmacies and shops, never members' own spots.
func QueryStaffSpots(db *gorm.DB) *gorm.DB {
	return db.Table("spots").Where("spots.type <> 'community'")
}
