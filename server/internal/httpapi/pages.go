package httpapi

import (
	"github.com/gin-gonic/gin"

	"sepal/server/internal/webpage"
)

// registerPages serves the public web pages, which are not part of the contract.
func registerPages(router gin.IRoutes) {
	router.GET("/invite/:code", func(c *gin.Context) {
		if err := webpage.WriteInvitePage(c.Writer, c.Param("code")); err != nil {
			writeError(c, err)
		}
	})
}
