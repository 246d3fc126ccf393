package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestSecondAppealIsRefused(t *testing.T) {
	f := newFixture(t)
	f.createDecidedPost(t, openapi.CaseActionRemove)
	noticeID := f.appealNewestNotice(t)

	sendAppeal(t, f.author, noticeID, "Another argument.").RequireRefusal(t, http.StatusConflict)
}

func TestRemovalCannotBeAppealedAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.createDecidedPost(t, openapi.CaseActionRemove)

	f.advanceClock(t, 30*day)

	sendAppeal(t, f.author, f.author.ListModerationNotices(t)[0].ID, "Too late.").RequireRefusal(t, http.StatusConflict)
}

func TestRoleChangeCanBeAppealed(t *testing.T) {
	f := newFixture(t)
	author := f.CreateMember(t, apptest.WithRole(openapi.RoleAuthor))

	setRole(t, f.moderator, author, openapi.RoleMember).RequireSuccess(t)

	sendAppeal(t, author, author.ListModerationNotices(t)[0].ID, "I still write.").RequireSuccess(t)
}

func TestRestorationCannotBeAppealed(t *testing.T) {
	f := newFixture(t)
	_, caseID := f.createDecidedPost(t, openapi.CaseActionRemove)
	f.Clock.Advance(time.Minute)

	f.moderator.DecideCase(t, caseID, openapi.CaseActionRestore).RequireSuccess(t)

	sendAppeal(t, f.author, f.author.ListModerationNotices(t)[0].ID, "Thanks.").RequireRefusal(t, http.StatusConflict)
}

func TestNoticeOfAnotherMemberIsNotFound(t *testing.T) {
	f := newFixture(t)
	f.createDecidedPost(t, openapi.CaseActionRemove)
	noticeID := f.author.ListModerationNotices(t)[0].ID

	f.reporter.Get(t, "/me/moderation-notices/"+noticeID.String()).RequireRefusal(t, http.StatusNotFound)
	sendAppeal(t, f.reporter, noticeID, "Not mine.").RequireRefusal(t, http.StatusNotFound)
}

func TestOverturnedRemovalRestoresPost(t *testing.T) {
	f := newFixture(t)
	post, _ := f.createDecidedPost(t, openapi.CaseActionRemove)

	decideAppeal(t, f.moderator, f.appealNewestNotice(t), openapi.AppealActionOverturn).RequireSuccess(t)

	assert.True(t, f.isPostPublic(t, post))
}

func TestUpheldAppealCannotBeOverturned(t *testing.T) {
	f := newFixture(t)
	post, _ := f.createDecidedPost(t, openapi.CaseActionRemove)
	appealID := f.appealNewestNotice(t)
	decideAppeal(t, f.moderator, appealID, openapi.AppealActionUphold).RequireSuccess(t)

	decideAppeal(t, f.moderator, appealID, openapi.AppealActionOverturn).RequireRefusal(t, http.StatusConflict)

	assert.False(t, f.isPostPublic(t, post))
}

func TestAppealOfSuspendedMemberReachesQueue(t *testing.T) {
	f := newFixture(t)
	f.createDecidedPost(t, openapi.CaseActionSuspend)
	suspended := f.renewSession(t, f.author)
	suspension := apptest.Decode[openapi.ModerationNotice](t, suspended.Get(t, "/me/suspension"))

	sendAppeal(t, suspended, suspension.ID, "Not my post.").RequireSuccess(t)

	appeals := apptest.ListAll[openapi.StaffAppeal](t, f.moderator.Client, "/staff/appeals?query=MY+post")
	require.Len(t, appeals, 1)
	assert.Equal(t, openapi.ModerationNoticeKindSuspension, appeals[0].Notice.Kind)
}

func TestOverturnedSuspensionReinstatesMember(t *testing.T) {
	f := newFixture(t)
	f.createDecidedPost(t, openapi.CaseActionSuspend)

	decideAppeal(t, f.moderator, f.appealNewestNotice(t), openapi.AppealActionOverturn).RequireSuccess(t)

	assert.False(t, f.author.GetAccount(t).Suspended)
}

func TestRestorationSettlesOpenAppeal(t *testing.T) {
	f := newFixture(t)
	_, caseID := f.createDecidedPost(t, openapi.CaseActionRemove)
	f.appealNewestNotice(t)

	f.moderator.DecideCase(t, caseID, openapi.CaseActionRestore).RequireSuccess(t)

	appeals := apptest.ListAll[openapi.StaffAppeal](t, f.moderator.Client, "/staff/appeals?status=closed")
	require.Len(t, appeals, 1)
	assert.Equal(t, openapi.AppealStatusOverturned, appeals[0].Appeal.Status)
}

func TestModeratorCannotDecideOwnAppeal(t *testing.T) {
	f := newFixture(t)
	f.author = f.CreateMember(t, asModerator)
	f.createDecidedPost(t, openapi.CaseActionWarn)
	appealID := f.appealNewestNotice(t)

	decideAppeal(t, f.author, appealID, openapi.AppealActionOverturn).RequireRefusal(t, http.StatusForbidden)
}
