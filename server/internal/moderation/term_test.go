package moderation_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func (f fixture) addTerm(t *testing.T, term string) apptest.Response {
	t.Helper()
	return f.moderator.Post(t, "/staff/terms", openapi.ModerationTermInput{Term: term, Reason: "Seen in offers."})
}

func TestTermMatchesWholeWordsWhateverCaseAndAccents(t *testing.T) {
	f := newFixture(t)
	f.addTerm(t, " Große  Tüte ").RequireSuccess(t)
	post := f.author.CreatePost(t)
	expectedMatches := map[string]bool{
		"Eine GROSSE TUTE!": true, "#große_tüte": true, "gro\u200bße\ntu\u0308te": true,
		"Große Tüten": false, "Riesengroße Tüte": false, "Tüte, große": false, "🌱": false,
	}

	for commentText, expected := range expectedMatches {
		comment := f.author.CreateComment(t, post.ID, commentText)
		assert.Equal(t, expected, slices.Contains(f.listQueueTargetIDs(t, ""), comment.ID), commentText)
	}
}

func TestMatchingPostIsQueuedAndStaysVisible(t *testing.T) {
	f := newFixture(t)
	f.addTerm(t, "price list").RequireSuccess(t)

	post := f.author.CreatePost(t, apptest.WithCaption("Ask for my price list"))

	assert.Equal(t, []string{"price list"}, f.moderator.ListOpenCases(t)[0].MatchedTerms)
	assert.True(t, f.isPostPublic(t, post))
}

func TestEditedCaptionIsScreened(t *testing.T) {
	f := newFixture(t)
	f.addTerm(t, "price list").RequireSuccess(t)
	post := f.author.CreatePost(t)

	f.author.Patch(t, "/posts/"+post.ID.String(), apptest.JSON{"caption": "Price list below"}).RequireSuccess(t)

	assert.Equal(t, []uuid.UUID{post.ID}, f.listQueueTargetIDs(t, ""))
}

func TestEquivalentTermIsRefused(t *testing.T) {
	f := newFixture(t)
	f.addTerm(t, "Café").RequireSuccess(t)

	f.addTerm(t, "CAFE").RequireRefusal(t, http.StatusConflict)

	assert.Len(t, apptest.ListAll[openapi.ModerationTerm](t, f.moderator.Client, "/staff/terms"), 1)
}

func TestDeletedTermNoLongerMatches(t *testing.T) {
	f := newFixture(t)
	term := apptest.Decode[openapi.ModerationTerm](t, f.addTerm(t, "offer"))

	f.moderator.Post(t, "/staff/terms/"+term.ID.String()+"/delete", apptest.JSON{"reason": "Too broad."}).
		RequireSuccess(t)
	f.author.CreatePost(t, apptest.WithCaption("An offer"))

	assert.Empty(t, f.moderator.ListOpenCases(t))
}
