package httpapi

import (
	"encoding/json"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"sepal/server/api"
	"sepal/server/internal/openapi"
)

const (
	defaultMaxBodyBytes = 1 << 20
	staffPathPrefix     = "/staff/"
)

// operation holds the access rules that the contract declares for one route.
type operation struct {
	Roles                  []openapi.Role `json:"x-roles"`
	AllowSuspended         bool           `json:"x-allow-suspended"`
	AllowIncompleteProfile bool           `json:"x-allow-incomplete-profile"`
	MaxBodyBytes           int64          `json:"x-max-body-bytes"`
	RateLimit              *struct {
		Count         int `json:"count"`
		PeriodSeconds int `json:"periodSeconds"`
	} `json:"x-rate-limit"`

	isPublic    bool
	isMultipart bool
	route       *routers.Route
}

// loadOperations returns every operation, keyed by its method and Gin route pattern.
var loadOperations = sync.OnceValues(func() (map[string]operation, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load API contract: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			parsed, err := parseOperation(
				routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method},
				*declared,
			)
			if err != nil {
				return nil, fmt.Errorf("parse extensions of %s %s: %w", method, path, err)
			}
			operations[method+toGinPattern.Replace(path)] = parsed
		}
	}
	return operations, nil
})

func parseOperation(route routers.Route, declared openapi3.Operation) (operation, error) {
	parsed := operation{
		MaxBodyBytes: defaultMaxBodyBytes,
		isPublic:     declared.Security != nil && len(*declared.Security) == 0,
		isMultipart:  declared.RequestBody != nil && declared.RequestBody.Value.Content["multipart/form-data"] != nil,
		route:        &route,
	}
	extensions, err := json.Marshal(declared.Extensions)
	if err != nil {
		return operation{}, err
	}
	if err := json.Unmarshal(extensions, &parsed); err != nil {
		return operation{}, err
	}
	if strings.HasPrefix(route.Path, staffPathPrefix) {
		parsed.Roles = []openapi.Role{openapi.RoleModerator}
	}
	// The guard authenticates. With a security requirement the validator would buffer whole uploads.
	declared.Security = openapi3.NewSecurityRequirements()
	route.Operation = &declared
	return parsed, nil
}
