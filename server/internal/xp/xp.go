// Package xp awards experience points and derives levels.
package xp

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
)

const (
	dailyCap    = 50
	levelFactor = 50
)

// Source is an activity that earns XP. Capped sources share the daily cap.
type Source struct {
	Name   string
	Amount int
	Capped bool
}

// The activities that earn XP.
var (
	Post             = Source{Name: "post", Amount: 3, Capped: true}
	Comment          = Source{Name: "comment", Amount: 1, Capped: true}
	DailyQuestion    = Source{Name: "daily_question", Amount: 10}
	CategoryQuestion = Source{Name: "category_question", Amount: 5}
)

// AllTimeStart is the period_start of the all-time leaderboard. A week's is its Monday.
var AllTimeStart = time.Unix(0, 0).UTC()

// Award describes one activity of a member on a calendar day. SourceID makes it unique within its Source.
type Award struct {
	UserID   uuid.UUID
	Source   Source
	SourceID string
	Day      time.Time
}

const insertAward = `
	WITH allowance AS (
		SELECT CASE WHEN @capped THEN least(@amount, @dailyCap - coalesce(sum(amount), 0)) ELSE @amount END AS amount
		FROM xp_awards WHERE user_id = @userID AND day = @day AND capped
	), award AS (
		INSERT INTO xp_awards (user_id, source, source_id, amount, capped, day)
		SELECT @userID, @source, @sourceID, amount, @capped, @day FROM allowance WHERE amount > 0
		ON CONFLICT DO NOTHING
		RETURNING user_id, amount
	), total AS (
		UPDATE users SET xp = xp + award.amount FROM award WHERE users.id = award.user_id
		RETURNING award.*, users.is_ranked
	), scores AS (
		INSERT INTO leaderboard_scores (user_id, period_start, xp, is_ranked)
		SELECT user_id, unnest(CAST(@periodStarts AS date[])), amount, is_ranked FROM total
		ON CONFLICT (user_id, period_start) DO UPDATE SET xp = leaderboard_scores.xp + excluded.xp
	)
	SELECT coalesce(sum(amount), 0) FROM award`

// GrantAward stores award and returns the XP that it gave: less than the full amount near the cap, and 0 for a repeat.
func GrantAward(tx *gorm.DB, award Award) (int, error) {
	// The lock makes concurrent awards sum the day one after another.
	err := database.RequireRow(database.LockRows(tx.Table("users").Where("id = ?", award.UserID), "users"))
	if err != nil {
		return 0, err
	}
	amount, err := database.FindRow[int](tx.Raw(insertAward, map[string]any{
		"userID": award.UserID, "day": award.Day, "sourceID": award.SourceID, "dailyCap": dailyCap,
		"source": award.Source.Name, "amount": award.Source.Amount, "capped": award.Source.Capped,
		"periodStarts": model.Array[time.Time]{AllTimeStart, clock.FindWeekStart(award.Day)},
	}))
	if err != nil {
		return 0, fmt.Errorf("award XP for %s %s: %w", award.Source.Name, award.SourceID, err)
	}
	return amount, nil
}

// CalculateLevel returns the level that a total of XP reaches. The first level is 1.
func CalculateLevel(total int) int {
	return int(math.Sqrt(float64(total)/levelFactor)) + 1
}
