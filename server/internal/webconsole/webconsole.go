// Package webconsole serves the build of the staff console, a single-page app.
package webconsole

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"strings"

	"github.com/gin-gonic/gin"
)

const (
	indexFileName = "index.html"
	// The name of each file under assetPrefix contains a hash of its content.
	assetPrefix = "assets/"

	contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"media-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

// RegisterRoutes serves the build in directory under /console/. An empty directory setting registers nothing.
func RegisterRoutes(router gin.IRoutes, directory string) error {
	if directory == "" {
		return nil
	}
	files := os.DirFS(directory)
	if !isRegularFile(files, indexFileName) {
		return fmt.Errorf("CONSOLE_DIRECTORY %q has no %s", directory, indexFileName)
	}
	router.Match([]string{http.MethodGet, http.MethodHead}, "/console/*path", func(c *gin.Context) {
		serveFile(c, files)
	})
	return nil
}

// serveFile responds with an asset, or with the index for any other path, which the console's router resolves.
func serveFile(c *gin.Context, files fs.FS) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Cross-Origin-Opener-Policy", "same-origin")
	c.Header("X-Robots-Tag", "noindex, nofollow")

	fileName := strings.TrimPrefix(c.Param("path"), "/")
	switch {
	case !strings.HasPrefix(fileName, assetPrefix):
		http.ServeFileFS(c.Writer, c.Request, files, indexFileName)
	case isRegularFile(files, fileName):
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
		http.ServeFileFS(c.Writer, c.Request, files, fileName)
	default:
		http.NotFound(c.Writer, c.Request)
	}
}

func isRegularFile(files fs.FS, name string) bool {
	info, err := fs.Stat(files, name)
	return err == nil && info.Mode().IsRegular()
}
