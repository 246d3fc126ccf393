package httpapi

import (
	"context"

	"sepal/server/internal/journal"
	"sepal/server/internal/openapi"
)

// JournalHandlers serves the journal and its anonymous totals.
type JournalHandlers struct {
	Journal *journal.Service
}

func (h JournalHandlers) ListJournalEntries(
	ctx context.Context,
	request openapi.ListJournalEntriesRequestObject,
) (openapi.ListJournalEntriesResponseObject, error) {
	page, err := h.Journal.ListEntries(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListJournalEntries200JSONResponse(page), err
}

func (h JournalHandlers) SaveJournalEntry(
	ctx context.Context,
	request openapi.SaveJournalEntryRequestObject,
) (openapi.SaveJournalEntryResponseObject, error) {
	entry, err := h.Journal.SaveEntry(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SaveJournalEntry200JSONResponse(entry), err
}

func (h JournalHandlers) DeleteJournalEntry(
	ctx context.Context,
	request openapi.DeleteJournalEntryRequestObject,
) (openapi.DeleteJournalEntryResponseObject, error) {
	return openapi.DeleteJournalEntry204Response{}, h.Journal.DeleteEntry(ctx, getViewerID(ctx), request.ID)
}

func (h JournalHandlers) ListJournalChanges(
	ctx context.Context,
	request openapi.ListJournalChangesRequestObject,
) (openapi.ListJournalChangesResponseObject, error) {
	changes, err := h.Journal.ListChanges(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListJournalChanges200JSONResponse(changes), err
}

func (h JournalHandlers) ListMoodWeeks(
	ctx context.Context,
	_ openapi.ListMoodWeeksRequestObject,
) (openapi.ListMoodWeeksResponseObject, error) {
	page, err := h.Journal.ListMoodWeeks(ctx)
	return openapi.ListMoodWeeks200JSONResponse(page), err
}
