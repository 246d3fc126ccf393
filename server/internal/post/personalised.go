package post

import (
	"math/bits"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

// The personalised feed ranks one window of posts at a time, newest window first,
// so that its cost does not depend on the number of posts.
const (
	windowSize       = 100
	bonusPerInterest = 6 * time.Hour
	maxBonusCount    = 3
)

// feedCursor fixes the inputs of the ranking and the bounds of a window, so that no post repeats or is skipped.
type feedCursor struct {
	InterestMask int64     `json:"m"`
	RankedAt     time.Time `json:"r"`
	// WindowStart is the newest post of the window; nil on the first page.
	WindowStart *pagination.Position `json:"s,omitempty"`
	// NextWindowStart is the newest post after the window; nil if there is none.
	NextWindowStart *pagination.Position `json:"n,omitempty"`
	// LastRank is the rank of the last post served; nil before the window's first page.
	LastRank *pagination.Position `json:"l,omitempty"`
}

type candidate struct {
	ID           uuid.UUID
	CreatedAt    time.Time
	InterestMask int64
	IsFollowed   bool
}

func (c candidate) getPosition() *pagination.Position {
	return &pagination.Position{Time: c.CreatedAt, ID: c.ID}
}

// calculateRank treats a post as newer for each interest that it shares. Following its author counts as one.
func (c candidate) calculateRank(interestMask int64) pagination.Position {
	bonusCount := bits.OnesCount64(uint64(c.InterestMask & interestMask))
	if c.IsFollowed {
		bonusCount++
	}
	bonus := time.Duration(min(bonusCount, maxBonusCount)) * bonusPerInterest
	return pagination.Position{Time: c.CreatedAt.Add(bonus), ID: c.ID}
}

func (s *Service) listPersonalisedPosts(db *gorm.DB, viewerID uuid.UUID, encodedCursor *string) (Page, error) {
	cursor, err := s.resolveFeedCursor(db, viewerID, encodedCursor)
	if err != nil {
		return Page{}, err
	}
	window, err := loadWindow(db, viewerID, cursor)
	if err != nil {
		return Page{}, err
	}
	ranks := rankUnserved(window, cursor)
	page, err := s.loadRankedPosts(db, viewerID, ranks[:min(len(ranks), pagination.PageSize)])
	if err != nil {
		return Page{}, err
	}
	switch {
	case len(ranks) > pagination.PageSize:
		cursor.LastRank = &ranks[pagination.PageSize-1]
	case cursor.NextWindowStart != nil:
		cursor.WindowStart, cursor.NextWindowStart, cursor.LastRank = cursor.NextWindowStart, nil, nil
	default:
		return page, nil
	}
	page.NextCursor, err = pagination.EncodeCursor(cursor)
	return page, err
}

func (s *Service) resolveFeedCursor(db *gorm.DB, viewerID uuid.UUID, encodedCursor *string) (*feedCursor, error) {
	if cursor, err := pagination.DecodeCursor[feedCursor](encodedCursor); err != nil || cursor != nil {
		return cursor, err
	}
	viewer, err := database.FindRow[model.User](db.Select("interests").Where("id = ?", viewerID))
	return &feedCursor{InterestMask: model.BuildInterestMask(viewer.Interests), RankedAt: s.clock.Now()}, err
}

// loadWindow returns the posts of the cursor's window. For a new window it stores the bounds in cursor.
func loadWindow(db *gorm.DB, viewerID uuid.UUID, cursor *feedCursor) ([]candidate, error) {
	query := visibility.QueryPosts(db, viewerID).Order("posts.created_at DESC, posts.id DESC").Select(`
		posts.id, posts.created_at, posts.interest_mask,
		posts.author_id IN (SELECT followee_id FROM follows WHERE follower_id = ? AND created_at <= ?) AS is_followed`,
		viewerID, cursor.RankedAt)
	if start := cursor.WindowStart; start != nil {
		query = query.Where("(posts.created_at, posts.id) <= (?, ?)", start.Time, start.ID)
	}
	if end := cursor.NextWindowStart; end != nil {
		query = query.Where("(posts.created_at, posts.id) > (?, ?)", end.Time, end.ID)
	}
	if cursor.LastRank != nil {
		// Posts may have become visible inside the bounds since the window's first page.
		return database.FindRows[candidate](query.Limit(2 * windowSize))
	}
	window, err := database.FindRows[candidate](query.Limit(windowSize + 1))
	if err != nil || len(window) == 0 {
		return nil, err
	}
	cursor.WindowStart = window[0].getPosition()
	if len(window) > windowSize {
		cursor.NextWindowStart = window[windowSize].getPosition()
		window = window[:windowSize]
	}
	return window, nil
}

// rankUnserved returns the ranks of the posts after cursor.LastRank, highest first.
func rankUnserved(window []candidate, cursor *feedCursor) []pagination.Position {
	var ranks []pagination.Position
	for _, post := range window {
		if rank := post.calculateRank(cursor.InterestMask); cursor.LastRank == nil || rank.Compare(*cursor.LastRank) < 0 {
			ranks = append(ranks, rank)
		}
	}
	slices.SortFunc(ranks, func(a, b pagination.Position) int { return b.Compare(a) })
	return ranks
}

func (s *Service) loadRankedPosts(db *gorm.DB, viewerID uuid.UUID, ranks []pagination.Position) (Page, error) {
	postIDs := make(model.Array[uuid.UUID], len(ranks))
	for index, rank := range ranks {
		postIDs[index] = rank.ID
	}
	rows, err := database.FindRows[postRow](
		selectPostRows(db.Table("posts").Where("posts.id = ANY(?)", postIDs), viewerID),
	)
	slices.SortFunc(rows, func(a, b postRow) int { return slices.Index(postIDs, a.ID) - slices.Index(postIDs, b.ID) })
	return pagination.NewPage(rows, s.presentPost), err
}
