package requesttest

import (
	"encoding/base64"
	"encoding/json"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// UniqueID is a value that becomes a new id in each request.
type UniqueID struct{}

func (UniqueID) String() string { return uuid.NewString() }

// MarshalJSON implements json.Marshaler.
func (id UniqueID) MarshalJSON() ([]byte, error) { return json.Marshal(id.String()) }

// loneSurrogate is U+D800: an escape in JSON, and invalid UTF-8 in a URL.
type loneSurrogate struct{}

func (loneSurrogate) String() string               { return "a\xed\xa0\x80" }
func (loneSurrogate) MarshalJSON() ([]byte, error) { return []byte(`"a\ud800"`), nil }

var edgeTexts = []any{
	"", " \u200b\n", "a\x00b",
	loneSurrogate{},
	`%_'"?@a (:*&|!<b>{,}\`, "％＿＼",
	"a" + strings.Repeat("\u0301", 3000), strings.Repeat("a", 10_000),
}

var edgeNumbers = []any{
	0, -1, 0.5, 5e-324, 1 << 31, json.Number("1.0"), json.Number("1e400"),
	json.Number("9223372036854775807"), json.Number("-9223372036854775808"), "NaN",
}

var edgeValuesByFormat = map[string][]any{
	"uuid":      {uuid.Nil, UniqueID{}, "not-an-id", "urn:uuid:" + uuid.Max.String(), "a\x00b"},
	"date":      {"0000-01-01", "9999-12-31", "2027-02-30", ""},
	"date-time": {"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-02-30T23:59:60Z", ""},
	"byte":      {"", "AA==", "//79", "not base64"},
}

// forgedCursors have the shapes of the server's cursors, with values that it never issues.
var forgedCursors = encodeCursors(
	`null`, `{}`, `[]`, `-1`, `9223372036854775807`,
	`{"t":"0000-01-01T00:00:00+23:59"}`, `{"t":"9999-12-31T23:59:59-23:59"}`,
	`{"r":-128,"h":"a\u0000b"}`, `{"d":1e308}`, `{"d":-5e-324}`, `{"n":-9223372036854775808}`,
	`{"m":-1,"r":"0000-01-01T00:00:00Z","s":{"t":"9999-12-31T23:59:59-23:59"},"n":{},"l":{}}`,
	`{"r":"2027-01-01T00:00:00+24:00","n":{}}`,
)

func encodeCursors(positions ...string) []any {
	cursors := make([]any, len(positions))
	for index, position := range positions {
		cursors[index] = base64.RawURLEncoding.EncodeToString([]byte(position))
	}
	return cursors
}

// listEdgeValues returns values at and beyond the limits of a scalar field.
func listEdgeValues(name string, schema *openapi3.Schema) []any {
	switch {
	case name == "cursor":
		return append([]any{"not a cursor"}, forgedCursors...)
	case schema.Enum != nil:
		return append([]any{"unknown"}, schema.Enum...)
	case schema.Type.Is(openapi3.TypeBoolean):
		return []any{false}
	case !schema.Type.Is(openapi3.TypeString):
		return slices.Concat(edgeNumbers, listBounds(schema))
	case edgeValuesByFormat[schema.Format] != nil:
		return edgeValuesByFormat[schema.Format]
	case schema.MaxLength != nil:
		// U+FDFA has the longest expansion under Unicode normalization.
		return append([]any{strings.Repeat("\ufdfa", int(*schema.MaxLength))}, edgeTexts...)
	default:
		return edgeTexts
	}
}

func listBounds(schema *openapi3.Schema) (bounds []any) {
	for _, bound := range []*float64{schema.Min, schema.Max} {
		if bound != nil {
			bounds = append(bounds, *bound)
		}
	}
	return bounds
}
