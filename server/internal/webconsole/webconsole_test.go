package webconsole_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/webconsole"
)

func withConsole(setup *apptest.Setup) {
	setup.Settings.ConsoleDirectory = "testdata/build"
}

func TestClientRouteReturnsUncachedIndex(t *testing.T) {
	response := apptest.NewServer(t, withConsole).Get(t, "/console/reports/42")

	assert.Contains(t, string(response.Body), "Console index")
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestPolicyForbidsInlineCode(t *testing.T) {
	policy := apptest.NewServer(t, withConsole).Get(t, "/console/").Header.Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'none'; script-src 'self'; style-src 'self';")
}

func TestAssetIsImmutable(t *testing.T) {
	response := apptest.NewServer(t, withConsole).Get(t, "/console/assets/index-1a2b.css")

	assert.Contains(t, string(response.Body), "Console styles")
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestAssetPathWithoutBuildFileIsNotFound(t *testing.T) {
	server := apptest.NewServer(t, withConsole)

	for _, path := range []string{"missing.js", "", "..%2F..%2Foutside.txt"} {
		assert.Equal(t, http.StatusNotFound, server.Get(t, "/console/assets/"+path).Status, path)
	}
}

func TestConsoleIsNotServedWithoutDirectory(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, apptest.NewServer(t).Get(t, "/console/").Status)
}

func TestDirectoryWithoutIndexIsRefused(t *testing.T) {
	assert.ErrorContains(t, webconsole.RegisterRoutes(gin.New(), t.TempDir()), "has no index.html")
}
