package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"sepal/server/internal/adapter/apple"
	"sepal/server/internal/adapter/disk"
	"sepal/server/internal/adapter/expo"
	"sepal/server/internal/adapter/google"
	"sepal/server/internal/adapter/s3"
	"sepal/server/internal/adapter/smtp"
	"sepal/server/internal/app"
	"sepal/server/internal/auth"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
)

// outboundClient times out well before the app's own 15 s.
var outboundClient = &http.Client{Timeout: 8 * time.Second}

type diskSettings struct {
	Directory string `env:"MEDIA_DIRECTORY,notEmpty"`
}

type s3Settings struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// createAdapters returns every dependency but the databases, configured from the environment.
func createAdapters(ctx context.Context) (app.Dependencies, error) {
	clock := clockwork.NewRealClock()
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	slog.SetDefault(logger)

	storage, storageErr := createStorage()
	mailer, mailerErr := createMailer()
	pushSettings, pushErr := env.ParseAs[expo.Config]()
	googleVerifier, googleErr := createGoogleVerifier(ctx)
	appleClient, appleErr := createAppleClient(ctx, clock)
	return app.Dependencies{
		Clock:   clock,
		Logger:  logger,
		Storage: storage,
		Mailer:  mailer,
		Pusher:  expo.NewPusher(pushSettings, outboundClient),
		Google:  googleVerifier,
		Apple:   appleClient,
	}, errors.Join(storageErr, mailerErr, pushErr, googleErr, appleErr)
}

func createStorage() (media.Storage, error) {
	switch kind := os.Getenv("MEDIA_STORAGE"); kind {
	case "disk":
		settings, err := env.ParseAs[diskSettings]()
		if err != nil {
			return nil, err
		}
		return disk.NewStorage(settings.Directory)
	case "s3":
		settings, err := env.ParseAs[s3Settings]()
		if err != nil {
			return nil, err
		}
		return s3.NewStorage(s3.Options(settings)), nil
	default:
		return nil, fmt.Errorf("MEDIA_STORAGE is %q, expected disk or s3", kind)
	}
}

func createMailer() (mail.Sender, error) {
	settings, err := env.ParseAs[smtp.Config]()
	if err != nil {
		return nil, err
	}
	return smtp.NewSender(settings)
}

// createGoogleVerifier returns nil, which disables that sign-in, without GOOGLE_CLIENT_ID.
func createGoogleVerifier(ctx context.Context) (auth.IdentityVerifier, error) {
	clientID := os.Getenv("GOOGLE_CLIENT_ID")
	if clientID == "" {
		return nil, nil
	}
	return google.NewVerifier(ctx, clientID, outboundClient)
}

// createAppleClient returns nil, which disables that sign-in, if none of its settings is given.
func createAppleClient(ctx context.Context, clock clockwork.Clock) (auth.AppleClient, error) {
	var settings apple.Config
	err := env.Parse(&settings)
	if settings == (apple.Config{}) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return apple.NewClient(ctx, settings, outboundClient, clock)
}
