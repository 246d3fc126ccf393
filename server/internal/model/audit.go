package model

import (
	"time"

	"github.com/google/uuid"
)

// AuditEntry records one staff action.
type AuditEntry struct {
	ID          uuid.UUID
	ActorID     *uuid.UUID
	Action      string
	TargetKind  string
	TargetID    uuid.UUID
	TargetLabel string
	Reason      string
	CreatedAt   time.Time
}
