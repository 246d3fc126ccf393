package quiz

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/visibility"
	"sepal/server/internal/xp"
)

const (
	leaderboardSize = 20
	// bucketWidth is the XP that one row of the table leaderboard_buckets covers.
	bucketWidth = 10
)

type leaderRow struct {
	person.Summary
	Rank int
	XP   int
}

// GetLeaderboard ranks the members that viewerID may see. Equal XP shares a rank.
// A member who opted out is in no list, but still learns their own rank.
func (s *Service) GetLeaderboard(
	ctx context.Context,
	viewerID uuid.UUID,
	role openapi.Role,
	period openapi.LeaderboardPeriod,
) (board openapi.Leaderboard, err error) {
	periodStart := xp.AllTimeStart
	if period == openapi.LeaderboardPeriodWeekly {
		periodStart = clock.FindWeekStart(s.clock.Today())
	}
	db := s.db.WithContext(ctx)
	if board.Items, err = s.listLeaders(db, viewerID, periodStart); err != nil {
		return board, err
	}
	board.OwnXP, err = database.FindRow[int](queryScores(db, periodStart).Select("xp").Where("user_id = ?", viewerID))
	if err = apperror.IgnoreNotFound(err); err != nil || role == openapi.RoleBrand || role == openapi.RoleModerator {
		return board, err
	}
	ownRank, err := computeRank(db, viewerID, periodStart, board.OwnXP)
	board.OwnRank = &ownRank
	return board, err
}

// computeRank returns the rank of score among the members that viewerID may see.
func computeRank(db *gorm.DB, viewerID uuid.UUID, periodStart time.Time, score int) (int, error) {
	bucket := score / bucketWidth
	queryHigherScores := func() *gorm.DB { return queryRankedScores(db, periodStart).Where("xp > ?", score) }
	countInHigherBuckets := db.Table("leaderboard_buckets").Select("coalesce(sum(score_count), 0)").
		Where("period_start = ? AND bucket > ?", periodStart, bucket)
	countInOwnBucket := queryHigherScores().Where("xp < ?", (bucket+1)*bucketWidth).Select("count(*)")
	blockedCount := visibility.QueryBlockedRowCount(db, queryHigherScores(), viewerID, "user_id")
	return database.FindRow[int](
		db.Raw("SELECT 1 + (?) + (?) - (?)", countInHigherBuckets, countInOwnBucket, blockedCount))
}

func (s *Service) listLeaders(
	db *gorm.DB,
	viewerID uuid.UUID,
	periodStart time.Time,
) ([]openapi.LeaderboardEntry, error) {
	leaders := visibility.ExcludeHiddenUsers(queryRankedScores(db, periodStart), viewerID, "user_id").
		Select("user_id, xp").Order("xp DESC, user_id").Limit(leaderboardSize)
	rows, err := database.FindRows[leaderRow](db.Table("(?) AS leaders", leaders).
		Joins("JOIN users ON users.id = leaders.user_id").
		Select(person.SummaryColumns + ", leaders.xp, rank() OVER (ORDER BY leaders.xp DESC)").
		Order("leaders.xp DESC, leaders.user_id"))
	return pagination.NewPage(rows, func(row leaderRow) openapi.LeaderboardEntry {
		return openapi.LeaderboardEntry{Rank: row.Rank, XP: row.XP, User: row.PresentUser(s.signer)}
	}).Items, err
}

func queryScores(db *gorm.DB, periodStart time.Time) *gorm.DB {
	return db.Table("leaderboard_scores").Where("period_start = ?", periodStart)
}

func queryRankedScores(db *gorm.DB, periodStart time.Time) *gorm.DB {
	return queryScores(db, periodStart).Where("is_ranked")
}
