package spot

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/visibility"
)

// maxStoredZoom is the highest zoom in the table spot_cells. Above it, a screen holds few enough spots to read each.
const maxStoredZoom = 10

// A cell is the sum of its terms: stored totals, added spots and subtracted spots. All have the columns of termColumns.
const (
	termColumns      = "x, y, type, spot_count, lat_sum, lon_sum, south, west, north, east"
	addedSpotColumns = "grid_x >> ?, grid_y >> ?, type, 1, lat, lon, lat, lon, lat, lon"
	// A subtracted spot stays inside the cell's bounds. It is public, so they reveal nothing.
	subtractedSpotColumns = "grid_x >> ?, grid_y >> ?, type, -1, -lat, -lon, lat, lon, lat, lon"
)

// cell summarises the spots in one square of the grid. MapPin is complete if it holds exactly one.
type cell struct {
	openapi.MapBounds
	openapi.MapPin
	SpotCount int
	mercatorY float64
}

// findCells returns the cells of area that hold a spot that viewerID may see, fullest first.
func findCells(db *gorm.DB, viewerID uuid.UUID, area cellRange, spotType *openapi.SpotType) ([]cell, error) {
	terms := db.Table("(?) AS spots ("+termColumns+")", queryTerms(db, viewerID, area)).
		Where("x BETWEEN ? AND ? AND y BETWEEN ? AND ?", area.minX, area.maxX, area.minY, area.maxY)
	cells := filterByType(terms, spotType).Group("x, y").Having("sum(spot_count) > 0").Select(`
		sum(spot_count) AS spot_count, sum(lat_sum) / sum(spot_count) AS lat, sum(lon_sum) / sum(spot_count) AS lon,
		min(south) AS south, min(west) AS west, max(north) AS north, max(east) AS east`)
	pin := filterByType(visibility.QuerySpots(db, viewerID), spotType).Where("cells.spot_count = 1").
		Where("spots.lat BETWEEN cells.south AND cells.north AND spots.lon BETWEEN cells.west AND cells.east").
		Select("id, type, name, lat, lon, CASE audience WHEN 'buddies' THEN author_id END AS creator_id").Limit(1)
	return database.FindRows[cell](db.Raw(`
		SELECT spot_count, south, west, north, east, pin.id, pin.type, pin.name, pin.creator_id,
			coalesce(pin.lat, cells.lat) AS lat, coalesce(pin.lon, cells.lon) AS lon
		FROM (?) AS cells LEFT JOIN LATERAL (?) AS pin ON true
		ORDER BY spot_count DESC, south, west`, cells, pin))
}

// queryTerms selects the terms at area.zoom. Some lie outside area.
func queryTerms(db *gorm.DB, viewerID uuid.UUID, area cellRange) *gorm.DB {
	shift := maxGridZoom - area.zoom
	if area.zoom > maxStoredZoom {
		return visibility.QuerySpots(db, viewerID).Select(addedSpotColumns, shift, shift).
			Where("grid_x >= ? AND grid_x < ?", area.minX<<shift, (area.maxX+1)<<shift).
			Where("grid_y >= ? AND grid_y < ?", area.minY<<shift, (area.maxY+1)<<shift)
	}
	return db.Raw("? UNION ALL ? UNION ALL ?",
		db.Table("spot_cells").Select(termColumns).Where("zoom = ?", area.zoom),
		visibility.QueryRestrictedSpots(db, viewerID).Select(addedSpotColumns, shift, shift),
		visibility.QueryReportedPublicSpots(db, viewerID).Select(subtractedSpotColumns, shift, shift))
}
