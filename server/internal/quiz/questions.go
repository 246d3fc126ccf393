package quiz

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/editorial"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
)

const (
	maxQuestionLength    = 300
	maxOptionLength      = 200
	maxExplanationLength = 1000
)

var (
	questionKeyset   = pagination.Keyset{TimeColumn: "created_at", IDColumn: "id"}
	errQuestionInUse = apperror.New(apperror.Conflict, "question_in_use", "This is today’s question. Delete it tomorrow.")
)

type questionRow struct{ model.QuizQuestion }

func (r questionRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

// ListQuestions returns, for staff, the questions whose text or category contains query.
func (s *Service) ListQuestions(
	ctx context.Context,
	query, cursor *string,
) (pagination.Page[openapi.StaffQuestion], error) {
	questions := s.db.WithContext(ctx).Table("quiz_questions").
		Where("fold_text(category || ' ' || text) LIKE fold_text(?)", database.BuildContainsPattern(text.CleanQuery(query)))
	return pagination.List(questions, questionKeyset, cursor,
		func(row questionRow) openapi.StaffQuestion { return presentStaffQuestion(row.QuizQuestion) })
}

// SaveQuestion creates or replaces a question.
func (s *Service) SaveQuestion(
	ctx context.Context,
	actorID, questionID uuid.UUID,
	input openapi.QuestionInput,
) (openapi.StaffQuestion, error) {
	var question model.QuizQuestion
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if question, err = s.storeQuestion(tx, questionID, input); err != nil {
			return err
		}
		return s.recordAction(tx, actorID, "save", question, input.Reason)
	})
	return presentStaffQuestion(question), err
}

// DeleteQuestion deletes a question with its answers. Members keep their XP.
func (s *Service) DeleteQuestion(ctx context.Context, actorID, questionID uuid.UUID, reason string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		question, err := findQuestion(tx, questionID)
		if err != nil {
			return err
		}
		daily, err := findDailyQuestion(tx, s.clock.Today())
		if apperror.IgnoreNotFound(err) != nil {
			return err
		}
		if daily.ID == questionID {
			return errQuestionInUse
		}
		if err := tx.Where("id = ?", questionID).Delete(&model.QuizQuestion{}).Error; err != nil {
			return fmt.Errorf("delete question %s: %w", questionID, err)
		}
		return s.recordAction(tx, actorID, "delete", question, reason)
	})
}

func (s *Service) storeQuestion(
	tx *gorm.DB,
	questionID uuid.UUID,
	input openapi.QuestionInput,
) (model.QuizQuestion, error) {
	question, err := cleanQuestion(input)
	if err != nil {
		return question, err
	}
	if err := editorial.CheckArticleID(tx, "articleId", input.ArticleID); err != nil {
		return question, err
	}
	question.ID, question.CreatedAt = questionID, s.clock.Now()
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&question).Error; err != nil {
		return question, fmt.Errorf("store question %s: %w", questionID, err)
	}
	return question, nil
}

func cleanQuestion(input openapi.QuestionInput) (question model.QuizQuestion, err error) {
	question = model.QuizQuestion{Category: input.Category, CorrectIndex: input.CorrectIndex, ArticleID: input.ArticleID}
	if question.Text, err = text.CleanRequired("text", input.Text, maxQuestionLength); err != nil {
		return question, err
	}
	question.Explanation, err = text.CleanRequired("explanation", input.Explanation, maxExplanationLength)
	if err != nil {
		return question, err
	}
	for index, rawOption := range input.Options {
		field := fmt.Sprintf("options.%d", index)
		option, err := text.CleanRequired(field, rawOption, maxOptionLength)
		if err != nil {
			return question, err
		}
		if slices.Contains(question.Options, option) {
			return question, apperror.NewInvalidField(field, "This repeats another option.")
		}
		question.Options = append(question.Options, option)
	}
	return question, checkOptionIndex("correctIndex", question.Options, input.CorrectIndex)
}

func findQuestion(db *gorm.DB, questionID uuid.UUID) (model.QuizQuestion, error) {
	return database.FindRow[model.QuizQuestion](db.Where("id = ?", questionID))
}

func (s *Service) recordAction(
	tx *gorm.DB,
	actorID uuid.UUID,
	action string,
	question model.QuizQuestion,
	reason string,
) error {
	return audit.Record(tx, s.clock.Now(), audit.Entry{
		ActorID:     actorID,
		Action:      action,
		TargetKind:  "question",
		TargetID:    question.ID,
		TargetLabel: question.Text,
		Reason:      reason,
	})
}

func presentStaffQuestion(question model.QuizQuestion) openapi.StaffQuestion {
	return openapi.StaffQuestion{
		ID: question.ID, Category: question.Category, Text: question.Text, Options: question.Options,
		CorrectIndex: question.CorrectIndex, Explanation: question.Explanation, ArticleID: question.ArticleID,
	}
}
