package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/chat"
	"sepal/server/internal/openapi"
)

func TestRepeatedClientIDStoresAndEmitsOneMessage(t *testing.T) {
	f := createDirectChat(t)
	input := openapi.MessageInput{ChatID: f.chatID, ClientID: "c1", Text: new("Hello")}

	apptest.RunConcurrently(4, func(int) { f.sender.Post(t, "/messages", input).RequireSuccess(t) })

	assert.Len(t, f.reader.ListMessages(t, f.chatID), 1)
	assert.Len(t, f.listEvents(f.reader, chat.EventMessageNew), 1)
}

func TestTwoSendersMayUseOneClientID(t *testing.T) {
	f := createGroup(t)
	input := openapi.MessageInput{ChatID: f.chatID, ClientID: "c1", Text: new("Hello")}

	f.sender.Post(t, "/messages", input).RequireSuccess(t)
	f.reader.Post(t, "/messages", input).RequireSuccess(t)

	assert.Len(t, f.third.ListMessages(t, f.chatID), 2)
}

func TestConcurrentMessagesGetConsecutiveSequenceNumbers(t *testing.T) {
	f := createDirectChat(t)
	sequenceNumbers := make([]int64, 6)

	apptest.RunConcurrently(6, func(index int) { sequenceNumbers[index] = f.sendText(t, "Hello").SequenceNumber })

	assert.ElementsMatch(t, []int64{1, 2, 3, 4, 5, 6}, sequenceNumbers)
}

func TestTextLimitCountsPerceivedCharacters(t *testing.T) {
	f := createDirectChat(t)
	text := strings.Repeat("👩‍🌾", 4000)

	assert.Equal(t, text, *f.sendText(t, text).Text)
}

func TestBlankOrOversizedTextIsRefused(t *testing.T) {
	f := createDirectChat(t)

	for _, text := range []string{" \n", strings.Repeat("a", 4001)} {
		response := f.sender.Post(t, "/messages", openapi.MessageInput{ChatID: f.chatID, ClientID: "c1", Text: &text})

		assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "text")
	}
}

// buildShare returns a share of a new post to the fixture's chat and to new groups, chatCount in all.
func (f fixture) buildShare(t *testing.T, chatCount int) openapi.ShareInput {
	post := f.sender.CreatePost(t, apptest.WithBuddiesAudience)
	input := openapi.ShareInput{
		ClientID: "c1",
		Card:     openapi.ContentRef{Kind: openapi.ContentKindPost, ID: post.ID},
		ChatIds:  []uuid.UUID{f.chatID},
	}
	for range chatCount - 1 {
		input.ChatIds = append(input.ChatIds, f.sender.CreateGroup(t, f.reader.ID).ID)
	}
	return input
}

func TestRepeatedShareLeavesOneCardInEachOfTenChats(t *testing.T) {
	f := createDirectChat(t)
	input := f.buildShare(t, 10)

	apptest.RunConcurrently(2, func(int) { f.sender.Post(t, "/shares", input).RequireSuccess(t) })

	for _, chatID := range input.ChatIds {
		messages := f.reader.ListMessages(t, chatID)
		require.Len(t, messages, 1)
		assert.Equal(t, input.Card.ID, messages[0].Card.ID)
	}
}

func TestShareToElevenChatsIsRefused(t *testing.T) {
	f := createDirectChat(t)

	response := f.sender.Post(t, "/shares", f.buildShare(t, 11))

	assert.Contains(t, response.RequireRefusal(t, http.StatusUnprocessableEntity).Fields, "chatIds")
}

func TestShareWithOneUnavailableChatReachesNone(t *testing.T) {
	f := createDirectChat(t)
	input := f.buildShare(t, 1)
	input.ChatIds = append(input.ChatIds, uuid.Max)

	f.sender.Post(t, "/shares", input).RequireRefusal(t, http.StatusNotFound)

	assert.Zero(t, f.CountRows(t, "messages"))
	assert.Empty(t, f.listEvents(f.reader, chat.EventMessageNew))
}

func TestShareOfHiddenContentIsRefused(t *testing.T) {
	f := createGroup(t)
	f.reader.RemoveBuddy(t, f.sender.ID)

	f.reader.Post(t, "/shares", f.buildShare(t, 1)).RequireRefusal(t, http.StatusNotFound)

	assert.Zero(t, f.CountRows(t, "messages"))
}

func TestRepeatedShareSucceedsAfterItsTargetIsDeleted(t *testing.T) {
	f := createDirectChat(t)
	input := f.buildShare(t, 1)
	f.sender.Post(t, "/shares", input).RequireSuccess(t)
	f.sender.Delete(t, "/posts/"+input.Card.ID.String()).RequireSuccess(t)

	f.sender.Post(t, "/shares", input).RequireSuccess(t)
}

func TestEventResolvesCardForEachReader(t *testing.T) {
	f := createGroup(t)
	f.third.RemoveBuddy(t, f.sender.ID)

	f.sender.Post(t, "/shares", f.buildShare(t, 1)).RequireSuccess(t)

	assert.NotNil(t, f.listEvents(f.reader, chat.EventMessageNew)[0].(openapi.Message).Card.Preview)
	assert.Nil(t, f.listEvents(f.third, chat.EventMessageNew)[0].(openapi.Message).Card.Preview)
}

func TestCardOfPostNamesItsAuthor(t *testing.T) {
	f := createDirectChat(t)

	f.sender.Post(t, "/shares", f.buildShare(t, 1)).RequireSuccess(t)

	card := f.listEvents(f.reader, chat.EventMessageNew)[0].(openapi.Message).Card
	assert.Equal(t, &f.sender.ID, card.Preview.AuthorID)
}

func TestCardOfPublicSpotNamesNoAuthor(t *testing.T) {
	f := createDirectChat(t)
	input := f.buildShare(t, 1)
	publicSpot := f.sender.CreateSpot(t, apptest.WithPublicVisibility)
	input.Card = openapi.ContentRef{Kind: openapi.ContentKindSpot, ID: publicSpot.ID}

	f.sender.Post(t, "/shares", input).RequireSuccess(t)

	card := f.listEvents(f.reader, chat.EventMessageNew)[0].(openapi.Message).Card
	assert.Nil(t, card.Preview.AuthorID)
}
