package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/quiz"
)

// QuizHandlers serves the quiz, the leaderboards and the staff operations on questions.
type QuizHandlers struct {
	Quiz *quiz.Service
}

func (h QuizHandlers) ListQuizCategories(
	ctx context.Context,
	_ openapi.ListQuizCategoriesRequestObject,
) (openapi.ListQuizCategoriesResponseObject, error) {
	page, err := h.Quiz.ListCategories(ctx, getViewerID(ctx))
	return openapi.ListQuizCategories200JSONResponse(page), err
}

func (h QuizHandlers) GetQuizRound(
	ctx context.Context,
	request openapi.GetQuizRoundRequestObject,
) (openapi.GetQuizRoundResponseObject, error) {
	page, err := h.Quiz.GetRound(ctx, getViewerID(ctx), request.Category)
	return openapi.GetQuizRound200JSONResponse(page), err
}

func (h QuizHandlers) AnswerCategoryQuestion(
	ctx context.Context,
	request openapi.AnswerCategoryQuestionRequestObject,
) (openapi.AnswerCategoryQuestionResponseObject, error) {
	result, err := h.Quiz.AnswerCategoryQuestion(ctx, getViewerID(ctx), *request.Body)
	return openapi.AnswerCategoryQuestion200JSONResponse(result), err
}

func (h QuizHandlers) GetDailyQuestion(
	ctx context.Context,
	_ openapi.GetDailyQuestionRequestObject,
) (openapi.GetDailyQuestionResponseObject, error) {
	daily, err := h.Quiz.GetDailyQuestion(ctx, getViewerID(ctx))
	return openapi.GetDailyQuestion200JSONResponse(daily), err
}

func (h QuizHandlers) AnswerDailyQuestion(
	ctx context.Context,
	request openapi.AnswerDailyQuestionRequestObject,
) (openapi.AnswerDailyQuestionResponseObject, error) {
	result, err := h.Quiz.AnswerDailyQuestion(ctx, getViewerID(ctx), *request.Body)
	return openapi.AnswerDailyQuestion200JSONResponse(result), err
}

func (h QuizHandlers) GetLeaderboard(
	ctx context.Context,
	request openapi.GetLeaderboardRequestObject,
) (openapi.GetLeaderboardResponseObject, error) {
	board, err := h.Quiz.GetLeaderboard(ctx, getViewerID(ctx), getPrincipal(ctx).Role, request.Period)
	return openapi.GetLeaderboard200JSONResponse(board), err
}

func (h QuizHandlers) ListStaffQuestions(
	ctx context.Context,
	request openapi.ListStaffQuestionsRequestObject,
) (openapi.ListStaffQuestionsResponseObject, error) {
	page, err := h.Quiz.ListQuestions(ctx, request.Params.Query, request.Params.Cursor)
	return openapi.ListStaffQuestions200JSONResponse(page), err
}

func (h QuizHandlers) SaveQuestion(
	ctx context.Context,
	request openapi.SaveQuestionRequestObject,
) (openapi.SaveQuestionResponseObject, error) {
	saved, err := h.Quiz.SaveQuestion(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveQuestion200JSONResponse(saved), err
}

func (h QuizHandlers) DeleteQuestion(
	ctx context.Context,
	request openapi.DeleteQuestionRequestObject,
) (openapi.DeleteQuestionResponseObject, error) {
	return openapi.DeleteQuestion204Response{}, h.Quiz.DeleteQuestion(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h QuizHandlers) ListScheduledQuestions(
	ctx context.Context,
	_ openapi.ListScheduledQuestionsRequestObject,
) (openapi.ListScheduledQuestionsResponseObject, error) {
	page, err := h.Quiz.ListSchedule(ctx)
	return openapi.ListScheduledQuestions200JSONResponse(page), err
}

func (h QuizHandlers) ScheduleQuestion(
	ctx context.Context,
	request openapi.ScheduleQuestionRequestObject,
) (openapi.ScheduleQuestionResponseObject, error) {
	return openapi.ScheduleQuestion204Response{}, h.Quiz.ScheduleQuestion(
		ctx,
		getViewerID(ctx),
		request.Day.Time,
		*request.Body,
	)
}
