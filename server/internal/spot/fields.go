package spot

import (
	"cmp"
	"math"

	"sepal/server/internal/apperror"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const (
	maxNameLength        = 80
	maxCityLength        = 80
	maxAddressLength     = 120
	maxDescriptionLength = 500
	// coordinateStepsPerDegree gives a precision of about a centimetre.
	coordinateStepsPerDegree = 1e7
)

var audiences = map[openapi.SpotVisibility]openapi.Audience{
	openapi.SpotVisibilityPublic:  openapi.AudienceMembers,
	openapi.SpotVisibilityBuddies: openapi.AudienceBuddies,
}

// applyUpdate copies the given fields into spot, then cleans and checks it. Every write goes through it.
func applyUpdate(spot *model.Spot, update openapi.SpotUpdate) (err error) {
	spot.Lat, spot.Lon = chooseCoordinate(update.Lat, spot.Lat), chooseCoordinate(update.Lon, spot.Lon)
	if update.Visibility != nil {
		spot.Audience = audiences[*update.Visibility]
	}
	if spot.Type != openapi.SpotTypeCommunity && spot.Audience == openapi.AudienceBuddies {
		return apperror.NewInvalidField("visibility", "Pharmacies and shops are always public.")
	}
	if spot.Name, err = text.CleanRequired("name", chooseLine(update.Name, spot.Name), maxNameLength); err != nil {
		return err
	}
	if spot.City, err = text.Clean("city", chooseLine(update.City, spot.City), maxCityLength); err != nil {
		return err
	}
	if spot.Address, err = text.Clean("address", chooseLine(update.Address, spot.Address), maxAddressLength); err != nil {
		return err
	}
	spot.Description, err = text.Clean(
		"description",
		*cmp.Or(update.Description, &spot.Description),
		maxDescriptionLength,
	)
	return err
}

// chooseLine returns newValue, or else currentValue, on one line with single spaces.
func chooseLine(newValue *string, currentValue string) string {
	return text.CollapseSpaces(*cmp.Or(newValue, &currentValue))
}

// chooseCoordinate returns newValue, or else currentValue, rounded: a value near zero would underflow in PostgreSQL.
func chooseCoordinate(newValue *float64, currentValue float64) float64 {
	return math.Round(*cmp.Or(newValue, &currentValue)*coordinateStepsPerDegree) / coordinateStepsPerDegree
}

func applyStaffDetails(spot *model.Spot, details openapi.StaffSpotDetails) error {
	spot.Type = openapi.SpotType(details.Type)
	return applyUpdate(spot, openapi.SpotUpdate{
		Name: &details.Name, City: &details.City, Address: &details.Address, Description: &details.Description,
		Lat: &details.Lat, Lon: &details.Lon,
	})
}
