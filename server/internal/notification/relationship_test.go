package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sepal/server/internal/openapi"
)

func TestUnfollowRemovesTheRow(t *testing.T) {
	f := createFixture(t)
	f.actor.FollowUser(t, f.author.ID)

	f.actor.Delete(t, "/users/"+f.author.ID.String()+"/follow").RequireSuccess(t)

	assert.Empty(t, f.author.ListNotifications(t))
}

func TestBuddyRequestRowCarriesTheOpenRequest(t *testing.T) {
	f := createFixture(t)

	f.actor.AddBuddy(t, f.author.ID)

	assert.Equal(t, openapi.BuddyStateIncoming, getOnlyNotification(t, f.author).Actors[0].Relationship.Buddy)
}

func TestAcceptanceNotifiesTheRequester(t *testing.T) {
	f := createFixture(t)
	f.actor.AddBuddy(t, f.author.ID)

	f.author.AddBuddy(t, f.actor.ID)

	assert.Equal(t, openapi.NotificationKindBuddyAccepted, getOnlyNotification(t, f.actor).Kind)
}

func TestDeclineLeavesNoRowOnEitherSide(t *testing.T) {
	f := createFixture(t)
	f.actor.AddBuddy(t, f.author.ID)

	f.author.RemoveBuddy(t, f.actor.ID)

	assert.Empty(t, f.author.ListNotifications(t))
	assert.Empty(t, f.actor.ListNotifications(t))
}

func TestRepeatedBuddyRequestNotifiesAgainOnlyAfterADay(t *testing.T) {
	for delay, expectedCount := range map[time.Duration]int{23 * time.Hour: 0, 24 * time.Hour: 1} {
		t.Run(delay.String(), func(t *testing.T) {
			f := createFixture(t)
			f.actor.AddBuddy(t, f.author.ID)
			markRead(t, f.author, getOnlyNotification(t, f.author))
			f.actor.RemoveBuddy(t, f.author.ID)
			f.server.Clock.Advance(delay)

			f.actor.AddBuddy(t, f.author.ID)

			assert.Equal(t, expectedCount, f.author.CountUnreadNotifications(t))
		})
	}
}
