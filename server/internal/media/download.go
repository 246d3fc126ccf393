package media

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"time"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var contentTypeByMediaType = map[openapi.MediaType]string{
	openapi.MediaTypeImage: "image/jpeg",
	openapi.MediaTypeVideo: "video/mp4",
}

// File is an open stored file. The caller closes Content.
type File struct {
	Name        string
	ContentType string
	Content     io.ReadSeekCloser
	// MaxAge is the time until the URL expires.
	MaxAge time.Duration
}

// OpenFile opens the file of a signed URL. A detached file, or one of a deleted account, is not found.
func (s *Service) OpenFile(ctx context.Context, key string, variant Variant, query openapi.GetMediaFileParams) (File, error) {
	if query.Expires == nil || query.Signature == nil || !s.signer.IsValidSignature(key, *query.Expires, *query.Signature) {
		return File{}, errInvalidSignature
	}
	row, err := database.FindRow[model.Media](s.db.WithContext(ctx).
		Joins("LEFT JOIN users ON users.id = media.owner_id").
		Where("media.key = ? AND NOT media.detached AND users.deleted_at IS NULL", key))
	if err != nil {
		return File{}, err
	}
	file := File{
		Name: buildObjectName(key, variant), ContentType: contentTypeByMediaType[row.Type],
		MaxAge: time.Unix(*query.Expires, 0).Sub(s.clock.Now()),
	}
	file.Content, err = s.storage.Open(ctx, file.Name)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, apperror.ErrNotFound
	}
	return file, err
}
