// Package mail composes transactional mail in one layout.
//
// An inbox can be shared or monitored, so no mail names the community's topic.
package mail

import (
	"context"
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

// Message is a composed mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Content is the plain text that a feature puts into the layout.
type Content struct {
	// Subject is also the heading of the body.
	Subject    string
	Paragraphs []string
	// Code is an optional one-time code, shown prominently after the paragraphs.
	Code string
	// Footnote is optional small print.
	Footnote string
}

var (
	//go:embed layout.html.tmpl
	htmlSource string
	//go:embed layout.txt.tmpl
	textSource string

	htmlLayout = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textSource))
)

// Send renders content as text and HTML and delivers it to recipient.
func Send(ctx context.Context, sender Sender, recipient string, content Content) error {
	var text, html strings.Builder
	if err := textLayout.Execute(&text, content); err != nil {
		return fmt.Errorf("render text of mail %q: %w", content.Subject, err)
	}
	if err := htmlLayout.Execute(&html, content); err != nil {
		return fmt.Errorf("render HTML of mail %q: %w", content.Subject, err)
	}
	return sender.Send(ctx, Message{To: recipient, Subject: content.Subject, Text: text.String(), HTML: html.String()})
}
