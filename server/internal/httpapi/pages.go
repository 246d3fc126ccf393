package httpapi

import (
	"github.com/gin-gonic/gin"

	"sepal/server/internal/config"
	"sepal/server/internal/webpage"
)

// registerPages serves the public web pages, which are not part of the contract.
func registerPages(router gin.IRoutes, operator config.Operator, storeLinks config.StoreLinks) {
	for route, fileName := range webpage.LegalFileByRoute {
		router.GET(route, func(c *gin.Context) {
			if err := webpage.WriteLegalPage(c.Writer, fileName, operator); err != nil {
				writeError(c, err)
			}
		})
	}
	router.GET("/invite/:code", func(c *gin.Context) {
		if err := webpage.WriteInvitePage(c.Writer, c.Param("code"), storeLinks); err != nil {
			writeError(c, err)
		}
	})
}
