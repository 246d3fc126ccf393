package apptest

import (
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sepal/server/api"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// Operation is one operation of the API contract.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path has a random id in place of each parameter.
	Path string
	// Pattern is the path as the contract declares it.
	Pattern string
	// AllParameters includes the parameters that the path declares for all of its operations.
	AllParameters openapi3.Parameters
}

// ListOperations returns every operation of the contract.
func ListOperations(t *testing.T) []Operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []Operation
	for pattern, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			path := pathParameterPattern.ReplaceAllString(pattern, uuid.NewString())
			operations = append(operations, Operation{
				Operation: operation, Method: method, Path: path, Pattern: pattern,
				AllParameters: slices.Concat(pathItem.Parameters, operation.Parameters),
			})
		}
	}
	require.NotEmpty(t, operations)
	return operations
}
