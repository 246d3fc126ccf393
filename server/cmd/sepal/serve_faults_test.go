package main

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/dev/faulttest"
	"sepal/server/internal/database"
	"sepal/server/internal/media/mediatest"
	"sepal/server/internal/openapi"
)

const (
	writerCount           = 6
	writeCountBeforeFault = 20
)

// interruptedWrites records concurrent messages to one chat. Each message's text is its client id.
type interruptedWrites struct {
	sender apptest.Member
	chatID uuid.UUID
	// Each writer's last client id is the unacknowledged one, which got that writer's failure status.
	clientIDs       [writerCount][]string
	failureStatuses [writerCount]int
}

// interruptWrites calls injectFault while writers send messages, and returns once each has had a failure.
func interruptWrites(t *testing.T, deployment *faulttest.Deployment, injectFault func()) *interruptedWrites {
	sender := deployment.CreateMember(t)
	writes := &interruptedWrites{sender: sender, chatID: sender.OpenDirectChat(t, sender.CreateBuddy(t).ID).ID}
	var writeCount atomic.Int64
	var writers sync.WaitGroup
	for index := range writerCount {
		writers.Go(func() {
			for writes.failureStatuses[index] < http.StatusBadRequest {
				clientID := uuid.NewString()
				writes.clientIDs[index] = append(writes.clientIDs[index], clientID)
				writes.failureStatuses[index] = writes.sendMessage(t, clientID).Status
				writeCount.Add(1)
			}
		})
	}
	faulttest.WaitUntil(t, "writes are running", func() bool { return writeCount.Load() >= writeCountBeforeFault })
	injectFault()
	writers.Wait()
	return writes
}

func (w *interruptedWrites) sendMessage(t *testing.T, clientID string) apptest.Response {
	return w.sender.Post(t, "/messages", openapi.MessageInput{ChatID: w.chatID, ClientID: clientID, Text: &clientID})
}

// assertStoredOnceAfterRetry repeats only the unacknowledged messages, as the app's outbox does.
func (w *interruptedWrites) assertStoredOnceAfterRetry(t *testing.T) {
	for _, clientIDs := range w.clientIDs {
		faulttest.WaitUntil(t, "the retry succeeds", func() bool {
			return w.sendMessage(t, clientIDs[len(clientIDs)-1]).Status < http.StatusBadRequest
		})
	}
	var storedTexts []string
	for _, message := range w.sender.ListMessages(t, w.chatID) {
		storedTexts = append(storedTexts, *message.Text)
	}
	assert.ElementsMatch(t, slices.Concat(w.clientIDs[:]...), storedTexts)
}

func waitForFailedJob(t *testing.T, instance *faulttest.Instance) {
	faulttest.WaitUntil(
		t,
		"a job has failed",
		func() bool { return strings.Contains(instance.Logs.String(), `"job failed"`) },
	)
}

func TestKilledServerLosesAndDoublesNoWrite(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	instance := deployment.StartInstance(t)

	writes := interruptWrites(t, deployment, func() { instance.SendSignal(t, syscall.SIGKILL) })
	deployment.StartInstance(t)

	writes.assertStoredOnceAfterRetry(t)
}

func TestPostgreSQLRestartLosesAndDoublesNoWrite(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)

	writes := interruptWrites(t, deployment, deployment.PostgreSQL.StartOutage)
	deployment.PostgreSQL.EndOutage()

	writes.assertStoredOnceAfterRetry(t)
}

func TestPostgreSQLOutageAnswers503ToRunningAndNewRequests(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)

	writes := interruptWrites(t, deployment, deployment.PostgreSQL.StartOutage)

	assert.Equal(t, []int{http.StatusServiceUnavailable}, slices.Compact(writes.failureStatuses[:]))
	refusal := writes.sender.Get(t, "/me").RequireRefusal(t, http.StatusServiceUnavailable)
	assert.Equal(t, "Sepal isn’t available right now. Please try again in a moment.", refusal.Message)
}

func TestPostingAndReadingWorkWithoutRedis(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)
	author := deployment.CreateMember(t)
	reader := author.CreateBuddy(t)

	deployment.Redis.StartOutage()
	reader.CreateComment(t, author.CreatePost(t).ID, "Lovely light")

	assert.Len(t, reader.ListFeedPosts(t, openapi.FeedBuddies), 1)
}

func TestJobFinishesAfterRedisOutage(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	instance := deployment.StartInstance(t)
	deployment.Redis.StartOutage()
	deployment.SignUp(t, "mia@sepal.example")
	faulttest.WaitUntil(
		t,
		"the dispatch has failed",
		func() bool { return strings.Contains(instance.Logs.String(), "job dispatch failed") },
	)

	deployment.Redis.EndOutage()
	deployment.WaitForJobs(t)

	assert.EqualValues(t, 1, deployment.MailCount.Load())
}

func TestDispatchedJobFinishesWhenRedisReturnsEmpty(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)
	deployment.PauseJobQueue(t)
	deployment.SignUp(t, "mia@sepal.example")
	faulttest.WaitUntil(t, "the job is in Redis", func() bool {
		isDispatched, err := database.HasRow(deployment.DB.Table("pending_jobs").Where("attempt_count > 0"))
		return assert.NoError(t, err) && isDispatched
	})

	deployment.ReplaceRedis(t)
	deployment.WaitForJobs(t)

	assert.EqualValues(t, 1, deployment.MailCount.Load())
}

func TestMailArrivesOnceAfterSMTPOutage(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	instance := deployment.StartInstance(t)
	deployment.SMTP.StartOutage()
	deployment.SignUp(t, "mia@sepal.example")
	waitForFailedJob(t, instance)

	deployment.SMTP.EndOutage()
	deployment.WaitForJobs(t)

	assert.EqualValues(t, 1, deployment.MailCount.Load())
}

func TestPushArrivesOnceAfterPushOutage(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	instance := deployment.StartInstance(t)
	recipient := deployment.CreateMember(t)
	recipient.EnablePush(t)
	deployment.Push.StartOutage()
	deployment.CreateMember(t).FollowUser(t, recipient.ID)
	waitForFailedJob(t, instance)

	deployment.Push.EndOutage()
	deployment.WaitForJobs(t)

	assert.EqualValues(t, 1, deployment.PushCount.Load())
}

func TestFullMediaStoreStillServesFiles(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)
	uploaded := deployment.CreateMember(t).UploadImage(t)

	deployment.IsStorageFull.Store(true)

	deployment.Get(t, uploaded.URL).RequireSuccess(t)
}

func TestUploadRefusedByFullMediaStoreIsStoredOnceOnRetry(t *testing.T) {
	deployment := faulttest.NewDeployment(t)
	deployment.StartInstance(t)
	member := deployment.CreateMember(t)
	video := mediatest.BuildVideo(mediatest.VideoOptions{})
	deployment.IsStorageFull.Store(true)
	member.UploadFile(t, video).RequireRefusal(t, http.StatusServiceUnavailable)

	deployment.IsStorageFull.Store(false)
	member.UploadFile(t, video).RequireSuccess(t)

	assert.Equal(t, 1, deployment.CountRows(t, "media"))
}
