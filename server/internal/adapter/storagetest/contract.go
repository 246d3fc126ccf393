// Package storagetest holds the contract tests that every media storage adapter must pass.
package storagetest

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Storage is the interface under test.
type Storage interface {
	Put(ctx context.Context, name string, content io.ReadSeeker) error
	Open(ctx context.Context, name string) (io.ReadSeekCloser, error)
	Delete(ctx context.Context, name string) error
}

const (
	objectName    = "object.mp4"
	objectContent = "0123456789"
)

// RunContract runs each contract test on a new storage that holds one object.
func RunContract(t *testing.T, newStorage func(t *testing.T) Storage) {
	for name, runTest := range map[string]func(*testing.T, Storage){
		"OpenReturnsContent":         testOpenReturnsContent,
		"OpenReportsMissingObject":   testOpenReportsMissingObject,
		"SeekToEndReturnsSize":       testSeekToEndReturnsSize,
		"ReadContinuesAtSeekOffset":  testReadContinuesAtSeekOffset,
		"PutReplacesContent":         testPutReplacesContent,
		"FailedPutStoresNothing":     testFailedPutStoresNothing,
		"DeleteRemovesObject":        testDeleteRemovesObject,
		"DeleteAcceptsMissingObject": testDeleteAcceptsMissingObject,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			storage := newStorage(t)
			require.NoError(t, storage.Put(t.Context(), objectName, strings.NewReader(objectContent)))
			runTest(t, storage)
		})
	}
}

// NewFailingReader returns content whose Read fails after the first bytes.
func NewFailingReader() io.ReadSeeker {
	return io.NewSectionReader(failingReaderAt{}, 0, 1<<20)
}

type failingReaderAt struct{}

func (failingReaderAt) ReadAt(buffer []byte, offset int64) (int, error) {
	if offset > 0 {
		return 0, errors.New("simulated read failure")
	}
	return len(buffer), nil
}

func openObject(t *testing.T, storage Storage) io.ReadSeeker {
	object, err := storage.Open(t.Context(), objectName)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, object.Close()) })
	return object
}

func readContent(t *testing.T, object io.Reader) string {
	content, err := io.ReadAll(object)
	require.NoError(t, err)
	return string(content)
}

func assertMissing(t *testing.T, storage Storage, name string) {
	_, err := storage.Open(t.Context(), name)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func testOpenReturnsContent(t *testing.T, storage Storage) {
	assert.Equal(t, objectContent, readContent(t, openObject(t, storage)))
}

func testOpenReportsMissingObject(t *testing.T, storage Storage) {
	assertMissing(t, storage, "missing.jpg")
}

func testSeekToEndReturnsSize(t *testing.T, storage Storage) {
	size, err := openObject(t, storage).Seek(0, io.SeekEnd)

	require.NoError(t, err)
	assert.EqualValues(t, len(objectContent), size)
}

func testReadContinuesAtSeekOffset(t *testing.T, storage Storage) {
	object := openObject(t, storage)
	readContent(t, io.LimitReader(object, 2))

	_, err := object.Seek(5, io.SeekCurrent)

	require.NoError(t, err)
	assert.Equal(t, "789", readContent(t, object))
}

func testPutReplacesContent(t *testing.T, storage Storage) {
	require.NoError(t, storage.Put(t.Context(), objectName, strings.NewReader("new")))

	assert.Equal(t, "new", readContent(t, openObject(t, storage)))
}

func testFailedPutStoresNothing(t *testing.T, storage Storage) {
	require.Error(t, storage.Put(t.Context(), "failed.jpg", NewFailingReader()))

	assertMissing(t, storage, "failed.jpg")
}

func testDeleteRemovesObject(t *testing.T, storage Storage) {
	require.NoError(t, storage.Delete(t.Context(), objectName))

	assertMissing(t, storage, objectName)
}

func testDeleteAcceptsMissingObject(t *testing.T, storage Storage) {
	assert.NoError(t, storage.Delete(t.Context(), "missing.jpg"))
}
