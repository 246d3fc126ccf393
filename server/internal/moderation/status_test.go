package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/content"
	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

// hideTarget has three members report target, and returns the id of its case.
func (f fixture) hideTarget(t *testing.T, target openapi.ReportTarget) uuid.UUID {
	t.Helper()
	f.addReports(t, target, 2)
	return f.openCase(t, target)
}

func TestPostUnderReviewCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t)
	f.hideTarget(t, buildPostTarget(post))

	response := f.author.Patch(t, "/posts/"+post.ID.String(), apptest.JSON{"caption": "Changed"})

	assert.Equal(t, "under_review", response.RequireRefusal(t, http.StatusConflict).Code)
}

func TestSpotUnderReviewCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	spot := f.author.CreateSpot(t, apptest.WithPublicVisibility)
	f.hideTarget(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindSpot, ID: spot.ID})

	response := f.author.Patch(t, "/spots/"+spot.ID.String(), apptest.JSON{"name": "Changed"})

	assert.Equal(t, "under_review", response.RequireRefusal(t, http.StatusConflict).Code)
}

func TestProductUnderReviewCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	brand := f.CreateMember(t, apptest.WithRole(openapi.RoleBrand))
	product := brand.CreateProduct(t, "Planter")
	f.hideTarget(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindProduct, ID: product.ID})

	response := brand.Patch(t, "/products/"+product.ID.String(), apptest.JSON{"name": "Changed"})

	assert.Equal(t, "under_review", response.RequireRefusal(t, http.StatusConflict).Code)
}

func TestFileOfRemovedPostCannotBeAttachedAgain(t *testing.T) {
	f := newFixture(t)
	post, _ := f.createDecidedPost(t, openapi.CaseActionRemove)

	response := f.author.Patch(t, "/me", apptest.JSON{"avatarKey": post.Media[0].Key})

	assert.Equal(t, "media_unavailable", response.RequireRefusal(t, http.StatusUnprocessableEntity).Code)
}

func TestDismissalReleasesSharedFileOfDeletedPost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(t)
	account := f.author.UpdateProfile(t, apptest.JSON{"avatarKey": post.Media[0].Key})
	caseID := f.hideTarget(t, buildPostTarget(post))
	f.author.Delete(t, "/posts/"+post.ID.String()).RequireSuccess(t)

	f.moderator.DecideCase(t, caseID, openapi.CaseActionDismiss).RequireSuccess(t)

	f.Get(t, *account.AvatarURL).RequireSuccess(t)
}

func TestHiddenStarterArticleLeavesSharedCoverServed(t *testing.T) {
	f := newFixture(t)
	articles := f.importArticlesWithOneCover(t)

	f.hideTarget(t, openapi.ReportTarget{Kind: openapi.ReportTargetKindArticle, ID: articles[0].ID})

	f.Get(t, articles[1].Cover.URL).RequireSuccess(t)
}

func (f fixture) importArticlesWithOneCover(t *testing.T) []openapi.ArticleSummary {
	t.Helper()
	var library content.Library
	for _, slug := range []string{"first", "second"} {
		library.Articles = append(library.Articles, content.Document{
			Slug: slug, Title: slug, Summary: "Summary", Body: "Body",
			Section: new(openapi.ArticleSectionSafety), CoverPath: "covers/first-aid-kit.jpg",
		})
	}
	require.NoError(t, f.App.Editorial.ImportLibrary(t.Context(), library, f.App.Media))
	return apptest.ListAll[openapi.ArticleSummary](t, f.author.Client, "/articles")
}
