package media

import (
	"fmt"
	"time"

	"sepal/server/internal/apperror"
	"sepal/server/internal/media/photo"
	"sepal/server/internal/media/video"
)

// FileField is the multipart field that holds an upload.
const FileField = "file"

var (
	errUnsupportedFile = newFileError(apperror.UnsupportedMedia, "unsupported_media",
		"We couldn’t read that file. Choose a JPEG, PNG or WebP photo, or an MP4 or MOV video.")
	errImageTooLarge = newFileError(apperror.TooLarge, "too_large",
		fmt.Sprintf("Photos can be up to %d MB and %d megapixels.", photo.MaxBytes>>20, photo.MaxPixels/1_000_000))
	errVideoTooLarge = newFileError(apperror.TooLarge, "too_large",
		fmt.Sprintf("Videos can be up to %d MB.", video.MaxBytes>>20))

	errStorageUnavailable = apperror.New(apperror.Unavailable, "storage_unavailable",
		"We can’t store photos or videos right now. Please try again later.")
	errInvalidSignature = apperror.New(apperror.Forbidden, "invalid_signature", "This link has expired.")
)

func newFileError(kind apperror.Kind, code, message string) error {
	return apperror.New(kind, code, message).WithField(FileField)
}

func newVideoTooLongError(maxDuration time.Duration) error {
	return newFileError(apperror.TooLarge, "video_too_long",
		fmt.Sprintf("Videos can be up to %.0f minutes long.", maxDuration.Minutes()))
}

// wrapStorageError answers 503, which clients retry, and keeps cause for the log.
func wrapStorageError(cause error) error {
	return fmt.Errorf("%w: %w", errStorageUnavailable, cause)
}
