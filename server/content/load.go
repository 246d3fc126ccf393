package content

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strings"

	"go.yaml.in/yaml/v3"
)

// Files holds the content files with their pictures and videos.
//
//go:embed articles myths episodes recipes quiz covers *.yaml
var Files embed.FS

// LoadLibrary parses Files. An unknown key is an error, so that a misspelt one is not silently ignored.
func LoadLibrary() (Library, error) {
	var library Library
	err := errors.Join(
		appendDocuments(&library.Articles, "articles/*.md"),
		appendDocuments(&library.Articles, "myths/*.md"),
		appendDocuments(&library.Articles, "episodes/*.md"),
		appendDocuments(&library.Recipes, "recipes/*.md"),
		appendEntries(&library.Terpenes, "terpenes.yaml"),
		appendEntries(&library.Cannabinoids, "cannabinoids.yaml"),
		appendEntries(&library.Questions, "quiz/*.yaml"),
		parseFiles("sources.yaml", func(_ string, data []byte) error { return decodeYAML(data, &library.Sources) }),
	)
	return library, err
}

func appendDocuments(documents *[]Document, pattern string) error {
	return parseFiles(pattern, func(filePath string, data []byte) error {
		frontMatter, body, hasFrontMatter := bytes.Cut(data, []byte("\n---"))
		if !hasFrontMatter {
			return errors.New("front matter must end with a line of three dashes")
		}
		document := Document{Slug: strings.TrimSuffix(path.Base(filePath), ".md"), Body: string(body)}
		err := decodeYAML(frontMatter, &document)
		*documents = append(*documents, document)
		return err
	})
}

func appendEntries[Entry any](entries *[]Entry, pattern string) error {
	return parseFiles(pattern, func(_ string, data []byte) error {
		var fileEntries []Entry
		err := decodeYAML(data, &fileEntries)
		*entries = append(*entries, fileEntries...)
		return err
	})
}

func parseFiles(pattern string, parse func(filePath string, data []byte) error) error {
	filePaths, err := fs.Glob(Files, pattern)
	if err != nil {
		return fmt.Errorf("list content files %s: %w", pattern, err)
	}
	for _, filePath := range filePaths {
		data, err := Files.ReadFile(filePath)
		if err != nil {
			return fmt.Errorf("read content file: %w", err)
		}
		if err := parse(filePath, data); err != nil {
			return fmt.Errorf("parse %s: %w", filePath, err)
		}
	}
	return nil
}

func decodeYAML(data []byte, target any) error {
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	return decoder.Decode(target)
}
