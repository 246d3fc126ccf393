package profile

import (
	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var errHandleRequired = apperror.NewInvalidField("handle", "Choose a handle.")

// applyOnboardingStep moves user to any step whose earlier steps have their data.
// Finished onboarding is final, so that a second device that still shows a step cannot reopen it.
func applyOnboardingStep(user *model.User, step *openapi.OnboardingStep) error {
	if step == nil || user.OnboardingStep == openapi.OnboardingStepDone {
		return nil
	}
	isPastProfile := *step != openapi.OnboardingStepProfile
	isPastInterests := isPastProfile && *step != openapi.OnboardingStepInterests
	switch {
	case isPastProfile && user.Handle == nil:
		return errHandleRequired
	case isPastProfile && user.DisplayName == "":
		return errDisplayNameRequired
	case isPastInterests && len(user.Interests) < minInterestCount:
		return errTooFewInterests
	}
	user.OnboardingStep = *step
	return nil
}
