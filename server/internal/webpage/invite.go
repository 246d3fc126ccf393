package webpage

import (
	_ "embed"
	"net/http"
	"regexp"

	"sepal/server/internal/config"
)

var (
	//go:embed invite.html.tmpl
	inviteSource string

	invitePage        = mustParsePage(inviteSource)
	inviteCodePattern = regexp.MustCompile(`^[0-9a-fA-F]{32}$`)
)

type inviteContent struct {
	config.StoreLinks
	// Code is empty for a malformed link.
	Code string
}

// WriteInvitePage responds with the page that leads from an invite link into the app.
// It checks only the format of code, so that a link preview learns nothing about the code or its owner.
func WriteInvitePage(writer http.ResponseWriter, code string, storeLinks config.StoreLinks) error {
	if !inviteCodePattern.MatchString(code) {
		return invitePage.Write(writer, http.StatusNotFound, inviteContent{})
	}
	return invitePage.Write(writer, http.StatusOK, inviteContent{StoreLinks: storeLinks, Code: code})
}
