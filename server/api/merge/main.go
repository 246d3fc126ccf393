// Command merge joins features/*.yaml into openapi.yaml.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v3"
)

const header = "# Code generated from features/*.yaml by `npm run generate`. DO NOT EDIT.\n"

// sharedDepth is the number of levels that files may share: paths and one path, or components and one kind.
const sharedDepth = 2

func main() {
	if err := writeContract(); err != nil {
		log.Fatal(err)
	}
}

func writeContract() error {
	paths, err := filepath.Glob("features/*.yaml")
	if err != nil {
		return err
	}
	contract := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range paths {
		if err := mergeFile(contract, path); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(contract); err != nil {
		return err
	}
	return os.WriteFile("openapi.yaml", output.Bytes(), 0o644)
}

func mergeFile(contract *yaml.Node, path string) error {
	source, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(source, &document); err != nil {
		return err
	}
	return mergeMapping(contract, document.Content[0], sharedDepth)
}

func mergeMapping(target, source *yaml.Node, depth int) error {
	for index := 0; index < len(source.Content); index += 2 {
		key, value := source.Content[index], source.Content[index+1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
			continue
		}
		if depth == 0 || existing.Kind != yaml.MappingNode {
			return fmt.Errorf("line %d: %q is already defined in another file", key.Line, key.Value)
		}
		if err := mergeMapping(existing, value, depth-1); err != nil {
			return err
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for index := 0; index < len(mapping.Content); index += 2 {
		if mapping.Content[index].Value == key {
			return mapping.Content[index+1]
		}
	}
	return nil
}
