package spot

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/audit"
	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/spot/spotcsv"
)

const importBatchSize = 1000

// duplicateFlags tells for each row whether an earlier row or a stored spot has its type and name within about 100 m.
const duplicateFlags = `
	SELECT row_number() OVER (
			PARTITION BY incoming.type, fold_spot_text(incoming.name), round(incoming.lat * 1000), round(incoming.lon * 1000)
			ORDER BY rows."rowNumber") > 1
		OR EXISTS (SELECT FROM spots
			WHERE spots.lat BETWEEN incoming.lat - 0.001 AND incoming.lat + 0.001
				AND spots.lon BETWEEN incoming.lon - 0.001 AND incoming.lon + 0.001
				AND spots.type = incoming.type AND fold_spot_text(spots.name) = fold_spot_text(incoming.name))
	FROM jsonb_to_recordset(?) AS rows("rowNumber" integer, details jsonb),
		jsonb_to_record(rows.details) AS incoming(type text, name text, lat float8, lon float8)
	ORDER BY rows."rowNumber"`

// PreviewImport returns what ImportSpots would do with file, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, file []byte) (openapi.SpotImport, error) {
	return planImport(s.db.WithContext(ctx), file)
}

// ImportSpots adds the pharmacies and shops of a CSV file that are not on the map yet: all of them, or none.
func (s *Service) ImportSpots(
	ctx context.Context,
	staffID uuid.UUID,
	input openapi.SpotImportInput,
) (plan openapi.SpotImport, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// Concurrent imports of one file would each find its rows new.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('spot import'))").Error; err != nil {
			return fmt.Errorf("lock spot import: %w", err)
		}
		if plan, err = planImport(tx, input.File); err != nil {
			return err
		}
		err = audit.Record(tx, s.clock.Now(), audit.Entry{
			ActorID: staffID, Action: "import", TargetKind: "spot_import", TargetID: model.NewID(), Reason: input.Reason,
			TargetLabel: fmt.Sprintf("%d added, %d skipped", plan.NewCount, plan.DuplicateCount),
		})
		if err != nil {
			return err
		}
		return s.insertNewRows(tx, plan.Rows)
	})
	return plan, err
}

func planImport(db *gorm.DB, file []byte) (openapi.SpotImport, error) {
	plan, err := spotcsv.ParseFile(file, cleanStaffDetails)
	if err != nil {
		return plan, err
	}
	encodedRows, err := json.Marshal(plan.Rows)
	if err != nil {
		return plan, fmt.Errorf("encode %d import rows: %w", len(plan.Rows), err)
	}
	flags, err := database.FindRows[bool](db.Raw(duplicateFlags, string(encodedRows)))
	if err != nil {
		return plan, err
	}
	for index, isDuplicate := range flags {
		plan.Rows[index].IsDuplicate = isDuplicate
		if isDuplicate {
			plan.DuplicateCount++
		}
	}
	plan.NewCount = len(plan.Rows) - plan.DuplicateCount
	return plan, nil
}

func cleanStaffDetails(details openapi.StaffSpotDetails) (openapi.StaffSpotDetails, error) {
	var spot model.Spot
	err := applyStaffDetails(&spot, details)
	return presentStaffDetails(spot), err
}

func (s *Service) insertNewRows(tx *gorm.DB, rows []openapi.SpotImportRow) error {
	var spots []model.Spot
	for _, row := range rows {
		if row.IsDuplicate {
			continue
		}
		spot := s.buildPublicSpot(model.NewID())
		if err := applyStaffDetails(&spot, row.Details); err != nil {
			return err
		}
		spots = append(spots, spot)
	}
	if err := tx.CreateInBatches(spots, importBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d imported spots: %w", len(spots), err)
	}
	return nil
}
