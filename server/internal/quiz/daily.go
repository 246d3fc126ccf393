package quiz

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/xp"
)

var (
	errAlreadyAnswered = apperror.New(
		apperror.Conflict,
		"already_answered",
		"You’ve answered today’s question. Come back tomorrow.",
	)
	errQuestionChanged = apperror.New(apperror.Conflict, "daily_question_changed", "There’s a new daily question.")
)

// GetDailyQuestion returns today's question, with the result if userID has answered it.
func (s *Service) GetDailyQuestion(ctx context.Context, userID uuid.UUID) (openapi.DailyQuestion, error) {
	db, today := s.db.WithContext(ctx), s.clock.Today()
	question, err := resolveDailyQuestion(db, today)
	if err != nil {
		return openapi.DailyQuestion{}, err
	}
	daily := openapi.DailyQuestion{Question: presentQuestion(question, xp.DailyQuestion.Amount)}
	answer, err := database.FindRow[model.DailyAnswer](db.Where("user_id = ? AND day = ?", userID, today))
	if err != nil {
		return daily, apperror.IgnoreNotFound(err)
	}
	result, err := s.gradeAnswer(db, userID, question, answer.OptionIndex)
	if answer.Correct {
		result.XP = xp.DailyQuestion.Amount
	}
	daily.Result = &result
	return daily, err
}

// AnswerDailyQuestion grades the one answer that userID has today.
func (s *Service) AnswerDailyQuestion(
	ctx context.Context,
	userID uuid.UUID,
	input openapi.QuizAnswerInput,
) (result openapi.QuizResult, err error) {
	today := s.clock.Today()
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		question, err := resolveDailyQuestion(tx, today)
		if err != nil {
			return err
		}
		if question.ID != input.QuestionID {
			return errQuestionChanged
		}
		if err := checkOptionIndex("optionIndex", question.Options, input.OptionIndex); err != nil {
			return err
		}
		if result, err = s.gradeAnswer(tx, userID, question, input.OptionIndex); err != nil {
			return err
		}
		err = insertDailyAnswer(tx, model.DailyAnswer{
			UserID: userID, Day: today, OptionIndex: input.OptionIndex, Correct: result.Correct, AnsweredAt: s.clock.Now(),
		})
		if err != nil || !result.Correct {
			return err
		}
		return addAward(tx, &result,
			xp.Award{UserID: userID, Source: xp.DailyQuestion, SourceID: today.Format(time.DateOnly), Day: today})
	})
	return result, err
}

func insertDailyAnswer(tx *gorm.DB, answer model.DailyAnswer) error {
	isNew, err := database.InsertOnce(tx, &answer)
	if err == nil && !isNew {
		return errAlreadyAnswered
	}
	return err
}

// resolveDailyQuestion returns the question of day. If none is scheduled, it assigns the least recently used one.
func resolveDailyQuestion(db *gorm.DB, day time.Time) (model.QuizQuestion, error) {
	if question, err := findDailyQuestion(db, day); !errors.Is(err, apperror.ErrNotFound) {
		return question, err
	}
	err := db.Exec(`
		INSERT INTO daily_questions (day, question_id)
		SELECT ?, id FROM quiz_questions
		ORDER BY (SELECT max(day) FROM daily_questions WHERE question_id = quiz_questions.id) NULLS FIRST, random()
		LIMIT 1
		ON CONFLICT DO NOTHING`, day).Error
	if err != nil {
		return model.QuizQuestion{}, fmt.Errorf("assign question to %s: %w", day.Format(time.DateOnly), err)
	}
	return findDailyQuestion(db, day)
}

func findDailyQuestion(db *gorm.DB, day time.Time) (model.QuizQuestion, error) {
	return database.FindRow[model.QuizQuestion](
		db.Where("id = (SELECT question_id FROM daily_questions WHERE day = ?)", day),
	)
}
