package quiz_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/content"
	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func (f fixture) listQuestions(t *testing.T, query string) []openapi.StaffQuestion {
	return apptest.ListAll[openapi.StaffQuestion](t, f.moderator.Client, "/staff/quiz/questions?query="+query)
}

func (f fixture) listSchedule(t *testing.T) []openapi.ScheduledDay {
	return apptest.ListAll[openapi.ScheduledDay](t, f.moderator.Client, "/staff/quiz/schedule")
}

func (f fixture) deleteQuestion(t *testing.T, questionID uuid.UUID) apptest.Response {
	return f.moderator.Post(
		t,
		"/staff/quiz/questions/"+questionID.String()+"/delete",
		openapi.StaffReason{Reason: "Outdated"},
	)
}

func TestInvalidQuestionIsRefusedOnItsField(t *testing.T) {
	f := createFixture(t)

	for expectedField, change := range map[string]func(*openapi.QuestionInput){
		"text":         func(input *openapi.QuestionInput) { input.Text = " " },
		"options.1":    func(input *openapi.QuestionInput) { input.Options = []string{"Same", "Same "} },
		"correctIndex": func(input *openapi.QuestionInput) { input.CorrectIndex = 2 },
		"articleId":    func(input *openapi.QuestionInput) { input.ArticleID = new(uuid.New()) },
		"reason":       func(input *openapi.QuestionInput) { input.Reason = "" },
	} {
		input := buildQuestionInput()
		change(&input)
		response := f.moderator.Put(t, "/staff/quiz/questions/"+uuid.NewString(), input)
		assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, expectedField)
	}
}

func TestScheduledQuestionAppearsOnItsDay(t *testing.T) {
	f := createFixture(t)

	f.scheduleQuestion(t, "2027-01-08", &f.dailyID).RequireSuccess(t)

	assert.Equal(t, f.dailyID, f.listSchedule(t)[2].Question.ID)
}

func TestScheduledDayCanBeCleared(t *testing.T) {
	f := createFixture(t)

	f.scheduleQuestion(t, "2027-01-06", nil).RequireSuccess(t)

	assert.Nil(t, f.listSchedule(t)[0].Question)
}

func TestAnsweredDayCannotBeRescheduled(t *testing.T) {
	f := createFixture(t)
	answerDaily(t, f.member, wrongIndex).RequireSuccess(t)

	assert.Equal(t, "day_closed", f.scheduleQuestion(t, "2027-01-06", nil).RequireRefusal(t, http.StatusConflict).Code)
}

func TestTodaysQuestionCannotBeDeleted(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "question_in_use", f.deleteQuestion(t, f.dailyID).RequireRefusal(t, http.StatusConflict).Code)
}

func TestImportDoesNotRestoreDeletedQuestion(t *testing.T) {
	f := createFixture(t)
	questions := []content.Question{
		{Slug: "age", Category: "law", Text: "Minimum age?", Options: []string{"18", "16"}, Explanation: "By law."},
	}
	require.NoError(t, f.App.Quiz.ImportQuestions(t.Context(), questions))
	f.deleteQuestion(t, f.listQuestions(t, "MINIMUM")[0].ID).RequireSuccess(t)

	require.NoError(t, f.App.Quiz.ImportQuestions(t.Context(), questions))

	assert.Empty(t, f.listQuestions(t, "minimum"))
}
