package moderation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/mail"
	"sepal/server/internal/model"
)

type alertPayload struct {
	ModeratorID uuid.UUID `json:"moderatorId"`
}

// alertMail names neither the content, its author nor the reporter, because mail leaves our systems.
var alertMail = mail.Content{
	Subject: "Urgent: a report about a minor",
	Paragraphs: []string{
		"A member has reported something that may involve a person under 18.",
		"Please open the moderation queue now. The case is at the top.",
	},
	Footnote: "You get this email because you are a moderator.",
}

// enqueueAlerts adds one job per moderator, so that a retry mails nobody twice. The case's author is left out.
func (s *Service) enqueueAlerts(tx *gorm.DB, openCase model.ModerationCase) error {
	moderators, err := database.FindRows[model.User](
		queryModerators(tx).Where("users.id IS DISTINCT FROM ?", openCase.AuthorID),
	)
	if err != nil {
		return err
	}
	for _, moderator := range moderators {
		if err := s.alertJob.Enqueue(tx, alertPayload{ModeratorID: moderator.ID}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) mailAlert(ctx context.Context, payload alertPayload) error {
	moderator, err := database.FindRow[model.User](queryModerators(s.db.WithContext(ctx)).
		Where("users.id = ? AND users.email IS NOT NULL AND users.email_verified", payload.ModeratorID))
	if err != nil {
		return apperror.IgnoreNotFound(err)
	}
	return mail.Send(ctx, s.mailer, *moderator.Email, alertMail)
}
