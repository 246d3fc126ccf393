package media

import (
	"bytes"
	"errors"
	"io"
	"io/fs"
	"os"

	"github.com/gabriel-vasile/mimetype"

	"sepal/server/internal/apperror"
	"sepal/server/internal/media/photo"
	"sepal/server/internal/media/video"
	"sepal/server/internal/openapi"
)

// fileKind is the type of an upload with its size limit.
type fileKind struct {
	mediaType   openapi.MediaType
	maxBytes    int64
	errTooLarge error
}

// receiveFile copies content to destination, and stops reading once its type or size rules it out.
func receiveFile(destination *os.File, content io.Reader) (openapi.MediaType, *io.SectionReader, error) {
	var prefix bytes.Buffer
	kind, err := detectFileKind(io.TeeReader(content, &prefix))
	if err != nil {
		return "", nil, err
	}
	size, err := io.Copy(destination, io.LimitReader(io.MultiReader(&prefix, content), kind.maxBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return "", nil, wrapStorageError(err)
	}
	if err != nil {
		return "", nil, errors.Join(apperror.ErrMalformed, err)
	}
	if size > kind.maxBytes {
		return "", nil, kind.errTooLarge
	}
	return kind.mediaType, io.NewSectionReader(destination, 0, size), nil
}

func detectFileKind(content io.Reader) (fileKind, error) {
	mimeType, err := mimetype.DetectReader(content)
	switch {
	case err != nil:
		return fileKind{}, errors.Join(apperror.ErrMalformed, err)
	case photo.IsSupportedType(mimeType.String()):
		return fileKind{openapi.MediaTypeImage, photo.MaxBytes, errImageTooLarge}, nil
	case video.IsSupportedType(mimeType.String()):
		return fileKind{openapi.MediaTypeVideo, video.MaxBytes, errVideoTooLarge}, nil
	default:
		return fileKind{}, errUnsupportedFile
	}
}

// useTemporaryFile calls use with an empty file. It unlinks the file first, so that a crash leaves no upload behind.
func useTemporaryFile(use func(*os.File) error) error {
	file, err := os.CreateTemp("", "sepal-upload-*")
	if err != nil {
		return wrapStorageError(err)
	}
	defer file.Close()
	if err := os.Remove(file.Name()); err != nil {
		return wrapStorageError(err)
	}
	return use(file)
}
