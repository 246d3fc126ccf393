package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// LogInWithApple signs in the holder of an Apple id token, and creates an account for a new identity.
// It keeps the refresh token, encrypted, for RevokeAppleToken.
func (s *Service) LogInWithApple(ctx context.Context, input openapi.ProviderLoginRequest) (openapi.Session, error) {
	login, err := s.prepareLogin(ctx, model.ProviderApple, s.apple, input)
	if err != nil {
		return openapi.Session{}, err
	}
	if input.AuthorizationCode != nil {
		refreshToken, err := s.apple.ExchangeAuthorizationCode(ctx, *input.AuthorizationCode)
		if err != nil {
			return openapi.Session{}, translateProviderError(err)
		}
		login.identity.EncryptedRefreshToken = s.tokenCipher.Encrypt([]byte(refreshToken), login.user.ID[:])
	}
	return s.commitLogin(ctx, login)
}

// RevokeAppleToken ends the account's authorisation at Apple, if it has one and Apple is configured.
// Apple requires this when an account is deleted; call it before the purge removes the identity.
func (s *Service) RevokeAppleToken(ctx context.Context, userID uuid.UUID) error {
	if s.apple == nil {
		return nil
	}
	identity, err := database.FindRow[model.Identity](s.db.WithContext(ctx).
		Where("user_id = ? AND provider = ? AND encrypted_refresh_token IS NOT NULL", userID, model.ProviderApple))
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	refreshToken, err := s.tokenCipher.Decrypt(identity.EncryptedRefreshToken, userID[:])
	if err != nil {
		return fmt.Errorf("read Apple refresh token: %w", err)
	}
	return s.apple.RevokeRefreshToken(ctx, string(refreshToken))
}

// updateRefreshToken keeps the stored token if the sign-in brought none.
func updateRefreshToken(tx *gorm.DB, identity model.Identity) error {
	if identity.EncryptedRefreshToken == nil {
		return nil
	}
	if err := tx.Select("encrypted_refresh_token").Updates(&identity).Error; err != nil {
		return fmt.Errorf("update %s refresh token: %w", identity.Provider, err)
	}
	return nil
}
