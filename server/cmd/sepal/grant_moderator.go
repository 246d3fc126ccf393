package main

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"sepal/server/internal/auth"
	"sepal/server/internal/openapi"
)

var grantModeratorCommand = command{
	name:       "grant-moderator",
	parameters: []string{"<email>"},
	summary:    "Make the account with this verified address a moderator",
	run: func(ctx context.Context, arguments []string) error {
		return runWithDatabase(func(db *gorm.DB) error { return grantModerator(db.WithContext(ctx), arguments[0]) })
	},
}

// grantModerator requires a verified address, because anyone can sign up with an unverified one.
func grantModerator(db *gorm.DB, email string) error {
	result := auth.QueryUserByEmail(db, email).Where("email_verified").Update("role", openapi.RoleModerator)
	if result.Error != nil {
		return fmt.Errorf("update role: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no account has the verified address %q: sign up and verify it in the app first", email)
	}
	fmt.Printf("%s is now a moderator.\n", email)
	return nil
}
