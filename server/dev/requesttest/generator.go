// Package requesttest builds valid and invalid requests from the API contract.
package requesttest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
)

const jsonContentType = "application/json"

var (
	wrongContentTypes = []string{
		"",
		"text/plain",
		"application/x-www-form-urlencoded",
		"multipart/form-data",
		"multipart/form-data; boundary=b",
	}
	malformedBodies = []string{"", "{", "{}", "[]", "{}{}", "\xff", strings.Repeat("[", 20_000)}
)

// Generator holds the values with which requests reach stored rows.
type Generator struct {
	// ValidValues is keyed by the name of a field or parameter. The items of an array have the key "name[]".
	ValidValues map[string]any
	// AlwaysSentFields names optional fields without which a request would do little.
	AlwaysSentFields []string
	// ForeignIDs are ids of stored rows that are tried in every id field.
	ForeignIDs []any
}

// Request is a request to one operation.
type Request struct {
	// Description names what differs from the valid request.
	Description string

	operation   apptest.Operation
	parameters  map[string]any
	contentType string
	body        []byte
}

// ListRequests returns requests that each differ from the valid request in one respect, and then that request.
func (g Generator) ListRequests(t *testing.T, operation apptest.Operation) []Request {
	t.Helper()
	parameterSchema := buildParameterSchema(operation)
	valid := Request{Description: "valid", operation: operation, parameters: g.buildValidObject(parameterSchema)}
	var requests []Request
	if operation.RequestBody != nil {
		if content := operation.RequestBody.Value.Content[jsonContentType]; content != nil {
			valid = valid.replaceBody("valid", jsonContentType, encodeJSON(t, g.buildValidObject(content.Schema.Value)))
			for _, body := range g.listObjectVariants(content.Schema.Value) {
				requests = append(
					requests,
					valid.replaceBody("body"+body.description, jsonContentType, encodeJSON(t, body.value)),
				)
			}
		}
		requests = append(requests, valid.listUnreadableRequests()...)
	}
	for _, parameters := range g.listObjectVariants(parameterSchema) {
		request := valid
		request.Description, request.parameters = "parameters"+parameters.description, parameters.value.(map[string]any)
		requests = append(requests, request)
	}
	return append(requests, valid)
}

// buildParameterSchema describes the path and query parameters as one object.
func buildParameterSchema(operation apptest.Operation) *openapi3.Schema {
	schema := openapi3.NewObjectSchema()
	for _, parameter := range operation.AllParameters {
		schema.Properties[parameter.Value.Name] = parameter.Value.Schema
		if parameter.Value.Required {
			schema.Required = append(schema.Required, parameter.Value.Name)
		}
	}
	return schema
}

func encodeJSON(t *testing.T, value any) []byte {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func (r Request) replaceBody(description, contentType string, body []byte) Request {
	r.Description, r.contentType, r.body = description, contentType, body
	return r
}

func (r Request) listUnreadableRequests() (requests []Request) {
	for _, contentType := range wrongContentTypes {
		requests = append(requests, r.replaceBody(fmt.Sprintf("Content-Type = %q", contentType), contentType, r.body))
	}
	for _, body := range malformedBodies {
		requests = append(requests, r.replaceBody(fmt.Sprintf("body = %.10q", body), jsonContentType, []byte(body)))
	}
	return requests
}

// BuildHTTPRequest returns the request in the form that a handler takes. A nil query parameter is omitted.
func (r Request) BuildHTTPRequest() *http.Request {
	path, query := r.operation.Pattern, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else if value != nil {
			query.Set(name, fmt.Sprint(value))
		}
	}
	request := httptest.NewRequest(r.operation.Method, path+"?"+query.Encode(), bytes.NewReader(r.body))
	request.Header.Set("Content-Type", r.contentType)
	return request
}
