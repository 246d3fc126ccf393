package moderation_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func setRole(t *testing.T, moderator, member apptest.Member, role openapi.Role) apptest.Response {
	t.Helper()
	return moderator.Put(
		t,
		"/staff/members/"+member.ID.String()+"/role",
		apptest.JSON{"role": role, "reason": "Agreed by mail."},
	)
}

func (f fixture) applyToAuthor(t *testing.T, action openapi.MemberAction) apptest.Response {
	t.Helper()
	return f.moderator.ApplyMemberAction(t, f.author.ID, action)
}

func (f fixture) setAge(t *testing.T, member apptest.Member, ageYears int) apptest.Response {
	t.Helper()
	birthDate := f.Clock.Now().AddDate(-ageYears, -1, 0).Format(time.DateOnly)
	return f.moderator.Put(
		t,
		"/staff/members/"+member.ID.String()+"/birth-date",
		apptest.JSON{"birthDate": birthDate, "reason": "Showed an ID."},
	)
}

func TestMemberSearchMatchesHandleOrWholeAddress(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{"@" + f.author.Handle, strings.ToUpper(f.author.Email)} {
		members := apptest.ListAll[openapi.StaffMember](
			t,
			f.moderator.Client,
			"/staff/members?role=member&suspended=false&query="+query,
		)
		require.Len(t, members, 1, query)
		assert.Equal(t, f.author.ID, members[0].User.ID)
	}
}

func TestGrantedRoleAppliesAtOnce(t *testing.T) {
	f := newFixture(t)

	setRole(t, f.moderator, f.author, openapi.RoleModerator).RequireSuccess(t)

	f.author.Get(t, "/staff/overview").RequireSuccess(t)
}

func TestOneModeratorRemainsWhenAllStepDownAtOnce(t *testing.T) {
	f := newFixture(t)
	moderators := []apptest.Member{f.moderator, f.CreateMember(t, asModerator)}
	statuses := make([]int, len(moderators))

	apptest.RunConcurrently(len(moderators), func(index int) {
		statuses[index] = setRole(t, moderators[index], moderators[index], openapi.RoleMember).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestLiftedSuspensionBringsContentBack(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t)
	f.applyToAuthor(t, openapi.MemberActionSuspend).RequireSuccess(t)
	require.False(t, f.isPostPublic(t, post))

	f.applyToAuthor(t, openapi.MemberActionLiftSuspension).RequireSuccess(t)

	assert.True(t, f.isPostPublic(t, post))
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	f := newFixture(t)
	f.author = f.CreateMember(t, asModerator)

	f.applyToAuthor(t, openapi.MemberActionSuspend).RequireRefusal(t, http.StatusConflict)
}

func TestAdultBirthDateIsStoredWithoutSuspension(t *testing.T) {
	f := newFixture(t)
	previous := f.author.LoadUser(t).BirthDate

	f.setAge(t, f.author, 18).RequireSuccess(t)

	assert.NotEqual(t, previous, f.author.LoadUser(t).BirthDate)
	assert.False(t, f.author.GetAccount(t).Suspended)
}

func TestBirthDateUnderEighteenSuspends(t *testing.T) {
	f := newFixture(t)

	f.setAge(t, f.author, 17).RequireSuccess(t)

	assert.True(t, f.renewSession(t, f.author).GetAccount(t).Suspended)
}

func TestMemberUnderEighteenCannotBeReinstated(t *testing.T) {
	f := newFixture(t)
	f.setAge(t, f.author, 17).RequireSuccess(t)

	f.applyToAuthor(t, openapi.MemberActionLiftSuspension).RequireRefusal(t, http.StatusConflict)
	decideAppeal(
		t,
		f.moderator,
		f.appealNewestNotice(t),
		openapi.AppealActionOverturn,
	).RequireRefusal(t, http.StatusConflict)
}

func TestFutureBirthDateIsRefused(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, f.setAge(t, f.author, -1).RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "birthDate")
}

func TestModeratorCannotCorrectOwnBirthDate(t *testing.T) {
	f := newFixture(t)

	f.setAge(t, f.moderator, 40).RequireRefusal(t, http.StatusForbidden)
}

func TestSuspensionTransfersGroupAdmin(t *testing.T) {
	f := newFixture(t)
	buddy := f.author.CreateBuddy(t)
	group := f.author.CreateGroup(t, buddy.ID)

	f.applyToAuthor(t, openapi.MemberActionSuspend).RequireSuccess(t)

	buddy.Patch(t, "/chats/"+group.ID.String(), apptest.JSON{"name": "Balcony"}).RequireSuccess(t)
}
