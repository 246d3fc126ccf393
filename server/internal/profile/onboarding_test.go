package profile_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

func TestOnboardingStepIsSavedWithItsData(t *testing.T) {
	member := apptest.NewServer(t).SignUp(t, "mia@example.org")

	member.UpdateProfile(t, apptest.JSON{"handle": "mia", "displayName": "Mia", "onboardingStep": "interests"})

	assert.Equal(t, openapi.OnboardingStepInterests, member.GetAccount(t).OnboardingStep)
}

func TestOnboardingCannotPassMissingData(t *testing.T) {
	member := apptest.NewServer(t).SignUp(t, "mia@example.org")
	updates := map[string]apptest.JSON{
		"handle":      {"onboardingStep": "interests", "displayName": "Mia"},
		"displayName": {"onboardingStep": "interests", "handle": "mia"},
		"interests":   {"onboardingStep": "done", "handle": "mia", "displayName": "Mia"},
	}

	for missingField, update := range updates {
		refusal := member.Patch(t, "/me", update).RequireRefusal(t, http.StatusUnprocessableEntity)
		assert.Contains(t, refusal.Fields, missingField)
	}
}

func TestOnboardingCanGoBack(t *testing.T) {
	member := apptest.NewServer(t).
		CreateMember(t, func(user *model.User) { user.OnboardingStep = openapi.OnboardingStepTour })

	account := member.UpdateProfile(t, apptest.JSON{"onboardingStep": "buddies"})

	assert.Equal(t, openapi.OnboardingStepBuddies, account.OnboardingStep)
}

func TestFinishedOnboardingIsNotReopened(t *testing.T) {
	member := apptest.NewServer(t).CreateMember(t)

	account := member.UpdateProfile(t, apptest.JSON{"onboardingStep": "buddies"})

	assert.Equal(t, openapi.OnboardingStepDone, account.OnboardingStep)
}
