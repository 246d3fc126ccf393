package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/apperror"
	"sepal/server/internal/chat"
	"sepal/server/internal/openapi"
)

func TestRepeatedClientIDReturnsStoredGroup(t *testing.T) {
	f := createMembers(t)
	input := openapi.ChatInput{Type: openapi.ChatTypeGroup, ClientID: new("c1"), MemberIds: []uuid.UUID{f.reader.ID}}

	apptest.RunConcurrently(4, func(int) { f.sender.Post(t, "/chats", input).RequireSuccess(t) })

	assert.Equal(t, 1, f.CountRows(t, "chats"))
}

func TestGroupRefusesMemberWhoIsNoBuddy(t *testing.T) {
	f := createMembers(t)
	input := openapi.ChatInput{Type: openapi.ChatTypeGroup, MemberIds: []uuid.UUID{f.reader.ID, f.CreateMember(t).ID}}

	f.sender.Post(t, "/chats", input).RequireRefusal(t, http.StatusUnprocessableEntity)

	assert.Zero(t, f.CountRows(t, "chats"))
}

func TestGroupRefusesFiftyFirstMember(t *testing.T) {
	f := createGroup(t)
	for range 47 {
		f.addNewMember(t)
	}

	response := f.sender.Post(
		t,
		f.path+"/members",
		openapi.GroupMembersInput{MemberIds: []uuid.UUID{f.sender.CreateBuddy(t).ID}},
	)

	assert.Equal(t, "A group has room for 50 people.", response.RequireRefusal(t, http.StatusUnprocessableEntity).Message)
}

func TestOnlyAdminManagesGroup(t *testing.T) {
	f := createGroup(t)

	responses := map[string]apptest.Response{
		"rename": f.reader.Patch(t, f.path, openapi.GroupUpdate{Name: new("Mine")}),
		"add": f.reader.Post(
			t,
			f.path+"/members",
			openapi.GroupMembersInput{MemberIds: []uuid.UUID{f.reader.CreateBuddy(t).ID}},
		),
		"remove":    f.reader.Delete(t, f.path+"/members/"+f.third.ID.String()),
		"hand over": f.reader.Put(t, f.path+"/admin", openapi.GroupAdminInput{UserID: f.reader.ID}),
	}

	for action, response := range responses {
		assert.Equal(t, http.StatusForbidden, response.Status, action)
	}
}

func TestRenamingReachesMembers(t *testing.T) {
	f := createGroup(t)

	f.sender.Patch(t, f.path, openapi.GroupUpdate{Name: new(" Sunday kitchen ")}).RequireSuccess(t)

	assert.Equal(t, "Sunday kitchen", f.reader.GetChat(t, f.chatID).Chat.Name)
	assert.Equal(t, []any{openapi.ChatChangedEvent{ChatID: f.chatID}}, f.listEvents(f.reader, chat.EventChatChanged))
}

func TestMembersCanLoadGroupPicture(t *testing.T) {
	f := createGroup(t)

	f.sender.Patch(t, f.path, openapi.GroupUpdate{ImageKey: new(f.sender.UploadImage(t).Key)}).RequireSuccess(t)

	f.reader.Get(t, *f.reader.GetChat(t, f.chatID).Chat.ImageURL).RequireSuccess(t)
}

func TestHandOverLeavesOneAdmin(t *testing.T) {
	f := createGroup(t)

	f.sender.Put(t, f.path+"/admin", openapi.GroupAdminInput{UserID: f.third.ID}).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{f.third.ID}, listAdminIDs(f.reader.GetChat(t, f.chatID)))
}

func TestLeavingAdminIsSucceededByLongestStandingMember(t *testing.T) {
	f := createMembers(t)
	f = f.recordChat(f.sender.CreateGroup(t, f.reader.ID))
	f.Clock.Advance(time.Minute)
	f.addNewMember(t)

	f.sender.Delete(t, f.path+"/members/"+f.sender.ID.String()).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{f.reader.ID}, listAdminIDs(f.reader.GetChat(t, f.chatID)))
}

func TestLastMemberLeavingDeletesGroup(t *testing.T) {
	f := createGroup(t)
	f.sendText(t, "Bye")

	for _, member := range []apptest.Member{f.sender, f.reader, f.third} {
		member.Delete(t, f.path+"/members/"+member.ID.String()).RequireSuccess(t)
	}

	assert.Zero(t, f.CountRows(t, "chats"))
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	f := createGroup(t)

	f.sender.Delete(t, f.path+"/members/"+f.reader.ID.String()).RequireSuccess(t)

	for _, suffix := range []string{"", "/messages", "/changes?after=0"} {
		f.reader.Get(t, f.path+suffix).RequireRefusal(t, http.StatusNotFound)
	}
	f.reader.Post(t, "/messages", openapi.MessageInput{ChatID: f.chatID, ClientID: "c1", Text: new("Hi")}).
		RequireRefusal(t, http.StatusNotFound)
	assert.ErrorIs(
		t,
		f.App.Chats.MarkSeen(t.Context(), f.reader.ID, openapi.SeenInput{ChatID: f.chatID}),
		apperror.ErrNotFound,
	)
	assert.ErrorIs(
		t,
		f.App.Chats.AnnounceTyping(t.Context(), f.reader.ID, openapi.TypingInput{ChatID: f.chatID}),
		apperror.ErrNotFound,
	)
}

func TestRemovedMemberIsToldAndReceivesNoLaterMessage(t *testing.T) {
	f := createGroup(t)

	f.sender.Delete(t, f.path+"/members/"+f.reader.ID.String()).RequireSuccess(t)
	f.sendText(t, "Now we can talk")

	assert.Len(t, f.listEvents(f.reader, chat.EventChatChanged), 1)
	assert.Empty(t, f.listEvents(f.reader, chat.EventMessageNew))
}

func TestNewMemberSeesNothingEarlier(t *testing.T) {
	f := createGroup(t)
	f.sendText(t, "Kept")
	earlier := f.sendText(t, "Deleted later")

	newcomer := f.addNewMember(t)
	f.deleteMessage(t, earlier)

	assert.Empty(t, newcomer.ListMessages(t, f.chatID))
	assert.Empty(t, f.listChanges(t, newcomer, 0).Messages)
	assert.Empty(t, f.listEvents(newcomer, chat.EventMessageDeleted))
	assert.Nil(t, newcomer.GetChat(t, f.chatID).Chat.LastMessage)
	assert.Zero(t, newcomer.CountChats(t))
}

func TestBlockStopsEventsInSharedGroup(t *testing.T) {
	f := createGroup(t)
	f.third.BlockUser(t, f.reader.ID)

	f.deleteMessage(t, f.reader.SendMessage(t, f.chatID, "Hello"))
	f.markSeen(t, 2)
	require.NoError(t, f.App.Chats.AnnounceTyping(t.Context(), f.reader.ID, openapi.TypingInput{ChatID: f.chatID}))

	for _, name := range []string{chat.EventMessageNew, chat.EventMessageDeleted, chat.EventMessageSeen, chat.EventTyping} {
		assert.Len(t, f.listEvents(f.sender, name), 1, name)
		assert.Empty(t, f.listEvents(f.third, name), name)
	}
}

func TestAdminIsToldHowManyMembersAreHidden(t *testing.T) {
	f := createGroup(t)

	f.sender.BlockUser(t, f.reader.ID)
	f.third.BlockUser(t, f.sender.ID)

	assert.Equal(t, new(2), f.sender.GetChat(t, f.chatID).HiddenMemberCount)
}

func TestHiddenMemberCountIsOmittedForOtherMembers(t *testing.T) {
	f := createGroup(t)

	f.third.BlockUser(t, f.reader.ID)

	assert.Nil(t, f.reader.GetChat(t, f.chatID).HiddenMemberCount)
}

func TestAdminRemovesOnlyHiddenMembers(t *testing.T) {
	f := createGroup(t)
	f.third.BlockUser(t, f.sender.ID)

	f.sender.Delete(t, f.path+"/hidden-members").RequireSuccess(t)

	f.third.Get(t, f.path).RequireRefusal(t, http.StatusNotFound)
	f.reader.Get(t, f.path).RequireSuccess(t)
}

func TestRemovingHiddenMembersRequiresAdmin(t *testing.T) {
	f := createGroup(t)
	f.reader.BlockUser(t, f.third.ID)

	f.reader.Delete(t, f.path+"/hidden-members").RequireRefusal(t, http.StatusForbidden)
}

func TestGroupNameIsStoredOnOneLine(t *testing.T) {
	f := createGroup(t)

	f.sender.Patch(t, f.path, apptest.JSON{"name": "Balcony\n\n crew"}).RequireSuccess(t)

	assert.Equal(t, "Balcony crew", f.reader.GetChat(t, f.chatID).Chat.Name)
}
