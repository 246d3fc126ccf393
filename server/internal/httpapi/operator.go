package httpapi

import (
	"context"

	"sepal/server/internal/config"
	"sepal/server/internal/openapi"
)

// OperatorHandlers serves the contact details of whoever runs the service.
type OperatorHandlers struct {
	Operator config.Operator
}

func (h OperatorHandlers) GetOperator(
	context.Context,
	openapi.GetOperatorRequestObject,
) (openapi.GetOperatorResponseObject, error) {
	return openapi.GetOperator200JSONResponse{
		Name:    h.Operator.Name,
		Address: h.Operator.Address,
		Email:   h.Operator.Email,
	}, nil
}
