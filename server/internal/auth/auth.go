// Package auth creates accounts and manages their credentials: password, email address and provider identities.
package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"sepal/server/internal/clock"
	"sepal/server/internal/config"
	"sepal/server/internal/encryption"
	"sepal/server/internal/jobs"
	"sepal/server/internal/mail"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
	"sepal/server/internal/ratelimit"
	"sepal/server/internal/session"
)

// Service signs members up and in.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	limiter  *ratelimit.Limiter
	sessions *session.Service
	signer   *media.Signer
	mailer   mail.Sender
	// google and apple are nil where that sign-in is not configured.
	google IdentityVerifier
	apple  AppleClient

	passwords   passwordHasher
	tokenCipher *encryption.Cipher
	codeKey     []byte
	mailCodeJob jobs.Job[mailCodePayload]
}

// NewService returns a Service and registers its jobs.
func NewService(
	db *gorm.DB,
	clock clock.Clock,
	queue *jobs.Queue,
	limiter *ratelimit.Limiter,
	sessions *session.Service,
	signer *media.Signer,
	mailer mail.Sender,
	google IdentityVerifier,
	apple AppleClient,
	settings config.Config,
) (*Service, error) {
	passwords, err := newPasswordHasher(settings.PasswordCost)
	if err != nil {
		return nil, err
	}
	tokenCipher, err := encryption.NewCipher(settings.EncryptionSecret, "provider refresh tokens")
	if err != nil {
		return nil, err
	}
	codeKey, err := encryption.DeriveKey(settings.SigningSecret, "mailed codes")
	if err != nil {
		return nil, err
	}
	service := &Service{
		db:          db,
		clock:       clock,
		limiter:     limiter,
		sessions:    sessions,
		signer:      signer,
		mailer:      mailer,
		google:      google,
		apple:       apple,
		passwords:   passwords,
		tokenCipher: tokenCipher,
		codeKey:     codeKey,
	}
	service.mailCodeJob = jobs.Register(queue, "auth:mailCode", service.mailCode)
	queue.Schedule("20 * * * *", "auth:deleteExpired", service.deleteExpiredRows)
	return service, nil
}

func (s *Service) startSession(tx *gorm.DB, user model.User) (openapi.Session, error) {
	token, err := s.sessions.CreateSession(tx, user.ID)
	return openapi.Session{Token: token, User: profile.PresentAccount(s.signer, user)}, err
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	for _, row := range []any{&model.MailedCode{}, &model.Nonce{}} {
		if err := s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(row).Error; err != nil {
			return fmt.Errorf("delete expired %T: %w", row, err)
		}
	}
	return nil
}

// consumeRow deletes the single-use Row that query matches. Of concurrent callers, all but one get refusal.
func consumeRow[Row any](query *gorm.DB, refusal error) error {
	var row Row
	result := query.Delete(&row)
	if result.Error != nil {
		return fmt.Errorf("delete %T: %w", row, result.Error)
	}
	if result.RowsAffected == 0 {
		return refusal
	}
	return nil
}
