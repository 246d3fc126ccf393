package httpapi

import (
	"context"

	"sepal/server/internal/openapi"
	"sepal/server/internal/profile"
)

// ProfileHandlers serves the own profile, people search and suggestions.
type ProfileHandlers struct {
	Profiles *profile.Service
}

func (h ProfileHandlers) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	account, err := h.Profiles.GetAccount(ctx, getViewerID(ctx))
	return openapi.GetMe200JSONResponse(account), err
}

func (h ProfileHandlers) UpdateMe(
	ctx context.Context,
	request openapi.UpdateMeRequestObject,
) (openapi.UpdateMeResponseObject, error) {
	account, err := h.Profiles.UpdateProfile(ctx, getViewerID(ctx), *request.Body)
	return openapi.UpdateMe200JSONResponse(account), err
}

func (h ProfileHandlers) ListInterests(
	_ context.Context,
	_ openapi.ListInterestsRequestObject,
) (openapi.ListInterestsResponseObject, error) {
	return openapi.ListInterests200JSONResponse(profile.ListInterests()), nil
}

func (h ProfileHandlers) GetHandleAvailability(
	ctx context.Context,
	request openapi.GetHandleAvailabilityRequestObject,
) (openapi.GetHandleAvailabilityResponseObject, error) {
	isAvailable, err := h.Profiles.IsHandleAvailable(ctx, getViewerID(ctx), request.Params.Handle)
	return openapi.GetHandleAvailability200JSONResponse{Available: isAvailable}, err
}

func (h ProfileHandlers) SearchPeople(
	ctx context.Context,
	request openapi.SearchPeopleRequestObject,
) (openapi.SearchPeopleResponseObject, error) {
	page, err := h.Profiles.SearchPeople(ctx, getViewerID(ctx), request.Params.Query, request.Params.Cursor)
	return openapi.SearchPeople200JSONResponse(page), err
}

func (h ProfileHandlers) ListSuggestions(
	ctx context.Context,
	request openapi.ListSuggestionsRequestObject,
) (openapi.ListSuggestionsResponseObject, error) {
	page, err := h.Profiles.ListSuggestions(ctx, getViewerID(ctx), request.Params)
	return openapi.ListSuggestions200JSONResponse(page), err
}

func (h ProfileHandlers) GetProfile(
	ctx context.Context,
	request openapi.GetProfileRequestObject,
) (openapi.GetProfileResponseObject, error) {
	member, err := h.Profiles.GetProfile(ctx, getViewerID(ctx), request.Handle)
	return openapi.GetProfile200JSONResponse(member), err
}
