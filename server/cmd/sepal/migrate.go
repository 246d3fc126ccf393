package main

import (
	"context"

	"gorm.io/gorm"

	"sepal/server/migrations"
)

var migrateCommand = command{
	name:    "migrate",
	summary: "Apply missing migrations",
	run: func(ctx context.Context, _ []string) error {
		return runWithDatabase(func(db *gorm.DB) error { return migrations.Apply(ctx, db) })
	},
}
