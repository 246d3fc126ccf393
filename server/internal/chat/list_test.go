package chat_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func TestNewMessageMovesChatToTop(t *testing.T) {
	f := createDirectChat(t)
	group := f.sender.CreateGroup(t, f.reader.ID)
	f.Clock.Advance(time.Minute)

	f.sendText(t, "Hello")

	assert.Equal(t, []uuid.UUID{f.chatID, group.ID}, listChatIDs(f.reader.ListChats(t, openapi.ChatFilterAll)))
}

func TestGroupsFilterOmitsDirectChats(t *testing.T) {
	f := createGroup(t)
	f.sender.OpenDirectChat(t, f.reader.ID)

	assert.Equal(t, []uuid.UUID{f.chatID}, listChatIDs(f.sender.ListChats(t, openapi.ChatFilterGroups)))
}

func TestTagsFilterListsChatForMentionedMemberOnly(t *testing.T) {
	f := createGroup(t)

	f.sendText(t, "@"+strings.ToUpper(f.reader.Handle)+" which soil?")

	assert.Len(t, f.reader.ListChats(t, openapi.ChatFilterTags), 1)
	assert.Empty(t, f.third.ListChats(t, openapi.ChatFilterTags))
}

func TestSearchMatchesNamesAsPeopleTypeThem(t *testing.T) {
	f := createGroup(t)
	peer := f.CreateMember(t, func(user *model.User) { user.DisplayName = "Jürgen Groß" })
	directChatID := f.sender.OpenDirectChat(t, peer.ID).ID

	for query, expected := range map[string][]uuid.UUID{
		" balcony  CLUB": {f.chatID}, "jurgen": {directChatID}, "@" + peer.Handle: {directChatID}, "%": nil,
	} {
		chats := apptest.ListAll[openapi.Chat](t, f.sender.Client, "/chats?query="+url.QueryEscape(query))

		assert.Equal(t, expected, listChatIDs(chats), query)
	}
}

func TestChatPageTakesAtMostFiveStatements(t *testing.T) {
	f := createDirectChat(t)
	f.sender.Post(t, "/shares", f.buildShare(t, 10)).RequireSuccess(t)

	statementCount := f.CountStatements(func() { f.reader.Get(t, "/chats").RequireSuccess(t) })

	assert.LessOrEqual(t, statementCount, 5)
}

func TestUnreadCountCoversMessagesAfterSeenMark(t *testing.T) {
	f := createGroup(t)
	f.insertMessages(t, 5)

	f.markSeen(t, 3)

	assert.Equal(t, 2, f.reader.ListChats(t, openapi.ChatFilterUnread)[0].UnreadCount)
}

func TestUnreadCountStopsAtOneHundred(t *testing.T) {
	f := createGroup(t)

	f.insertMessages(t, 150)

	assert.Equal(t, 100, f.reader.GetChat(t, f.chatID).Chat.UnreadCount)
}

func TestSendingLeavesEarlierMessagesUnread(t *testing.T) {
	f := createDirectChat(t)
	f.sendText(t, "Hello")

	f.reader.SendMessage(t, f.chatID, "Written offline")

	assert.Equal(t, 1, f.reader.GetChat(t, f.chatID).Chat.UnreadCount)
}

func TestSeenMarkNeverMovesBack(t *testing.T) {
	f := createGroup(t)
	f.insertMessages(t, 2)
	f.markSeen(t, 2)

	f.markSeen(t, 1)

	assert.Zero(t, f.reader.CountChats(t))
}

func TestSeenMarkCannotCoverFutureMessages(t *testing.T) {
	f := createGroup(t)
	f.markSeen(t, 1000)

	f.sendText(t, "Hello")

	assert.Equal(t, 1, f.reader.CountChats(t).BadgeCount)
}

func TestMutedChatIsUnreadWithoutBadge(t *testing.T) {
	f := createDirectChat(t)
	f.sendText(t, "Hello")

	f.reader.Put(t, f.path+"/mute", nil).RequireSuccess(t)

	assert.Equal(t, openapi.ChatCounts{UnreadCount: 1}, f.reader.CountChats(t))
}
