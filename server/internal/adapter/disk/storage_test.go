package disk_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/adapter/disk"
	"sepal/server/internal/adapter/storagetest"
)

func newStorage(t *testing.T, directory string) *disk.Storage {
	storage, err := disk.NewStorage(directory)
	require.NoError(t, err)
	return storage
}

func TestStorageContract(t *testing.T) {
	storagetest.RunContract(t, func(t *testing.T) storagetest.Storage { return newStorage(t, t.TempDir()) })
}

func TestFailedPutLeavesNoTemporaryFile(t *testing.T) {
	directory := t.TempDir()

	require.Error(t, newStorage(t, directory).Put(t.Context(), "failed.jpg", storagetest.NewFailingReader()))

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestPutRefusesNameOutsideDirectory(t *testing.T) {
	storage := newStorage(t, filepath.Join(t.TempDir(), "media"))

	assert.Error(t, storage.Put(t.Context(), "../outside.jpg", strings.NewReader("content")))
}

func TestDeleteRemovesPartialFileOfCrashedPut(t *testing.T) {
	directory := t.TempDir()
	partialPath := filepath.Join(directory, "photo.jpg.partial")
	require.NoError(t, os.WriteFile(partialPath, []byte("content"), 0o600))

	require.NoError(t, newStorage(t, directory).Delete(t.Context(), "photo.jpg"))

	assert.NoFileExists(t, partialPath)
}
