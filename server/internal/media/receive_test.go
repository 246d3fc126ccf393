package media

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTemporaryFileIsDeletedAfterRefusal(t *testing.T) {
	var path string

	err := useTemporaryFile(func(file *os.File) error {
		path = file.Name()
		return errUnsupportedFile
	})

	require.ErrorIs(t, err, errUnsupportedFile)
	assert.NoFileExists(t, path)
}

func TestTemporaryFileIsUnlinkedWhileInUse(t *testing.T) {
	err := useTemporaryFile(func(file *os.File) error {
		assert.NoFileExists(t, file.Name())
		return nil
	})

	require.NoError(t, err)
}
