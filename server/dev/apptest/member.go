package apptest

import (
	"cmp"
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// Member is a signed-in account that has finished onboarding.
type Member struct {
	Client
	ID     uuid.UUID
	Handle string
	Email  string
}

// MemberOption changes an account before it is stored.
type MemberOption func(*model.User)

// WithRole sets the account's role.
func WithRole(role openapi.Role) MemberOption {
	return func(user *model.User) { user.Role = role }
}

// WithInterests sets the account's interests.
func WithInterests(interests ...string) MemberOption {
	return func(user *model.User) { user.Interests = interests }
}

// CreateMember stores an account with a verified address and no password, and signs it in.
func (s *Server) CreateMember(t *testing.T, options ...MemberOption) Member {
	t.Helper()
	handle := "user_" + strings.ToLower(rand.Text()[:10])
	email := handle + "@sepal.example"
	user := model.User{
		ID:              model.NewID(),
		Email:           &email,
		EmailVerified:   true,
		Handle:          &handle,
		DisplayName:     "Test Member",
		BirthDate:       time.Date(1990, time.June, 15, 0, 0, 0, 0, time.UTC),
		Interests:       []string{"growing", "cooking", "terpenes"},
		Role:            openapi.RoleMember,
		OnboardingStep:  openapi.OnboardingStepDone,
		RulesAcceptedAt: s.Clock.Now(),
		CreatedAt:       s.Clock.Now(),
	}
	for _, apply := range options {
		apply(&user)
	}
	require.NoError(t, s.DB.Create(&user).Error)
	token, err := s.App.Sessions.CreateSession(s.DB, user.ID)
	require.NoError(t, err)
	return Member{
		Client: s.NewClient(token),
		ID:     user.ID,
		Handle: *cmp.Or(user.Handle, new("")),
		Email:  *cmp.Or(user.Email, new("")),
	}
}

// LoadUser returns the member's stored row.
func (m Member) LoadUser(t *testing.T) model.User {
	t.Helper()
	user, err := database.FindRow[model.User](m.server.DB.Where("id = ?", m.ID))
	require.NoError(t, err)
	return user
}

// FollowUser follows another member.
func (m Member) FollowUser(t *testing.T, userID uuid.UUID) openapi.Relationship {
	t.Helper()
	return Decode[openapi.Relationship](t, m.Put(t, "/users/"+userID.String()+"/follow", nil))
}

// AddBuddy sends or accepts a buddy request.
func (m Member) AddBuddy(t *testing.T, userID uuid.UUID) openapi.Relationship {
	t.Helper()
	return Decode[openapi.Relationship](t, m.Put(t, "/users/"+userID.String()+"/buddy", nil))
}

// RemoveBuddy cancels or declines a request, or ends the relation.
func (m Member) RemoveBuddy(t *testing.T, userID uuid.UUID) openapi.Relationship {
	t.Helper()
	return Decode[openapi.Relationship](t, m.Delete(t, "/users/"+userID.String()+"/buddy"))
}

// CreateBuddy returns a new member who is an accepted buddy of m.
func (m Member) CreateBuddy(t *testing.T, options ...MemberOption) Member {
	t.Helper()
	buddy := m.server.CreateMember(t, options...)
	m.AddBuddy(t, buddy.ID)
	buddy.AddBuddy(t, m.ID)
	return buddy
}

// BlockUser blocks another member.
func (m Member) BlockUser(t *testing.T, userID uuid.UUID) {
	t.Helper()
	m.Put(t, "/users/"+userID.String()+"/block", nil).RequireSuccess(t)
}

// SetConsent grants or withdraws a consent.
func (m Member) SetConsent(t *testing.T, kind openapi.ConsentKind, granted bool) {
	t.Helper()
	m.Put(t, "/me/consents/"+string(kind), openapi.ConsentUpdate{Granted: granted}).RequireSuccess(t)
}
