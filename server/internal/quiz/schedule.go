package quiz

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

const scheduleDayCount = 30

var errDayClosed = apperror.New(
	apperror.Conflict,
	"day_closed",
	"That day is over, or members have already answered its question.",
)

type scheduleRow struct {
	model.QuizQuestion
	DayIndex int
}

// ListSchedule returns today and the following days, each with its question if it has one.
func (s *Service) ListSchedule(ctx context.Context) (pagination.Page[openapi.ScheduledDay], error) {
	today := s.clock.Today()
	days := make([]openapi.ScheduledDay, scheduleDayCount)
	for index := range days {
		days[index].Day = types.Date{Time: today.AddDate(0, 0, index)}
	}
	rows, err := database.FindRows[scheduleRow](s.db.WithContext(ctx).Table("daily_questions").
		Joins("JOIN quiz_questions ON quiz_questions.id = question_id").
		Select("quiz_questions.*, day - CAST(? AS date) AS day_index", today).
		Where("day >= ? AND day < ?", today, today.AddDate(0, 0, scheduleDayCount)))
	for _, row := range rows {
		days[row.DayIndex].Question = new(presentStaffQuestion(row.QuizQuestion))
	}
	return pagination.Page[openapi.ScheduledDay]{Items: days}, err
}

// ScheduleQuestion sets or clears the question of a day that nobody has answered yet.
func (s *Service) ScheduleQuestion(
	ctx context.Context,
	actorID uuid.UUID,
	day time.Time,
	input openapi.ScheduleInput,
) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		hasAnswers, err := database.HasRow(tx.Table("daily_answers").Where("day = ?", day))
		if err != nil {
			return err
		}
		if hasAnswers || day.Before(s.clock.Today()) {
			return errDayClosed
		}
		entry := audit.Entry{
			ActorID:     actorID,
			TargetKind:  "daily_question",
			TargetLabel: day.Format(time.DateOnly),
			Reason:      input.Reason,
		}
		if input.QuestionID == nil {
			entry.Action = "unschedule"
			err = tx.Where("day = ?", day).Delete(&model.DailyQuestion{}).Error
		} else {
			entry.Action, entry.TargetID = "schedule", *input.QuestionID
			err = assignQuestion(tx, model.DailyQuestion{Day: day, QuestionID: *input.QuestionID})
		}
		if err != nil {
			return fmt.Errorf("%s %s: %w", entry.Action, entry.TargetLabel, err)
		}
		return audit.Record(tx, s.clock.Now(), entry)
	})
}

func assignQuestion(tx *gorm.DB, assignment model.DailyQuestion) error {
	if _, err := findQuestion(tx, assignment.QuestionID); err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&assignment).Error
}
