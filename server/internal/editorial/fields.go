package editorial

import (
	"net/url"
	"strings"
	"unicode"

	"sepal/server/internal/apperror"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const (
	maxCitationTitleLength = 200
	maxURLLength           = 1000
)

// fieldErrors collects one message per field, so that a long form learns of all its problems at once.
type fieldErrors map[string]string

// checkField records message on field unless isValid.
func (f fieldErrors) checkField(field string, isValid bool, message string) {
	if !isValid && f[field] == "" {
		f[field] = message
	}
}

func (f fieldErrors) cleanText(field, value string, limit int) string {
	cleaned, err := text.Clean(field, value, limit)
	if err != nil {
		f[field] = apperror.ConvertError(err).Message
	}
	return cleaned
}

func (f fieldErrors) requireText(field, value string) {
	f.checkField(field, value != "", "This can’t be empty.")
}

func (f fieldErrors) cleanRequiredText(field, value string, limit int) string {
	cleaned := f.cleanText(field, value, limit)
	f.requireText(field, cleaned)
	return cleaned
}

func (f fieldErrors) cleanCitation(field string, citation openapi.Citation) openapi.Citation {
	address := f.cleanText(field+".url", citation.URL, maxURLLength)
	// Phone keyboards capitalise the first letter.
	if scheme, remainder, hasScheme := strings.Cut(address, "://"); hasScheme {
		address = strings.ToLower(scheme) + "://" + remainder
	}
	return openapi.Citation{Title: f.cleanText(field+".title", citation.Title, maxCitationTitleLength), URL: address}
}

func (f fieldErrors) requireCitation(field string, citation openapi.Citation) {
	f.requireText(field+".title", citation.Title)
	f.checkField(field+".url", isHTTPSURL(citation.URL), "Use a full address that starts with https://.")
}

// buildRefusal returns nil if no field has a message.
func (f fieldErrors) buildRefusal() error {
	if len(f) == 0 {
		return nil
	}
	return &apperror.Error{
		Kind:    apperror.Invalid,
		Code:    "invalid_input",
		Message: "Please check the marked fields.",
		Fields:  f,
	}
}

// isHTTPSURL also refuses a user name, with which an address could pose as another host.
func isHTTPSURL(value string) bool {
	address, err := url.Parse(value)
	return err == nil && address.Scheme == "https" && address.Hostname() != "" && address.User == nil &&
		!strings.ContainsFunc(value, unicode.IsSpace)
}
