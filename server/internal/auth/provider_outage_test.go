package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/app"
	"sepal/server/internal/auth"
	"sepal/server/internal/config"
)

type unreachableProvider struct{ auth.AppleClient }

func (unreachableProvider) VerifyIDToken(context.Context, string, string) (auth.Identity, error) {
	return auth.Identity{}, errors.New("key server is unreachable")
}

func TestUnreachableProviderAnswers503(t *testing.T) {
	server := apptest.NewServer(
		t,
		func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Apple = unreachableProvider{} },
	)
	login := server.BuildProviderLogin(t, "subject-1", "mia@sepal.example")
	login["authorizationCode"] = "code-1"

	response := server.Post(t, "/auth/apple", login)

	assert.Equal(t, "provider_unreachable", response.RequireRefusal(t, http.StatusServiceUnavailable).Code)
}
