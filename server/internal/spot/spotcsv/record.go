package spotcsv

import (
	"encoding/csv"
	"errors"
	"strings"
)

type record struct {
	rowNumber int
	cells     []string
}

// recordReader reads the rows that are not blank, and numbers them as a spreadsheet does.
type recordReader struct {
	reader *csv.Reader
	// cellBreakCount counts the line breaks inside the cells read so far, which start no row.
	cellBreakCount int
}

func newRecordReader(content string, delimiter rune) *recordReader {
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs, trimming would swallow the delimiter of an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	return &recordReader{reader: reader}
}

// readRecord returns the next row, or io.EOF. With a syntax error, the record holds the row number only.
func (r *recordReader) readRecord() (record, error) {
	for {
		cells, err := r.reader.Read()
		if syntaxError, isSyntaxError := errors.AsType[*csv.ParseError](err); isSyntaxError {
			return record{rowNumber: syntaxError.StartLine - r.cellBreakCount}, err
		}
		if err != nil {
			return record{}, err
		}
		lineNumber, _ := r.reader.FieldPos(0)
		next := record{rowNumber: lineNumber - r.cellBreakCount, cells: cells}
		rowText := strings.Join(cells, "")
		r.cellBreakCount += strings.Count(rowText, "\n")
		if strings.TrimSpace(rowText) != "" {
			return next, nil
		}
	}
}
