package main

import (
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"sepal/server/dev/standin"
	"sepal/server/internal/openapi"
)

// addDevRoutes adds the /dev routes, and lets the browser preview call the API from its own origin.
func addDevRoutes(api http.Handler, db *gorm.DB, mailer *standin.Mailer) http.Handler {
	routes := http.NewServeMux()
	routes.Handle("/", api)
	routes.Handle("/dev/", newDevRouter(db, mailer))

	crossOrigin := cors.DefaultConfig()
	crossOrigin.AllowAllOrigins = true
	crossOrigin.AddAllowHeaders("Authorization", "Range")
	router := gin.New()
	router.Use(cors.New(crossOrigin))
	router.Any("/*path", gin.WrapH(routes))
	return router
}

func newDevRouter(db *gorm.DB, mailer *standin.Mailer) http.Handler {
	router := gin.New()
	router.GET("/dev/logins", func(c *gin.Context) { c.JSON(http.StatusOK, listLogins()) })
	router.GET("/dev/mail", func(c *gin.Context) {
		messages := []gin.H{}
		for _, message := range mailer.ListMessages(c.Query("to")) {
			messages = append(messages, gin.H{"to": message.To, "subject": message.Subject, "text": message.Text})
		}
		c.JSON(http.StatusOK, messages)
	})
	// Flows share one server and its clock, so they age a single story instead.
	router.POST("/dev/stories/:id/age", func(c *gin.Context) {
		err := db.Exec(`UPDATE stories SET created_at = created_at - interval '24 hours',
			expires_at = expires_at - interval '24 hours' WHERE id = ?`, c.Param("id")).Error
		respondToUpdate(c, err)
	})
	router.POST("/dev/users/:id/role", func(c *gin.Context) {
		var body struct{ Role openapi.Role }
		if c.BindJSON(&body) != nil {
			return
		}
		respondToUpdate(c, db.Table("users").Where("id = ?", c.Param("id")).Update("role", body.Role).Error)
	})
	return router
}

func respondToUpdate(c *gin.Context, err error) {
	if err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}
