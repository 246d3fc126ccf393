package httpapi

import (
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"sepal/server/internal/validation"
)

// validateRequest checks the parameters and the JSON body against the contract.
func validateRequest(c *gin.Context, operation operation) error {
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request, Route: operation.route, PathParams: map[string]string{},
		Options: &openapi3filter.Options{
			ExcludeRequestBody: operation.isMultipart, MultiError: true, KeepValidatedValue: true, SkipSettingDefaults: true,
		},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
		if refusal := findBodyLimitRefusal(err); refusal != nil {
			return refusal
		}
		return validation.DescribeError(err)
	}
	return checkStorable(input)
}

func checkStorable(input *openapi3filter.RequestValidationInput) error {
	parameters := map[string]any{}
	for name := range input.GetQueryParams() {
		parameters[name] = input.GetQueryParams().Get(name)
	}
	for name, value := range input.PathParams {
		parameters[name] = value
	}
	if err := validation.CheckStorable(parameters); err != nil {
		return err
	}
	if body, hasValue := input.Request.Body.(interface{ ValidatedValue() any }); hasValue {
		return validation.CheckStorable(body.ValidatedValue())
	}
	return nil
}
