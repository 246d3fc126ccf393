package chat_test

import (
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestHistoryPagesWithoutGapOrRepeat(t *testing.T) {
	f := createGroup(t)
	f.insertMessages(t, 90)
	var expected []string
	for number := 90; number > 0; number-- {
		expected = append(expected, strconv.Itoa(number))
	}

	assert.Equal(t, expected, listTexts(f.reader.ListMessages(t, f.chatID)))
}

func TestCatchUpReturnsDeletionThenNewMessage(t *testing.T) {
	f := createDirectChat(t)
	f.sendText(t, "m0")
	first := f.sendText(t, "m1")
	cached := apptest.Decode[openapi.MessagePage](t, f.reader.Get(t, f.path+"/messages"))
	f.deleteMessage(t, first)
	f.sendText(t, "m2")

	messages := f.listChanges(t, f.reader, cached.ChangeSequenceNumber).Messages

	require.Len(t, messages, 2)
	assert.Equal(t, first.ID, messages[0].ID)
	assert.True(t, messages[0].DeletedForAll)
	assert.Equal(t, []string{"m2"}, listTexts(messages))
}

func TestCatchUpContinuesAfterFullPage(t *testing.T) {
	f := createGroup(t)
	f.insertMessages(t, 202)
	first := f.listChanges(t, f.reader, 0)
	require.True(t, first.HasMore)

	second := f.listChanges(t, f.reader, first.ChangeSequenceNumber)

	assert.Equal(t, []string{"201", "202"}, listTexts(second.Messages))
	assert.False(t, second.HasMore)
}

func TestCatchUpReturnsSeenMarks(t *testing.T) {
	f := createDirectChat(t)
	message := f.sendText(t, "Hello")

	f.markSeen(t, message.SequenceNumber)

	changes := f.listChanges(t, f.sender, message.ChangeSequenceNumber)
	assert.Equal(t, message.SequenceNumber, findSeenNumber(changes.SeenMarks, f.reader))
}

func TestCatchUpDropsMessageThatModerationRemoved(t *testing.T) {
	f := createDirectChat(t)
	message := f.sendText(t, "Spam")

	_, err := f.App.Chats.SetMessageStatus(f.DB, message.ID, openapi.ContentStatusRemoved)

	require.NoError(t, err)
	changes := f.listChanges(t, f.reader, message.ChangeSequenceNumber)
	assert.Equal(t, []uuid.UUID{message.ID}, changes.RemovedMessageIds)
	assert.Empty(t, changes.Messages)
}
