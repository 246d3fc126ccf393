package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func TestCaseKeepsEachReportedVersion(t *testing.T) {
	f := newFixture(t)
	post, caseID := f.createReportedPost(t, apptest.WithCaption("First"))

	f.author.Patch(t, "/posts/"+post.ID.String(), apptest.JSON{"caption": "Second"}).RequireSuccess(t)
	f.addReports(t, buildPostTarget(post), 2)

	copies := f.getCase(t, caseID).Copies
	require.Len(t, copies, 2)
	assert.Equal(t, []string{"Second", "First"}, []string{copies[0].Text, copies[1].Text})
}

func TestMediaOfDeletedPostStaysReadableForStaffOnly(t *testing.T) {
	f := newFixture(t)
	post, caseID := f.createReportedPost(t)

	f.author.Delete(t, "/posts/"+post.ID.String()).RequireSuccess(t)
	f.RunScheduledJobs(t)

	f.Get(t, post.Media[0].URL).RequireRefusal(t, http.StatusNotFound)
	f.Get(t, f.getCase(t, caseID).Copies[0].Media[0].URL).RequireSuccess(t)
}

func TestMediaOfHiddenPostIsWithheldUntilDismissal(t *testing.T) {
	f := newFixture(t)
	post, caseID := f.createReportedPost(t)
	f.addReports(t, buildPostTarget(post), 2)
	f.Get(t, post.Media[0].URL).RequireRefusal(t, http.StatusNotFound)

	f.moderator.DecideCase(t, caseID, openapi.CaseActionDismiss).RequireSuccess(t)

	f.Get(t, post.Media[0].URL).RequireSuccess(t)
}

func TestMediaOfRemovedPostIsNotFound(t *testing.T) {
	f := newFixture(t)

	post, _ := f.createDecidedPost(t, openapi.CaseActionRemove)

	f.Get(t, post.Media[0].URL).RequireRefusal(t, http.StatusNotFound)
}

func TestEvidenceOutlivesPurgedAccount(t *testing.T) {
	f := newFixture(t)
	_, caseID := f.createReportedPost(t)

	require.NoError(t, f.App.Media.DeleteOwnerFiles(t.Context(), f.author.ID))
	require.NoError(t, f.DB.Delete(&model.User{ID: f.author.ID}).Error)

	f.Get(t, f.getCase(t, caseID).Copies[0].Media[0].URL).RequireSuccess(t)
}

func TestClosedCaseLosesCopiesAndFilesAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	_, caseID := f.createDecidedPost(t, openapi.CaseActionRemove)

	f.advanceClock(t, 30*day)

	assert.Empty(t, f.getCase(t, caseID).Copies)
	assert.Zero(t, f.CountMediaFiles(t))
}

func TestOpenAppealKeepsCopies(t *testing.T) {
	f := newFixture(t)
	_, caseID := f.createDecidedPost(t, openapi.CaseActionRemove)
	f.appealNewestNotice(t)

	f.advanceClock(t, 60*day)

	f.Get(t, f.getCase(t, caseID).Copies[0].Media[0].URL).RequireSuccess(t)
}

func TestMessageCaseHoldsNoOtherMessage(t *testing.T) {
	f := newFixture(t)
	f.reporter = f.author.CreateBuddy(t)
	chatID := f.author.OpenDirectChat(t, f.reporter.ID).ID
	f.author.SendMessage(t, chatID, "Private remark")
	message := f.author.SendMessage(t, chatID, "Reported remark")

	caseID := f.openCase(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindMessage, ID: message.ID})

	body := string(f.moderator.Get(t, "/staff/cases/"+caseID.String()).Body)
	assert.Contains(t, body, "Reported remark")
	assert.NotContains(t, body, "Private remark")
}
