package apptest

import (
	"testing"

	"github.com/google/uuid"

	"sepal/server/internal/openapi"
)

// SendReport asks to report target.
func (m Member) SendReport(t *testing.T, target openapi.ReportTarget, reason openapi.ReportReason) Response {
	t.Helper()
	return m.Post(t, "/reports", openapi.ReportInput{Target: target, Reason: reason})
}

// ReportSpam reports target as spam.
func (m Member) ReportSpam(t *testing.T, target openapi.ReportTarget) {
	t.Helper()
	m.SendReport(t, target, openapi.ReportReasonSpam).RequireSuccess(t)
}

// ListOpenCases returns the whole queue. The member is a moderator.
func (m Member) ListOpenCases(t *testing.T) []openapi.ModerationCase {
	t.Helper()
	return ListAll[openapi.ModerationCase](t, m.Client, "/staff/cases")
}

// DecisionReason is the reason that DecideCase gives.
const DecisionReason = "Selling is against the rules."

// DecideCase asks to apply action to a case.
func (m Member) DecideCase(t *testing.T, caseID uuid.UUID, action openapi.CaseAction) Response {
	t.Helper()
	return m.Post(
		t,
		"/staff/cases/"+caseID.String()+"/actions",
		openapi.CaseActionInput{Action: action, Reason: DecisionReason},
	)
}

// ApplyMemberAction asks to warn or suspend a member, or to lift a suspension.
func (m Member) ApplyMemberAction(t *testing.T, memberID uuid.UUID, action openapi.MemberAction) Response {
	t.Helper()
	return m.Post(t, "/staff/members/"+memberID.String()+"/actions", JSON{"action": action, "reason": "See the rules."})
}

// ListModerationNotices returns every notice of the member, newest first.
func (m Member) ListModerationNotices(t *testing.T) []openapi.ModerationNotice {
	t.Helper()
	return ListAll[openapi.ModerationNotice](t, m.Client, "/me/moderation-notices")
}
