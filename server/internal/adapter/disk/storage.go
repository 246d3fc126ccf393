// Package disk stores media files in a local directory.
package disk

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
	// partialSuffix marks an object that is being written, or whose writer crashed.
	partialSuffix = ".partial"
)

// Storage keeps one file per object name under a directory.
type Storage struct {
	directory string
}

// NewStorage returns a Storage in directory, which it creates if absent.
func NewStorage(directory string) (*Storage, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create storage directory: %w", err)
	}
	return &Storage{directory: directory}, nil
}

// Put stores content under name atomically, so that a failure leaves no partial file.
func (s *Storage) Put(_ context.Context, name string, content io.ReadSeeker) error {
	path, err := s.resolvePath(name)
	if err != nil {
		return err
	}
	file, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return fmt.Errorf("create temporary file for object %q: %w", name, err)
	}
	defer os.Remove(file.Name())

	_, err = io.Copy(file, content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write object %q: %w", name, err)
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return fmt.Errorf("rename temporary file to object %q: %w", name, err)
	}
	return s.syncDirectory()
}

// syncDirectory makes a rename survive a power failure.
func (s *Storage) syncDirectory() error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return fmt.Errorf("open storage directory: %w", err)
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Open returns the object's content, or an error that wraps fs.ErrNotExist.
func (s *Storage) Open(_ context.Context, name string) (io.ReadSeekCloser, error) {
	path, err := s.resolvePath(name)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open object %q: %w", name, err)
	}
	return file, nil
}

// Delete removes the object, complete or partial, and succeeds if it is already absent.
func (s *Storage) Delete(_ context.Context, name string) error {
	path, err := s.resolvePath(name)
	if err != nil {
		return err
	}
	for _, filePath := range []string{path, path + partialSuffix} {
		if err := os.Remove(filePath); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete object %q: %w", name, err)
		}
	}
	return nil
}

func (s *Storage) resolvePath(name string) (string, error) {
	if !filepath.IsLocal(name) || filepath.Base(name) != name {
		return "", fmt.Errorf("object name %q is not a plain file name", name)
	}
	return filepath.Join(s.directory, name), nil
}
