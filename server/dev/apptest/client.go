package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/api"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
)

// JSON is a request body written by hand.
type JSON = map[string]any

// Client sends requests to a Server, with Token if it is set.
type Client struct {
	Token  string
	server *Server
}

// Response is a finished HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends token.
func (s *Server) NewClient(token string) Client {
	return Client{Token: token, server: s}
}

// Get sends a GET request.
func (c Client) Get(t *testing.T, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodGet, path, nil)
}

// Post sends a POST request. body may be nil.
func (c Client) Post(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPost, path, body)
}

// Put sends a PUT request. body may be nil.
func (c Client) Put(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c Client) Patch(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(t *testing.T, path string) Response {
	t.Helper()
	return c.SendJSON(t, http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c Client) SendJSON(t *testing.T, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.SendRequest(t, httptest.NewRequest(method, path, nil))
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request := httptest.NewRequest(method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return c.SendRequest(t, request)
}

// SendRequest passes request to the router and checks the response against the contract.
func (c Client) SendRequest(t *testing.T, request *http.Request) Response {
	t.Helper()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.server.App.Handler.ServeHTTP(recorder, request)
	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	assertMatchesContract(t, request, response)
	return response
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess(t *testing.T) {
	t.Helper()
	require.Equal(t, 2, r.Status/100, "expected success, got %d: %s", r.Status, r.Body)
}

// RequireRefusal stops the test unless the response has status, and returns its body.
func (r Response) RequireRefusal(t *testing.T, status int) (refusal openapi.Error) {
	t.Helper()
	require.Equal(t, status, r.Status, "body: %s", r.Body)
	require.NoError(t, json.Unmarshal(r.Body, &refusal))
	return refusal
}

// Decode returns the body of a successful response.
func Decode[T any](t *testing.T, response Response) (body T) {
	t.Helper()
	response.RequireSuccess(t)
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// ListAll follows the cursors of the list at path and returns every item.
func ListAll[Item any](t *testing.T, client Client, path string) []Item {
	t.Helper()
	address, err := url.Parse(path)
	require.NoError(t, err)
	var items []Item
	for {
		page := Decode[pagination.Page[Item]](t, client.Get(t, address.String()))
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		query := address.Query()
		query.Set("cursor", *page.NextCursor)
		address.RawQuery = query.Encode()
	}
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func assertMatchesContract(t *testing.T, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // Web pages and unknown paths are not part of the contract.
	}
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}), "%s %s violates the contract", request.Method, request.URL.Path)
}
