package spotcsv

import (
	"fmt"
	"strconv"
	"strings"

	"sepal/server/internal/apperror"
	"sepal/server/internal/openapi"
	"sepal/server/internal/text"
)

const (
	encodingAdvice  = "Some characters can’t be read. Save the file as “CSV UTF-8”."
	maxQuotedLength = 30
)

// Germany's extent. A value outside it comes from swapped columns or a lost decimal separator.
const minLat, maxLat, minLon, maxLon = 47, 56, 5, 16

var typesByName = map[string]openapi.StaffSpotType{
	"pharmacy": openapi.StaffSpotTypePharmacy, "apotheke": openapi.StaffSpotTypePharmacy,
	"shop": openapi.StaffSpotTypeShop, "laden": openapi.StaffSpotTypeShop, "geschäft": openapi.StaffSpotTypeShop,
}

func parseDetails(header header, cells []string, clean CleanFunc) (details openapi.StaffSpotDetails, err error) {
	if strings.ContainsAny(strings.Join(cells, " "), "\x00\uFFFD") {
		return details, refuseFile(encodingAdvice)
	}
	if len(cells) > len(header.cells) {
		return details, refuseFile(
			"It has %d cells, but the header has %d. Put values that hold the separator in quotation marks.",
			len(cells),
			len(header.cells),
		)
	}
	getCell := func(column string) string { return header.getCell(cells, column) }
	details = openapi.StaffSpotDetails{
		Name: getCell("name"), City: getCell("city"), Address: getCell("address"), Description: getCell("description"),
		Type: typesByName[strings.ToLower(getCell("type"))],
	}
	if details.Type == "" {
		return details, refuseValue("type", getCell("type"), "pharmacy or shop")
	}
	if details.Lat, err = parseDegrees("lat", getCell("lat"), minLat, maxLat); err != nil {
		return details, err
	}
	if details.Lon, err = parseDegrees("lon", getCell("lon"), minLon, maxLon); err != nil {
		return details, err
	}
	return clean(details)
}

// parseDegrees reads a decimal point or comma. No coordinate reaches 1,000, so neither can separate thousands.
func parseDegrees(column, value string, minimum, maximum float64) (float64, error) {
	degrees, err := strconv.ParseFloat(strings.Replace(value, ",", ".", 1), 64)
	if err == nil && degrees >= minimum && degrees <= maximum {
		return degrees, nil
	}
	return 0, refuseValue(column, value, fmt.Sprintf("decimal degrees in Germany, from %g to %g", minimum, maximum))
}

func refuseValue(column, value, expected string) error {
	if value == "" {
		return apperror.NewInvalidField(column, fmt.Sprintf("The cell is empty. Use %s.", expected))
	}
	return apperror.NewInvalidField(
		column,
		fmt.Sprintf("“%s” isn’t valid. Use %s.", text.Truncate(value, maxQuotedLength), expected),
	)
}
