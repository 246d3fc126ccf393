package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestWrongArgumentsGiveUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"unknown"}, {"grant-moderator"}, {"serve", "extra"}} {
		assert.ErrorContains(t, runCommand(t.Context(), arguments), "sepal grant-moderator <email>")
	}
}

func TestServeNamesEveryMissingSetting(t *testing.T) {
	missingNames := []string{
		"DATABASE_URL",
		"SIGNING_SECRET",
		"ENCRYPTION_SECRET",
		"SMTP_HOST",
		"S3_BUCKET",
		"APPLE_PRIVATE_KEY",
	}
	for _, name := range missingNames {
		t.Setenv(name, "")
	}
	t.Setenv("MEDIA_STORAGE", "s3")
	t.Setenv("APPLE_CLIENT_ID", "org.example.app")

	err := runCommand(t.Context(), []string{"serve"})

	for _, name := range missingNames {
		assert.ErrorContains(t, err, name)
	}
}
