package main

import (
	"context"

	"sepal/server/internal/app"
)

var serveCommand = command{
	name:    "serve",
	summary: "Apply missing migrations, then serve the API and run jobs",
	run: func(ctx context.Context, _ []string) error {
		return runWithApp(ctx, func(server *app.App) error {
			tuneGarbageCollector()
			return server.Serve(ctx)
		})
	},
}
