package text

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
)

const maxHashtagLength = 100

var (
	// Words without a sign match too, so that a sign directly after a word can be recognised.
	wordPattern   = regexp.MustCompile(`[#@]?[\p{L}\p{M}\p{N}_]+`)
	handlePattern = regexp.MustCompile(`^[A-Za-z0-9_]{3,20}$`)
)

// NormalizeHashtag returns tag as it is stored: no sign, NFC, lower case.
func NormalizeHashtag(tag string) string {
	// Unlike strings.ToLower, this applies the full Unicode mapping, as JavaScript does.
	return norm.NFC.String(cases.Lower(language.Und).String(strings.TrimPrefix(strings.TrimSpace(tag), "#")))
}

// NormalizeHandle returns handle as it is stored: no spaces around it, no sign, lower case.
func NormalizeHandle(handle string) string {
	return strings.ToLower(strings.TrimPrefix(strings.TrimSpace(handle), "@"))
}

// IsValidHandle reports whether handle has 3 to 20 ASCII letters, digits and underscores.
func IsValidHandle(handle string) bool {
	return handlePattern.MatchString(handle)
}

// ExtractHashtags returns the distinct normalised hashtags of value, in order of appearance.
func ExtractHashtags(value string) []string {
	isValid := func(word string) bool { return utf8.RuneCountInString(word) <= maxHashtagLength }
	return extractWords(value, "#", isValid, NormalizeHashtag)
}

// ExtractMentions returns the distinct normalised handles that value mentions, in order of appearance.
func ExtractMentions(value string) []string {
	return extractWords(value, "@", IsValidHandle, NormalizeHandle)
}

func extractWords(value, sign string, isValid func(string) bool, normalize func(string) string) []string {
	words := []string{}
	previousEnd := -1
	for _, bounds := range wordPattern.FindAllStringIndex(value, -1) {
		word, hasSign := strings.CutPrefix(value[bounds[0]:bounds[1]], sign)
		followsWord := bounds[0] == previousEnd
		previousEnd = bounds[1]
		if hasSign && !followsWord && isValid(word) && !slices.Contains(words, normalize(word)) {
			words = append(words, normalize(word))
		}
	}
	return words
}
