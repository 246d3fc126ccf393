// Package markdown inspects the Markdown that authors write.
package markdown

import (
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

var parser = goldmark.New(goldmark.WithExtensions(extension.Table, extension.Strikethrough)).Parser()

// Document describes a Markdown text.
type Document struct {
	// Words holds the text without its markup.
	Words    []string
	LinkURLs []string
	HasHTML  bool
	HasImage bool
}

// ParseDocument describes source.
func ParseDocument(source string) Document {
	var document Document
	var plainText strings.Builder
	sourceBytes := []byte(source)
	// The callback returns no error, so neither does Walk.
	_ = ast.Walk(parser.Parse(text.NewReader(sourceBytes)), func(node ast.Node, isEntering bool) (ast.WalkStatus, error) {
		if isEntering {
			document.recordMarkup(node, sourceBytes)
			plainText.WriteString(extractText(node, sourceBytes))
		}
		return ast.WalkContinue, nil
	})
	document.Words = strings.Fields(plainText.String())
	return document
}

func (d *Document) recordMarkup(node ast.Node, source []byte) {
	switch typed := node.(type) {
	case *ast.RawHTML, *ast.HTMLBlock:
		d.HasHTML = true
	case *ast.Image:
		d.HasImage = true
	case *ast.Link:
		d.LinkURLs = append(d.LinkURLs, string(typed.Destination))
	case *ast.AutoLink:
		d.LinkURLs = append(d.LinkURLs, string(typed.URL(source)))
	}
}

func extractText(node ast.Node, source []byte) string {
	if node.Type() == ast.TypeBlock {
		return " "
	}
	textNode, isText := node.(*ast.Text)
	if !isText {
		return ""
	}
	value := string(util.UnescapePunctuations(textNode.Value(source)))
	if textNode.SoftLineBreak() || textNode.HardLineBreak() {
		return value + " "
	}
	return value
}
