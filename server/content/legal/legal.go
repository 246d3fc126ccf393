// Package legal embeds the legal texts. The app bundles those outside web/ too.
package legal

import "embed"

// Files holds one Markdown file per page. Its first line is "# " and the title.
//
//go:embed *.md web
var Files embed.FS
