package auth

import (
	"crypto/rand"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"sepal/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is all that bcrypt reads.
	maxPasswordBytes = 72
)

var (
	errPasswordTooShort = apperror.NewInvalidField(
		"password",
		fmt.Sprintf("Use at least %d characters.", minPasswordLength),
	)
	errPasswordTooLong = apperror.NewInvalidField("password", "That password is too long. Please shorten it.")
)

type passwordHasher struct {
	cost int
	// dummyHash is compared where there is no hash, so that the response time does not reveal who has an account.
	dummyHash []byte
}

func newPasswordHasher(cost int) (passwordHasher, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	if err != nil {
		return passwordHasher{}, fmt.Errorf("hash with PASSWORD_COST %d: %w", cost, err)
	}
	return passwordHasher{cost: cost, dummyHash: dummyHash}, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return errPasswordTooShort
	}
	if len(password) > maxPasswordBytes {
		return errPasswordTooLong
	}
	return nil
}

// hashPassword validates and hashes a new password.
func (h passwordHasher) hashPassword(password string) (string, error) {
	if err := validatePassword(password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func (h passwordHasher) matchesHash(hash *string, password string) bool {
	if hash == nil || len(password) > maxPasswordBytes {
		_ = bcrypt.CompareHashAndPassword(h.dummyHash, []byte(password))
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}
