package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
)

// HealthHandlers serves the probes of a load balancer or supervisor.
type HealthHandlers struct{}

func (HealthHandlers) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}
