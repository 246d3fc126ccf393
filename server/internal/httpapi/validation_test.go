package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
)

func TestBadBodyIsRefusedWithoutBeingRepeated(t *testing.T) {
	cases := map[string]struct {
		body           string
		expectedStatus int
	}{
		"truncated JSON":      {`{"granted": "secret`, http.StatusBadRequest},
		"wrong type":          {`{"granted": "secret"}`, http.StatusUnprocessableEntity},
		"field in other case": {`{"granted": true, "GRANTED": "secret"}`, http.StatusUnprocessableEntity},
		"over the size limit": {
			`{"granted": "` + strings.Repeat("secret", 200_000) + `"}`,
			http.StatusRequestEntityTooLarge,
		},
	}
	member := apptest.NewServer(t).CreateMember(t)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodPut, "/me/consents/push", strings.NewReader(testCase.body))
			request.Header.Set("Content-Type", "application/json")
			request.ContentLength = -1

			response := member.SendRequest(t, request)

			assert.Equal(t, testCase.expectedStatus, response.Status)
			assert.NotContains(t, string(response.Body), "secret")
		})
	}
}

func TestEveryMissingFieldIsNamed(t *testing.T) {
	member := apptest.NewServer(t).CreateMember(t)

	refusal := member.Post(t, "/posts", apptest.JSON{}).RequireRefusal(t, http.StatusUnprocessableEntity)

	assert.Equal(t, map[string]string{"clientId": "This is required.", "media": "This is required."}, refusal.Fields)
}

func TestBadParameterIsNamed(t *testing.T) {
	member := apptest.NewServer(t).CreateMember(t)

	for path, expectedField := range map[string]string{
		"/posts/not-an-id":        "id",
		"/feeds/unknown":          "feed",
		"/feeds/buddies?cursor=x": "cursor",
		"/hashtags?query=a%00":    "query",
		"/hashtags/%FF/posts":     "tag",
	} {
		assert.Contains(t, member.Get(t, path).RequireRefusal(t, http.StatusUnprocessableEntity).Fields, expectedField)
	}
}

func TestUnknownPathGetsRefusalBody(t *testing.T) {
	response := apptest.NewServer(t).Get(t, "/unknown")

	assert.Equal(t, "not_found", response.RequireRefusal(t, http.StatusNotFound).Code)
}
