package model

import (
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// ModerationCase gathers the reports and term matches of one target. It is open while ClosedAt is nil.
type ModerationCase struct {
	ID         uuid.UUID
	TargetKind openapi.ReportTargetKind
	TargetID   uuid.UUID
	// AuthorID is nil for staff content and for a deleted account.
	AuthorID *uuid.UUID
	// Priority orders the queue, lowest first.
	Priority       int
	Reasons        []openapi.ReportReason `gorm:"serializer:json"`
	MatchedTerms   Array[string]
	ReportCount    int
	Outcome        *openapi.CaseAction
	DeciderID      *uuid.UUID
	DecisionReason string
	CopiesErased   bool
	CreatedAt      time.Time
	ClosedAt       *time.Time
}

// Target returns what the case is about.
func (c ModerationCase) Target() openapi.ReportTarget {
	return openapi.ReportTarget{Kind: c.TargetKind, ID: c.TargetID}
}

// CaseCopy is one version of a case's target.
type CaseCopy struct {
	ID        uuid.UUID
	CaseID    uuid.UUID
	Text      string
	Media     []MediaItem `gorm:"serializer:json"`
	CreatedAt time.Time
}

// Report is one member's complaint. It hides reported content from that member for good.
type Report struct {
	ID         uuid.UUID
	CaseID     uuid.UUID
	ReporterID uuid.UUID
	TargetKind openapi.ReportTargetKind
	TargetID   uuid.UUID
	Reason     openapi.ReportReason
	Note       string
	CreatedAt  time.Time
}

// ModerationNotice tells a member of a decision. It has an appeal unless AppealStatus is nil.
type ModerationNotice struct {
	ID              uuid.UUID
	RecipientID     uuid.UUID
	CaseID          *uuid.UUID
	Kind            openapi.ModerationNoticeKind
	Reason          string
	GrantedRole     *openapi.Role
	ItemKind        *openapi.ReportTargetKind
	ItemName        string
	Reversed        bool
	AppealStatus    *openapi.AppealStatus
	AppealText      string
	AppealResponse  string
	AppealedAt      *time.Time
	AppealDecidedAt *time.Time
	CreatedAt       time.Time
}

// ModerationTerm is a word or phrase that sends a post or comment to the queue.
type ModerationTerm struct {
	ID         uuid.UUID
	Term       string
	FoldedTerm string
	CreatedAt  time.Time
}
