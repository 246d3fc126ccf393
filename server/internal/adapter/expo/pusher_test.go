package expo_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/notification"
)

// fixture is a server whose queue holds one push, about a follow, for the mock service.
type fixture struct {
	server   *apptest.Server
	mock     *mockService
	follower apptest.Member
	token    string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	mock := startMockService(t)
	server := apptest.NewServer(t, func(setup *apptest.Setup) { setup.Pusher = mock.pusher })
	recipient, follower := server.CreateMember(t), server.CreateMember(t)
	token := recipient.EnablePush(t)
	follower.FollowUser(t, recipient.ID)
	return fixture{server: server, mock: mock, follower: follower, token: token}
}

func TestJobSendsTheMessageInExposFormat(t *testing.T) {
	f := createFixture(t)

	f.server.RunJobs(t)

	expected := apptest.JSON{
		"to":        f.token,
		"body":      "You have a new notification",
		"sound":     "default",
		"priority":  "high",
		"channelId": "default",
		"data":      apptest.JSON{"kind": "profile", "id": f.follower.ID.String()},
	}
	assert.Equal(t, [][]apptest.JSON{{expected}}, f.mock.batches)
}

func TestUnregisteredDeviceInATicketDeletesTheToken(t *testing.T) {
	f := createFixture(t)
	f.mock.ticketErrors[f.token] = notification.DeviceNotRegistered

	f.server.RunJobs(t)

	assert.Zero(t, f.server.CountRows(t, "push_tokens"))
}

func TestUnregisteredDeviceInAReceiptDeletesTheTokenAfterFifteenMinutes(t *testing.T) {
	f := createFixture(t)
	f.mock.receiptErrors[f.token] = notification.DeviceNotRegistered
	f.server.RunJobs(t)
	require.Equal(t, 1, f.server.CountRows(t, "push_tokens"))

	f.server.Clock.Advance(15 * time.Minute)
	f.server.RunJobs(t)

	assert.Zero(t, f.server.CountRows(t, "push_tokens"))
}

func TestOtherDeliveryErrorIsLoggedAndKeepsTheToken(t *testing.T) {
	f := createFixture(t)
	f.mock.ticketErrors[f.token] = "InvalidCredentials"

	f.server.RunJobs(t)

	assert.Contains(t, f.server.Logs.String(), "InvalidCredentials")
	assert.Equal(t, 1, f.server.CountRows(t, "push_tokens"))
}

func TestRateLimitedJobStaysQueued(t *testing.T) {
	f := createFixture(t)
	f.mock.status = http.StatusTooManyRequests

	err := f.server.App.Jobs.RunDueJobs(t.Context())

	require.ErrorContains(t, err, "status 429")
	assert.Equal(t, 1, f.server.CountRows(t, "pending_jobs"))
}

func TestMessagesAreSentInBatchesOfOneHundred(t *testing.T) {
	mock := startMockService(t)

	tickets, err := mock.pusher.SendMessages(t.Context(), make([]notification.PushMessage, 101))

	require.NoError(t, err)
	assert.Len(t, tickets, 101)
	assert.Len(t, mock.batches[0], 100)
}
