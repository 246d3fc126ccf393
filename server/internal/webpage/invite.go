package webpage

import (
	_ "embed"
	"net/http"
	"regexp"
)

var (
	//go:embed invite.html.tmpl
	inviteSource string

	invitePage        = mustParsePage(inviteSource)
	inviteCodePattern = regexp.MustCompile(`^[0-9a-fA-F]{32}$`)
)

// WriteInvitePage responds with the page that leads from an invite link into the app.
// It checks only the format of code, so that a link preview learns nothing about the code or its owner.
func WriteInvitePage(writer http.ResponseWriter, code string) error {
	if !inviteCodePattern.MatchString(code) {
		return invitePage.Write(writer, http.StatusNotFound, "")
	}
	return invitePage.Write(writer, http.StatusOK, code)
}
