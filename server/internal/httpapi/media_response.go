package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"sepal/server/internal/media"
)

// mediaResponse replaces the generated responses, which ignore the Range header that Apple's player depends on.
type mediaResponse struct {
	request *http.Request
	file    media.File
}

func newMediaResponse(ctx context.Context, file media.File) mediaResponse {
	return mediaResponse{request: ctx.Value(gin.ContextRequestKey).(*http.Request), file: file}
}

func (r mediaResponse) VisitGetMediaFileResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r mediaResponse) VisitHeadMediaFileResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r mediaResponse) VisitGetMediaThumbnailResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r mediaResponse) VisitHeadMediaThumbnailResponse(writer http.ResponseWriter) error {
	return r.serveFile(writer)
}

func (r mediaResponse) serveFile(writer http.ResponseWriter) error {
	// Players ask for one range. A list would cost one S3 request per range, so it gets the whole file.
	if strings.Contains(r.request.Header.Get("Range"), ",") {
		r.request.Header.Del("Range")
	}
	header := writer.Header()
	header.Set("Content-Type", r.file.ContentType)
	header.Set("Cache-Control", fmt.Sprintf("private, max-age=%d, immutable", int(r.file.MaxAge.Seconds())))
	header.Set("ETag", strconv.Quote(r.file.Name))
	http.ServeContent(writer, r.request, "", time.Time{}, r.file.Content)
	return r.file.Content.Close()
}
