// Package audit keeps the log of staff actions.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/person"
	"sepal/server/internal/text"
)

const maxReasonLength = 1000

var keyset = pagination.Keyset{TimeColumn: "audit_entries.created_at", IDColumn: "audit_entries.id"}

// Entry describes a staff action.
type Entry struct {
	ActorID uuid.UUID
	// Action is a lower-case verb, such as "publish" or "grant_role".
	Action     string
	TargetKind string
	TargetID   uuid.UUID
	// TargetLabel outlives the target, so it must not hold a member's name or private text.
	TargetLabel string
	Reason      string
}

// OwnerNotifier tells a member about a staff action on one of their items.
type OwnerNotifier interface {
	NotifyOwner(tx *gorm.DB, ownerID uuid.UUID, kind openapi.ModerationNoticeKind, action Entry) error
}

// Record stores entry in the transaction of the action itself.
// A blank or overlong reason is refused on the field "reason", which rolls the action back.
func Record(tx *gorm.DB, now time.Time, entry Entry) error {
	reason, err := text.CleanRequired("reason", entry.Reason, maxReasonLength)
	if err != nil {
		return err
	}
	err = tx.Create(&model.AuditEntry{
		ID: model.NewID(), ActorID: &entry.ActorID, Action: entry.Action, TargetKind: entry.TargetKind,
		TargetID: entry.TargetID, TargetLabel: entry.TargetLabel, Reason: reason, CreatedAt: now,
	}).Error
	if err != nil {
		return fmt.Errorf("record %s of %s %s: %w", entry.Action, entry.TargetKind, entry.TargetID, err)
	}
	return nil
}

// Service reads the log.
type Service struct {
	db     *gorm.DB
	signer *media.Signer
}

// NewService returns a Service.
func NewService(db *gorm.DB, signer *media.Signer) *Service {
	return &Service{db: db, signer: signer}
}

// ListEntries returns the entries that contain query or whose actor has it as their handle, newest first.
func (s *Service) ListEntries(ctx context.Context, query, cursor *string) (pagination.Page[openapi.AuditEntry], error) {
	entries := s.db.WithContext(ctx).Table("audit_entries").
		Joins("LEFT JOIN users ON users.id = audit_entries.actor_id AND users.deleted_at IS NULL").
		Select("audit_entries.*, " + person.SummaryColumns)
	if phrase := text.CleanQuery(query); phrase != "" {
		entries = entries.Where(`audit_entries.id = ANY(ARRAY(
			SELECT id FROM audit_entries WHERE search_text LIKE (SELECT fold_text(?))
			UNION ALL SELECT audit_entries.id FROM users JOIN audit_entries ON actor_id = users.id WHERE handle = lower(?)))`,
			database.BuildContainsPattern(phrase), phrase)
	}
	return pagination.List(entries, keyset, cursor, s.presentEntry)
}

type entryRow struct {
	model.AuditEntry
	person.Summary
}

func (r entryRow) Position() pagination.Position {
	return pagination.Position{Time: r.CreatedAt, ID: r.ID}
}

func (s *Service) presentEntry(row entryRow) openapi.AuditEntry {
	entry := openapi.AuditEntry{
		ID: row.ID, Action: row.Action, TargetKind: row.TargetKind, TargetID: row.TargetID,
		TargetLabel: row.TargetLabel, Reason: row.Reason, CreatedAt: row.CreatedAt,
	}
	if row.UserID != uuid.Nil {
		entry.Actor = new(row.PresentUser(s.signer))
	}
	return entry
}
