package httpapi_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
)

const passwordResetLimit = 5

func requestResetFrom(t *testing.T, server *apptest.Server, clientIP string) apptest.Response {
	body := strings.NewReader(`{"email": "` + uuid.NewString() + `@sepal.example"}`)
	request := httptest.NewRequest(http.MethodPost, "/auth/password-reset", body)
	request.Header.Set("Content-Type", "application/json")
	request.RemoteAddr = net.JoinHostPort(clientIP, "1234")
	return server.SendRequest(t, request)
}

func TestSignedOutRateLimitAppliesPerClient(t *testing.T) {
	cases := map[string]struct {
		firstIP, secondIP string
		expectedStatus    int
	}{
		"same IPv4 address":  {"192.0.2.1", "192.0.2.1", http.StatusTooManyRequests},
		"other IPv4 address": {"192.0.2.1", "192.0.2.2", http.StatusNoContent},
		"same IPv6 subnet":   {"2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"other IPv6 subnet":  {"2001:db8::1", "2001:db8:0:1::1", http.StatusNoContent},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := apptest.NewServer(t, apptest.WithProductionRateLimits)
			for range passwordResetLimit {
				requestResetFrom(t, server, testCase.firstIP).RequireSuccess(t)
			}

			assert.Equal(t, testCase.expectedStatus, requestResetFrom(t, server, testCase.secondIP).Status)
		})
	}
}
