package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// StaffReason is the reason that test helpers give for a staff action.
const StaffReason = "Checked against the sources."

// BuildArticleContent returns an article that is complete enough to publish.
func BuildArticleContent(title string) openapi.WorkContent {
	return openapi.WorkContent{
		Title:   title,
		Summary: "A summary.",
		Body:    "A body.",
		Section: new(openapi.ArticleSectionBasics),
	}
}

// BuildMythContent returns a myth check that is complete enough to publish.
func BuildMythContent(claim string) openapi.WorkContent {
	content := BuildArticleContent(claim)
	content.Section, content.Verdict = new(openapi.ArticleSectionMyth), new(openapi.MythVerdictUntrue)
	return content
}

// BuildEpisodeContent returns a complete episode with a video that the member uploaded.
func (m Member) BuildEpisodeContent(t *testing.T, title string, number int) openapi.WorkContent {
	t.Helper()
	content := BuildArticleContent(title)
	content.Section, content.EpisodeNumber = new(openapi.ArticleSectionVideo), &number
	content.Video = &openapi.MediaInput{Key: m.UploadVideo(t).Key}
	return content
}

// BuildRecipeContent returns a recipe that is complete enough to publish.
func BuildRecipeContent(title string) openapi.WorkContent {
	return openapi.WorkContent{
		Title: title, Summary: "A summary.", TotalMinutes: new(20), Servings: new(4),
		Ingredients: &[]openapi.Ingredient{{Name: "Hemp seeds", Amount: "60 g"}},
		Steps:       &[]openapi.RecipeStep{{Text: "Toast.", TimerSeconds: new(180)}, {Text: "Serve."}},
	}
}

func inferWorkKind(content openapi.WorkContent) openapi.WorkKind {
	if content.Steps != nil {
		return openapi.WorkKindRecipe
	}
	return openapi.WorkKindArticle
}

// CreateDraft starts a draft of the member, an author. Content with steps makes a recipe.
func (m Member) CreateDraft(t *testing.T, content openapi.WorkContent) openapi.Work {
	t.Helper()
	input := openapi.WorkCreation{ClientID: uuid.NewString(), Kind: inferWorkKind(content), Content: content}
	return Decode[openapi.Work](t, m.Post(t, "/writing", input))
}

// SubmitWork sends a work of the member to review.
func (m Member) SubmitWork(t *testing.T, work openapi.Work) openapi.Work {
	t.Helper()
	return Decode[openapi.Work](t, m.Put(t, "/writing/"+work.ID.String()+"/submission", nil))
}

// PublishWork publishes the version of work. The member is a moderator.
func (m Member) PublishWork(t *testing.T, work openapi.Work) openapi.Work {
	t.Helper()
	decision := openapi.WorkDecision{Version: work.Version, Reason: StaffReason}
	return Decode[openapi.Work](t, m.Post(t, "/staff/works/"+work.ID.String()+"/publish", decision))
}

// CreatePublishedWork writes and submits a work as the member, an author, and has a new moderator publish it.
func (m Member) CreatePublishedWork(t *testing.T, content openapi.WorkContent) openapi.Work {
	t.Helper()
	return m.server.CreateMember(t, WithRole(openapi.RoleModerator)).
		PublishWork(t, m.SubmitWork(t, m.CreateDraft(t, content)))
}

// CreateStaffDraft starts a draft by the editors. The member is a moderator.
func (m Member) CreateStaffDraft(t *testing.T, content openapi.WorkContent) openapi.Work {
	t.Helper()
	input := openapi.StaffWorkCreation{
		ClientID: uuid.NewString(),
		Kind:     inferWorkKind(content),
		Content:  content,
		Reason:   StaffReason,
	}
	return Decode[openapi.Work](t, m.Post(t, "/staff/works", input))
}

// PublishStaffWork creates and publishes a work by the editors. The member is a moderator.
func (m Member) PublishStaffWork(t *testing.T, content openapi.WorkContent) openapi.Work {
	t.Helper()
	return m.PublishWork(t, m.CreateStaffDraft(t, content))
}

// UnpublishWork takes a work offline. The member is a moderator.
func (m Member) UnpublishWork(t *testing.T, workID uuid.UUID) {
	t.Helper()
	m.Post(t, "/staff/works/"+workID.String()+"/unpublish", openapi.StaffReason{Reason: StaffReason}).RequireSuccess(t)
}

// GetArticle returns a published article.
func (m Member) GetArticle(t *testing.T, articleID uuid.UUID) openapi.Article {
	t.Helper()
	return Decode[openapi.Article](t, m.Get(t, "/articles/"+articleID.String()))
}

// BuildTerpeneInput returns a valid terpene.
func BuildTerpeneInput(name string, segment openapi.AromaSegment) openapi.TerpeneInput {
	return openapi.TerpeneInput{
		Name:         name,
		AromaSegment: segment,
		Aromas:       []string{"Lemon"},
		AlsoFoundIn:  []string{},
		Notes:        "Notes.",
		Reason:       StaffReason,
	}
}

// CreateTerpene adds a terpene. The member is a moderator.
func (m Member) CreateTerpene(t *testing.T, input openapi.TerpeneInput) openapi.Terpene {
	t.Helper()
	return Decode[openapi.Terpene](t, m.Put(t, "/staff/terpenes/"+uuid.NewString(), input))
}

// BuildCannabinoidInput returns a valid cannabinoid, which is a root if parentID is nil.
func BuildCannabinoidInput(name string, parentID *uuid.UUID) openapi.CannabinoidInput {
	return openapi.CannabinoidInput{
		Name: name, FullName: "Full name", ParentID: parentID, Conversion: new(openapi.CannabinoidConversionHeat),
		Notes: "Notes.", Reason: StaffReason,
	}
}

// CreateCannabinoid adds a cannabinoid. The member is a moderator.
func (m Member) CreateCannabinoid(t *testing.T, name string, parentID *uuid.UUID) openapi.Cannabinoid {
	t.Helper()
	return Decode[openapi.Cannabinoid](
		t,
		m.Put(t, "/staff/cannabinoids/"+uuid.NewString(), BuildCannabinoidInput(name, parentID)),
	)
}
