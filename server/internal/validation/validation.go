// Package validation turns violations of the API contract into refusals that name the field.
// It never repeats a submitted value, which may be a password.
package validation

import (
	"cmp"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"sepal/server/internal/apperror"
)

const (
	invalidValueMessage = "This isn’t valid."
	maxYear             = 9998
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(time.DateOnly, value)
		return err
	}))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateInstant))
}

// validateInstant refuses an instant whose year, in some time zone, could not be encoded as JSON again.
func validateInstant(value string) error {
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return err
	}
	if year := instant.UTC().Year(); year < 1 || year > maxYear {
		return fmt.Errorf("year %d is outside 1 to %d", year, maxYear)
	}
	return nil
}

// DescribeError converts an error of kin-openapi into a refusal.
func DescribeError(err error) *apperror.Error {
	refusal := apperror.New(apperror.Invalid, "invalid_input", "Please check what you entered.")
	collectFields(err, refusal.Fields)
	if len(refusal.Fields) == 0 {
		return apperror.ErrMalformed
	}
	return refusal
}

func collectFields(err error, fields map[string]string) {
	switch cause := err.(type) { //nolint:errorlint // Each level of the error tree is visited in turn.
	case openapi3.MultiError:
		for _, item := range cause {
			collectFields(item, fields)
		}
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			fields[cause.Parameter.Name] = describeViolation(cause.Err)
			return
		}
		collectFields(cause.Err, fields)
	case *openapi3.SchemaError:
		fields[cmp.Or(strings.Join(cause.JSONPointer(), "."), "body")] = describeViolation(cause)
	}
}

func describeViolation(err error) string {
	violation, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return invalidValueMessage
	}
	switch schema := violation.Schema; violation.SchemaField {
	case "required", "nullable":
		return "This is required."
	case "minLength":
		return "This is too short."
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("Choose at most %d.", *schema.MaxItems)
	case "minimum":
		return fmt.Sprintf("Use %.10g or more.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Use %.10g or less.", *schema.Max)
	case "format":
		return fmt.Sprintf("This isn’t a valid %s.", schema.Format)
	case "enum":
		return "Choose one of the options."
	case "properties":
		return "This has a field that we don’t know."
	default:
		return invalidValueMessage
	}
}

// CheckStorable refuses a decoded JSON value with a string that PostgreSQL cannot store: NUL or invalid UTF-8.
func CheckStorable(value any) error {
	return checkStorableAt(nil, value)
}

func checkStorableAt(path []string, value any) error {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) || !utf8.ValidString(typed) {
			return apperror.NewInvalidField(strings.Join(path, "."), "This contains a character that we can’t store.")
		}
	case []any:
		for index, item := range typed {
			if err := checkStorableAt(append(path, strconv.Itoa(index)), item); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, item := range typed {
			if err := checkStorableAt(append(path, name), item); err != nil {
				return err
			}
		}
	}
	return nil
}
