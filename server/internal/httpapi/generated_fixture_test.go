package httpapi_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"sepal/server/dev/apptest"
	"sepal/server/dev/requesttest"
	"sepal/server/internal/openapi"
)

// createGenerator stores a row of every kind that actor can reach. The id of a path is keyed by the path before it.
func createGenerator(
	t *testing.T,
	server *apptest.Server,
	actor apptest.Member,
	role openapi.Role,
) requesttest.Generator {
	buddy := actor.CreateBuddy(t)
	imageKey := actor.UploadImage(t).Key
	postID := actor.CreatePost(t, apptest.WithCaption("#test")).ID
	spotID := actor.CreateSpot(t).ID
	chatID := actor.CreateGroup(t, buddy.ID).ID
	actor.SetConsent(t, openapi.ConsentKindJournal, true)
	values := map[string]any{
		"/posts/":           postID,
		"/comments/":        actor.CreateComment(t, postID, "Test").ID,
		"/chats/":           chatID,
		"/spots/":           spotID,
		"/stories/":         actor.CreateStory(t).ID,
		"/users/":           actor.CreateBuddy(t).ID,
		"/journal/entries/": requesttest.UniqueID{},

		"id":          buddy.CreatePost(t).ID,
		"chatId":      chatID,
		"chatIds[]":   chatID,
		"spotId":      spotID,
		"userId":      buddy.ID,
		"targetId":    buddy.ID,
		"authorId":    buddy.ID,
		"memberIds[]": buddy.ID,
		"handle":      actor.Handle,
		"key":         imageKey,
		"mediaKey":    imageKey,
		"imageKey":    imageKey,
		"avatarKey":   imageKey,
		"coverKey":    imageKey,
		"posterKey":   imageKey,
		"clientId":    requesttest.UniqueID{},
		"code":        server.CreateMember(t).IssueInvite(t).Code,
		"email":       "mia@sepal.example",
		"password":    apptest.Password,
		"token":       "ExponentPushToken[test]",
		"date":        "2027-01-05",
		"day":         "2027-01-08",
		"expiresAt":   "2027-02-01T00:00:00Z",
		"url":         "https://sepal.example",
		"options": []string{
			"Yes",
			"No",
		},
		"file": []byte("type,name,city,address,lat,lon\nshop,Test,Berlin,Musterufer 1,52.5,13.4\n"),
	}
	maps.Copy(values, server.BuildProviderLogin(t, "subject", "provider@sepal.example"))
	maps.Copy(values, createEditorialRows(t, server, actor, role))
	maps.Copy(values, createModerationRows(t, server, actor))
	return requesttest.Generator{
		ValidValues:      values,
		AlwaysSentFields: []string{"text", "mediaKey", "query", "lat", "lon", "section"},
		ForeignIDs:       []any{actor.ID, buddy.CreateStory(t).ID},
	}
}

func createEditorialRows(t *testing.T, server *apptest.Server, actor apptest.Member, role openapi.Role) map[string]any {
	owners := map[openapi.Role]apptest.Member{
		openapi.RoleBrand:     server.CreateMember(t, apptest.WithRole(openapi.RoleBrand)),
		openapi.RoleModerator: server.CreateMember(t, apptest.WithRole(openapi.RoleModerator)),
	}
	owners[role] = actor
	moderator := owners[openapi.RoleModerator]
	productID := owners[openapi.RoleBrand].CreateProduct(t, "Test").ID
	article := apptest.BuildArticleContent("Test")
	articleID := moderator.PublishStaffWork(t, article).ID
	cannabinoidID := moderator.CreateCannabinoid(t, "CBGA", nil).ID
	questionID := uuid.New()
	moderator.Put(t, "/staff/quiz/questions/"+questionID.String(), openapi.QuestionInput{
		Category:    openapi.QuizCategoryBasics,
		Text:        "Test?",
		Options:     []string{"Yes", "No"},
		Explanation: "Test.",
		Reason:      apptest.StaffReason,
	}).RequireSuccess(t)
	return map[string]any{
		"/products/": productID, "/staff/products/": productID, "/articles/": articleID, "/bookmarks/{kind}/": articleID,
		"/recipes/": moderator.PublishStaffWork(t, apptest.BuildRecipeContent("Test")).ID,
		"/writing/": moderator.CreateDraft(t, article).ID, "/staff/works/": moderator.CreateStaffDraft(t, article).ID,
		"/staff/terpenes/": uuid.New(), "/staff/alerts/": uuid.New(), "/staff/spots/": uuid.New(),
		"/staff/cannabinoids/": cannabinoidID, "/staff/quiz/questions/": questionID,
		"articleId": articleID, "relatedArticleId": articleID, "parentId": cannabinoidID, "questionId": questionID,
	}
}

func createModerationRows(t *testing.T, server *apptest.Server, actor apptest.Member) map[string]any {
	moderator := server.CreateMember(t, apptest.WithRole(openapi.RoleModerator))
	reporter, appellant := server.CreateMember(t), server.CreateMember(t)
	openCase := func(author apptest.Member) uuid.UUID {
		reporter.ReportSpam(t, openapi.ReportTarget{Kind: "post", ID: author.CreatePost(t).ID})
		return moderator.ListOpenCases(t)[0].ID
	}
	issueNotice := func(author apptest.Member) uuid.UUID {
		moderator.DecideCase(t, openCase(author), openapi.CaseActionRemove).RequireSuccess(t)
		return author.ListModerationNotices(t)[0].ID
	}
	appellant.Put(t, "/me/moderation-notices/"+issueNotice(appellant).String()+"/appeal", apptest.JSON{"text": "Test"}).
		RequireSuccess(t)
	moderator.Post(t, "/staff/terms", apptest.JSON{"term": "for sale", "reason": apptest.StaffReason}).RequireSuccess(t)
	type row struct{ ID uuid.UUID }
	return map[string]any{
		"/me/moderation-notices/": issueNotice(actor), "/staff/cases/": openCase(appellant), "/staff/members/": reporter.ID,
		"/staff/appeals/": apptest.ListAll[row](t, moderator.Client, "/staff/appeals")[0].ID,
		"/staff/terms/":   apptest.ListAll[row](t, moderator.Client, "/staff/terms")[0].ID,
	}
}
