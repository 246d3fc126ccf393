package quiz_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
	"sepal/server/internal/xp"
)

func (f fixture) grantXP(t *testing.T, member apptest.Member, amount int) {
	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) error {
		source := xp.Source{Name: "test", Amount: amount}
		award := xp.Award{UserID: member.ID, Source: source, SourceID: uuid.NewString(), Day: apptest.StartTime}
		_, err := xp.GrantAward(tx, award)
		return err
	}))
}

func (f fixture) createMemberWithXP(t *testing.T, amount int) apptest.Member {
	member := f.CreateMember(t)
	f.grantXP(t, member, amount)
	return member
}

func getOwnRank(t *testing.T, member apptest.Member) int {
	return *getLeaderboard(t, member, openapi.LeaderboardPeriodAllTime).OwnRank
}

func TestOwnRankCountsHigherScoresInAndAboveOwnBucket(t *testing.T) {
	f := createFixture(t)
	var members []apptest.Member
	for _, amount := range []int{35, 20, 19, 11, 11, 10, 9, 1, 0} {
		members = append(members, f.createMemberWithXP(t, amount))
	}

	var ranks []int
	for _, member := range members {
		ranks = append(ranks, getOwnRank(t, member))
	}

	assert.Equal(t, []int{1, 2, 3, 4, 4, 6, 7, 8, 9}, ranks)
}

func TestOwnRankCountsEachMemberOnceAfterConcurrentAwards(t *testing.T) {
	f := createFixture(t)
	leaders := []apptest.Member{f.CreateMember(t), f.CreateMember(t), f.CreateMember(t), f.CreateMember(t)}

	apptest.RunConcurrently(20, func(index int) { f.grantXP(t, leaders[index%len(leaders)], 7) })

	assert.Equal(t, 5, getOwnRank(t, f.member))
}

func TestOwnRankOmitsHiddenLeader(t *testing.T) {
	for name, hideLeader := range map[string]func(*testing.T, fixture, apptest.Member){
		"opt-out": func(t *testing.T, _ fixture, leader apptest.Member) {
			leader.UpdateProfile(t, apptest.JSON{"hiddenFromLeaderboard": true})
		},
		"mutual block": func(t *testing.T, f fixture, leader apptest.Member) {
			leader.BlockUser(t, f.member.ID)
			f.member.BlockUser(t, leader.ID)
		},
		"suspension": func(t *testing.T, f fixture, leader apptest.Member) {
			f.moderator.ApplyMemberAction(t, leader.ID, openapi.MemberActionSuspend).RequireSuccess(t)
		},
		"block and opt-out": func(t *testing.T, f fixture, leader apptest.Member) {
			leader.BlockUser(t, f.member.ID)
			leader.UpdateProfile(t, apptest.JSON{"hiddenFromLeaderboard": true})
		},
		"brand role": func(t *testing.T, f fixture, leader apptest.Member) {
			input := apptest.JSON{"role": openapi.RoleBrand, "reason": "Agreed by mail."}
			f.moderator.Put(t, "/staff/members/"+leader.ID.String()+"/role", input).RequireSuccess(t)
		},
		"deletion": func(t *testing.T, _ fixture, leader apptest.Member) {
			leader.Delete(t, "/me").RequireSuccess(t)
		},
		"purge": func(t *testing.T, f fixture, leader apptest.Member) {
			leader.Delete(t, "/me").RequireSuccess(t)
			f.RunJobs(t)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			f.createMemberWithXP(t, 25)

			hideLeader(t, f, f.createMemberWithXP(t, 25))

			assert.Equal(t, 2, getOwnRank(t, f.member))
		})
	}
}

func TestXPEarnedDuringOptOutCountsAfterOptIn(t *testing.T) {
	f := createFixture(t)
	f.grantXP(t, f.member, 15)
	leader := f.createMemberWithXP(t, 10)
	leader.UpdateProfile(t, apptest.JSON{"hiddenFromLeaderboard": true})
	f.grantXP(t, leader, 10)

	leader.UpdateProfile(t, apptest.JSON{"hiddenFromLeaderboard": false})

	assert.Equal(t, 2, getOwnRank(t, f.member))
}
