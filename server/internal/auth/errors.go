package auth

import (
	"errors"

	"sepal/server/internal/apperror"
)

var (
	// ErrUnderAge refuses the birth date of someone who is not yet 18.
	ErrUnderAge             = apperror.New(apperror.Forbidden, "under_age", "Sepal is only for adults aged 18 or over.")
	errImplausibleBirthDate = apperror.NewInvalidField("birthDate", "Please check your date of birth.")
	errBirthDateRequired    = apperror.New(apperror.Invalid, "birth_date_required", "Enter your date of birth.").
				WithField("birthDate")

	errInvalidEmail = apperror.NewInvalidField("email", "Enter an email address like name@example.com.")
	errEmailTaken   = apperror.New(apperror.Conflict, "email_taken", "There is already an account with this email.").
			WithField("email")

	errInvalidLogin = apperror.New(
		apperror.Unauthenticated,
		"invalid_credentials",
		"That email and password don’t match.",
	)
	errInvalidCode = apperror.New(apperror.Invalid, "invalid_code",
		"That code is wrong or has expired. Check it, or ask for a new one.").WithField("code")

	errProviderDisabled = apperror.New(
		apperror.Unavailable,
		"provider_unavailable",
		"That sign-in isn’t available. Please use your email.",
	)
	errProviderUnreachable = apperror.New(
		apperror.Unavailable,
		"provider_unreachable",
		"That sign-in isn’t working right now. Please try again in a moment.",
	)
	errProviderRejected = apperror.New(
		apperror.Unauthenticated,
		"invalid_id_token",
		"That sign-in didn’t go through. Please try again.",
	)
	errDeletionPending = apperror.New(
		apperror.Conflict,
		"deletion_pending",
		"Your old account is still being deleted. Please try again later.",
	)
)

// replaceNotFound returns refusal in place of apperror.ErrNotFound, and any other err unchanged.
func replaceNotFound(err, refusal error) error {
	if errors.Is(err, apperror.ErrNotFound) {
		return refusal
	}
	return err
}
