package apptest

import (
	"testing"

	"sepal/server/internal/openapi"
)

// IssueInvite returns the member's current invite.
func (m Member) IssueInvite(t *testing.T) openapi.Invite {
	t.Helper()
	return Decode[openapi.Invite](t, m.Put(t, "/me/invite", nil))
}

// RedeemInvite redeems code as a scanned QR code.
func (m Member) RedeemInvite(t *testing.T, code string) Response {
	t.Helper()
	return m.Put(t, "/invites/"+code+"/redemption", openapi.InviteRedemption{Source: "qr"})
}
