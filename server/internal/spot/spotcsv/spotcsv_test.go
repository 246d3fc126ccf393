package spotcsv_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/apperror"
	"sepal/server/internal/openapi"
	"sepal/server/internal/spot/spotcsv"
)

const header = "name,type,lat,lon\n"

var equivalentFiles = map[string]string{
	"commas":                     "name,type,city,lat,lon\nGrün,shop,,50.5,7.25\n",
	"semicolons, decimal commas": "name;type;lat;lon\r\nGrün;shop;50,5;7,25\r\n",
	"tabs with an empty cell":    "name\ttype\tcity\tlat\tlon\nGrün\tshop\t\t50.5\t7.25",
	"quoted decimal commas":      header + `"Grün",shop,"50,5","7,25"`,
	"carriage returns":           "name,type,lat,lon\rGrün,shop,50.5,7.25\r",
	"byte-order mark":            "\uFEFF" + header + "Grün,shop,50.5,7.25",
	"empty rows":                 "\n,,,\n" + header + ",,,\n\nGrün,shop,50.5,7.25\n , ,,\n",
	"case, spaces and order":     " LON , Lat ,Type,NAME \n 7.25 , 50.5 , Shop , Grün ",
	"German header below title":  "Läden, Stand Januar\nName;Typ;Breitengrad;Längengrad\nGrün;Laden;50,5;7,25",
}

var messagesByBadFile = map[string]string{
	"":                                   "lacks these columns: name, type, lat, lon",
	"name;type;lat\nA;shop;50":           "lacks these columns: lon.",
	header:                               "no rows below its header",
	"name,type,lat,lon,Latitude\n":       "Row 1: The column lat appears twice",
	header + "\nA,club,50,7":             "Row 3, type: “club” isn’t valid",
	header + "A,shop,7.25,50.5":          "Row 2, lat: “7.25” isn’t valid",
	header + "A,shop,NaN,7":              "Row 2, lat: “NaN” isn’t valid",
	header + "A,shop,50":                 "Row 2, lon: The cell is empty",
	header + "A,shop,50,9,7,25":          "Row 2: It has 6 cells, but the header has 4",
	header + "Gr\xfcn,shop,50,7":         "Row 2: Some characters can’t be read",
	header + "\"A,shop,50,7\nB,shop":     "Row 2: A quotation mark",
	header + "\"A\nB\",shop,50,7\nC,,50": "Row 3, type",
}

func parseFile(file string) (openapi.SpotImport, error) {
	keepDetails := func(details openapi.StaffSpotDetails) (openapi.StaffSpotDetails, error) { return details, nil }
	return spotcsv.ParseFile([]byte(file), keepDetails)
}

func TestSpreadsheetFormatsGiveSameRow(t *testing.T) {
	expected := openapi.StaffSpotDetails{Name: "Grün", Type: openapi.StaffSpotTypeShop, Lat: 50.5, Lon: 7.25}
	for name, file := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			parsed, err := parseFile(file)

			require.NoError(t, err)
			require.Len(t, parsed.Rows, 1)
			assert.Equal(t, expected, parsed.Rows[0].Details)
		})
	}
}

func TestRefusalNamesRowAndCause(t *testing.T) {
	for file, expected := range messagesByBadFile {
		t.Run(expected, func(t *testing.T) {
			_, err := parseFile(file)

			assert.Contains(t, apperror.ConvertError(err).Message, expected)
		})
	}
}

func TestRefusalListsEachBadRow(t *testing.T) {
	_, err := parseFile(header + "A,club,50,7\nB,shop,50,7\nC,shop,,7")

	assert.Len(t, apperror.ConvertError(err).Fields, 2)
}

func TestUnknownColumnsAreReported(t *testing.T) {
	parsed, err := parseFile("name,type,lat,lon,Phone\nA,shop,50,7,0123")

	require.NoError(t, err)
	assert.Equal(t, []string{"Phone"}, parsed.IgnoredColumns)
}

func TestFileAboveRowLimitIsRefused(t *testing.T) {
	_, err := parseFile(header + strings.Repeat("A,shop,50,7\n", 20_001))

	assert.Contains(t, apperror.ConvertError(err).Message, "more than 20000 rows")
}

func FuzzParseFileReturnsStorableRowsOrRefusal(f *testing.F) {
	for _, file := range equivalentFiles {
		f.Add(file)
	}
	for file := range messagesByBadFile {
		f.Add(file)
	}
	f.Fuzz(func(t *testing.T, file string) {
		parsed, err := parseFile(file)
		if err != nil {
			require.Equal(t, "invalid_file", apperror.ConvertError(err).Code)
			return
		}
		require.NotEmpty(t, parsed.Rows)
		for _, row := range parsed.Rows {
			assert.InDelta(t, 51.5, row.Details.Lat, 4.5)
			assert.InDelta(t, 10.5, row.Details.Lon, 5.5)
			assert.True(t, utf8.ValidString(row.Details.Name))
			assert.NotContains(t, row.Details.Name, "\x00")
		}
	})
}
