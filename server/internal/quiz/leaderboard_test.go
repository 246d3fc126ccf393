package quiz_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func getLeaderboard(t *testing.T, viewer apptest.Member, period openapi.LeaderboardPeriod) openapi.Leaderboard {
	return apptest.Decode[openapi.Leaderboard](t, viewer.Get(t, "/leaderboards/"+string(period)))
}

func TestEqualXPSharesRank(t *testing.T) {
	f := createFixture(t)
	answerDaily(t, f.CreateMember(t), correctIndex)
	answerDaily(t, f.CreateMember(t), correctIndex)
	f.member.CreatePost(t)

	entries := getLeaderboard(t, f.member, openapi.LeaderboardPeriodAllTime).Items

	require.Len(t, entries, 3)
	assert.Equal(t, []int{1, 1, 3}, []int{entries[0].Rank, entries[1].Rank, entries[2].Rank})
}

func TestOwnRankIsShownBelowTheList(t *testing.T) {
	f := createFixture(t)
	for range 22 {
		answerDaily(t, f.CreateMember(t), correctIndex)
	}

	assert.Equal(t, new(23), getLeaderboard(t, f.member, openapi.LeaderboardPeriodWeekly).OwnRank)
}

func TestOnlyWeeklyScoreResetsOnMonday(t *testing.T) {
	f := createFixture(t)
	f.SetTime(t, "2027-01-10T23:59:00+01:00")
	answerDaily(t, f.member, correctIndex)

	f.SetTime(t, "2027-01-11T00:00:00+01:00")
	f.member.CreatePost(t)

	assert.Equal(t, 3, getLeaderboard(t, f.member, openapi.LeaderboardPeriodWeekly).OwnXP)
	assert.Equal(t, 13, getLeaderboard(t, f.member, openapi.LeaderboardPeriodAllTime).OwnXP)
}

func TestBrandsAndStaffAreNotRanked(t *testing.T) {
	f := createFixture(t)

	for _, account := range []apptest.Member{f.moderator, f.CreateMember(t, apptest.WithRole(openapi.RoleBrand))} {
		answerDaily(t, account, correctIndex)
		assert.Equal(t,
			openapi.Leaderboard{Items: []openapi.LeaderboardEntry{}, OwnXP: 10},
			getLeaderboard(t, account, openapi.LeaderboardPeriodWeekly))
	}
}

func TestMemberWhoOptedOutIsNotListed(t *testing.T) {
	f := createFixture(t)

	answerDaily(
		t,
		f.CreateMember(t, func(user *model.User) { user.HiddenFromLeaderboard = true }),
		correctIndex,
	).RequireSuccess(t)

	assert.Empty(t, getLeaderboard(t, f.member, openapi.LeaderboardPeriodWeekly).Items)
}
