package apptest

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"sepal/server/dev/standin"
	"sepal/server/internal/openapi"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

var mailedCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// WithIdentityProvider enables Google and Apple sign-in through provider.
func WithIdentityProvider(provider *standin.IdentityProvider) Option {
	return func(setup *Setup) {
		setup.Google, setup.Apple = provider, provider
	}
}

// SignUp creates an account through the API. It has Password, an unverified address and no profile yet.
func (s *Server) SignUp(t *testing.T, email string) Member {
	t.Helper()
	input := JSON{"email": email, "password": Password, "birthDate": "1990-06-15"}
	started := Decode[openapi.Session](t, s.Post(t, "/auth/signup", input))
	return Member{Client: s.NewClient(started.Token), ID: started.User.ID, Email: email}
}

// BuildProviderLogin returns an adult's request for /auth/google or /auth/apple, with a new nonce.
func (s *Server) BuildProviderLogin(t *testing.T, subject, email string) JSON {
	t.Helper()
	nonce := Decode[openapi.Nonce](t, s.Post(t, "/auth/nonce", nil)).Nonce
	return JSON{"idToken": "dev:" + subject + ":" + email, "nonce": nonce, "birthDate": "1990-06-15"}
}

// ReadMailedCode delivers the queued mail and returns the code in the newest message to email.
func (s *Server) ReadMailedCode(t *testing.T, email string) string {
	t.Helper()
	s.RunJobs(t)
	messages := s.Mailer.ListMessages(email)
	require.NotEmpty(t, messages, "no mail to %s", email)
	return mailedCodePattern.FindString(messages[0].Text)
}

// GetAccount returns the signed-in account.
func (c Client) GetAccount(t *testing.T) openapi.Me {
	t.Helper()
	return Decode[openapi.Me](t, c.Get(t, "/me"))
}

// UpdateProfile changes the given fields of the signed-in account.
func (c Client) UpdateProfile(t *testing.T, update JSON) openapi.Me {
	t.Helper()
	return Decode[openapi.Me](t, c.Patch(t, "/me", update))
}
