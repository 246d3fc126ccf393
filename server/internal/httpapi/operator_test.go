package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/config"
	"sepal/server/internal/openapi"
)

func TestOperatorIsReadableWithoutSession(t *testing.T) {
	server := apptest.NewServer(t, func(setup *apptest.Setup) {
		setup.Settings.Operator = config.Operator{Name: "Leaf e.V.", Address: "Weg 2, Bonn", Email: "team@example.org"}
	})

	operator := apptest.Decode[openapi.Operator](t, server.NewClient("").Get(t, "/operator"))

	assert.Equal(t, openapi.Operator{Name: "Leaf e.V.", Address: "Weg 2, Bonn", Email: "team@example.org"}, operator)
}
