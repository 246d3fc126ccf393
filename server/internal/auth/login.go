package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
	"sepal/server/internal/ratelimit"
)

// passwordAttemptLimit applies per account, in addition to the route's limit per IP address.
var passwordAttemptLimit = ratelimit.Limit{Count: 10, Period: 15 * time.Minute}

// LogIn starts a session. An unknown address and a wrong password get the same refusal after the same work.
func (s *Service) LogIn(ctx context.Context, input openapi.LoginRequest) (started openapi.Session, err error) {
	email := normalizeEmail(input.Email)
	if err := s.limiter.CountCall(ctx, "loginByEmail", email, passwordAttemptLimit); err != nil {
		return started, err
	}
	user, err := database.FindRow[model.User](QueryUserByEmail(s.db.WithContext(ctx), email))
	if apperror.IgnoreNotFound(err) != nil {
		return started, err
	}
	if !s.passwords.matchesHash(user.PasswordHash, input.Password) {
		return started, errInvalidLogin
	}

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The password may have been reset during the slow comparison.
		unchanged := QueryUserByEmail(tx, email).Where("password_hash = ?", user.PasswordHash)
		if err := database.RequireRow(database.LockRows(unchanged, "users")); err != nil {
			return replaceNotFound(err, errInvalidLogin)
		}
		started, err = s.startSession(tx, user)
		return err
	})
	return started, err
}

// confirmPassword checks a signed-in account's password, if it has one, before a sensitive change.
// A mismatch is an error on field, because the app signs out on a 401.
func (s *Service) confirmPassword(ctx context.Context, userID uuid.UUID, field string, password *string) error {
	user, err := profile.FindAccount(s.db.WithContext(ctx), userID)
	if err != nil || user.PasswordHash == nil {
		return err
	}
	if password == nil {
		return apperror.NewInvalidField(field, "Enter your password.")
	}
	if err := s.limiter.CountCall(ctx, "confirmPassword", userID.String(), passwordAttemptLimit); err != nil {
		return err
	}
	if !s.passwords.matchesHash(user.PasswordHash, *password) {
		return apperror.NewInvalidField(field, "That isn’t your current password.")
	}
	return nil
}

// LogOut ends one session.
func (s *Service) LogOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.sessions.RevokeSession(ctx, sessionID)
}

// QueryUserByEmail selects the account, unless it is deleted, whose address is email in any letter case.
func QueryUserByEmail(db *gorm.DB, email string) *gorm.DB {
	return db.Table("users").Where("email = ? AND deleted_at IS NULL", normalizeEmail(email))
}
