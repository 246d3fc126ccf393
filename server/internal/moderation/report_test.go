package moderation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

// createTarget has author create something of kind that readers can see. The response of path holds its id.
func createTarget(
	t *testing.T,
	kind openapi.ReportTargetKind,
	author apptest.Member,
	readerIDs ...uuid.UUID,
) (id uuid.UUID, path string) {
	t.Helper()
	switch kind {
	case openapi.ReportTargetKindComment:
		postID := author.CreatePost(t).ID
		return author.CreateComment(t, postID, "Offer").ID, "/posts/" + postID.String() + "/comments"
	case openapi.ReportTargetKindMessage:
		chatID := author.CreateGroup(t, readerIDs...).ID
		return author.SendMessage(t, chatID, "Offer").ID, "/chats/" + chatID.String() + "/messages"
	case openapi.ReportTargetKindStory:
		id, path = author.CreateStory(t).ID, "/stories/"
	case openapi.ReportTargetKindSpot:
		id, path = author.CreateSpot(t).ID, "/spots/"
	case openapi.ReportTargetKindProduct:
		id, path = author.CreateProduct(t, "Offer").ID, "/products/"
	case openapi.ReportTargetKindArticle:
		id, path = author.CreatePublishedWork(t, apptest.BuildArticleContent("Offer")).ID, "/articles/"
	case openapi.ReportTargetKindRecipe:
		id, path = author.CreatePublishedWork(t, apptest.BuildRecipeContent("Offer")).ID, "/recipes/"
	default:
		id, path = author.CreatePost(t).ID, "/posts/"
	}
	return id, path + id.String()
}

type reportedContent struct {
	fixture
	bystander apptest.Member
	caseID    uuid.UUID
	isShownTo func(apptest.Member) bool
}

// runForEachKind runs test once per kind of content, each with one report.
func runForEachKind(t *testing.T, test func(*testing.T, reportedContent)) {
	t.Helper()
	authorRoles := map[openapi.ReportTargetKind]openapi.Role{
		"post": "member", "comment": "member", "story": "member", "message": "member", "spot": "member",
		"product": "brand", "article": "author", "recipe": "author",
	}
	for kind, role := range authorRoles {
		t.Run(string(kind), func(t *testing.T) {
			f := newFixture(t)
			f.author = f.CreateMember(t, apptest.WithRole(role))
			f.reporter = f.author.CreateBuddy(t)
			bystander := f.author.CreateBuddy(t)
			id, path := createTarget(t, kind, f.author, f.reporter.ID, bystander.ID)
			isShownTo := func(reader apptest.Member) bool {
				return strings.Contains(string(reader.Get(t, path).Body), id.String())
			}
			test(t, reportedContent{f, bystander, f.openCase(t, openapi.ReportTarget{Kind: kind, ID: id}), isShownTo})
		})
	}
}

func TestReportHidesContentFromReporterOnly(t *testing.T) {
	runForEachKind(t, func(t *testing.T, content reportedContent) {
		assert.False(t, content.isShownTo(content.reporter))
		assert.True(t, content.isShownTo(content.bystander))
	})
}

func TestRemovedContentIsHiddenUntilRestored(t *testing.T) {
	runForEachKind(t, func(t *testing.T, content reportedContent) {
		content.moderator.DecideCase(t, content.caseID, openapi.CaseActionRemove).RequireSuccess(t)
		require.False(t, content.isShownTo(content.bystander))

		content.moderator.DecideCase(t, content.caseID, openapi.CaseActionRestore).RequireSuccess(t)

		assert.True(t, content.isShownTo(content.bystander))
	})
}

func TestRepeatedReportCountsOnce(t *testing.T) {
	f := newFixture(t)
	target := buildPostTarget(f.author.CreatePost(t))

	apptest.RunConcurrently(4, func(int) { f.reporter.ReportSpam(t, target) })

	assert.Equal(t, 1, f.moderator.ListOpenCases(t)[0].ReportCount)
}

func TestReportOfInvisiblePostIsNotFound(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t, apptest.WithBuddiesAudience)

	f.reporter.SendReport(t, buildPostTarget(post), openapi.ReportReasonSpam).RequireRefusal(t, http.StatusNotFound)
}

func TestReportOfOwnPostIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.author.SendReport(t, buildPostTarget(f.author.CreatePost(t)), openapi.ReportReasonSpam)

	assert.Equal(t, "own_target", response.RequireRefusal(t, http.StatusUnprocessableEntity).Code)
}

func TestReportsAreRateLimited(t *testing.T) {
	f := newFixture(t, apptest.WithProductionRateLimits)
	for range 30 {
		f.reporter.ReportSpam(t, buildUserTarget(f.author))
	}

	f.reporter.SendReport(t, buildUserTarget(f.author), openapi.ReportReasonSpam).
		RequireRefusal(t, http.StatusTooManyRequests)
}

func TestTwoReportersDoNotHidePost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t)

	f.addReports(t, buildPostTarget(post), 2)

	assert.True(t, f.isPostPublic(t, post))
}

func TestThreeConcurrentReportersHideContent(t *testing.T) {
	// Reports of a post queue on the post's lock, and those of a story on the case's.
	for _, kind := range []openapi.ReportTargetKind{openapi.ReportTargetKindPost, openapi.ReportTargetKindStory} {
		t.Run(string(kind), func(t *testing.T) {
			f := newFixture(t)
			id, path := createTarget(t, kind, f.author)
			reporters := []apptest.Member{f.reporter, f.CreateMember(t), f.CreateMember(t)}

			apptest.RunConcurrently(
				len(reporters),
				func(index int) { reporters[index].ReportSpam(t, openapi.ReportTarget{Kind: kind, ID: id}) },
			)

			f.CreateMember(t).Get(t, path).RequireRefusal(t, http.StatusNotFound)
			assert.Equal(t, []uuid.UUID{id}, f.listQueueTargetIDs(t, ""))
		})
	}
}

func TestAuthorSeesHiddenPostUnderReview(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t)

	f.addReports(t, buildPostTarget(post), 3)

	assert.Equal(t, openapi.ContentStatusHidden, f.author.GetPost(t, post.ID).Status)
}

func TestCommentCountHoldsVisibleCommentsOnly(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t)
	f.author.CreateComment(t, post.ID, "Fine")
	comment := f.author.CreateComment(t, post.ID, "Offer")

	f.addReports(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindComment, ID: comment.ID}, 3)
	require.Equal(t, 1, f.author.GetPost(t, post.ID).CommentCount)
	f.author.Delete(t, "/comments/"+comment.ID.String()).RequireSuccess(t)

	assert.Equal(t, 1, f.author.GetPost(t, post.ID).CommentCount)
}

func TestUserCanBeReportedAgainAfterDismissal(t *testing.T) {
	f := newFixture(t)
	f.moderator.DecideCase(t, f.openCase(t, buildUserTarget(f.author)), openapi.CaseActionDismiss).RequireSuccess(t)

	f.reporter.ReportSpam(t, buildUserTarget(f.author))

	assert.Len(t, f.moderator.ListOpenCases(t), 1)
}

func TestMinorReportsMailModeratorOnceWithoutContent(t *testing.T) {
	f := newFixture(t)
	target := buildPostTarget(f.author.CreatePost(t, apptest.WithCaption("Schoolyard")))

	f.reporter.SendReport(t, target, openapi.ReportReasonMinor).RequireSuccess(t)
	f.CreateMember(t).SendReport(t, target, openapi.ReportReasonMinor).RequireSuccess(t)
	f.RunJobs(t)

	messages := f.Mailer.ListMessages(f.moderator.Email)
	require.Len(t, messages, 1)
	assert.NotRegexp(
		t,
		"(?i)cannabis|schoolyard|"+f.author.Handle+"|"+f.reporter.Handle,
		messages[0].Subject+messages[0].HTML,
	)
}

func TestSpamReportSendsNoMail(t *testing.T) {
	f := newFixture(t)

	f.createReportedPost(t)
	f.RunJobs(t)

	assert.Empty(t, f.Mailer.ListMessages(f.moderator.Email))
}
