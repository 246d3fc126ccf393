// Package profile manages a member's own profile and onboarding, and finds other members.
package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const maxBioLength = 160

var editableColumns = []string{
	"handle", "display_name", "bio", "avatar_key", "cover_key", "interests",
	"onboarding_step", "hidden_from_suggestions", "hidden_from_leaderboard",
}

// Service manages profiles.
type Service struct {
	db     *gorm.DB
	signer *media.Signer
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer *media.Signer) *Service {
	return &Service{db: db, signer: signer}
}

// GetAccount returns an account as its owner sees it.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (openapi.Me, error) {
	user, err := FindAccount(s.db.WithContext(ctx), userID)
	return PresentAccount(s.signer, user), err
}

// UpdateProfile changes all of the given fields or, if one is refused, none.
func (s *Service) UpdateProfile(
	ctx context.Context,
	userID uuid.UUID,
	update openapi.ProfileUpdate,
) (openapi.Me, error) {
	user, err := ChangeAccount(s.db.WithContext(ctx), userID, func(tx *gorm.DB, user *model.User) error {
		if err := applyDetails(user, update); err != nil {
			return err
		}
		if err := applyOnboardingStep(user, update.OnboardingStep); err != nil {
			return err
		}
		if err := applyImages(tx, user, update); err != nil {
			return err
		}
		applyOptOuts(user, update)
		return storeProfile(tx, user)
	})
	return PresentAccount(s.signer, user), err
}

func applyDetails(user *model.User, update openapi.ProfileUpdate) (err error) {
	if update.Handle != nil {
		if user.Handle, err = parseHandle(*update.Handle, user.Handle); err != nil {
			return err
		}
	}
	if update.DisplayName != nil {
		if user.DisplayName, err = parseDisplayName(*update.DisplayName); err != nil {
			return err
		}
	}
	if update.Bio != nil {
		if user.Bio, err = text.Clean("bio", *update.Bio, maxBioLength); err != nil {
			return err
		}
	}
	if update.Interests != nil {
		user.Interests, err = parseInterests(*update.Interests)
	}
	return err
}

func applyImages(tx *gorm.DB, user *model.User, update openapi.ProfileUpdate) (err error) {
	if user.AvatarKey, err = media.ReplaceImage(tx, user.ID, "avatarKey", user.AvatarKey, update.AvatarKey); err != nil {
		return err
	}
	user.CoverKey, err = media.ReplaceImage(tx, user.ID, "coverKey", user.CoverKey, update.CoverKey)
	return err
}

func applyOptOuts(user *model.User, update openapi.ProfileUpdate) {
	if update.HiddenFromSuggestions != nil {
		user.HiddenFromSuggestions = *update.HiddenFromSuggestions
	}
	if update.HiddenFromLeaderboard != nil {
		user.HiddenFromLeaderboard = *update.HiddenFromLeaderboard
	}
}

func storeProfile(tx *gorm.DB, user *model.User) error {
	err := tx.Select(editableColumns).Updates(user).Error
	if database.IsUniqueViolation(err, "users_handle_key") {
		return errHandleTaken
	}
	if err != nil {
		return fmt.Errorf("update profile: %w", err)
	}
	return nil
}
