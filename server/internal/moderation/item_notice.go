package moderation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/audit"
	"sepal/server/internal/openapi"
)

// NotifyOwner tells ownerID about an action on their spot or product outside a case, unless they took it themselves.
// Call it in the transaction that has recorded action.
func (s *Service) NotifyOwner(
	tx *gorm.DB,
	ownerID uuid.UUID,
	kind openapi.ModerationNoticeKind,
	action audit.Entry,
) error {
	if ownerID == action.ActorID {
		return nil
	}
	notice := newCause(action.ActorID, action.Reason).buildNotice(ownerID, kind)
	notice.ItemKind, notice.ItemName = new(openapi.ReportTargetKind(action.TargetKind)), action.TargetLabel
	return s.sendNotice(tx, notice)
}
