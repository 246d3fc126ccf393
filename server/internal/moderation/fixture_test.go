package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const day = 24 * time.Hour

type fixture struct {
	*apptest.Server
	moderator, author, reporter apptest.Member
}

func newFixture(t *testing.T, options ...apptest.Option) fixture {
	t.Helper()
	server := apptest.NewServer(t, options...)
	return fixture{server, server.CreateMember(t, asModerator), server.CreateMember(t), server.CreateMember(t)}
}

var asModerator = apptest.WithRole(openapi.RoleModerator)

func buildPostTarget(post openapi.Post) openapi.ReportTarget {
	return openapi.ReportTarget{Kind: openapi.ReportTargetKindPost, ID: post.ID}
}

func buildUserTarget(member apptest.Member) openapi.ReportTarget {
	return openapi.ReportTarget{Kind: openapi.ReportTargetKindUser, ID: member.ID}
}

// openCase has the reporter report target, and returns the id of its case.
func (f fixture) openCase(t *testing.T, target openapi.ReportTarget) uuid.UUID {
	t.Helper()
	f.reporter.ReportSpam(t, target)
	var stored model.ModerationCase
	require.NoError(t, f.DB.Take(&stored, "target_id = ? AND closed_at IS NULL", target.ID).Error)
	return stored.ID
}

func (f fixture) createReportedPost(t *testing.T, options ...apptest.PostOption) (post openapi.Post, caseID uuid.UUID) {
	t.Helper()
	post = f.author.CreatePost(t, options...)
	return post, f.openCase(t, buildPostTarget(post))
}

func (f fixture) createDecidedPost(t *testing.T, action openapi.CaseAction) (post openapi.Post, caseID uuid.UUID) {
	t.Helper()
	post, caseID = f.createReportedPost(t, apptest.WithCaption("For sale"))
	f.moderator.DecideCase(t, caseID, action).RequireSuccess(t)
	return post, caseID
}

// addReports has reporterCount new members report target.
func (f fixture) addReports(t *testing.T, target openapi.ReportTarget, reporterCount int) {
	t.Helper()
	for range reporterCount {
		f.CreateMember(t).ReportSpam(t, target)
	}
}

func (f fixture) getCase(t *testing.T, caseID uuid.UUID) openapi.CaseDetail {
	t.Helper()
	return apptest.Decode[openapi.CaseDetail](t, f.moderator.Get(t, "/staff/cases/"+caseID.String()))
}

func (f fixture) listQueueTargetIDs(t *testing.T, query string) []uuid.UUID {
	t.Helper()
	var targetIDs []uuid.UUID
	for _, listed := range apptest.ListAll[openapi.ModerationCase](t, f.moderator.Client, "/staff/cases"+query) {
		targetIDs = append(targetIDs, listed.Target.ID)
	}
	return targetIDs
}

// isPostPublic reports whether a member who has no part in the case can open post.
func (f fixture) isPostPublic(t *testing.T, post openapi.Post) bool {
	t.Helper()
	return f.CreateMember(t).Get(t, "/posts/"+post.ID.String()).Status == http.StatusOK
}

// renewSession returns member with a new session, after theirs was revoked or has expired.
func (f fixture) renewSession(t *testing.T, member apptest.Member) apptest.Member {
	t.Helper()
	token, err := f.App.Sessions.CreateSession(f.DB, member.ID)
	require.NoError(t, err)
	member.Client = f.NewClient(token)
	return member
}

// advanceClock lets duration pass and runs the timed jobs twice, since one releases the files that another deletes.
func (f *fixture) advanceClock(t *testing.T, duration time.Duration) {
	t.Helper()
	for _, step := range []time.Duration{duration, time.Minute} {
		f.Clock.Advance(step)
		f.RunScheduledJobs(t)
	}
	f.moderator, f.author = f.renewSession(t, f.moderator), f.renewSession(t, f.author)
}

func sendAppeal(t *testing.T, member apptest.Member, noticeID uuid.UUID, appealText string) apptest.Response {
	t.Helper()
	return member.Put(t, "/me/moderation-notices/"+noticeID.String()+"/appeal", openapi.AppealInput{Text: appealText})
}

// appealNewestNotice has the author appeal, and returns the appeal's id.
func (f *fixture) appealNewestNotice(t *testing.T) uuid.UUID {
	t.Helper()
	f.author = f.renewSession(t, f.author)
	noticeID := f.author.ListModerationNotices(t)[0].ID
	sendAppeal(t, f.author, noticeID, "It was a joke.").RequireSuccess(t)
	return noticeID
}

func decideAppeal(
	t *testing.T,
	moderator apptest.Member,
	appealID uuid.UUID,
	action openapi.AppealAction,
) apptest.Response {
	t.Helper()
	return moderator.Post(
		t,
		"/staff/appeals/"+appealID.String()+"/decision",
		openapi.AppealDecisionInput{Action: action, Reason: "We looked again."},
	)
}
