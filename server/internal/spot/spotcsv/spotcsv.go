// Package spotcsv reads pharmacies and shops from CSV files as spreadsheets save them.
package spotcsv

import (
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/openapi"
)

const (
	maxRowCount     = 20_000
	maxProblemCount = 20
)

// Excel for Mac ends lines with a lone carriage return, which encoding/csv does not accept.
var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// CleanFunc cleans the details of one row, or refuses them with an error on a field.
type CleanFunc func(openapi.StaffSpotDetails) (openapi.StaffSpotDetails, error)

// ParseFile returns the rows and the ignored columns of file, or a refusal that names the bad rows and their causes.
func ParseFile(file []byte, clean CleanFunc) (openapi.SpotImport, error) {
	content, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), file)
	if err != nil {
		return openapi.SpotImport{}, refuseFile(encodingAdvice)
	}
	records, header, err := findHeader(lineBreakNormalizer.Replace(norm.NFC.String(string(content))))
	if err != nil {
		return openapi.SpotImport{}, err
	}
	rows, err := readRows(records, header, clean)
	return openapi.SpotImport{Rows: rows, IgnoredColumns: header.ignoredTitles}, err
}

func readRows(records *recordReader, header header, clean CleanFunc) ([]openapi.SpotImportRow, error) {
	var rows []openapi.SpotImportRow
	var problems []problem
	for len(problems) < maxProblemCount && len(rows) <= maxRowCount {
		record, err := records.readRecord()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			problems = append(
				problems,
				problem{record.rowNumber, refuseFile("A quotation mark is misplaced or never closed.")},
			)
			break
		}
		details, err := parseDetails(header, record.cells, clean)
		if err != nil {
			problems = append(problems, problem{record.rowNumber, apperror.ConvertError(err)})
		}
		rows = append(rows, openapi.SpotImportRow{RowNumber: record.rowNumber, Details: details})
	}
	switch {
	case len(problems) > 0:
		return nil, refuseRows(problems)
	case len(rows) == 0:
		return nil, refuseFile("The file has no rows below its header.")
	case len(rows) > maxRowCount:
		return nil, refuseFile("The file has more than %d rows. Split it into smaller files.", maxRowCount)
	}
	return rows, nil
}

// problem is why one row cannot be imported. The field of its cause, if any, is the column.
type problem struct {
	rowNumber int
	cause     *apperror.Error
}

func (p problem) String() string {
	location := fmt.Sprintf("Row %d", p.rowNumber)
	for column := range p.cause.Fields {
		location += ", " + column
	}
	return location + ": " + p.cause.Message
}

func refuseRows(problems []problem) error {
	refusal := refuseFile("%s", problems[0])
	for _, problem := range problems {
		refusal.Fields[fmt.Sprintf("rows.%d", problem.rowNumber)] = problem.String()
	}
	return refusal
}

func refuseFile(format string, values ...any) *apperror.Error {
	return apperror.New(apperror.Invalid, "invalid_file", fmt.Sprintf(format, values...))
}
