package profile

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/xp"
)

// FindAccount returns the whole row of the caller's own account. Other members are read through package visibility.
func FindAccount(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.FindRow[model.User](db.Where("id = ? AND deleted_at IS NULL", userID))
}

// LockAccount is FindAccount with a row lock that lasts until tx ends.
func LockAccount(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return FindAccount(database.LockRows(tx, "users"), userID)
}

// ChangeAccount runs change in a transaction that holds the account's lock, and returns the account as change left it.
// change stores the columns that it modifies.
func ChangeAccount(
	db *gorm.DB,
	userID uuid.UUID,
	change func(tx *gorm.DB, user *model.User) error,
) (user model.User, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if user, err = LockAccount(tx, userID); err != nil {
			return err
		}
		return change(tx, &user)
	})
	return user, err
}

// PresentAccount returns user with the private fields that only its owner may receive.
func PresentAccount(signer *media.Signer, user model.User) openapi.Me {
	return openapi.Me{
		ID:                    user.ID,
		Handle:                user.Handle,
		DisplayName:           user.DisplayName,
		Bio:                   user.Bio,
		AvatarURL:             signer.SignThumbnailURL(user.AvatarKey),
		CoverURL:              signer.SignURL(user.CoverKey),
		Email:                 user.Email,
		PendingEmail:          user.PendingEmail,
		EmailVerified:         user.EmailVerified,
		HasPassword:           user.PasswordHash != nil,
		BirthDate:             types.Date{Time: user.BirthDate},
		Interests:             append([]string{}, user.Interests...),
		Role:                  user.Role,
		OnboardingStep:        user.OnboardingStep,
		XP:                    user.XP,
		Level:                 xp.CalculateLevel(user.XP),
		HiddenFromSuggestions: user.HiddenFromSuggestions,
		HiddenFromLeaderboard: user.HiddenFromLeaderboard,
		Suspended:             user.SuspendedAt != nil,
		CreatedAt:             user.CreatedAt,
	}
}
