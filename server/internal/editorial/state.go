package editorial

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

var (
	errVersionConflict = apperror.New(
		apperror.Conflict,
		"version_conflict",
		"This has changed since you opened it. Reload it to see the newest version.",
	)
	errEpisodeTaken = apperror.NewInvalidField("content.episodeNumber", "Another published episode has this number.")
)

// workState is a locked work with its revisions, either of which may be nil.
// A transaction changes it in memory and then stores it.
type workState struct {
	model.Work
	published   *model.WorkRevision
	pending     *model.WorkRevision
	attachments attachmentSet
}

// changeWork locks a work, applies change and stores the result, in one transaction.
func (s *Service) changeWork(ctx context.Context, workID uuid.UUID, change func(*gorm.DB, *workState) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		work, err := lockWork(tx, workID)
		if err != nil {
			return err
		}
		if err := change(tx, work); err != nil {
			return err
		}
		return work.storeChanges(tx)
	})
}

func lockWork(tx *gorm.DB, workID uuid.UUID) (*workState, error) {
	row, err := database.FindRow[model.Work](database.LockRows(tx.Where("id = ?", workID), "works"))
	if err != nil {
		return nil, err
	}
	revisions, err := database.FindRows[model.WorkRevision](tx.Where("work_id = ?", workID))
	if err != nil {
		return nil, err
	}
	work := &workState{Work: row}
	for _, revision := range revisions {
		if revision.Status == openapi.WorkStatusPublished {
			work.published = &revision
		} else {
			work.pending = &revision
		}
	}
	work.attachments = work.listMedia()
	return work, nil
}

// newWork returns a work without revisions. A nil authorID stands for the editors.
func newWork(kind openapi.WorkKind, authorID *uuid.UUID, clientID string) *workState {
	return &workState{Work: model.Work{
		ID: model.NewID(), Kind: kind, AuthorID: authorID, ByEditors: authorID == nil, ClientID: clientID,
		Status: openapi.ContentStatusVisible,
	}}
}

// insertDraft stores a new work with its first draft, unless its client id is taken, and reports whether it did.
func (w *workState) insertDraft(
	tx *gorm.DB,
	editorID uuid.UUID,
	content openapi.WorkContent,
	now time.Time,
) (bool, error) {
	if isNew, err := database.InsertOnce(tx, &w.Work); err != nil || !isNew {
		return false, err
	}
	if err := w.setContent(tx, editorID, content, now); err != nil {
		return false, err
	}
	return true, w.storeChanges(tx)
}

// setContent writes input to the pending revision, which starts as a draft. New files must be uploads of editorID.
func (w *workState) setContent(tx *gorm.DB, editorID uuid.UUID, input openapi.WorkContent, now time.Time) error {
	content, err := cleanContent(w.Work, input)
	if err != nil || w.hasContent(content) {
		return err
	}
	if w.pending == nil {
		w.pending = &model.WorkRevision{
			ID:      model.NewID(),
			WorkID:  w.ID,
			OwnerID: w.AuthorID,
			Status:  openapi.WorkStatusDraft,
		}
	}
	w.LastVersion++
	w.pending.Version, w.pending.Content, w.pending.ChangedAt = w.LastVersion, content, now
	w.pending.PlainText, w.pending.ReadingMinutes = measureContent(content)
	previousFileCount := len(w.attachments)
	w.pending.Cover, err = w.attachments.attachFile(tx, editorID, "content.cover", openapi.MediaTypeImage, content.Cover)
	if err != nil {
		return err
	}
	w.pending.Video, err = w.attachments.attachFile(tx, editorID, "content.video", openapi.MediaTypeVideo, content.Video)
	if err != nil {
		return err
	}
	if w.hasAuthor(editorID) {
		return nil
	}
	// The revision outlives the account of the staff member who edits it, so its files must too.
	return media.ClearOwner(tx, w.attachments[previousFileCount:]...)
}

// publishPending replaces the published revision with the pending one, if that is complete.
func (w *workState) publishPending(tx *gorm.DB, now time.Time) error {
	if err := checkComplete(w.Kind, w.pending.Content); err != nil {
		return err
	}
	w.published, w.pending = w.pending, nil
	w.published.OwnerID = nil
	setStatus(w.published, openapi.WorkStatusPublished, nil, now)
	w.PublishedAt = cmp.Or(w.PublishedAt, &now)
	err := addSearchWords(tx, w.published.Content.Title, w.published.Content.Summary, w.published.PlainText)
	if err != nil {
		return err
	}
	return media.ClearOwner(tx, w.listMedia()...)
}

func setStatus(revision *model.WorkRevision, status openapi.WorkStatus, editorNote *string, now time.Time) {
	revision.Status, revision.EditorNote, revision.ChangedAt = status, editorNote, now
}

// getNewestRevision returns nil only for a work that is being created or deleted.
func (w *workState) getNewestRevision() *model.WorkRevision {
	return cmp.Or(w.pending, w.published)
}

// checkBaseVersion refuses a save that is based on an outdated version, unless it repeats the stored content.
func (w *workState) checkBaseVersion(baseVersion int, input openapi.WorkContent) error {
	if baseVersion == w.getNewestRevision().Version {
		return nil
	}
	if content, err := cleanContent(w.Work, input); err != nil || w.hasContent(content) {
		return err
	}
	return errVersionConflict
}

func (w *workState) hasAuthor(userID uuid.UUID) bool {
	return w.AuthorID != nil && *w.AuthorID == userID
}

func (w *workState) hasContent(content openapi.WorkContent) bool {
	newest := w.getNewestRevision()
	return newest != nil && reflect.DeepEqual(newest.Content, content)
}

func (w *workState) listMedia() []model.MediaItem {
	var items []model.MediaItem
	for _, revision := range collectValues(w.published, w.pending) {
		items = append(items, collectValues(revision.Cover, revision.Video)...)
	}
	return items
}

// storeChanges writes the work and releases the files that it no longer shows. A work without revisions is deleted.
func (w *workState) storeChanges(tx *gorm.DB) error {
	err := w.replaceRows(tx)
	if database.IsUniqueViolation(err, "work_revisions_episode") {
		return errEpisodeTaken
	}
	if err != nil {
		return fmt.Errorf("store work %s: %w", w.ID, err)
	}
	return w.attachments.detachUnused(tx, w.listMedia())
}

func (w *workState) replaceRows(tx *gorm.DB) error {
	revisions := collectValues(w.published, w.pending)
	if len(revisions) == 0 {
		return tx.Delete(&w.Work).Error
	}
	if err := tx.Save(&w.Work).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.WorkRevision{}, "work_id = ?", w.ID).Error; err != nil {
		return err
	}
	return tx.Create(&revisions).Error
}

// collectValues returns the values of the pointers that are not nil.
func collectValues[T any](pointers ...*T) []T {
	var values []T
	for _, pointer := range pointers {
		if pointer != nil {
			values = append(values, *pointer)
		}
	}
	return values
}
