package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"sepal/server/internal/account"
	"sepal/server/internal/openapi"
)

// AccountHandlers serves deletion, export and signing out everywhere.
type AccountHandlers struct {
	Accounts *account.Service
}

func (h AccountHandlers) DeleteMe(
	ctx context.Context,
	_ openapi.DeleteMeRequestObject,
) (openapi.DeleteMeResponseObject, error) {
	return openapi.DeleteMe204Response{}, h.Accounts.DeleteAccount(ctx, getViewerID(ctx))
}

func (h AccountHandlers) LogOutEverywhere(
	ctx context.Context,
	_ openapi.LogOutEverywhereRequestObject,
) (openapi.LogOutEverywhereResponseObject, error) {
	return openapi.LogOutEverywhere204Response{}, h.Accounts.LogOutEverywhere(ctx, getViewerID(ctx))
}

func (h AccountHandlers) ExportMe(
	ctx context.Context,
	_ openapi.ExportMeRequestObject,
) (openapi.ExportMeResponseObject, error) {
	archive, err := h.Accounts.LoadArchive(ctx, getViewerID(ctx))
	return archiveResponse{writeZip: func(output io.Writer) error { return archive.WriteZip(ctx, output) }}, err
}

// archiveResponse replaces the generated response, which would end a failed stream as if it were complete.
type archiveResponse struct {
	writeZip func(io.Writer) error
}

func (r archiveResponse) VisitExportMeResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="sepal-data.zip"`)
	if err := r.writeZip(writer); err != nil {
		// An expired deadline withholds the final chunk, so that the client's download fails.
		return errors.Join(err, http.NewResponseController(writer).SetWriteDeadline(time.Unix(1, 0)))
	}
	return nil
}
