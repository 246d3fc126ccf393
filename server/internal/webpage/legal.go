package webpage

import (
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"strings"

	"github.com/yuin/goldmark"

	"sepal/server/content/legal"
	"sepal/server/internal/config"
)

// LegalFileByRoute names the file in content/legal behind each legal page.
var LegalFileByRoute = map[string]string{
	"/privacy":        "privacy.md",
	"/rules":          "rules.md",
	"/child-safety":   "child-safety.md",
	"/contact":        "web/contact.md",
	"/delete-account": "web/delete-account.md",
}

var (
	//go:embed legal.html.tmpl
	legalSource string

	legalPage = mustParsePage(legalSource)
)

type legalContent struct {
	Title    string
	Body     template.HTML
	Operator config.Operator
}

// WriteLegalPage responds with the Markdown file fileName, followed by the operator's details.
func WriteLegalPage(writer http.ResponseWriter, fileName string, operator config.Operator) error {
	source, err := legal.Files.ReadFile(fileName)
	if err != nil {
		return fmt.Errorf("read legal page: %w", err)
	}
	heading, markdown, _ := strings.Cut(string(source), "\n")
	var body strings.Builder
	if err := goldmark.Convert([]byte(markdown), &body); err != nil {
		return fmt.Errorf("render legal page %s: %w", fileName, err)
	}
	return legalPage.Write(writer, http.StatusOK, legalContent{
		Title: strings.TrimPrefix(heading, "# "), Body: template.HTML(body.String()), Operator: operator,
	})
}
