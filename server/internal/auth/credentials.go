package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
)

// ChangePassword sets a signed-in account's password and replaces every session with a new one.
func (s *Service) ChangePassword(
	ctx context.Context,
	userID uuid.UUID,
	input openapi.PasswordChangeRequest,
) (openapi.Session, error) {
	if err := s.confirmPassword(ctx, userID, "currentPassword", input.CurrentPassword); err != nil {
		return openapi.Session{}, err
	}
	return s.replacePassword(ctx, userID, input.Password, nil)
}

// replacePassword consumes resetCode, if given, and cancels everything that was started with the
// old password: sessions, mailed codes and a pending change of address.
func (s *Service) replacePassword(
	ctx context.Context,
	userID uuid.UUID,
	password string,
	resetCode *model.MailedCode,
) (openapi.Session, error) {
	passwordHash, err := s.passwords.hashPassword(password)
	if err != nil {
		return openapi.Session{}, err
	}
	var user model.User
	token, err := s.sessions.ReplaceAllSessions(ctx, userID, func(tx *gorm.DB) (err error) {
		if user, err = profile.LockAccount(tx, userID); err != nil {
			return err
		}
		if resetCode != nil {
			if err := consumeCode(tx, *resetCode); err != nil {
				return err
			}
		}
		user.PasswordHash, user.PendingEmail = &passwordHash, nil
		return updateCredentials(tx, user)
	})
	return openapi.Session{Token: token, User: profile.PresentAccount(s.signer, user)}, err
}

// updateCredentials stores the password and addresses of a locked user, and invalidates the codes mailed so far.
func updateCredentials(tx *gorm.DB, user model.User) error {
	err := tx.Select("password_hash", "email", "email_verified", "pending_email").Updates(&user).Error
	if database.IsUniqueViolation(err, emailConstraint) {
		return errEmailTaken
	}
	if err != nil {
		return fmt.Errorf("update credentials: %w", err)
	}
	return deleteCodes(tx, user.ID)
}
