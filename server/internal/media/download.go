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

// OpenFile opens the file of a signed URL.
func (s *Service) OpenFile(
	ctx context.Context,
	key string,
	variant Variant,
	query openapi.GetMediaFileParams,
) (File, error) {
	row, err := s.findSignedFile(ctx, key, query)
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

// findSignedFile returns the row that the signature in query grants. A member's signature does not find a file
// that is detached, withheld or of a deleted account. An evidence signature finds one while a case holds it.
func (s *Service) findSignedFile(
	ctx context.Context,
	key string,
	query openapi.GetMediaFileParams,
) (model.Media, error) {
	file := s.db.WithContext(ctx).Where("media.key = ?", key)
	switch {
	case query.Expires == nil || query.Signature == nil:
		return model.Media{}, errInvalidSignature
	case s.signer.IsValidSignature(key, *query.Expires, *query.Signature):
		return database.FindRow[model.Media](file.Joins("LEFT JOIN users ON users.id = media.owner_id").
			Where("NOT media.detached AND users.deleted_at IS NULL AND NOT " + isWithheld))
	case s.signer.DeriveEvidenceSigner().IsValidSignature(key, *query.Expires, *query.Signature):
		return database.FindRow[model.Media](file.Where(isEvidence))
	}
	return model.Media{}, errInvalidSignature
}
