package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
)

// ChangeEmail mails a code to a new address, which stays pending until it is verified.
// Giving the current address cancels a pending change.
func (s *Service) ChangeEmail(
	ctx context.Context,
	userID uuid.UUID,
	input openapi.EmailChangeRequest,
) (openapi.Me, error) {
	email, err := parseEmail(input.Email)
	if err != nil {
		return openapi.Me{}, err
	}
	if err := s.confirmPassword(ctx, userID, "password", input.Password); err != nil {
		return openapi.Me{}, err
	}
	isTaken, err := database.HasRow(QueryUserByEmail(s.db.WithContext(ctx), email).Where("id <> ?", userID))
	if err != nil {
		return openapi.Me{}, err
	}
	if isTaken {
		return openapi.Me{}, errEmailTaken
	}

	user, err := profile.ChangeAccount(s.db.WithContext(ctx), userID, func(tx *gorm.DB, user *model.User) error {
		user.PendingEmail = &email
		if user.Email != nil && *user.Email == email {
			user.PendingEmail = nil
		}
		if err := updateCredentials(tx, *user); err != nil {
			return err
		}
		return s.issueVerificationCode(tx, *user)
	})
	return profile.PresentAccount(s.signer, user), err
}

// RequestEmailVerification mails a new code if an address awaits verification.
func (s *Service) RequestEmailVerification(ctx context.Context, userID uuid.UUID) error {
	_, err := profile.ChangeAccount(s.db.WithContext(ctx), userID, func(tx *gorm.DB, user *model.User) error {
		return s.issueVerificationCode(tx, *user)
	})
	return err
}

// ConfirmEmailVerification makes the address that received the code the account's verified one.
func (s *Service) ConfirmEmailVerification(ctx context.Context, userID uuid.UUID, input string) (openapi.Me, error) {
	code, err := s.verifyCode(ctx, userID, model.CodeEmailVerification, input)
	if err != nil {
		return openapi.Me{}, err
	}
	user, err := profile.ChangeAccount(s.db.WithContext(ctx), userID, func(tx *gorm.DB, user *model.User) error {
		if err := consumeCode(tx, code); err != nil {
			return err
		}
		user.Email, user.EmailVerified, user.PendingEmail = &code.Email, true, nil
		return updateCredentials(tx, *user)
	})
	return profile.PresentAccount(s.signer, user), err
}

func (s *Service) issueVerificationCode(tx *gorm.DB, user model.User) error {
	switch {
	case user.PendingEmail != nil:
		return s.issueCode(tx, user.ID, model.CodeEmailVerification, *user.PendingEmail)
	case user.Email != nil && !user.EmailVerified:
		return s.issueCode(tx, user.ID, model.CodeEmailVerification, *user.Email)
	default:
		return nil
	}
}
