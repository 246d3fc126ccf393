package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const emailConstraint = "users_email_key"

// SignUp creates an adult's account, queues its verification mail and signs it in.
func (s *Service) SignUp(ctx context.Context, input openapi.SignUpRequest) (started openapi.Session, err error) {
	user, err := s.buildUser(input.BirthDate.Time)
	if err != nil {
		return started, err
	}
	email, err := parseEmail(input.Email)
	if err != nil {
		return started, err
	}
	passwordHash, err := s.passwords.hashPassword(input.Password)
	if err != nil {
		return started, err
	}
	user.Email, user.PasswordHash = &email, &passwordHash

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.insertUser(tx, user); err != nil {
			return err
		}
		started, err = s.startSession(tx, user)
		return err
	})
	return started, err
}

// buildUser is the only way to a new account, so that every kind of sign-up applies the age rule.
func (s *Service) buildUser(birthDate time.Time) (model.User, error) {
	if err := ValidateBirthDate(birthDate, s.clock.Today()); err != nil {
		return model.User{}, err
	}
	now := s.clock.Now()
	return model.User{
		ID: model.NewID(), BirthDate: birthDate, Role: openapi.RoleMember,
		OnboardingStep: openapi.OnboardingStepProfile, RulesAcceptedAt: now, CreatedAt: now,
	}, nil
}

func (s *Service) insertUser(tx *gorm.DB, user model.User) error {
	err := tx.Create(&user).Error
	if database.IsUniqueViolation(err, emailConstraint) {
		return errEmailTaken
	}
	if err != nil {
		return fmt.Errorf("insert user: %w", err)
	}
	return s.issueVerificationCode(tx, user)
}
