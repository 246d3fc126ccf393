package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/chat"
	"sepal/server/internal/openapi"
)

func TestConcurrentOpeningCreatesOneChatPerPair(t *testing.T) {
	f := createMembers(t)
	pair := []apptest.Member{f.sender, f.reader}

	apptest.RunConcurrently(8, func(index int) { pair[index%2].OpenDirectChat(t, pair[1-index%2].ID) })

	assert.Equal(t, 1, f.CountRows(t, "chats"))
}

func TestDirectChatWithOneselfIsRefused(t *testing.T) {
	member := apptest.NewServer(t).CreateMember(t)

	response := member.Post(
		t,
		"/chats",
		openapi.ChatInput{Type: openapi.ChatTypeDirect, MemberIds: []uuid.UUID{member.ID}},
	)

	assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "memberIds")
}

func TestEmptyDirectChatIsListedOnlyForItsOpener(t *testing.T) {
	f := createDirectChat(t)

	assert.Len(t, f.sender.ListChats(t, openapi.ChatFilterAll), 1)
	assert.Empty(t, f.reader.ListChats(t, openapi.ChatFilterAll))
	assert.Empty(t, f.reader.ListChats(t, openapi.ChatFilterRequests))
}

func TestFirstMessageOfStrangerIsRequest(t *testing.T) {
	f := createStrangerChat(t)

	f.sendText(t, "Hello")

	assert.Empty(t, f.reader.ListChats(t, openapi.ChatFilterAll))
	assert.True(t, f.reader.ListChats(t, openapi.ChatFilterRequests)[0].IsRequest)
	assert.Equal(t, openapi.ChatCounts{RequestCount: 1}, f.reader.CountChats(t))
}

func TestFirstMessageOfFollowedMemberIsNoRequest(t *testing.T) {
	f := createStrangerChat(t)
	f.reader.FollowUser(t, f.sender.ID)

	f.sendText(t, "Hello")

	assert.Equal(t, openapi.ChatCounts{BadgeCount: 1, UnreadCount: 1}, f.reader.CountChats(t))
}

func TestRequestHidesSeenMarkFromSender(t *testing.T) {
	f := createStrangerChat(t)

	f.markSeen(t, f.sendText(t, "Hello").SequenceNumber)

	assert.Zero(t, findSeenNumber(f.sender.GetChat(t, f.chatID).SeenMarks, f.reader))
	assert.Empty(t, f.listEvents(f.sender, chat.EventMessageSeen))
}

func TestAcceptingRequestRevealsSeenMark(t *testing.T) {
	f := createStrangerChat(t)
	message := f.sendText(t, "Hello")
	f.markSeen(t, message.SequenceNumber)

	f.reader.Put(t, f.path+"/request", nil).RequireSuccess(t)

	assert.Equal(t, message.SequenceNumber, findSeenNumber(f.sender.GetChat(t, f.chatID).SeenMarks, f.reader))
}

func TestReplyAcceptsRequest(t *testing.T) {
	f := createStrangerChat(t)
	f.sendText(t, "Hello")

	f.reader.SendMessage(t, f.chatID, "Hi")

	assert.False(t, f.reader.GetChat(t, f.chatID).Chat.IsRequest)
}

func TestDeclinedRequestStaysHiddenAfterAnotherMessage(t *testing.T) {
	f := createStrangerChat(t)
	f.sendText(t, "Hello")
	f.reader.Delete(t, f.path+"/request").RequireSuccess(t)

	f.sendText(t, "Hello again")

	assert.Zero(t, f.reader.CountChats(t))
	assert.Len(t, f.listEvents(f.reader, chat.EventMessageNew), 1)
}

func TestMessageSendsPush(t *testing.T) {
	f := createDirectChat(t)
	token := f.reader.EnablePush(t)

	f.sendText(t, "Hello")

	assert.Len(t, f.DeliverPushes(t, token), 1)
}

func TestRequestSendsNoPush(t *testing.T) {
	f := createStrangerChat(t)
	token := f.reader.EnablePush(t)

	f.sendText(t, "Hello")

	assert.Empty(t, f.DeliverPushes(t, token))
}

func TestMutedChatSendsNoPush(t *testing.T) {
	f := createGroup(t)
	token := f.reader.EnablePush(t)
	f.reader.Put(t, f.path+"/mute", nil).RequireSuccess(t)

	f.sendText(t, "Hello")

	assert.Empty(t, f.DeliverPushes(t, token))
}
