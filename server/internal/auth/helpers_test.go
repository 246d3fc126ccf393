package auth_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
)

const (
	email       = "mia@example.org"
	otherEmail  = "other@example.org"
	newPassword = "a new password"
	// wrongCode has seven digits, so it never equals a mailed code.
	wrongCode = "1234567"
)

func signUpWith(t *testing.T, server *apptest.Server, field, value string) apptest.Response {
	input := apptest.JSON{"email": email, "password": apptest.Password, "birthDate": "1990-06-15"}
	input[field] = value
	return server.Post(t, "/auth/signup", input)
}

func signUpVerified(t *testing.T, server *apptest.Server) apptest.Member {
	member := server.SignUp(t, email)
	confirmEmail(t, member, server.ReadMailedCode(t, email)).RequireSuccess(t)
	return member
}

func logIn(t *testing.T, server *apptest.Server, email, password string) apptest.Response {
	return server.Post(t, "/auth/login", apptest.JSON{"email": email, "password": password})
}

func changeEmail(t *testing.T, member apptest.Member, email string) apptest.Response {
	return member.Put(t, "/me/email", apptest.JSON{"email": email, "password": apptest.Password})
}

func confirmEmail(t *testing.T, member apptest.Member, code string) apptest.Response {
	return member.Post(t, "/me/email/verification/confirm", apptest.JSON{"code": code})
}

// countConcurrentSuccesses sends a request 20 times at once and counts the 2xx responses.
func countConcurrentSuccesses(t *testing.T, send func() apptest.Response) int {
	var successCount atomic.Int32
	apptest.RunConcurrently(20, func(int) {
		status := send().Status
		assert.Less(t, status, http.StatusInternalServerError)
		if status < http.StatusMultipleChoices {
			successCount.Add(1)
		}
	})
	return int(successCount.Load())
}
