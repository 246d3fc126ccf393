package main

import (
	"context"
	"errors"
	"fmt"

	"sepal/server/internal/account"
	"sepal/server/internal/app"
	"sepal/server/internal/apperror"
)

var deleteAccountCommand = command{
	name:       "delete-account",
	parameters: []string{"<email>"},
	summary:    "Delete the account with this address for good, at its owner's request",
	run: func(ctx context.Context, arguments []string) error {
		return runWithApp(ctx, func(server *app.App) error { return deleteAccount(ctx, server.Accounts, arguments[0]) })
	},
}

func deleteAccount(ctx context.Context, accounts *account.Service, email string) error {
	err := accounts.DeleteAccountByEmail(ctx, email)
	if errors.Is(err, apperror.ErrNotFound) {
		return fmt.Errorf("no account has the address %q", email)
	}
	if err != nil {
		return err
	}
	fmt.Printf("The account of %s is deleted. The running server mails the confirmation and purges the data.\n", email)
	return nil
}
