package quiz

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/xp"
)

const (
	roundSize      = 5
	joinOwnAnswers = "LEFT JOIN category_answers ON question_id = quiz_questions.id AND user_id = ?"
)

type roundRow struct {
	model.QuizQuestion
	IsAttempted bool
}

// ListCategories returns each category that has questions, with the progress of userID.
func (s *Service) ListCategories(ctx context.Context, userID uuid.UUID) (pagination.Page[openapi.QuizProgress], error) {
	progress, err := database.FindRows[openapi.QuizProgress](s.db.WithContext(ctx).Table("quiz_questions").
		Select("category, count(*) AS question_count, count(*) FILTER (WHERE solved) AS solved_count").
		Joins(joinOwnAnswers, userID).Group("category").Order("category"))
	return pagination.Page[openapi.QuizProgress]{Items: progress}, err
}

// GetRound returns the next questions of a category: unanswered, then unsolved, then least recently answered.
func (s *Service) GetRound(
	ctx context.Context,
	userID uuid.UUID,
	category openapi.QuizCategory,
) (pagination.Page[openapi.QuizQuestion], error) {
	questions, err := s.queryRoundQuestions(s.db.WithContext(ctx), userID)
	if err != nil {
		return pagination.Page[openapi.QuizQuestion]{}, err
	}
	rows, err := database.FindRows[roundRow](questions.
		Select("quiz_questions.*, solved IS NOT NULL AS is_attempted").Joins(joinOwnAnswers, userID).
		Where("category = ?", category).Order("solved NULLS FIRST, answered_at, quiz_questions.id").Limit(roundSize))
	return pagination.NewPage(rows, func(row roundRow) openapi.QuizQuestion {
		if row.IsAttempted {
			return presentQuestion(row.QuizQuestion, 0)
		}
		return presentQuestion(row.QuizQuestion, xp.CategoryQuestion.Amount)
	}), err
}

// AnswerCategoryQuestion grades an answer. Only a correct first attempt earns XP.
func (s *Service) AnswerCategoryQuestion(
	ctx context.Context,
	userID uuid.UUID,
	input openapi.QuizAnswerInput,
) (result openapi.QuizResult, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		questions, err := s.queryRoundQuestions(tx, userID)
		if err != nil {
			return err
		}
		question, err := database.FindRow[model.QuizQuestion](questions.Where("id = ?", input.QuestionID))
		if err != nil {
			return err
		}
		if err := checkOptionIndex("optionIndex", question.Options, input.OptionIndex); err != nil {
			return err
		}
		if result, err = s.gradeAnswer(tx, userID, question, input.OptionIndex); err != nil {
			return err
		}
		isFirstAttempt, err := storeAttempt(tx,
			model.CategoryAnswer{UserID: userID, QuestionID: question.ID, Solved: result.Correct, AnsweredAt: s.clock.Now()})
		if err != nil || !isFirstAttempt || !result.Correct {
			return err
		}
		return addAward(tx, &result,
			xp.Award{UserID: userID, Source: xp.CategoryQuestion, SourceID: question.ID.String(), Day: s.clock.Today()})
	})
	return result, err
}

// queryRoundQuestions leaves out today's question until userID has answered it, since a round would reveal its answer.
func (s *Service) queryRoundQuestions(db *gorm.DB, userID uuid.UUID) (*gorm.DB, error) {
	today := s.clock.Today()
	if _, err := resolveDailyQuestion(db, today); apperror.IgnoreNotFound(err) != nil {
		return nil, err
	}
	return db.Table("quiz_questions").Where(`quiz_questions.id NOT IN (
		SELECT question_id FROM daily_questions
		WHERE day = ? AND NOT EXISTS (SELECT FROM daily_answers WHERE user_id = ? AND day = ?))`, today, userID, today), nil
}

func storeAttempt(tx *gorm.DB, answer model.CategoryAnswer) (isFirstAttempt bool, err error) {
	if isNew, err := database.InsertOnce(tx, &answer); err != nil || isNew {
		return isNew, err
	}
	err = tx.Exec(
		"UPDATE category_answers SET solved = solved OR ?, answered_at = ? WHERE user_id = ? AND question_id = ?",
		answer.Solved,
		answer.AnsweredAt,
		answer.UserID,
		answer.QuestionID,
	).Error
	if err != nil {
		return false, fmt.Errorf("update answer to question %s: %w", answer.QuestionID, err)
	}
	return false, nil
}
