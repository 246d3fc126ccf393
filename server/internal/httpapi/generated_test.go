package httpapi_test

import (
	"cmp"
	"maps"
	"net/http"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/dev/apptest"
	"sepal/server/dev/requesttest"
	"sepal/server/dev/standin"
	"sepal/server/internal/openapi"
)

// minSuccessRatio guards against a fixture so outdated that the requests no longer reach the services.
const minSuccessRatio = 0.75

func TestNoRequestBuiltFromContractGetsServerError(t *testing.T) {
	t.Parallel()
	for _, role := range []openapi.Role{openapi.RoleMember, openapi.RoleBrand, openapi.RoleModerator} {
		t.Run(string(role), func(t *testing.T) {
			server := apptest.NewServer(t, apptest.WithIdentityProvider(&standin.IdentityProvider{}))
			actor := server.CreateMember(t, apptest.WithRole(role))
			generator := createGenerator(t, server, actor, role)

			var allowedCount, successCount float64
			for _, operation := range sortOperations(apptest.ListOperations(t)) {
				statuses := sendGeneratedRequests(t, server, actor, operation, selectPathID(generator, operation))
				t.Logf("%s %s: %v", operation.Method, operation.Pattern, statuses)
				if statuses[0] != http.StatusForbidden {
					allowedCount++
				}
				if statuses[0] < http.StatusMultipleChoices {
					successCount++
				}
			}

			server.RunScheduledJobs(t)
			assert.Greater(t, successCount/allowedCount, minSuccessRatio)
		})
	}
}

// sendGeneratedRequests asserts that no request to operation gets 5xx, and returns the distinct statuses, sorted.
func sendGeneratedRequests(
	t *testing.T,
	server *apptest.Server,
	actor apptest.Member,
	operation apptest.Operation,
	generator requesttest.Generator,
) []int {
	// An earlier operation may have ended the session.
	token, err := server.App.Sessions.CreateSession(server.DB, actor.ID)
	require.NoError(t, err)
	client := server.NewClient(token)
	requests := generator.ListRequests(t, operation)
	if !isRoleAllowed(operation, actor.LoadUser(t).Role) {
		requests = requests[:1] // The guard refuses the role before it reads any input.
	}
	var statuses []int
	for _, request := range requests {
		status := client.SendRequest(t, request.BuildHTTPRequest()).Status
		assert.Less(
			t,
			status,
			http.StatusInternalServerError,
			"%s %s with %s",
			operation.Method,
			operation.Pattern,
			request.Description,
		)
		statuses = append(statuses, status)
	}
	slices.Sort(statuses)
	return slices.Compact(statuses)
}

func isRoleAllowed(operation apptest.Operation, role openapi.Role) bool {
	if roles, isRestricted := operation.Extensions["x-roles"].([]any); isRestricted {
		return slices.Contains(roles, any(string(role)))
	}
	return role == openapi.RoleModerator || !strings.HasPrefix(operation.Pattern, "/staff/")
}

// selectPathID returns a generator whose "id" is the row that belongs to the path of operation.
func selectPathID(generator requesttest.Generator, operation apptest.Operation) requesttest.Generator {
	pathPrefix, _, _ := strings.Cut(operation.Pattern, "{id}")
	if id, isKnown := generator.ValidValues[pathPrefix]; isKnown {
		generator.ValidValues = maps.Clone(generator.ValidValues)
		generator.ValidValues["id"] = id
	}
	return generator
}

func sortOperations(operations []apptest.Operation) []apptest.Operation {
	return slices.SortedFunc(slices.Values(operations), func(first, second apptest.Operation) int {
		return cmp.Or(
			getPhase(first)-getPhase(second),
			cmp.Compare(first.Pattern, second.Pattern),
			cmp.Compare(first.Method, second.Method),
		)
	})
}

// getPhase puts writes before reads, which then meet the stored edge values, and what ends access to a row last.
func getPhase(operation apptest.Operation) int {
	isDeletion := operation.Method == http.MethodDelete
	switch {
	case isDeletion && operation.Pattern == "/me":
		return 4
	case isDeletion && strings.HasSuffix(operation.Pattern, "}"):
		return 3
	case isDeletion || slices.Contains([]string{"delete", "block", "admin"}, path.Base(operation.Pattern)):
		return 2
	case operation.Method == http.MethodGet:
		return 1
	default:
		return 0
	}
}
