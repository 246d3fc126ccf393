package text_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/text"
)

func TestExtractHashtags(t *testing.T) {
	for caption, expected := range map[string][]string{
		"#Kräuterküche #麻":             {"kräuterküche", "麻"},
		"(#safer_use), ok":             {"safer_use"},
		"🌿 Grüße @user_b #Küche":       {"küche"},
		"#Küche #ku\u0308che":          {"küche"},
		"page#anchor # alone":          {},
		"#ΟΔΟΣ":                        {"οδος"},
		"#" + strings.Repeat("a", 101): {},
	} {
		assert.Equal(t, expected, text.ExtractHashtags(caption), "caption %q", caption)
	}
}

func TestExtractMentions(t *testing.T) {
	for caption, expected := range map[string][]string{
		"🌿 Grüße @User_B #Küche": {"user_b"},
		"mail@example.org":       {},
		"@ab @jürgen":            {},
		"(@mira), @mira!":        {"mira"},
	} {
		assert.Equal(t, expected, text.ExtractMentions(caption), "caption %q", caption)
	}
}

func TestLineBreakCountsAsOneCharacter(t *testing.T) {
	cleaned, err := text.Clean("caption", "a\r\nb", 3)

	require.NoError(t, err)
	assert.Equal(t, "a\nb", cleaned)
}

func TestCharacterWithTooManyMarksIsRefused(t *testing.T) {
	_, err := text.Clean("caption", "a"+strings.Repeat("\u0308", 16), 1)

	assert.Error(t, err)
}

func FuzzExtractedHashtagsAreNormalized(f *testing.F) {
	f.Add("#Kräuterküche (#safer_use) a#b ##c #İ")
	f.Fuzz(func(t *testing.T, caption string) {
		for _, tag := range text.ExtractHashtags(caption) {
			assert.Equal(t, tag, text.NormalizeHashtag(tag))
		}
	})
}
