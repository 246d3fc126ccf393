package profile

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/text"
)

// reservedHandles could be mistaken for staff or for the app itself. They are compared without underscores.
var reservedHandles = []string{
	"admin", "administrator", "deleted", "everyone", "help", "mod", "moderation", "moderator", "official",
	"sepal", "sepaladmin", "sepalapp", "sepalofficial", "sepalstaff", "sepalsupport", "sepalteam",
	"staff", "support", "system", "team",
}

var (
	errInvalidHandle = apperror.NewInvalidField("handle", "Use 3 to 20 letters (a–z), numbers or underscores.")
	errHandleTaken   = apperror.New(apperror.Conflict, "handle_taken", "That handle is taken.").WithField("handle")
)

// IsHandleAvailable reports whether userID holds the handle or could take it.
func (s *Service) IsHandleAvailable(ctx context.Context, userID uuid.UUID, input string) (bool, error) {
	handle := text.NormalizeHandle(input)
	if !text.IsValidHandle(handle) {
		return false, nil
	}
	holders, err := database.FindRows[model.User](s.db.WithContext(ctx).Select("id").Where("handle = ?", handle))
	if err != nil {
		return false, err
	}
	if len(holders) > 0 {
		return holders[0].ID == userID, nil
	}
	return !isReservedHandle(handle), nil
}

// parseHandle returns the handle to store. An account that was given a reserved handle may keep it.
func parseHandle(input string, currentHandle *string) (*string, error) {
	handle := text.NormalizeHandle(input)
	switch {
	case currentHandle != nil && *currentHandle == handle:
		return currentHandle, nil
	case !text.IsValidHandle(handle):
		return nil, errInvalidHandle
	case isReservedHandle(handle):
		return nil, errHandleTaken
	default:
		return &handle, nil
	}
}

func isReservedHandle(handle string) bool {
	return slices.Contains(reservedHandles, strings.ReplaceAll(handle, "_", ""))
}
