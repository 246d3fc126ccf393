package httpapi_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/internal/httpapi"
	"sepal/server/internal/session"
)

func TestSocketRefusesRestrictedAccountWithoutSigningItOut(t *testing.T) {
	for expectedCode, principal := range map[string]session.Principal{
		"account_suspended": {HasProfile: true, Suspended: true},
		"profile_required":  {HasProfile: false},
	} {
		refusal := httpapi.DescribeSocketError(httpapi.CheckSocketAccess(principal))

		assert.Equal(t, expectedCode, refusal.Code)
		assert.Equal(t, http.StatusForbidden, refusal.Status)
	}
}

func TestSocketErrorHidesCauseOfFailure(t *testing.T) {
	refusal := httpapi.DescribeSocketError(errors.New("connect to PostgreSQL"))

	assert.Equal(t, http.StatusInternalServerError, refusal.Status)
	assert.NotContains(t, refusal.Message, "PostgreSQL")
}
