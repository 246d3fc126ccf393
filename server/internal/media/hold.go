package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/model"
)

const (
	isEvidence = "EXISTS (SELECT FROM media_holds WHERE media_holds.key = media.key AND purpose = 'evidence')"
	isWithheld = "EXISTS (SELECT FROM media_holds WHERE media_holds.key = media.key AND purpose = 'withheld')"
)

// HoldEvidence keeps the files of items stored, and readable through the evidence signer, until ReleaseHolds(caseID).
// It is no attachment, so members lose access as usual when the author deletes the content.
func HoldEvidence(tx *gorm.DB, caseID uuid.UUID, items []model.MediaItem) error {
	return insertHolds(tx, caseID, "evidence", queryFiles(tx, items))
}

// WithholdItems stops serving the files of items to members until ReleaseHolds(contentID).
// It skips an editorial file that other content shows too, such as a cover that starter articles share.
func WithholdItems(tx *gorm.DB, contentID uuid.UUID, items []model.MediaItem) error {
	files := queryFiles(tx, items).Where("owner_id IS NOT NULL OR attachment_count = 1")
	return insertHolds(tx, contentID, "withheld", files)
}

// ReleaseHolds undoes HoldEvidence or WithholdItems for holderID.
func ReleaseHolds(tx *gorm.DB, holderID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM media_holds WHERE holder_id = ?", holderID).Error; err != nil {
		return fmt.Errorf("release media holds of %s: %w", holderID, err)
	}
	return nil
}

// DiscardWithheldFiles hands the withheld files of contentID to the cleanup job.
func DiscardWithheldFiles(tx *gorm.DB, contentID uuid.UUID) error {
	err := tx.Exec(`UPDATE media SET attachment_count = 0, detached = true
		WHERE key IN (SELECT key FROM media_holds WHERE holder_id = ?)`, contentID).Error
	if err != nil {
		return fmt.Errorf("discard withheld media of %s: %w", contentID, err)
	}
	return nil
}

// DeriveEvidenceSigner returns the Signer for staff, whose URLs open the files of HoldEvidence and no others.
func (s *Signer) DeriveEvidenceSigner() *Signer {
	return &Signer{clock: s.clock, digests: s.digests, scope: "evidence"}
}

func queryFiles(db *gorm.DB, items []model.MediaItem) *gorm.DB {
	return db.Table("media").Where("key = ANY(?)", model.Array[string](ListKeys(items...)))
}

func insertHolds(tx *gorm.DB, holderID uuid.UUID, purpose string, files *gorm.DB) error {
	err := tx.Exec(`INSERT INTO media_holds (holder_id, key, purpose)
		SELECT ?, key, ? FROM (?) AS files ON CONFLICT DO NOTHING`, holderID, purpose, files).Error
	if err != nil {
		return fmt.Errorf("insert %s media holds of %s: %w", purpose, holderID, err)
	}
	return nil
}

// disownEvidence lets the evidence files of ownerID outlive the account. The cleanup job deletes them once released.
func disownEvidence(db *gorm.DB, ownerID uuid.UUID) error {
	err := db.Exec(
		"UPDATE media SET owner_id = NULL, attachment_count = 0, detached = true WHERE owner_id = ? AND "+isEvidence,
		ownerID,
	).Error
	if err != nil {
		return fmt.Errorf("clear owner %s of evidence media: %w", ownerID, err)
	}
	return nil
}
