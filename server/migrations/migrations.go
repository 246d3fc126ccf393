// Package migrations holds the numbered SQL files that build the schema.
package migrations

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

// Files holds every migration. Their names give the order.
//
//go:embed *.sql
var Files embed.FS

// Apply runs the missing migrations in one transaction. An advisory lock makes concurrent starts safe.
func Apply(ctx context.Context, db *gorm.DB) error {
	names, err := fs.Glob(Files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	steps := make([]*gormigrate.Migration, len(names))
	for index, name := range names {
		steps[index] = &gormigrate.Migration{ID: name, Migrate: func(tx *gorm.DB) error { return executeFile(tx, name) }}
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('sepal migrations'))").Error; err != nil {
			return fmt.Errorf("lock migrations: %w", err)
		}
		return gormigrate.New(tx, &gormigrate.Options{ValidateUnknownMigrations: true}, steps).Migrate()
	})
}

func executeFile(tx *gorm.DB, name string) error {
	statements, err := Files.ReadFile(name)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", name, err)
	}
	if err := tx.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("run migration %s: %w", name, err)
	}
	return nil
}
