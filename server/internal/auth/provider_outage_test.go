package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/auth"
)

type unreachableProvider struct{ auth.AppleClient }

func (unreachableProvider) VerifyIDToken(context.Context, string, string) (auth.Identity, error) {
	return auth.Identity{}, errors.New("key server is unreachable")
}

func TestUnreachableProviderAnswers503(t *testing.T) {
	server := apptest.NewServer(t, func(setup *apptest.Setup) { setup.Apple = unreachableProvider{} })
	login := server.BuildProviderLogin(t, "subject-1", "mia@sepal.example")
	login["authorizationCode"] = "code-1"

	response := server.Post(t, "/auth/apple", login)

	assert.Equal(t, "provider_unreachable", response.RequireRefusal(t, http.StatusServiceUnavailable).Code)
}
