package spot

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"sepal/server/internal/apperror"
	"sepal/server/internal/openapi"
)

// minMarkerSpacing is in cells: 48 px, so that markers do not overlap.
const minMarkerSpacing = 0.75

// GetMapMarkers returns each spot inside the bounds that viewerID may see once, as a pin or as part of a cluster.
// The bounds are widened to whole cells.
func (s *Service) GetMapMarkers(
	ctx context.Context,
	viewerID uuid.UUID,
	params openapi.GetMapMarkersParams,
) (openapi.MapMarkers, error) {
	if params.South > params.North {
		return openapi.MapMarkers{}, apperror.NewInvalidField("north", "North must not be less than south.")
	}
	if params.West > params.East {
		return openapi.MapMarkers{}, apperror.NewInvalidField("east", "East must not be less than west.")
	}
	area := buildCellRange(params)
	cells, err := findCells(s.db.WithContext(ctx), viewerID, area, params.Type)
	if err != nil {
		return openapi.MapMarkers{}, err
	}
	return presentMarkers(mergeCloseCells(cells, computeCellSize(area.zoom)*minMarkerSpacing)), nil
}

// mergeCloseCells adds each cell to the first earlier one whose marker is closer than minDistance.
func mergeCloseCells(cells []cell, minDistance float64) []cell {
	var merged []cell
	for _, next := range cells {
		next.mercatorY = projectLat(next.Lat)
		index := slices.IndexFunc(merged, func(kept cell) bool {
			return math.Abs(kept.Lon-next.Lon) < minDistance && math.Abs(kept.mercatorY-next.mercatorY) < minDistance
		})
		if index < 0 {
			merged = append(merged, next)
			continue
		}
		kept := &merged[index]
		kept.SpotCount += next.SpotCount
		kept.South, kept.West = min(kept.South, next.South), min(kept.West, next.West)
		kept.North, kept.East = max(kept.North, next.North), max(kept.East, next.East)
	}
	return merged
}

func presentMarkers(cells []cell) openapi.MapMarkers {
	markers := openapi.MapMarkers{Pins: []openapi.MapPin{}, Clusters: []openapi.MapCluster{}}
	for _, cell := range cells {
		if cell.SpotCount == 1 {
			markers.Pins = append(markers.Pins, cell.MapPin)
			continue
		}
		cluster := openapi.MapCluster{Lat: cell.Lat, Lon: cell.Lon, SpotCount: cell.SpotCount, Bounds: cell.MapBounds}
		markers.Clusters = append(markers.Clusters, cluster)
	}
	return markers
}
