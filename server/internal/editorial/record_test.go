package editorial_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/openapi"
)

func TestCannabinoidCannotDescendFromItself(t *testing.T) {
	f := newFixture(t)
	root := f.moderator.CreateCannabinoid(t, "CBGA", nil)
	child := f.moderator.CreateCannabinoid(t, "THCA", &root.ID)
	grandchild := f.moderator.CreateCannabinoid(t, "THC", &child.ID)

	for _, parentID := range []uuid.UUID{root.ID, grandchild.ID} {
		response := f.moderator.Put(
			t,
			"/staff/cannabinoids/"+root.ID.String(),
			apptest.BuildCannabinoidInput("CBGA", &parentID),
		)
		assert.Equal(t, []string{"parentId"}, listInvalidFields(t, response))
	}
}

func TestConcurrentEditsCannotCloseACycle(t *testing.T) {
	f := newFixture(t)
	roots := []openapi.Cannabinoid{
		f.moderator.CreateCannabinoid(t, "CBGA", nil),
		f.moderator.CreateCannabinoid(t, "CBGVA", nil),
	}
	statuses := make([]int, len(roots))

	apptest.RunConcurrently(len(roots), func(index int) {
		input := apptest.BuildCannabinoidInput(roots[index].Name, &roots[1-index].ID)
		statuses[index] = f.moderator.Put(t, "/staff/cannabinoids/"+roots[index].ID.String(), input).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestCannabinoidWithChildrenCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	root := f.moderator.CreateCannabinoid(t, "CBGA", nil)
	f.moderator.CreateCannabinoid(t, "THCA", &root.ID)

	assert.Equal(
		t,
		"has_children",
		getConflictCode(t, f.moderator.Post(t, "/staff/cannabinoids/"+root.ID.String()+"/delete", staffReason)),
	)
}

func TestTerpeneNameIsUniqueIgnoringCase(t *testing.T) {
	f := newFixture(t)
	f.moderator.CreateTerpene(t, apptest.BuildTerpeneInput("Pinene", openapi.AromaSegmentPine))

	response := f.moderator.Put(
		t,
		"/staff/terpenes/"+uuid.NewString(),
		apptest.BuildTerpeneInput(" pinene ", openapi.AromaSegmentPine),
	)

	assert.Equal(t, []string{"name"}, listInvalidFields(t, response))
}

func TestSavingTerpeneWithoutPictureReleasesIt(t *testing.T) {
	f := newFixture(t)
	input := apptest.BuildTerpeneInput("Pinene", openapi.AromaSegmentPine)
	input.Picture = &openapi.MediaInput{Key: f.moderator.UploadImage(t).Key}
	terpene := f.moderator.CreateTerpene(t, input)

	input.Picture = nil
	saved := apptest.Decode[openapi.Terpene](t, f.moderator.Put(t, "/staff/terpenes/"+terpene.ID.String(), input))

	assert.Nil(t, saved.Picture)
	assert.Equal(t, http.StatusNotFound, f.Get(t, terpene.Picture.URL).Status)
}
