package auth

import (
	"net/mail"
	"regexp"
	"strings"
)

// maxEmailBytes is the longest address that SMTP can carry.
const maxEmailBytes = 254

// publicDomainPattern excludes hosts that mail.ParseAddress accepts but members never mean: "gmail", "[10.0.0.1]".
var publicDomainPattern = regexp.MustCompile(`@([\pL\pN-]+\.)+\pL[\pL\pN-]+$`)

// normalizeEmail returns the form in which addresses are stored and compared.
func normalizeEmail(input string) string {
	return strings.ToLower(strings.TrimSpace(input))
}

// parseEmail returns the normalized form of a bare, deliverable address.
func parseEmail(input string) (string, error) {
	email := normalizeEmail(input)
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes || !publicDomainPattern.MatchString(email) {
		return "", errInvalidEmail
	}
	return email, nil
}
