package demo

import (
	"context"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var solvedQuestionCounts = map[string]int{
	"jonas": 42, "aylin": 35, "nele": 30, "kim": 26, "ravi": 22, "theo": 20, "mira_grows": 17, "lou": 9, "yusuf": 4,
}

func (s *seeder) seedQuiz(ctx context.Context) error {
	questions, err := database.FindRows[model.QuizQuestion](s.db.Order("text"))
	if err != nil {
		return err
	}
	for handle, solvedCount := range solvedQuestionCounts {
		for _, question := range questions[:solvedCount] {
			answer := openapi.QuizAnswerInput{QuestionID: question.ID, OptionIndex: question.CorrectIndex}
			// Today's question is not found in a round.
			if _, err := s.Quiz.AnswerCategoryQuestion(ctx, s.userIDs[handle], answer); apperror.IgnoreNotFound(err) != nil {
				return err
			}
		}
	}
	return nil
}
