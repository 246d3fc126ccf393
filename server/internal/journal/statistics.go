package journal

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

const (
	moodCount           = 5
	minContributorCount = 5
	reportedWeekCount   = 12
	daysPerWeek         = 7
	// syncDelayDays is how long after a week's end its entries may still arrive and be counted.
	syncDelayDays = 2
)

type totalKey struct {
	weekStart time.Time
	mood      int
}

type totalCounts struct {
	entryCount, contributorCount int
}

// listReportedWeeks returns the Mondays of the weeks that are due to be counted, oldest first.
func (s *Service) listReportedWeeks() []time.Time {
	openWeekStart := clock.FindWeekStart(s.clock.Today().AddDate(0, 0, -syncDelayDays))
	weekStarts := make([]time.Time, reportedWeekCount)
	for index := range weekStarts {
		weekStarts[index] = openWeekStart.AddDate(0, 0, (index-reportedWeekCount)*daysPerWeek)
	}
	return weekStarts
}

// AggregateMoodTotals stores the totals of each finished week that has none. A week is never counted again,
// because the difference between two counts could reveal one member's entries.
func (s *Service) AggregateMoodTotals(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	weekStarts := s.listReportedWeeks()
	isCounted, err := database.HasRow(db.Table("mood_totals").Where("week_start = ?", weekStarts[reportedWeekCount-1]))
	if err != nil || isCounted {
		return err
	}
	counts, err := s.countMoods(ctx)
	if err != nil {
		return err
	}
	var totals []model.MoodTotal
	for _, weekStart := range weekStarts {
		for mood := 1; mood <= moodCount; mood++ {
			total := model.MoodTotal{WeekStart: weekStart, Mood: mood}
			if count := counts[totalKey{weekStart, mood}]; count.contributorCount >= minContributorCount {
				total.EntryCount = &count.entryCount
			}
			totals = append(totals, total)
		}
	}
	_, err = database.InsertOnce(db, &totals)
	return err
}

// countMoods counts the entries of the members who gave the anonStats consent, one journal in memory at a time.
func (s *Service) countMoods(ctx context.Context) (map[totalKey]totalCounts, error) {
	contributors, err := database.FindRows[struct{ UserID uuid.UUID }](s.db.WithContext(ctx).Table("journals").
		Select("journals.user_id").
		Joins("JOIN consents ON consents.user_id = journals.user_id").
		Joins("JOIN users ON users.id = journals.user_id").
		Where("consents.kind = ? AND consents.granted AND users.deleted_at IS NULL", openapi.ConsentKindAnonStats))
	if err != nil {
		return nil, err
	}
	counts := map[totalKey]totalCounts{}
	for _, contributor := range contributors {
		entries, err := s.ExportEntries(ctx, contributor.UserID)
		if err != nil {
			return nil, err
		}
		entryCounts := map[totalKey]int{}
		for _, entry := range entries {
			entryCounts[totalKey{clock.FindWeekStart(entry.Date.Time), entry.Mood}]++
		}
		for key, entryCount := range entryCounts {
			counts[key] = totalCounts{counts[key].entryCount + entryCount, counts[key].contributorCount + 1}
		}
	}
	return counts, nil
}

// ListMoodWeeks returns the stored totals of the reported weeks, oldest first.
func (s *Service) ListMoodWeeks(ctx context.Context) (pagination.Page[openapi.MoodWeek], error) {
	rows, err := database.FindRows[model.MoodTotal](s.db.WithContext(ctx).
		Where("week_start >= ?", s.listReportedWeeks()[0]).Order("week_start, mood"))
	return pagination.NewPage(slices.Collect(slices.Chunk(rows, moodCount)), presentMoodWeek), err
}

func presentMoodWeek(rows []model.MoodTotal) openapi.MoodWeek {
	week := openapi.MoodWeek{WeekStart: types.Date{Time: rows[0].WeekStart}}
	for _, row := range rows {
		week.Totals = append(week.Totals, openapi.MoodTotal{Mood: row.Mood, EntryCount: row.EntryCount})
	}
	return week
}
