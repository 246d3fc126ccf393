package editorial

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

const (
	maxCannabinoidNameLength = 10
	maxFullNameLength        = 80
)

var (
	errUnknownParent = apperror.NewInvalidField("parentId", "Choose a cannabinoid from the list.")
	errParentCycle   = apperror.NewInvalidField(
		"parentId",
		"A cannabinoid can’t form from itself or from one of its descendants.",
	)
	errHasChildren = apperror.New(
		apperror.Conflict,
		"has_children",
		"Other cannabinoids form from this one. Move or delete them first.",
	)
)

// SaveCannabinoid creates or replaces a cannabinoid. It refuses a parent that would close a cycle.
func (s *Service) SaveCannabinoid(
	ctx context.Context,
	staffID, cannabinoidID uuid.UUID,
	input openapi.CannabinoidInput,
) (openapi.Cannabinoid, error) {
	entry := audit.Entry{
		ActorID:    staffID,
		Action:     "save",
		TargetKind: "cannabinoid",
		TargetID:   cannabinoidID,
		Reason:     input.Reason,
	}
	err := s.changeRecord(ctx, entry, func(tx *gorm.DB) (string, error) {
		return input.Name, storeCannabinoid(tx, cannabinoidID, input)
	})
	if err != nil {
		return openapi.Cannabinoid{}, err
	}
	return s.knowledge.GetCannabinoid(ctx, staffID, cannabinoidID)
}

// DeleteCannabinoid deletes a cannabinoid that has no children.
func (s *Service) DeleteCannabinoid(ctx context.Context, staffID, cannabinoidID uuid.UUID, reason string) error {
	entry := audit.Entry{
		ActorID:    staffID,
		Action:     "delete",
		TargetKind: "cannabinoid",
		TargetID:   cannabinoidID,
		Reason:     reason,
	}
	return s.changeRecord(ctx, entry, func(tx *gorm.DB) (string, error) {
		hasChildren, err := database.HasRow(tx.Table("cannabinoids").Where("parent_id = ?", cannabinoidID))
		if err != nil {
			return "", err
		}
		if hasChildren {
			return "", errHasChildren
		}
		cannabinoid, err := database.FindRow[model.Cannabinoid](
			tx.Raw("DELETE FROM cannabinoids WHERE id = ? RETURNING *", cannabinoidID),
		)
		return cannabinoid.Name, err
	})
}

func storeCannabinoid(tx *gorm.DB, cannabinoidID uuid.UUID, input openapi.CannabinoidInput) error {
	fields := fieldErrors{}
	cannabinoid := model.Cannabinoid{
		ID: cannabinoidID, Intoxicating: input.Intoxicating, RelatedArticleID: input.RelatedArticleID,
		Name:     fields.cleanRequiredText("name", input.Name, maxCannabinoidNameLength),
		FullName: fields.cleanRequiredText("fullName", input.FullName, maxFullNameLength),
		Notes:    fields.cleanRequiredText("notes", input.Notes, maxNotesLength),
	}
	fields.checkField(
		"conversion",
		input.ParentID == nil || input.Conversion != nil,
		"Choose how it forms from its parent.",
	)
	if err := fields.buildRefusal(); err != nil {
		return err
	}
	if input.ParentID != nil {
		if err := checkParent(tx, cannabinoidID, *input.ParentID); err != nil {
			return err
		}
		cannabinoid.ParentID, cannabinoid.Conversion = input.ParentID, input.Conversion
	}
	if err := storeCompound(tx, &cannabinoid, "cannabinoids_name", cannabinoid.RelatedArticleID); err != nil {
		return err
	}
	return addSearchWords(tx, cannabinoid.Name, cannabinoid.FullName, cannabinoid.Notes)
}

func checkParent(tx *gorm.DB, cannabinoidID, parentID uuid.UUID) error {
	ancestors, err := database.FindRows[model.Cannabinoid](tx.Raw(`
		WITH RECURSIVE ancestors AS (
			SELECT id, parent_id FROM cannabinoids WHERE id = ?
			UNION SELECT parent.id, parent.parent_id FROM cannabinoids parent JOIN ancestors ON ancestors.parent_id = parent.id
		)
		SELECT id FROM ancestors`, parentID))
	switch {
	case err != nil:
		return err
	case len(ancestors) == 0:
		return errUnknownParent
	case slices.ContainsFunc(ancestors, func(ancestor model.Cannabinoid) bool { return ancestor.ID == cannabinoidID }):
		return errParentCycle
	default:
		return nil
	}
}
