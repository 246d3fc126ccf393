package requesttest

import (
	"fmt"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
)

// variant is a value that differs from the valid one in a single field.
type variant struct {
	description string
	value       any
}

func (g Generator) buildValidValue(name string, schema *openapi3.Schema) any {
	if schema.Enum != nil {
		return schema.Enum[0]
	}
	if value, isKnown := g.ValidValues[name]; isKnown {
		return value
	}
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return g.buildValidObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return []any{g.buildValidValue(name+"[]", schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case !schema.Type.Is(openapi3.TypeString):
		return 1
	case schema.Format == "uuid":
		return UniqueID{}
	default:
		return "Test"
	}
}

func (g Generator) buildValidObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for name, property := range schema.Properties {
		if slices.Contains(schema.Required, name) || slices.Contains(g.AlwaysSentFields, name) {
			object[name] = g.buildValidValue(name, property.Value)
		}
	}
	return object
}

// listVariants returns the valid value last, since it may use up the target of the request.
func (g Generator) listVariants(name string, schema *openapi3.Schema) []variant {
	var variants []variant
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		variants = g.listObjectVariants(schema)
	case schema.Type.Is(openapi3.TypeArray):
		variants = g.listArrayVariants(name+"[]", schema.Items.Value)
	case schema.Format == "uuid":
		variants = describeValues(slices.Concat(listEdgeValues(name, schema), g.ForeignIDs)...)
	default:
		variants = describeValues(listEdgeValues(name, schema)...)
	}
	return append(variants, describeValues(nil, g.buildValidValue(name, schema))...)
}

func (g Generator) listObjectVariants(schema *openapi3.Schema) (variants []variant) {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, field := range g.listVariants(name, schema.Properties[name].Value) {
			object := g.buildValidObject(schema)
			object[name] = field.value
			variants = append(variants, variant{"." + name + field.description, object})
		}
	}
	return variants
}

func (g Generator) listArrayVariants(itemName string, itemSchema *openapi3.Schema) []variant {
	validItems := []any{g.buildValidValue(itemName, itemSchema)}
	variants := describeValues([]any{}, slices.Repeat(validItems, 2), slices.Repeat(validItems, 200))
	for _, item := range g.listVariants(itemName, itemSchema) {
		variants = append(variants, variant{"[0]" + item.description, []any{item.value}})
	}
	return variants
}

func describeValues(values ...any) []variant {
	variants := make([]variant, len(values))
	for index, value := range values {
		variants[index] = variant{fmt.Sprintf(" = %+.80q", fmt.Sprint(value)), value}
	}
	return variants
}
