package spotcsv

import (
	"slices"
	"strings"
)

// maxHeaderOffset is how many filled rows, such as a title, may stand above the header.
const maxHeaderOffset = 10

var (
	delimiters      = []rune{',', ';', '\t'}
	requiredColumns = []string{"name", "type", "lat", "lon"}
	columnsByTitle  = map[string]string{
		"name": "name",
		"type": "type", "typ": "type",
		"lat": "lat", "latitude": "lat", "breitengrad": "lat",
		"lon": "lon", "lng": "lon", "longitude": "lon", "längengrad": "lon",
		"city": "city", "stadt": "city", "ort": "city",
		"address": "address", "adresse": "address",
		"description": "description", "beschreibung": "description",
	}
)

type header struct {
	record
	indexes        map[string]int
	ignoredTitles  []string
	repeatedColumn string
}

// findHeader returns the first row that has every required column under one of the delimiters,
// and a reader of the rows below it.
func findHeader(content string) (*recordReader, header, error) {
	fewestMissing := requiredColumns
	for _, delimiter := range delimiters {
		records := newRecordReader(content, delimiter)
		for range maxHeaderOffset + 1 {
			record, err := records.readRecord()
			if err != nil {
				break
			}
			candidate := parseHeader(record)
			missing := slices.DeleteFunc(slices.Clone(requiredColumns), candidate.hasColumn)
			if len(missing) == 0 {
				return records, candidate, candidate.checkUnique()
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, header{}, refuseFile(
		"The header row lacks these columns: %s. Use a CSV file with commas, semicolons or tabs.",
		strings.Join(fewestMissing, ", "),
	)
}

func parseHeader(record record) header {
	parsed := header{record: record, indexes: map[string]int{}, ignoredTitles: []string{}}
	for index, cell := range record.cells {
		title := strings.TrimSpace(cell)
		column, isKnown := columnsByTitle[strings.ToLower(title)]
		switch {
		case parsed.hasColumn(column):
			parsed.repeatedColumn = column
		case isKnown:
			parsed.indexes[column] = index
		case title != "":
			parsed.ignoredTitles = append(parsed.ignoredTitles, title)
		}
	}
	return parsed
}

func (h header) checkUnique() error {
	if h.repeatedColumn == "" {
		return nil
	}
	return refuseRows([]problem{{h.rowNumber, refuseFile("The column %s appears twice. Remove one.", h.repeatedColumn)}})
}

func (h header) hasColumn(column string) bool {
	_, isPresent := h.indexes[column]
	return isPresent
}

// getCell returns the trimmed value of column in cells, or "" if the header or the row lacks it.
func (h header) getCell(cells []string, column string) string {
	if !h.hasColumn(column) || h.indexes[column] >= len(cells) {
		return ""
	}
	return strings.TrimSpace(cells[h.indexes[column]])
}
