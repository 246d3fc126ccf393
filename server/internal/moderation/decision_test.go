package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestDismissalRestoresPostForEveryoneButReporters(t *testing.T) {
	f := newFixture(t)
	post, caseID := f.createReportedPost(t)
	f.addReports(t, buildPostTarget(post), 2)

	f.moderator.DecideCase(t, caseID, openapi.CaseActionDismiss).RequireSuccess(t)

	assert.True(t, f.isPostPublic(t, post))
	f.reporter.Get(t, "/posts/"+post.ID.String()).RequireRefusal(t, http.StatusNotFound)
}

func TestDismissalTellsAuthorNothing(t *testing.T) {
	f := newFixture(t)

	f.createDecidedPost(t, openapi.CaseActionDismiss)

	assert.Empty(t, f.author.ListModerationNotices(t))
}

func TestRemovalNotifiesAuthorOfReason(t *testing.T) {
	f := newFixture(t)

	f.createDecidedPost(t, openapi.CaseActionRemove)

	noticeID := f.author.ListNotifications(t)[0].Link.ID
	notice := apptest.Decode[openapi.ModerationNotice](t, f.author.Get(t, "/me/moderation-notices/"+noticeID.String()))
	assert.Equal(t, apptest.DecisionReason, notice.Reason)
	assert.Equal(t, "For sale", notice.Excerpt)
}

func TestDecisionIsAudited(t *testing.T) {
	f := newFixture(t)

	post, _ := f.createDecidedPost(t, openapi.CaseActionWarn)

	entry := apptest.ListAll[openapi.AuditEntry](t, f.moderator.Client, "/staff/audit")[0]
	assert.Equal(t, []any{"warn", post.ID, apptest.DecisionReason}, []any{entry.Action, entry.TargetID, entry.Reason})
}

func TestBlankReasonChangesNothing(t *testing.T) {
	f := newFixture(t)
	post, caseID := f.createReportedPost(t)

	response := f.moderator.Post(
		t,
		"/staff/cases/"+caseID.String()+"/actions",
		apptest.JSON{"action": "suspend", "reason": " "},
	)

	assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "reason")
	assert.Equal(t, openapi.ContentStatusVisible, f.author.GetPost(t, post.ID).Status)
}

func TestConcurrentModeratorsResolveCaseOnce(t *testing.T) {
	f := newFixture(t)
	_, caseID := f.createReportedPost(t)
	moderators := []apptest.Member{f.moderator, f.CreateMember(t, asModerator)}
	statuses := make([]int, len(moderators))

	apptest.RunConcurrently(len(moderators), func(index int) {
		statuses[index] = moderators[index].DecideCase(t, caseID, openapi.CaseActionRemove).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Equal(t, 1, f.CountRows(t, "audit_entries"))
}

func TestModeratorHasNoAccessToOwnCase(t *testing.T) {
	f := newFixture(t)

	caseID := f.openCase(t, buildPostTarget(f.moderator.CreatePost(t)))

	assert.Empty(t, f.moderator.ListOpenCases(t))
	f.moderator.Get(t, "/staff/cases/"+caseID.String()).RequireRefusal(t, http.StatusForbidden)
	f.moderator.DecideCase(t, caseID, openapi.CaseActionDismiss).RequireRefusal(t, http.StatusForbidden)
}

func TestSuspensionEndsSessions(t *testing.T) {
	f := newFixture(t)

	f.createDecidedPost(t, openapi.CaseActionSuspend)

	f.author.Get(t, "/me").RequireRefusal(t, http.StatusUnauthorized)
}

func TestCaseShowsAuthorHistory(t *testing.T) {
	f := newFixture(t)
	f.createDecidedPost(t, openapi.CaseActionWarn)

	_, caseID := f.createReportedPost(t)

	assert.Equal(t, 1, f.getCase(t, caseID).AuthorHistory.WarningCount)
}
