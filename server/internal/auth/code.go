package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
)

const (
	codeLifetime        = 30 * time.Minute
	maxCodeAttemptCount = 5
)

// issueCode replaces the account's code of purpose and queues the mail that carries it to email.
func (s *Service) issueCode(tx *gorm.DB, userID uuid.UUID, purpose model.CodePurpose, email string) error {
	code := model.MailedCode{
		ID: uuid.New(), UserID: userID, Purpose: purpose, Email: email, ExpiresAt: s.clock.Now().Add(codeLifetime),
	}
	replacePrevious := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "purpose"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "email", "attempt_count", "expires_at"}),
	}
	if err := tx.Clauses(replacePrevious).Create(&code).Error; err != nil {
		return fmt.Errorf("store %s code: %w", purpose, err)
	}
	return s.mailCodeJob.Enqueue(tx, mailCodePayload{CodeID: code.ID})
}

// verifyCode returns the account's code of purpose if input matches it.
// The attempt is committed before the comparison, so concurrent guesses cannot exceed the limit.
func (s *Service) verifyCode(
	ctx context.Context,
	userID uuid.UUID,
	purpose model.CodePurpose,
	input string,
) (model.MailedCode, error) {
	code, err := database.FindRow[model.MailedCode](s.db.WithContext(ctx).Raw(`
		UPDATE mailed_codes SET attempt_count = attempt_count + 1
		WHERE user_id = ? AND purpose = ? AND attempt_count < ? AND expires_at > ?
		RETURNING *`, userID, purpose, maxCodeAttemptCount, s.clock.Now()))
	if err != nil {
		return model.MailedCode{}, replaceNotFound(err, errInvalidCode)
	}
	if !hmac.Equal([]byte(extractDigits(input)), []byte(s.deriveDigits(code.ID))) {
		return model.MailedCode{}, errInvalidCode
	}
	return code, nil
}

func consumeCode(tx *gorm.DB, code model.MailedCode) error {
	return consumeRow[model.MailedCode](tx.Where("id = ?", code.ID), errInvalidCode)
}

// deriveDigits computes a code as a keyed hash of its id. Neither the database nor a job payload
// holds the digits, and a retried job mails the same ones.
func (s *Service) deriveDigits(codeID uuid.UUID) string {
	digest := hmac.New(sha256.New, s.codeKey)
	digest.Write(codeID[:])
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(digest.Sum(nil))%1_000_000)
}

func extractDigits(input string) string {
	return strings.Join(strings.FieldsFunc(input, func(character rune) bool { return !unicode.IsDigit(character) }), "")
}

// deleteCodes invalidates the codes that were mailed before a credential changed.
func deleteCodes(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&model.MailedCode{}).Error; err != nil {
		return fmt.Errorf("delete mailed codes: %w", err)
	}
	return nil
}
