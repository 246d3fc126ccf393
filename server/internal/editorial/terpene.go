package editorial

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/media"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	maxTerpeneNameLength = 24
	maxAromaLength       = 40
)

// SaveTerpene creates or replaces a terpene.
func (s *Service) SaveTerpene(
	ctx context.Context,
	staffID, terpeneID uuid.UUID,
	input openapi.TerpeneInput,
) (openapi.Terpene, error) {
	entry := audit.Entry{
		ActorID:    staffID,
		Action:     "save",
		TargetKind: "terpene",
		TargetID:   terpeneID,
		Reason:     input.Reason,
	}
	err := s.changeRecord(ctx, entry, func(tx *gorm.DB) (string, error) {
		stored, err := database.FindRow[model.Terpene](tx.Where("id = ?", terpeneID))
		if apperror.IgnoreNotFound(err) != nil {
			return "", err
		}
		return input.Name, storeTerpene(tx, staffID, terpeneID, input, collectValues(stored.Picture))
	})
	if err != nil {
		return openapi.Terpene{}, err
	}
	return s.knowledge.GetTerpene(ctx, staffID, terpeneID)
}

// DeleteTerpene deletes a terpene and releases its picture.
func (s *Service) DeleteTerpene(ctx context.Context, staffID, terpeneID uuid.UUID, reason string) error {
	entry := audit.Entry{ActorID: staffID, Action: "delete", TargetKind: "terpene", TargetID: terpeneID, Reason: reason}
	return s.changeRecord(ctx, entry, func(tx *gorm.DB) (string, error) {
		terpene, err := database.FindRow[model.Terpene](tx.Raw("DELETE FROM terpenes WHERE id = ? RETURNING *", terpeneID))
		if err != nil {
			return "", err
		}
		return terpene.Name, media.DetachItems(tx, collectValues(terpene.Picture)...)
	})
}

func storeTerpene(
	tx *gorm.DB,
	editorID, terpeneID uuid.UUID,
	input openapi.TerpeneInput,
	attachments attachmentSet,
) error {
	terpene, err := buildTerpene(terpeneID, input)
	if err != nil {
		return err
	}
	terpene.Picture, err = attachments.attachFile(tx, editorID, "picture", openapi.MediaTypeImage, input.Picture)
	if err != nil {
		return err
	}
	pictures := collectValues(terpene.Picture)
	if err := attachments.detachUnused(tx, pictures); err != nil {
		return err
	}
	if err := media.ClearOwner(tx, pictures...); err != nil {
		return err
	}
	if err := storeCompound(tx, &terpene, "terpenes_name", terpene.RelatedArticleID); err != nil {
		return err
	}
	return addSearchWords(tx, terpene.Name, terpene.PlainText)
}

func buildTerpene(terpeneID uuid.UUID, input openapi.TerpeneInput) (model.Terpene, error) {
	fields := fieldErrors{}
	terpene := model.Terpene{
		ID: terpeneID, AromaSegment: input.AromaSegment, RelatedArticleID: input.RelatedArticleID,
		Name:        fields.cleanRequiredText("name", input.Name, maxTerpeneNameLength),
		Aromas:      cleanLabels(fields, "aromas", input.Aromas),
		AlsoFoundIn: cleanLabels(fields, "alsoFoundIn", input.AlsoFoundIn),
		Notes:       fields.cleanRequiredText("notes", input.Notes, maxNotesLength),
	}
	terpene.PlainText = terpene.Notes + " " + strings.Join(slices.Concat(terpene.Aromas, terpene.AlsoFoundIn), ", ")
	return terpene, fields.buildRefusal()
}

func cleanLabels(fields fieldErrors, field string, labels []string) []string {
	cleaned := make([]string, len(labels))
	for index, label := range labels {
		cleaned[index] = fields.cleanRequiredText(fmt.Sprintf("%s.%d", field, index), label, maxAromaLength)
	}
	return cleaned
}
