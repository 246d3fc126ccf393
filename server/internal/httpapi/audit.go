package httpapi

import (
	"context"

	"sepal/server/internal/audit"
	"sepal/server/internal/openapi"
)

// AuditHandlers serves the log of staff actions.
type AuditHandlers struct {
	Audit *audit.Service
}

func (h AuditHandlers) ListAuditEntries(
	ctx context.Context,
	request openapi.ListAuditEntriesRequestObject,
) (openapi.ListAuditEntriesResponseObject, error) {
	page, err := h.Audit.ListEntries(ctx, request.Params.Query, request.Params.Cursor)
	return openapi.ListAuditEntries200JSONResponse(page), err
}
