package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
)

// nonceLifetime covers the provider's dialog and the birth date step.
const nonceLifetime = 15 * time.Minute

// providerLogin is a verified sign-in of which nothing is stored yet.
type providerLogin struct {
	nonce     string
	identity  model.Identity
	user      model.User
	isNewUser bool
}

// CreateNonce issues the value that the app asks a provider to put into its id token.
func (s *Service) CreateNonce(ctx context.Context) (string, error) {
	nonce := model.Nonce{Value: rand.Text(), ExpiresAt: s.clock.Now().Add(nonceLifetime)}
	if err := s.db.WithContext(ctx).Create(&nonce).Error; err != nil {
		return "", fmt.Errorf("insert nonce: %w", err)
	}
	return nonce.Value, nil
}

// LogInWithGoogle signs in the holder of a Google id token, and creates an account for a new identity.
func (s *Service) LogInWithGoogle(ctx context.Context, input openapi.ProviderLoginRequest) (openapi.Session, error) {
	login, err := s.prepareLogin(ctx, model.ProviderGoogle, s.google, input)
	if err != nil {
		return openapi.Session{}, err
	}
	return s.commitLogin(ctx, login)
}

// prepareLogin writes nothing, so that the app can repeat a request that lacked the birth date.
func (s *Service) prepareLogin(
	ctx context.Context,
	provider model.IdentityProvider,
	verifier IdentityVerifier,
	input openapi.ProviderLoginRequest,
) (providerLogin, error) {
	if verifier == nil {
		return providerLogin{}, errProviderDisabled
	}
	verified, err := verifier.VerifyIDToken(ctx, input.IDToken, input.Nonce)
	if err != nil {
		return providerLogin{}, translateProviderError(err)
	}
	user, err := s.findUserByIdentity(ctx, provider, verified.Subject)
	isNewUser := errors.Is(err, apperror.ErrNotFound)
	if isNewUser {
		user, err = s.buildProviderUser(verified, input)
	}
	identity := model.Identity{Provider: provider, Subject: verified.Subject, UserID: user.ID, CreatedAt: user.CreatedAt}
	return providerLogin{nonce: input.Nonce, identity: identity, user: user, isNewUser: isNewUser}, err
}

func (s *Service) findUserByIdentity(
	ctx context.Context,
	provider model.IdentityProvider,
	subject string,
) (model.User, error) {
	user, err := database.FindRow[model.User](s.db.WithContext(ctx).
		Where("id = (SELECT user_id FROM identities WHERE provider = ? AND subject = ?)", provider, subject))
	if user.DeletedAt != nil {
		return model.User{}, errDeletionPending
	}
	return user, err
}

func (s *Service) buildProviderUser(verified Identity, input openapi.ProviderLoginRequest) (model.User, error) {
	if input.BirthDate == nil {
		return model.User{}, errBirthDateRequired
	}
	user, err := s.buildUser(input.BirthDate.Time)
	if err != nil {
		return model.User{}, err
	}
	if verified.Email != "" {
		user.Email, user.EmailVerified = new(normalizeEmail(verified.Email)), verified.EmailVerified
	}
	if input.DisplayName != nil {
		user.DisplayName = profile.FitDisplayName(*input.DisplayName)
	}
	return user, nil
}

func (s *Service) commitLogin(ctx context.Context, login providerLogin) (started openapi.Session, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		validNonce := tx.Where("value = ? AND expires_at > ?", login.nonce, s.clock.Now())
		if err := consumeRow[model.Nonce](validNonce, errProviderRejected); err != nil {
			return err
		}
		if err := s.storeLogin(tx, login); err != nil {
			return err
		}
		started, err = s.startSession(tx, login.user)
		return err
	})
	return started, err
}

func (s *Service) storeLogin(tx *gorm.DB, login providerLogin) error {
	if !login.isNewUser {
		return updateRefreshToken(tx, login.identity)
	}
	// An address that another account holds is refused here: identities are never linked by email.
	if err := s.insertUser(tx, login.user); err != nil {
		return err
	}
	isInserted, err := database.InsertOnce(tx, &login.identity)
	if err == nil && !isInserted {
		return errProviderRejected
	}
	return err
}

func translateProviderError(err error) error {
	if errors.Is(err, ErrInvalidCredential) {
		return errProviderRejected
	}
	return fmt.Errorf("%w: %w", errProviderUnreachable, err)
}
