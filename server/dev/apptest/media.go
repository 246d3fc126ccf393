package apptest

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sepal/server/internal/media/mediatest"
	"sepal/server/internal/openapi"
)

// UploadImage uploads a small JPEG.
func (m Member) UploadImage(t *testing.T) openapi.Media {
	t.Helper()
	return Decode[openapi.Media](t, m.UploadFile(t, mediatest.EncodeJPEG(t, mediatest.NewMarkedImage(8, 8))))
}

// UploadVideo uploads a one-second MP4.
func (m Member) UploadVideo(t *testing.T) openapi.Media {
	t.Helper()
	return Decode[openapi.Media](t, m.UploadFile(t, mediatest.BuildVideo(mediatest.VideoOptions{})))
}

// UploadFile sends content to POST /media.
func (m Member) UploadFile(t *testing.T, content []byte) Response {
	t.Helper()
	return m.SendRequest(t, NewUploadRequest("file", bytes.NewReader(content)))
}

// NewUploadRequest returns a request that streams content as a multipart field, always labelled as a JPEG.
func NewUploadRequest(field string, content io.Reader) *http.Request {
	const boundary = "sepal-test-boundary"
	header := "--" + boundary + "\r\n" +
		`Content-Disposition: form-data; name="` + field + `"; filename="photo.jpg"` + "\r\n" +
		"Content-Type: image/jpeg\r\n\r\n"
	body := io.MultiReader(strings.NewReader(header), content, strings.NewReader("\r\n--"+boundary+"--\r\n"))
	request := httptest.NewRequest(http.MethodPost, "/media", body)
	request.Header.Set("Content-Type", "multipart/form-data; boundary="+boundary)
	return request
}

// CountMediaFiles returns the number of files in storage. An image has two.
func (s *Server) CountMediaFiles(t *testing.T) int {
	t.Helper()
	entries, err := os.ReadDir(s.MediaDirectory)
	require.NoError(t, err)
	return len(entries)
}
