package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/model"
)

const (
	// A phone's outbox can hold an uploaded key for days before its post is sent.
	unattachedRetention = 7 * 24 * time.Hour
	deletionBatchSize   = 200
)

// DeleteOwnerFiles deletes every file of ownerID that no moderation case holds. Call it before deleting
// the user row, whose cascade would remove the media rows and orphan their objects.
func (s *Service) DeleteOwnerFiles(ctx context.Context, ownerID uuid.UUID) error {
	if err := disownEvidence(s.db.WithContext(ctx), ownerID); err != nil {
		return err
	}
	return s.deleteFiles(ctx, s.db.Where("owner_id = ?", ownerID))
}

func (s *Service) deleteUnusedFiles(ctx context.Context) error {
	// Marking first stops a concurrent request from attaching a file whose objects are being deleted.
	err := s.db.WithContext(ctx).Model(&model.Media{}).
		Where("attachment_count = 0 AND created_at <= ?", s.clock.Now().Add(-unattachedRetention)).
		Update("detached", true).Error
	if err != nil {
		return fmt.Errorf("mark expired uploads as detached: %w", err)
	}
	return s.deleteFiles(ctx, s.db.Where("attachment_count = 0 AND detached AND NOT "+isEvidence))
}

func (s *Service) deleteFiles(ctx context.Context, query *gorm.DB) error {
	var rows []model.Media
	return query.WithContext(ctx).FindInBatches(&rows, deletionBatchSize, func(*gorm.DB, int) error {
		var err error
		for _, row := range rows {
			err = errors.Join(err, s.deleteFile(ctx, row.Key))
		}
		return err
	}).Error
}

// deleteFile deletes the row last, so that the next run retries after a storage failure.
func (s *Service) deleteFile(ctx context.Context, key string) error {
	for _, variant := range []Variant{FullSize, Thumbnail} {
		if err := s.storage.Delete(ctx, buildObjectName(key, variant)); err != nil {
			return err
		}
	}
	if err := s.db.WithContext(ctx).Delete(&model.Media{Key: key}).Error; err != nil {
		return fmt.Errorf("delete media %s: %w", key, err)
	}
	return nil
}
