package httpapi

import (
	"context"

	"sepal/server/internal/consent"
	"sepal/server/internal/openapi"
)

// ConsentHandlers serves consents.
type ConsentHandlers struct {
	Consents *consent.Service
}

func (h ConsentHandlers) ListConsents(
	ctx context.Context,
	_ openapi.ListConsentsRequestObject,
) (openapi.ListConsentsResponseObject, error) {
	page, err := h.Consents.ListConsents(ctx, getViewerID(ctx))
	return openapi.ListConsents200JSONResponse(page), err
}

func (h ConsentHandlers) SetConsent(
	ctx context.Context,
	request openapi.SetConsentRequestObject,
) (openapi.SetConsentResponseObject, error) {
	stored, err := h.Consents.SetConsent(ctx, getViewerID(ctx), request.Kind, request.Body.Granted)
	return openapi.SetConsent200JSONResponse(stored), err
}
