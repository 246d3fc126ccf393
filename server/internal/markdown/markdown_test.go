package markdown_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/internal/markdown"
)

func TestWordsOmitMarkupAndLinkTargets(t *testing.T) {
	document := markdown.ParseDocument("## Aroma\n\nA **fresh** [lemon](https://example.org)\nnote\n\n- one\n- two")

	assert.Equal(t, "Aroma A fresh lemon note one two", strings.Join(document.Words, " "))
}

func TestComparisonSignsAreNotHTML(t *testing.T) {
	assert.False(t, markdown.ParseDocument("THC < 0.3% and CBD > 5%").HasHTML)
}

func TestReferenceStyleImageIsFound(t *testing.T) {
	assert.True(t, markdown.ParseDocument("![leaf][1]\n\n[1]: https://example.org/leaf.png").HasImage)
}
