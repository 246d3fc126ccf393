package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
)

// HealthHandlers serves the probes of a load balancer or supervisor.
type HealthHandlers struct {
	CheckReadiness func(context.Context) error
}

func (HealthHandlers) GetHealth(
	context.Context,
	openapi.GetHealthRequestObject,
) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h HealthHandlers) GetReadiness(
	ctx context.Context,
	_ openapi.GetReadinessRequestObject,
) (openapi.GetReadinessResponseObject, error) {
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, h.CheckReadiness(ctx)
}
