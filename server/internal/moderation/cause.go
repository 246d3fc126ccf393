package moderation

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/audit"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// cause says who takes an action and why. caseID is nil for an action outside a case.
type cause struct {
	moderatorID uuid.UUID
	reason      string
	caseID      *uuid.UUID
}

// newCause does not validate reason: recordAudit does, in the transaction of the action.
func newCause(moderatorID uuid.UUID, reason string) cause {
	return cause{moderatorID: moderatorID, reason: strings.TrimSpace(reason)}
}

func (c cause) buildNotice(recipientID uuid.UUID, kind openapi.ModerationNoticeKind) model.ModerationNotice {
	return model.ModerationNotice{
		ID:          model.NewID(),
		RecipientID: recipientID,
		CaseID:      c.caseID,
		Kind:        kind,
		Reason:      c.reason,
	}
}

// recordAudit stores no label, because the log outlives accounts and every label here would be a member's name or text.
func (s *Service) recordAudit(tx *gorm.DB, cause cause, action, targetKind string, targetID uuid.UUID) error {
	return audit.Record(tx, s.clock.Now(), audit.Entry{
		ActorID: cause.moderatorID, Action: action, TargetKind: targetKind, TargetID: targetID, Reason: cause.reason,
	})
}
