// Package quiz handles the category rounds, the daily question and the leaderboards.
package quiz

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/contentref"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/xp"
)

// Service runs the quiz.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	signer *media.Signer
	cards  *contentref.Resolver
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, signer *media.Signer, cards *contentref.Resolver) *Service {
	return &Service{db: db, clock: clock, signer: signer, cards: cards}
}

// gradeAnswer returns the result of choosing optionIndex, without XP.
func (s *Service) gradeAnswer(
	db *gorm.DB,
	userID uuid.UUID,
	question model.QuizQuestion,
	optionIndex int,
) (openapi.QuizResult, error) {
	result := openapi.QuizResult{
		OptionIndex: optionIndex, CorrectIndex: question.CorrectIndex,
		Correct: optionIndex == question.CorrectIndex, Explanation: question.Explanation,
	}
	if question.ArticleID == nil {
		return result, nil
	}
	article := openapi.ContentRef{Kind: openapi.ContentKindArticle, ID: *question.ArticleID}
	previews, err := s.cards.ResolvePreviews(db, userID, []openapi.ContentRef{article})
	if previews[article] != nil {
		result.Article = new(previews.BuildCard(article))
	}
	return result, err
}

func checkOptionIndex(field string, options []string, index int) error {
	if index >= len(options) {
		return apperror.NewInvalidField(field, "Choose one of the options.")
	}
	return nil
}

// addAward grants award, and notes its XP and any new level in result.
func addAward(tx *gorm.DB, result *openapi.QuizResult, award xp.Award) (err error) {
	if result.XP, err = xp.GrantAward(tx, award); err != nil {
		return err
	}
	total, err := database.FindRow[int](tx.Table("users").Select("xp").Where("id = ?", award.UserID))
	if err != nil {
		return err
	}
	if level := xp.CalculateLevel(total); level > xp.CalculateLevel(total-result.XP) {
		result.NewLevel = &level
	}
	return nil
}

// presentQuestion leaves out the answer.
func presentQuestion(question model.QuizQuestion, reward int) openapi.QuizQuestion {
	return openapi.QuizQuestion{
		ID: question.ID, Category: question.Category, Text: question.Text, Options: question.Options, XP: reward,
	}
}
