package chat_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func TestDeletionErasesTextAndCardInDatabase(t *testing.T) {
	f := createDirectChat(t)
	input := f.buildShare(t, 1)
	input.Text = new("Secret")

	f.deleteMessage(t, apptest.Decode[openapi.ShareResult](t, f.sender.Post(t, "/shares", input)).Items[0])

	var stored model.Message
	require.NoError(t, f.DB.Take(&stored).Error)
	assert.Empty(t, stored.Text)
	assert.Nil(t, stored.CardID)
}

func TestDeletionClearsPreviewUnreadCountAndTag(t *testing.T) {
	f := createDirectChat(t)

	f.deleteMessage(t, f.sendText(t, "@"+f.reader.Handle))

	listed := f.reader.ListChats(t, openapi.ChatFilterAll)[0]
	assert.True(t, listed.LastMessage.DeletedForAll)
	assert.Zero(t, listed.UnreadCount)
	assert.Empty(t, f.reader.ListChats(t, openapi.ChatFilterTags))
}

func TestRepeatedDeletionChangesNothing(t *testing.T) {
	f := createDirectChat(t)
	erased := f.deleteMessage(t, f.sendText(t, "Oops"))

	assert.Equal(t, erased, f.deleteMessage(t, erased))
}

func TestOnlySenderDeletesMessage(t *testing.T) {
	f := createDirectChat(t)
	input := openapi.MessageDeletionInput{ChatID: f.chatID, MessageID: f.sendText(t, "Mine").ID}

	_, err := f.App.Chats.DeleteMessage(t.Context(), f.reader.ID, input)

	assert.Equal(t, apperror.Forbidden, apperror.ConvertError(err).Kind)
}

// purgeSender erases the sender's messages and deletes the user row, as account deletion does.
func (f fixture) purgeSender(t *testing.T) {
	t.Helper()
	_, err := f.App.Chats.EraseMember(f.DB, f.sender.ID)
	require.NoError(t, err)
	require.NoError(t, f.DB.Delete(&model.User{ID: f.sender.ID}).Error)
}

func TestDeletedSenderLeavesNoBadge(t *testing.T) {
	f := createGroup(t)
	f.sendText(t, "To the group")
	f.sender.SendMessage(t, f.sender.OpenDirectChat(t, f.reader.ID).ID, "To you")

	f.purgeSender(t)

	assert.Zero(t, f.reader.CountChats(t))
	assert.Equal(t, []uuid.UUID{f.chatID}, listChatIDs(f.reader.ListChats(t, openapi.ChatFilterAll)))
}

func TestCatchUpDropsMessagesOfDeletedSender(t *testing.T) {
	f := createGroup(t)
	first, second := f.sendText(t, "One"), f.sendText(t, "Two")

	f.purgeSender(t)

	assert.Equal(
		t,
		[]uuid.UUID{first.ID, second.ID},
		f.listChanges(t, f.reader, second.ChangeSequenceNumber).RemovedMessageIds,
	)
}

func TestAccountDeletionErasesMessagesInGroupThatSenderLeft(t *testing.T) {
	f := createGroup(t)
	f.sendText(t, "Secret")
	f.reader.SendMessage(t, f.chatID, "Kept")
	f.sender.Delete(t, f.path+"/members/"+f.sender.ID.String()).RequireSuccess(t)

	f.purgeSender(t)

	var texts []string
	require.NoError(t, f.DB.Table("messages").Order("sequence_number").Pluck("text", &texts).Error)
	assert.Equal(t, []string{"", "Kept"}, texts)
}

func TestAccountDeletionTransfersAdmin(t *testing.T) {
	f := createGroup(t)

	f.purgeSender(t)

	assert.Len(t, listAdminIDs(f.reader.GetChat(t, f.chatID)), 1)
}
