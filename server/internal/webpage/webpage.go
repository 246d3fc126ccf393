// Package webpage renders the server's public web pages in one layout. They load no script and no other resource.
package webpage

import (
	"bytes"
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"
)

var (
	//go:embed layout.html.tmpl
	layoutSource string
	//go:embed style.css
	stylesheet string

	stylesheetHash        = sha256.Sum256([]byte(stylesheet))
	contentSecurityPolicy = "default-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; " +
		"style-src 'sha256-" + base64.StdEncoding.EncodeToString(stylesheetHash[:]) + "'"
)

// Page is a template inside the layout.
type Page struct {
	template *template.Template
}

// mustParsePage parses source, which defines the templates "title" and "content". It panics on a syntax error.
func mustParsePage(source string) Page {
	functions := template.FuncMap{"stylesheet": func() template.CSS { return template.CSS(stylesheet) }}
	layout := template.Must(template.New("layout").Funcs(functions).Parse(layoutSource))
	return Page{template: template.Must(layout.Parse(source))}
}

// Write responds with the page for data. If rendering fails, it writes nothing.
func (p Page) Write(writer http.ResponseWriter, status int, data any) error {
	var body bytes.Buffer
	if err := p.template.Execute(&body, data); err != nil {
		return fmt.Errorf("render web page: %w", err)
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	writer.Header().Set("X-Robots-Tag", "noindex, nofollow")
	writer.WriteHeader(status)
	_, _ = body.WriteTo(writer) // A failed write means that the client has disconnected.
	return nil
}
