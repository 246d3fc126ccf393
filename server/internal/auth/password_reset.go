package auth

import (
	"context"
	"time"

	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/ratelimit"
)

// resetRequestLimit applies per email address. With maxCodeAttemptCount, it bounds the guesses at an account.
var resetRequestLimit = ratelimit.Limit{Count: 5, Period: 12 * time.Hour}

// RequestPasswordReset mails a code if the address is an account's verified one, and succeeds either way.
func (s *Service) RequestPasswordReset(ctx context.Context, input openapi.PasswordResetRequest) error {
	email, err := parseEmail(input.Email)
	if err != nil {
		return err
	}
	if err := s.limiter.CountCall(ctx, "resetByEmail", email, resetRequestLimit); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := database.FindRow[model.User](
			database.LockRows(QueryUserByEmail(tx, email).Where("email_verified"), "users"),
		)
		if err != nil {
			return apperror.IgnoreNotFound(err)
		}
		return s.issueCode(tx, user.ID, model.CodePasswordReset, email)
	})
}

// ConfirmPasswordReset sets a new password for the holder of a reset code and replaces every session with a new one.
func (s *Service) ConfirmPasswordReset(
	ctx context.Context,
	input openapi.PasswordResetConfirmation,
) (openapi.Session, error) {
	// A refused password must not use up an attempt at the code.
	if err := validatePassword(input.Password); err != nil {
		return openapi.Session{}, err
	}
	user, err := database.FindRow[model.User](QueryUserByEmail(s.db.WithContext(ctx), input.Email))
	if err != nil {
		return openapi.Session{}, replaceNotFound(err, errInvalidCode)
	}
	code, err := s.verifyCode(ctx, user.ID, model.CodePasswordReset, input.Code)
	if err != nil {
		return openapi.Session{}, err
	}
	return s.replacePassword(ctx, user.ID, input.Password, &code)
}
