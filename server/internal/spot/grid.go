package spot

import (
	"math"

	"sepal/server/internal/openapi"
)

// The grid is fixed to the globe, so that clusters stay put while the map pans.
const (
	// cellsAroundWorld gives cells of 64 px at zoom 0, where the world is 512 px wide.
	cellsAroundWorld = 8
	// maxGridZoom is the zoom of the columns spots.grid_x and spots.grid_y.
	maxGridZoom = 22
	// maxCellsPerSide bounds the response when the bounds are far larger than a screen at the given zoom.
	maxCellsPerSide = 64
	maxMercatorLat  = 85
)

// cellRange is a rectangle of cells at one zoom. Its limits are inclusive.
type cellRange struct {
	zoom, minX, maxX, minY, maxY int
}

// buildCellRange returns the cells that the bounds touch, at the highest zoom up to params.Zoom that has few enough.
func buildCellRange(params openapi.GetMapMarkersParams) cellRange {
	south, north := projectLat(params.South), projectLat(params.North)
	zoom := params.Zoom
	for max(params.East-params.West, north-south) > maxCellsPerSide*computeCellSize(zoom) {
		zoom--
	}
	computeIndex := func(degrees float64) int { return int(math.Floor(degrees / computeCellSize(zoom))) }
	return cellRange{
		zoom: zoom,
		minX: computeIndex(params.West), maxX: computeIndex(params.East),
		minY: computeIndex(south), maxY: computeIndex(north),
	}
}

// computeCellSize returns the side of a cell in degrees of longitude.
func computeCellSize(zoom int) float64 {
	return 360 / math.Ldexp(cellsAroundWorld, zoom)
}

// projectLat returns the Web Mercator northing in degrees of longitude, as in the column spots.grid_y.
func projectLat(lat float64) float64 {
	const radiansPerDegree = math.Pi / 180
	return math.Asinh(math.Tan(min(max(lat, -maxMercatorLat), maxMercatorLat)*radiansPerDegree)) / radiansPerDegree
}
