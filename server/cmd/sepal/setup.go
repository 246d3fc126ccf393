package main

import (
	"context"
	"errors"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"sepal/server/internal/app"
	"sepal/server/internal/config"
	"sepal/server/internal/database"
	"sepal/server/migrations"
)

type databaseSettings struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// runWithDatabase runs a task that needs no setting but DATABASE_URL.
func runWithDatabase(task func(db *gorm.DB) error) error {
	settings, err := env.ParseAs[databaseSettings]()
	if err != nil {
		return err
	}
	return runWithPool(settings.URL, 1, task)
}

// runWithApp runs task on a migrated server with the real adapters. It names all missing settings at once.
func runWithApp(ctx context.Context, task func(server *app.App) error) error {
	settings, settingsErr := config.Load(nil)
	dependencies, adaptersErr := createAdapters(ctx)
	if err := errors.Join(settingsErr, adaptersErr); err != nil {
		return err
	}
	redis, err := database.OpenRedis(settings.RedisURL)
	if err != nil {
		return err
	}
	defer redis.Close()

	return runWithPool(settings.DatabaseURL, settings.DatabasePoolSize, func(db *gorm.DB) error {
		if err := migrations.Apply(ctx, db); err != nil {
			return err
		}
		dependencies.DB, dependencies.Redis = db, redis
		server, err := app.New(settings, dependencies)
		if err != nil {
			return err
		}
		return task(server)
	})
}

func runWithPool(databaseURL string, poolSize int, task func(db *gorm.DB) error) error {
	db, err := database.Open(databaseURL, poolSize)
	if err != nil {
		return err
	}
	return errors.Join(task(db), database.Close(db))
}
