package media

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"time"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/media/photo"
	"sepal/server/internal/media/video"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	maxMemberVideoDuration    = 3 * time.Minute
	maxEditorialVideoDuration = 20 * time.Minute
)

// Upload stores a photo or video without its metadata. Only ownerID can attach it.
// A nil ownerID stores editorial content, which counts as attached until DetachKeys releases it.
func (s *Service) Upload(ctx context.Context, ownerID *uuid.UUID, content io.Reader) (openapi.Media, error) {
	row := model.Media{Key: rand.Text(), OwnerID: ownerID, CreatedAt: s.clock.Now()}
	if ownerID == nil {
		row.AttachmentCount = 1
	}
	err := useTemporaryFile(func(original *os.File) error {
		mediaType, source, err := receiveFile(original, content)
		if err != nil {
			return err
		}
		row.Type = mediaType
		if mediaType == openapi.MediaTypeImage {
			return s.storeImage(ctx, &row, source)
		}
		return s.storeVideo(ctx, &row, source)
	})
	if err != nil {
		return openapi.Media{}, err
	}
	return s.signer.PresentItem(model.MediaItem{
		Key: row.Key, Type: row.Type, Width: row.Width, Height: row.Height, DurationSec: row.DurationSec,
	}), nil
}

func (s *Service) storeImage(ctx context.Context, row *model.Media, source *io.SectionReader) error {
	result, err := s.photos.Process(ctx, source)
	switch {
	case errors.Is(err, photo.ErrTooLarge):
		return errors.Join(errImageTooLarge, err)
	case errors.Is(err, photo.ErrUnsupported):
		return errors.Join(errUnsupportedFile, err)
	case err != nil:
		return err
	}
	row.Width, row.Height = result.Width, result.Height
	return s.storeObjects(ctx, row, map[Variant]io.ReadSeeker{
		FullSize: bytes.NewReader(result.JPEG), Thumbnail: bytes.NewReader(result.ThumbnailJPEG),
	})
}

func (s *Service) storeVideo(ctx context.Context, row *model.Media, source *io.SectionReader) error {
	movie, err := video.Parse(source)
	if err != nil {
		return errors.Join(errUnsupportedFile, err)
	}
	maxDuration, err := s.getMaxVideoDuration(ctx, row.OwnerID)
	if err != nil {
		return err
	}
	// A camera that stops at the limit records a few frames past it.
	if math.Floor(movie.DurationSeconds) > maxDuration.Seconds() {
		return newVideoTooLongError(maxDuration)
	}
	row.Width, row.Height, row.DurationSec = movie.Width, movie.Height, &movie.DurationSeconds
	return useTemporaryFile(func(sanitized *os.File) error {
		if err := movie.WriteSanitized(sanitized); err != nil {
			return wrapStorageError(err)
		}
		return s.storeObjects(ctx, row, map[Variant]io.ReadSeeker{FullSize: sanitized})
	})
}

func (s *Service) getMaxVideoDuration(ctx context.Context, ownerID *uuid.UUID) (time.Duration, error) {
	if ownerID == nil {
		return maxEditorialVideoDuration, nil
	}
	isModerator, err := database.HasRow(
		s.db.WithContext(ctx).Table("users").Where("id = ? AND role = ?", *ownerID, openapi.RoleModerator))
	if isModerator {
		return maxEditorialVideoDuration, nil
	}
	return maxMemberVideoDuration, err
}

// storeObjects inserts the row first, so that the cleanup job finds the objects even after a crash.
func (s *Service) storeObjects(ctx context.Context, row *model.Media, objects map[Variant]io.ReadSeeker) error {
	if err := s.db.WithContext(ctx).Create(row).Error; err != nil {
		return fmt.Errorf("insert media %s: %w", row.Key, err)
	}
	for variant, content := range objects {
		if err := s.storage.Put(ctx, buildObjectName(row.Key, variant), content); err != nil {
			return errors.Join(wrapStorageError(err), s.deleteFile(context.WithoutCancel(ctx), row.Key))
		}
	}
	return nil
}
