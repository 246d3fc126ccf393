package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/mail"
	"sepal/server/internal/model"
)

type mailCodePayload struct {
	CodeID uuid.UUID `json:"codeId"`
}

var validityNote = fmt.Sprintf("It works once, for %.0f minutes.", codeLifetime.Minutes())

var codeMailContents = map[model.CodePurpose]mail.Content{
	model.CodeEmailVerification: {
		Subject:    "Confirm your email address",
		Paragraphs: []string{"Enter this code in the app to confirm that this address is yours. " + validityNote},
		Footnote:   "If you didn’t ask for this, you can ignore this email.",
	},
	model.CodePasswordReset: {
		Subject:    "Reset your password",
		Paragraphs: []string{"Enter this code in the app to choose a new password. " + validityNote},
		Footnote:   "If you didn’t ask for this, you can ignore this email. Your password stays the same.",
	},
}

// mailCode sends a code unless it has been used, been replaced or expired since it was issued.
func (s *Service) mailCode(ctx context.Context, payload mailCodePayload) error {
	code, err := database.FindRow[model.MailedCode](
		s.db.WithContext(ctx).Where("id = ? AND expires_at > ?", payload.CodeID, s.clock.Now()))
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	content := codeMailContents[code.Purpose]
	content.Code = s.deriveDigits(code.ID)
	return mail.Send(ctx, s.mailer, code.Email, content)
}
