package quiz

import (
	"context"

	"gorm.io/gorm"

	"sepal/server/content"
	"sepal/server/internal/editorial"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// ImportQuestions stores the starter questions that this database has never had. Import their articles first.
func (s *Service) ImportQuestions(ctx context.Context, questions []content.Question) error {
	for _, question := range questions {
		store := func(tx *gorm.DB) error { return s.importQuestion(tx, question) }
		if err := editorial.ImportOnce(s.db.WithContext(ctx), "question", question.Slug, store); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) importQuestion(tx *gorm.DB, question content.Question) error {
	articleID, err := editorial.FindImportedWorkID(tx, question.ArticleSlug)
	if err != nil {
		return err
	}
	_, err = s.storeQuestion(tx, model.NewID(), openapi.QuestionInput{
		Category: openapi.QuizCategory(question.Category), Text: question.Text, Options: question.Options,
		CorrectIndex: question.CorrectIndex, Explanation: question.Explanation, ArticleID: articleID,
	})
	return err
}
