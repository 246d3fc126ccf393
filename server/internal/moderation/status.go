package moderation

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/media"
	"sepal/server/internal/openapi"
)

// statusChange moves content to a status if it has one of the statuses in from.
type statusChange struct {
	from []openapi.ContentStatus
	to   openapi.ContentStatus
}

var (
	hideContent    = statusChange{[]openapi.ContentStatus{openapi.ContentStatusVisible}, openapi.ContentStatusHidden}
	unhideContent  = statusChange{[]openapi.ContentStatus{openapi.ContentStatusHidden}, openapi.ContentStatusVisible}
	restoreContent = statusChange{[]openapi.ContentStatus{openapi.ContentStatusRemoved}, openapi.ContentStatusVisible}
	removeContent  = statusChange{
		[]openapi.ContentStatus{openapi.ContentStatusVisible, openapi.ContentStatusHidden},
		openapi.ContentStatusRemoved,
	}
)

// changeStatus applies change to target and its media. It does nothing for a user.
func (s *Service) changeStatus(tx *transaction, target openapi.ReportTarget, change statusChange) error {
	content, err := loadSnapshot(tx.db, target)
	if errors.Is(err, apperror.ErrNotFound) && change.to == openapi.ContentStatusVisible {
		// Content that was deleted while hidden may share a withheld file with other content.
		return media.ReleaseHolds(tx.db, target.ID)
	}
	if err != nil || content.Status == nil || !slices.Contains(change.from, *content.Status) {
		return apperror.IgnoreNotFound(err)
	}
	if err := s.storeStatus(tx, target, change.to); err != nil {
		return err
	}
	if change.to == openapi.ContentStatusVisible {
		return media.ReleaseHolds(tx.db, target.ID)
	}
	return media.WithholdItems(tx.db, target.ID, content.Media)
}

func (s *Service) storeStatus(tx *transaction, target openapi.ReportTarget, status openapi.ContentStatus) error {
	if target.Kind == openapi.ReportTargetKindMessage {
		events, err := s.chats.SetMessageStatus(tx.db, target.ID, status)
		tx.events = append(tx.events, events...)
		return err
	}
	err := tx.db.Table(targetSources[target.Kind].table).Where("id = ?", target.ID).Update("status", status).Error
	if err != nil {
		return fmt.Errorf("set status of %s %s to %s: %w", target.Kind, target.ID, status, err)
	}
	if target.Kind == openapi.ReportTargetKindComment {
		return recountComments(tx.db, target.ID)
	}
	return nil
}

// recountComments sets the count of the locked post that holds commentID to its visible comments.
func recountComments(tx *gorm.DB, commentID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE posts SET comment_count = (SELECT count(*) FROM comments WHERE post_id = posts.id AND status = 'visible')
		WHERE id = (SELECT post_id FROM comments WHERE id = ?)`, commentID).Error
	if err != nil {
		return fmt.Errorf("recount comments beside comment %s: %w", commentID, err)
	}
	return nil
}
