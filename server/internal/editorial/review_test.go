package editorial_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestSubmissionIsReadableOnlyOncePublished(t *testing.T) {
	f := newFixture(t)
	submission, reader := f.createSubmission(t), f.CreateMember(t)
	reader.Get(t, "/articles/"+submission.ID.String()).RequireRefusal(t, http.StatusNotFound)

	f.moderator.PublishWork(t, submission)

	assert.Equal(t, "Original", reader.GetArticle(t, submission.ID).Title)
}

func TestAuthorCannotPublish(t *testing.T) {
	f := newFixture(t)
	submission := f.createSubmission(t)

	f.author.Post(t, buildStaffPath(submission)+"/publish", buildDecision(submission)).
		RequireRefusal(t, http.StatusForbidden)
}

func TestStaffSeeSubmissionsButNotDrafts(t *testing.T) {
	f := newFixture(t)
	draft, submission := f.createDraft(t), f.createSubmission(t)

	assert.Equal(t, []uuid.UUID{submission.ID}, listWorkIDs(t, f.moderator, "/staff/works"))
	f.moderator.Get(t, buildStaffPath(draft)).RequireRefusal(t, http.StatusNotFound)
}

func TestStaffListAppliesEachFilter(t *testing.T) {
	f := newFixture(t)
	submission := f.createSubmission(t)
	f.moderator.PublishStaffWork(t, apptest.BuildRecipeContent("Pesto"))

	for _, filter := range []string{
		"status=review", "kind=article", "section=basics", "query=ORIG", "query=@" + f.author.Handle,
	} {
		assert.Equal(t, []uuid.UUID{submission.ID}, listWorkIDs(t, f.moderator, "/staff/works?"+filter), filter)
	}
}

func TestWithdrawnSubmissionCannotBePublished(t *testing.T) {
	f := newFixture(t)
	previewed := f.createSubmission(t)

	f.author.Delete(t, buildOwnPath(previewed)+"/submission").RequireSuccess(t)

	assert.Equal(
		t,
		"not_in_review",
		getConflictCode(t, f.moderator.Post(t, buildStaffPath(previewed)+"/publish", buildDecision(previewed))),
	)
}

func TestSubmissionChangedAfterPreviewIsNotPublished(t *testing.T) {
	f := newFixture(t)
	previewed := f.createSubmission(t)
	f.author.Delete(t, buildOwnPath(previewed)+"/submission").RequireSuccess(t)

	f.author.SubmitWork(t, decodeWork(t, f.saveTitle(t, previewed, "Edited")))

	assert.Equal(
		t,
		"version_conflict",
		getConflictCode(t, f.moderator.Post(t, buildStaffPath(previewed)+"/publish", buildDecision(previewed))),
	)
}

func TestConcurrentDecisionsTakeEffectOnce(t *testing.T) {
	f := newFixture(t)
	submission := f.createSubmission(t)
	actions := []string{"/publish", "/return", "/publish", "/return"}

	apptest.RunConcurrently(len(actions), func(index int) {
		f.moderator.Post(t, buildStaffPath(submission)+actions[index], buildDecision(submission))
	})

	assert.Equal(t, 1, f.CountRows(t, "audit_entries"))
}

func TestPublishedRevisionStaysUntilTheEditIsApproved(t *testing.T) {
	f := newFixture(t)
	submission := f.author.SubmitWork(t, decodeWork(t, f.saveTitle(t, f.createPublishedWork(t), "Edited")))
	assert.Equal(t, "Original", f.author.GetArticle(t, submission.ID).Title)

	f.moderator.PublishWork(t, submission)

	assert.Equal(t, "Edited", f.author.GetArticle(t, submission.ID).Title)
}

func TestPreviewShowsTheEditBesideThePublishedRevision(t *testing.T) {
	f := newFixture(t)
	edited := decodeWork(t, f.saveTitleAsStaff(t, f.createPublishedWork(t), "Corrected"))

	preview := apptest.Decode[openapi.WorkPreview](t, f.moderator.Get(t, buildStaffPath(edited)))

	assert.Equal(t, "Corrected", preview.Work.Content.Title)
	assert.Equal(t, "Original", preview.Published.Content.Title)
}

func TestReturnedWorkShowsTheNoteToItsAuthor(t *testing.T) {
	f := newFixture(t)
	submission := f.createSubmission(t)

	f.moderator.Post(t, buildStaffPath(submission)+"/return", buildDecision(submission)).RequireSuccess(t)

	returned := decodeWork(t, f.author.Get(t, buildOwnPath(submission)))
	assert.Equal(t, openapi.WorkStatusReturned, returned.Status)
	assert.Equal(t, new(apptest.StaffReason), returned.EditorNote)
}

func TestUnpublishedWorkCanBePublishedAgain(t *testing.T) {
	f := newFixture(t)
	work := f.createPublishedWork(t)
	f.moderator.UnpublishWork(t, work.ID)

	assert.True(t, f.moderator.PublishWork(t, work).Live)
}

func TestUnpublishedWorkNeedsASubmissionOnceItsAuthorEditsIt(t *testing.T) {
	f := newFixture(t)
	work := f.createPublishedWork(t)
	f.moderator.UnpublishWork(t, work.ID)

	edited := decodeWork(t, f.saveTitle(t, work, "Edited"))

	assert.Equal(
		t,
		"not_in_review",
		getConflictCode(t, f.moderator.Post(t, buildStaffPath(edited)+"/publish", buildDecision(edited))),
	)
}

func TestUnpublishingKeepsTheAuthorsPendingEdit(t *testing.T) {
	f := newFixture(t)
	edited := decodeWork(t, f.saveTitle(t, f.createPublishedWork(t), "Edited"))

	f.moderator.UnpublishWork(t, edited.ID)

	assert.Equal(t, "Edited", decodeWork(t, f.author.Get(t, buildOwnPath(edited))).Content.Title)
}

func TestStaffCannotOverwriteTheAuthorsPendingEdit(t *testing.T) {
	f := newFixture(t)
	published := f.createPublishedWork(t)
	f.saveTitle(t, published, "Edited").RequireSuccess(t)

	assert.Equal(t, "with_author", getConflictCode(t, f.saveTitleAsStaff(t, published, "Corrected")))
}

func TestStaffCannotDeleteAMembersWork(t *testing.T) {
	f := newFixture(t)

	assert.Equal(
		t,
		"has_author",
		getConflictCode(t, f.moderator.Post(t, buildStaffPath(f.createPublishedWork(t))+"/delete", staffReason)),
	)
}

func TestIncompleteStaffDraftCannotBePublished(t *testing.T) {
	f := newFixture(t)
	content := apptest.BuildMythContent("A claim")
	content.Verdict = nil
	draft := f.moderator.CreateStaffDraft(t, content)

	assert.Equal(
		t,
		[]string{"content.verdict"},
		listInvalidFields(t, f.moderator.Post(t, buildStaffPath(draft)+"/publish", buildDecision(draft))),
	)
}

func TestEpisodeNumberIsPublishedOnce(t *testing.T) {
	f := newFixture(t)
	f.moderator.PublishStaffWork(t, f.moderator.BuildEpisodeContent(t, "First", 1))
	draft := f.moderator.CreateStaffDraft(t, f.moderator.BuildEpisodeContent(t, "Also first", 1))

	response := f.moderator.Post(t, buildStaffPath(draft)+"/publish", buildDecision(draft))

	assert.Equal(t, []string{"content.episodeNumber"}, listInvalidFields(t, response))
}

func TestAuthorIsNotifiedOfEachDecision(t *testing.T) {
	f := newFixture(t)
	work := f.createSubmission(t)
	getNewestKind := func() openapi.NotificationKind {
		return apptest.ListAll[openapi.Notification](t, f.author.Client, "/notifications")[0].Kind
	}

	f.moderator.Post(t, buildStaffPath(work)+"/return", buildDecision(work)).RequireSuccess(t)
	assert.Equal(t, openapi.NotificationKindWorkReturned, getNewestKind())

	f.moderator.PublishWork(t, f.author.SubmitWork(t, work))
	assert.Equal(t, openapi.NotificationKindWorkPublished, getNewestKind())

	f.moderator.UnpublishWork(t, work.ID)
	assert.Equal(t, openapi.NotificationKindWorkUnpublished, getNewestKind())
}
