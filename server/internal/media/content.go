package media

import (
	"context"
	"io"

	"gorm.io/gorm"
)

// QueryServedFiles selects the files that are neither deleted nor withheld by moderation.
func QueryServedFiles(db *gorm.DB) *gorm.DB {
	return db.Table("media").Where("NOT detached AND NOT " + isWithheld)
}

// OpenContent opens the full-size file of key without any access check. It returns fs.ErrNotExist for a missing file.
func (s *Service) OpenContent(ctx context.Context, key string) (io.ReadCloser, error) {
	return s.storage.Open(ctx, buildObjectName(key, FullSize))
}
