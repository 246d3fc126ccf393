package localenv

import (
	"crypto/sha256"
	"fmt"
	"io/fs"

	"sepal/server/migrations"
)

// BuildTemplateName returns a database name that changes with the migrations and with seedScript.
func BuildTemplateName(prefix, seedScript string) (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		digest.Write(append([]byte(name), content...))
	}
	digest.Write([]byte(seedScript))
	return fmt.Sprintf("%s_%.6x", prefix, digest.Sum(nil)), nil
}
