// Package session issues bearer tokens and checks on every request that their session still exists.
package session

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/apperror"
	"sepal/server/internal/clock"
	"sepal/server/internal/database"
	"sepal/server/internal/jobs"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const lifetime = 365 * 24 * time.Hour

// Principal is the account behind a request.
type Principal struct {
	UserID     uuid.UUID
	SessionID  uuid.UUID
	Role       openapi.Role
	HasProfile bool
	Suspended  bool
}

// SocketCloser closes the sockets of revoked sessions, on every instance.
type SocketCloser interface {
	CloseSessionSockets(sessionIDs []uuid.UUID)
}

// Service manages sessions.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	secret  []byte
	parser  *jwt.Parser
	sockets SocketCloser
}

// NewService returns a Service that signs tokens with secret.
func NewService(db *gorm.DB, clock clock.Clock, queue *jobs.Queue, secret string, sockets SocketCloser) *Service {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(clock.Now),
	)
	service := &Service{db: db, clock: clock, secret: []byte(secret), parser: parser, sockets: sockets}
	queue.Schedule("10 4 * * *", "session:deleteExpired", service.deleteExpiredSessions)
	return service
}

// CreateSession starts a session for userID and returns its bearer token.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID) (string, error) {
	return s.insertSession(tx, userID, uuid.New())
}

func (s *Service) insertSession(tx *gorm.DB, userID, sessionID uuid.UUID) (string, error) {
	row := model.Session{ID: sessionID, UserID: userID, ExpiresAt: s.clock.Now().Add(lifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

// AuthenticateToken returns the account behind token, or apperror.ErrUnauthenticated.
// A database failure is returned as itself, so that an outage signs nobody out.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil })
	if err != nil {
		return Principal{}, apperror.ErrUnauthenticated
	}
	principal, err := database.FindRow[Principal](s.db.WithContext(ctx).Raw(`
		SELECT users.id AS user_id, sessions.id AS session_id, users.role,
		       users.handle IS NOT NULL AS has_profile, users.suspended_at IS NOT NULL AS suspended
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND users.deleted_at IS NULL`, claims.ID))
	if errors.Is(err, apperror.ErrNotFound) {
		return Principal{}, apperror.ErrUnauthenticated
	}
	return principal, err
}

// RevokeSession ends one session and closes its sockets.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.revokeSessions(s.db.WithContext(ctx).Where("id = ?", sessionID))
}

// RevokeAllSessions runs change and ends every session of userID, in one transaction. Sockets close after the commit.
func (s *Service) RevokeAllSessions(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB) error) error {
	return s.revokeOtherSessions(ctx, userID, uuid.Nil, change)
}

// ReplaceAllSessions is RevokeAllSessions that also starts a session, and returns its bearer token.
func (s *Service) ReplaceAllSessions(
	ctx context.Context,
	userID uuid.UUID,
	change func(tx *gorm.DB) error,
) (token string, err error) {
	sessionID := uuid.New()
	err = s.revokeOtherSessions(ctx, userID, sessionID, func(tx *gorm.DB) error {
		if err := change(tx); err != nil {
			return err
		}
		token, err = s.insertSession(tx, userID, sessionID)
		return err
	})
	return token, err
}

// revokeOtherSessions deletes last, because a sign-in can commit while change waits for the lock on the account.
func (s *Service) revokeOtherSessions(
	ctx context.Context,
	userID, keptSessionID uuid.UUID,
	change func(tx *gorm.DB) error,
) error {
	var sessionIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := change(tx); err != nil {
			return err
		}
		sessionIDs, err = deleteSessions(tx.Where("user_id = ? AND id <> ?", userID, keptSessionID))
		return err
	})
	if err == nil {
		s.sockets.CloseSessionSockets(sessionIDs)
	}
	return err
}

func (s *Service) deleteExpiredSessions(ctx context.Context) error {
	return s.revokeSessions(s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()))
}

func (s *Service) revokeSessions(query *gorm.DB) error {
	sessionIDs, err := deleteSessions(query)
	s.sockets.CloseSessionSockets(sessionIDs)
	return err
}

func deleteSessions(query *gorm.DB) ([]uuid.UUID, error) {
	var rows []model.Session
	if err := query.Clauses(clause.Returning{}).Delete(&rows).Error; err != nil {
		return nil, fmt.Errorf("delete sessions: %w", err)
	}
	sessionIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		sessionIDs[index] = row.ID
	}
	return sessionIDs, nil
}
