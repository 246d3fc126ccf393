// Package text cleans and measures what members type, by the same rules as the app.
package text

import (
	"strings"

	"github.com/clipperhouse/uax29/v2/graphemes"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/unicode/norm"

	"sepal/server/internal/apperror"
)

// One character can hold any number of combining marks, so a limit in characters needs one in bytes too.
const maxBytesPerCharacter = 32

// Clean trims value and refuses it, as an error on field, if it has more than limit user-perceived characters.
func Clean(field, value string, limit int) (string, error) {
	value = strings.ReplaceAll(strings.TrimSpace(value), "\r\n", "\n")
	if len(value) > limit*maxBytesPerCharacter || len(Truncate(value, limit)) < len(value) {
		return "", apperror.NewInvalidField(field,
			message.NewPrinter(language.English).Sprintf("Use at most %d characters.", limit))
	}
	return value, nil
}

// CleanRequired is Clean for a field that must not be blank.
func CleanRequired(field, value string, limit int) (string, error) {
	if strings.TrimSpace(value) == "" {
		return "", apperror.NewInvalidField(field, "This can’t be empty.")
	}
	return Clean(field, value, limit)
}

// CleanOptional is Clean for a field that may be absent, which gives the empty string.
func CleanOptional(field string, value *string, limit int) (string, error) {
	if value == nil {
		return "", nil
	}
	return Clean(field, *value, limit)
}

// CollapseSpaces returns value on one line, with single spaces between its words.
func CollapseSpaces(value string) string {
	return strings.Join(strings.Fields(value), " ")
}

// CleanQuery returns a search query with single spaces and no leading @, or "" if it is absent.
// NFKC turns full-width wildcards into the ones that database.EscapeLike knows, before fold_text would.
func CleanQuery(query *string) string {
	if query == nil {
		return ""
	}
	return strings.TrimPrefix(CollapseSpaces(norm.NFKC.String(*query)), "@")
}

// Truncate returns the first limit user-perceived characters of value.
func Truncate(value string, limit int) string {
	characters := graphemes.FromString(value)
	for count := 0; characters.Next(); count++ {
		if count == limit {
			return value[:characters.Start()]
		}
	}
	return value
}
