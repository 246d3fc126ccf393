package localenv

import (
	"crypto/sha256"
	"fmt"
	"io/fs"

	"sepal/server/migrations"
)

// HashSchema returns a short digest, for a template's name, that changes with the migrations and with seedScript.
func HashSchema(seedScript string) (string, error) {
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
	return fmt.Sprintf("%.6x", digest.Sum(nil)), nil
}
