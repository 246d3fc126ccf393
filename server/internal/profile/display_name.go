package profile

import (
	"strings"
	"unicode"

	"sepal/server/internal/apperror"
	"sepal/server/internal/text"
)

const maxDisplayNameLength = 50

var errDisplayNameRequired = apperror.NewInvalidField("displayName", "Enter a name.")

// FitDisplayName shortens a name that the member did not type, such as one from Google or Apple, to the limit.
func FitDisplayName(name string) string {
	return text.Truncate(normalizeDisplayName(name), maxDisplayNameLength)
}

func parseDisplayName(input string) (string, error) {
	name := normalizeDisplayName(input)
	if !strings.ContainsFunc(name, isVisibleCharacter) {
		return "", errDisplayNameRequired
	}
	return text.Clean("displayName", name, maxDisplayNameLength)
}

// normalizeDisplayName returns one line without the direction controls that would reverse the text after a name.
func normalizeDisplayName(name string) string {
	isSeparator := func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Bidi_Control)
	}
	return strings.Join(strings.FieldsFunc(name, isSeparator), " ")
}

func isVisibleCharacter(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Number, unicode.Symbol, unicode.Punct)
}
