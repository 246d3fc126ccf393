package main

import (
	"context"
	"fmt"

	"sepal/server/internal/app"
)

var importContentCommand = command{
	name:    "import-content",
	summary: "Load the starter content that this database has never had",
	run: func(ctx context.Context, _ []string) error {
		if err := runWithApp(ctx, func(server *app.App) error { return server.ImportContent(ctx) }); err != nil {
			return err
		}
		fmt.Println("The starter content is imported.")
		return nil
	},
}
